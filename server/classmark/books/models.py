from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from classmark.core.database import Base
from classmark.sync.models import SyncedRecord, create_feed_index

MAX_BOOK_COPIES = 9999


class Book(SyncedRecord):
    __tablename__ = "books"
    __table_args__ = (
        create_feed_index(),
        # Deferrable, so that one statement can move an ISBN from one book to another.
        UniqueConstraint("school_id", "isbn", deferrable=True),
        CheckConstraint(f"copies BETWEEN 1 AND {MAX_BOOK_COPIES}", name="copies_range"),
        Index("ix_books_lookup_pending", "school_id", postgresql_where="is_lookup_pending"),
        Index(None, "cover_media_id", postgresql_where="cover_media_id IS NOT NULL"),
    )

    title: Mapped[str]
    author: Mapped[str | None]
    isbn: Mapped[str | None]
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey("classes.id"), index=True)
    subject_id: Mapped[UUID | None] = mapped_column(ForeignKey("subjects.id"), index=True)
    grade_level: Mapped[str | None]
    copies: Mapped[int]
    notes: Mapped[str]
    is_lookup_pending: Mapped[bool]
    # No foreign key: an edit made offline can arrive before the upload of its cover.
    cover_media_id: Mapped[UUID | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))


class CopyAdjustment(Base):
    """Remembers an applied change of copies, so that a repeated request is applied once."""

    __tablename__ = "copy_adjustments"

    book_id: Mapped[UUID] = mapped_column(
        ForeignKey("books.id", ondelete="CASCADE"), primary_key=True
    )
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
