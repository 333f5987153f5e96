"""Composes the signed-in user from the accounts and memberships domains."""

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.identity import is_identity_confirmed
from lapel.accounts.models import AuthSession, User
from lapel.accounts.schemas import Account, Role, SignInResponse
from lapel.accounts.sessions import encode_bearer_token
from lapel.memberships.status import has_member_rights


def derive_role(user: User, *, is_member: bool) -> Role:
    if user.is_staff:
        return Role.STAFF
    return Role.MEMBER if is_member else Role.ATTENDEE


async def build_account(db: AsyncSession, auth_session: AuthSession) -> Account:
    user = auth_session.user
    is_member = await has_member_rights(db, user.id)
    return Account.build_from(
        user,
        role=derive_role(user, is_member=is_member),
        is_member=is_member,
        has_password=user.password_hash is not None,
        has_accepted_terms=user.terms_accepted_at is not None,
        session_id=auth_session.id,
        is_identity_confirmed=is_identity_confirmed(auth_session),
    )


async def build_sign_in_response(
    db: AsyncSession, secret_key: str, auth_session: AuthSession
) -> SignInResponse:
    return SignInResponse(
        token=encode_bearer_token(secret_key, auth_session.id),
        user=await build_account(db, auth_session),
    )
