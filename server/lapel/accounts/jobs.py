from sqlalchemy import delete

from lapel.accounts.models import AttemptCounter, AuthSession, EmailChallenge
from lapel.accounts.sessions import IDLE_TIMEOUT
from lapel.clock import get_current_time
from lapel.context import AppContext
from lapel.pubsub.service import Topic, publish_event


async def delete_expired_auth_rows(context: AppContext) -> None:
    """Reclaim space. Each rule checks expiry itself, so none depends on this job."""
    now = get_current_time()
    async with context.session_factory.begin() as db:
        await db.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= now))
    async with context.session_factory.begin() as db:
        await db.execute(delete(EmailChallenge).where(EmailChallenge.expires_at <= now))
        user_ids = await db.scalars(
            delete(AuthSession)
            .where(AuthSession.last_used_at < now - IDLE_TIMEOUT)
            .returning(AuthSession.user_id)
        )
        await publish_event(db, Topic.ACCESS_CHANGED, user_ids.all())
