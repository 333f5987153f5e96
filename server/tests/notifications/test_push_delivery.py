import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import select

from dev.fake_push_sender import FAILING_DEVICE_TOKEN, INVALID_DEVICE_TOKEN, FakePushSender
from lapel import app as app_module
from lapel.accounts.models import NotificationCategory
from lapel.notifications import push_delivery
from lapel.notifications.models import DeviceToken
from lapel.notifications.push import PushMessage
from lapel.notifications.service import notify_users
from lapel.pubsub.service import PublishedEvent, Topic
from lapel.push_listener import push_event, run_push_listeners
from tests.support.notifications import create_device, create_notification

TIMEOUT_SECONDS = 20


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
async def notification(db, member):
    await create_device(db, member)
    return await create_notification(db, member)


@pytest.fixture
def push_notification(context, push_sender, notification):
    event = PublishedEvent(topic=Topic.NOTIFICATION_CREATED, ids=[notification.id])
    return lambda: push_event(context, push_sender, event)


def list_pushed_tokens(push_sender):
    return sorted(push.device_token for push in push_sender.sent_pushes)


async def test_push_carries_the_notification(push_notification, push_sender, notification):
    await push_notification()

    assert push_sender.sent_pushes[0].message == PushMessage(
        id=str(notification.id),
        title=notification.title,
        body=notification.body,
        data={"path": notification.path, "notificationId": str(notification.id)},
    )


async def test_push_reaches_only_the_devices_of_its_user(
    db, member, attendee, push_notification, push_sender
):
    await create_device(db, member, "tablet-token")
    await create_device(db, attendee, "other-token")

    await push_notification()

    assert list_pushed_tokens(push_sender) == ["phone-token", "tablet-token"]


async def test_concurrent_workers_send_one_push(push_notification, push_sender):
    await asyncio.gather(*(push_notification() for _ in range(4)))

    assert len(push_sender.sent_pushes) == 1


async def test_no_connection_is_held_during_a_send(context, push_notification, push_sender):
    connection_counts = []

    async def count_connections(*arguments):
        connection_counts.append(context.engine.pool.checkedout())

    push_sender.send_push = count_connections

    await push_notification()

    assert connection_counts == [0]


async def test_failing_device_does_not_affect_the_others(
    db, member, push_notification, push_sender
):
    await create_device(db, member, FAILING_DEVICE_TOKEN)

    await push_notification()

    assert list_pushed_tokens(push_sender) == ["phone-token"]


async def test_unresponsive_provider_times_out(push_notification, push_sender, monkeypatch, caplog):
    monkeypatch.setattr(push_delivery, "SEND_TIMEOUT_SECONDS", 0)
    push_sender.send_push = lambda *arguments: asyncio.Event().wait()

    await push_notification()

    assert "TimeoutError" in caplog.text


async def test_token_that_the_provider_rejects_is_deleted(db, member, push_notification):
    await create_device(db, member, INVALID_DEVICE_TOKEN)

    await push_notification()

    assert list(await db.scalars(select(DeviceToken.token))) == ["phone-token"]


async def test_listener_pushes_a_published_notification(db, context, member, push_sender):
    await create_device(db, member)

    async with run_push_listeners(context), asyncio.timeout(TIMEOUT_SECONDS):
        # An event that precedes the listener's connection is not delivered.
        while not push_sender.sent_pushes:
            category = NotificationCategory.NEWS
            await notify_users(db, [member.id], category, title="Vote", body="", path="/posts")
            await db.commit()

    assert push_sender.sent_pushes[0].message.title == "Vote"


async def test_no_listener_runs_without_a_sender(context):
    previous_tasks = asyncio.all_tasks()

    async with run_push_listeners(replace(context, push_sender=None)):
        assert asyncio.all_tasks() == previous_tasks


def test_production_app_instantiates_the_configured_sender(settings, monkeypatch):
    configured_settings = settings.model_copy(
        update={"push_sender": "dev.fake_push_sender:FakePushSender"}
    )
    monkeypatch.setattr(app_module, "load_settings", lambda: configured_settings)

    app = app_module.create_production_app()

    assert isinstance(app.state.context.push_sender, FakePushSender)
