from celery import shared_task

from classmark.accounts.service import delete_expired_sessions
from classmark.core.services import run_with_services


@shared_task
def purge_expired_sessions() -> None:
    run_with_services(delete_expired_sessions)
