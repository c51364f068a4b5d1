from config.celery import app


def test_every_scheduled_task_is_registered(settings):
    app.autodiscover_tasks(force=True)

    assert {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()} <= app.tasks.keys()
