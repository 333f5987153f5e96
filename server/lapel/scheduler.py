"""Periodic jobs. Every worker runs every job, so each job is idempotent and locks its rows."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from lapel.accounts.jobs import delete_expired_auth_rows
from lapel.checkout.jobs import reconcile_payments, send_refunds
from lapel.clock import get_current_time
from lapel.context import AppContext
from lapel.files.jobs import delete_scheduled_files, delete_unused_images
from lapel.mail.jobs import delete_expired_bulk_content, send_due_mail
from lapel.memberships.jobs import send_renewal_reminders
from lapel.messaging.digests import send_message_digests
from lapel.messaging.jobs import delete_expired_attachments
from lapel.news.jobs import deliver_due_posts
from lapel.notifications.jobs import delete_expired_notifications
from lapel.registrations.jobs import release_expired_holds

Job = Callable[[AppContext], Awaitable[None]]

JOB_INTERVALS: dict[Job, timedelta] = {
    delete_expired_auth_rows: timedelta(hours=1),
    send_due_mail: timedelta(seconds=1),
    delete_expired_attachments: timedelta(hours=1),
    send_message_digests: timedelta(minutes=1),
    delete_expired_notifications: timedelta(hours=1),
    release_expired_holds: timedelta(seconds=5),
    reconcile_payments: timedelta(seconds=10),
    send_refunds: timedelta(seconds=5),
    send_renewal_reminders: timedelta(minutes=5),
    delete_scheduled_files: timedelta(seconds=1),
    delete_unused_images: timedelta(hours=1),
    delete_expired_bulk_content: timedelta(hours=1),
    deliver_due_posts: timedelta(seconds=1),
}


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    # A job that outlasts its interval is expected, and APScheduler warns of each skipped run.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            job,
            "interval",
            args=[context],
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
