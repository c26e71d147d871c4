from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from classmark.accounts.access import CurrentMember, CurrentUser
from classmark.accounts.address_limit import limit_requests_per_address
from classmark.schools import service
from classmark.schools.resources import INVITES, MEMBERS, SCHOOLS
from classmark.schools.schemas import (
    InviteEdit,
    InviteRecord,
    MemberEdit,
    MemberRecord,
    RedeemInviteRequest,
    SavedInvite,
    SavedMember,
    SavedSchool,
    SchoolEdit,
    SchoolRecord,
)
from classmark.sync import records
from classmark.sync.schemas import Deletion, Page, PageRequest

router = APIRouter(tags=["schools"])


@router.get("/schools")
async def list_schools(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[SchoolRecord]:
    return await records.list_records(context, SCHOOLS, page, SchoolRecord)


@router.get("/schools/{school_id}")
async def get_school(context: CurrentMember, school_id: UUID) -> SchoolRecord:
    return await records.get_record(context, SCHOOLS, school_id, SchoolRecord)


@router.put("/schools/{school_id}")
async def save_school(user: CurrentUser, school_id: UUID, edit: SchoolEdit) -> SavedSchool:
    return await service.save_school(user, school_id, edit)


@router.get("/members")
async def list_members(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[MemberRecord]:
    return await records.list_records(context, MEMBERS, page, MemberRecord)


@router.get("/members/{member_id}")
async def get_member(context: CurrentMember, member_id: UUID) -> MemberRecord:
    return await records.get_record(context, MEMBERS, member_id, MemberRecord)


@router.put("/members/{member_id}")
async def save_member(context: CurrentMember, member_id: UUID, edit: MemberEdit) -> SavedMember:
    return await records.save_record(context, MEMBERS, member_id, edit, SavedMember)


@router.delete("/members/{member_id}")
async def delete_member(context: CurrentMember, member_id: UUID) -> Deletion:
    return await records.delete_record(context, MEMBERS, member_id)


@router.get("/invites")
async def list_invites(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[InviteRecord]:
    return await records.list_records(context, INVITES, page, InviteRecord)


@router.get("/invites/{invite_id}")
async def get_invite(context: CurrentMember, invite_id: UUID) -> InviteRecord:
    return await records.get_record(context, INVITES, invite_id, InviteRecord)


@router.put("/invites/{invite_id}")
async def save_invite(context: CurrentMember, invite_id: UUID, edit: InviteEdit) -> SavedInvite:
    return await records.save_record(context, INVITES, invite_id, edit, SavedInvite)


@router.delete("/invites/{invite_id}")
async def delete_invite(context: CurrentMember, invite_id: UUID) -> Deletion:
    return await records.delete_record(context, INVITES, invite_id)


@router.post("/invites/redeem", dependencies=[Depends(limit_requests_per_address)])
async def redeem_invite(user: CurrentUser, request: RedeemInviteRequest) -> MemberRecord:
    return await service.redeem_invite(user, request.code)
