import csv
import json
from datetime import timedelta
from pathlib import Path

from dev.seed.context import DATA_DIRECTORY, SeedContext, derive_id
from lapel.accounts.models import User
from lapel.accounts.passwords import hash_password

LOGINS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"


def read_people() -> list[dict[str, str]]:
    with (DATA_DIRECTORY / "people.csv").open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_passwords_by_email() -> dict[str, str]:
    return {login["email"]: login["password"] for login in json.loads(LOGINS_PATH.read_text())}


async def seed_users(seed: SeedContext) -> None:
    passwords_by_email = read_passwords_by_email()
    for person in read_people():
        password = passwords_by_email.get(person["email"])
        seed.users[person["name"]] = User(
            id=derive_id(person["name"]),
            email=person["email"],
            password_hash=await hash_password(password) if password else None,
            is_email_verified=True,
            is_claimed=True,
            name=person["name"],
            title=person["title"],
            company=person["company"],
            bio=person["bio"] or None,
            phone=person["phone"] or None,
            interests=person["interests"].split(),
            directory_visible=bool(person["tier"]),
            has_staff_role=person["is_staff"] == "yes",
            created_at=seed.now - timedelta(days=int(person["joined_days_ago"])),
        )
    seed.db.add_all(seed.users.values())
