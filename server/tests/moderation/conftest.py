import pytest

from lapel.moderation.models import Report, ReportReason
from tests.support.factories import create_user, save_row
from tests.support.messaging_factories import create_direct_conversation, create_message


@pytest.fixture
async def sender(db):
    return await create_user(db, name="Victor Hale")


@pytest.fixture
async def conversation_id(db, sender, member):
    return await create_direct_conversation(db, sender, member)


@pytest.fixture
async def message_id(db, conversation_id, sender):
    return await create_message(db, conversation_id, sender, "Buy my course")


@pytest.fixture
def create_report(db, member, sender, message_id):
    async def create_report(**overrides):
        defaults = {
            "reporter_id": member.id,
            "reported_user_id": sender.id,
            "message_id": message_id,
            "reason": ReportReason.SPAM,
        }
        return await save_row(db, Report(**defaults | overrides))

    return create_report


@pytest.fixture
async def report(create_report):
    return await create_report()


@pytest.fixture
def resolve_report(staff_client):
    return lambda report, resolution: staff_client.post(
        f"/staff/reports/{report.id}/resolution", json={"resolution": resolution}
    )
