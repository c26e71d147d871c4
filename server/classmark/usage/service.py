from datetime import datetime, time, timedelta
from typing import get_args
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, case, func, literal
from sqlalchemy.dialects.postgresql import ARRAY

from classmark.accounts.access import MemberContext
from classmark.sync.records import select_visible_rows
from classmark.usage.models import UsageEvent
from classmark.usage.resource import EVENTS
from classmark.usage.schemas import EventType, UsageSummary, UsageSummaryRequest, UsageWeek


def list_week_boundaries(request: UsageSummaryRequest) -> list[datetime]:
    """Returns `week_count` + 1 local Monday midnights. The last one is the range's end."""
    monday = request.start - timedelta(days=request.start.weekday())
    zone = ZoneInfo(request.time_zone)
    return [
        datetime.combine(monday + timedelta(weeks=index), time(), zone)
        for index in range(request.week_count + 1)
    ]


async def summarize_usage(context: MemberContext, request: UsageSummaryRequest) -> UsageSummary:
    boundaries = list_week_boundaries(request)
    # The boundaries are passed in because PostgreSQL may not know a device's zone name.
    thresholds = literal(boundaries, ARRAY(DateTime(timezone=True)))
    week_number = func.width_bucket(UsageEvent.at, thresholds).label("week_number")
    weight = case(
        (UsageEvent.type == "tag_print", func.coalesce(UsageEvent.label_count, 1)), else_=1
    )
    statement = (
        select_visible_rows(context.member, EVENTS)
        .with_only_columns(week_number, UsageEvent.type, func.sum(weight))
        .where(UsageEvent.at >= boundaries[0], UsageEvent.at < boundaries[-1])
        .group_by(week_number, UsageEvent.type)
    )
    async with context.services.open_session() as session:
        rows = (await session.execute(statement)).all()

    weeks = [
        UsageWeek(week_start=boundary.date(), counts=dict.fromkeys(get_args(EventType), 0))
        for boundary in boundaries[:-1]
    ]
    for number, event_type, count in rows:
        weeks[number - 1].counts[event_type] = count
    return UsageSummary(is_school_wide=context.member.is_admin, weeks=weeks)
