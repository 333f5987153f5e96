"""Mail and inbox notifications about seats."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import null, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import flag_modified

from lapel.accounts.models import DELETED_USER_NAME, NotificationCategory, User
from lapel.events.models import Event, TicketType
from lapel.formatting import format_instant
from lapel.mail.models import OutgoingMail
from lapel.mail.service import enqueue_bulk_mail, enqueue_mail
from lapel.notifications.service import notify_users
from lapel.registrations.models import Registration, Ticket, TicketStatus
from lapel.registrations.ticket_codes import format_ticket_code

DetailRows = Sequence[tuple[str, str]]


def build_event_variables(event: Event) -> dict[str, object]:
    event_rows = [
        ("Event", event.title),
        ("Starts", format_instant(event.starts_at, event.timezone)),
        ("Venue", ", ".join(filter(None, [event.venue_name, event.venue_address]))),
    ]
    return {"event_id": event.id, "event_rows": event_rows}


def send_event_mail(
    db: AsyncSession,
    recipient: str | None,
    event: Event,
    *,
    subject: str,
    template_name: str = "event_notice",
    **variables: object,
) -> None:
    """`recipient` is None for a deleted account and for a guest without an email address."""
    if recipient is None:
        return
    enqueue_mail(
        db,
        recipient=recipient,
        subject=subject,
        template_name=template_name,
        variables=build_event_variables(event) | variables,
    )


def send_tickets_mail(
    db: AsyncSession,
    recipient: str | None,
    registration: Registration,
    tickets: Sequence[Ticket],
    *,
    sender: User | None = None,
    receipt_rows: DetailRows = (),
) -> None:
    """`sender` gave `tickets` to the recipient. It is None in the mail to their buyer."""
    noun = "ticket" if len(tickets) == 1 else "tickets"
    send_event_mail(
        db,
        recipient,
        registration.event,
        subject=f"Your {noun} for {registration.event.title}",
        template_name="tickets",
        sender={"name": sender.name, "email": sender.email} if sender else None,
        is_transferred=tickets[0].is_transferred,
        ticket_type_name=registration.ticket_type.name,
        seat_count=registration.quantity,
        tickets=[
            {
                "holder": {"name": ticket.holder_name, "email": ticket.holder_email},
                "seat_number": ticket.seat_number,
                "code": ticket.ticket_code,
                "grouped_code": format_ticket_code(ticket.ticket_code),
            }
            for ticket in tickets
        ],
        receipt_rows=receipt_rows,
    )


async def anonymize_queued_ticket_mail(db: AsyncSession, user: User) -> None:
    """Remove `user` from the unsent results of `send_tickets_mail`, which others still need."""
    person = {"email": user.email}
    mails = await db.scalars(
        select(OutgoingMail)
        .where(
            OutgoingMail.variables.contains({"sender": person})
            | OutgoingMail.variables.contains({"tickets": [{"holder": person}]})
        )
        .with_for_update()
    )
    for mail in mails:
        holders = [ticket["holder"] for ticket in mail.variables["tickets"]]
        for details in filter(None, [mail.variables["sender"], *holders]):
            if details["email"] == user.email:
                details.update(name=DELETED_USER_NAME, email=None)
        flag_modified(mail, "variables")


async def send_notice(
    db: AsyncSession, user: User, event: Event, *, title: str, body: str, path: str
) -> None:
    await notify_users(
        db, [user.id], NotificationCategory.EVENTS, title=title, body=body, path=path
    )
    send_event_mail(db, user.email, event, subject=title, body=body)


async def send_offer_notice(
    db: AsyncSession, user: User, event: Event, ticket_type: TicketType, expires_at: datetime
) -> None:
    deadline = format_instant(expires_at, event.timezone)
    await send_notice(
        db,
        user,
        event,
        title=f"A seat opened up at {event.title}",
        body=f"We’re holding one seat for you ({ticket_type.name}). Register by {deadline}.",
        path=f"/events/{event.id}/register",
    )


async def notify_ticket_holders(db: AsyncSession, event: Event, *, title: str, body: str) -> None:
    """Tell each person who holds a seat at `event`, or has bought or reserved one, once."""
    seats = (
        select(Ticket.holder_user_id)
        .select_from(Ticket)
        .where(Ticket.event_id == event.id, Ticket.status != TicketStatus.CANCELLED)
    )
    holders = seats.where(Ticket.status != TicketStatus.HELD)
    buyers = seats.join(Registration).where(~Ticket.is_transferred, ~Registration.is_staff_issued)
    buyer_ids = buyers.with_only_columns(Registration.user_id)
    users = select(User.id).where(User.id.in_(union(holders, buyer_ids)))
    guests = holders.where(Ticket.holder_user_id.is_(None))

    path = f"/events/{event.id}/view"
    await notify_users(db, users, NotificationCategory.EVENTS, title=title, body=body, path=path)
    recipients = union(
        users.with_only_columns(User.email, null()),
        guests.with_only_columns(Ticket.holder_email, null()),
    )
    await enqueue_bulk_mail(
        db,
        recipients,
        subject=title,
        template_name="event_notice",
        variables=build_event_variables(event) | {"body": body},
    )
