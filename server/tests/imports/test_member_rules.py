import asyncio
import io
from datetime import date, timedelta

import pytest
from sqlalchemy import func, select

from lapel.accounts.service import find_user_by_email
from lapel.audit.models import AuditEntry
from lapel.clock import get_current_time
from lapel.imports.members import service
from lapel.imports.schemas import ImportOptions
from lapel.mail.models import OutgoingMail
from lapel.memberships.models import MembershipTier
from lapel.memberships.reminders import SELECT_DUE_BATCH
from lapel.memberships.service import lock_membership
from tests.support.checkout import post_registration, wait_until_blocked
from tests.support.factories import create_membership, create_ticket_type, create_tier, create_user
from tests.support.imports import (
    EMAIL,
    MEMBER_ROW,
    create_member_file,
    fetch_member,
    get_counts,
    import_members,
    post_members,
)


@pytest.fixture
async def user(db):
    return await create_user(db, email=EMAIL, name="Zoe B.")


async def test_only_staff_can_import(member_client):
    assert (await post_members(member_client, create_member_file())).status_code == 403


async def test_imported_person_is_hidden_unclaimed_and_not_staff(db, staff_client):
    await import_members(staff_client, {"role": "staff", "directoryVisible": "true"})

    user = await find_user_by_email(db, EMAIL)
    assert not any([user.directory_visible, user.is_claimed, user.has_staff_role])


async def test_import_sends_no_mail(db, staff_client):
    await import_members(staff_client)

    assert await db.scalar(select(func.count()).select_from(OutgoingMail)) == 0


async def test_extended_expiry_makes_no_past_reminder_due(db, staff_client, user):
    now = get_current_time()
    year_ago = now - timedelta(days=365)
    await create_membership(db, user, expiry_date=year_ago.date(), reminder_checkpoint_at=year_ago)

    await import_members(staff_client, {"expiryDate": now.date() + timedelta(days=20)})

    assert (await db.execute(SELECT_DUE_BATCH)).all() == []


@pytest.mark.parametrize("has_pending_membership", [False, True])
async def test_membership_needs_a_verified_address(
    db, staff_client, create_client, has_pending_membership
):
    user = await create_user(db, email=EMAIL, is_email_verified=False)
    if has_pending_membership:
        await create_membership(db, user, is_pending=True, expiry_date=None)

    await import_members(staff_client)

    account = (await (await create_client(user)).get("/me")).json()
    assert (await fetch_member(staff_client))["status"] == "active"
    assert account["role"] == "attendee"


async def test_dry_run_reports_the_same_and_saves_nothing(staff_client):
    preview = await import_members(staff_client, {}, {"email": ""}, dryRun=True)

    assert await import_members(staff_client, {}, {"email": ""}) == preview


async def test_repeated_import_changes_nothing(staff_client):
    await import_members(staff_client)

    assert get_counts(await import_members(staff_client)) == (0, 0, 1)


async def test_revised_row_updates_an_unclaimed_member(staff_client):
    changes = {"company": "Nordbank", "tier": "Patron", "expiryDate": "2042-04-30"}
    await import_members(staff_client)

    report = await import_members(staff_client, changes)

    assert get_counts(report) == (0, 1, 0)
    assert (await fetch_member(staff_client)).items() >= changes.items()


@pytest.mark.parametrize("column_name", sorted(MEMBER_ROW.keys() - {"email"}))
async def test_empty_cell_erases_nothing(staff_client, column_name):
    await import_members(staff_client)

    await import_members(staff_client, {column_name: ""})

    assert (await fetch_member(staff_client)).items() >= MEMBER_ROW.items()


async def test_first_name_alone_does_not_replace_a_full_name(staff_client):
    await import_members(staff_client)

    await import_members(staff_client, {"name": "", "First name": "Zoë"})

    assert (await fetch_member(staff_client))["name"] == MEMBER_ROW["name"]


async def test_claimed_profile_is_kept_and_gains_the_membership(staff_client, user):
    await import_members(staff_client)

    member = await fetch_member(staff_client)
    assert (member["name"], member["company"], member["tier"]) == ("Zoe B.", "", "Fellow")


@pytest.mark.parametrize(
    ("expiry_date", "expected_text"), [(date(2045, 1, 1), "2045-01-01"), (None, "Never")]
)
async def test_earlier_expiry_changes_neither_expiry_nor_tier(
    db, staff_client, user, expiry_date, expected_text
):
    await create_membership(db, user, await create_tier(db, name="Patron"), expiry_date=expiry_date)

    await import_members(staff_client)

    member = await fetch_member(staff_client)
    assert (member["expiryDate"], member["tier"]) == (expected_text, "Patron")


