"""Checks the dependency direction between the server's domains."""

import ast
from pathlib import Path

import pytest

import lapel

PACKAGE_DIRECTORY = Path(lapel.__file__).parent
# A domain may import only the domains before it.
DOMAINS = [
    *["pubsub", "files", "organization", "mail"],
    "accounts",
    *["audit", "notifications", "payments"],
    *["memberships", "events"],
    "registrations",
    *["assignments", "checkin", "connections", "news"],
    "messaging",
    *["checkout", "moderation", "exports", "dashboard", "home"],
    "event_editing",
    "imports",
    *["account_deletion", "data_export"],
    "verification",
]
# These modules handle requests and commands, so they may call any service.
ENTRY_POINT_SUFFIXES = ("router.py", "responses.py", "commands.py")


def find_imported_domains(path):
    nodes = ast.walk(ast.parse(path.read_text()))
    modules = [node.module for node in nodes if isinstance(node, ast.ImportFrom)]
    return {module.split(".")[1] for module in modules if module.startswith("lapel.")}


@pytest.mark.parametrize("domain", DOMAINS)
def test_domain_imports_only_lower_domains(domain):
    higher_domains = set(DOMAINS[DOMAINS.index(domain) + 1 :])

    violations = [
        f"{path.name} imports {imported_domain}"
        for path in (PACKAGE_DIRECTORY / domain).rglob("*.py")
        if not path.name.endswith(ENTRY_POINT_SUFFIXES)
        for imported_domain in find_imported_domains(path) & higher_domains
    ]

    assert violations == []


def test_every_domain_has_a_layer():
    packages = {path.parent.name for path in PACKAGE_DIRECTORY.glob("*/__init__.py")}

    assert packages - set(DOMAINS) == {"http", "migrations"}
