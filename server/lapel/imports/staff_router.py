import asyncio
from collections.abc import Awaitable
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import JSONResponse
from pydantic import Field, Json
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.dependencies import StaffUser
from lapel.http.dependencies import Database
from lapel.http.error_handlers import ErrorResponse
from lapel.imports.agenda.service import import_agenda
from lapel.imports.errors import OptionRequiredError
from lapel.imports.members.service import import_members
from lapel.imports.schemas import ImportLayout, ImportOptions, ImportReport


class ImportForm(ImportOptions):
    file: UploadFile
    column_mapping: Json[dict[str, str]] = Field(
        default="{}",
        validate_default=True,
        description="Column names by field name. An empty name leaves the field out.",
    )

    def get_options(self) -> ImportOptions:
        """Return the form without `file`, which cannot be passed to a subprocess."""
        return ImportOptions.model_validate(dict(self))


class ImportErrorResponse(ErrorResponse):
    layout: ImportLayout | None = Field(
        default=None, description="Present for `column_required` and `date_order_required`."
    )


ImportBody = Annotated[ImportForm, Form(media_type="multipart/form-data")]

router = APIRouter(prefix="/staff", responses={422: {"model": ImportErrorResponse}})
# One import at a time bounds a worker's memory, and leaves its connections to other requests.
import_lock = asyncio.Lock()


async def run_import(
    db: AsyncSession, operation: Awaitable[ImportReport]
) -> ImportReport | JSONResponse:
    # Releases the connection that authenticated the request.
    await db.commit()
    try:
        async with import_lock:
            return await operation
    except OptionRequiredError as error:
        body = ImportErrorResponse.build_from(error, field_errors={error.field: error.message})
        return JSONResponse(body.model_dump(), status_code=422)


@router.post("/member-imports", tags=["memberships"], response_model=ImportReport)
async def create_member_import(
    db: Database, staff_user: StaffUser, form: ImportBody
) -> ImportReport | JSONResponse:
    operation = import_members(db, form.file.file, form.get_options(), actor_id=staff_user.id)
    return await run_import(db, operation)


@router.post("/events/{event_id}/agenda-imports", tags=["events"], response_model=ImportReport)
async def create_agenda_import(
    db: Database, staff_user: StaffUser, event_id: UUID, form: ImportBody
) -> ImportReport | JSONResponse:
    operation = import_agenda(
        db, event_id, form.file.file, form.get_options(), actor_id=staff_user.id
    )
    return await run_import(db, operation)
