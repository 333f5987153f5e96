import subprocess
import sys

import pytest
from alembic.script import ScriptDirectory
from typer.testing import CliRunner

from dev.databases import replace_database_name
from dev.settings import DEFAULT_VARIABLES
from lapel import migrations, server, startup_checks
from lapel.cli import cli
from tests.support.workers import build_environment, find_free_port

CREATE_STAFF_COMMAND = "create-staff --email ines@example.org --name Inês --password-stdin"


@pytest.fixture
def run_command(settings, monkeypatch):
    """Returns a function that runs a command. `serve` returns where it would start to listen."""
    monkeypatch.setattr(server, "run_server", lambda *arguments, **options: None)

    def run_command(command, **variables):
        environment = build_environment(settings) | variables
        return CliRunner().invoke(
            cli, command, "a long password\n", environment, catch_exceptions=False
        )

    return run_command


def get_error_line(result):
    assert result.exit_code == 1
    [line] = result.output.splitlines()
    return line


@pytest.mark.parametrize(
    ("name", "value"),
    [
        *((name, None) for name in DEFAULT_VARIABLES),
        ("SECRET_KEY", "n4Jq8vXw2LzR7tYb"),
        ("SECRET_KEY", "a" * 63 + "b"),
        ("SECRET_KEY", "password123" * 4),
        ("SECRET_KEY", DEFAULT_VARIABLES["SECRET_KEY"]),
        ("PUBLIC_URL", "http://members.example.org"),
        ("SMTP_URL", "smtp://127.0.0.1:port"),
        ("UPLOAD_DIRECTORY", "/dev/null/uploads"),
        ("PAYMENT_GATEWAY", "missing_module:Gateway"),
        ("PAYMENT_GATEWAY", "not a class path"),
        ("PAYMENT_GATEWAY", "builtins:object"),
        ("PUSH_SENDER", "builtins:object"),
    ],
)
def test_server_names_an_invalid_setting(run_command, name, value):
    result = run_command("serve", **{name: value})

    assert get_error_line(result).startswith(f"{name}: ")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "9f2c41d07be8a6355c10e4f7d2b98a63"),
        ("SECRET_KEY", "seven otters paint the harbor at noon"),
        ("PUBLIC_URL", "http://localhost:8000"),
        ("PUBLIC_URL", "http://127.0.0.1:8000"),
        ("PAYMENT_GATEWAY", ""),
        ("PUSH_SENDER", "dev.fake_push_sender:FakePushSender"),
    ],
)
def test_server_accepts_a_valid_setting(run_command, name, value):
    assert run_command("serve", **{name: value}).exit_code == 0


@pytest.mark.parametrize("command", ["serve", "migrate", CREATE_STAFF_COMMAND])
def test_command_reports_an_unreachable_database(run_command, command):
    result = run_command(command, DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/lapel")

    assert get_error_line(result).startswith("DATABASE_URL: The database is unreachable")


def test_server_names_a_missing_database(run_command, database_url):
    result = run_command("serve", DATABASE_URL=replace_database_name(database_url, "lapel_absent"))

    assert "lapel_absent" in get_error_line(result)


@pytest.mark.parametrize(("name", "scheme"), [("DATABASE_URL", "postgresql"), ("SMTP_URL", "smtp")])
def test_error_of_a_malformed_url_omits_the_password(run_command, name, scheme):
    result = run_command("serve", **{name: f"{scheme}://localhost:hunter/2@127.0.0.1/lapel"})

    assert "hunter" not in get_error_line(result)


@pytest.mark.parametrize("command", ["serve", CREATE_STAFF_COMMAND])
def test_command_refuses_an_outdated_schema(run_command, monkeypatch, command):
    monkeypatch.setattr(startup_checks, "HEAD_REVISION", "next")

    assert "lapel migrate" in get_error_line(run_command(command))


def test_head_revision_is_the_newest_migration():
    script_directory = ScriptDirectory(migrations.__path__[0])

    assert script_directory.get_current_head() == migrations.HEAD_REVISION


def test_startup_checks_import_no_framework():
    program = "import sys, lapel.cli, lapel.server; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", program], text=True).split()

    assert {"alembic", "fastapi", "sqlalchemy"}.isdisjoint(module_names)
