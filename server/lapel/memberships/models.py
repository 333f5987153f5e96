from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lapel.database import Base, CreatedAt, EmptyText, FalseByDefault, PrimaryKey, RandomToken


class BenefitIcon(StrEnum):
    STAR = "star"
    TICKET = "ticket"
    DISCOUNT = "discount"
    BUILDING = "building"
    PEOPLE = "people"
    EDUCATION = "education"
    PUBLICATION = "publication"
    CAREER = "career"


class MembershipTier(Base):
    __tablename__ = "membership_tiers"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    # A tier without a price is not for sale.
    price_cents: Mapped[int | None]
    currency: Mapped[str]

    benefits: Mapped[list["Benefit"]] = relationship(
        back_populates="membership_tier",
        lazy="raise",
        order_by="Benefit.position",
        cascade="all, delete-orphan",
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
    icon: Mapped[BenefitIcon] = mapped_column(default=BenefitIcon.STAR)

    # A benefit is loaded only through its tier, which is then in the session.
    membership_tier: Mapped[MembershipTier] = relationship(
        back_populates="benefits", lazy="raise_on_sql"
    )

    @property
    def tier(self) -> str:
        return self.membership_tier.name


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (
        Index(None, "is_pending", postgresql_where=text("is_pending")),
        Index(None, "expiry_date", "start_date", postgresql_where=text("NOT is_pending")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    tier_id: Mapped[UUID] = mapped_column(ForeignKey("membership_tiers.id"), index=True)
    member_number: Mapped[str] = mapped_column(unique=True)
    # Null unless `member_number` is all digits.
    numeric_member_number: Mapped[int | None] = mapped_column(
        BigInteger,
        Computed(
            "CASE WHEN member_number ~ '^[0-9]{1,18}$' THEN member_number::bigint END",
            persisted=True,
        ),
        index=True,
    )
    is_pending: Mapped[FalseByDefault]
    # True when staff or an import assigned the membership by email address.
    requires_verification: Mapped[FalseByDefault]
    start_date: Mapped[date | None]
    # Null for a lifetime membership and for a pending one.
    expiry_date: Mapped[date | None] = mapped_column(index=True)
    verification_token: Mapped[RandomToken]
    # A reminder that was due at this instant is not sent. The default keeps an import from mailing.
    reminder_checkpoint_at: Mapped[CreatedAt]

    tier: Mapped[MembershipTier] = relationship(lazy="raise")


class DeferredUpgrade(Base):
    """Imported values that a bought membership takes once its owner's address is verified."""

    __tablename__ = "deferred_upgrades"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    tier_id: Mapped[UUID] = mapped_column(ForeignKey("membership_tiers.id"), index=True)
    start_date: Mapped[date | None]
    # Null for a lifetime membership.
    expiry_date: Mapped[date | None]


class MemberNumberCounter(Base):
    """One row. It keeps the number of an ended membership from being allocated again."""

    __tablename__ = "member_number_counter"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_number: Mapped[int] = mapped_column(BigInteger)


class MembershipTerm(Base):
    """The purchase of one year of membership."""

    __tablename__ = "membership_terms"
    __table_args__ = (
        Index(
            "uq_membership_terms_unpaid_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("confirmed_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    tier_id: Mapped[UUID] = mapped_column(ForeignKey("membership_tiers.id"), index=True)
    description: Mapped[str]
    amount_cents: Mapped[int]
    currency: Mapped[str]
    # Both are null unless the member asked for an invoice.
    invoice_reference: Mapped[str | None] = mapped_column(unique=True)
    invoiced_at: Mapped[datetime | None]
    # This and `confirmed_at` are null until the term is paid.
    expiry_date: Mapped[date | None]
    confirmed_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
