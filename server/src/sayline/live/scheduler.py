"""Shares one API process's CPU between live connections and backfill."""

import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

import anyio

from sayline.live.audio_queue import AudioQueue
from sayline.live.errors import AtCapacityError

BACKFILL_POLL_SECONDS = 0.05
MAX_BACKFILL_WAIT_SECONDS = 0.5

Result = TypeVar("Result")


class LiveScheduler:
    def __init__(self, max_session_count: int) -> None:
        self._max_session_count = max_session_count
        self._transcript_ids: dict[AudioQueue, uuid.UUID] = {}
        # Separate limiters keep recognition and HTTP routes from waiting for each other's threads.
        self._live_limiter = anyio.CapacityLimiter(2 * max_session_count)
        self._backfill_limiter = anyio.CapacityLimiter(1)

    @contextmanager
    def admit_connection(self, transcript_id: uuid.UUID) -> Iterator[AudioQueue]:
        """Yield the connection's queue. A reconnect shares the slot of the socket it replaces."""
        if len({*self._transcript_ids.values(), transcript_id}) > self._max_session_count:
            raise AtCapacityError(f"All {self._max_session_count} live sessions are in use.")
        queue = AudioQueue()
        self._transcript_ids[queue] = transcript_id
        try:
            yield queue
        finally:
            del self._transcript_ids[queue]

    async def run_live(self, function: Callable[[], Result]) -> Result:
        # A socket must be able to close while its recognizer is stalled.
        return await anyio.to_thread.run_sync(
            function, limiter=self._live_limiter, abandon_on_cancel=True
        )

    async def run_backfill(self, function: Callable[[], Result]) -> Result:
        """Run one short call, after a bounded wait for live connections that are behind."""
        with anyio.move_on_after(MAX_BACKFILL_WAIT_SECONDS):
            while any(queue.is_behind for queue in self._transcript_ids):  # noqa: ASYNC110
                await anyio.sleep(BACKFILL_POLL_SECONDS)
        return await anyio.to_thread.run_sync(function, limiter=self._backfill_limiter)
