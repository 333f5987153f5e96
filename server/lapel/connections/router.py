from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query, Response
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.dependencies import CurrentUser
from lapel.accounts.models import User
from lapel.connections import cards, contacts, exports, profiles, service
from lapel.connections.models import Connection
from lapel.connections.responses import build_profile
from lapel.connections.schemas import (
    ConnectionDetail,
    ConnectionRequest,
    ConnectionUpdate,
    ContactOverview,
    UserProfile,
)
from lapel.connections.visibility import can_see_user
from lapel.csv_writing import CSV_MEDIA_TYPE
from lapel.errors import InvalidInputError, NotFoundError
from lapel.events.schemas import EventSummary
from lapel.http.dependencies import Database, Paging, SearchQuery
from lapel.http.downloads import build_download_response
from lapel.messaging.access import shares_conversation
from lapel.organization.service import get_organization
from lapel.pagination import Page

router = APIRouter(tags=["connections"])


async def get_visible_user(db: AsyncSession, viewer: User, user_id: UUID) -> User:
    if await can_see_user(db, viewer, user_id) or await shares_conversation(db, viewer.id, user_id):
        return await profiles.get_active_user(db, user_id)
    raise NotFoundError("profile")


@router.get("/profiles/{user_id}")
async def get_profile(db: Database, user: CurrentUser, user_id: UUID) -> UserProfile:
    return await build_profile(db, user, await get_visible_user(db, user, user_id))


@router.post("/connections", status_code=201, responses={200: {"model": ConnectionDetail}})
async def create_connection(
    db: Database, user: CurrentUser, body: ConnectionRequest, response: Response
) -> ConnectionDetail:
    """Responds with 201 for a new connection, and with 200 for an existing one."""
    if body.card_token:
        contact = await cards.get_card_owner(db, body.card_token)
    elif body.contact_user_id:
        contact = await get_visible_user(db, user, body.contact_user_id)
    else:
        raise InvalidInputError("contact_required", "Scan a card or choose a person.")

    is_created = await service.create_connection(
        db, user, contact, has_card=bool(body.card_token), scanned_at=body.scanned_at
    )
    response.status_code = 201 if is_created else 200
    return await contacts.get_connection(db, user, Connection.contact_user_id == contact.id)


@router.get("/connections")
async def list_connections(
    db: Database,
    user: CurrentUser,
    paging: Paging,
    query: SearchQuery = "",
    tag: Annotated[str | None, Query(max_length=40)] = None,
    event_id: Annotated[UUID | None, Query(alias="eventId")] = None,
) -> Page[ConnectionDetail]:
    return await contacts.list_connections(
        db, user, paging, query=query, tag=tag, event_id=event_id
    )


@router.get("/connections.vcf", include_in_schema=False)
async def export_contacts_vcard(db: Database, user: CurrentUser) -> Response:
    content = exports.serialize_contacts_vcard(await contacts.list_all_connections(db, user))
    return build_download_response(content, exports.VCARD_MEDIA_TYPE, "contacts.vcf")


@router.get("/connections.csv", include_in_schema=False)
async def export_contacts_csv(db: Database, user: CurrentUser) -> Response:
    time_zone = ZoneInfo((await get_organization(db)).timezone)
    connections = await contacts.list_all_connections(db, user)
    content = exports.serialize_contacts_csv(connections, time_zone)
    return build_download_response(content, CSV_MEDIA_TYPE, "contacts.csv")


@router.get("/connections/overview")
async def get_contact_overview(db: Database, user: CurrentUser) -> ContactOverview:
    return await contacts.get_overview(db, user)


@router.get("/me/attended-events")
async def list_attended_events(db: Database, user: CurrentUser) -> list[EventSummary]:
    return await contacts.list_attended_events(db, user)


@router.get("/connections/{connection_id}")
async def get_connection(db: Database, user: CurrentUser, connection_id: UUID) -> ConnectionDetail:
    return await contacts.get_connection(db, user, Connection.id == connection_id)


@router.patch("/connections/{connection_id}")
async def update_connection(
    db: Database, user: CurrentUser, connection_id: UUID, body: ConnectionUpdate
) -> ConnectionDetail:
    await service.update_connection(db, user, connection_id, body)
    return await contacts.get_connection(db, user, Connection.id == connection_id)


@router.delete("/connections/{connection_id}", status_code=204)
async def delete_connection(db: Database, user: CurrentUser, connection_id: UUID) -> None:
    await service.delete_connection(db, user, connection_id)
