"""Field-by-field merge: for each changed field, the edit with the later time wins."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from classmark.core.database import Row

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class MergedRow:
    row: Row
    applied_fields: list[str]
    """Fields whose value differs from the stored one after the merge."""
    superseded_fields: list[str]
    """Fields whose stored value is later than the edit and differs from it."""


def convert_to_epoch_ms(time: datetime) -> int:
    return (time - EPOCH) // timedelta(milliseconds=1)


def merge_changed_fields(
    stored: Row, values: Row, changed_fields: Iterable[str], *, edited_at: datetime, now: datetime
) -> MergedRow:
    """Merges `values` into a copy of `stored`.

    An `edited_at` in the future is recorded as `now`, so that a fast clock cannot block later
    edits. An edit at exactly a field's recorded time is a repeat and changes nothing.
    """
    edit_time = convert_to_epoch_ms(edited_at)
    recorded_at = min(edited_at, now)
    creation_time = convert_to_epoch_ms(stored["created_at"])
    row = {**stored, "field_times": dict(stored["field_times"])}
    applied_fields: list[str] = []
    superseded_fields: list[str] = []

    for field in changed_fields:
        field_time = stored["field_times"].get(field, creation_time)
        is_different = values[field] != stored[field]
        if edit_time > field_time:
            row[field] = values[field]
            row["field_times"][field] = convert_to_epoch_ms(recorded_at)
            if is_different:
                applied_fields.append(field)
        elif edit_time < field_time and is_different:
            superseded_fields.append(field)

    if applied_fields:
        row["updated_at"] = max(stored["updated_at"], recorded_at)
    return MergedRow(row, applied_fields, superseded_fields)
