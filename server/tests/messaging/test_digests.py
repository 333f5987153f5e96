import asyncio
import re

import pytest

from lapel.messaging.conversations import set_muted
from lapel.messaging.digests import send_message_digests
from lapel.messaging.erasure import erase_message
from lapel.messaging.unread import mark_all_read
from tests.support.messaging_factories import create_block, create_message
from tests.support.smtp import get_html, get_text


@pytest.fixture
def fetch_digests(db, context, inbox, recipient, advance_clock):
    """Returns an async function that runs the job `minutes` later and lists all digests so far."""

    async def fetch_digests(minutes=15):
        await db.commit()
        advance_clock(minutes=minutes)
        await send_message_digests(context)
        return await inbox.fetch_messages(recipient.email)

    return fetch_digests


@pytest.fixture
async def message_id(db, direct_id, sender):
    return await create_message(db, direct_id, sender, "Coffee afterwards?")


async def test_no_digest_is_sent_before_15_minutes(message_id, fetch_digests):
    assert await fetch_digests(minutes=14) == []


async def test_one_digest_covers_every_conversation(
    db, message_id, group_id, third_user, fetch_digests
):
    await create_message(db, group_id, third_user, "Thursday works")

    [digest] = await fetch_digests()

    assert digest["Subject"] == "You have 2 unread messages"
    assert "Coffee afterwards?" in get_text(digest)
    assert "Ben Adeyemi: Thursday works" in get_text(digest)


async def test_message_is_mailed_once(message_id, fetch_digests):
    await fetch_digests()

    assert len(await fetch_digests()) == 1


async def test_concurrent_workers_send_one_digest(
    context, message_id, recipient, inbox, advance_clock
):
    advance_clock(minutes=15)

    await asyncio.gather(*(send_message_digests(context) for _ in range(4)))

    assert len(await inbox.fetch_messages(recipient.email)) == 1


async def test_digest_includes_newer_unread_messages(
    db, message_id, direct_id, sender, advance_clock, fetch_digests
):
    advance_clock(minutes=10)
    await create_message(db, direct_id, sender, "Or lunch?")

    [digest] = await fetch_digests(minutes=5)

    assert "Or lunch?" in get_text(digest)


async def test_next_digest_omits_mailed_messages(db, message_id, direct_id, sender, fetch_digests):
    await fetch_digests()
    await create_message(db, direct_id, sender, "Or lunch?")

    _, digest = await fetch_digests()

    assert digest["Subject"] == "You have 1 unread message"


async def test_read_message_is_not_mailed(db, message_id, recipient, fetch_digests):
    await mark_all_read(db, recipient.id)

    assert await fetch_digests() == []


async def test_deleted_message_is_not_mailed(db, message_id, fetch_digests):
    await erase_message(db, message_id)

    assert await fetch_digests() == []


async def test_own_message_is_not_mailed(db, direct_id, recipient, fetch_digests):
    await create_message(db, direct_id, recipient)

    assert await fetch_digests() == []


async def test_muted_conversation_is_not_mailed(
    db, message_id, direct_id, recipient, fetch_digests
):
    await set_muted(db, recipient.id, direct_id, is_muted=True)

    assert await fetch_digests() == []


async def test_blocked_sender_is_not_mailed(db, message_id, sender, recipient, fetch_digests):
    await create_block(db, recipient, sender)

    assert await fetch_digests() == []


async def test_unmuted_event_room_is_not_mailed(db, room_id, sender, recipient, fetch_digests):
    await set_muted(db, recipient.id, room_id, is_muted=False)
    await create_message(db, room_id, sender)

    assert await fetch_digests() == []


async def test_unverified_address_gets_no_names_or_text(message_id, recipient, fetch_digests):
    recipient.is_email_verified = False

    [digest] = await fetch_digests()

    assert not re.search("Coffee|Reyes", get_html(digest))


async def test_unsubscribe_link_stops_digests(
    db, message_id, direct_id, sender, anonymous_client, fetch_digests
):
    [digest] = await fetch_digests()

    await anonymous_client.post(
        digest["List-Unsubscribe"].strip("<>"), data={"List-Unsubscribe": "One-Click"}
    )

    await create_message(db, direct_id, sender)
    assert len(await fetch_digests()) == 1


async def test_digest_links_to_a_page_that_opens_the_app(
    message_id, direct_id, anonymous_client, fetch_digests
):
    [digest] = await fetch_digests()

    response = await anonymous_client.get(re.search('href="(.+?)"', get_html(digest))[1])

    assert f'href="lapel://conversations/{direct_id}"' in response.text
