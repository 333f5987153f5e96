from datetime import datetime, timedelta
from random import Random

from dev.seed.context import SeedContext, read_toml
from lapel.accounts.models import User
from lapel.events.models import Event, TicketType
from lapel.memberships.status import SELECT_MEMBER_IDS
from lapel.registrations.models import Registration, RegistrationStatus, Ticket, TicketStatus

# These users hold only the tickets that events.toml lists under `buyers`.
SCRIPTED_USER_NAMES = {"Amara Okafor", "Tomás Reyes", "Grace Lindqvist"}
ATTENDANCE_RATE = 0.7


def add_seat(registration: Registration, holder: User) -> None:
    registration.tickets.append(
        Ticket(
            event_id=registration.event.id,
            seat_number=registration.quantity + 1,
            status=TicketStatus.CONFIRMED,
            holder_user_id=holder.id,
            holder_name=holder.name,
            holder_email=holder.email,
            is_listed=holder.directory_visible,
        )
    )
    registration.quantity += 1
    registration.total_cents += registration.ticket_type.price_cents
    registration.ticket_type.sold += 1


def build_registration(event: Event, ticket_type: TicketType, buyer: User) -> Registration:
    registration = Registration(
        event=event,
        ticket_type=ticket_type,
        user_id=buyer.id,
        quantity=0,
        total_cents=0,
        currency=ticket_type.currency,
        status=RegistrationStatus.CONFIRMED,
        created_at=event.created_at + timedelta(hours=29 * (ticket_type.sold + 1)),
        tickets=[],
    )
    add_seat(registration, buyer)
    return registration


def mark_checked_in(registration: Registration, checked_in_at: datetime) -> None:
    registration.status = RegistrationStatus.CHECKED_IN
    registration.checked_in_at = checked_in_at
    for ticket in registration.tickets:
        ticket.status = TicketStatus.CHECKED_IN
        ticket.checked_in_at = checked_in_at


async def seed_registrations(seed: SeedContext) -> None:
    member_ids = set(await seed.db.scalars(SELECT_MEMBER_IDS))
    member_names = {name for name, user in seed.users.items() if user.id in member_ids}

    for definition in read_toml("events.toml")["events"]:
        event = seed.events[definition["title"]]
        all_sales = definition["ticket_types"]
        listed_names = {name for sales in all_sales for name in sales.get("buyers", [])}
        other_names = sorted(member_names - listed_names - SCRIPTED_USER_NAMES)
        Random(event.title).shuffle(other_names)

        for ticket_type, sales in zip(event.ticket_types, all_sales, strict=True):
            buyer_names = sales.get("buyers", [])
            buyer_names += [other_names.pop() for _ in range(sales.get("other_buyer_count", 0))]
            for index, name in enumerate(buyer_names):
                registration = build_registration(event, ticket_type, seed.users[name])
                if guest_name := sales.get("guests", {}).get(name):
                    add_seat(registration, seed.users[guest_name])
                if event.starts_at < seed.now and index < ATTENDANCE_RATE * len(buyer_names):
                    mark_checked_in(registration, event.starts_at + timedelta(minutes=index - 20))
                seed.registrations.append(registration)

    seed.db.add_all(seed.registrations)
