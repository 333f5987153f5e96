from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from lapel.memberships.models import BenefitIcon
from lapel.memberships.status import MembershipStatus
from lapel.payments.gateway import PaymentStatus
from lapel.schemas import AmountCents, Currency, Name, RequestSchema, ResponseSchema

MAX_BENEFIT_COUNT = 30


class BenefitInput(RequestSchema):
    title: Name
    description: Annotated[str, Field(max_length=500)] = ""
    icon: BenefitIcon = BenefitIcon.STAR


class TierInput(RequestSchema):
    name: Name
    price_cents: AmountCents | None = Field(description="Null takes the tier off sale.")
    currency: Currency
    benefits: list[BenefitInput] = Field(default_factory=list, max_length=MAX_BENEFIT_COUNT)


class TermRequest(RequestSchema):
    tier_id: UUID | None = None


class BenefitDetail(ResponseSchema):
    id: UUID
    tier: str
    title: str
    description: str
    icon: BenefitIcon


class TierDetail(ResponseSchema):
    id: UUID
    name: str
    price_cents: int | None
    currency: str
    benefits: list[BenefitDetail]


class TierOffer(TierDetail):
    next_expiry_date: date = Field(description="The caller's expiry date after paying today.")


class PastDuesPayment(ResponseSchema):
    id: UUID
    membership_id: UUID | None = Field(description="The payer's current membership, if any.")
    description: str
    amount_cents: int
    currency: str
    status: PaymentStatus
    created_at: datetime
    paid_at: datetime | None

    @computed_field
    def payment_ref(self) -> UUID:
        return self.id


class DuesInvoice(ResponseSchema):
    tier_id: UUID
    tier: str
    reference: str
    amount_cents: int
    currency: str
    invoiced_at: datetime
    instructions: str | None


class MembershipDetail(ResponseSchema):
    """The dates and `timezone` let a cached card change its status offline."""

    id: UUID
    user_id: UUID
    name: str
    organization_name: str
    member_number: str
    tier: str
    tier_id: UUID
    price_cents: int | None
    currency: str
    benefits: list[BenefitDetail]
    status: MembershipStatus
    status_date: date = Field(description="The date for which `status` was computed.")
    start_date: date | None
    expiry_date: date | None
    grace_end_date: date | None
    renewal_start_date: date | None
    next_expiry_date: date | None = Field(description="The expiry date after paying today.")
    timezone: str
    verification_url: str
    invoice: DuesInvoice | None
    payments: list[PastDuesPayment]


class NoMembership(ResponseSchema):
    status: None = None
    needs_verification: bool = Field(description="A membership awaits email verification.")
    payments: list[PastDuesPayment]


MembershipState = MembershipDetail | NoMembership
