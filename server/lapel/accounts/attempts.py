"""Fixed-window attempt limits. The counters are rows, so every worker shares them."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import AttemptCounter
from lapel.clock import get_current_time
from lapel.errors import RateLimitError


@dataclass(frozen=True)
class AttemptLimit:
    error_code: str
    max_count: int
    window: timedelta
    message_template: str

    def build_key(self, subject: str) -> str:
        return sha256(f"{self.error_code}:{subject}".encode()).hexdigest()

    def build_error(self) -> RateLimitError:
        return RateLimitError(self.error_code, self.message_template.format(self.max_count))


PASSWORD_LIMIT = AttemptLimit(
    "too_many_passwords",
    max_count=10,
    window=timedelta(minutes=15),
    message_template="That’s {} wrong passwords. Wait 15 minutes, or have a code emailed to you.",
)
# Each new mail allows new guesses, so a longer window bounds their total.
CODE_LIMIT = AttemptLimit(
    "too_many_codes",
    max_count=20,
    window=timedelta(days=1),
    message_template="That’s {} wrong codes in a day. Use a sign-in link, or try again tomorrow.",
)
MAIL_LIMIT = AttemptLimit(
    "too_many_emails",
    max_count=10,
    window=timedelta(minutes=15),
    message_template="We’ve sent {} emails to this address. Use the latest, or wait 15 minutes.",
)
# Ten requests for each of 2,000 people behind a venue's one IP address.
IP_ADDRESS_LIMIT = AttemptLimit(
    "too_many_requests",
    max_count=20_000,
    window=timedelta(minutes=15),
    message_template="This network reached its limit of {:,} sign-in attempts. Wait 15 minutes.",
)


async def require_remaining_attempt(db: AsyncSession, limit: AttemptLimit, subject: str) -> None:
    """Raise RateLimitError if `subject` has no attempt left, without counting one."""
    attempt_count = await db.scalar(
        select(AttemptCounter.attempt_count).where(
            AttemptCounter.key == limit.build_key(subject),
            AttemptCounter.expires_at > get_current_time(),
        )
    )
    if attempt_count is not None and attempt_count >= limit.max_count:
        raise limit.build_error()


async def count_attempt(db: AsyncSession, limit: AttemptLimit, subject: str) -> None:
    """Count one attempt by `subject`, or raise RateLimitError if it exceeds `limit`.

    The counter stays locked until the transaction ends, which serializes parallel attempts. A
    caller that refuses the attempt commits before it raises, so that the count persists.
    """
    now = get_current_time()
    expires_at = now + limit.window
    is_expired = AttemptCounter.expires_at <= now
    attempt_counts = await db.scalars(
        insert(AttemptCounter)
        .values(key=limit.build_key(subject), attempt_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, expires_at), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter.attempt_count)
    )
    if attempt_counts.one() > limit.max_count:
        raise limit.build_error()


async def reset_attempts(db: AsyncSession, limit: AttemptLimit, subject: str) -> None:
    await db.execute(delete(AttemptCounter).where(AttemptCounter.key == limit.build_key(subject)))
