from datetime import timedelta

import pytest

from lapel.accounts.models import Block
from lapel.clock import get_current_time
from lapel.connections import directory
from tests.support.factories import create_membership, create_user, save_row
from tests.support.responses import get_item_values


@pytest.fixture(params=[1, directory.SCAN_ROW_COUNT], ids=["index_lookup", "name_scan"])
def each_search_strategy(request, monkeypatch):
    monkeypatch.setattr(directory, "SCAN_ROW_COUNT", request.param)


def get_past_date(day_count):
    return get_current_time().date() - timedelta(days=day_count)


async def search_names(client, **params):
    return get_item_values(await client.get("/directory", params=params), "name")


async def read_all_pages(client, **params):
    names, cursor = [], ""
    while cursor is not None:
        response = await client.get("/directory", params={**params, "limit": 2, "cursor": cursor})
        names += get_item_values(response, "name")
        cursor = response.json()["nextCursor"]
    return names


async def test_non_member_cannot_browse(attendee_client):
    response = await attendee_client.get("/directory")

    assert (response.status_code, response.json()["code"]) == (403, "membership_required")


async def test_staff_browse_without_membership(listed_member, staff_client):
    assert await search_names(staff_client) == [listed_member.name]


@pytest.mark.parametrize(("days_since_expiry", "status_code"), [(30, 200), (31, 403)])
async def test_browsing_ends_with_grace_period(
    db, attendee, attendee_client, days_since_expiry, status_code
):
    await create_membership(db, attendee, expiry_date=get_past_date(days_since_expiry))

    response = await attendee_client.get("/directory")

    assert response.status_code == status_code


@pytest.mark.parametrize(("days_since_expiry", "is_listed"), [(30, True), (31, False)])
async def test_listing_ends_with_grace_period(db, member_client, days_since_expiry, is_listed):
    user = await create_user(db, directory_visible=True)
    await create_membership(db, user, expiry_date=get_past_date(days_since_expiry))

    assert (user.name in await search_names(member_client)) == is_listed


async def test_member_is_hidden_by_default(member, staff_client):
    assert await search_names(staff_client) == []


async def test_visible_non_member_is_not_listed(db, member_client):
    await create_user(db, directory_visible=True)

    assert await search_names(member_client) == []


async def test_suspended_member_is_not_listed(create_listed_member, member_client):
    await create_listed_member(suspended_at=get_current_time())

    assert await search_names(member_client) == []


async def test_blocker_is_hidden_from_blocked_user(db, listed_member, member, member_client):
    await save_row(db, Block(blocker_id=listed_member.id, blocked_id=member.id))

    assert await search_names(member_client) == []


async def test_entry_has_no_contact_details(listed_member, member_client):
    response = await member_client.get("/directory")

    assert response.json()["items"][0].keys().isdisjoint({"email", "phone", "cardToken"})


@pytest.mark.parametrize(
    "query", ["s", "SIOBHÁN", "siobhan", "o'bri", "obrien", "larch", "aud", "o’brien larch", "田"]
)
@pytest.mark.usefixtures("each_search_strategy")
async def test_query_matches_name_company_and_interest(create_listed_member, member_client, query):
    name = "Siobhán O’Brien"
    for _ in range(3):
        await create_listed_member(name=name, company="Larch & 田中", interests=["audit"])
    await create_listed_member(name="Tomás Reyes")

    assert await read_all_pages(member_client, query=query) == [name] * 3


@pytest.mark.parametrize("query", ["%", "':*", "\\", "x | reyes", "example.org"])
@pytest.mark.usefixtures("each_search_strategy")
async def test_operators_and_addresses_match_nothing(listed_member, member_client, query):
    assert await search_names(member_client, query=query) == []


@pytest.mark.parametrize("parameter_name", ["query", "interest", "cursor"])
async def test_null_character_is_refused(member_client, parameter_name):
    response = await member_client.get("/directory", params={parameter_name: "a\x00"})

    assert response.status_code == 422


@pytest.mark.usefixtures("each_search_strategy")
async def test_interest_filter_is_exact(create_listed_member, member_client):
    for name in ["Ada", "Ben", "Cy"]:
        await create_listed_member(name=name, interests=["tax"])
    await create_listed_member(name="Al", interests=["tax law"])

    assert await read_all_pages(member_client, interest="Tax") == ["Ada", "Ben", "Cy"]


@pytest.mark.usefixtures("each_search_strategy")
async def test_interest_filter_narrows_query(create_listed_member, member_client):
    await create_listed_member(name="Ada", interests=["tax"])
    await create_listed_member(name="Adam", interests=["risk"])

    assert await search_names(member_client, query="ada", interest="risk") == ["Adam"]


@pytest.mark.usefixtures("each_search_strategy")
async def test_first_name_and_surname_matches_are_merged(create_listed_member, member_client):
    matching_names = ["Ada James", "James Bell", "James James", "Jameson Cole", "Zoe James"]
    for name in ["Aaron Bell", "Jane Bell", *matching_names]:
        await create_listed_member(name=name)

    assert await read_all_pages(member_client, query="Jämes ") == matching_names


async def test_pages_are_ordered_without_case_or_accents(create_listed_member, member_client):
    for name in ["Zoe", "Émile", "ben", "Ada", "Ada"]:
        await create_listed_member(name=name)

    assert await read_all_pages(member_client) == ["Ada", "Ada", "ben", "Émile", "Zoe"]


@pytest.mark.parametrize(("limit", "statement_count"), [(2, 3), (20, 4)])
async def test_full_page_skips_index_lookup(
    create_listed_member, member_client, record_statements, limit, statement_count
):
    for _ in range(3):
        await create_listed_member()

    with record_statements() as statements:
        await search_names(member_client, query="re", limit=limit)

    assert len(statements) == statement_count
