from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from classmark.core.schemas import Timestamp
from classmark.sync.schemas import MergeResult, RecordEdit, StoredRecord

MAX_LABELS_PER_JOB = 500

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
