from lapel.accounts.models import AuthSession, NotificationCategory
from lapel.notifications.models import DeviceToken, Notification
from tests.support.factories import save_row


async def create_notification(db, user, **overrides):
    defaults = {
        "user_id": user.id,
        "category": NotificationCategory.MEMBERSHIP,
        "title": "Time to renew",
        "body": "Your membership expires in 30 days.",
        "path": "/membership",
    }
    return await save_row(db, Notification(**defaults | overrides))


async def create_device(db, user, token="phone-token"):
    auth_session = await save_row(db, AuthSession(user_id=user.id))
    return await save_row(
        db,
        DeviceToken(token=token, platform="ios", user_id=user.id, auth_session_id=auth_session.id),
    )
