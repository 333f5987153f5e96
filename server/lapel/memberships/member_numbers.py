import re
from collections.abc import Iterable

from sqlalchemy import BigInteger, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.memberships.models import MemberNumberCounter, Membership

COUNTER_ID = 1
MIN_DIGIT_COUNT = 6
# The pattern of `Membership.numeric_member_number`.
NUMERIC_MEMBER_NUMBER = re.compile("[0-9]{1,18}")


def parse_member_number(member_number: str) -> int | None:
    return int(member_number) if NUMERIC_MEMBER_NUMBER.fullmatch(member_number) else None


async def allocate_member_numbers(
    db: AsyncSession, count: int, reserved_numbers: Iterable[str] = ()
) -> list[str]:
    """Return `count` consecutive numbers above every stored one and all of `reserved_numbers`.

    The counter's row stays locked until the transaction ends.
    """
    highest_reserved = max((parse_member_number(text) or 0 for text in reserved_numbers), default=0)
    highest_stored = select(func.max(Membership.numeric_member_number)).scalar_subquery()
    highest_used = func.greatest(highest_stored, literal(highest_reserved, BigInteger))
    result = await db.execute(
        insert(MemberNumberCounter)
        .values(id=COUNTER_ID, last_number=highest_used + count)
        .on_conflict_do_update(
            index_elements=[MemberNumberCounter.id],
            set_={
                "last_number": func.greatest(MemberNumberCounter.last_number, highest_used) + count
            },
        )
        .returning(MemberNumberCounter.last_number)
    )
    first_number = result.scalar_one() - count + 1
    return [str(first_number + offset).zfill(MIN_DIGIT_COUNT) for offset in range(count)]


async def retire_member_number(db: AsyncSession, member_number: str) -> None:
    """Advance the counter past `member_number`, so that it is never allocated to another person."""
    await allocate_member_numbers(db, 0, [member_number])
