from typing import Any, Self

from pydantic.alias_generators import to_camel

from classmark.core.database import Row, is_any_of
from classmark.core.errors import ConflictError
from classmark.sync.resource import Resource, UniqueKey
from classmark.sync.transaction import WriteTransaction

IndexKey = tuple[UniqueKey, tuple[Any, ...]]


class UniqueIndex:
    """Tracks which row holds each unique key while a batch is merged in memory."""

    def __init__(self, resource: Resource) -> None:
        self._resource = resource
        self._rows: dict[IndexKey, Row] = {}

    @classmethod
    async def load(cls, transaction: WriteTransaction, resource: Resource, rows: list[Row]) -> Self:
        """Loads every stored row that could conflict with any merge of `rows`."""
        index = cls(resource)
        for field in {key.fields[0] for key in resource.unique_keys}:
            values = {row[field] for row in rows} - {None}
            if not values:
                continue
            condition = is_any_of(resource.model.__table__.c[field], values)
            for stored in await transaction.select_rows(resource.model, condition):
                index._rows.update(dict.fromkeys(index._list_keys(stored), stored))
        return index

    def claim_keys(self, stored: Row | None, row: Row) -> None:
        """Moves the keys of `stored` to `row`, or raises with the row that already holds one."""
        keys = self._list_keys(row)
        for key in keys:
            holder = self._rows.get(key)
            if holder and holder["id"] != row["id"]:
                unique_key = key[0]
                field_names = " and ".join(map(to_camel, unique_key.fields))
                raise ConflictError(
                    f"Record {holder['id']} of {self._resource.name} has the same {field_names}",
                    code=unique_key.error_code,
                    conflict=self._resource.record_schema.model_validate(holder),
                )
        for key in self._list_keys(stored) if stored else []:
            self._rows.pop(key, None)
        self._rows.update(dict.fromkeys(keys, row))

    def _list_keys(self, row: Row) -> list[IndexKey]:
        keys = [
            (key, tuple(row[name] for name in key.fields)) for key in self._resource.unique_keys
        ]
        return [(key, values) for key, values in keys if None not in values]
