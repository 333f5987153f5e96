"""Route parameters that every domain uses.

Each dependency is `async`, because FastAPI runs a synchronous one in a thread.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.context import AppContext
from lapel.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageRequest


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def open_database_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with context.session_factory() as db:
        yield db
        await db.commit()


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=4000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Context = Annotated[AppContext, Depends(get_context)]
# With the function scope the commit precedes the response, so a failed commit is never a 200.
Database = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
Paging = Annotated[PageRequest, Depends(get_page_request)]
SearchQuery = Annotated[str, Query(max_length=200)]
