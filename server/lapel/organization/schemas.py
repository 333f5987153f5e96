from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, ValidationError, field_validator

from lapel.organization.models import DEFAULT_NAME
from lapel.schemas import (
    Currency,
    EmailAddress,
    Name,
    RequestSchema,
    ResponseSchema,
    SpelledTagList,
    TimeZoneName,
)


def validate_web_url(url: str) -> str:
    try:
        return str(HttpUrl(url))
    except ValidationError:
        raise ValueError("Enter a link that starts with https:// or http://.") from None


WebUrl = Annotated[str, Field(max_length=2000), AfterValidator(validate_web_url)]


class OrganizationDetail(ResponseSchema):
    name: str
    logo_url: str | None
    timezone: str
    currency: str
    support_email: str | None
    terms_url: str | None
    privacy_url: str | None
    interest_tags: list[str]
    public_url: str
    accepts_cards: bool
    accepts_invoices: bool


class OrganizationSettings(ResponseSchema):
    name: str
    logo_image_id: UUID | None
    timezone: str
    currency: str
    support_email: str | None
    terms_url: str | None
    privacy_url: str | None
    payment_instructions: str | None
    interest_tags: list[str]


class OrganizationPatch(RequestSchema):
    """An omitted field keeps its value. Null or blank text clears an optional one."""

    name: Name = DEFAULT_NAME
    logo_image_id: UUID | None = None
    timezone: TimeZoneName = "UTC"
    currency: Currency = "USD"
    support_email: EmailAddress | None = None
    terms_url: WebUrl | None = None
    privacy_url: WebUrl | None = None
    payment_instructions: Annotated[str, Field(max_length=2000)] | None = None
    interest_tags: SpelledTagList = Field(default_factory=list)

    @field_validator(
        "support_email", "terms_url", "privacy_url", "payment_instructions", mode="before"
    )
    @classmethod
    def convert_blank_to_none(cls, value: object) -> object:
        return None if isinstance(value, str) and not value.strip() else value


class SelectOption(ResponseSchema):
    value: str
    label: str
    description: str


class RegionalOptions(ResponseSchema):
    time_zones: list[SelectOption]
    currencies: list[SelectOption]
