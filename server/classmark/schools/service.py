from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import delete, select

from classmark.accounts.access import MemberContext, Membership, UserContext
from classmark.accounts.models import User
from classmark.core.errors import ConflictError, NotFoundError, UnauthorizedError, build_field_error
from classmark.schools.models import Invite, Member, School
from classmark.schools.resources import SCHOOLS
from classmark.schools.schemas import MemberRecord, SavedSchool, SchoolEdit
from classmark.sync.models import Tombstone
from classmark.sync.records import save_record, write_record
from classmark.sync.transaction import WriteTransaction, open_write_transaction

REDEEM_LIMIT_PER_USER = RateLimitItemPerMinute(10, multiples=15)


def build_already_member_error(user_id: UUID) -> ConflictError:
    return ConflictError(f"User {user_id} already belongs to a school", code="already_a_member")


async def add_member(transaction: WriteTransaction, user_id: UUID, role: str) -> MemberRecord:
    session = transaction.session
    # The row lock stops one user from joining two schools at the same time.
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError(f"User {user_id} was deleted", code="account_deleted")
    if await session.get(Member, user_id):
        raise build_already_member_error(user_id)
    await session.execute(
        delete(Tombstone).where(
            Tombstone.school_id == transaction.school_id,
            Tombstone.resource == Member.__tablename__,
            Tombstone.id == user_id,
        )
    )
    values = {"id": user_id, "role": role, "display_name": user.display_name}
    [row] = await transaction.insert_rows(Member, [values])
    return MemberRecord.model_validate(row)


async def save_school(user: UserContext, school_id: UUID, edit: SchoolEdit) -> SavedSchool:
    """Updates the user's school, or creates one with the user as its administrator."""
    if user.member and user.member.school_id == school_id:
        context = MemberContext(user.services, user.member)
        return await save_record(context, SCHOOLS, school_id, edit, SavedSchool)

    async with user.services.open_session() as session:
        if await session.get(School, school_id):
            raise NotFoundError(f"No record of schools has id {school_id}")
    founder = Membership(user.user_id, school_id, "admin")
    async with open_write_transaction(user.services, school_id, is_new_school=True) as transaction:
        row = await write_record(transaction, founder, SCHOOLS, school_id, edit)
        await add_member(transaction, user.user_id, founder.role)
    return SavedSchool.model_validate(row)


async def redeem_invite(user: UserContext, code: str) -> MemberRecord:
    if user.member:
        raise build_already_member_error(user.user_id)
    await user.services.rate_limiter.consume(REDEEM_LIMIT_PER_USER, "redeem", str(user.user_id))

    unknown_code_error = build_field_error("code", "matches no invite", code="invite_not_found")
    async with user.services.open_session() as session:
        school_id = await session.scalar(select(Invite.school_id).where(Invite.code == code))
    if school_id is None:
        raise unknown_code_error

    async with open_write_transaction(user.services, school_id) as transaction:
        # Read again under the school's lock, so that two users cannot both redeem it.
        invite = await transaction.session.scalar(select(Invite).where(Invite.code == code))
        if invite is None:
            raise unknown_code_error
        if invite.used_by:
            raise build_field_error("code", "was already redeemed", code="invite_used")
        if invite.expires_at < transaction.now:
            raise build_field_error("code", "has expired", code="invite_expired")
        await transaction.update_rows(Invite, Invite.id == invite.id, used_by=user.user_id)
        return await add_member(transaction, user.user_id, invite.role)
