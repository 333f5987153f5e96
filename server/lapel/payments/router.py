from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from lapel.accounts.dependencies import CurrentUser
from lapel.http.dependencies import Context, Database
from lapel.organization.service import get_organization
from lapel.payments import receipts
from lapel.payments.schemas import Receipt
from lapel.templating import template_environment

router = APIRouter(tags=["payments"])


@router.get("/payments/{payment_id}/receipt")
async def get_receipt(db: Database, user: CurrentUser, payment_id: UUID) -> Receipt:
    return await receipts.get_receipt(db, user, payment_id)


@router.get("/payments/{payment_id}/receipt.html", response_class=HTMLResponse)
async def download_receipt(
    db: Database, context: Context, user: CurrentUser, payment_id: UUID
) -> str:
    receipt = await receipts.get_receipt(db, user, payment_id)
    # The mail template has inline styles, so the saved file needs no stylesheet.
    return template_environment.get_template("mail/receipt.html").render(
        subject="Receipt",
        organization=await get_organization(db),
        public_url=context.settings.public_url,
        receipt_rows=receipts.format_receipt_rows(receipt),
        unsubscribe_path=None,
    )
