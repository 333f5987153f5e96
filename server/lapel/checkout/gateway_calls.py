import asyncio
import logging
from collections.abc import Awaitable
from datetime import timedelta
from uuid import UUID

from lapel.payments.gateway import PaymentStatus

logger = logging.getLogger(__name__)

GATEWAY_TIMEOUT = timedelta(seconds=30)


async def call_gateway(call: Awaitable[PaymentStatus], *, reference: UUID) -> PaymentStatus:
    """Await `call`. A timeout or an exception leaves the outcome unknown, which is PENDING."""
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT.total_seconds()):
            return await call
    except Exception as error:
        # The exception's message could contain the payment token.
        logger.error("Gateway call for reference %s raised %s", reference, type(error).__name__)
        return PaymentStatus.PENDING
