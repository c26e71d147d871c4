from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.accounts.access import UserContext
from classmark.accounts.attempt_limit import clear_attempts, consume_attempt
from classmark.accounts.models import ResetCode, User, UserSession
from classmark.accounts.passwords import hash_password, verify_password
from classmark.accounts.reset_codes import find_valid_code
from classmark.accounts.schemas import ChangePasswordRequest, ResetPasswordRequest, SessionGrant
from classmark.accounts.service import close_revoked_sockets, grant_session
from classmark.core.errors import build_field_error
from classmark.core.services import Services

CHANGE_LIMIT_PER_USER = RateLimitItemPerMinute(10, multiples=15)


async def replace_password(
    session: AsyncSession, user_id: UUID, password_hash: str, kept_session_id: UUID | None
) -> None:
    await session.execute(
        update(User).where(User.id == user_id).values(password_hash=password_hash)
    )
    await session.execute(delete(ResetCode).where(ResetCode.user_id == user_id))
    await session.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != kept_session_id)
    )


async def change_password(user: UserContext, request: ChangePasswordRequest) -> None:
    services = user.services
    await services.rate_limiter.consume(CHANGE_LIMIT_PER_USER, "change-password", str(user.user_id))
    mismatch_error = build_field_error("currentPassword", "does not match", code="wrong_password")
    hash_query = select(User.password_hash).where(User.id == user.user_id)
    async with services.open_session() as session:
        current_hash = await session.scalar(hash_query)
    if not await verify_password(request.current_password, current_hash):
        raise mismatch_error

    new_hash = await hash_password(request.new_password)
    async with services.open_session.begin() as session:
        # Another request can change the password while this one computes hashes.
        if await session.scalar(hash_query.with_for_update(key_share=True)) != current_hash:
            raise mismatch_error
        await replace_password(session, user.user_id, new_hash, user.session_id)
    if user.member:
        await close_revoked_sockets(services, user.member.school_id)


async def reset_password(
    services: Services, request: ResetPasswordRequest, address: str
) -> SessionGrant:
    """Every refusal is the same, so that it does not reveal which accounts exist."""
    await consume_attempt(services, "reset-password", request.email, address)
    invalid_code_error = build_field_error(
        "code", "is unknown, used or expired for this email", code="invalid_reset_code"
    )
    stored = await find_valid_code(services, request.email)
    is_match = await verify_password(request.code, stored.code_hash if stored else None)
    if stored is None or not is_match:
        raise invalid_code_error

    new_hash = await hash_password(request.new_password)
    redemption = (
        delete(ResetCode)
        .where(ResetCode.user_id == stored.user_id, ResetCode.code_hash == stored.code_hash)
        .returning(ResetCode.user_id)
    )
    async with services.open_session.begin() as session:
        if await session.scalar(redemption) is None:
            raise invalid_code_error
        await replace_password(session, stored.user_id, new_hash, kept_session_id=None)

    grant = await grant_session(services, stored.user_id, new_hash)
    if grant.member:
        await close_revoked_sockets(services, grant.member.school_id)
    await clear_attempts(services, "sign-in", request.email, address)
    return grant
