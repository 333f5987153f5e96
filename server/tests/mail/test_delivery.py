import asyncio
from dataclasses import replace
from datetime import timedelta
from threading import Event

import pytest
import time_machine

from lapel import scheduler
from lapel.clock import get_current_time
from lapel.mail import jobs
from lapel.mail.jobs import send_due_mail
from lapel.mail.models import MailPriority
from lapel.mail.service import BATCH_SIZE, claim_due_mail, enqueue_mail
from lapel.organization.service import get_organization
from tests.support.smtp import SmtpHandler, get_html, get_text, run_smtp_server

RECIPIENT = "amara@example.org"


async def enqueue_notice(db, subject="Doors open", body="See you at nine.", **options):
    enqueue_mail(
        db,
        recipient=RECIPIENT,
        subject=subject,
        template_name="notice",
        variables={"body": body},
        **options,
    )
    await db.commit()


@pytest.fixture
def pauses(monkeypatch):
    """The seconds of each pause of the mail job, which does not sleep."""
    pauses = []
    monkeypatch.setattr(jobs, "sleep", pauses.append)
    return pauses


async def test_mail_is_sent_once(db, context, inbox):
    await enqueue_notice(db)

    await send_due_mail(context)

    assert len(await inbox.fetch_messages(RECIPIENT)) == 1


async def test_urgent_mail_precedes_bulk_mail(db, inbox):
    await enqueue_notice(db, "Newsletter", priority=MailPriority.BULK)
    await enqueue_notice(db, "Sign in", priority=MailPriority.URGENT)

    messages = await inbox.fetch_messages(RECIPIENT)

    assert [message["Subject"] for message in messages] == ["Sign in", "Newsletter"]


@pytest.mark.parametrize(
    ("priority", "mail_count", "expected_pause_count"),
    [
        (MailPriority.NORMAL, BATCH_SIZE, BATCH_SIZE),
        (MailPriority.NORMAL, 1, 0),
        (MailPriority.URGENT, BATCH_SIZE, 0),
    ],
)
async def test_only_a_backlog_of_non_urgent_mail_is_paced(
    db, context, pauses, priority, mail_count, expected_pause_count
):
    for _ in range(mail_count):
        await enqueue_notice(db, priority=priority)

    await send_due_mail(context)

    assert len(pauses) == expected_pause_count


def test_longest_pauses_fit_within_a_batch(pauses):
    jobs.pause_for_requests(cpu_seconds=60)

    assert pauses[0] * BATCH_SIZE < jobs.MAX_BATCH_DURATION.total_seconds()


async def test_mail_is_retried_after_smtp_outage(db, context, inbox):
    with run_smtp_server() as stopped_server:
        settings = context.settings.model_copy(update={"smtp_url": stopped_server.url})
    await enqueue_notice(db)

    await send_due_mail(replace(context, settings=settings))

    with time_machine.travel(get_current_time() + timedelta(seconds=5)):
        assert len(await inbox.fetch_messages(RECIPIENT)) == 1


async def test_mail_claimed_by_a_killed_worker_is_sent_after_a_minute(db, inbox, advance_clock):
    await enqueue_notice(db)
    await claim_due_mail(db, MailPriority.BULK)
    await db.commit()

    advance_clock(minutes=1)

    assert len(await inbox.fetch_messages(RECIPIENT)) == 1


async def test_shutdown_during_a_batch_sends_each_mail_once(
    db, context, inbox, monkeypatch, advance_clock
):
    for subject in ["First", "Second", "Third"]:
        await enqueue_notice(db, subject)
    has_started, shutdown_event = Event(), Event()
    read_message = SmtpHandler.read_message

    def read_message_after_shutdown(handler):
        has_started.set()
        shutdown_event.wait(timeout=30)
        return read_message(handler)

    monkeypatch.setattr(SmtpHandler, "read_message", read_message_after_shutdown)
    monkeypatch.setattr(scheduler, "JOB_INTERVALS", {send_due_mail: timedelta(hours=1)})

    async with scheduler.run_scheduler(replace(context, shutdown_event=shutdown_event)):
        await asyncio.to_thread(has_started.wait, timeout=30)
    advance_clock(seconds=2)

    messages = await inbox.fetch_messages(RECIPIENT)
    assert [message["Subject"] for message in messages] == ["First", "Second", "Third"]


async def test_expired_mail_is_not_sent(db, inbox):
    await enqueue_notice(db, lifetime=timedelta(minutes=15))

    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        assert await inbox.fetch_messages(RECIPIENT) == []


async def test_markup_in_variable_stays_text(db, inbox):
    await enqueue_notice(db, body="<b>R&D</b>")

    [message] = await inbox.fetch_messages(RECIPIENT)

    assert "&lt;b&gt;R&amp;D&lt;/b&gt;" in get_html(message)
    assert "<b>R&D</b>" in get_text(message)


async def test_line_breaks_in_a_variable_reach_both_parts(db, inbox):
    await enqueue_notice(db, body="Keel Bank\nAccount 0048")

    [message] = await inbox.fetch_messages(RECIPIENT)

    assert "Keel Bank<br>Account 0048" in get_html(message)
    assert "Account 0048" in get_text(message).splitlines()


async def test_plain_text_omits_the_preheader(db, inbox):
    await enqueue_notice(db, body="See you at nine.")

    [message] = await inbox.fetch_messages(RECIPIENT)

    assert get_text(message).count("See you at nine.") == 1


async def test_replies_go_to_the_support_address(db, inbox):
    (await get_organization(db)).support_email = "office@example.org"
    await enqueue_notice(db)

    [message] = await inbox.fetch_messages(RECIPIENT)

    assert message["Reply-To"] == "office@example.org"


async def test_non_ascii_support_address_adds_no_malformed_header(db, inbox):
    (await get_organization(db)).support_email = "büro@example.org"
    await enqueue_notice(db)

    [message] = await inbox.fetch_messages(RECIPIENT)

    assert message["Reply-To"] is None


async def test_line_break_in_subject_adds_no_header(db, inbox):
    await enqueue_notice(db, "Hello\r\nCc: a@example.org =?utf-8?q?=0D=0ACc:_b@example.org?=")

    [message] = await inbox.fetch_messages(RECIPIENT)

    assert message["Cc"] is None


async def test_long_unsubscribe_header_is_not_encoded(db, inbox, settings):
    path = f"/unsubscribe/membership/{'a' * 32}"
    await enqueue_notice(db, unsubscribe_path=path)

    [message] = await inbox.fetch_messages(RECIPIENT)

    assert dict(message.raw_items())["List-Unsubscribe"] == f"<{settings.public_url}{path}>"
