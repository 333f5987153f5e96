"""Base classes and field types of every request and response body."""

import re
from datetime import UTC, date, datetime
from typing import Annotated, Self
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    field_validator,
)
from pydantic.alias_generators import to_camel

# PostgreSQL text holds neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
TIME_ZONE_NAMES = available_timezones() - {"Factory", "localtime"}
SUPPORTED_YEARS = range(1900, 2200)
MAX_AMOUNT_CENTS = 100_000_000


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def build_from(cls, source: object, **values: object) -> Self:
        """Build a response from `values`, and from the attributes of `source` for other fields."""
        attributes = {name: getattr(source, name) for name in cls.model_fields.keys() - values}
        return cls.model_validate(attributes | values)


class RequestSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def validate_storable_text(cls, value: object) -> object:
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and UNSTORABLE_CHARACTERS.search(item) for item in items):
            raise ValueError("Remove the unsupported character.")
        return value


def validate_year(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(f"Use a year from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}.")
    return value


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("Choose a time zone such as America/New_York.")
    return name


def validate_currency(code: str) -> str:
    if not is_currency(code.upper()):
        raise ValueError("Use a currency code such as USD.")
    return code.upper()


def normalize_tags(tags: list[str]) -> list[str]:
    """Lowercase and deduplicate `tags`, so that interests and event tags compare by equality."""
    return list(dict.fromkeys(tag.lower() for tag in tags))


def deduplicate_tags(tags: list[str]) -> list[str]:
    """Keep the first spelling of each tag, so that an acronym keeps its capitals."""
    spellings: dict[str, str] = {}
    for tag in tags:
        spellings.setdefault(tag.lower(), tag)
    return list(spellings.values())


Name = Annotated[str, Field(min_length=1, max_length=100)]
Title = Annotated[str, Field(min_length=1, max_length=200)]
ShortText = Annotated[str, Field(max_length=200)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Tag = Annotated[str, Field(min_length=1, max_length=40)]
TagList = Annotated[list[Tag], Field(max_length=50), AfterValidator(normalize_tags)]
SpelledTagList = Annotated[list[Tag], Field(max_length=50), AfterValidator(deduplicate_tags)]
AmountCents = Annotated[int, Field(ge=0, le=MAX_AMOUNT_CENTS, strict=True)]
Currency = Annotated[str, AfterValidator(validate_currency)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
ClientId = Annotated[str, Field(min_length=1, max_length=64)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[
    datetime,
    AwareDatetime,
    AfterValidator(validate_year),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]
