from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import PaymentMethod
from lapel.schemas import RequestSchema, ResponseSchema


class CardPayment(RequestSchema):
    payment_token: Annotated[str, Field(min_length=1, max_length=4096, repr=False)]


class ReceiptRefund(ResponseSchema):
    id: UUID
    amount_cents: int
    status: PaymentStatus
    created_at: datetime


class Receipt(ResponseSchema):
    id: UUID
    receipt_number: str
    organization_name: str
    payer_name: str
    description: str
    amount_cents: int
    currency: str
    method: PaymentMethod
    paid_at: datetime
    timezone: str
    refunds: list[ReceiptRefund]
