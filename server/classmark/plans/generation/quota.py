from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.accounts.access import MemberContext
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


async def calculate_quota(session: AsyncSession, context: MemberContext) -> PlanQuota:
    """Counts pending generations too. `session` must be in a transaction that commits."""
    member = context.member
    is_own = PlanGeneration.user_id == member.user_id
    await expire_generations(session, is_own)
    time_zone = await session.scalar(select(School.time_zone).where(School.id == member.school_id))
    day_start, day_end = get_day_bounds(datetime.now(UTC), time_zone or "UTC")
    used = select(func.count()).where(
        is_own, PlanGeneration.status != FAILED, PlanGeneration.created_at >= day_start
    )
    used_count = (await session.execute(used)).scalar_one()
    return PlanQuota(
        limit=DAILY_GENERATION_LIMIT,
        remaining=max(0, DAILY_GENERATION_LIMIT - used_count),
        reset_at=day_end,
        is_model_configured=is_model_configured(context.services.settings),
    )


async def get_quota(context: MemberContext) -> PlanQuota:
    async with context.services.open_session.begin() as session:
        return await calculate_quota(session, context)
