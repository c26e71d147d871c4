from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field, StringConstraints, computed_field

from classmark.core.schemas import ApiModel, Text

MediaKind = Literal[
    "cover", "label_sheet", "plan_export", "timetable", "progress_report", "document"
]


class MediaDescription(ApiModel):
    id: UUID = Field(
        default_factory=uuid4, description="An upload that repeats an id is stored once."
    )
    kind: MediaKind | None = Field(
        default=None, description="Defaults to `cover` for an image and `document` for a PDF."
    )
    file_name: Annotated[Text, StringConstraints(max_length=255)] = Field(
        default="", description="Defaults to the name of the `file` part."
    )
    is_landscape: bool = False


class MediaUpload(MediaDescription):
    file: UploadFile


class MediaRecord(ApiModel):
    id: UUID
    kind: MediaKind
    file_name: str
    mime_type: str
    size_bytes: int
    is_landscape: bool
    owner_id: UUID | None
    created_at: datetime

    @computed_field(description="The path of the content, relative to the API's address.")
    def url(self) -> str:
        return f"/media/{self.id}"


class MediaPage(ApiModel):
    items: list[MediaRecord]
    next_cursor: UUID | None
