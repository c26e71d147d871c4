from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from classmark.core.schemas import OptionalName, Text, Timestamp, Title
from classmark.sync.schemas import MergeResult, RecordEdit, StoredRecord

MAX_TAG_COPIES = 200

TargetType = Literal["book", "folder", "file", "page"]
CodeType = Literal["none", "qr", "barcode"]
TagState = Literal["draft", "printed", "archived"]


class TagEdit(RecordEdit):
    template_id: str = Field(pattern=r"^[A-Za-z0-9_-]{1,60}$")
    target_type: TargetType
    target_id: UUID | None = None
    target_label: Title
    student_name: OptionalName = None
    class_id: UUID | None = None
    school_name: Text = Field(default="", max_length=120)
    code_type: CodeType
    code_value: str = Field(pattern=r"^(97[89][0-9]{10}|T-[0-9a-f]{8})$")
    copies: int = Field(default=1, ge=1, le=MAX_TAG_COPIES)
    state: TagState = "draft"
    printed_at: Timestamp | None = None


class TagRecord(StoredRecord):
    template_id: str
    target_type: TargetType
    target_id: UUID | None
    target_label: str
    student_name: str | None
    class_id: UUID | None
    school_name: str
    code_type: CodeType
    code_value: str
    copies: int
    state: TagState
    printed_at: datetime | None
    created_by: UUID | None


class SavedTag(TagRecord, MergeResult):
    pass
