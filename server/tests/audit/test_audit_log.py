from datetime import timedelta

from lapel.audit.models import AuditCategory, AuditEntry
from lapel.clock import get_current_time
from tests.support.factories import create_user, save_row
from tests.support.responses import get_item_values

URL = "/staff/audit-entries"


async def create_entry(db, **overrides):
    defaults = {"category": AuditCategory.ROLE, "summary": "Granted the staff role"}
    await save_row(db, AuditEntry(**defaults | overrides))


async def test_entries_are_listed_newest_first(db, staff_client):
    await create_entry(db, summary="Older", created_at=get_current_time() - timedelta(days=1))
    await create_entry(db, summary="Newer")

    assert get_item_values(await staff_client.get(URL), "summary") == ["Newer", "Older"]


async def test_entry_names_its_actor_and_subject(member, staff_client):
    await staff_client.put(f"/staff/members/{member.id}/staff-role")

    [entry] = (await staff_client.get(URL)).json()["items"]

    assert (entry["actorName"], entry["subjectName"]) == ("Grace Lindqvist", "Amara Okafor")


async def test_deleted_subject_is_anonymous(db, staff_client):
    user = await create_user(db, name="", email=None, deleted_at=get_current_time())
    await create_entry(db, subject_user_id=user.id)

    assert get_item_values(await staff_client.get(URL), "subjectName") == ["Deleted user"]


async def test_category_filters_entries(db, staff_client):
    await create_entry(db, category=AuditCategory.ROLE)
    await create_entry(db, category=AuditCategory.MONEY)

    response = await staff_client.get(URL, params={"category": "money"})

    assert get_item_values(response, "category") == ["money"]


async def test_audit_log_takes_two_statements(db, staff_user, staff_client, record_statements):
    await create_entry(db, actor_id=staff_user.id)

    with record_statements() as statements:
        await staff_client.get(URL)

    assert len(statements) == 2
