"""The PAYMENT_GATEWAY of a worker process whose payment a test interrupts."""

import os
from pathlib import Path

from dev.fake_gateway import FakePaymentGateway
from tests.support.workers import wait_until

RELEASE_FILE_NAME = "release"


class BlockingGateway(FakePaymentGateway):
    """Charges at once, and responds when the test creates the release file."""

    def __init__(self):
        super().__init__(Path(os.environ["GATEWAY_RECORD_DIRECTORY"]))

    async def create_payment(self, *arguments):
        status = await super().create_payment(*arguments)
        await wait_until((self.record_directory / RELEASE_FILE_NAME).exists)
        return status
