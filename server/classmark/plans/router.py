from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from classmark.accounts.access import CurrentMember
from classmark.plans.generation import quota, service
from classmark.plans.generation.schemas import GenerationRequest, PlanQuota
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


@router.get("/plans/quota")
async def get_plan_quota(context: CurrentMember) -> PlanQuota:
    return await quota.get_quota(context)


@router.post("/plans/generate")
async def generate_plan(context: CurrentMember, request: GenerationRequest) -> PlanRecord:
    """Waits for the model. Repeating an `id` returns the first request's outcome."""
    return await service.generate_plan(context, request)


@router.delete("/plans/generate/{plan_id}", status_code=204)
async def cancel_plan_generation(context: CurrentMember, plan_id: UUID) -> None:
    """Has no effect on a generation that has ended."""
    await service.cancel_generation(context, plan_id)


@router.get("/plans/{plan_id}")
async def get_plan(context: CurrentMember, plan_id: UUID) -> PlanRecord:
    return await records.get_record(context, PLANS, plan_id, PlanRecord)


@router.put("/plans/{plan_id}")
async def save_plan(context: CurrentMember, plan_id: UUID, edit: PlanEdit) -> SavedPlan:
    return await records.save_record(context, PLANS, plan_id, edit, SavedPlan)


@router.delete("/plans/{plan_id}")
async def delete_plan(context: CurrentMember, plan_id: UUID) -> Deletion:
    return await records.delete_record(context, PLANS, plan_id)
