from uuid import UUID

import jwt

from classmark.accounts.models import UserSession
from classmark.core.errors import UnauthorizedError
from classmark.core.settings import Settings

ALGORITHM = "HS256"


def load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, session: UserSession) -> str:
    claims = {"sub": str(session.user_id), "sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, load_key(settings), ALGORITHM)


def decode_token(settings: Settings, token: str) -> tuple[UUID, UUID]:
    """Returns the user id and the session id.

    Expiry is checked on the session row, so that an expired token still yields `account_deleted`.
    """
    try:
        claims = jwt.decode(
            token,
            load_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid") from error
    return UUID(claims["sub"]), UUID(claims["sid"])
