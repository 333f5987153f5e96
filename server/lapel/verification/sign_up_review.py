"""Asks the owner of an address whether they were the one who signed up with it.

After a first verification on another device, only they know. Deleting what the account has would
harm an owner with two phones, and keeping it would leave a stranger's other accounts in its
contacts and conversations.
"""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.account_deletion.service import erase_user
from lapel.accounts.models import AuthSession, User, WithheldSharing
from lapel.accounts.service import generate_public_token
from lapel.accounts.sessions import create_session, lock_session_user
from lapel.audit.models import AuditEntry
from lapel.checkout.withdrawal import lock_purchases
from lapel.connections.models import Connection
from lapel.database import match_ids
from lapel.errors import InvalidInputError
from lapel.memberships.models import Membership, MembershipTerm
from lapel.payments.models import Payment
from lapel.registrations.models import Registration, Ticket, WaitlistEntry

# What follows the address to its new account, in lock order.
TRANSFERRED_COLUMNS = [
    Membership.user_id,
    MembershipTerm.user_id,
    Registration.user_id,
    Ticket.holder_user_id,
    Payment.user_id,
    WaitlistEntry.user_id,
    AuditEntry.subject_user_id,
]


async def start_sign_up_review(db: AsyncSession, user: User) -> None:
    """Stop what `user` shares until its owner answers, and replace its membership card's link."""
    connection_ids = await db.scalars(
        update(Connection)
        .where(Connection.contact_user_id == user.id, Connection.has_card)
        .values(has_card=False)
        .returning(Connection.id)
    )
    user.withheld_sharing = WithheldSharing(
        card_connection_ids=list(map(str, connection_ids)),
        directory_visible=user.directory_visible,
        shares_contact_details=user.shares_contact_details,
    )
    user.directory_visible = user.shares_contact_details = False
    await db.execute(
        update(Membership)
        .where(Membership.user_id == user.id)
        .values(verification_token=generate_public_token())
    )


async def confirm_sign_up(db: AsyncSession, auth_session: AuthSession) -> None:
    """Restore what `start_sign_up_review` withheld. A repeated call changes nothing."""
    user = await lock_session_user(db, auth_session)
    if sharing := user.withheld_sharing:
        user.withheld_sharing = None
        user.directory_visible = sharing["directory_visible"]
        user.shares_contact_details = sharing["shares_contact_details"]
        is_withheld = match_ids(Connection.id, map(UUID, sharing["card_connection_ids"]))
        await db.execute(update(Connection).where(is_withheld).values(has_card=True))


async def transfer_purchases(db: AsyncSession, previous_user: User, new_user: User) -> None:
    for column in TRANSFERRED_COLUMNS:
        await db.execute(
            update(column.class_).where(column == previous_user.id).values({column: new_user.id})
        )
    await db.execute(
        update(Ticket).where(Ticket.holder_user_id == new_user.id).values(is_listed=False)
    )


async def reject_sign_up(db: AsyncSession, auth_session: AuthSession) -> AuthSession:
    """Erase the account, and return a session of a new one with its address and purchases.

    The new user id is what detaches every contact, conversation, block and message.
    """
    previous_user = await lock_session_user(db, auth_session)
    if not previous_user.needs_sign_up_review:
        raise InvalidInputError("sign_up_confirmed", "You’ve already confirmed this account.")
    # Must precede `erase_user`, whose change of `email` blocks inserts that reference the user.
    await lock_purchases(db, previous_user)

    new_user = User(
        email=previous_user.email,
        password_hash=previous_user.password_hash,
        has_staff_role=previous_user.has_staff_role,
        is_email_verified=True,
        is_claimed=True,
        needs_profile_setup=True,
    )
    await erase_user(db, previous_user, erases_messages=False)
    # The unique address must be released before it is inserted again.
    await db.flush()
    new_session = await create_session(db, new_user)
    new_session.link_verified_at = auth_session.link_verified_at
    await transfer_purchases(db, previous_user, new_user)
    return new_session
