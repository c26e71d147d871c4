from fastapi import APIRouter, Depends

from classmark.accounts import service
from classmark.accounts.access import CurrentUser
from classmark.accounts.address_limit import ClientAddress, limit_requests_per_address
from classmark.accounts.schemas import Account, SessionGrant, SignInRequest, SignUpRequest
from classmark.core.services import AppServices

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=201, dependencies=[Depends(limit_requests_per_address)])
async def sign_up(services: AppServices, request: SignUpRequest) -> SessionGrant:
    return await service.create_account(services, request)


@router.post("/auth/signin", dependencies=[Depends(limit_requests_per_address)])
async def sign_in(
    services: AppServices, request: SignInRequest, address: ClientAddress
) -> SessionGrant:
    user_id = await service.verify_credentials(services, request, address)
    return await service.grant_session(services, user_id)


@router.post("/auth/signout", status_code=204)
async def sign_out(user: CurrentUser) -> None:
    await service.revoke_session(user)


@router.get("/me")
async def get_account(user: CurrentUser) -> Account:
    async with user.services.open_session() as session:
        return await service.read_account(session, user.user_id)
