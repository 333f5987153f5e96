import asyncio
from datetime import UTC, date, datetime, time, timedelta

import pytest
from sqlalchemy import select

from lapel.memberships.jobs import send_renewal_reminders
from lapel.memberships.terms import confirm_term, prepare_term
from lapel.notifications.models import Notification
from tests.support.smtp import get_text

EXPIRY_DATE = date(2027, 9, 1)


@pytest.fixture
async def membership(enroll_attendee):
    return await enroll_attendee(expiry_date=EXPIRY_DATE)


@pytest.fixture
def collect_reminders(context, attendee, inbox, smtp_server, time_machine):
    """Returns an async function that runs the job on a given day and returns the new mails."""

    async def collect_reminders(days_after_expiry):
        today = EXPIRY_DATE + timedelta(days=days_after_expiry)
        time_machine.move_to(datetime.combine(today, time(12), UTC))
        smtp_server.messages.clear()
        await send_renewal_reminders(context)
        return await inbox.fetch_messages(attendee.email)

    return collect_reminders


async def test_each_reminder_is_sent_once(membership, collect_reminders):
    days = [-61, -60, -60, -59, -31, -30, -29, -8, -7, -6, 0, 1, 1, 2, 30, 31]

    reminder_days = [day for day in days for _ in await collect_reminders(day)]

    assert reminder_days == [-60, -30, -7, 1]


async def test_only_the_latest_due_reminder_is_sent(membership, collect_reminders):
    messages = await collect_reminders(3) + await collect_reminders(4)

    assert [message["Subject"] for message in messages] == [
        "Your membership expired on Sep 1, 2027"
    ]


async def test_grace_reminder_names_the_last_day(membership, collect_reminders):
    [message] = await collect_reminders(1)

    assert "Renew by Oct 1, 2027" in get_text(message)


async def test_expired_member_receives_no_reminder(membership, collect_reminders):
    assert await collect_reminders(31) == []


async def test_no_reminder_follows_a_renewal(db, attendee, membership, collect_reminders):
    await collect_reminders(-60)

    await confirm_term(db, (await prepare_term(db, attendee, None)).id)
    await db.commit()

    assert await collect_reminders(-30) == []


async def test_muted_member_receives_no_reminder(db, attendee, membership, collect_reminders):
    attendee.muted_categories = ["membership"]
    await db.commit()

    assert await collect_reminders(-60) == []


async def test_reminder_that_predates_the_membership_is_skipped(enroll_attendee, collect_reminders):
    await collect_reminders(-20)

    await enroll_attendee(expiry_date=EXPIRY_DATE)

    assert [len(await collect_reminders(day)) for day in [-20, -19, -7]] == [0, 0, 1]


async def test_concurrent_workers_send_one_reminder(
    context, attendee, membership, inbox, time_machine
):
    time_machine.move_to(datetime(2027, 8, 2, tzinfo=UTC))

    await asyncio.gather(*(send_renewal_reminders(context) for _ in range(4)))

    assert len(await inbox.fetch_messages(attendee.email)) == 1


async def test_reminder_reaches_the_inbox(db, membership, collect_reminders):
    await collect_reminders(-7)

    assert (await db.scalars(select(Notification.path))).all() == ["/membership"]


async def test_assigned_membership_stays_out_of_an_unverified_inbox(
    db, attendee, enroll_attendee, collect_reminders
):
    attendee.is_email_verified = False
    await enroll_attendee(expiry_date=EXPIRY_DATE, requires_verification=True)

    await collect_reminders(-7)

    assert (await db.scalars(select(Notification))).all() == []


async def test_reminder_page_opens_the_app(anonymous_client):
    response = await anonymous_client.get("/membership")

    assert 'href="lapel://membership"' in response.text
