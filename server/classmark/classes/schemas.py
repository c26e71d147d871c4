from uuid import UUID

from pydantic import Field

from classmark.core.schemas import ApiModel, Name, Text
from classmark.sync.schemas import MergeResult, RecordEdit, StoredRecord


class ClassEdit(RecordEdit):
    name: Name
    grade_level: Text = Field(default="", max_length=120)
    teacher_ids: list[UUID] = Field(default=[], max_length=100)


class ClassRecord(StoredRecord):
    name: str
    grade_level: str
    teacher_ids: list[UUID]


class SavedClass(ClassRecord, MergeResult):
    pass


class SubjectEdit(RecordEdit):
    name: Name
    colour: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$")


class SubjectRecord(StoredRecord):
    name: str
    colour: str


class SavedSubject(SubjectRecord, MergeResult):
    pass


class StudentEdit(RecordEdit):
    class_id: UUID
    name: Name


class StudentRecord(StoredRecord):
    class_id: UUID
    name: str


class SavedStudent(StudentRecord, MergeResult):
    pass


class UsageCounts(ApiModel):
    """The `conflict` of an `in_use` error."""

    book_count: int
    plan_count: int
    entry_count: int
