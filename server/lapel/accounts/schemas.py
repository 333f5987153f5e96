from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field

from lapel.accounts.models import ChallengePurpose, NotificationCategory
from lapel.files.urls import build_image_url, build_thumbnail_url
from lapel.schemas import EmailAddress, Name, RequestSchema, ResponseSchema, ShortText, TagList

Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=256)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]
LinkToken = Annotated[str, Field(max_length=200)]
VerificationCode = Annotated[str, Field(max_length=20)]


class Role(StrEnum):
    ATTENDEE = "attendee"
    MEMBER = "member"
    STAFF = "staff"


class PersonSummary(ResponseSchema):
    """What any user may see of another user whom they can see at all."""

    id: UUID
    name: str
    title: str | None
    company: str | None
    photo_image_id: UUID | None = Field(exclude=True)

    @computed_field
    def photo_url(self) -> str | None:
        return build_image_url(self.photo_image_id)

    @computed_field
    def thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.photo_image_id)


class Account(PersonSummary):
    """The signed-in user."""

    email: str
    is_email_verified: bool
    pending_email: str | None
    has_password: bool
    has_accepted_terms: bool
    needs_profile_setup: bool
    needs_sign_up_review: bool = Field(description="Ask the user whether they signed up, first.")
    bio: str | None
    phone: str | None
    interests: list[str]
    directory_visible: bool
    shares_contact_details: bool
    muted_categories: list[NotificationCategory]
    role: Role
    is_member: bool
    created_at: datetime
    session_id: UUID
    is_identity_confirmed: bool = Field(description="An `IdentityProof` may currently be empty.")


class SignInResponse(ResponseSchema):
    token: str
    user: Account


class SignUpRequest(RequestSchema):
    email: EmailAddress
    password: NewPassword
    accepts_terms: bool = False


class StaffAccountRequest(RequestSchema):
    email: EmailAddress
    name: Name
    password: NewPassword


class SignInRequest(RequestSchema):
    email: EmailAddress
    password: Password


class SignOutRequest(RequestSchema):
    session_id: UUID | None = None


class LinkRequest(RequestSchema):
    email: EmailAddress
    resets_password: bool = False


class LinkPreviewRequest(RequestSchema):
    token: LinkToken


class LinkPreview(ResponseSchema):
    email: str
    purpose: ChallengePurpose


class ChallengeAnswer(RequestSchema):
    """Either the `token` of a mailed link, or `email` with the mail's `verificationCode`."""

    token: LinkToken | None = None
    email: EmailAddress | None = None
    verification_code: VerificationCode | None = None


class IdentityProof(RequestSchema):
    """Either the password, or a code from `POST /me/confirmation-code`."""

    current_password: Password | None = None
    verification_code: VerificationCode | None = None


class PasswordChange(IdentityProof):
    new_password: NewPassword


class EmailChange(IdentityProof):
    email: EmailAddress


class NotificationPreference(RequestSchema):
    is_enabled: bool


class ProfileUpdate(RequestSchema):
    """An omitted field keeps its value."""

    name: Name
    title: ShortText | None = None
    company: ShortText | None = None
    bio: Annotated[str, Field(max_length=500)] | None = None
    phone: Annotated[str, Field(max_length=40)] | None = None
    interests: TagList = Field(default_factory=list)
    directory_visible: bool = False
    shares_contact_details: bool = False
    accepts_terms: bool = False
