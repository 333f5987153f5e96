from typing import Annotated
from uuid import UUID

from pydantic import Field

from lapel.payments.schemas import CardPayment
from lapel.schemas import RequestSchema


class DuesCardPayment(CardPayment):
    tier_id: UUID | None = None


class EventCancellation(RequestSchema):
    reason: Annotated[str, Field(max_length=1000)] | None = None
