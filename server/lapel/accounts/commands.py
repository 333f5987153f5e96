import sys
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.schemas import StaffAccountRequest
from lapel.accounts.staff_accounts import create_staff_account
from lapel.commands import run_in_transaction
from lapel.registrations.holders import claim_assigned_tickets
from lapel.settings import load_settings


def read_password(*, uses_stdin: bool) -> str:
    if uses_stdin:
        return str(sys.stdin.readline()).rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


def create_staff(
    email: Annotated[str, typer.Option()],
    name: Annotated[str, typer.Option()],
    uses_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a staff user, or promote an existing account and replace its password."""
    settings = load_settings()
    password = read_password(uses_stdin=uses_stdin)
    try:
        request = StaffAccountRequest(email=email, name=name, password=password)
    except ValidationError as error:
        problems = [f"{item['loc'][0]}: {item['msg']}" for item in error.errors()]
        raise SystemExit("; ".join(problems)) from None

    async def save_account(db: AsyncSession) -> None:
        user = await create_staff_account(db, request)
        await claim_assigned_tickets(db, user)

    run_in_transaction(settings, save_account)
    typer.echo(f"{request.email} can now sign in as staff.")
