"""Reconciles the decisions that devices made without the server. The earliest admission wins."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from lapel.checkin.models import Admission, RejectionReason, Scan, ScanResult
from lapel.checkin.verdicts import Verdict, evaluate_ticket
from lapel.registrations.models import Registration, RegistrationStatus, Ticket, TicketStatus


def update_registration_status(registration: Registration) -> None:
    """A paid registration is checked in from the earliest check-in of any of its tickets."""
    if registration.status in (RegistrationStatus.CONFIRMED, RegistrationStatus.CHECKED_IN):
        times = [ticket.checked_in_at for ticket in registration.tickets if ticket.checked_in_at]
        registration.checked_in_at = min(times, default=None)
        registration.status = (
            RegistrationStatus.CHECKED_IN if times else RegistrationStatus.CONFIRMED
        )


@dataclass
class ScanHistory:
    """Every scan of one code at one event. The caller holds the registration's lock."""

    event_id: UUID
    ticket: Ticket | None = None
    scans_by_scan_id: dict[str, Scan] = field(default_factory=dict)

    def find_scans(self, admission: Admission) -> list[Scan]:
        return [scan for scan in self.scans_by_scan_id.values() if scan.admission == admission]

    def is_first_admission(self, scanned_at: datetime) -> bool:
        result, _, checked_in_at = evaluate_ticket(self.ticket, self.event_id, scanned_at)
        is_earlier = checked_in_at is not None and scanned_at < checked_in_at
        return result == ScanResult.CHECKED_IN or is_earlier

    def evaluate_scan(self, scanned_at: datetime, *, is_admitted: bool) -> Verdict:
        if is_admitted and self.is_first_admission(scanned_at):
            return Verdict(ScanResult.CHECKED_IN, checked_in_at=scanned_at)
        verdict = evaluate_ticket(self.ticket, self.event_id, scanned_at)
        if verdict.result == ScanResult.CHECKED_IN:
            return Verdict(ScanResult.INVALID, RejectionReason.NOT_ADMITTED)
        return verdict

    def record_admission(self, scan: Scan) -> None:
        if scan.admission == Admission.UNDONE:
            return
        if self.ticket and self.is_first_admission(scan.scanned_at):
            for later_scan in self.find_scans(Admission.FIRST):
                later_scan.admission = Admission.CONFLICT
            scan.admission = Admission.FIRST
            self.ticket.status = TicketStatus.CHECKED_IN
            self.ticket.checked_in_at = scan.scanned_at
        elif scan.admission == Admission.REFUSED:
            scan.admission = Admission.CONFLICT

    def withdraw_admission(self, scan: Scan) -> None:
        """If `scan` was the check-in, the earliest remaining admission replaces it."""
        if scan.admission == Admission.REFUSED:
            return
        was_first = scan.admission == Admission.FIRST
        scan.admission = Admission.UNDONE
        if was_first and self.ticket and self.ticket.status == TicketStatus.CHECKED_IN:
            self.ticket.status = TicketStatus.CONFIRMED
            self.ticket.checked_in_at = None
            for other_scan in self.find_scans(Admission.CONFLICT):
                self.record_admission(other_scan)
