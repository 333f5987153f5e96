"""Finds invoices and payments by words of the payer's name, company or email, or by reference."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, false, func, or_, select, true, union_all

from lapel.accounts.models import User
from lapel.memberships.models import MembershipTerm
from lapel.pagination import RowStatement
from lapel.payments.models import Payment
from lapel.registrations.models import Registration
from lapel.search import match_search_query

# A shorter text, such as "Ben", occurs in references by chance.
MIN_REFERENCE_LENGTH = 4
PAYMENT_ID_PREFIX = re.compile(r"[0-9A-F]{6,32}")


def normalize_reference(query: str) -> str:
    """Bank statements often drop the hyphen of a reference, or replace it with a space."""
    return "".join(filter(str.isalnum, query)).upper()


def match_reference(reference: SQLColumnExpression[str | None], query: str) -> ColumnElement[bool]:
    text = normalize_reference(query)
    if len(text) < MIN_REFERENCE_LENGTH:
        return false()
    return func.replace(reference, "-", "").contains(text)


def match_payment_id(query: str) -> ColumnElement[bool]:
    """A receipt number is the start of the payment's id. A card processor shows all of it."""
    prefix = normalize_reference(query)
    if not PAYMENT_ID_PREFIX.fullmatch(prefix):
        return false()
    return Payment.id.between(UUID(prefix.ljust(32, "0")), UUID(prefix.ljust(32, "F")))


def match_invoice(statement: RowStatement, query: str) -> ColumnElement[bool]:
    """`statement` selects the columns `user_id` and `reference`."""
    columns = statement.selected_columns
    # A join would let the planner scan every user instead of looking up each payer.
    payer_vector = select(User.staff_search_vector).where(User.id == columns.user_id)
    return or_(
        match_search_query(payer_vector.scalar_subquery(), query),
        match_reference(columns.reference, query),
    )


def build_payment_conditions(query: str) -> list[ColumnElement[bool]]:
    """Return alternatives for separate statements, because their OR could use no index."""
    if not query:
        return [true()]
    payer_ids = select(User.id).where(match_search_query(User.staff_search_vector, query))
    purchase_ids = union_all(
        select(Payment.purchase_id).where(match_payment_id(query)),
        *(
            select(model.id).where(match_reference(model.invoice_reference, query))
            for model in (Registration, MembershipTerm)
        ),
    )
    return [Payment.user_id.in_(payer_ids), Payment.purchase_id.in_(purchase_ids)]
