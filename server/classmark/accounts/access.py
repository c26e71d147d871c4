"""Resolves a bearer token to its user and membership."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.accounts.models import User, UserSession
from classmark.accounts.tokens import decode_token
from classmark.core.errors import ForbiddenError, UnauthorizedError, UnavailableError
from classmark.core.services import AppServices, Services
from classmark.schools.models import Member


@dataclass(frozen=True)
class Membership:
    user_id: UUID
    school_id: UUID
    role: str

    @property
    def is_admin(self) -> bool:
        return self.role == "admin"

    def require_admin(self, action: str) -> None:
        if not self.is_admin:
            raise ForbiddenError(f"Role admin is required to {action}, got {self.role}")


@dataclass(frozen=True)
class UserContext:
    services: Services
    user_id: UUID
    session_id: UUID
    member: Membership | None


@dataclass(frozen=True)
class MemberContext:
    services: Services
    member: Membership


async def authenticate_user(services: Services, token: str) -> UserContext:
    user_id, session_id = decode_token(services.settings, token)
    is_active_session = and_(
        UserSession.id == session_id,
        UserSession.user_id == User.id,
        UserSession.expires_at > func.now(),
    )
    statement = (
        select(UserSession.id, Member.school_id, Member.role)
        .select_from(User)
        .outerjoin(UserSession, is_active_session)
        .outerjoin(Member, Member.id == User.id)
        .where(User.id == user_id)
    )
    async with services.open_session() as session:
        row = (await session.execute(statement)).first()
    if row is None:
        raise UnauthorizedError(f"User {user_id} was deleted", code="account_deleted")
    if row.id is None:
        raise UnauthorizedError(f"Session {session_id} was revoked or has expired")
    member = Membership(user_id, row.school_id, row.role) if row.school_id else None
    return UserContext(services, user_id, session_id, member)


def require_membership(user: UserContext) -> Membership:
    if user.member is None:
        raise ForbiddenError(f"User {user.user_id} belongs to no school", code="not_a_member")
    return user.member


async def authenticate_member(services: Services, token: str) -> Membership:
    return require_membership(await authenticate_user(services, token))


def build_removal_error(member: Membership) -> ForbiddenError:
    message = f"User {member.user_id} no longer belongs to school {member.school_id}"
    return ForbiddenError(message, code="not_a_member")


async def lock_membership(session: AsyncSession, member: Membership) -> None:
    """Raises if `member` changed since authentication, and blocks its removal until commit."""
    role = await session.scalar(
        select(Member.role)
        .where(Member.id == member.user_id, Member.school_id == member.school_id)
        .with_for_update(read=True, key_share=True)
    )
    if role is None:
        raise build_removal_error(member)
    if role != member.role:
        raise UnavailableError(f"role changed from {member.role} to {role} meanwhile; retry")


BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user(services: AppServices, credentials: BearerCredentials) -> UserContext:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a bearer token")
    return await authenticate_user(services, credentials.credentials)


CurrentUser = Annotated[UserContext, Depends(get_current_user)]


async def get_current_member(user: CurrentUser) -> MemberContext:
    return MemberContext(user.services, require_membership(user))


CurrentMember = Annotated[MemberContext, Depends(get_current_member)]
