"""A user's copy of their data: a ZIP archive of one JSON document and their photos."""

import zipfile
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryFile
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.assignments.service import require_verified_assignments
from lapel.connections.contacts import list_all_connections
from lapel.data_export.sections import SECTION_STATEMENTS
from lapel.files.encoding import ImageVariant
from lapel.files.service import get_image_path

CHUNK_SIZE_BYTES = 256 * 1024
PROFILE_COLUMN_NAMES = [
    *["id", "email", "pending_email", "name", "title", "company", "bio", "phone", "interests"],
    *["photo_image_id", "directory_visible", "shares_contact_details", "muted_categories"],
    *["has_staff_role", "terms_accepted_at", "created_at"],
]

UserData = dict[str, Any]


async def collect_user_data(db: AsyncSession, user: User) -> UserData:
    await require_verified_assignments(db, user)
    user_data: UserData = {
        "profile": {to_camel(name): getattr(user, name) for name in PROFILE_COLUMN_NAMES},
        "contacts": await list_all_connections(db, user),
    }
    for section_name, statement in SECTION_STATEMENTS.items():
        result = await db.execute(statement, {"user_id": user.id})
        keys = list(map(to_camel, result.keys()))
        user_data[section_name] = [dict(zip(keys, row, strict=True)) for row in result]
    return user_data


def generate_archive(user_data: UserData, upload_directory: Path) -> Iterator[bytes]:
    """Yield the archive in chunks. It is built on disk, so its size does not affect memory."""
    image_ids = [message["imageId"] for message in user_data["sentMessages"]]
    with TemporaryFile() as file:
        with zipfile.ZipFile(file, "w") as archive:
            archive.writestr("data.json", to_json(user_data, indent=2), zipfile.ZIP_DEFLATED)
            for image_id in filter(None, [user_data["profile"]["photoImageId"], *image_ids]):
                path = get_image_path(upload_directory, image_id, ImageVariant.FULL)
                # The photo may have been deleted since `user_data` was read.
                with suppress(FileNotFoundError):
                    archive.write(path, f"photos/{image_id}.jpg")
        file.seek(0)
        while chunk := file.read(CHUNK_SIZE_BYTES):
            yield chunk
