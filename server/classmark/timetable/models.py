from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from classmark.sync.models import SyncedRecord, create_feed_index


class TimeSlot(SyncedRecord):
    __tablename__ = "slots"
    __table_args__ = (create_feed_index(),)

    day: Mapped[int]
    start: Mapped[str]
    end: Mapped[str]
    kind: Mapped[str]


class TimetableEntry(SyncedRecord):
    __tablename__ = "entries"
    __table_args__ = (
        create_feed_index(),
        # Deferrable, so that one statement can move an entry into a slot that another leaves.
        UniqueConstraint("slot_id", "teacher_id", deferrable=True),
        UniqueConstraint("slot_id", "class_id", deferrable=True),
    )

    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id"))
    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    subject_id: Mapped[UUID] = mapped_column(ForeignKey("subjects.id"), index=True)
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    room: Mapped[str | None]
