"""Settings of the processes that test_celery_worker starts: the dev fakes, with a real broker."""

from dev.settings import *  # noqa: F403
from dev.settings import CELERY_BEAT_SCHEDULE

CELERY_TASK_ALWAYS_EAGER = False
CELERY_BEAT_SCHEDULE["resend-pending-pushes"]["schedule"] = 0.5
