"""One resource of each kind, and a client for each caller of the access table."""

from dataclasses import dataclass, field, replace

from fastapi import FastAPI
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import async_sessionmaker

from dev.bearer_tokens import create_bearer_token
from dev.fake_gateway import APPROVED_TOKEN
from lapel.accounts.challenges import send_challenge
from lapel.accounts.credentials import request_email_change
from lapel.accounts.identity import send_confirmation_code
from lapel.accounts.models import ChallengePurpose
from lapel.accounts.passwords import hash_password
from lapel.connections.models import Connection
from lapel.events.models import Event, TicketType
from lapel.mail.models import OutgoingMail
from lapel.messaging.models import Message
from lapel.moderation.models import Report
from lapel.notifications.models import Notification
from lapel.payments.models import Refund
from tests.support import agenda, checkout, factories
from tests.support.account_history import IMAGE_UPLOAD, Person, send_photo_message
from tests.support.accounts import PASSWORD
from tests.support.instants import add_days
from tests.support.messaging_factories import create_group
from tests.support.responses import read_json


@dataclass(repr=False)
class World:
    app: FastAPI
    users: dict = field(default_factory=dict)
    clients: dict = field(default_factory=dict)
    # The replacement of each `$name` in the access table.
    values: dict = field(default_factory=dict)

    async def send_request(self, caller, request):
        """Send `request` in a transaction that is rolled back, so the world never changes."""
        context = self.app.state.context
        async with context.engine.connect() as connection:
            await connection.begin()
            session_factory = async_sessionmaker(
                connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
            )
            self.app.state.context = replace(context, session_factory=session_factory)
            try:
                return await request.send(self.clients[caller])
            finally:
                self.app.state.context = context

    async def post(self, caller, url, body=None, **options):
        return await read_json(self.clients[caller].post(url, json=body, **options))


async def add_users(db, world):
    settings = world.app.state.context.settings
    client_options = {"transport": ASGITransport(world.app), "base_url": settings.public_url}
    password_hash = await hash_password(PASSWORD)
    world.clients["anonymous"] = AsyncClient(**client_options)
    for name in ["attendee", "member", "other_member", "staff", "colleague", "contact"]:
        user = await factories.create_user(
            db,
            email=f"{name}@example.org",
            password_hash=password_hash,
            has_staff_role=name == "staff",
            directory_visible=name == "colleague",
        )
        token = await create_bearer_token(db, settings.secret_key, user.id)
        headers = {"Authorization": f"Bearer {token}"}
        world.users[name] = user
        world.clients[name] = AsyncClient(**client_options, headers=headers)
        world.values |= {f"{name}_id": user.id, f"{name}_email": user.email}
    world.values |= {
        "password": PASSWORD,
        "card_token": world.users["contact"].card_token,
        "unsubscribe_token": world.users["member"].unsubscribe_token,
    }


async def add_challenges(db, world):
    secret_key = world.app.state.context.settings.secret_key
    member = world.users["member"]
    await send_challenge(db, secret_key, member.email, ChallengePurpose.SIGN_IN)
    await send_confirmation_code(db, secret_key, member.email)
    await request_email_change(db, secret_key, member, "member@example.com")
    mails = {mail.template_name: mail.variables for mail in await db.scalars(select(OutgoingMail))}
    await db.execute(delete(OutgoingMail))
    world.values |= {
        "link_token": mails["challenges/sign_in"]["token"],
        "confirmation_code": mails["challenges/identity_confirmation"]["code"],
        "email_change_token": mails["challenges/email_change"]["token"],
    }


async def add_memberships(db, world):
    tier = await factories.create_tier(db)
    await factories.create_membership(db, world.users["other_member"], tier)
    await factories.create_membership(db, world.users["colleague"], tier)
    membership = await factories.create_membership(
        db, world.users["member"], tier, expiry_date=add_days(20).date()
    )
    world.values |= {
        "tier_id": tier.id,
        "free_tier_id": (await factories.create_tier(db, price_cents=0)).id,
        "membership_token": membership.verification_token,
    }


