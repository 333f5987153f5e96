from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lapel.database import Base, CreatedAt, EmptyText, FalseByDefault, PrimaryKey, RandomToken


class MembershipTier(Base):
    __tablename__ = "membership_tiers"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    # A tier without a price is not for sale.
    price_cents: Mapped[int | None]
    currency: Mapped[str]

    benefits: Mapped[list["Benefit"]] = relationship(
        lazy="raise", order_by="Benefit.position", cascade="all, delete-orphan"
    )


class Benefit(Base):
    __tablename__ = "benefits"

    id: Mapped[PrimaryKey]
    tier_id: Mapped[UUID] = mapped_column(
        ForeignKey("membership_tiers.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    title: Mapped[str]
    description: Mapped[EmptyText]


class Membership(Base):
    __tablename__ = "memberships"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    tier_id: Mapped[UUID] = mapped_column(ForeignKey("membership_tiers.id"))
    member_number: Mapped[str] = mapped_column(unique=True)
    is_pending: Mapped[FalseByDefault]
    # True when staff or an import assigned the membership by email address.
    requires_verification: Mapped[FalseByDefault]
    start_date: Mapped[date | None]
    # Null for a lifetime membership and for a pending one.
    expiry_date: Mapped[date | None] = mapped_column(index=True)
    verification_token: Mapped[RandomToken]

    tier: Mapped[MembershipTier] = relationship(lazy="raise")


class MembershipTerm(Base):
    """The purchase of one year of membership."""

    __tablename__ = "membership_terms"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    tier_id: Mapped[UUID] = mapped_column(ForeignKey("membership_tiers.id"))
    # Null for a first term.
    previous_expiry_date: Mapped[date | None]
    # This and `confirmed_at` are null until the term is paid.
    expiry_date: Mapped[date | None]
    confirmed_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
