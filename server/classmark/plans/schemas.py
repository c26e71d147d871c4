import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from classmark.core.schemas import CalendarDate, Text, Title
from classmark.plans.rich_text import sanitize_rich_text
from classmark.sync.schemas import MergeResult, RecordEdit, StoredRecord

PlanState = Literal["draft", "ready", "taught"]
AiNotice = Literal["unparseable", "truncated"]
DurationMinutes = Annotated[int, Field(ge=5, le=240)]
RichText = Annotated[Text, StringConstraints(max_length=50_000), AfterValidator(sanitize_rich_text)]


def remove_duplicate_ids(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


BookIds = Annotated[list[UUID], Field(max_length=100), AfterValidator(remove_duplicate_ids)]


class PlanEdit(RecordEdit):
    title: Title
    class_id: UUID
    subject_id: UUID
    slot_id: UUID | None = None
    date: CalendarDate
    duration_min: DurationMinutes
    objectives: RichText = ""
    activities: RichText = ""
    assessment: RichText = ""
    book_ids: BookIds = Field(default=[])
    ai_generated: bool = False
    ai_notice: AiNotice | None = None
    state: PlanState = "draft"


class PlanRecord(StoredRecord):
    owner_id: UUID
    title: str
    class_id: UUID
    subject_id: UUID
    slot_id: UUID | None
    date: datetime.date
    duration_min: int
    objectives: str
    activities: str
    assessment: str
    book_ids: list[UUID]
    ai_generated: bool
    ai_notice: AiNotice | None = Field(
        description="Why `objectives` holds the model's output as plain text."
    )
    state: PlanState


class SavedPlan(PlanRecord, MergeResult):
    pass
