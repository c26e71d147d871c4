from datetime import UTC, datetime, timedelta
from uuid import UUID

from limits import RateLimitItemPerHour, RateLimitItemPerMinute
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.accounts.access import UserContext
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
# The strict limit includes the address, so that a stranger cannot easily lock a teacher out.
SIGN_IN_LIMIT_PER_EMAIL_AND_ADDRESS = RateLimitItemPerMinute(10, multiples=15)
SIGN_IN_LIMIT_PER_EMAIL = RateLimitItemPerHour(100)


async def read_account(session: AsyncSession, user_id: UUID) -> Account:
    user = await session.get_one(User, user_id)
    member = await session.get(Member, user_id)
    return Account(
        user_id=user.id,
        email=user.email,
        display_name=member.display_name if member else user.display_name,
        member=MemberRecord.model_validate(member) if member else None,
    )


async def grant_session(services: Services, user_id: UUID) -> SessionGrant:
    user_session = UserSession(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    async with services.open_session.begin() as session:
        session.add(user_session)
        account = await read_account(session, user_id)
    return SessionGrant(**dict(account), token=encode_token(services.settings, user_session))


async def create_account(services: Services, request: SignUpRequest) -> SessionGrant:
    statement = (
        insert(User)
        .values(
            email=request.email,
            password_hash=await hash_password(request.password),
            display_name=request.display_name,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User.id)
    )
    async with services.open_session.begin() as session:
        user_id = await session.scalar(statement)
    if user_id is None:
        message = "email already has an account"
        raise ConflictError(message, code="email_taken", field_errors={"email": message})
    return await grant_session(services, user_id)


async def verify_credentials(services: Services, request: SignInRequest, address: str) -> UUID:
    limiter = services.rate_limiter
    await limiter.consume(SIGN_IN_LIMIT_PER_EMAIL_AND_ADDRESS, "sign-in", request.email, address)
    await limiter.consume(SIGN_IN_LIMIT_PER_EMAIL, "sign-in", request.email)

    async with services.open_session() as session:
        user = await session.scalar(select(User).where(User.email == request.email))
    is_valid = await verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        message = "email and password do not match an account"
        raise UnauthorizedError(
            message, code="invalid_credentials", field_errors={"password": message}
        )

    await limiter.reset(SIGN_IN_LIMIT_PER_EMAIL_AND_ADDRESS, "sign-in", request.email, address)
    await limiter.reset(SIGN_IN_LIMIT_PER_EMAIL, "sign-in", request.email)
    return user.id


async def revoke_session(user: UserContext) -> None:
    async with user.services.open_session.begin() as session:
        await session.execute(delete(UserSession).where(UserSession.id == user.session_id))
    if user.member:
        notification = Notification(school_id=user.member.school_id, is_access_changed=True)
        await publish_notification(user.services.redis, notification)


async def delete_expired_sessions(services: Services) -> None:
    async with services.open_session.begin() as session:
        await session.execute(delete(UserSession).where(UserSession.expires_at < func.now()))
