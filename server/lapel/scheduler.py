"""Periodic jobs. Every worker runs every job, so each job is idempotent and locks its rows."""

import asyncio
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
from lapel.outages import get_log_level
from lapel.registrations.jobs import release_expired_holds

logger = logging.getLogger(__name__)

JOB_SHUTDOWN_TIMEOUT_SECONDS = 15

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


async def run_job(job: Job, context: AppContext, running_tasks: set[asyncio.Task[None]]) -> None:
    task = asyncio.current_task()
    if task is None or context.shutdown_event.is_set():
        return
    running_tasks.add(task)
    try:
        await job(context)
    except Exception as error:
        logger.log(get_log_level(error), "Job %s failed", job.__name__, exc_info=error)
    finally:
        running_tasks.remove(task)


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    # A job that outlasts its interval is expected, and APScheduler warns of each skipped run.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    running_tasks: set[asyncio.Task[None]] = set()
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            name=job.__name__,
            args=[job, context, running_tasks],
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        context.shutdown_event.set()
        # APScheduler's shutdown cancels the running coroutines, and cannot wait for them.
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=JOB_SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
