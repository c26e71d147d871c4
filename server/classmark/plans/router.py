from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from classmark.accounts.access import CurrentMember
from classmark.plans.resource import PLANS
from classmark.plans.schemas import PlanEdit, PlanRecord, SavedPlan
from classmark.sync import records
from classmark.sync.schemas import Deletion, Page, PageRequest

router = APIRouter(tags=["plans"])


@router.get("/plans")
async def list_plans(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[PlanRecord]:
    return await records.list_records(context, PLANS, page, PlanRecord)


@router.get("/plans/{plan_id}")
async def get_plan(context: CurrentMember, plan_id: UUID) -> PlanRecord:
    return await records.get_record(context, PLANS, plan_id, PlanRecord)


@router.put("/plans/{plan_id}")
async def save_plan(context: CurrentMember, plan_id: UUID, edit: PlanEdit) -> SavedPlan:
    return await records.save_record(context, PLANS, plan_id, edit, SavedPlan)


@router.delete("/plans/{plan_id}")
async def delete_plan(context: CurrentMember, plan_id: UUID) -> Deletion:
    return await records.delete_record(context, PLANS, plan_id)
