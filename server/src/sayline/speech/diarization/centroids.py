"""Online speaker clustering for live sessions."""

from string import ascii_uppercase
from typing import Self

import numpy as np

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.transcriber import SpeakerEmbedding

EMBEDDING_SIZE = 256
MAX_SPEAKER_COUNT = 10
MIN_SIMILARITY = 0.75
MIN_NEW_SPEAKER_SECONDS = 1.5


class SpeakerCentroids:
    """The voices heard so far in one session. Keys are A, B, C in order of first speech."""

    def __init__(self, embedding_sums: SpeakerEmbedding) -> None:
        self._sums = list(embedding_sums)

    @classmethod
    def from_bytes(cls, data: bytes | None) -> Self:
        """Restore the result of `to_bytes`. `None` gives a session with no speakers."""
        return cls(np.frombuffer(data or b"", dtype="<f4").reshape(-1, EMBEDDING_SIZE).copy())

    def to_bytes(self) -> bytes:
        return np.array(self._sums, dtype="<f4").tobytes()

    def assign_speaker(self, embedding: SpeakerEmbedding | None, duration_samples: int) -> str:
        """Return the speaker key of one segment, and update that speaker's centroid."""
        if embedding is None:
            return ascii_uppercase[0]
        seconds = duration_samples / SAMPLE_RATE
        similarities = [total @ embedding / np.linalg.norm(total) for total in self._sums]
        can_add = seconds >= MIN_NEW_SPEAKER_SECONDS and len(self._sums) < MAX_SPEAKER_COUNT
        if not similarities or (can_add and max(similarities) < MIN_SIMILARITY):
            self._sums.append(embedding * seconds)
            return ascii_uppercase[len(self._sums) - 1]
        index = int(np.argmax(similarities))
        self._sums[index] += embedding * seconds
        return ascii_uppercase[index]
