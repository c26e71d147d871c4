from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from classmark.core.schemas import OptionalName, WeekDay
from classmark.sync.schemas import MergeResult, RecordEdit, StoredRecord

SlotKind = Literal["period", "break"]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class SlotEdit(RecordEdit):
    day: WeekDay
    start: TimeOfDay
    end: TimeOfDay
    kind: SlotKind


class SlotRecord(StoredRecord):
    day: int
    start: str
    end: str
    kind: SlotKind


class SavedSlot(SlotRecord, MergeResult):
    pass


class EntryEdit(RecordEdit):
    slot_id: UUID
    class_id: UUID
    subject_id: UUID
    teacher_id: UUID
    room: OptionalName = None


class EntryRecord(StoredRecord):
    slot_id: UUID
    class_id: UUID
    subject_id: UUID
    teacher_id: UUID
    room: str | None


class SavedEntry(EntryRecord, MergeResult):
    pass
