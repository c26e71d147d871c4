from celery import shared_task

from classmark.core.services import run_with_services
from classmark.media.cleanup import delete_expired_media


@shared_task
def purge_expired_media() -> None:
    run_with_services(delete_expired_media)
