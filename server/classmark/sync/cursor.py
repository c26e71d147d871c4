from uuid import UUID

from classmark.accounts.access import Membership
from classmark.core.errors import GoneError, build_field_error


def build_cursor(member: Membership, sync_epoch: UUID, revision: int) -> str:
    """A cursor is valid only for the school, role and epoch that it was issued for."""
    return f"{member.school_id.hex}.{member.role}.{sync_epoch.hex}.{revision}"


def parse_cursor(cursor: str, member: Membership, sync_epoch: UUID, latest_revision: int) -> int:
    revision_text = cursor.rpartition(".")[2]
    if not revision_text.isdecimal():
        raise build_field_error("cursor", "must be a value that GET /sync returned")
    revision = int(revision_text)
    if cursor != build_cursor(member, sync_epoch, revision) or revision > latest_revision:
        message = "cursor was issued for another school, role or sync_epoch; pull without it"
        raise GoneError(message, code="cursor_expired")
    return revision
