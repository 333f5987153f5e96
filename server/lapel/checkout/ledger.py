"""Open invoices, payments and refunds as staff read them. Each list merges two tables."""

from collections.abc import Iterable
from operator import attrgetter
from typing import TypeVar

from sqlalchemy import false, func, literal, null, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.audit.service import select_display_name
from lapel.checkout.ledger_search import build_payment_conditions, match_invoice
from lapel.checkout.staff_schemas import LedgerEntry, LedgerFilter, MoneyRecord, OpenInvoice
from lapel.events.models import Event, TicketType
from lapel.memberships.invoices import IS_OPEN_INVOICE
from lapel.memberships.models import MembershipTerm
from lapel.pagination import Page, PageRequest, RowStatement, encode_cursor, fetch_page
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import IS_NOT_FAILED, Payment, PaymentMethod, PurchaseType, Refund
from lapel.registrations.availability import IS_HOLD
from lapel.registrations.models import Registration, RegistrationStatus

RecordT = TypeVar("RecordT", bound=MoneyRecord)

SELECT_TICKET_INVOICES = (
    select(
        Registration.id,
        Registration.user_id,
        Registration.created_at,
        select_display_name(Registration.user_id).label("payer_name"),
        func.concat(Registration.quantity, " × ", TicketType.name, ", ", Event.title).label(
            "description"
        ),
        Registration.total_cents.label("amount_cents"),
        Registration.currency,
        literal(PurchaseType.REGISTRATION.value).label("purchase_type"),
        Registration.invoice_reference.label("reference"),
        Registration.invoice_due_date.label("due_date"),
    )
    .join(Registration.event)
    .join(Registration.ticket_type)
    # The first condition selects the partial index of unpaid registrations.
    .where(IS_HOLD, Registration.status == RegistrationStatus.INVOICED)
)
SELECT_DUES_INVOICES = select(
    MembershipTerm.id,
    MembershipTerm.user_id,
    MembershipTerm.invoiced_at.label("created_at"),
    select_display_name(MembershipTerm.user_id).label("payer_name"),
    MembershipTerm.description,
    MembershipTerm.amount_cents,
    MembershipTerm.currency,
    literal(PurchaseType.MEMBERSHIP_TERM.value).label("purchase_type"),
    MembershipTerm.invoice_reference.label("reference"),
    null().label("due_date"),
).where(IS_OPEN_INVOICE)

INVOICE_REFERENCE = func.coalesce(
    *(
        select(model.invoice_reference).where(model.id == Payment.purchase_id).scalar_subquery()
        for model in (Registration, MembershipTerm)
    )
)
PURCHASE_COLUMNS = (
    Payment.id.label("payment_id"),
    select_display_name(Payment.user_id).label("payer_name"),
    Payment.description,
    Payment.currency,
    Payment.method,
    INVOICE_REFERENCE.label("invoice_reference"),
)
SELECT_PAYMENTS = (
    select(Payment.id, Payment.created_at, Payment.amount_cents, Payment.status)
    .add_columns(false().label("is_refund"), *PURCHASE_COLUMNS)
    .where(IS_NOT_FAILED)
)
SELECT_REFUNDS = (
    select(Refund.id, Refund.created_at, Refund.amount_cents, Refund.status)
    .add_columns(true().label("is_refund"), *PURCHASE_COLUMNS)
    .join_from(Refund, Payment)
)
LEDGER_STATEMENTS = {
    None: [SELECT_PAYMENTS, SELECT_REFUNDS],
    LedgerFilter.PAYMENTS: [SELECT_PAYMENTS],
    LedgerFilter.REFUNDS: [SELECT_REFUNDS],
    LedgerFilter.TO_RETURN: [
        SELECT_REFUNDS.where(
            Refund.status == PaymentStatus.PENDING, Payment.method == PaymentMethod.MANUAL
        )
    ],
}


async def fetch_merged_page(
    db: AsyncSession,
    statements: Iterable[RowStatement],
    page_request: PageRequest,
    item_schema: type[RecordT],
) -> Page[RecordT]:
    """Merge one page of each statement, newest first. A UNION of joins would sort every row."""
    pages = [
        await fetch_page(
            db,
            statement,
            page_request,
            item_schema=item_schema,
            sort_key=[statement.selected_columns.created_at, statement.selected_columns.id],
            is_descending=True,
        )
        for statement in statements
    ]
    records_by_id = {record.id: record for page in pages for record in page.items}
    records = sorted(records_by_id.values(), key=attrgetter("created_at", "id"), reverse=True)
    items = records[: page_request.limit]
    has_next_page = len(records) > len(items) or any(page.next_cursor for page in pages)
    next_cursor = encode_cursor([items[-1].created_at, items[-1].id]) if has_next_page else None
    return Page(items=items, next_cursor=next_cursor)


async def list_open_invoices(
    db: AsyncSession, page_request: PageRequest, query: str
) -> Page[OpenInvoice]:
    statements = [
        statement.where(match_invoice(statement, query)) if query else statement
        for statement in (SELECT_TICKET_INVOICES, SELECT_DUES_INVOICES)
    ]
    return await fetch_merged_page(db, statements, page_request, OpenInvoice)


async def list_ledger_entries(
    db: AsyncSession, page_request: PageRequest, ledger_filter: LedgerFilter | None, query: str
) -> Page[LedgerEntry]:
    statements = [
        statement.where(condition)
        for statement in LEDGER_STATEMENTS[ledger_filter]
        for condition in build_payment_conditions(query)
    ]
    return await fetch_merged_page(db, statements, page_request, LedgerEntry)
