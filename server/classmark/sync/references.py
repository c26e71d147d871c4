from collections import defaultdict
from collections.abc import Iterable
from typing import Any, Self
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from classmark.core.database import Row, is_any_of
from classmark.core.errors import build_field_error
from classmark.sync.models import SyncedRecord, Tombstone
from classmark.sync.resource import Resource
from classmark.sync.transaction import WriteTransaction


def list_referenced_ids(value: Any) -> list[UUID]:
    if value is None:
        return []
    return value if isinstance(value, list) else [value]


async def find_deleted_ids(
    transaction: WriteTransaction, model: type[SyncedRecord], ids: set[UUID]
) -> set[UUID]:
    if not ids:
        return set()
    statement = select(Tombstone.id).where(
        Tombstone.school_id == transaction.school_id,
        Tombstone.resource == model.__tablename__,
        is_any_of(Tombstone.id, ids),
    )
    return set(await transaction.session.scalars(statement))


class ReferenceChecker:
    """Checks the references of a batch against ids that it loads with one query per column."""

    def __init__(self, resource: Resource) -> None:
        self._resource = resource
        self._existing_ids: dict[str, set[UUID]] = defaultdict(set)
        self._deleted_ids: dict[str, set[UUID]] = defaultdict(set)

    @classmethod
    async def load(cls, transaction: WriteTransaction, resource: Resource, rows: list[Row]) -> Self:
        checker = cls(resource)
        for field, model in resource.references.items():
            ids = {id_ for row in rows for id_ in list_referenced_ids(row[field])}
            if not ids:
                continue
            statement = select(model.id).where(
                model.school_id == transaction.school_id, is_any_of(model.id, ids)
            )
            existing_ids = set(await transaction.session.scalars(statement))
            checker._existing_ids[field] = existing_ids
            checker._deleted_ids[field] = await find_deleted_ids(
                transaction, model, ids - existing_ids
            )
        return checker

    def drop_deleted_references(self, values: Row, stored: Row | None) -> Row:
        """Removes optional references to records that were deleted while the device was offline.

        Otherwise one deleted class would reject every book that was scanned into it.
        """
        cleaned = dict(values)
        for field, deleted_ids in self._deleted_ids.items():
            value = values[field]
            if isinstance(value, list):
                cleaned[field] = [id_ for id_ in value if id_ not in deleted_ids]
            elif value in deleted_ids and self._resource.model.__table__.c[field].nullable:
                cleaned[field] = stored[field] if stored else None
        return cleaned

    def check_references(self, row: Row, fields: Iterable[str]) -> None:
        for field in self._resource.references.keys() & fields:
            for id_ in list_referenced_ids(row[field]):
                if id_ not in self._existing_ids[field]:
                    message = f"{id_} is not a record of this school"
                    raise build_field_error(to_camel(field), message, code="invalid_reference")