async def add_news(db, world):
    world.values |= {
        "post_id": (await factories.create_post(db)).id,
        "member_post_id": (await factories.create_post(db, audience="members")).id,
        "draft_post_id": (await factories.create_post(db, published_at=None)).id,
        "image_id": (await world.post("staff", "/staff/images", files=IMAGE_UPLOAD))["id"],
    }


async def add_events(db, world):
    for prefix, published in [("", True), ("draft_", False)]:
        event = await factories.create_event(db, published=published, refund_deadline=add_days(20))
        session = await agenda.create_session(db, event)
        url = f"/staff/sessions/{session.id}/presentations"
        presentation = await world.post("staff", url, files=IMAGE_UPLOAD, data={"title": "Slides"})
        world.values |= {
            f"{prefix}event_id": event.id,
            f"{prefix}session_id": session.id,
            f"{prefix}speaker_id": (await agenda.create_speaker(db, session)).id,
            f"{prefix}presentation_id": presentation["id"],
            f"{prefix}ticket_type_id": (await factories.create_ticket_type(db, event)).id,
        }
    world.values |= {"starts_at": add_days(40).isoformat(), "ends_at": add_days(41).isoformat()}


async def add_tickets(db, world):
    client = world.clients["member"]
    event = await db.get_one(Event, world.values["event_id"])
    ticket_type = await db.get_one(TicketType, world.values["ticket_type_id"])
    member_type = await factories.create_ticket_type(db, event, member_only=True)
    sold_out_type = await factories.create_ticket_type(db, event, capacity=0)
    order = await checkout.buy_tickets(client, ticket_type)
    hold = await checkout.create_registration(client, await checkout.create_invoice_ticket_type(db))
    await read_json(client.put(f"/me/starred-sessions/{world.values['session_id']}"))
    world.values |= {
        "member_ticket_type_id": member_type.id,
        "sold_out_ticket_type_id": sold_out_type.id,
        "registration_id": order["id"],
        "ticket_id": order["tickets"][0]["id"],
        "ticket_code": order["ticketCode"],
        "payment_id": order["paymentRef"],
        "payment_token": APPROVED_TOKEN,
        "hold_id": hold["id"],
    }


async def add_staff_actions(db, world):
    ticket_type_id, event_id = world.values["ticket_type_id"], world.values["event_id"]
    door_sale = {"ticketTypeId": str(ticket_type_id), "name": "Ben", "isComplimentary": False}
    ticket = await world.post("staff", "/staff/tickets", door_sale)
    await world.post("staff", f"/staff/registrations/{ticket['registrationId']}/cancellation", {})
    announcement = {"title": "Doors open", "body": "Come in."}
    await world.post("staff", f"/staff/events/{event_id}/announcements", announcement)
    world.values |= {
        "refund_id": await db.scalar(select(Refund.id)),
        "notification_id": await db.scalar(select(Notification.id)),
    }


async def add_messages(db, world):
    member, colleague, contact = (world.users[name] for name in ["member", "colleague", "contact"])
    group_id = await create_group(db, member, [colleague, contact])
    message_id = await send_photo_message(db, Person(member, world.clients["member"]), group_id)
    report = {"userId": str(member.id), "messageId": str(message_id), "reason": "spam"}
    await world.post("colleague", "/reports", report)
    world.values |= {
        "group_id": group_id,
        "message_id": message_id,
        "chat_image_id": await db.scalar(select(Message.image_id)),
        "connection_id": await db.scalar(select(Connection.id)),
        "report_id": await db.scalar(select(Report.id)),
    }


STEPS = [
    *[add_users, add_challenges, add_memberships, add_news],
    *[add_events, add_tickets, add_staff_actions, add_messages],
]


async def create_world(app):
    world = World(app)
    async with app.state.context.session_factory() as db:
        for add_resources in STEPS:
            await add_resources(db, world)
            await db.commit()
    return world
