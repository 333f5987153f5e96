"""Deletes an account. Its `User` row stays, without a profile, for messages and payments."""

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.challenges import delete_challenges
from lapel.accounts.credentials import clear_credentials
from lapel.accounts.models import DELETED_USER_NAME, Block, User
from lapel.accounts.service import find_user_by_email, replace_photo
from lapel.accounts.staff_accounts import require_not_last_staff
from lapel.assignments.service import claim_assignments, require_verified_assignments
from lapel.checkout.withdrawal import withdraw_user
from lapel.clock import get_current_time
from lapel.connections.models import Connection
from lapel.events.models import SessionStar
from lapel.mail.models import OutgoingMail
from lapel.memberships.terms import end_membership
from lapel.messaging.digests import delete_queued_digests
from lapel.messaging.erasure import anonymize_user_messages
from lapel.moderation.models import Report
from lapel.notifications.models import Notification
from lapel.registrations.notices import anonymize_queued_ticket_mail

# The rows that one of these columns assigns to a user concern nobody else.
OWNER_COLUMNS = [Block.blocker_id, Connection.owner_id, Notification.user_id, SessionStar.user_id]


async def delete_queued_mail(db: AsyncSession, user: User) -> None:
    """Any address can be a `pending_email`, so only its challenges are deleted."""
    is_challenge = OutgoingMail.template_name.startswith("challenges/")
    has_own_address = OutgoingMail.recipient == user.email
    has_pending_address = OutgoingMail.recipient == user.pending_email
    await db.execute(
        delete(OutgoingMail).where(has_own_address | (has_pending_address & is_challenge))
    )


async def clear_report_details(db: AsyncSession, user: User, *, erases_messages: bool) -> None:
    """Clear what others wrote about `user`. What `user` wrote to staff counts as a message."""
    is_cleared = Report.reported_user_id == user.id
    if erases_messages:
        is_cleared |= Report.reporter_id == user.id
    await db.execute(update(Report).where(is_cleared).values(details=""))


def clear_profile(user: User) -> None:
    user.name = DELETED_USER_NAME
    user.email = user.title = user.company = user.bio = user.phone = None
    user.withheld_sharing = None
    user.interests = []
    user.muted_categories = []
    user.directory_visible = user.shares_contact_details = False
    user.has_staff_role = user.is_email_verified = False
    user.deleted_at = get_current_time()


async def erase_user(db: AsyncSession, user: User, *, erases_messages: bool) -> None:
    """Erase the profile, credentials and activity of the locked `user`, but not their purchases."""
    await clear_report_details(db, user, erases_messages=erases_messages)
    await anonymize_user_messages(db, user.id, erases_messages=erases_messages)
    await delete_queued_digests(db, user.id)
    for column in OWNER_COLUMNS:
        await db.execute(delete(column.class_).where(column == user.id))
    await replace_photo(db, user, None)
    await clear_credentials(db, user)
    clear_profile(user)


async def prepare_deletion(db: AsyncSession, user: User) -> None:
    """Delete the challenges of `user`, then lock and reload it. Raise for the last staff user."""
    # Challenges before the user is the lock order of `sign_in_with_challenge`.
    for email in filter(None, [user.email, user.pending_email]):
        await delete_challenges(db, email)
    await require_not_last_staff(db, user.id)
    await db.refresh(user, with_for_update={"key_share": True})


async def delete_account(db: AsyncSession, user: User, *, erases_messages: bool) -> None:
    await prepare_deletion(db, user)
    if user.deleted_at:
        return
    await require_verified_assignments(db, user)

    await withdraw_user(db, user)
    await end_membership(db, user.id)
    await anonymize_queued_ticket_mail(db, user)
    await delete_queued_mail(db, user)
    await erase_user(db, user, erases_messages=erases_messages)


async def delete_account_by_email(db: AsyncSession, email: str, *, erases_messages: bool) -> None:
    """Delete the account of `email`, if it has one. The caller has proved control of `email`."""
    user = await find_user_by_email(db, email)
    if user is None:
        return
    # `claim_assignments` would otherwise lock `user` ahead of the challenges and the staff.
    await prepare_deletion(db, user)
    # The address may have left the account during the wait for the lock.
    if user.email == email:
        await claim_assignments(db, user)
        await delete_account(db, user, erases_messages=erases_messages)
