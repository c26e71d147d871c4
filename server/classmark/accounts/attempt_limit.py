"""Limits guesses at one account's password or reset code."""

import hmac
from typing import Literal

from limits import RateLimitItemPerHour, RateLimitItemPerMinute

from classmark.core.services import Services

# The strict limit includes the address, so that a stranger cannot easily lock a teacher out.
LIMIT_PER_EMAIL_AND_ADDRESS = RateLimitItemPerMinute(10, multiples=15)
LIMIT_PER_EMAIL = RateLimitItemPerHour(100)

LimitedAction = Literal["sign-in", "reset-password"]


def hash_email(services: Services, email: str) -> str:
    """Redis keys outlive a deleted account, so they must not hold its email address."""
    key = services.settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"rate-limit:{email}".encode(), "sha256").hexdigest()


async def consume_attempt(
    services: Services, action: LimitedAction, email: str, address: str
) -> None:
    email_hash = hash_email(services, email)
    await services.rate_limiter.consume(LIMIT_PER_EMAIL_AND_ADDRESS, action, email_hash, address)
    await services.rate_limiter.consume(LIMIT_PER_EMAIL, action, email_hash)


async def clear_attempts(
    services: Services, action: LimitedAction, email: str, address: str
) -> None:
    email_hash = hash_email(services, email)
    await services.rate_limiter.reset(LIMIT_PER_EMAIL_AND_ADDRESS, action, email_hash, address)
    await services.rate_limiter.reset(LIMIT_PER_EMAIL, action, email_hash)
