from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.accounts.access import MemberContext, Membership
from classmark.core.settings import Settings
from classmark.plans.generation.schemas import PlanQuota
from classmark.plans.generation.status import FAILED, expire_generations
from classmark.plans.models import PlanGeneration
from classmark.schools.models import School

DAILY_GENERATION_LIMIT = 20


def is_model_configured(settings: Settings) -> bool:
    return bool(settings.model_base_url and settings.model_name)


def get_day_bounds(now: datetime, time_zone: str) -> tuple[datetime, datetime]:
    """Returns the midnights in `time_zone` before and after `now`, as UTC."""
    zone = ZoneInfo(time_zone)
    start = datetime.combine(now.astimezone(zone).date(), time(), zone)
    return start.astimezone(UTC), (start + timedelta(days=1)).astimezone(UTC)


async def load_day_bounds(session: AsyncSession, member: Membership) -> tuple[datetime, datetime]:
    time_zone = await session.scalar(select(School.time_zone).where(School.id == member.school_id))
    return get_day_bounds(datetime.now(UTC), time_zone or "UTC")


async def count_remaining(session: AsyncSession, member: Membership, day_start: datetime) -> int:
    """Pending generations count as used, so call `expire_generations` first."""
    used = select(func.count()).where(
        PlanGeneration.user_id == member.user_id,
        PlanGeneration.status != FAILED,
        PlanGeneration.created_at >= day_start,
    )
    return max(0, DAILY_GENERATION_LIMIT - (await session.execute(used)).scalar_one())


async def get_quota(context: MemberContext) -> PlanQuota:
    member = context.member
    async with context.services.open_session.begin() as session:
        await expire_generations(session, PlanGeneration.user_id == member.user_id)
        day_start, day_end = await load_day_bounds(session, member)
        return PlanQuota(
            limit=DAILY_GENERATION_LIMIT,
            remaining=await count_remaining(session, member, day_start),
            reset_at=day_end,
            is_model_configured=is_model_configured(context.services.settings),
        )
