from celery import shared_task

from classmark.books.lookup.jobs import run_cover_step, run_fill_step
from classmark.core.errors import UnavailableError
from classmark.core.services import run_with_services


@shared_task(autoretry_for=(UnavailableError,), retry_backoff=2, max_retries=3)
def fill_pending_books() -> None:
    run_with_services(run_fill_step)


@shared_task
def store_found_covers() -> None:
    """Each download carries its own retry schedule; see `claim_due_download`."""
    run_with_services(run_cover_step)
