"""Prints the URL of a new, migrated database, and drops the database when standard input closes."""

import sys

from dev.databases import create_temporary_database
from dev.settings import load_development_settings

if __name__ == "__main__":
    server_url = load_development_settings().database_url
    with create_temporary_database(server_url, "lapel_e2e") as database_url:
        print(database_url, flush=True)
        sys.stdin.read()
