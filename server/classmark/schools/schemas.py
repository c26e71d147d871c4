from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, computed_field, field_validator

from classmark.core.codes import OneTimeCode
from classmark.core.schemas import ApiModel, CalendarDate, Name, TimeZoneName, WeekDay
from classmark.sync.schemas import MergeResult, RecordEdit, StoredRecord

Role = Literal["admin", "teacher", "librarian"]
InviteRole = Literal["teacher", "librarian"]


class SchoolEdit(RecordEdit):
    name: Name
    term_start: CalendarDate
    week_days: list[WeekDay] = Field(min_length=1, max_length=7)
    time_zone: TimeZoneName = "UTC"

    @field_validator("week_days")
    @classmethod
    def sort_week_days(cls, week_days: list[int]) -> list[int]:
        return sorted(set(week_days))


class SchoolRecord(StoredRecord):
    name: str
    term_start: date
    week_days: list[int]
    time_zone: str
    created_by: UUID | None


class SavedSchool(SchoolRecord, MergeResult):
    pass


class MemberEdit(RecordEdit):
    role: Role
    display_name: Name


class MemberRecord(StoredRecord):
    role: Role
    display_name: str

    @computed_field
    def user_id(self) -> UUID:
        return self.id

    @computed_field
    def joined_at(self) -> datetime:
        return self.created_at


class SavedMember(MemberRecord, MergeResult):
    pass


class InviteEdit(RecordEdit):
    role: InviteRole


class InviteRecord(StoredRecord):
    code: str
    role: InviteRole
    expires_at: datetime
    used_by: UUID | None


class SavedInvite(InviteRecord, MergeResult):
    pass


class RedeemInviteRequest(ApiModel):
    code: OneTimeCode
