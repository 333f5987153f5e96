from fastapi import APIRouter
from sqlalchemy import select

from lapel.http.dependencies import Database
from lapel.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class Health(ResponseSchema):
    status: str


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def get_health(db: Database) -> Health:
    await db.execute(select(1))
    return Health(status="ok")
