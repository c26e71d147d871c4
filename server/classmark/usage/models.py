from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from classmark.sync.models import SyncedRecord


class UsageEvent(SyncedRecord):
    """Uploaded like any record, but never part of the change feed."""

    __tablename__ = "events"
    __table_args__ = (Index(None, "school_id", "at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[str]
    at: Mapped[datetime]
    label_count: Mapped[int | None]
