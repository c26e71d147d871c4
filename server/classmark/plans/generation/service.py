"""The API's side of a generation: reserve it, enqueue it and wait for its outcome."""

import asyncio
from time import monotonic
from uuid import UUID

from limits import RateLimitItemPerHour

from classmark.accounts.access import MemberContext
from classmark.core.errors import UnavailableError
from classmark.core.jobs import enqueue_task, is_worker_running
from classmark.core.services import Services
from classmark.plans.generation.errors import Failure, GenerationError
from classmark.plans.generation.quota import is_model_configured
from classmark.plans.generation.reservation import reserve_generation
from classmark.plans.generation.schemas import GenerationRequest
from classmark.plans.generation.status import (
    FAILED,
    QUEUED,
    SUCCEEDED,
    expire_generations,
    fail_generations,
)
from classmark.plans.models import PlanGeneration
from classmark.plans.resource import PLANS
from classmark.plans.schemas import PlanRecord
from classmark.sync.records import get_record

TASK_NAME = "classmark.plans.tasks.generate_plan"
POLL_INTERVAL_SECONDS = 0.25
WORKER_CHECK_INTERVAL_SECONDS = 5
# Failures cost no quota, so this bounds the model calls that one user can cause.
ATTEMPT_LIMIT = RateLimitItemPerHour(100)


async def enqueue_generation(services: Services, generation_id: UUID) -> None:
    try:
        await enqueue_task(services, TASK_NAME, str(generation_id))
    except UnavailableError:
        is_requested = PlanGeneration.id == generation_id
        await fail_generations(services, Failure.WORKER_UNAVAILABLE, is_requested)


async def wait_for_outcome(services: Services, generation_id: UUID) -> PlanGeneration:
    """Polls until the generation ends, holding no database connection between polls."""
    is_requested = PlanGeneration.id == generation_id
    worker_check_at = monotonic() + WORKER_CHECK_INTERVAL_SECONDS
    while True:
        async with services.open_session.begin() as session:
            await expire_generations(session, is_requested)
            generation = await session.get(PlanGeneration, generation_id)
        if generation is None:
            raise GenerationError(Failure.REFERENCE_DELETED)
        if generation.status in (SUCCEEDED, FAILED):
            return generation
        # A queued job may wait for a busy worker until its deadline, but not for a stopped one.
        if generation.status == QUEUED and monotonic() >= worker_check_at:
            if not await is_worker_running(services):
                is_queued = PlanGeneration.status == QUEUED
                await fail_generations(
                    services, Failure.WORKER_UNAVAILABLE, is_requested, is_queued
                )
            worker_check_at = monotonic() + WORKER_CHECK_INTERVAL_SECONDS
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def generate_plan(context: MemberContext, request: GenerationRequest) -> PlanRecord:
    services = context.services
    if not is_model_configured(services.settings):
        raise GenerationError(Failure.MODEL_NOT_CONFIGURED)
    await services.rate_limiter.consume(ATTEMPT_LIMIT, "generate_plan", str(context.member.user_id))
    if await reserve_generation(context, request):
        await enqueue_generation(services, request.id)
    generation = await wait_for_outcome(services, request.id)
    if generation.error_code:
        raise GenerationError(Failure(generation.error_code))
    return await get_record(context, PLANS, request.id, PlanRecord)


async def cancel_generation(context: MemberContext, generation_id: UUID) -> None:
    await fail_generations(
        context.services,
        Failure.CANCELLED,
        PlanGeneration.id == generation_id,
        PlanGeneration.user_id == context.member.user_id,
    )
