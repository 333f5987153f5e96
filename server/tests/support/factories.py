"""Committed rows with valid defaults. Keyword arguments override columns."""

from datetime import timedelta
from itertools import count
from uuid import uuid4

from sqlalchemy import update

from lapel.accounts.models import User
from lapel.clock import get_current_time
from lapel.connections.models import Connection
from lapel.events.models import Event, TicketType
from lapel.memberships.models import Membership, MembershipTier
from lapel.news.models import Post, PostKind
from lapel.organization.models import Organization
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import Payment, PaymentMethod, PurchaseType, Refund
from lapel.registrations.models import Registration, RegistrationStatus, Ticket, TicketStatus

serial_numbers = count(1)


async def save_row(db, row):
    db.add(row)
    await db.commit()
    return row


async def update_organization(db, **values):
    await db.execute(update(Organization).values(**values))
    await db.commit()


async def create_user(db, **overrides):
    defaults = {
        "email": f"user{next(serial_numbers)}@example.org",
        "name": "Tomás Reyes",
        "is_email_verified": True,
        "is_claimed": True,
    }
    return await save_row(db, User(**defaults | overrides))


async def create_tier(db, **overrides):
    defaults = {"name": f"Tier {next(serial_numbers)}", "price_cents": 18000, "currency": "USD"}
    return await save_row(db, MembershipTier(**defaults | overrides))


async def create_membership(db, user, tier=None, **overrides):
    today = get_current_time().date()
    defaults = {
        "user_id": user.id,
        "tier_id": (tier or await create_tier(db)).id,
        "member_number": f"T{next(serial_numbers):05}",
        "start_date": today - timedelta(days=165),
        "expiry_date": today + timedelta(days=200),
    }
    return await save_row(db, Membership(**defaults | overrides))


async def create_event(db, **overrides):
    starts_at = overrides.get("starts_at", get_current_time() + timedelta(days=30))
    defaults = {
        "title": "Annual Summit",
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=8),
        "timezone": "America/New_York",
        "venue_name": "Harbor Convention Center",
        "venue_address": "200 Pier Avenue",
        "published": True,
    }
    return await save_row(db, Event(**defaults | overrides))


async def create_ticket_type(db, event=None, **overrides):
    defaults = {
        "event_id": (event or await create_event(db)).id,
        "name": "General admission",
        "price_cents": 24900,
        "currency": "USD",
        "capacity": 100,
    }
    return await save_row(db, TicketType(**defaults | overrides))


async def create_ticket(db, user, event=None, **overrides):
    """Create the one seat of a confirmed, free registration of `user`."""
    ticket_type = await create_ticket_type(db, event, price_cents=0, sold=1)
    registration = Registration(
        event_id=ticket_type.event_id,
        user_id=user.id,
        ticket_type_id=ticket_type.id,
        quantity=1,
        total_cents=0,
        currency=ticket_type.currency,
        status=RegistrationStatus.CONFIRMED,
    )
    await save_row(db, registration)
    defaults = {
        "registration_id": registration.id,
        "event_id": registration.event_id,
        "seat_number": 1,
        "status": TicketStatus.CONFIRMED,
        "holder_user_id": user.id,
        "holder_name": user.name,
        "holder_email": user.email,
    }
    return await save_row(db, Ticket(**defaults | overrides))


async def create_connection(db, owner, contact, **overrides):
    return await save_row(
        db, Connection(owner_id=owner.id, contact_user_id=contact.id, **overrides)
    )


async def create_post(db, **overrides):
    defaults = {
        "kind": PostKind.ANNOUNCEMENT,
        "title": "Board elections open Monday",
        "body": "Voting closes on **Friday**.",
        "published_at": get_current_time(),
    }
    return await save_row(db, Post(**defaults | overrides))


async def create_payment(db, user=None, **overrides):
    defaults = {
        "user_id": (user or await create_user(db)).id,
        "purchase_type": PurchaseType.REGISTRATION,
        "purchase_id": uuid4(),
        "description": "Annual Summit",
        "amount_cents": 1000,
        "currency": "USD",
        "method": PaymentMethod.CARD,
        "status": PaymentStatus.SUCCEEDED,
        "paid_at": get_current_time(),
    }
    return await save_row(db, Payment(**defaults | overrides))


async def create_refund(db, payment, amount_cents):
    refund = Refund(payment_id=payment.id, amount_cents=amount_cents, status=PaymentStatus.PENDING)
    await save_row(db, refund)
