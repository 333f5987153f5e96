"""Every router of the service, in matching order.

A request is compared with each route in turn, so the busiest routers come first.
"""

from lapel.account_deletion.page_router import router as deletion_page_router
from lapel.account_deletion.router import router as account_deletion_router
from lapel.accounts.auth_router import router as auth_router
from lapel.accounts.block_router import router as block_router
from lapel.accounts.credentials_router import router as credentials_router
from lapel.accounts.pages_router import router as account_pages_router
from lapel.accounts.router import router as accounts_router
from lapel.audit.router import router as audit_router
from lapel.checkin.router import router as checkin_router
from lapel.checkout.attendee_router import router as staff_attendees_router
from lapel.checkout.ledger_router import router as ledger_router
from lapel.checkout.router import router as checkout_router
from lapel.connections.attendee_router import router as attendee_list_router
from lapel.connections.card_router import router as card_router
from lapel.connections.directory_router import router as directory_router
from lapel.connections.router import router as connections_router
from lapel.dashboard.staff_router import router as dashboard_router
from lapel.data_export.router import router as data_export_router
from lapel.event_editing.agenda_router import router as staff_agenda_router
from lapel.event_editing.staff_router import router as staff_events_router
from lapel.events.agenda_router import router as agenda_router
from lapel.events.router import router as events_router
from lapel.events.sharing_router import router as event_sharing_router
from lapel.exports.staff_router import router as exports_router
from lapel.files.router import router as files_router
from lapel.home.router import router as home_router
from lapel.http.app_link_router import router as app_link_router
from lapel.http.health_router import router as health_router
from lapel.http.root_router import router as root_router
from lapel.imports.staff_router import router as imports_router
from lapel.memberships.router import router as memberships_router
from lapel.memberships.staff_router import router as staff_members_router
from lapel.memberships.tier_router import router as tier_router
from lapel.messaging.page_router import router as conversation_page_router
from lapel.messaging.router import router as messaging_router
from lapel.messaging.sockets.router import router as socket_router
from lapel.moderation.router import router as moderation_router
from lapel.moderation.staff_router import router as staff_moderation_router
from lapel.news.page_router import router as post_page_router
from lapel.news.router import router as news_router
from lapel.news.staff_router import router as staff_news_router
from lapel.notifications.router import router as notifications_router
from lapel.organization.router import router as organization_router
from lapel.organization.staff_router import router as staff_organization_router
from lapel.payments.router import router as receipt_router
from lapel.registrations.router import router as registrations_router
from lapel.registrations.ticket_router import router as ticket_router

ROUTERS = [
    health_router,
    checkin_router,
    socket_router,
    registrations_router,
    messaging_router,
    ticket_router,
    home_router,
    events_router,
    agenda_router,
    directory_router,
    attendee_list_router,
    files_router,
    notifications_router,
    news_router,
    connections_router,
    organization_router,
    accounts_router,
    memberships_router,
    block_router,
    checkout_router,
    receipt_router,
    auth_router,
    credentials_router,
    account_pages_router,
    account_deletion_router,
    deletion_page_router,
    data_export_router,
    event_sharing_router,
    card_router,
    app_link_router,
    tier_router,
    conversation_page_router,
    moderation_router,
    staff_moderation_router,
    staff_members_router,
    audit_router,
    post_page_router,
    staff_attendees_router,
    ledger_router,
    staff_organization_router,
    staff_events_router,
    staff_agenda_router,
    staff_news_router,
    imports_router,
    exports_router,
    dashboard_router,
    root_router,
]
