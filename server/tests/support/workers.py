"""Server workers as real processes. Each has its own port, so that a test chooses its worker."""

import asyncio
import os
import socket
import sys
from contextlib import suppress

STARTUP_TIMEOUT_SECONDS = 120
WAIT_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        # No asyncio.Event can signal the state of another process.
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def build_environment(settings):
    variables = settings.model_dump(mode="json", exclude_none=True)
    return {name.upper(): str(value) for name, value in variables.items()}


class Worker:
    def __init__(self, settings, module_arguments=("lapel", "serve")):
        self.command = [sys.executable, "-m", *module_arguments]
        self.environment = os.environ | build_environment(settings)
        self.port = find_free_port()
        self.process = None

    async def start_process(self, log_file=None):
        """Start the process unless it is running, and wait until it accepts connections."""
        if self.process is None:
            command = [*self.command, "--workers=1", f"--port={self.port}"]
            self.process = await asyncio.create_subprocess_exec(
                *command, env=self.environment, stdout=log_file, stderr=log_file
            )
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
            while not self.is_listening():
                assert self.process.returncode is None, "The worker exited during startup."
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    def is_listening(self):
        with socket.socket() as client:
            return client.connect_ex(("127.0.0.1", self.port)) == 0

    async def kill_process(self):
        if self.process:
            with suppress(ProcessLookupError):
                self.process.kill()
            await self.process.wait()
            self.process = None
