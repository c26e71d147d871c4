from datetime import UTC, datetime, timedelta
from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from classmark.accounts.access import MemberContext
from classmark.accounts.models import ResetCode, User
from classmark.accounts.passwords import hash_password
from classmark.accounts.schemas import IssuedResetCode
from classmark.core.codes import generate_code
from classmark.core.errors import ForbiddenError, NotFoundError
from classmark.core.services import Services
from classmark.schools.models import Member
from classmark.schools.resources import MEMBERS
from classmark.schools.schemas import MemberRecord
from classmark.sync.records import get_record

RESET_CODE_LIFETIME = timedelta(hours=24)
ISSUE_LIMIT_PER_ADMIN = RateLimitItemPerHour(60)


async def issue_code(services: Services, user_id: UUID, issued_by: UUID | None) -> IssuedResetCode:
    issued = IssuedResetCode(
        code=generate_code(), expires_at=datetime.now(UTC) + RESET_CODE_LIFETIME
    )
    values = {
        # A code has only 40 bits, so it needs a hash as slow as a password's.
        "code_hash": await hash_password(issued.code),
        "issued_by": issued_by,
        "expires_at": issued.expires_at,
    }
    async with services.open_session.begin() as session:
        await session.execute(
            insert(ResetCode)
            .values(user_id=user_id, **values)
            .on_conflict_do_update(index_elements=[ResetCode.user_id], set_=values)
        )
    return issued


async def issue_code_for_member(context: MemberContext, member_id: UUID) -> IssuedResetCode:
    services, admin = context.services, context.member
    await get_record(context, MEMBERS, member_id, MemberRecord)
    admin.require_admin("issue a reset code")
    if member_id == admin.user_id:
        # Otherwise an unlocked phone would be enough to take over the account.
        raise ForbiddenError("member_id must be another member; use PUT /me/password")
    await services.rate_limiter.consume(ISSUE_LIMIT_PER_ADMIN, "reset-code", str(admin.user_id))
    return await issue_code(services, member_id, admin.user_id)


async def issue_code_for_email(services: Services, email: str) -> IssuedResetCode:
    async with services.open_session() as session:
        user_id = await session.scalar(select(User.id).where(User.email == email.lower()))
    if user_id is None:
        raise NotFoundError(f"No account has email {email}")
    return await issue_code(services, user_id, None)


async def find_valid_code(services: Services, email: str) -> ResetCode | None:
    """An administrator's code is valid only while they administer the user's school."""
    issuer = aliased(Member)
    is_issuer_authorized = exists().where(
        Member.id == ResetCode.user_id,
        issuer.id == ResetCode.issued_by,
        issuer.school_id == Member.school_id,
        issuer.role == "admin",
    )
    statement = (
        select(ResetCode)
        .join(User, User.id == ResetCode.user_id)
        .where(
            User.email == email,
            ResetCode.expires_at > func.now(),
            or_(ResetCode.issued_by.is_(None), is_issuer_authorized),
        )
    )
    async with services.open_session() as session:
        return await session.scalar(statement)
