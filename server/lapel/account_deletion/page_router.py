"""Account deletion without the app, which Google Play requires.

No response depends on whether an address has an account until its mailed code is entered.
"""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from lapel.account_deletion.schemas import CodeRequestForm, DeletionForm
from lapel.account_deletion.service import delete_account_by_email
from lapel.accounts.auth_router import LIMIT_IP_ADDRESS
from lapel.accounts.identity import consume_confirmation_code, send_confirmation_code
from lapel.errors import InvalidInputError, LapelError, RateLimitError
from lapel.http.dependencies import Context, Database
from lapel.http.pages import render_page
from lapel.mail.dependencies import SEND_URGENT_MAIL

router = APIRouter(prefix="/delete-account", include_in_schema=False)


def parse_email(text: str) -> str:
    try:
        return CodeRequestForm(email=text).email
    except ValidationError:
        raise InvalidInputError("invalid_input", "Enter a valid email address.") from None


async def render_refusal(
    db: Database, context: Context, template_name: str, error: LapelError, **variables: object
) -> HTMLResponse:
    await db.rollback()
    return await render_page(
        db,
        context.settings,
        template_name,
        status_code=429 if isinstance(error, RateLimitError) else 422,
        error_message=error.message,
        **variables,
    )


@router.get("")
async def show_deletion_page(db: Database, context: Context) -> HTMLResponse:
    return await render_page(db, context.settings, "account_deletion/email", email="")


@router.post("", dependencies=[LIMIT_IP_ADDRESS, SEND_URGENT_MAIL])
async def send_deletion_code(
    db: Database, context: Context, email: Annotated[str, Form()] = ""
) -> HTMLResponse:
    try:
        email = parse_email(email)
        await send_confirmation_code(db, context.settings.secret_key, email)
    except LapelError as error:
        return await render_refusal(db, context, "account_deletion/email", error, email=email)
    return await render_page(
        db, context.settings, "account_deletion/code", email=email, erases_messages=False
    )


@router.post("/confirmation", dependencies=[LIMIT_IP_ADDRESS])
async def confirm_deletion(
    db: Database, context: Context, form: Annotated[DeletionForm, Form()]
) -> HTMLResponse:
    secret_key = context.settings.secret_key
    try:
        await consume_confirmation_code(db, secret_key, form.email, form.verification_code)
        await delete_account_by_email(db, form.email, erases_messages=form.erases_messages)
    except LapelError as error:
        return await render_refusal(
            db, context, "account_deletion/code", error, **form.model_dump()
        )
    message = f"We no longer have an account for {form.email}. You can close this page."
    return await render_page(
        db, context.settings, "notice", heading="Account deleted", message=message
    )
