"""Loads the classes that connect a deployment's card processor and push provider."""

from inspect import getmembers, iscoroutinefunction
from pkgutil import resolve_name
from typing import Any

from lapel.notifications.push import PushSender
from lapel.payments.gateway import PaymentGateway
from lapel.settings import Settings


def load_integration(setting_name: str, class_path: str | None, protocol: type) -> Any:  # noqa: ANN401
    """Instantiate `class_path` (`module:Class`), or exit with a line that names `setting_name`."""
    if class_path is None:
        return None
    try:
        integration = resolve_name(class_path)()
    except (ImportError, AttributeError, KeyError, TypeError) as error:
        raise SystemExit(f"{setting_name}: Loading {class_path} raised {error!r}.") from None
    except Exception as error:
        # The message of any other exception can quote an API key.
        error_name = type(error).__name__
        raise SystemExit(f"{setting_name}: Loading {class_path} raised {error_name}.") from None

    for method_name, _ in getmembers(protocol, iscoroutinefunction):
        if not iscoroutinefunction(getattr(integration, method_name, None)):
            raise SystemExit(f"{setting_name}: {class_path} has no async method {method_name}.")
    return integration


def load_integrations(settings: Settings) -> tuple[PaymentGateway | None, PushSender | None]:
    return (
        load_integration("PAYMENT_GATEWAY", settings.payment_gateway, PaymentGateway),
        load_integration("PUSH_SENDER", settings.push_sender, PushSender),
    )
