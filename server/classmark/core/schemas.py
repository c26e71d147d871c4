from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 120
MAX_TITLE_LENGTH = 500

# PostgreSQL cannot store NUL in a text column.
NO_NUL_PATTERN = r"^[^\x00]*$"


class ApiModel(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
    )


def convert_blank_to_none(value: str | None) -> str | None:
    return value or None


list_time_zones = cache(available_timezones)


def check_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError("timeZone must be an IANA name, such as Europe/London")
    return time_zone


Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN)]
Name = Annotated[Text, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)]
Title = Annotated[Text, StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH)]
OptionalName = Annotated[
    Annotated[Text, StringConstraints(max_length=MAX_NAME_LENGTH)] | None,
    AfterValidator(convert_blank_to_none),
]
OptionalTitle = Annotated[
    Annotated[Text, StringConstraints(max_length=MAX_TITLE_LENGTH)] | None,
    AfterValidator(convert_blank_to_none),
]
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(3000, 1, 1))]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
]
TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
WeekDay = Annotated[int, Field(ge=1, le=7, description="ISO weekday; Monday is 1.")]
