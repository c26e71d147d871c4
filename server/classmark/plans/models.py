import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from classmark.core.database import Base
from classmark.sync.models import SyncedRecord, create_feed_index


class LessonPlan(SyncedRecord):
    __tablename__ = "plans"
    __table_args__ = (create_feed_index(),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    title: Mapped[str]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    subject_id: Mapped[UUID] = mapped_column(ForeignKey("subjects.id"), index=True)
    slot_id: Mapped[UUID | None] = mapped_column(ForeignKey("slots.id"), index=True)
    date: Mapped[datetime.date]
    duration_min: Mapped[int]
    objectives: Mapped[str]
    activities: Mapped[str]
    assessment: Mapped[str]
    book_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    ai_generated: Mapped[bool]
    ai_notice: Mapped[str | None]
    state: Mapped[str]


class PlanGeneration(Base):
    """One AI request: the state of its job, and a unit of its user's quota unless it failed."""

    __tablename__ = "plan_generations"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    # Also the id of the plan that a success creates.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    school_id: Mapped[UUID] = mapped_column(
        ForeignKey("schools.id", ondelete="CASCADE"), index=True
    )
    # Cleared when the job ends, because it holds the teacher's notes.
    request: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    status: Mapped[str]
    error_code: Mapped[str | None]
    created_at: Mapped[datetime.datetime]
    deadline_at: Mapped[datetime.datetime]
