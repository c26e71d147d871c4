from collections.abc import Sequence
from functools import cache

from pydantic_core import to_json
from sqlalchemy import Executable, Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import JSON, insert
from sqlalchemy.ext.asyncio import AsyncSession

from classmark.core.database import Row
from classmark.core.errors import ConflictError
from classmark.sync.models import SyncedRecord


@cache
def build_upsert_statement(model: type[SyncedRecord], columns: tuple[str, ...]) -> Executable:
    table = model.__table__
    source = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*columns)
    statement = insert(table).from_select(columns, select(source))
    return statement.on_conflict_do_update(
        index_elements=[table.c.id],
        set_={name: statement.excluded[name] for name in columns if name != "id"},
        where=table.c.school_id == statement.excluded.school_id,
    ).returning(table.c.id)


async def upsert_rows(
    session: AsyncSession, model: type[SyncedRecord], rows: Sequence[Row]
) -> None:
    """Writes `rows`, which all have the same keys, in one statement with one JSON parameter."""
    if not rows:
        return
    statement = build_upsert_statement(model, tuple(rows[0]))
    connection = await session.connection()
    written_ids = set(await connection.scalars(statement, {"rows": to_json(rows).decode()}))
    # Each school has its own lock, so another one can insert an id after this one checked it.
    if len(written_ids) < len(rows):
        skipped_id = next(row["id"] for row in rows if row["id"] not in written_ids)
        raise ConflictError(f"Id {skipped_id} of {model.__tablename__} is already in use")
