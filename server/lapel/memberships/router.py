from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from lapel.accounts.dependencies import CurrentUser
from lapel.http.dependencies import Context, Database
from lapel.http.pages import render_page
from lapel.memberships import invoices, service, terms, tiers
from lapel.memberships.renewal_dates import compute_next_expiry_date
from lapel.memberships.responses import build_membership
from lapel.memberships.schemas import MembershipState, TermRequest, TierOffer
from lapel.memberships.status import compute_status
from lapel.organization.service import get_current_date
from lapel.pagination import Page

router = APIRouter(tags=["memberships"])


@router.get("/me/membership")
async def get_membership(db: Database, context: Context, user: CurrentUser) -> MembershipState:
    """A non-member receives a null `status`, which the app caches like any other response."""
    return await build_membership(db, context.settings, user)


@router.get("/tiers")
async def list_tiers(db: Database, user: CurrentUser) -> Page[TierOffer]:
    """Return every tier that is for sale, cheapest first."""
    membership = await service.find_visible_membership(db, user)
    expiry_date = membership.expiry_date if membership else None
    next_expiry_date = compute_next_expiry_date(expiry_date, await get_current_date(db))
    offers = [
        TierOffer.build_from(tier, next_expiry_date=next_expiry_date)
        for tier in await tiers.list_tiers(db, for_sale_only=True)
    ]
    return Page(items=offers, next_cursor=None)


@router.post("/me/membership/free-terms")
async def start_free_term(
    db: Database, context: Context, user: CurrentUser, body: TermRequest
) -> MembershipState:
    await terms.start_free_term(db, user, body.tier_id)
    return await build_membership(db, context.settings, user)


@router.post("/me/membership/invoice")
async def request_dues_invoice(
    db: Database, context: Context, user: CurrentUser, body: TermRequest
) -> MembershipState:
    await invoices.issue_invoice(db, user, body.tier_id)
    return await build_membership(db, context.settings, user)


@router.delete("/me/membership/invoice", status_code=204)
async def cancel_own_dues_invoice(db: Database, user: CurrentUser) -> None:
    await invoices.cancel_invoice(db, user.id)


@router.get("/memberships/{verification_token}", include_in_schema=False)
async def render_verification_page(
    db: Database, context: Context, verification_token: str
) -> HTMLResponse:
    card_holder = await service.find_card_holder(db, verification_token)
    if card_holder is None:
        return await render_page(
            db,
            context.settings,
            "notice",
            status_code=404,
            heading="This card isn’t valid",
            message="It doesn’t belong to a current membership.",
        )
    user, membership = card_holder
    today = await get_current_date(db)
    return await render_page(
        db,
        context.settings,
        "membership",
        name=user.name,
        tier=membership.tier.name,
        status=compute_status(
            is_pending=membership.is_pending, expiry_date=membership.expiry_date, today=today
        ),
        today=today,
    )


@router.get("/membership", include_in_schema=False)
async def render_renewal_page(db: Database, context: Context) -> HTMLResponse:
    """The target of a reminder's button, because mail clients remove custom-scheme links."""
    return await render_page(db, context.settings, "membership_renewal")
