from typing import Annotated
from uuid import UUID

from pydantic import Field

from lapel.payments.schemas import CardPayment
from lapel.schemas import AmountCents, RequestSchema


class DuesCardPayment(CardPayment):
    tier_id: UUID | None = None
    expected_amount_cents: AmountCents | None = Field(
        default=None, description="The amount that the payer saw. If it changed, the request fails."
    )


class EventCancellation(RequestSchema):
    reason: Annotated[str, Field(max_length=1000)] | None = None
