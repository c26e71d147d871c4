"""The change feed: every row and deletion of a school after a cursor, in revision order."""

from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.accounts.access import MemberContext, Membership, build_removal_error
from classmark.books.resource import BOOKS
from classmark.classes.resources import CLASSES, STUDENTS, SUBJECTS
from classmark.plans.resource import PLANS
from classmark.schools.models import Member
from classmark.schools.resources import INVITES, MEMBERS, SCHOOLS
from classmark.sync.cursor import build_cursor, parse_cursor
from classmark.sync.feed_schemas import Changes, FeedPage
from classmark.sync.models import RevisionCounter, SyncedRecord, Tombstone
from classmark.sync.records import select_visible_rows
from classmark.sync.resource import Resource
from classmark.tags.resource import TAGS
from classmark.timetable.resources import ENTRIES, SLOTS

FEED_RESOURCES: list[Resource] = [
    SCHOOLS,
    MEMBERS,
    INVITES,
    CLASSES,
    SUBJECTS,
    STUDENTS,
    BOOKS,
    TAGS,
    PLANS,
    SLOTS,
    ENTRIES,
]


@cache
def build_summary_statement() -> Select[str, int, int]:
    """Finds, from the indexes alone, which tables hold the next `limit` revisions.

    Most pulls carry one change, so this saves a query for each unchanged table.
    """
    models: list[type[SyncedRecord | Tombstone]] = [resource.model for resource in FEED_RESOURCES]
    revisions_per_table = [
        select(literal(model.__tablename__).label("table_name"), model.revision)
        .where(model.school_id == bindparam("school_id"), model.revision > bindparam("after"))
        .order_by(model.revision)
        .limit(bindparam("limit"))
        for model in [*models, Tombstone]
    ]
    page = union_all(*revisions_per_table).order_by("revision").limit(bindparam("limit")).subquery()
    return select(page.c.table_name, func.count(), func.max(page.c.revision)).group_by(
        page.c.table_name
    )


class PageReader:
    """Reads the rows whose revision is above `after` and at most `until`."""

    def __init__(self, session: AsyncSession, member: Membership, after: int, until: int) -> None:
        self._session = session
        self._member = member
        self._after = after
        self._until = until

    async def read_changes(self, table_names: set[str]) -> Changes:
        changes: dict[str, Any] = {resource.name: [] for resource in FEED_RESOURCES}
        for resource in FEED_RESOURCES:
            if resource.name in table_names:
                statement = select_visible_rows(self._member, resource)
                result = await self._session.execute(statement.where(self._in_page(resource.model)))
                column_names = result.keys()
                changes[resource.name] = [
                    dict(zip(column_names, row, strict=True)) for row in result.all()
                ]
        return Changes.model_validate(changes)

    async def read_deleted_ids(self, table_names: set[str]) -> dict[str, list[UUID]]:
        deleted_ids: dict[str, list[UUID]] = {resource.name: [] for resource in FEED_RESOURCES}
        # A client without a cursor has nothing to delete.
        if self._after == 0:
            return deleted_ids
        if Tombstone.__tablename__ in table_names:
            tombstones = select(Tombstone.resource, Tombstone.id).where(
                self._in_page(Tombstone), Tombstone.resource.in_(deleted_ids)
            )
            for name, record_id in await self._session.execute(tombstones):
                deleted_ids[name].append(record_id)
        for resource in FEED_RESOURCES:
            if resource.can_visibility_change and resource.name in table_names:
                hidden_ids = select(resource.model.id).where(
                    self._in_page(resource.model), ~resource.build_visibility_filter(self._member)
                )
                deleted_ids[resource.name].extend(await self._session.scalars(hidden_ids))
        return deleted_ids

    def _in_page(self, model: type[SyncedRecord | Tombstone]) -> ColumnElement[bool]:
        return and_(
            model.school_id == self._member.school_id,
            model.revision > self._after,
            model.revision <= self._until,
        )


async def read_feed_page(context: MemberContext, cursor: str | None, limit: int) -> FeedPage:
    member = context.member
    async with context.services.open_session() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        # Checked inside the snapshot, so that no page reports the deletion of its own reader.
        counter = await session.scalar(
            select(RevisionCounter)
            .join(Member, Member.school_id == RevisionCounter.school_id)
            .where(Member.id == member.user_id, Member.school_id == member.school_id)
        )
        if counter is None:
            raise build_removal_error(member)
        after = parse_cursor(cursor, member, counter.sync_epoch, counter.revision) if cursor else 0

        parameters = {"school_id": member.school_id, "after": after, "limit": limit}
        summary = (await session.execute(build_summary_statement(), parameters)).all()
        is_full = sum(row_count for _, row_count, _ in summary) == limit
        until = max(revision for _, _, revision in summary) if is_full else counter.revision
        table_names = {table_name for table_name, _, _ in summary}

        reader = PageReader(session, member, after, until)
        return FeedPage(
            changes=await reader.read_changes(table_names),
            deleted_ids=await reader.read_deleted_ids(table_names),
            cursor=build_cursor(member, counter.sync_epoch, until),
            revision=until,
            latest_revision=counter.revision,
            has_more=until < counter.revision,
            server_time=datetime.now(UTC),
        )
