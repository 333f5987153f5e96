"""One-time links and codes that prove control of an email address."""

import hmac
import secrets
from collections.abc import Collection
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.attempts import CODE_LIMIT, MAIL_LIMIT, count_attempt, reset_attempts
from lapel.accounts.models import ChallengePurpose, EmailChallenge
from lapel.accounts.schemas import ChallengeAnswer
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError
from lapel.mail.models import MailPriority
from lapel.mail.service import enqueue_mail

CHALLENGE_LIFETIME = timedelta(minutes=15)
CODE_LENGTH = 6
MAX_CODE_ATTEMPTS = 5
MAIL_SUBJECTS = {
    ChallengePurpose.SIGN_IN: "Your sign-in link",
    ChallengePurpose.PASSWORD_RESET: "Reset your password",
    ChallengePurpose.VERIFICATION: "Verify your email address",
    ChallengePurpose.EMAIL_CHANGE: "Verify your new email address",
    ChallengePurpose.IDENTITY_CONFIRMATION: "Confirm it’s you",
}


class InvalidLinkError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("invalid_link", "This link has expired or was already used.")


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def hash_code(secret_key: str, email: str, code: str) -> str:
    # An unkeyed hash of 6 digits could be reversed by enumeration.
    return hmac.new(secret_key.encode(), f"{email}:{code}".encode(), sha256).hexdigest()


def match_unexpired(purposes: Collection[ChallengePurpose]) -> ColumnElement[bool]:
    return EmailChallenge.purpose.in_(purposes) & (EmailChallenge.expires_at > get_current_time())


async def send_challenge(
    db: AsyncSession, secret_key: str, email: str, purpose: ChallengePurpose
) -> None:
    """Mail a new link and code. Earlier ones stay valid, so a stranger cannot invalidate them."""
    await count_attempt(db, MAIL_LIMIT, email)
    token = secrets.token_urlsafe()
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    db.add(
        EmailChallenge(
            email=email,
            purpose=purpose,
            token_hash=hash_token(token),
            code_hash=hash_code(secret_key, email, code),
            expires_at=get_current_time() + CHALLENGE_LIFETIME,
        )
    )
    enqueue_mail(
        db,
        recipient=email,
        subject=MAIL_SUBJECTS[purpose],
        template_name=f"challenges/{purpose}",
        variables={"token": token, "code": code},
        priority=MailPriority.URGENT,
        lifetime=CHALLENGE_LIFETIME,
    )


async def find_challenge(db: AsyncSession, token: str) -> EmailChallenge | None:
    statement = select(EmailChallenge).where(
        EmailChallenge.token_hash == hash_token(token), match_unexpired(list(ChallengePurpose))
    )
    return (await db.scalars(statement)).one_or_none()


async def consume_token(
    db: AsyncSession, token: str, purposes: Collection[ChallengePurpose]
) -> str:
    """Return the address to which `token` was mailed."""
    email: str | None = await db.scalar(
        delete(EmailChallenge)
        .where(EmailChallenge.token_hash == hash_token(token), match_unexpired(purposes))
        .returning(EmailChallenge.email)
    )
    if email is None:
        raise InvalidLinkError
    return email


async def consume_code(
    db: AsyncSession, secret_key: str, email: str, code: str, purposes: Collection[ChallengePurpose]
) -> None:
    """Raise unless `code` was mailed to `email`. A wrong code commits the transaction first."""
    await count_attempt(db, CODE_LIMIT, email)
    accepts_code = and_(
        EmailChallenge.email == email,
        EmailChallenge.failed_attempt_count < MAX_CODE_ATTEMPTS,
        match_unexpired(purposes),
    )
    consumed_id = await db.scalar(
        delete(EmailChallenge)
        .where(accepts_code, EmailChallenge.code_hash == hash_code(secret_key, email, code))
        .returning(EmailChallenge.id)
    )
    if consumed_id is None:
        await db.execute(
            update(EmailChallenge)
            .where(accepts_code)
            .values(failed_attempt_count=EmailChallenge.failed_attempt_count + 1)
        )
        await db.commit()
        message = f"That code is wrong or has expired. A code allows {MAX_CODE_ATTEMPTS} tries."
        raise InvalidInputError("invalid_code", message, field="verificationCode")
    await reset_attempts(db, CODE_LIMIT, email)


async def consume_challenge(
    db: AsyncSession,
    secret_key: str,
    answer: ChallengeAnswer,
    purposes: Collection[ChallengePurpose],
) -> str:
    """Return the address of which `answer` proves control."""
    if answer.token:
        return await consume_token(db, answer.token, purposes)
    if not (answer.email and answer.verification_code):
        raise InvalidInputError("invalid_input", "Open the link, or enter your email and the code.")
    await consume_code(db, secret_key, answer.email, answer.verification_code, purposes)
    return answer.email


async def delete_challenges(db: AsyncSession, email: str) -> None:
    await db.execute(delete(EmailChallenge).where(EmailChallenge.email == email))
