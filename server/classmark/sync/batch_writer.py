from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Self
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import and_, select

from classmark.accounts.access import Membership
from classmark.core.database import Row, is_any_of
from classmark.core.errors import ConflictError, NotFoundError, build_field_error
from classmark.sync.merge import MergedRow, merge_changed_fields
from classmark.sync.references import ReferenceChecker, find_deleted_ids
from classmark.sync.resource import Resource, RowValidator
from classmark.sync.schemas import RecordEdit
from classmark.sync.transaction import WriteTransaction
from classmark.sync.uniqueness import UniqueIndex
from classmark.sync.upsert import upsert_rows


@dataclass
class BatchWriter:
    """Merges edits in order in memory, then writes each id once."""

    transaction: WriteTransaction
    member: Membership
    resource: Resource
    rows: dict[UUID, Row]
    hidden_ids: set[UUID]
    """Ids of rows that belong to another school or that the member may not see."""
    deleted_ids: set[UUID]
    references: ReferenceChecker
    unique_index: UniqueIndex
    validate_related_rows: RowValidator
    modified_rows: dict[UUID, Row] = field(default_factory=dict)

    @classmethod
    async def load(
        cls,
        transaction: WriteTransaction,
        member: Membership,
        resource: Resource,
        edits: Sequence[RecordEdit],
    ) -> Self:
        """Loads everything that `edits` need, with a query count that is independent of them."""
        model = resource.model
        ids = {edit.id for edit in edits if edit.id}
        is_visible = and_(
            model.school_id == member.school_id, resource.build_visibility_filter(member)
        )
        statement = select(model.__table__, is_visible.label("is_visible"))
        result = await transaction.session.execute(statement.where(is_any_of(model.id, ids)))
        rows = {row["id"]: dict(row) for row in result.mappings()}
        hidden_ids = {id_ for id_, row in rows.items() if not row.pop("is_visible")}
        values = [edit.get_values() for edit in edits]
        return cls(
            transaction=transaction,
            member=member,
            resource=resource,
            rows=rows,
            hidden_ids=hidden_ids,
            deleted_ids=await find_deleted_ids(transaction, model, ids - rows.keys()),
            references=await ReferenceChecker.load(transaction, resource, values),
            unique_index=await UniqueIndex.load(transaction, resource, [*values, *rows.values()]),
            validate_related_rows=await resource.load_row_validator(transaction),
        )

    def apply_edit(self, edit: RecordEdit) -> Row:
        """Returns the merged row with `superseded_fields`. If it raises, nothing has changed."""
        record_id = self._get_writable_id(edit)
        stored = self.rows.get(record_id)
        self.resource.check_write_permission(self.member, stored)

        values = self.references.drop_deleted_references(edit.get_values(), stored)
        if stored:
            merged = self._merge_row(stored, edit, values)
        else:
            merged = self._create_row(record_id, edit, values)
        row = merged.row
        if merged.applied_fields:
            self.references.check_references(row, merged.applied_fields)
            self.resource.validate_row(self.member, stored, row)
            self.validate_related_rows(row)
            self.unique_index.claim_keys(stored, row)
            row["revision"] = self.transaction.allocate_revision()
        if row != stored:
            self.rows[record_id] = self.modified_rows[record_id] = row
        return {**row, "superseded_fields": [to_camel(name) for name in merged.superseded_fields]}

    async def write_rows(self) -> None:
        rows = list(self.modified_rows.values())
        await upsert_rows(self.transaction.session, self.resource.model, rows)
        await self.resource.validate_transaction(self.transaction, rows)

    def _get_writable_id(self, edit: RecordEdit) -> UUID:
        if edit.id is None:
            raise build_field_error("id", "is required in a batch")
        if edit.id in self.hidden_ids:
            raise NotFoundError(f"No record of {self.resource.name} has id {edit.id}")
        if edit.school_id not in (None, self.member.school_id):
            raise build_field_error("schoolId", f"must be {self.member.school_id}")
        if edit.id in self.deleted_ids:
            message = f"Record {edit.id} of {self.resource.name} was deleted"
            raise ConflictError(message, code="record_deleted")
        return edit.id

    def _create_row(self, record_id: UUID, edit: RecordEdit, values: Row) -> MergedRow:
        now = self.transaction.now
        created_at = min(edit.updated_at or now, now)
        row = {
            **values,
            "id": record_id,
            "school_id": self.member.school_id,
            "field_times": {},
            "created_at": created_at,
            "updated_at": created_at,
        }
        row.update(self.resource.build_server_values(self.member, row))
        return MergedRow(row, applied_fields=list(values), superseded_fields=[])

    def _merge_row(self, stored: Row, edit: RecordEdit, values: Row) -> MergedRow:
        changed_fields = set(edit.list_changed_fields())
        if changed_fields & self.resource.linked_fields:
            changed_fields |= self.resource.linked_fields
        now = self.transaction.now
        return merge_changed_fields(
            stored, values, sorted(changed_fields), edited_at=edit.updated_at or now, now=now
        )
