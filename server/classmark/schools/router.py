from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query

from classmark.accounts.access import CurrentMember, CurrentUser
from classmark.accounts.address_limit import limit_requests_per_address
from classmark.media.cleanup import try_delete_expired_media
from classmark.schools import deletion, service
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


@router.delete("/schools/{school_id}")
async def delete_school(
    context: CurrentMember, school_id: UUID, background_tasks: BackgroundTasks
) -> Deletion:
    """Deletes every record and file of the school. Its members keep their accounts."""
    result = await deletion.delete_school(context, school_id)
    background_tasks.add_task(try_delete_expired_media, context.services)
    return result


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
async def delete_member(
    context: CurrentMember,
    member_id: UUID,
    background_tasks: BackgroundTasks,
    reassign_to: Annotated[UUID | None, Query(alias="reassignTo")] = None,
    can_delete_school: Annotated[bool, Query(alias="deleteSchool")] = False,
) -> Deletion:
    """Moves the member's timetable entries to `reassignTo`, or deletes them.

    The last administrator gets 409 `last_admin`, unless they are the only member and
    `deleteSchool` is true.
    """
    result = await deletion.remove_member(
        context, member_id, reassign_to, can_delete_school=can_delete_school
    )
    if can_delete_school:
        background_tasks.add_task(try_delete_expired_media, context.services)
    return result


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
