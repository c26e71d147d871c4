"""The states of a generation: queued → running → succeeded, or failed from either of the first."""

from sqlalchemy import ColumnElement, case, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.core.services import Services
from classmark.plans.generation.errors import Failure
from classmark.plans.models import PlanGeneration

QUEUED = "queued"
RUNNING = "running"
SUCCEEDED = "succeeded"
FAILED = "failed"

IS_PENDING = PlanGeneration.status.in_([QUEUED, RUNNING])


async def fail_generations(
    services: Services, failure: Failure, *conditions: ColumnElement[bool]
) -> None:
    """Fails the matching generations that are still pending, which returns their quota."""
    statement = (
        update(PlanGeneration)
        .where(IS_PENDING, *conditions)
        .values(status=FAILED, error_code=failure, request=None)
    )
    async with services.open_session.begin() as session:
        await session.execute(statement)


async def expire_generations(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Fails the matching generations that are pending past their deadline."""
    error_code = case(
        (PlanGeneration.status == QUEUED, Failure.WORKER_UNAVAILABLE), else_=Failure.MODEL_TIMEOUT
    )
    await session.execute(
        update(PlanGeneration)
        .where(IS_PENDING, PlanGeneration.deadline_at <= func.now(), condition)
        .values(status=FAILED, error_code=error_code, request=None)
    )
