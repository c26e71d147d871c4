from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from classmark.core.database import Base


class MediaFile(Base):
    """Describes one object in the store, whose key is the id.

    The row outlives its school and its owner, so that the cleanup task can find the object.
    """

    __tablename__ = "media_files"
    __table_args__ = (Index(None, "school_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    school_id: Mapped[UUID | None] = mapped_column(ForeignKey("schools.id", ondelete="SET NULL"))
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[str]
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    is_landscape: Mapped[bool]
    # The row is written before the object, so that an interrupted upload leaks nothing.
    is_stored: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
