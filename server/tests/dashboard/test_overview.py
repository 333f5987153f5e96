from datetime import timedelta

from lapel.clock import get_current_time
from lapel.dashboard.schemas import SetupStep
from lapel.registrations.models import TicketStatus
from tests.support.factories import create_event, create_ticket, update_organization


async def test_member_cannot_read_dashboard(member_client):
    assert (await member_client.get("/staff/dashboard")).status_code == 403


async def test_check_ins_are_counted_against_valid_tickets(db, fetch_dashboard, attendee):
    event = await create_event(db)
    for status in TicketStatus:
        await create_ticket(db, attendee, event, status=status)

    [sales] = (await fetch_dashboard())["events"]

    assert (sales["checkedInCount"], sales["ticketCount"]) == (1, 2)


async def test_upcoming_events_precede_ended_ones(db, fetch_dashboard):
    await create_event(db, title="Ended", starts_at=get_current_time() - timedelta(days=2))
    await create_event(db, title="Upcoming")

    events = (await fetch_dashboard())["events"]

    assert [event["title"] for event in events] == ["Upcoming", "Ended"]


async def test_drafts_and_cancelled_events_are_omitted(db, fetch_dashboard):
    await create_event(db, published=False)
    await create_event(db, cancelled_at=get_current_time())

    assert (await fetch_dashboard())["events"] == []


async def test_new_deployment_has_every_setup_step(fetch_dashboard):
    assert (await fetch_dashboard())["remainingSetupSteps"] == list(SetupStep)


async def test_completed_steps_leave_the_checklist(db, fetch_dashboard, member):
    await update_organization(
        db, name="Guild", support_email="a@example.org", interest_tags=["tax"]
    )
    await create_event(db)

    assert (await fetch_dashboard())["remainingSetupSteps"] == ["payments"]


async def test_dismissed_checklist_is_empty(staff_client, fetch_dashboard):
    await staff_client.delete("/staff/setup-checklist")

    assert (await fetch_dashboard())["remainingSetupSteps"] == []


async def test_dashboard_takes_seven_statements(db, fetch_dashboard, member, record_statements):
    for _ in range(3):
        await create_ticket(db, member)

    with record_statements() as statements:
        await fetch_dashboard()

    assert len(statements) == 7
