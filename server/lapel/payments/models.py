from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lapel.database import Base, CreatedAt, PrimaryKey
from lapel.payments.gateway import PaymentStatus

# Literal SQL, because a generic plan cannot use a partial index for a bound parameter.
IS_NOT_FAILED = text("status <> 'failed'")


class PurchaseType(StrEnum):
    REGISTRATION = "registration"
    MEMBERSHIP_TERM = "membership_term"


class PaymentMethod(StrEnum):
    CARD = "card"
    # Money that staff received outside the gateway, against an invoice or at the door.
    MANUAL = "manual"


class Payment(Base):
    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "purchase_id", unique=True, postgresql_where=IS_NOT_FAILED),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at"),
        Index(
            None,
            "paid_at",
            postgresql_include=["status", "purchase_type", "currency", "amount_cents"],
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purchase_type: Mapped[PurchaseType]
    # The id of a `Registration` or a `MembershipTerm`.
    purchase_id: Mapped[UUID]
    description: Mapped[str]
    amount_cents: Mapped[int]
    currency: Mapped[str]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    created_at: Mapped[CreatedAt]
    paid_at: Mapped[datetime | None]


class Refund(Base):
    """Money owed back. A job sends a card refund, and staff return a manual payment."""

    __tablename__ = "refunds"
    __table_args__ = (Index(None, "status", "next_attempt_at"), Index(None, "created_at", "id"))

    id: Mapped[PrimaryKey]
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    amount_cents: Mapped[int]
    status: Mapped[PaymentStatus]
    created_at: Mapped[CreatedAt]
    next_attempt_at: Mapped[CreatedAt]


IS_SUCCEEDED_PAYMENT = Payment.status == PaymentStatus.SUCCEEDED
IS_ISSUED_REFUND = Refund.status != PaymentStatus.FAILED
