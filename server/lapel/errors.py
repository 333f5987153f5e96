"""Typed refusals that services raise. `lapel.http.error_handlers` maps each to a status code."""

import errno


class LapelError(Exception):
    """`code` is for programs and `message` is for the user. `field` names the invalid input."""

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field

    def __reduce__(self) -> tuple[object, ...]:
        """Unpickle without `__init__`, whose parameters differ in each subclass."""
        return Exception.__new__, (type(self), *self.args), vars(self)


class AuthenticationError(LapelError):
    """The credentials are missing, wrong or revoked."""


class PaymentDeclinedError(LapelError):
    def __init__(self) -> None:
        super().__init__("payment_declined", "Your card was declined.")


class NotAllowedError(LapelError):
    """The caller is known but lacks the right."""


class NotFoundError(LapelError):
    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"This {resource_name} isn’t available.")


class SoldOutError(LapelError):
    def __init__(self) -> None:
        super().__init__("sold_out", "Sold out")


class TooLargeError(LapelError):
    """The input exceeds a size limit, which `message` names."""


class InvalidInputError(LapelError):
    """The input is malformed, or the current state does not permit the operation."""


class RateLimitError(LapelError):
    """The caller exceeded a rate limit, which `message` names."""


class UnavailableError(LapelError):
    """A dependency failed, and the same request can be retried."""


def is_disk_full(error: BaseException) -> bool:
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT)
