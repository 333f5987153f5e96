import asyncio
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from lapel.cli import cli
from lapel.imports import commands
from tests.support.agenda import fetch_agenda
from tests.support.imports import create_member_file, fetch_member

AGENDA_FILE = b"Title,Start,Duration\nLunch,2041-03-18 13:00,60"


@pytest.fixture
def run_command(context, monkeypatch, tmp_path):
    """Returns a function that runs a command, with a file of `content` as its last argument."""
    monkeypatch.setattr(commands, "load_settings", lambda: context.settings)
    path = tmp_path / "import.csv"

    def run_command(content, *arguments):
        path.write_bytes(content)
        return asyncio.to_thread(CliRunner().invoke, cli, [*arguments, str(path)])

    return run_command


async def test_member_import_prints_row_errors_and_counts(run_command):
    result = await run_command(create_member_file({}, {"email": ""}), "import-members")

    assert "Row 3: The email address is missing" in result.stdout
    assert "Imported: 1 new, 0 updated, 0 unchanged, 1 skipped." in result.stdout


async def test_dry_run_saves_nothing(run_command, staff_client):
    result = await run_command(create_member_file(), "import-members", "--dry-run")

    assert "1 new" in result.stdout
    assert await fetch_member(staff_client) is None


@pytest.mark.parametrize(
    ("content", "expected_option"),
    [
        (b"Email,Expires\na@example.org,1/4/2041", "--date-order day_first"),
        (b"Name,Courriel\nAnn,a@example.org", "--column email=COLUMN"),
    ],
)
async def test_ambiguous_file_fails_and_names_the_option(run_command, content, expected_option):
    result = await run_command(content, "import-members")

    assert result.exit_code == 1
    assert expected_option in result.output


async def test_options_resolve_an_ambiguous_file(run_command, staff_client):
    options = ["--column", "email=Courriel", "--date-order", "month_first"]

    await run_command(b"Courriel,Expires\nzoe@example.org,1/4/2041", "import-members", *options)

    assert (await fetch_member(staff_client))["expiryDate"] == "2041-01-04"


async def test_agenda_import_saves_the_sessions(run_command, staff_client, event):
    await run_command(AGENDA_FILE, "import-agenda", str(event.id))

    assert len((await fetch_agenda(staff_client, event))["sessions"]) == 1


async def test_agenda_import_fails_for_an_unknown_event(run_command):
    result = await run_command(AGENDA_FILE, "import-agenda", str(uuid4()))

    assert (result.exit_code, "event isn’t available" in result.output) == (1, True)
