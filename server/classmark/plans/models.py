import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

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
    state: Mapped[str]
