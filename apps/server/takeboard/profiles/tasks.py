from celery import shared_task
from django.core.files.storage import default_storage


@shared_task(autoretry_for=(Exception,), retry_backoff=True, max_retries=8)
def delete_stored_files(file_names: list[str]) -> None:
    for file_name in file_names:
        default_storage.delete(file_name)
