"""Synchronizes queued scans, in a number of statements that is independent of the batch size."""

from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.checkin.models import Admission, Scan
from lapel.checkin.scan_history import ScanHistory, update_registration_status
from lapel.checkin.schemas import QueuedScan, ScanBatch, ScanBatchResponse
from lapel.checkin.verdicts import SELECT_SCANNED_TICKETS, build_response
from lapel.clock import get_current_time
from lapel.events.service import get_event
from lapel.registrations.locking import lock_registrations
from lapel.registrations.models import Registration, Ticket


def match_codes(column: SQLColumnExpression[str], batch: ScanBatch) -> ColumnElement[bool]:
    return column == any_(literal([scan.ticket_code for scan in batch.scans], ARRAY(Text)))


async def load_histories(db: AsyncSession, batch: ScanBatch) -> dict[str, ScanHistory]:
    histories = {scan.ticket_code: ScanHistory(batch.event_id) for scan in batch.scans}
    for ticket in await db.scalars(select(Ticket).where(match_codes(Ticket.ticket_code, batch))):
        histories[ticket.ticket_code].ticket = ticket
    stored_scans = await db.scalars(
        select(Scan).where(Scan.event_id == batch.event_id, match_codes(Scan.ticket_code, batch))
    )
    for scan in stored_scans:
        histories[scan.ticket_code].scans_by_scan_id[scan.scan_id] = scan
    return histories


def count_conflicts(histories: Iterable[ScanHistory]) -> int:
    return sum(len(history.find_scans(Admission.CONFLICT)) for history in histories)


def apply_queued_scan(history: ScanHistory, queued_scan: QueuedScan, staff_user_id: UUID) -> Scan:
    scanned_at = min(queued_scan.scanned_at, get_current_time())
    if queued_scan.scan_id not in history.scans_by_scan_id:
        verdict = history.evaluate_scan(scanned_at, is_admitted=queued_scan.is_admitted)
        history.scans_by_scan_id[queued_scan.scan_id] = Scan(
            id=uuid4(),
            event_id=history.event_id,
            ticket_code=queued_scan.ticket_code,
            scan_id=queued_scan.scan_id,
            staff_user_id=staff_user_id,
            scanned_at=scanned_at,
            admission=Admission.REFUSED,
            **verdict._asdict(),
        )
    scan = history.scans_by_scan_id[queued_scan.scan_id]
    # A request that timed out on the device was stored with the time of its arrival.
    scan.scanned_at = min(scan.scanned_at, scanned_at)
    if queued_scan.is_admitted:
        history.record_admission(scan)
    else:
        history.withdraw_admission(scan)
    return scan


async def insert_new_scans(db: AsyncSession, scans: Iterable[Scan]) -> None:
    rows = [
        {column.key: getattr(scan, column.key) for column in Scan.__table__.columns}
        for scan in scans
        if scan not in db
    ]
    if rows:
        # No lock covers an unknown code, so a concurrent retry may have stored its scan.
        statement = insert(Scan).on_conflict_do_nothing().execution_options(render_nulls=True)
        await db.execute(statement, rows)


async def synchronize_scans(
    db: AsyncSession, staff_user: User, batch: ScanBatch
) -> ScanBatchResponse:
    event = await get_event(db, staff_user, batch.event_id)
    is_scanned = match_codes(Ticket.ticket_code, batch)
    registration_ids = select(Ticket.registration_id).where(is_scanned, Ticket.event_id == event.id)
    registrations = await lock_registrations(db, Registration.id.in_(registration_ids))
    histories = await load_histories(db, batch)
    previous_conflict_count = count_conflicts(histories.values())

    scans = [
        apply_queued_scan(histories[queued_scan.ticket_code], queued_scan, staff_user.id)
        for queued_scan in batch.scans
    ]
    for registration in registrations:
        update_registration_status(registration)
    await insert_new_scans(db, scans)

    tickets = await db.execute(SELECT_SCANNED_TICKETS.where(is_scanned))
    tickets_by_code = {ticket.ticket_code: ticket for ticket in tickets}
    return ScanBatchResponse(
        results=[build_response(scan, tickets_by_code.get(scan.ticket_code)) for scan in scans],
        new_conflict_count=max(count_conflicts(histories.values()) - previous_conflict_count, 0),
    )
