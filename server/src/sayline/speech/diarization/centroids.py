"""Online speaker clustering for live sessions."""

from string import ascii_uppercase
from typing import Self

import numpy as np
from numpy.typing import NDArray

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.diarization.clustering import MAX_SPEAKER_COUNT
from sayline.speech.diarization.embeddings import (
    EMBEDDING_SIZE,
    correct_similarity,
    normalize_rows,
)
from sayline.speech.transcriber import SpeakerEmbedding

SAME_SPEAKER_SIMILARITY = 0.84
MIN_NEW_SPEAKER_SECONDS = 1.0
# A segment includes about this much silence around its speech.
PADDING_SECONDS = 0.5
MIN_SPEECH_SECONDS = 0.3

SPEAKER_DTYPE = np.dtype([("embedding_sum", "<f4", EMBEDDING_SIZE), ("seconds", "<f4")])


class SpeakerCentroids:
    """The voices heard so far in one session. Keys are A, B, C in order of first speech."""

    def __init__(self, speakers: NDArray[np.void]) -> None:
        self._speakers = speakers

    @classmethod
    def from_bytes(cls, data: bytes | None) -> Self:
        """Restore the result of `to_bytes`. `None` gives a session with no speakers."""
        return cls(np.frombuffer(data or b"", SPEAKER_DTYPE).copy())

    def to_bytes(self) -> bytes:
        return self._speakers.tobytes()

    def assign_speaker(self, embedding: SpeakerEmbedding | None, duration_samples: int) -> str:
        """Return the speaker key of one segment, and add the segment to that centroid.

        A segment without an embedding gets the first key and changes nothing.
        """
        if embedding is None:
            return ascii_uppercase[0]
        seconds = max(duration_samples / SAMPLE_RATE - PADDING_SECONDS, MIN_SPEECH_SECONDS)
        index = self._find_speaker(embedding, seconds)
        if index is None:
            index = len(self._speakers)
            self._speakers = np.append(self._speakers, np.zeros(1, SPEAKER_DTYPE))
        self._speakers["embedding_sum"][index] += embedding * seconds
        self._speakers["seconds"][index] += seconds
        return ascii_uppercase[index]

    def _find_speaker(self, embedding: SpeakerEmbedding, seconds: float) -> int | None:
        """Return the index of the matching speaker, or None for a new voice."""
        if len(self._speakers) == 0:
            return None
        cosines = normalize_rows(self._speakers["embedding_sum"]) @ embedding
        similarities = correct_similarity(cosines, self._speakers["seconds"], seconds)
        can_add = seconds >= MIN_NEW_SPEAKER_SECONDS and len(self._speakers) < MAX_SPEAKER_COUNT
        if can_add and similarities.max() < SAME_SPEAKER_SIMILARITY:
            return None
        return int(cosines.argmax())
