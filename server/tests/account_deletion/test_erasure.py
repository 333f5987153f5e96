"""Searches every table and the upload directory for what a deleted person left behind."""

import re

import pytest
from sqlalchemy import Text, cast, exists, select

from lapel.files.jobs import delete_scheduled_files
from lapel.metadata import metadata
from lapel.payments.models import Payment
from tests.support.account_history import (
    COLLEAGUE_NOTES,
    MARKER,
    PHONE,
    Person,
    create_account_history,
)
from tests.support.responses import get_item_values, read_json
from tests.support.smtp import get_text

PERSONAL_DATA_PATTERN = f"{MARKER}|{re.escape(PHONE)}"


@pytest.fixture
def list_new_files(settings):
    """Returns a function that lists the files uploaded since the test began."""
    earlier_files = set(settings.upload_directory.rglob("*.*"))
    return lambda: set(settings.upload_directory.rglob("*.*")) - earlier_files


@pytest.fixture
async def person(db, create_client, member, member_client, list_new_files):
    return await create_account_history(db, create_client, Person(member, member_client))


async def find_personal_data(db):
    """Return the name of each column, of any type, in which a value matches the person's data."""
    columns = [column for table in metadata.sorted_tables for column in table.columns]
    conditions = [cast(column, Text).regexp_match(PERSONAL_DATA_PATTERN, "i") for column in columns]
    result = await db.execute(select(*(exists().where(condition) for condition in conditions)))
    return {str(column) for column, is_found in zip(columns, result.one(), strict=True) if is_found}


async def test_history_covers_every_table_that_references_users(db, person):
    columns = [
        foreign_key.parent
        for table in metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id"
    ]

    used_table_names = {
        column.table.name
        for column in columns
        if await db.scalar(select(exists().where(column == person.user.id)))
    }

    assert used_table_names == {column.table.name for column in columns}


async def test_no_column_holds_personal_data(db, person):
    await read_json(person.client.delete("/me?erasesMessages=true"))

    assert await find_personal_data(db) == set()


async def test_sent_messages_and_reports_stay_by_default(db, person):
    await read_json(person.client.delete("/me"))

    assert await find_personal_data(db) == {"messages.body", "reports.details"}


async def test_no_uploaded_file_remains(context, person, list_new_files):
    assert list_new_files()

    await read_json(person.client.delete("/me?erasesMessages=true"))
    await delete_scheduled_files(context)

    assert list_new_files() == set()


async def test_payment_records_stay(db, person):
    await read_json(person.client.delete("/me"))

    amounts = await db.scalars(select(Payment.amount_cents).filter_by(user_id=person.user.id))
    assert sorted(amounts) == [18000, 4 * 24900]


async def test_others_keep_their_notes_under_deleted_user(person, member_client):
    await read_json(person.client.delete("/me"))

    [connection] = (await read_json(member_client.get("/connections")))["items"]
    assert (connection["contact"]["name"], connection["notes"]) == ("Deleted user", COLLEAGUE_NOTES)


async def test_kept_messages_are_from_deleted_user(person, member_client):
    await read_json(person.client.delete("/me"))

    previews = get_item_values(await member_client.get("/conversations"), "lastMessage")
    assert [preview["senderName"] for preview in previews] == ["Deleted user"] * 3


async def test_direct_conversation_marks_its_peer_as_deleted(person, member_client):
    await read_json(person.client.delete("/me"))

    [peer] = get_item_values(await member_client.get("/conversations?type=direct"), "peer")
    assert peer["isDeleted"]


async def test_queued_ticket_still_reaches_its_guest(inbox, person, member):
    await read_json(person.client.delete("/me"))

    texts = map(get_text, await inbox.fetch_messages(member.email))
    assert any("Deleted user transferred a ticket to you." in text for text in texts)
