from uuid import UUID

from pydantic import Field

from lapel.accounts.schemas import VerificationCode
from lapel.schemas import EmailAddress, RequestSchema, ResponseSchema


class CancelledSeat(ResponseSchema):
    ticket_id: UUID
    event_title: str
    paid_cents: int
    currency: str
    is_refunded: bool


class DeletionPreview(ResponseSchema):
    """What `DELETE /me` would end now."""

    membership_tier: str | None
    cancelled_seats: list[CancelledSeat]
    waitlist_entry_count: int
    refusal_message: str | None = Field(description="Why the account cannot be deleted yet.")


class CodeRequestForm(RequestSchema):
    email: EmailAddress


class DeletionForm(CodeRequestForm):
    verification_code: VerificationCode
    erases_messages: bool = False
