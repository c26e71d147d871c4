from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from classmark.sync.models import SyncedRecord, create_feed_index


class Tag(SyncedRecord):
    __tablename__ = "tags"
    __table_args__ = (create_feed_index(),)

    template_id: Mapped[str]
    target_type: Mapped[str]
    target_id: Mapped[UUID | None] = mapped_column(ForeignKey("books.id"), index=True)
    target_label: Mapped[str]
    student_name: Mapped[str | None]
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey("classes.id"), index=True)
    school_name: Mapped[str]
    code_type: Mapped[str]
    code_value: Mapped[str]
    copies: Mapped[int]
    state: Mapped[str]
    printed_at: Mapped[datetime | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
