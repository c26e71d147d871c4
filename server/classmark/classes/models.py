from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from classmark.sync.models import SyncedRecord, create_feed_index


class ClassGroup(SyncedRecord):
    __tablename__ = "classes"
    __table_args__ = (create_feed_index(),)

    name: Mapped[str]
    grade_level: Mapped[str]
    teacher_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class Subject(SyncedRecord):
    __tablename__ = "subjects"
    __table_args__ = (create_feed_index(),)

    name: Mapped[str]
    colour: Mapped[str]


class Student(SyncedRecord):
    """Holds a child's name and class, and must never hold more."""

    __tablename__ = "students"
    __table_args__ = (create_feed_index(),)

    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    name: Mapped[str]
