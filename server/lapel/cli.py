from pkgutil import resolve_name
from typing import cast

import typer
from typer.core import TyperCommand, TyperGroup

COMMAND_PATHS = {
    "migrate": "lapel.migrations.commands:migrate_database",
    "serve": "lapel.server:serve_app",
    "create-staff": "lapel.accounts.commands:create_staff",
    "import-members": "lapel.imports.commands:import_member_file",
    "import-agenda": "lapel.imports.commands:import_agenda_file",
}


class LazyCommandGroup(TyperGroup):
    """Imports only the command that runs, because importing all of them takes over a second."""

    def list_commands(self, context: object) -> list[str]:
        return list(COMMAND_PATHS)

    def get_command(self, context: object, command_name: str) -> TyperCommand | None:
        if command_name not in COMMAND_PATHS:
            return None
        command_app = typer.Typer(add_completion=False)
        command_app.command(command_name)(resolve_name(COMMAND_PATHS[command_name]))
        return cast(TyperCommand, typer.main.get_command(command_app))


cli = typer.Typer(
    cls=LazyCommandGroup, no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False
)


@cli.callback()
def main() -> None:
    """Run and administer the Lapel server."""
