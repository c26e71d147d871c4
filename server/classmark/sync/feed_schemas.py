from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from classmark.books.schemas import BookRecord
from classmark.classes.schemas import ClassRecord, StudentRecord, SubjectRecord
from classmark.core.schemas import ApiModel
from classmark.plans.schemas import PlanRecord
from classmark.schools.schemas import InviteRecord, MemberRecord, SchoolRecord
from classmark.tags.schemas import TagRecord
from classmark.timetable.schemas import EntryRecord, SlotRecord


class Changes(ApiModel):
    schools: list[SchoolRecord]
    members: list[MemberRecord]
    invites: list[InviteRecord]
    classes: list[ClassRecord]
    subjects: list[SubjectRecord]
    students: list[StudentRecord]
    books: list[BookRecord]
    tags: list[TagRecord]
    plans: list[PlanRecord]
    slots: list[SlotRecord]
    entries: list[EntryRecord]


class FeedPage(ApiModel):
    changes: Changes
    deleted_ids: dict[str, list[UUID]] = Field(description="Has the same keys as `changes`.")
    cursor: str
    revision: int = Field(description="Every change up to this revision has been delivered.")
    latest_revision: int = Field(description="The school's latest revision, for showing progress.")
    has_more: bool
    server_time: datetime


class SocketGreeting(ApiModel):
    token: str
    revision: int | None = Field(
        default=None, description="If the school is past it, an event is sent at once."
    )


class SocketEvent(ApiModel):
    event: Literal["record.changed"] = "record.changed"
    revision: int
