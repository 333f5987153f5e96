"""The paid terms that led to each membership's expiry date, one open invoice and audit entries."""

from datetime import date, datetime, time, timedelta
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.seed.context import TIME_ZONE, SeedContext
from lapel.audit.models import AuditCategory, AuditEntry
from lapel.memberships.models import Membership, MembershipTerm
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import Payment, PaymentMethod, PurchaseType

MAX_TERM_COUNT = 2
RENEWAL_LEAD_TIME = timedelta(days=14)
AUDIT_ENTRIES = [
    (AuditCategory.MONEY, "Recorded a payment of $120.00", "Aiko Tanaka"),
    (AuditCategory.MEMBERSHIP, "Added a membership: Fellow (lifetime)", "Helen Varga"),
    (AuditCategory.MONEY, "Changed the tier Fellow ($170.00) to Fellow ($180.00)", None),
    (AuditCategory.ROLE, "Removed the staff role", "Farid Rahimi"),
    (AuditCategory.MONEY, "Created the tier Student ($35.00)", None),
]


def build_term(membership: Membership, created_at: datetime) -> MembershipTerm:
    return MembershipTerm(
        id=uuid4(),
        user_id=membership.user_id,
        tier_id=membership.tier_id,
        description=f"Membership dues: {membership.tier.name}",
        amount_cents=membership.tier.price_cents,
        currency=membership.tier.currency,
        created_at=created_at,
    )


def build_payment(term: MembershipTerm) -> Payment:
    return Payment(
        user_id=term.user_id,
        purchase_type=PurchaseType.MEMBERSHIP_TERM,
        purchase_id=term.id,
        description=term.description,
        amount_cents=term.amount_cents,
        currency=term.currency,
        method=PaymentMethod.CARD,
        status=PaymentStatus.SUCCEEDED,
        created_at=term.created_at,
        paid_at=term.created_at,
    )


def add_paid_terms(
    seed: SeedContext, membership: Membership, start_date: date, expiry_date: date
) -> None:
    for year_count in range(MAX_TERM_COUNT):
        term_expiry_date = expiry_date - relativedelta(years=year_count)
        term_start_date = term_expiry_date - relativedelta(years=1)
        is_renewal = term_start_date - RENEWAL_LEAD_TIME > start_date
        paid_date = min(max(term_start_date - RENEWAL_LEAD_TIME, start_date), seed.get_date(-1))

        term = build_term(membership, datetime.combine(paid_date, time(10), TIME_ZONE))
        term.expiry_date = term_expiry_date
        term.confirmed_at = term.created_at
        seed.db.add_all([term, build_payment(term)])
        if not is_renewal:
            return


async def seed_dues(seed: SeedContext) -> None:
    for membership in await seed.db.scalars(
        select(Membership).options(joinedload(Membership.tier))
    ):
        if membership.start_date and membership.expiry_date:
            add_paid_terms(seed, membership, membership.start_date, membership.expiry_date)
        elif membership.user_id == seed.users["Owen Gallagher"].id:
            term = build_term(membership, seed.now - timedelta(days=2))
            term.invoice_reference = "M-7KQ2M9XD"
            term.invoiced_at = term.created_at
            seed.db.add(term)


async def seed_audit_entries(seed: SeedContext) -> None:
    seed.db.add_all(
        AuditEntry(
            category=category,
            summary=summary,
            actor_id=seed.users["Grace Lindqvist"].id,
            subject_user_id=seed.users[subject_name].id if subject_name else None,
            created_at=seed.get_instant(-1 - 4 * index, time(10 + index, 20)),
        )
        for index, (category, summary, subject_name) in enumerate(AUDIT_ENTRIES)
    )
