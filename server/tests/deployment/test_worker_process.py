"""Signals and logs of a real `lapel serve` process."""

import asyncio
import json

import httpx2
import pytest
from websockets.asyncio.client import connect
from websockets.frames import CloseCode

from lapel.checkout.gateway_calls import GATEWAY_TIMEOUT
from lapel.checkout.jobs import reconcile_payments
from lapel.registrations.jobs import release_expired_holds
from lapel.server import SHUTDOWN_TIMEOUT_SECONDS
from tests.support.accounts import EMAIL, PASSWORD
from tests.support.blocking_gateway import RELEASE_FILE_NAME
from tests.support.checkout import post_payment, read_charges
from tests.support.sockets import connect_socket
from tests.support.workers import Worker, wait_until


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "worker.log"


@pytest.fixture
async def worker(context, gateway, log_path):
    worker = Worker(context.settings)
    worker.environment |= {
        "PAYMENT_GATEWAY": "tests.support.blocking_gateway:BlockingGateway",
        "GATEWAY_RECORD_DIRECTORY": str(gateway.record_directory),
    }
    try:
        with log_path.open("w") as log_file:
            await worker.start_process(log_file)
        yield worker
    finally:
        await worker.kill_process()


@pytest.fixture
async def worker_client(worker, attendee_client):
    async with httpx2.AsyncClient(
        base_url=f"http://127.0.0.1:{worker.port}",
        headers=attendee_client.headers,
        timeout=60,
        trust_env=False,
    ) as client:
        yield client


@pytest.fixture
async def payment_task(worker_client, gateway, hold):
    """A payment request whose card is charged, and whose gateway call has not returned."""
    task = asyncio.create_task(post_payment(worker_client, hold))
    await wait_until(lambda: any(gateway.record_directory.iterdir()))
    return task


async def test_charge_of_a_killed_worker_gets_its_seat(
    context, worker, attendee_client, gateway, hold, payment_task, advance_clock
):
    await worker.kill_process()
    with pytest.raises(httpx2.TransportError):
        await payment_task

    advance_clock(minutes=20)
    await release_expired_holds(context)
    await reconcile_payments(context)

    retry_response = await post_payment(attendee_client, hold)
    assert retry_response.json()["status"] == "confirmed"
    assert len(list(gateway.record_directory.glob("*.charge"))) == 1


async def test_shutdown_completes_a_payment_in_flight(worker, gateway, payment_task):
    worker.process.terminate()
    await wait_until(lambda: not worker.is_listening())

    (gateway.record_directory / RELEASE_FILE_NAME).touch()

    assert (await payment_task).json()["status"] == "confirmed"
    assert read_charges(gateway) == [24900]


def test_shutdown_timeout_exceeds_the_gateway_timeout():
    assert GATEWAY_TIMEOUT.total_seconds() < SHUTDOWN_TIMEOUT_SECONDS


async def test_shutdown_closes_sockets_with_the_restart_code(worker, attendee_client):
    token = attendee_client.headers["Authorization"].removeprefix("Bearer ")
    socket = await connect_socket(worker.port, token)

    worker.process.terminate()

    await socket.receive_frames_until_closed()
    assert socket.connection.close_code == CloseCode.SERVICE_RESTART


async def test_log_is_json_without_credentials(worker, worker_client, log_path):
    response = await worker_client.post("/auth/signup", json={"email": EMAIL, "password": PASSWORD})
    token = response.json()["token"]
    for path in [f"/auth/link/{token}", f"/events?query={token}", f"/unknown/{token}"]:
        await worker_client.get(path)
    async with connect(f"ws://127.0.0.1:{worker.port}/ws?token={token}", proxy=None) as socket:
        await socket.send(json.dumps({"type": "auth", "token": token}))

    worker.process.terminate()
    await worker.process.wait()

    log_text = log_path.read_text()
    messages = [json.loads(line)["message"] for line in log_text.splitlines()]
    assert messages[-1] == "Worker stopped"
    assert [secret for secret in (token, EMAIL, PASSWORD) if secret in log_text] == []
