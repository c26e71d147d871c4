from typing import ClassVar

from sqlalchemy import ColumnElement, true

from classmark.accounts.access import Membership
from classmark.books.models import Book
from classmark.classes.models import ClassGroup, Subject
from classmark.core.database import Row
from classmark.core.errors import ConflictError, ForbiddenError
from classmark.plans.models import LessonPlan
from classmark.plans.schemas import PlanRecord
from classmark.sync.resource import Resource
from classmark.timetable.models import TimeSlot


class PlanResource(Resource):
    model = LessonPlan
    record_schema = PlanRecord
    references: ClassVar = {
        "class_id": ClassGroup,
        "subject_id": Subject,
        "slot_id": TimeSlot,
        "book_ids": Book,
    }

    def build_visibility_filter(self, member: Membership) -> ColumnElement[bool]:
        return true() if member.is_admin else LessonPlan.owner_id == member.user_id

    def check_write_permission(self, member: Membership, stored: Row | None) -> None:
        if stored and stored["owner_id"] != member.user_id:
            raise ForbiddenError(f"Only the owner of plan {stored['id']} may change it")

    def build_server_values(self, member: Membership, row: Row) -> Row:
        return {"owner_id": member.user_id}

    def validate_row(self, member: Membership, stored: Row | None, row: Row) -> None:
        if stored and stored["state"] == "draft" and row["state"] == "taught":
            message = f"Plan {row['id']} must be in state ready before taught, got draft"
            raise ConflictError(message, code="invalid_state_change")


PLANS = PlanResource()
