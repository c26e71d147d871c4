from uuid import UUID

from celery import shared_task

from classmark.core.services import run_with_services
from classmark.plans.generation.job import run_generation


@shared_task
def generate_plan(generation_id: str) -> None:
    run_with_services(lambda services: run_generation(services, UUID(generation_id)))
