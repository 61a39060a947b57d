"""Shares one API process's CPU between live connections and backfill."""

import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import NamedTuple, TypeVar

import anyio

from sayline.live.audio_queue import AudioQueue
from sayline.live.errors import AtCapacityError

MAX_SESSIONS_PER_USER = 3
BACKFILL_POLL_SECONDS = 0.05
MAX_BACKFILL_WAIT_SECONDS = 0.5

Result = TypeVar("Result")


class SessionKey(NamedTuple):
    user_id: uuid.UUID
    transcript_id: uuid.UUID


class LiveScheduler:
    def __init__(self, max_session_count: int) -> None:
        self._max_session_count = max_session_count
        self._session_keys: dict[AudioQueue, SessionKey] = {}
        # Separate limiters keep recognition and HTTP routes from waiting for each other's threads.
        self._live_limiter = anyio.CapacityLimiter(2 * max_session_count)
        self._backfill_limiter = anyio.CapacityLimiter(1)

    @contextmanager
    def admit_connection(self, key: SessionKey) -> Iterator[AudioQueue]:
        """Yield the connection's queue. A reconnect shares the slot of the socket it replaces."""
        sessions = {*self._session_keys.values(), key}
        if len(sessions) > self._max_session_count:
            raise AtCapacityError(f"All {self._max_session_count} live sessions are in use.")
        if sum(session.user_id == key.user_id for session in sessions) > MAX_SESSIONS_PER_USER:
            raise AtCapacityError(f"User {key.user_id} has {MAX_SESSIONS_PER_USER} live sessions.")
        queue = AudioQueue()
        self._session_keys[queue] = key
        try:
            yield queue
        finally:
            del self._session_keys[queue]

    async def run_live(self, function: Callable[[], Result]) -> Result:
        # A socket must be able to close while its recognizer is stalled.
        return await anyio.to_thread.run_sync(
            function, limiter=self._live_limiter, abandon_on_cancel=True
        )

    async def run_backfill(self, function: Callable[[], Result]) -> Result:
        """Run one short call, after a bounded wait for live connections that are behind."""
        with anyio.move_on_after(MAX_BACKFILL_WAIT_SECONDS):
            while any(queue.is_behind for queue in self._session_keys):  # noqa: ASYNC110
                await anyio.sleep(BACKFILL_POLL_SECONDS)
        return await anyio.to_thread.run_sync(function, limiter=self._backfill_limiter)
