from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, delete, false, func, true

from classmark.accounts.access import Membership
from classmark.accounts.models import ResetCode
from classmark.classes.models import ClassGroup
from classmark.core.codes import generate_code
from classmark.core.database import Row
from classmark.core.errors import ConflictError, NotFoundError
from classmark.schools.models import Invite, Member, School
from classmark.schools.schemas import InviteRecord, MemberRecord, SchoolRecord
from classmark.sync.resource import Resource
from classmark.sync.transaction import WriteTransaction
from classmark.timetable.models import TimetableEntry

INVITE_LIFETIME = timedelta(days=14)


class SchoolResource(Resource):
    model = School
    record_schema = SchoolRecord

    def check_write_permission(self, member: Membership, stored: Row | None) -> None:
        member.require_admin("edit the school")

    def build_server_values(self, member: Membership, row: Row) -> Row:
        return {"created_by": member.user_id}


class MemberResource(Resource):
    model = Member
    record_schema = MemberRecord

    def check_write_permission(self, member: Membership, stored: Row | None) -> None:
        if stored is None:
            raise NotFoundError("No member has this id; a member joins through an invite")
        if stored["id"] != member.user_id:
            member.require_admin("change another member")

    def validate_row(self, member: Membership, stored: Row | None, row: Row) -> None:
        if stored and stored["role"] != row["role"]:
            member.require_admin("change a role")

    async def validate_transaction(self, transaction: WriteTransaction, rows: list[Row]) -> None:
        await self._require_admin_among(transaction, true())

    async def detach_dependents(self, transaction: WriteTransaction, stored: Row) -> None:
        user_id = stored["id"]
        await self._require_admin_among(transaction, Member.id != user_id)
        await transaction.delete_rows(TimetableEntry, TimetableEntry.teacher_id == user_id)
        await transaction.update_rows(
            ClassGroup,
            ClassGroup.teacher_ids.contains([user_id]),
            teacher_ids=func.array_remove(ClassGroup.teacher_ids, user_id),
        )
        # Otherwise the code would become valid again if the user rejoined.
        await transaction.session.execute(delete(ResetCode).where(ResetCode.user_id == user_id))
        transaction.is_access_changed = True

    async def _require_admin_among(
        self, transaction: WriteTransaction, condition: ColumnElement[bool]
    ) -> None:
        if await transaction.count_rows(Member, Member.role == "admin", condition) == 0:
            raise ConflictError("A school must keep one member with role admin", code="last_admin")


class InviteResource(Resource):
    model = Invite
    record_schema = InviteRecord

    def build_visibility_filter(self, member: Membership) -> ColumnElement[bool]:
        return true() if member.is_admin else false()

    def check_write_permission(self, member: Membership, stored: Row | None) -> None:
        member.require_admin("manage invites")

    def build_server_values(self, member: Membership, row: Row) -> Row:
        expires_at = datetime.now(UTC) + INVITE_LIFETIME
        return {"code": generate_code(), "expires_at": expires_at, "used_by": None}


SCHOOLS = SchoolResource()
MEMBERS = MemberResource()
INVITES = InviteResource()
