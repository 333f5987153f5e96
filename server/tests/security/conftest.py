from dataclasses import replace
from unittest.mock import patch

import pytest

from dev.fake_gateway import FakePaymentGateway
from lapel.accounts import passwords
from tests.security.world import create_world
from tests.support.database import clear_database


@pytest.fixture(scope="module")
async def world(app, tmp_path_factory):
    """Shared by a module, which must not also use `context`: that fixture clears the database."""
    gateway = FakePaymentGateway(tmp_path_factory.mktemp("gateway"))
    app.state.context = replace(app.state.context, payment_gateway=gateway, push_sender=None)
    await clear_database(app.state.context.engine)
    with patch.object(passwords, "BCRYPT_ROUNDS", 4):
        yield await create_world(app)
