import asyncio
from datetime import date, timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from lapel.clock import get_current_time
from lapel.mail.jobs import delete_expired_bulk_content
from lapel.mail.models import BulkMailContent, MailPriority, OutgoingMail
from lapel.mail.service import DEFAULT_LIFETIME
from lapel.news.jobs import deliver_due_posts
from lapel.notifications.models import Notification
from tests.support.factories import create_membership, create_user
from tests.support.smtp import get_html, get_text

POST_BODY = {
    "kind": "newsletter",
    "title": "Spring letter",
    "body": "Hello",
    "status": "published",
    "sendsMail": True,
}


@pytest.fixture
def publish_post(staff_client, context):
    async def publish_post(**overrides):
        response = await staff_client.post("/staff/posts", json=POST_BODY | overrides)
        await deliver_due_posts(context)
        return response.raise_for_status().json()

    return publish_post


async def list_notification_paths(db, user):
    return (await db.scalars(select(Notification.path).filter_by(user_id=user.id))).all()


async def test_publishing_notifies_readers(db, publish_post, attendee):
    post = await publish_post()

    assert await list_notification_paths(db, attendee) == [f"/posts/{post['id']}/view"]


async def test_notification_shows_the_excerpt(db, publish_post):
    await publish_post(body="Vote by **Friday**.")

    assert await db.scalar(select(Notification.body)) == "Vote by Friday."


async def test_unpublishing_deletes_the_notifications(db, publish_post, staff_client, attendee):
    post = await publish_post()

    await staff_client.put(f"/staff/posts/{post['id']}", json=POST_BODY | {"status": "draft"})

    assert await list_notification_paths(db, attendee) == []


async def test_deleting_a_post_deletes_its_notifications(db, publish_post, staff_client, attendee):
    kept_post, deleted_post = await publish_post(), await publish_post()

    await staff_client.delete(f"/staff/posts/{deleted_post['id']}")

    assert await list_notification_paths(db, attendee) == [f"/posts/{kept_post['id']}/view"]


async def test_mail_is_optional(publish_post, member, inbox):
    await publish_post(sendsMail=False)

    assert await inbox.fetch_messages(member.email) == []


@pytest.mark.parametrize(
    ("body", "expected_html"),
    [
        ("Vote by **Friday**", "<strong>Friday</strong>"),
        ("![Gala](/images/1)", 'src="https://lapel.example.org/images/1"'),
        ("![Gala](/images/1)", '<img style="max-width: 100%'),
        ("<b>Vote</b>", "&lt;b&gt;Vote"),
    ],
)
async def test_mail_renders_markdown(publish_post, staff_user, inbox, body, expected_html):
    await publish_post(body=body)

    [message] = await inbox.fetch_messages(staff_user.email)
    assert expected_html in get_html(message)


async def test_mail_has_bulk_priority(db, publish_post):
    await publish_post()

    assert await db.scalar(select(OutgoingMail.priority)) == MailPriority.BULK


async def test_one_click_unsubscribe_stops_the_next_mail(
    publish_post, member, anonymous_client, inbox
):
    await publish_post()
    [message] = await inbox.fetch_messages(member.email)

    await anonymous_client.post(
        message["List-Unsubscribe"].strip("<>"), data={"List-Unsubscribe": "One-Click"}
    )
    await publish_post(title="Summer letter")

    assert await inbox.fetch_messages(member.email) == [message]


async def test_plain_text_has_the_recipients_own_unsubscribe_link(
    publish_post, member, attendee, inbox
):
    await publish_post()

    for user in (member, attendee):
        [message] = await inbox.fetch_messages(user.email)
        assert f"/unsubscribe/news/{user.unsubscribe_token}" in get_text(message)


async def test_members_post_reaches_member(db, publish_post, member, inbox):
    await publish_post(audience="members")

    assert len(await inbox.fetch_messages(member.email)) == 1
    assert len(await list_notification_paths(db, member)) == 1


async def test_members_post_skips_expired_member(db, publish_post, attendee, inbox):
    await create_membership(db, attendee, expiry_date=date(2020, 1, 1))

    await publish_post(audience="members")

    assert await inbox.fetch_messages(attendee.email) == []
    assert await list_notification_paths(db, attendee) == []


async def test_members_post_is_mailed_to_imported_member(db, publish_post, inbox):
    user = await create_user(db, is_claimed=False, is_email_verified=False)
    await create_membership(db, user, requires_verification=True)

    await publish_post(audience="members")

    assert len(await inbox.fetch_messages(user.email)) == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 0), (61, 1)])
async def test_scheduled_post_is_delivered_when_due(
    db, context, publish_post, member, elapsed_minutes, expected_count
):
    now = get_current_time()
    await publish_post(status="scheduled", scheduledAt=(now + timedelta(hours=1)).isoformat())

    with time_machine.travel(now + timedelta(minutes=elapsed_minutes)):
        await deliver_due_posts(context)

    assert len(await list_notification_paths(db, member)) == expected_count


async def test_concurrent_workers_mail_once(context, staff_client, member, inbox):
    await staff_client.post("/staff/posts", json=POST_BODY)

    await asyncio.gather(*(deliver_due_posts(context) for _ in range(4)))

    assert len(await inbox.fetch_messages(member.email)) == 1


async def test_editing_adds_no_notification(db, context, publish_post, staff_client, member):
    url = f"/staff/posts/{(await publish_post())['id']}"

    await staff_client.put(url, json=POST_BODY)
    await deliver_due_posts(context)

    assert len(await list_notification_paths(db, member)) == 1


async def test_republishing_delivers_nothing(
    db, context, publish_post, staff_client, member, inbox
):
    url = f"/staff/posts/{(await publish_post())['id']}"

    await staff_client.put(url, json=POST_BODY | {"status": "draft"})
    await staff_client.put(url, json=POST_BODY)
    await deliver_due_posts(context)

    assert len(await inbox.fetch_messages(member.email)) == 1
    assert await list_notification_paths(db, member) == []


async def test_published_post_can_be_mailed_later(context, publish_post, staff_client, member):
    url = f"/staff/posts/{(await publish_post(sendsMail=False))['id']}"

    await staff_client.put(url, json=POST_BODY)
    await deliver_due_posts(context)

    assert (await staff_client.get(url)).json()["mailRecipientCount"] == 2


async def test_expired_mail_content_is_deleted(db, context, publish_post):
    await publish_post()

    with time_machine.travel(get_current_time() + DEFAULT_LIFETIME):
        await delete_expired_bulk_content(context)

    assert await db.scalar(select(func.count(BulkMailContent.id))) == 0
