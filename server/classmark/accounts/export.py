import asyncio
from datetime import UTC, datetime
from typing import Any

from pydantic import Field
from sqlalchemy import ColumnElement, select

from classmark.accounts.access import UserContext
from classmark.accounts.schemas import Account
from classmark.accounts.service import read_account
from classmark.classes.models import ClassGroup, Subject
from classmark.classes.schemas import ClassRecord, SubjectRecord
from classmark.core.database import Base
from classmark.core.schemas import ApiModel
from classmark.media.models import MediaFile
from classmark.media.schemas import MediaRecord
from classmark.plans.models import LessonPlan
from classmark.plans.schemas import PlanRecord
from classmark.tags.models import Tag
from classmark.tags.schemas import TagRecord
from classmark.timetable.models import TimeSlot, TimetableEntry
from classmark.timetable.schemas import EntryRecord, SlotRecord
from classmark.usage.models import UsageEvent
from classmark.usage.schemas import EventRecord


class AccountExport(ApiModel):
    exported_at: datetime
    account: Account
    plans: list[PlanRecord] = Field(description="Includes plans left in former schools.")
    events: list[EventRecord]
    files: list[MediaRecord]
    tags: list[TagRecord] = Field(description="Of the current school only: tags name students.")
    entries: list[EntryRecord]
    classes: list[ClassRecord] = Field(description="With `subjects` and `slots`, resolves ids.")
    subjects: list[SubjectRecord]
    slots: list[SlotRecord]


async def export_account(user: UserContext) -> AccountExport:
    user_id = user.user_id
    school_id = user.member.school_id if user.member else None
    sections: dict[str, tuple[type[Base], ColumnElement[bool]]] = {
        "plans": (LessonPlan, LessonPlan.owner_id == user_id),
        "events": (UsageEvent, UsageEvent.user_id == user_id),
        "files": (MediaFile, (MediaFile.owner_id == user_id) & MediaFile.is_stored),
        "tags": (Tag, (Tag.created_by == user_id) & (Tag.school_id == school_id)),
        "entries": (TimetableEntry, TimetableEntry.teacher_id == user_id),
        "classes": (ClassGroup, ClassGroup.school_id == school_id),
        "subjects": (Subject, Subject.school_id == school_id),
        "slots": (TimeSlot, TimeSlot.school_id == school_id),
    }
    values: dict[str, Any] = {"exported_at": datetime.now(UTC)}
    async with user.services.open_session() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        values["account"] = await read_account(session, user_id)
        for name, (model, condition) in sections.items():
            statement = select(model.__table__).where(condition).order_by("created_at")
            values[name] = [dict(row) for row in (await session.execute(statement)).mappings()]
    return await asyncio.to_thread(AccountExport.model_validate, values)
