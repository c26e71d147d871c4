from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.accounts.access import MemberContext, Membership
from classmark.accounts.models import User
from classmark.classes.models import ClassGroup, Subject
from classmark.core.errors import ConflictError, RateLimitedError, build_field_error
from classmark.plans.generation.quota import calculate_quota
from classmark.plans.generation.schemas import GenerationRequest
from classmark.plans.generation.status import QUEUED
from classmark.plans.models import LessonPlan, PlanGeneration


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


async def reserve_generation(context: MemberContext, request: GenerationRequest) -> bool:
    """Takes one unit of the quota. Returns False if the user already sent `request.id`."""
    member = context.member
    id_conflict = ConflictError(f"id {request.id} is already in use")
    async with context.services.open_session.begin() as session:
        # The lock makes counting and inserting one step for this user's requests.
        await session.execute(
            select(User.id).where(User.id == member.user_id).with_for_update(key_share=True)
        )
        existing = await session.get(PlanGeneration, request.id)
        if existing and existing.user_id == member.user_id:
            return False
        if await session.get(LessonPlan, request.id):
            raise id_conflict
        await check_references(session, member, request)

        quota = await calculate_quota(session, context)
        if quota.remaining == 0:
            message = f"A user may generate {quota.limit} plans a day"
            raise RateLimitedError(message, code="quota_exceeded", reset_at=quota.reset_at)

        timeout = timedelta(seconds=context.services.settings.model_timeout_seconds)
        statement = insert(PlanGeneration).values(
            id=request.id,
            user_id=member.user_id,
            school_id=member.school_id,
            request=request.model_dump(mode="json"),
            status=QUEUED,
            created_at=func.now(),
            deadline_at=func.now() + timeout,
        )
        inserted = statement.on_conflict_do_nothing().returning(PlanGeneration.id)
        if await session.scalar(inserted) is None:
            raise id_conflict
    return True
