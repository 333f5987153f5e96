"""A payment gateway that approves or declines by test card number."""

from pathlib import Path

from lapel.payments.gateway import PaymentStatus

APPROVED_TOKEN = "test_4242424242424242"
DECLINED_TOKEN = "test_4000000000000002"
# The card is charged, and the response is lost.
TIMEOUT_TOKEN = "test_4000000000000119"


class FakePaymentGateway:
    """Keeps one file for each charge and refund, so that records outlive a worker."""

    def __init__(self, record_directory: Path) -> None:
        self.record_directory = record_directory
        record_directory.mkdir(parents=True, exist_ok=True)

    async def create_payment(
        self, amount_cents: int, currency: str, payment_reference: str, payment_token: str
    ) -> PaymentStatus:
        if payment_token in (APPROVED_TOKEN, TIMEOUT_TOKEN):
            (self.record_directory / f"{payment_reference}.charge").write_text(str(amount_cents))
        if payment_token == TIMEOUT_TOKEN:
            raise TimeoutError(f"No response for payment_reference={payment_reference}")
        return await self.get_payment_status(payment_reference)

    async def get_payment_status(self, payment_reference: str) -> PaymentStatus:
        is_charged = (self.record_directory / f"{payment_reference}.charge").exists()
        return PaymentStatus.SUCCEEDED if is_charged else PaymentStatus.FAILED

    async def refund_payment(
        self, payment_reference: str, refund_reference: str, amount_cents: int
    ) -> PaymentStatus:
        (self.record_directory / f"{refund_reference}.refund").write_text(str(amount_cents))
        return PaymentStatus.SUCCEEDED
