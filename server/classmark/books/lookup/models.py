from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from classmark.core.database import Base


class CoverDownload(Base):
    """A cover that a lookup found and that is not stored yet."""

    __tablename__ = "cover_downloads"

    book_id: Mapped[UUID] = mapped_column(
        ForeignKey("books.id", ondelete="CASCADE"), primary_key=True
    )
    # Part of the key, so that correcting a book's ISBN queues the other edition's cover.
    isbn: Mapped[str] = mapped_column(primary_key=True)
    url: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    due_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
