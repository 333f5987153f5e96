from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lapel.accounts.dependencies import CurrentUser
from lapel.connections import attendees
from lapel.connections.schemas import AttendeeListing, AttendeeListingUpdate, ListedAttendee
from lapel.http.dependencies import Database, Paging, SearchQuery
from lapel.pagination import Page

router = APIRouter(tags=["connections"])


@router.get("/events/{event_id}/attendees")
async def list_fellow_attendees(
    db: Database,
    user: CurrentUser,
    event_id: UUID,
    paging: Paging,
    query: SearchQuery = "",
    contacts_only: Annotated[bool, Query(alias="contactsOnly")] = False,
) -> Page[ListedAttendee]:
    return await attendees.list_attendees(
        db, user, event_id, paging, query=query, contacts_only=contacts_only
    )


@router.get("/events/{event_id}/attendee-listing")
async def get_attendee_listing(db: Database, user: CurrentUser, event_id: UUID) -> AttendeeListing:
    return await attendees.get_listing(db, user, event_id)


@router.put("/events/{event_id}/attendee-listing", tags=["registrations"])
async def update_attendee_listing(
    db: Database, user: CurrentUser, event_id: UUID, body: AttendeeListingUpdate
) -> AttendeeListing:
    await attendees.set_listing(db, user, event_id, is_listed=body.is_listed)
    return await attendees.get_listing(db, user, event_id)