@pytest.mark.parametrize(
    "values", [{"expiryDate": "NEVER"}, {"expiryDate": "", "tier": "Lifetime"}]
)
async def test_lifetime_membership_is_recognized(staff_client, values):
    await import_members(staff_client, values)

    assert (await fetch_member(staff_client))["expiryDate"] == "Never"


@pytest.mark.parametrize("status", ["Suspended", "Pending - New", "DECEASED", "archive"])
async def test_non_member_status_gives_no_membership(staff_client, status):
    await import_members(staff_client, {"status": status})

    assert (await fetch_member(staff_client))["tier"] == ""


async def test_membership_row_is_preferred_to_an_archived_duplicate(staff_client):
    await import_members(staff_client, {"status": "archive"}, {"status": "active"})

    assert (await fetch_member(staff_client))["status"] == "active"


async def test_unknown_tier_is_created_without_a_price(db, staff_client):
    await import_members(staff_client)

    tier = (await db.scalars(select(MembershipTier))).one()
    assert (tier.name, tier.price_cents) == ("Fellow", None)


async def test_tier_is_matched_in_any_letter_case(db, staff_client):
    await create_tier(db, name="FELLOW")

    await import_members(staff_client)

    assert (await fetch_member(staff_client))["tier"] == "FELLOW"


async def test_missing_number_is_allocated_above_those_in_the_file(staff_client):
    await import_members(staff_client, {"memberNumber": ""}, {"email": "ann@example.org"})

    assert (await fetch_member(staff_client))["memberNumber"] == "000413"


async def test_number_of_a_stored_member_is_a_row_error(db, staff_client, attendee):
    await create_membership(db, attendee, member_number="00412")

    report = await import_members(staff_client)

    assert attendee.email in report["rowErrors"][0]["message"]


async def test_import_writes_one_audit_entry(db, staff_client, staff_user):
    await import_members(staff_client, {}, {"email": "ann@example.org", "memberNumber": "2"})

    entry = (await db.scalars(select(AuditEntry))).one()
    assert entry.actor_id == staff_user.id
    assert entry.summary == "Imported members: 2 new, 0 updated, 0 unchanged, 0 skipped"


async def test_import_waits_for_another_import(db, staff_client):
    source = io.BytesIO(create_member_file())
    await service.import_members(db, source, ImportOptions(), actor_id=None)

    second_import = asyncio.create_task(import_members(staff_client))
    await wait_until_blocked(db)
    await db.commit()

    assert get_counts(await second_import) == (0, 0, 1)


async def test_import_does_not_undo_a_concurrent_renewal(db, staff_client, user):
    await create_membership(db, user)
    membership = await lock_membership(db, user.id)
    membership.expiry_date = date(2045, 1, 1)

    pending_import = asyncio.create_task(import_members(staff_client))
    await wait_until_blocked(db)
    await db.commit()
    await pending_import

    assert (await fetch_member(staff_client))["expiryDate"] == "2045-01-01"


async def test_member_can_register_during_an_import(create_client, db, user):
    client, ticket_type = await create_client(user), await create_ticket_type(db)
    source = io.BytesIO(create_member_file())
    await service.import_members(db, source, ImportOptions(), actor_id=None)

    response = await post_registration(client, ticket_type)

    assert response.status_code == 201


async def test_conflict_while_saving_rolls_back_every_row(db, staff_client, attendee, monkeypatch):
    save_plan = service.save_plan

    async def save_plan_after_conflicting_change(*arguments):
        await create_membership(db, attendee, member_number="00412")
        await save_plan(*arguments)

    monkeypatch.setattr(service, "save_plan", save_plan_after_conflicting_change)

    response = await post_members(staff_client, create_member_file())

    assert response.json()["code"] == "import_conflict"
    assert await fetch_member(staff_client) is None


async def test_no_connection_is_held_while_the_file_is_parsed(context, staff_client, monkeypatch):
    parse_member_file = service.parse_member_file
    connection_counts = []

    def count_connections_and_parse(*arguments):
        connection_counts.append(context.engine.pool.checkedout())
        return parse_member_file(*arguments)

    monkeypatch.setattr(service, "parse_member_file", count_connections_and_parse)

    await import_members(staff_client)

    assert connection_counts == [0]


async def test_statement_count_does_not_grow_with_the_rows(staff_client, record_statements):
    rows = [{"email": f"member{index}@example.org", "memberNumber": ""} for index in range(200)]

    with record_statements() as statements:
        await import_members(staff_client, *rows)

    assert len(statements) <= 15
