from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.accounts.access import MemberContext, Membership
from classmark.accounts.models import User
from classmark.classes.models import ClassGroup, Subject
from classmark.core.errors import ConflictError, RateLimitedError, build_field_error
from classmark.plans.generation.quota import (
    DAILY_GENERATION_LIMIT,
    count_remaining,
    load_day_bounds,
)
from classmark.plans.generation.schemas import GenerationRequest
from classmark.plans.generation.status import QUEUED, expire_generations
from classmark.plans.models import LessonPlan, PlanGeneration

# A burst of requests queues for one lock, which on a busy server outlasts the default timeout.
QUOTA_LOCK_TIMEOUT = "30s"


async def check_references(
    session: AsyncSession, member: Membership, request: GenerationRequest
) -> None:
    for field, model, record_id in (
        ("classId", ClassGroup, request.class_id),
        ("subjectId", Subject, request.subject_id),
    ):
        statement = select(model.id).where(
            model.id == record_id, model.school_id == member.school_id
        )
        if await session.scalar(statement) is None:
            message = f"{record_id} is not a record of this school"
            raise build_field_error(field, message, code="invalid_reference")


async def is_repeated_request(session: AsyncSession, member: Membership, plan_id: UUID) -> bool:
    user_id = await session.scalar(
        select(PlanGeneration.user_id).where(PlanGeneration.id == plan_id)
    )
    return user_id == member.user_id


async def lock_quota(session: AsyncSession, member: Membership) -> None:
    """Makes counting and inserting one step for this user, until the transaction ends."""
    await session.execute(select(func.set_config("lock_timeout", QUOTA_LOCK_TIMEOUT, true())))
    await session.execute(
        select(User.id).where(User.id == member.user_id).with_for_update(key_share=True)
    )


async def insert_generation(
    session: AsyncSession, context: MemberContext, request: GenerationRequest
) -> bool:
    """Returns False if a generation has `request.id` already."""
    timeout = timedelta(seconds=context.services.settings.model_timeout_seconds)
    statement = insert(PlanGeneration).values(
        id=request.id,
        user_id=context.member.user_id,
        school_id=context.member.school_id,
        request=request.model_dump(mode="json"),
        status=QUEUED,
        created_at=func.now(),
        deadline_at=func.now() + timeout,
    )
    inserted = statement.on_conflict_do_nothing().returning(PlanGeneration.id)
    return await session.scalar(inserted) is not None


async def reserve_generation(context: MemberContext, request: GenerationRequest) -> bool:
    """Takes one unit of the quota. Returns False if the user already sent `request.id`."""
    member = context.member
    id_conflict = ConflictError(f"id {request.id} is already in use")
    async with context.services.open_session.begin() as session:
        if await is_repeated_request(session, member, request.id):
            return False
        if await session.get(LessonPlan, request.id):
            raise id_conflict
        await check_references(session, member, request)
        await expire_generations(session, PlanGeneration.user_id == member.user_id)
        day_start, day_end = await load_day_bounds(session, member)

        await lock_quota(session, member)
        remaining_count = await count_remaining(session, member, day_start)
        if remaining_count > 0 and await insert_generation(session, context, request):
            return True
        # A simultaneous request with the same id may have held the lock first.
        if await is_repeated_request(session, member, request.id):
            return False
        if remaining_count > 0:
            raise id_conflict
        message = f"A user may generate {DAILY_GENERATION_LIMIT} plans a day"
        raise RateLimitedError(message, code="quota_exceeded", reset_at=day_end)
