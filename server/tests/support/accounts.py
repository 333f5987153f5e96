import re
from dataclasses import dataclass

from tests.support.smtp import get_text

EMAIL = "ines@example.org"
PASSWORD = "correct horse battery"


@dataclass
class MailedChallenge:
    token: str | None
    code: str | None

    @property
    def wrong_code(self):
        return "000000" if self.code != "000000" else "111111"


async def read_challenge(inbox, email=EMAIL):
    """Return the link token and the code in the latest mail to `email`."""
    text = get_text((await inbox.fetch_messages(email))[-1])
    token = re.search(r"https://lapel\.example\.org/auth/link/(\S+)", text)
    code = re.search(r"^(\d{6})\s*$", text, re.MULTILINE)
    return MailedChallenge(token and token[1], code and code[1])


async def sign_in(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def verify_token(client, token):
    return await client.post("/auth/link/verify", json={"token": token})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/link/verify", json={"email": email, "verificationCode": code})


def authorize_client(client, sign_in_response):
    token = sign_in_response.raise_for_status().json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return client
