from datetime import UTC, datetime

import pytest
import time_machine


@pytest.fixture(autouse=True)
def fixed_date():
    with time_machine.travel(datetime(2030, 3, 15, 12, tzinfo=UTC)):
        yield


@pytest.fixture
def fetch_dashboard(staff_client):
    async def fetch_dashboard():
        return (await staff_client.get("/staff/dashboard")).raise_for_status().json()

    return fetch_dashboard
