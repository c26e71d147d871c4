from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from classmark.core.schemas import ApiModel, CalendarDate, Text
from classmark.plans.schemas import DurationMinutes


class GenerationRequest(ApiModel):
    id: UUID = Field(description="The id of the plan to create.")
    class_id: UUID
    subject_id: UUID
    slot_id: UUID | None = None
    date: CalendarDate
    duration_min: DurationMinutes
    topic: Annotated[Text, StringConstraints(max_length=200)] = Field(
        default="", description="If empty, the model chooses a topic."
    )
    notes: Annotated[Text, StringConstraints(max_length=2000)] = ""


class PlanQuota(ApiModel):
    limit: int
    remaining: int
    reset_at: datetime
    is_model_configured: bool
