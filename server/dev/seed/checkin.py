from datetime import datetime, timedelta
from uuid import uuid4

from dev.seed.context import SeedContext
from lapel.checkin.models import Admission, Scan, ScanResult
from lapel.registrations.models import Ticket

# The event and holder of the one ticket that two offline devices both admitted.
DUPLICATE_ADMISSION = ("Tax Update Briefing", "Elena Petrova")


def add_scan(seed: SeedContext, ticket: Ticket, scanned_at: datetime, admission: Admission) -> None:
    seed.db.add(
        Scan(
            event_id=ticket.event_id,
            ticket_code=ticket.ticket_code,
            scan_id=uuid4().hex,
            staff_user_id=seed.users["Grace Lindqvist"].id,
            scanned_at=scanned_at,
            admission=admission,
            result=ScanResult.CHECKED_IN,
            checked_in_at=scanned_at,
        )
    )


async def seed_scans(seed: SeedContext) -> None:
    for registration in seed.registrations:
        for ticket in registration.tickets:
            if ticket.checked_in_at is None:
                continue
            add_scan(seed, ticket, ticket.checked_in_at, Admission.FIRST)
            if (registration.event.title, ticket.holder_name) == DUPLICATE_ADMISSION:
                scanned_at = ticket.checked_in_at + timedelta(minutes=14)
                add_scan(seed, ticket, scanned_at, Admission.CONFLICT)
