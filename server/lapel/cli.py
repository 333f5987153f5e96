import typer

from lapel.accounts.commands import create_staff
from lapel.imports.commands import import_agenda_file, import_member_file
from lapel.migrations.runner import apply_migrations
from lapel.server import run_server
from lapel.settings import load_settings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command("create-staff")(create_staff)
cli.command("import-members")(import_member_file)
cli.command("import-agenda")(import_agenda_file)


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the database migrations."""
    apply_migrations(load_settings().database_url)


@cli.command("serve")
def serve_app(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the production server."""
    load_settings()
    run_server("lapel.app:create_production_app", host=host, port=port, worker_count=workers)
