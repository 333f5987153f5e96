"""The statements of a data export. Each names its columns, so that no secret is exported."""

from sqlalchemy import bindparam, select

from lapel.accounts.models import AuthSession, Block, User
from lapel.events.models import AgendaSession, Event, SessionStar, TicketType
from lapel.memberships.models import Membership, MembershipTerm, MembershipTier
from lapel.messaging.models import Conversation, ConversationMember, Message
from lapel.messaging.summaries import CONVERSATION_NAME
from lapel.moderation.models import Report
from lapel.notifications.models import DeviceToken, Notification
from lapel.pagination import RowStatement
from lapel.payments.models import Payment, Refund
from lapel.registrations.locking import build_buyer_condition
from lapel.registrations.models import Registration, Ticket, WaitlistEntry

USER_ID = bindparam("user_id", type_=User.id.type)
EVENT_TITLE = Event.title.label("event")

SECTION_STATEMENTS: dict[str, RowStatement] = {
    "memberships": select(
        MembershipTier.name.label("tier"),
        Membership.member_number,
        Membership.start_date,
        Membership.expiry_date,
    )
    .join_from(Membership, MembershipTier)
    .where(Membership.user_id == USER_ID),
    "membershipTerms": select(
        MembershipTerm.description,
        MembershipTerm.invoice_reference,
        MembershipTerm.confirmed_at,
        MembershipTerm.expiry_date,
    )
    .where(MembershipTerm.user_id == USER_ID)
    .order_by(MembershipTerm.created_at),
    "payments": select(
        Payment.id,
        Payment.description,
        Payment.amount_cents,
        Payment.currency,
        Payment.method,
        Payment.status,
        Payment.created_at,
    )
    .where(Payment.user_id == USER_ID)
    .order_by(Payment.created_at),
    "refunds": select(Refund.payment_id, Refund.amount_cents, Refund.status, Refund.created_at)
    .join(Payment)
    .where(Payment.user_id == USER_ID),
    "registrations": select(
        EVENT_TITLE, Registration.quantity, Registration.status, Registration.created_at
    )
    .join_from(Registration, Event)
    .where(build_buyer_condition(USER_ID))
    .order_by(Registration.created_at),
    "tickets": select(
        EVENT_TITLE, Ticket.holder_name, Ticket.status, Ticket.is_listed, Ticket.checked_in_at
    )
    .join_from(Ticket, Event)
    .where(Ticket.holder_user_id == USER_ID)
    .order_by(Event.starts_at),
    "waitlistEntries": select(EVENT_TITLE, TicketType.name.label("ticket_type"))
    .join_from(WaitlistEntry, TicketType)
    .join(Event)
    .where(WaitlistEntry.user_id == USER_ID),
    "starredSessions": select(EVENT_TITLE, AgendaSession.title, AgendaSession.starts_at)
    .join_from(SessionStar, AgendaSession)
    .join(Event)
    .where(SessionStar.user_id == USER_ID)
    .order_by(AgendaSession.starts_at),
    "conversations": select(
        Conversation.id,
        Conversation.type,
        CONVERSATION_NAME.label("name"),
        User.name.label("peer_name"),
    )
    .join_from(ConversationMember, Conversation)
    .outerjoin(User, User.id == ConversationMember.peer_id)
    .where(ConversationMember.user_id == USER_ID),
    "sentMessages": select(Message.conversation_id, Message.body, Message.image_id, Message.sent_at)
    .where(Message.sender_id == USER_ID, ~Message.deleted)
    .order_by(Message.sent_at),
    "notifications": select(Notification.title, Notification.body, Notification.created_at)
    .where(Notification.user_id == USER_ID)
    .order_by(Notification.created_at),
    "blockedUsers": select(User.name, Block.created_at)
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == USER_ID),
    "sentReports": select(Report.reason, Report.details, Report.created_at)
    .where(Report.reporter_id == USER_ID)
    .order_by(Report.created_at),
    "devices": select(DeviceToken.platform).where(DeviceToken.user_id == USER_ID),
    "signIns": select(AuthSession.last_used_at).where(AuthSession.user_id == USER_ID),
}
