from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from classmark.sync.models import SyncedRecord, create_feed_index


class School(SyncedRecord):
    """A school is a record of itself, so that it syncs like any other."""

    __tablename__ = "schools"
    __table_args__ = (create_feed_index(), CheckConstraint("id = school_id", name="own_school"))

    name: Mapped[str]
    term_start: Mapped[date]
    week_days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    time_zone: Mapped[str]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))


class Member(SyncedRecord):
    __tablename__ = "members"
    __table_args__ = (create_feed_index(),)

    # The user's id as primary key limits a user to one school.
    id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, sort_order=-1)
    role: Mapped[str]
    display_name: Mapped[str]


class Invite(SyncedRecord):
    __tablename__ = "invites"
    __table_args__ = (create_feed_index(),)

    code: Mapped[str] = mapped_column(unique=True)
    role: Mapped[str]
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
