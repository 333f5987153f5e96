from lapel.context import AppContext
from lapel.memberships.reminders import BATCH_SIZE, send_reminder_batch


async def send_renewal_reminders(context: AppContext) -> None:
    reminder_count = BATCH_SIZE
    while reminder_count == BATCH_SIZE:
        async with context.session_factory.begin() as db:
            reminder_count = await send_reminder_batch(db)
