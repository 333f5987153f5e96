"""The interface that a deployment implements for its card processor."""

from enum import StrEnum
from typing import Protocol


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class PaymentGateway(Protocol):
    """Each reference is a row id, and serves as the processor's idempotency key.

    An exception means that the outcome is unknown.
    """

    async def create_payment(
        self, amount_cents: int, currency: str, payment_reference: str, payment_token: str
    ) -> PaymentStatus: ...

    async def get_payment_status(self, payment_reference: str) -> PaymentStatus:
        """Return FAILED for a `payment_reference` that the processor never received."""
        ...

    async def refund_payment(
        self, payment_reference: str, refund_reference: str, amount_cents: int
    ) -> PaymentStatus: ...
