from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import StaffUser
from lapel.checkout import ledger, staff_actions
from lapel.checkout.staff_schemas import InvoicePayment, LedgerEntry, LedgerFilter, OpenInvoice
from lapel.http.dependencies import Database, Paging, SearchQuery
from lapel.pagination import Page

router = APIRouter(prefix="/staff", tags=["payments"])


@router.get("/invoices")
async def list_open_invoices(
    db: Database, staff_user: StaffUser, paging: Paging, query: SearchQuery = ""
) -> Page[OpenInvoice]:
    return await ledger.list_open_invoices(db, paging, query)


@router.get("/ledger")
async def list_ledger_entries(
    db: Database,
    staff_user: StaffUser,
    paging: Paging,
    kind: LedgerFilter | None = None,
    query: SearchQuery = "",
) -> Page[LedgerEntry]:
    return await ledger.list_ledger_entries(db, paging, kind, query)


@router.post("/payments", status_code=204)
async def record_invoice_payment(db: Database, staff_user: StaffUser, body: InvoicePayment) -> None:
    await staff_actions.record_manual_payment(db, staff_user, body.purchase_type, body.purchase_id)


@router.post("/refunds/{refund_id}/return", status_code=204)
async def mark_refund_returned(db: Database, staff_user: StaffUser, refund_id: UUID) -> None:
    await staff_actions.mark_refund_returned(db, staff_user, refund_id)
