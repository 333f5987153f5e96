import sys
from typing import Annotated

import typer
from pydantic import ValidationError

from lapel.accounts.schemas import StaffAccountRequest
from lapel.commands import run_in_transaction
from lapel.settings import load_settings
from lapel.verification.service import create_staff_account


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

    run_in_transaction(settings, lambda db: create_staff_account(db, request))
    typer.echo(f"{request.email} can now sign in as staff.")
