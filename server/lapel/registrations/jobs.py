from lapel.context import AppContext
from lapel.registrations.expiry import SELECT_EVENT_IDS_WITH_EXPIRED_SEATS, release_expired_seats


async def release_expired_holds(context: AppContext) -> None:
    async with context.session_factory() as db:
        event_ids = set(await db.scalars(SELECT_EVENT_IDS_WITH_EXPIRED_SEATS))
    for event_id in event_ids:
        async with context.session_factory.begin() as db:
            await release_expired_seats(db, event_id)
