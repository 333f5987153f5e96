"""Open invoices, payments and refunds as staff read them. Each list merges two tables."""

from collections.abc import Iterable
from typing import TypeVar

from sqlalchemy import ColumnElement, false, func, literal, null, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.audit.service import select_display_name
from lapel.checkout.staff_schemas import LedgerEntry, LedgerFilter, MoneyRecord, OpenInvoice
from lapel.events.models import Event, TicketType
from lapel.memberships.invoices import IS_OPEN_INVOICE
from lapel.memberships.models import MembershipTerm
from lapel.pagination import Page, PageRequest, RowStatement, encode_cursor, fetch_page
from lapel.payments.gateway import PaymentStatus
from lapel.payments.models import IS_NOT_FAILED, Payment, PaymentMethod, PurchaseType, Refund
from lapel.registrations.availability import IS_HOLD
from lapel.registrations.models import Registration, RegistrationStatus
from lapel.search import match_search_query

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

PURCHASE_COLUMNS = (
    Payment.id.label("payment_id"),
    select_display_name(Payment.user_id).label("payer_name"),
    Payment.description,
    Payment.currency,
    Payment.method,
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
    records = [record for page in pages for record in page.items]
    records.sort(key=lambda record: (record.created_at, record.id), reverse=True)
    items = records[: page_request.limit]
    has_next_page = len(records) > len(items) or any(page.next_cursor for page in pages)
    next_cursor = encode_cursor([items[-1].created_at, items[-1].id]) if has_next_page else None
    return Page(items=items, next_cursor=next_cursor)


def build_invoice_condition(statement: RowStatement, query: str) -> ColumnElement[bool]:
    # Bank statements often drop the hyphen of a reference, or replace it with a space.
    typed_reference = "".join(filter(str.isalnum, query)).upper()
    reference = func.replace(statement.selected_columns.reference, "-", "")
    # A join would let the planner scan every user instead of looking up each payer.
    payer_vector = select(User.staff_search_vector).where(
        User.id == statement.selected_columns.user_id
    )
    return or_(
        match_search_query(payer_vector.scalar_subquery(), query),
        reference.contains(typed_reference),
    )


async def list_open_invoices(
    db: AsyncSession, page_request: PageRequest, query: str
) -> Page[OpenInvoice]:
    """`query` matches part of the reference, or words of the payer's name, company or email."""
    statements = [
        statement.where(build_invoice_condition(statement, query)) if query else statement
        for statement in (SELECT_TICKET_INVOICES, SELECT_DUES_INVOICES)
    ]
    return await fetch_merged_page(db, statements, page_request, OpenInvoice)


async def list_ledger_entries(
    db: AsyncSession, page_request: PageRequest, ledger_filter: LedgerFilter | None
) -> Page[LedgerEntry]:
    return await fetch_merged_page(db, LEDGER_STATEMENTS[ledger_filter], page_request, LedgerEntry)
