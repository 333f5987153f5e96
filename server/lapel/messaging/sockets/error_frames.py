"""Converts the failure of a client frame to an `error` frame."""

import logging

from pydantic import BaseModel, Field, ValidationError

from lapel.errors import LapelError
from lapel.http.error_handlers import describe_field_error, get_status_code
from lapel.messaging.sockets.frames import ErrorFrame

logger = logging.getLogger(__name__)


class FrameReference(BaseModel):
    conversation_id: str | None = Field(default=None, alias="conversationId", max_length=64)
    client_message_id: str | None = Field(default=None, alias="clientMessageId", max_length=64)


def parse_frame_reference(text: str) -> FrameReference:
    """Return the ids that an otherwise invalid frame carries, so that its sender can match it."""
    try:
        return FrameReference.model_validate_json(text)
    except ValidationError:
        return FrameReference()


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
    reference = parse_frame_reference(frame_text)
    return ErrorFrame(status=status, code=code, message=message, **reference.model_dump())
