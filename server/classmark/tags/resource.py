from typing import ClassVar

from classmark.accounts.access import Membership
from classmark.books.models import Book
from classmark.classes.models import ClassGroup
from classmark.core.database import Row
from classmark.core.errors import ConflictError, build_field_error
from classmark.sync.resource import Resource
from classmark.tags.models import Tag
from classmark.tags.schemas import TagRecord

NEXT_STATE = {"draft": "printed", "printed": "archived", "archived": "draft"}


class TagResource(Resource):
    model = Tag
    record_schema = TagRecord
    references: ClassVar = {"target_id": Book, "class_id": ClassGroup}
    linked_fields = frozenset({"state", "printed_at"})

    def build_server_values(self, member: Membership, row: Row) -> Row:
        return {"created_by": member.user_id}

    def validate_row(self, member: Membership, stored: Row | None, row: Row) -> None:
        # A new tag counts as a draft, so one that was created and printed offline is accepted.
        previous_state = stored["state"] if stored else "draft"
        if row["state"] not in (previous_state, NEXT_STATE[previous_state]):
            message = f"state cannot change from {previous_state} to {row['state']}"
            raise ConflictError(message, code="invalid_state_change")
        if row["state"] == "printed" and row["printed_at"] is None:
            raise build_field_error("printedAt", "is required when state is printed")
        if row["target_id"] and row["target_type"] != "book":
            raise build_field_error("targetId", f"must be null for targetType {row['target_type']}")


TAGS = TagResource()
