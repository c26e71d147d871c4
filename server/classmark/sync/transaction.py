from collections.abc import AsyncIterator, Iterable, Sequence
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.accounts.access import MemberContext, lock_membership
from classmark.core.database import Row, is_any_of
from classmark.core.errors import ConflictError, ForbiddenError
from classmark.core.notifications import Notification, publish_notification
from classmark.core.services import Services
from classmark.sync.models import RevisionCounter, SyncedRecord, Tombstone
from classmark.sync.upsert import upsert_rows


class WriteTransaction:
    """The only way to write synced tables: it gives each changed row its own revision.

    It holds the school's revision counter until commit, so revisions become visible in order and
    a cursor never skips one. Every method is limited to that school.
    """

    def __init__(self, session: AsyncSession, school_id: UUID, revision: int) -> None:
        self.session = session
        self.school_id = school_id
        self.revision = revision
        self.now = datetime.now(UTC)
        self.is_access_changed = False
        self._initial_revision = revision

    def allocate_revision(self) -> int:
        self.revision += 1
        return self.revision

    async def save_revision(self) -> None:
        """The last step before commit."""
        if self.revision != self._initial_revision:
            await self.session.execute(
                update(RevisionCounter.__table__)
                .where(RevisionCounter.school_id == self.school_id)
                .values(revision=self.revision)
            )

    async def notify_devices(self, services: Services) -> None:
        """The first step after commit."""
        if self.revision != self._initial_revision or self.is_access_changed:
            notification = Notification(
                school_id=self.school_id,
                revision=self.revision,
                is_access_changed=self.is_access_changed,
            )
            await publish_notification(services.redis, notification)

    async def select_rows(
        self, model: type[SyncedRecord], *conditions: ColumnElement[bool]
    ) -> list[Row]:
        statement = select(model.__table__).where(model.school_id == self.school_id, *conditions)
        return [dict(row) for row in (await self.session.execute(statement)).mappings()]

    async def count_rows(self, model: type[SyncedRecord], *conditions: ColumnElement[bool]) -> int:
        statement = select(func.count()).where(model.school_id == self.school_id, *conditions)
        return (await self.session.execute(statement)).scalar_one()

    async def insert_rows(self, model: type[SyncedRecord], values: Sequence[Row]) -> list[Row]:
        """Inserts rows that the server creates. Each of `values` has `id` and the same keys."""
        rows = [
            {
                **row,
                "school_id": self.school_id,
                "revision": self.allocate_revision(),
                "field_times": {},
                "created_at": self.now,
                "updated_at": self.now,
            }
            for row in values
        ]
        await upsert_rows(self.session, model, rows)
        return rows

    async def update_rows(
        self, model: type[SyncedRecord], condition: ColumnElement[bool], **values: Any
    ) -> int:
        """Applies a server-side consequence, such as a reassignment, and returns the row count.

        Field times stay as they are, so this never supersedes a user's waiting offline edit.
        """
        numbered = (
            select(model.id, func.row_number().over().label("position"))
            .where(model.school_id == self.school_id, condition)
            .subquery()
        )
        statement = (
            update(model.__table__)
            .where(model.id == numbered.c.id)
            .values(**values, revision=numbered.c.position + self.revision, updated_at=self.now)
            .returning(model.id)
        )
        row_count = len((await self.session.execute(statement)).all())
        self.revision += row_count
        return row_count

    async def delete_rows(self, model: type[SyncedRecord], *conditions: ColumnElement[bool]) -> int:
        """Deletes the matching rows, leaves a tombstone for each and returns the row count."""
        deleted = (
            delete(model.__table__)
            .where(model.school_id == self.school_id, *conditions)
            .returning(model.school_id, model.id)
            .cte()
        )
        tombstones = select(
            deleted.c.school_id,
            literal(model.__tablename__),
            deleted.c.id,
            func.row_number().over() + self.revision,
        )
        statement = (
            insert(Tombstone.__table__)
            .from_select(["school_id", "resource", "id", "revision"], tombstones)
            .add_cte(deleted)
            .returning(Tombstone.id)
        )
        row_count = len((await self.session.execute(statement)).all())
        self.revision += row_count
        return row_count


async def lock_schools(session: AsyncSession, school_ids: Iterable[UUID]) -> list[WriteTransaction]:
    """Locks in id order, which prevents deadlocks, and omits a school that no longer exists."""
    statement = (
        select(RevisionCounter.school_id, RevisionCounter.revision)
        .where(is_any_of(RevisionCounter.school_id, school_ids))
        .order_by(RevisionCounter.school_id)
        .with_for_update()
    )
    counters = await session.execute(statement)
    return [WriteTransaction(session, school_id, revision) for school_id, revision in counters]


async def create_revision_counter(session: AsyncSession, school_id: UUID) -> None:
    statement = insert(RevisionCounter).values(school_id=school_id).on_conflict_do_nothing()
    if await session.scalar(statement.returning(RevisionCounter.school_id)) is None:
        raise ConflictError(f"School {school_id} was created by a concurrent request")


@asynccontextmanager
async def open_write_transaction(
    services: Services, school_id: UUID, *, is_new_school: bool = False
) -> AsyncIterator[WriteTransaction]:
    """Locks the school, commits on success and then notifies its devices.

    Other writers of the school wait meanwhile: parse files and call services before entering.
    """
    async with services.open_session.begin() as session:
        if is_new_school:
            await create_revision_counter(session, school_id)
        transactions = await lock_schools(session, [school_id])
        if not transactions:
            raise ForbiddenError(f"School {school_id} no longer exists", code="not_a_member")
        [transaction] = transactions
        yield transaction
        await transaction.save_revision()
    await transaction.notify_devices(services)


@asynccontextmanager
async def open_member_transaction(context: MemberContext) -> AsyncIterator[WriteTransaction]:
    """Opens a write transaction for a request, whose member can be removed while it waits."""
    async with open_write_transaction(context.services, context.member.school_id) as transaction:
        await lock_membership(transaction.session, context.member)
        yield transaction
