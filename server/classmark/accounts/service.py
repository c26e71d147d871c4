from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.accounts.access import UserContext
from classmark.accounts.attempt_limit import clear_attempts, consume_attempt
from classmark.accounts.models import User, UserSession
from classmark.accounts.passwords import hash_password, verify_password
from classmark.accounts.schemas import Account, SessionGrant, SignInRequest, SignUpRequest
from classmark.accounts.tokens import encode_token
from classmark.core.errors import ConflictError, UnauthorizedError
from classmark.core.notifications import Notification, publish_notification
from classmark.core.services import Services
from classmark.schools.models import Member
from classmark.schools.schemas import MemberRecord

SESSION_LIFETIME = timedelta(days=180)


def build_credentials_error() -> UnauthorizedError:
    message = "email and password do not match an account"
    return UnauthorizedError(
        message, code="invalid_credentials", field_errors={"password": message}
    )


async def read_account(session: AsyncSession, user_id: UUID) -> Account:
    user = await session.get_one(User, user_id)
    member = await session.get(Member, user_id)
    return Account(
        user_id=user.id,
        email=user.email,
        display_name=member.display_name if member else user.display_name,
        member=MemberRecord.model_validate(member) if member else None,
    )


async def grant_session(services: Services, user_id: UUID, password_hash: str) -> SessionGrant:
    """Refuses if `password_hash`, which the caller verified, has been replaced since."""
    unchanged_user = select(User.id).where(User.id == user_id, User.password_hash == password_hash)
    user_session = UserSession(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    async with services.open_session.begin() as session:
        if await session.scalar(unchanged_user.with_for_update(read=True)) is None:
            raise build_credentials_error()
        session.add(user_session)
        account = await read_account(session, user_id)
    return SessionGrant(**dict(account), token=encode_token(services.settings, user_session))


async def create_account(services: Services, request: SignUpRequest) -> SessionGrant:
    password_hash = await hash_password(request.password)
    statement = (
        insert(User)
        .values(email=request.email, password_hash=password_hash, display_name=request.display_name)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User.id)
    )
    async with services.open_session.begin() as session:
        user_id = await session.scalar(statement)
    if user_id is None:
        message = "email already has an account"
        raise ConflictError(message, code="email_taken", field_errors={"email": message})
    return await grant_session(services, user_id, password_hash)


async def sign_in(services: Services, request: SignInRequest, address: str) -> SessionGrant:
    await consume_attempt(services, "sign-in", request.email, address)
    async with services.open_session() as session:
        user = await session.scalar(select(User).where(User.email == request.email))
    is_valid = await verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise build_credentials_error()
    await clear_attempts(services, "sign-in", request.email, address)
    return await grant_session(services, user.id, user.password_hash)


async def close_revoked_sockets(services: Services, school_id: UUID) -> None:
    notification = Notification(school_id=school_id, is_access_changed=True)
    await publish_notification(services.redis, notification)


async def revoke_session(user: UserContext) -> None:
    async with user.services.open_session.begin() as session:
        await session.execute(delete(UserSession).where(UserSession.id == user.session_id))
    if user.member:
        await close_revoked_sockets(user.services, user.member.school_id)


async def delete_expired_sessions(services: Services) -> None:
    async with services.open_session.begin() as session:
        await session.execute(delete(UserSession).where(UserSession.expires_at < func.now()))
