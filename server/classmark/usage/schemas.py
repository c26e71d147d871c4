from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from classmark.core.schemas import ApiModel, CalendarDate, Timestamp, TimeZoneName
from classmark.sync.schemas import MergeResult, RecordEdit, StoredRecord

MAX_LABELS_PER_JOB = 500
MAX_SUMMARY_WEEK_COUNT = 52

EventType = Literal["scan", "tag_print", "plan_create", "plan_export", "ai_generate"]


class EventEdit(RecordEdit):
    type: EventType
    at: Timestamp
    label_count: int | None = Field(default=None, ge=1, le=MAX_LABELS_PER_JOB)


class EventRecord(StoredRecord):
    user_id: UUID
    type: EventType
    at: datetime
    label_count: int | None


class SavedEvent(EventRecord, MergeResult):
    pass


class UsageSummaryRequest(ApiModel):
    start: CalendarDate = Field(description="Any day of the first week.")
    week_count: int = Field(ge=1, le=MAX_SUMMARY_WEEK_COUNT)
    time_zone: TimeZoneName = Field(description="Weeks begin on Monday at midnight in this zone.")


class UsageWeek(ApiModel):
    week_start: date
    counts: dict[EventType, int] = Field(
        description="Has every event type. `tag_print` counts labels, not print jobs."
    )


class UsageSummary(ApiModel):
    is_school_wide: bool = Field(description="False if only the caller's events are counted.")
    weeks: list[UsageWeek]
