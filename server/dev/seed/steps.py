"""The seed's steps, in execution order."""

from collections.abc import Awaitable, Callable

from dev.seed.accounts import seed_users
from dev.seed.agendas import seed_agendas
from dev.seed.checkin import seed_scans
from dev.seed.connections import seed_connections
from dev.seed.context import SeedContext
from dev.seed.dues import seed_audit_entries, seed_dues
from dev.seed.events import seed_events
from dev.seed.images import seed_images
from dev.seed.memberships import seed_memberships, seed_tiers
from dev.seed.messaging import seed_conversations
from dev.seed.moderation import seed_reports
from dev.seed.news import seed_posts
from dev.seed.notifications import seed_notifications
from dev.seed.organization import seed_organization
from dev.seed.payments import seed_ticket_payments, seed_waitlist
from dev.seed.registrations import seed_registrations

STEPS: list[Callable[[SeedContext], Awaitable[None]]] = [
    seed_organization,
    seed_users,
    seed_tiers,
    seed_memberships,
    seed_events,
    seed_agendas,
    seed_images,
    seed_registrations,
    seed_ticket_payments,
    seed_waitlist,
    seed_scans,
    seed_posts,
    seed_dues,
    seed_audit_entries,
    seed_connections,
    seed_conversations,
    seed_reports,
    seed_notifications,
]
