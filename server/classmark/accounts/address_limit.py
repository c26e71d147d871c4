from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItemPerMinute

from classmark.core.services import AppServices


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def limit_requests_per_address(services: AppServices, address: ClientAddress) -> None:
    """Guards the routes that accept a password or a code."""
    limit = RateLimitItemPerMinute(services.settings.auth_requests_per_minute_per_address)
    await services.rate_limiter.consume(limit, "authentication", address)
