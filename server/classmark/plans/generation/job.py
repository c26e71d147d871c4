"""The worker's side of a generation. Running it twice for one id calls the model once."""

import asyncio
import logging
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import func, update

from classmark.accounts.access import Membership
from classmark.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from classmark.core.services import Services
from classmark.plans.generation.draft import parse_draft
from classmark.plans.generation.errors import Failure, GenerationError
from classmark.plans.generation.lesson_context import load_lesson_context
from classmark.plans.generation.model_client import request_completion
from classmark.plans.generation.prompt import PLAN_SCHEMA, build_messages
from classmark.plans.generation.schemas import GenerationRequest
from classmark.plans.generation.status import QUEUED, RUNNING, SUCCEEDED, fail_generations
from classmark.plans.models import PlanGeneration
from classmark.plans.resource import PLANS
from classmark.plans.schemas import PlanEdit
from classmark.schools.models import Member
from classmark.sync.records import write_record
from classmark.sync.transaction import open_write_transaction
from classmark.usage.resource import EVENTS
from classmark.usage.schemas import EventEdit

logger = logging.getLogger(__name__)


async def claim_generation(services: Services, generation_id: UUID) -> PlanGeneration | None:
    statement = (
        update(PlanGeneration)
        .where(
            PlanGeneration.id == generation_id,
            PlanGeneration.status == QUEUED,
            PlanGeneration.deadline_at > func.now(),
        )
        .values(status=RUNNING)
        .returning(PlanGeneration)
    )
    async with services.open_session.begin() as session:
        return await session.scalar(statement)


async def request_draft(
    services: Services, generation: PlanGeneration, request: GenerationRequest
) -> PlanEdit:
    lesson = await load_lesson_context(services, request)
    timeout_seconds = (generation.deadline_at - datetime.now(UTC)).total_seconds()
    try:
        async with asyncio.timeout(timeout_seconds):
            completion = await request_completion(
                services.settings, build_messages(request, lesson), PLAN_SCHEMA
            )
    except TimeoutError as error:
        raise GenerationError(Failure.MODEL_TIMEOUT) from error
    return parse_draft(completion, request, lesson)


async def save_draft(services: Services, generation: PlanGeneration, draft: PlanEdit) -> None:
    """Saves nothing if the generation was cancelled or expired while the model was working."""
    completion = (
        update(PlanGeneration)
        .where(PlanGeneration.id == generation.id, PlanGeneration.status == RUNNING)
        .values(status=SUCCEEDED, request=None)
        .returning(PlanGeneration.id)
    )
    async with open_write_transaction(services, generation.school_id) as transaction:
        if await transaction.session.scalar(completion) is None:
            return
        members = await transaction.select_rows(Member, Member.id == generation.user_id)
        if not members:
            raise GenerationError(Failure.REFERENCE_DELETED)
        member = Membership(generation.user_id, generation.school_id, members[0]["role"])
        await write_record(transaction, member, PLANS, generation.id, draft)
        event = EventEdit(type="ai_generate", at=transaction.now)
        await write_record(transaction, member, EVENTS, uuid4(), event)


async def run_generation(services: Services, generation_id: UUID) -> None:
    generation = await claim_generation(services, generation_id)
    if generation is None:
        return
    # After a success nothing is pending, so the final step changes nothing.
    failure = Failure.MODEL_FAILED
    try:
        request = GenerationRequest.model_validate(generation.request)
        await save_draft(services, generation, await request_draft(services, generation, request))
    except GenerationError as error:
        failure = error.failure
    except (ConflictError, ForbiddenError, InvalidInputError, NotFoundError) as error:
        logger.warning("Cannot save the plan of generation %s: %s", generation_id, error)
        failure = Failure.REFERENCE_DELETED
    finally:
        await fail_generations(services, failure, PlanGeneration.id == generation_id)
