"""Helpers for tests and drills that run servers as child processes."""

import socket
import time
from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar

import psutil

LOOPBACK_ADDRESS = "127.0.0.1"
MIN_POLL_INTERVAL_SECONDS = 0.02
MAX_POLL_INTERVAL_SECONDS = 1

Result = TypeVar("Result")


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server:
        return int(server.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def wait_until(condition: Callable[[], Result | None], timeout_seconds: float = 90) -> Result:
    """Poll `condition` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    interval_seconds = MIN_POLL_INTERVAL_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {timeout_seconds} s")
        time.sleep(interval_seconds)
        # Frequent polling would take the CPU from the low-priority workers being waited for.
        interval_seconds = min(interval_seconds * 1.3, MAX_POLL_INTERVAL_SECONDS)
    return result


def kill_process_tree(process: psutil.Process) -> None:
    with suppress(psutil.NoSuchProcess):
        for member in [process, *process.children(recursive=True)]:
            with suppress(psutil.NoSuchProcess):
                member.kill()
        process.wait()
