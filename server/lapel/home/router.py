from fastapi import APIRouter

from lapel.accounts.dependencies import CurrentUser
from lapel.home import service
from lapel.home.schemas import Home
from lapel.http.dependencies import Database

router = APIRouter(tags=["home"])


# The `events` tag makes every change to an event or a seat refetch Home too.
@router.get("/home", tags=["events"])
async def get_home(db: Database, user: CurrentUser) -> Home:
    return await service.get_home(db, user)
