"""Changes that users make to their own tickets."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import InvalidInputError
from lapel.registrations.confirmation import deliver_ticket
from lapel.registrations.holders import publish_access_change
from lapel.registrations.schemas import TicketTransfer
from lapel.registrations.ticket_access import TicketAccess, lock_ticket, require_self_service
from lapel.registrations.ticket_codes import generate_ticket_code


async def rename_holder(db: AsyncSession, user: User, ticket_id: UUID, name: str) -> TicketAccess:
    access = await lock_ticket(db, user, ticket_id)
    require_self_service(access, access.change_deadline)
    access.ticket.holder_name = name
    return access


async def transfer_ticket(
    db: AsyncSession, user: User, ticket_id: UUID, transfer: TicketTransfer
) -> TicketAccess:
    """Give the seat to another person under a new code, which only that person sees."""
    access = await lock_ticket(db, user, ticket_id, recipient_email=transfer.email)
    ticket = access.ticket
    if transfer.email == user.email:
        raise InvalidInputError("own_address", "Enter the other person’s address.", field="email")
    is_repeated_request = ticket.is_transferred and ticket.holder_email == transfer.email
    if is_repeated_request:
        return access
    require_self_service(access, access.change_deadline)

    await publish_access_change(db, [ticket])
    ticket.ticket_code = generate_ticket_code()
    ticket.holder_name = transfer.name
    ticket.holder_email = transfer.email
    ticket.is_transferred = True
    ticket.is_listed = False
    await deliver_ticket(db, access.registration, ticket, sender=user)
    await publish_access_change(db, [ticket])
    return access
