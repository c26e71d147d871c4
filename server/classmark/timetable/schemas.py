from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from classmark.core.schemas import ApiModel, OptionalName, WeekDay
from classmark.sync.schemas import MergeResult, RecordEdit, StoredRecord

MAX_SLOTS_PER_DAY = 14

SlotKind = Literal["period", "break"]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class SlotFields(ApiModel):
    day: WeekDay
    start: TimeOfDay
    end: TimeOfDay
    kind: SlotKind

    @field_validator("end")
    @classmethod
    def check_end(cls, end: str, info: ValidationInfo) -> str:
        start = info.data.get("start")
        if start and end <= start:
            raise ValueError(f"end must be after start {start}, got {end}")
        return end


class SlotEdit(SlotFields, RecordEdit):
    pass


class SlotRecord(StoredRecord):
    day: int
    start: str
    end: str
    kind: SlotKind


class SavedSlot(SlotRecord, MergeResult):
    pass


class GeneratedSlot(SlotFields):
    id: UUID


class RegenerateSlotsRequest(ApiModel):
    slots: list[GeneratedSlot] = Field(
        min_length=1,
        max_length=7 * MAX_SLOTS_PER_DAY,
        description="Replace every slot of the days that they name. Their ids identify a retry.",
    )
    confirmed_entry_count: int = Field(
        default=0, ge=0, description="The number of entries that the user agreed to delete."
    )


class SlotRegeneration(ApiModel):
    revision: int


class EntryCount(ApiModel):
    """The `conflict` of an `entries_exist` error."""

    entry_count: int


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
