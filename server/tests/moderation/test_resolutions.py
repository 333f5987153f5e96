import asyncio

import pytest

from tests.support.factories import create_user
from tests.support.responses import get_item_values


@pytest.mark.parametrize(
    ("resolution", "expected_body"),
    [("dismissed", "Buy my course"), ("message_removed", ""), ("user_suspended", "")],
)
async def test_only_dismissal_keeps_the_message(
    report, resolve_report, conversation_id, member_client, resolution, expected_body
):
    await resolve_report(report, resolution)

    response = await member_client.get(f"/conversations/{conversation_id}/messages")
    assert get_item_values(response, "body") == [expected_body]


@pytest.mark.parametrize(
    ("resolution", "expected_summary"),
    [
        ("dismissed", "Dismissed a report"),
        ("message_removed", "Removed a reported message"),
        ("user_suspended", "Suspended the account"),
    ],
)
async def test_resolution_is_audited(
    report, resolve_report, staff_client, resolution, expected_summary
):
    await resolve_report(report, resolution)

    response = await staff_client.get("/staff/audit-entries?category=moderation")
    assert expected_summary in get_item_values(response, "summary")


async def test_removal_resolves_the_other_reports_of_that_message(
    report, create_report, resolve_report, staff_client
):
    await create_report(details="Same message")
    await create_report(details="Profile", message_id=None)

    await resolve_report(report, "message_removed")

    assert get_item_values(await staff_client.get("/staff/reports"), "details") == ["Profile"]


async def test_dismissal_leaves_other_reports_open(
    report, create_report, resolve_report, staff_client
):
    await create_report(details="Same message")

    await resolve_report(report, "dismissed")

    assert get_item_values(await staff_client.get("/staff/reports"), "details") == ["Same message"]


async def test_concurrent_resolutions_apply_once(report, resolve_report):
    responses = await asyncio.gather(
        resolve_report(report, "dismissed"), resolve_report(report, "message_removed")
    )

    assert sorted(response.status_code for response in responses) == [204, 422]


async def test_profile_report_has_no_message_to_remove(create_report, resolve_report):
    report = await create_report(message_id=None)

    response = await resolve_report(report, "message_removed")

    assert response.json()["code"] == "no_reported_message"


async def test_staff_cannot_dismiss_a_report_about_themselves(
    create_report, resolve_report, staff_user
):
    report = await create_report(reported_user_id=staff_user.id, message_id=None)

    response = await resolve_report(report, "dismissed")

    assert response.status_code == 404


async def test_suspension_signs_the_user_out(report, resolve_report, sender, create_client):
    sender_client = await create_client(sender)

    await resolve_report(report, "user_suspended")

    assert (await sender_client.get("/me")).status_code == 401


async def test_lifted_suspension_admits_only_a_new_session(
    member, member_client, staff_client, create_client
):
    await staff_client.put(f"/staff/members/{member.id}/suspension")

    await staff_client.delete(f"/staff/members/{member.id}/suspension")

    new_client = await create_client(member)
    assert (await new_client.get("/me")).status_code == 200
    assert (await member_client.get("/me")).status_code == 401


async def test_last_staff_user_cannot_be_suspended(staff_user, staff_client):
    response = await staff_client.put(f"/staff/members/{staff_user.id}/suspension")

    assert response.json()["code"] == "last_staff"


async def test_two_staff_users_cannot_suspend_each_other(
    db, staff_user, staff_client, create_client
):
    other_user = await create_user(db, has_staff_role=True)
    other_client = await create_client(other_user)

    responses = await asyncio.gather(
        staff_client.put(f"/staff/members/{other_user.id}/suspension"),
        other_client.put(f"/staff/members/{staff_user.id}/suspension"),
    )

    assert sum(response.is_success for response in responses) == 1
