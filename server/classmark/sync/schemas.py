from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from pydantic.alias_generators import to_camel

from classmark.core.errors import (
    ApiError,
    ErrorResponse,
    build_field_error,
    build_validation_error,
)
from classmark.core.schemas import ApiModel, Timestamp

MAX_BATCH_SIZE = 500
MAX_PAGE_SIZE = 500


class RecordEdit(ApiModel):
    """The body of a PUT. A subclass declares the fields that a client may write."""

    id: UUID | None = Field(default=None, description="Required in a batch.")
    school_id: UUID | None = None
    updated_at: Timestamp | None = Field(default=None, description="Defaults to the server's time.")
    changed_fields: list[str] | None = Field(
        default=None, max_length=50, description="Defaults to every field."
    )

    @classmethod
    def list_writable_fields(cls) -> list[str]:
        return [name for name in cls.model_fields if name not in RecordEdit.model_fields]

    def get_values(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in self.list_writable_fields()}

    def list_changed_fields(self) -> list[str]:
        """Returns `changedFields` as column names."""
        fields_by_alias = {to_camel(name): name for name in self.list_writable_fields()}
        aliases = fields_by_alias if self.changed_fields is None else self.changed_fields
        for alias in aliases:
            if alias not in fields_by_alias:
                raise build_field_error("changedFields", f"{alias!r} is not a writable field")
        return [fields_by_alias[alias] for alias in aliases]


class StoredRecord(ApiModel):
    id: UUID
    school_id: UUID
    revision: int
    created_at: datetime
    updated_at: datetime


class MergeResult(ApiModel):
    superseded_fields: list[str] = Field(
        description="Changed fields that were not applied, because a later change won."
    )


class Deletion(ApiModel):
    revision: int


EditT = TypeVar("EditT", bound=RecordEdit)
RecordT = TypeVar("RecordT", bound=ApiModel)


class Page(ApiModel, Generic[RecordT]):
    items: list[RecordT]
    next_cursor: UUID | None


class PageRequest(ApiModel):
    cursor: UUID | None = None
    limit: int = Field(default=100, ge=1, le=MAX_PAGE_SIZE)


class BatchResult(ApiModel, Generic[RecordT]):
    """The outcome for the record at the same index of the request."""

    status: int
    record: RecordT | None = None
    error: ErrorResponse | None = None


@dataclass(frozen=True)
class InvalidEdit:
    """Takes the place of a batch item that failed validation, so that it fails alone."""

    error: ApiError


def capture_validation_error(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError as error:
        return InvalidEdit(build_validation_error(error.errors()))


Batch = Annotated[
    list[Annotated[EditT, WrapValidator(capture_validation_error)]],
    Field(max_length=MAX_BATCH_SIZE),
]
