from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import ClassVar

from sqlalchemy import ColumnElement, true

from classmark.accounts.access import Membership
from classmark.core.database import Row
from classmark.sync.models import SyncedRecord
from classmark.sync.schemas import StoredRecord
from classmark.sync.transaction import WriteTransaction

RowValidator = Callable[[Row], None]


@dataclass(frozen=True)
class UniqueKey:
    """Columns whose values no two rows of a school share. A key with a null never conflicts."""

    fields: tuple[str, ...]
    error_code: str


class Resource:
    """What the sync mechanism needs to know about one kind of record.

    The defaults let every member of the school read, write and delete every row.
    """

    model: ClassVar[type[SyncedRecord]]
    record_schema: ClassVar[type[StoredRecord]]
    references: ClassVar[Mapping[str, type[SyncedRecord]]] = {}
    """Columns that hold one id, or a list of ids, of another record of the same school."""
    unique_keys: ClassVar[tuple[UniqueKey, ...]] = ()
    linked_fields: ClassVar[frozenset[str]] = frozenset()
    """Columns that merge as one unit: changing any of them changes all."""
    can_visibility_change: ClassVar[bool] = False
    """Whether an edit can hide a row from a member, whose feed then reports a deletion."""

    @property
    def name(self) -> str:
        return self.model.__table__.name

    def build_visibility_filter(self, member: Membership) -> ColumnElement[bool]:
        return true()

    def check_write_permission(self, member: Membership, stored: Row | None) -> None:
        """Raises unless `member` may change or delete `stored`, or create a row if it is None."""

    def build_server_values(self, member: Membership, row: Row) -> Row:
        """Returns the columns of a new `row` that the client does not write."""
        return {}

    def validate_row(self, member: Membership, stored: Row | None, row: Row) -> None:
        """Raises if the merged `row` breaks a rule that spans fields or depends on `stored`."""

    async def load_row_validator(self, transaction: WriteTransaction) -> RowValidator:
        """Returns a check of a merged row against other tables, which it reads once per batch."""
        return lambda row: None

    async def validate_transaction(self, transaction: WriteTransaction, rows: list[Row]) -> None:
        """Runs after `rows` are written. Raising rolls the whole request back."""

    async def detach_dependents(self, transaction: WriteTransaction, stored: Row) -> None:
        """Runs before `stored` is deleted: updates the rows that refer to it, or raises."""
