from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from classmark.core.database import Base


class SyncedRecord(Base):
    """The columns that the sync mechanism keeps in every resource's table."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    school_id: Mapped[UUID] = mapped_column(
        ForeignKey("schools.id", ondelete="CASCADE"), sort_order=-1
    )
    revision: Mapped[int] = mapped_column(BigInteger)
    # Edit time in epoch milliseconds per column. An absent column dates from `created_at`.
    field_times: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


def create_feed_index() -> Index:
    """The index that the change feed scans. Every `SyncedRecord` lists it in `__table_args__`."""
    return Index(None, "school_id", "revision")


class RevisionCounter(Base):
    __tablename__ = "revision_counters"

    # Deferred, because a new school's first transaction locks its counter before writing it.
    school_id: Mapped[UUID] = mapped_column(
        ForeignKey("schools.id", ondelete="CASCADE", deferrable=True, initially="DEFERRED"),
        primary_key=True,
    )
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # A new value invalidates every cursor, which an operator needs after restoring a backup.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)


class Tombstone(Base):
    __tablename__ = "tombstones"
    __table_args__ = (create_feed_index(),)

    school_id: Mapped[UUID] = mapped_column(
        ForeignKey("schools.id", ondelete="CASCADE"), primary_key=True
    )
    resource: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
