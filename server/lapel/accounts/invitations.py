import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.challenges import hash_token
from lapel.accounts.models import ChallengePurpose, EmailChallenge, User
from lapel.accounts.service import get_email
from lapel.clock import get_current_time
from lapel.mail.service import enqueue_mail
from lapel.organization.service import get_organization

# The recipient did not request this mail, and may not read it within a sign-in link's lifetime.
INVITATION_LIFETIME = timedelta(days=7)


async def send_invitation(db: AsyncSession, user: User) -> None:
    """Mail `user`, whom staff added or imported, a one-time link that claims the account."""
    email = get_email(user)
    organization = await get_organization(db)
    token = secrets.token_urlsafe()
    db.add(
        EmailChallenge(
            email=email,
            purpose=ChallengePurpose.INVITATION,
            token_hash=hash_token(token),
            expires_at=get_current_time() + INVITATION_LIFETIME,
        )
    )
    enqueue_mail(
        db,
        recipient=email,
        subject=f"Your {organization.name} account is ready",
        template_name="invitation",
        variables={"name": user.name, "email": email, "token": token},
        lifetime=INVITATION_LIFETIME,
    )


async def delete_invitations(db: AsyncSession, email: str) -> None:
    # A locked row is being consumed by a parallel sign-in, and waiting for it would deadlock.
    invitation_ids = (
        select(EmailChallenge.id)
        .where(EmailChallenge.email == email, EmailChallenge.purpose == ChallengePurpose.INVITATION)
        .with_for_update(skip_locked=True)
    )
    await db.execute(delete(EmailChallenge).where(EmailChallenge.id.in_(invitation_ids)))
