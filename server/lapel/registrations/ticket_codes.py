"""Ticket codes: 12 random Crockford base32 characters."""

import re
import secrets

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 12
CONFUSABLE_LETTERS = str.maketrans("OIL", "011")


def generate_ticket_code() -> str:
    return "".join(ALPHABET[byte % len(ALPHABET)] for byte in secrets.token_bytes(CODE_LENGTH))


def normalize_ticket_code(typed_code: str) -> str:
    """Return the stored form of `typed_code`, which may have any letter case and grouping."""
    return re.sub(r"[\W_]", "", typed_code).upper().translate(CONFUSABLE_LETTERS)


def format_ticket_code(ticket_code: str) -> str:
    return "-".join(re.findall(".{4}", ticket_code))
