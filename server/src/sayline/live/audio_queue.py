"""The bounded queue between a socket's reader and its recognizer."""

from collections import deque

import anyio

from sayline.live.frames import AudioFrame, join_contiguous_frames
from sayline.speech.audio import SAMPLE_RATE

MAX_FRAME_COUNT = 600
MAX_FRAME_SAMPLES = SAMPLE_RATE // 10
BATCH_SAMPLES = SAMPLE_RATE


class AudioQueue:
    def __init__(self) -> None:
        self.received_sample: int | None = None
        """The end of the newest audio."""
        self.backlog_samples = 0
        """Audio that is queued or in the batch that is being recognized."""
        self._batch_samples = 0
        self._frames: deque[AudioFrame] = deque()
        self._is_closed = False
        self._changed = anyio.Condition()

    @property
    def is_behind(self) -> bool:
        return self.backlog_samples > BATCH_SAMPLES

    async def put_frame(self, frame: AudioFrame) -> None:
        """Queue the part of `frame` after `received_sample`, waiting while the queue is full."""
        new_audio = frame.crop(range(self.received_sample or 0, frame.end_sample))
        async with self._changed:
            for part in new_audio.split(MAX_FRAME_SAMPLES):
                await self._changed.wait_for(lambda: len(self._frames) < MAX_FRAME_COUNT)
                self._frames.append(part)
                self.received_sample = part.end_sample
                self.backlog_samples += part.sample_count
                self._changed.notify_all()

    async def close(self) -> None:
        async with self._changed:
            self._is_closed = True
            self._changed.notify_all()

    async def take_batch(self) -> list[AudioFrame]:
        """Mark the previous batch as done and wait for the next. Empty once closed and drained."""
        self.backlog_samples -= self._batch_samples
        self._batch_samples = 0
        batch = []
        async with self._changed:
            await self._changed.wait_for(lambda: self._frames or self._is_closed)
            while self._frames and self._batch_samples < BATCH_SAMPLES:
                batch.append(self._frames.popleft())
                self._batch_samples += batch[-1].sample_count
            self._changed.notify_all()
        return join_contiguous_frames(batch)
