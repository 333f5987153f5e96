from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lapel.accounts.schemas import PersonSummary
from lapel.memberships.schemas import MembershipDetail, PastDuesPayment
from lapel.memberships.status import MembershipStatus
from lapel.schemas import AmountCents, CalendarDate, EmailAddress, Name, RequestSchema, ShortText

ExpectedExpiryDate = Annotated[
    CalendarDate | None,
    Field(description="The expiry date that staff last saw. If it changed, the request fails."),
]


class MemberFilter(StrEnum):
    ACTIVE = "active"
    RENEWAL_DUE = "renewal_due"
    GRACE = "grace"
    EXPIRED = "expired"
    PENDING = "pending"
    NON_MEMBER = "non_member"
    STAFF = "staff"
    SUSPENDED = "suspended"


class MemberSummary(PersonSummary):
    """A person, whose membership fields are null if they have no membership."""

    email: str
    has_staff_role: bool
    suspended_at: datetime | None
    member_number: str | None
    tier: str | None
    status: MembershipStatus | None
    expiry_date: date | None


class MemberDetail(PersonSummary):
    email: str
    phone: str | None
    has_staff_role: bool
    suspended_at: datetime | None
    is_claimed: bool
    is_email_verified: bool
    membership: MembershipDetail | None
    next_expiry_date: date = Field(description="The expiry date after a payment recorded today.")
    payments: list[PastDuesPayment]


class MembershipInput(RequestSchema):
    tier_id: UUID
    expiry_date: CalendarDate | None = Field(description="Null grants a lifetime membership.")
    member_number: Annotated[str, Field(max_length=40)] | None = Field(
        default=None, description="If blank, the current number stays or a new one is allocated."
    )


class MembershipUpdate(MembershipInput):
    expected_expiry_date: ExpectedExpiryDate


class NewMember(MembershipInput):
    name: Name
    email: EmailAddress
    company: ShortText | None = None
    sends_invitation: bool = True


class RecordedDuesPayment(RequestSchema):
    tier_id: UUID
    amount_cents: Annotated[AmountCents, Field(ge=1)]
    expected_expiry_date: ExpectedExpiryDate
