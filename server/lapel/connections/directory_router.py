from typing import Annotated

from fastapi import APIRouter, Query

from lapel.accounts.dependencies import CurrentUser
from lapel.connections import directory
from lapel.connections.schemas import DirectoryEntry
from lapel.http.dependencies import Database, Paging, SearchQuery
from lapel.pagination import Page

router = APIRouter(tags=["directory"])


@router.get("/directory")
async def search_directory(
    db: Database,
    user: CurrentUser,
    paging: Paging,
    query: SearchQuery = "",
    interest: Annotated[str | None, Query(max_length=40)] = None,
) -> Page[DirectoryEntry]:
    return await directory.search_directory(db, user, paging, query, interest)
