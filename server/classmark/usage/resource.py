from sqlalchemy import ColumnElement, true

from classmark.accounts.access import Membership
from classmark.core.database import Row
from classmark.core.errors import ForbiddenError
from classmark.sync.resource import Resource
from classmark.usage.models import UsageEvent
from classmark.usage.schemas import EventRecord


class EventResource(Resource):
    model = UsageEvent
    record_schema = EventRecord

    def build_visibility_filter(self, member: Membership) -> ColumnElement[bool]:
        return true() if member.is_admin else UsageEvent.user_id == member.user_id

    def check_write_permission(self, member: Membership, stored: Row | None) -> None:
        if stored and stored["user_id"] != member.user_id:
            raise ForbiddenError(f"Only the user who recorded event {stored['id']} may change it")

    def build_server_values(self, member: Membership, row: Row) -> Row:
        return {"user_id": member.user_id}


EVENTS = EventResource()
