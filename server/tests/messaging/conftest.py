import pytest

from lapel.accounts.models import NotificationCategory
from lapel.notifications.service import notify_users
from tests.support.factories import create_user
from tests.support.messaging_factories import create_direct_conversation, create_group, create_room


@pytest.fixture
def collect_frame_types(db):
    """Returns an async function that lists the frames that all events so far sent to a socket."""

    async def collect_frame_types(client, user):
        # Events are delivered in order, so a notification marks the end without a sleep.
        category = NotificationCategory.EVENTS
        await notify_users(db, [user.id], category, title="End", body="", path="/")
        await db.commit()
        frames = await client.receive_frames_until(lambda frame: "notification" in frame)
        return [frame["type"] for frame in frames[:-1]]

    return collect_frame_types


@pytest.fixture
async def sender(db):
    return await create_user(db, name="Tomás Reyes", company="Solano Logistics")


@pytest.fixture
async def recipient(db):
    return await create_user(db, name="Aiko Tanaka")


@pytest.fixture
async def third_user(db):
    return await create_user(db, name="Ben Adeyemi")


@pytest.fixture
async def sender_client(create_client, sender):
    return await create_client(sender)


@pytest.fixture
async def recipient_client(create_client, recipient):
    return await create_client(recipient)


@pytest.fixture
async def sender_socket(open_socket, sender):
    return await open_socket(sender)


@pytest.fixture
async def recipient_socket(open_socket, recipient):
    return await open_socket(recipient)


@pytest.fixture
async def direct_id(db, sender, recipient):
    return await create_direct_conversation(db, recipient, sender)


@pytest.fixture
async def group_id(db, sender, recipient, third_user):
    """A group that `sender` owns."""
    return await create_group(db, sender, [recipient, third_user])


@pytest.fixture
async def room_id(db, sender, recipient):
    return await create_room(db, [sender, recipient])
