"""Runs a module of this package as a subprocess, so that an uploaded file cannot crash a worker."""

import resource
import subprocess
import sys
from pathlib import Path

TIMEOUT_SECONDS = 180
MAX_MEMORY_GIGABYTES = 1
# From this directory, `python -m` finds the package whether or not it is installed.
IMPORT_ROOT = Path(__file__).parents[1]


def run_module(
    module_name: str, *arguments: str, stdin: bytes = b""
) -> subprocess.CompletedProcess[bytes]:
    """Wait for the module and capture its output. Raises `subprocess.TimeoutExpired`."""
    command = [sys.executable, "-m", module_name, *arguments]
    return subprocess.run(
        command,
        cwd=IMPORT_ROOT,
        input=stdin,
        stdout=subprocess.PIPE,
        stderr=subprocess.DEVNULL,
        timeout=TIMEOUT_SECONDS,
    )


def lower_resource_limit(resource_id: int, limit: int) -> None:
    current_limit, _ = resource.getrlimit(resource_id)
    if current_limit == resource.RLIM_INFINITY or current_limit > limit:
        resource.setrlimit(resource_id, (limit, limit))


def limit_resources() -> None:
    """The subprocess calls this before it reads its input."""
    lower_resource_limit(resource.RLIMIT_CORE, 0)
    # The CPU limit also applies after the worker that enforces the timeout is killed.
    lower_resource_limit(resource.RLIMIT_CPU, TIMEOUT_SECONDS)
    if sys.platform == "linux":
        lower_resource_limit(resource.RLIMIT_AS, MAX_MEMORY_GIGABYTES * 1024**3)
