from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query

from classmark.accounts import deletion, export, password_changes, reset_codes, service
from classmark.accounts.access import CurrentMember, CurrentUser
from classmark.accounts.address_limit import ClientAddress, limit_requests_per_address
from classmark.accounts.schemas import (
    Account,
    ChangePasswordRequest,
    IssuedResetCode,
    ResetPasswordRequest,
    SessionGrant,
    SignInRequest,
    SignUpRequest,
)
from classmark.core.services import AppServices
from classmark.media.cleanup import try_delete_expired_media

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=201, dependencies=[Depends(limit_requests_per_address)])
async def sign_up(services: AppServices, request: SignUpRequest) -> SessionGrant:
    return await service.create_account(services, request)


@router.post("/auth/signin", dependencies=[Depends(limit_requests_per_address)])
async def sign_in(
    services: AppServices, request: SignInRequest, address: ClientAddress
) -> SessionGrant:
    return await service.sign_in(services, request, address)


@router.post("/auth/signout", status_code=204)
async def sign_out(user: CurrentUser) -> None:
    await service.revoke_session(user)


@router.post("/auth/reset-password", dependencies=[Depends(limit_requests_per_address)])
async def reset_password(
    services: AppServices, request: ResetPasswordRequest, address: ClientAddress
) -> SessionGrant:
    """Uses up the code, revokes every session of the account and starts a new one."""
    return await password_changes.reset_password(services, request, address)


@router.post("/members/{member_id}/reset-code")
async def issue_reset_code(context: CurrentMember, member_id: UUID) -> IssuedResetCode:
    """Replaces the member's previous code. Only this response holds the code itself."""
    return await reset_codes.issue_code_for_member(context, member_id)


@router.get("/me")
async def get_account(user: CurrentUser) -> Account:
    async with user.services.open_session() as session:
        return await service.read_account(session, user.user_id)


@router.put("/me/password", status_code=204)
async def change_password(user: CurrentUser, request: ChangePasswordRequest) -> None:
    """Revokes the account's other sessions."""
    await password_changes.change_password(user, request)


@router.get("/me/export")
async def export_account(user: CurrentUser) -> export.AccountExport:
    return await export.export_account(user)


@router.delete("/me", status_code=204)
async def delete_account(
    user: CurrentUser,
    background_tasks: BackgroundTasks,
    can_delete_school: Annotated[bool, Query(alias="deleteSchool")] = False,
) -> None:
    """The last administrator gets 409 `last_admin`, unless `deleteSchool` is true."""
    await deletion.delete_account(user, can_delete_school=can_delete_school)
    background_tasks.add_task(try_delete_expired_media, user.services)
