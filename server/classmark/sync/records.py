"""The operations behind every resource's GET, PUT and DELETE routes."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from classmark.accounts.access import MemberContext, Membership
from classmark.core.database import Row
from classmark.core.errors import ApiError, NotFoundError, build_field_error
from classmark.sync.batch_writer import BatchWriter
from classmark.sync.references import find_deleted_ids
from classmark.sync.resource import Resource
from classmark.sync.schemas import (
    BatchResult,
    Deletion,
    InvalidEdit,
    Page,
    PageRequest,
    RecordEdit,
    RecordT,
)
from classmark.sync.transaction import WriteTransaction, open_member_transaction


def select_visible_rows(member: Membership, resource: Resource) -> Select[*tuple[Any, ...]]:
    """The base of every read: the rows of the member's school that the member may see."""
    return select(resource.model.__table__).where(
        resource.model.school_id == member.school_id, resource.build_visibility_filter(member)
    )


async def list_records(
    context: MemberContext, resource: Resource, request: PageRequest, schema: type[RecordT]
) -> Page[RecordT]:
    statement = select_visible_rows(context.member, resource).order_by(resource.model.id)
    if request.cursor:
        statement = statement.where(resource.model.id > request.cursor)
    async with context.services.open_session() as session:
        rows = (await session.execute(statement.limit(request.limit + 1))).all()
    page_rows = rows[: request.limit]
    return Page(
        items=[schema.model_validate(row) for row in page_rows],
        next_cursor=page_rows[-1].id if len(rows) > request.limit else None,
    )


async def get_record(
    context: MemberContext, resource: Resource, record_id: UUID, schema: type[RecordT]
) -> RecordT:
    statement = select_visible_rows(context.member, resource).where(resource.model.id == record_id)
    async with context.services.open_session() as session:
        row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError(f"No record of {resource.name} has id {record_id}")
    return schema.model_validate(row)


async def write_record(
    transaction: WriteTransaction,
    member: Membership,
    resource: Resource,
    record_id: UUID,
    edit: RecordEdit,
) -> Row:
    if edit.id not in (None, record_id):
        raise build_field_error("id", f"must equal the id in the path, {record_id}")
    edit = edit.model_copy(update={"id": record_id})
    writer = await BatchWriter.load(transaction, member, resource, [edit])
    row = writer.apply_edit(edit)
    await writer.write_rows()
    return row


async def save_record(
    context: MemberContext,
    resource: Resource,
    record_id: UUID,
    edit: RecordEdit,
    schema: type[RecordT],
) -> RecordT:
    async with open_member_transaction(context) as transaction:
        row = await write_record(transaction, context.member, resource, record_id, edit)
    return schema.model_validate(row)


def apply_batch_item(
    writer: BatchWriter, edit: RecordEdit | InvalidEdit, schema: type[RecordT]
) -> BatchResult[RecordT]:
    try:
        if isinstance(edit, InvalidEdit):
            raise edit.error
        return BatchResult(status=200, record=schema.model_validate(writer.apply_edit(edit)))
    except ApiError as error:
        return BatchResult(status=error.status_code, error=error.response)


async def save_batch(
    context: MemberContext,
    resource: Resource,
    edits: Sequence[RecordEdit | InvalidEdit],
    schema: type[RecordT],
) -> list[BatchResult[RecordT]]:
    valid_edits = [edit for edit in edits if isinstance(edit, RecordEdit)]
    async with open_member_transaction(context) as transaction:
        writer = await BatchWriter.load(transaction, context.member, resource, valid_edits)
        results = [apply_batch_item(writer, edit, schema) for edit in edits]
        await writer.write_rows()
    return results


async def find_writable_row(
    transaction: WriteTransaction, member: Membership, resource: Resource, record_id: UUID
) -> Row | None:
    """Returns None if the record was deleted. Raises if it is unknown, hidden or read-only."""
    model = resource.model
    is_visible = resource.build_visibility_filter(member)
    rows = await transaction.select_rows(model, model.id == record_id, is_visible)
    if rows:
        resource.check_write_permission(member, rows[0])
        return rows[0]
    if await find_deleted_ids(transaction, model, {record_id}):
        return None
    raise NotFoundError(f"No record of {resource.name} has id {record_id}")


async def erase_record(transaction: WriteTransaction, resource: Resource, stored: Row) -> None:
    await resource.detach_dependents(transaction, stored)
    await transaction.delete_rows(resource.model, resource.model.id == stored["id"])


async def delete_record(context: MemberContext, resource: Resource, record_id: UUID) -> Deletion:
    """Deleting a record again succeeds, so that a client can retry after a lost response."""
    async with open_member_transaction(context) as transaction:
        stored = await find_writable_row(transaction, context.member, resource, record_id)
        if stored:
            await erase_record(transaction, resource, stored)
    return Deletion(revision=transaction.revision)
