"""Converts the failure of a client frame to an `error` frame."""

import logging

from pydantic import BaseModel, Field, ValidationError

from lapel.errors import LapelError
from lapel.http.error_handlers import describe_field_error, get_status_code
from lapel.messaging.sockets.frames import ErrorFrame

logger = logging.getLogger(__name__)


class MessageReference(BaseModel):
    client_message_id: str = Field(alias="clientMessageId", max_length=64)


def find_client_message_id(text: str) -> str | None:
    """Return the id that an otherwise invalid frame carries, so that its sender can match it."""
    try:
        return MessageReference.model_validate_json(text).client_message_id
    except ValidationError:
        return None


def describe_error(error: Exception) -> tuple[int, str, str]:
    """Return the status, code and message of `error`."""
    if isinstance(error, LapelError):
        return get_status_code(error), error.code, error.message
    if isinstance(error, ValidationError):
        return 422, "invalid_input", describe_field_error(error.errors()[0])
    logger.error("Frame handling failed", exc_info=error)
    return 503, "unavailable", "The server is busy. Try again in a moment."


def build_error_frame(error: Exception, frame_text: str) -> ErrorFrame:
    status, code, message = describe_error(error)
    client_message_id = find_client_message_id(frame_text)
    return ErrorFrame(
        status=status, code=code, message=message, client_message_id=client_message_id
    )
