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

SAME_SPEAKER_SIMILARITY = 0.83
MIN_NEW_SPEAKER_SECONDS = 1.5
MIN_SPLIT_SECONDS = 3.0
MAX_SEGMENTS_PER_SPEAKER = 16
# A segment includes about this much silence around its speech.
PADDING_SECONDS = 0.5
MIN_SPEECH_SECONDS = 0.3

SEGMENT_DTYPE = np.dtype(
    [("speaker_index", "u1"), ("seconds", "<f4"), ("embedding", "<f2", EMBEDDING_SIZE)]
)
Segments = NDArray[np.void]


class SpeakerCentroids:
    """The voices heard so far in one session. Keys are A, B, C in order of detection.

    A speaker's centroid is the mean of that speaker's latest segments, so the state is bounded.
    """

    def __init__(self, segments: Segments) -> None:
        self._segments = segments

    @classmethod
    def from_bytes(cls, data: bytes | None) -> Self:
        """Restore the result of `to_bytes`. `None` gives a session with no speakers."""
        return cls(np.frombuffer(data or b"", SEGMENT_DTYPE).copy())

    def to_bytes(self) -> bytes:
        return self._segments.tobytes()

    def assign_speaker(self, embedding: SpeakerEmbedding | None, duration_samples: int) -> str:
        """Return the speaker key of one segment, and update the centroids.

        A segment without an embedding continues the previous speaker.
        """
        if embedding is not None:
            seconds = max(duration_samples / SAMPLE_RATE - PADDING_SECONDS, MIN_SPEECH_SECONDS)
            segment = np.array([(0, seconds, embedding)], SEGMENT_DTYPE)
            segment["speaker_index"] = speaker_index = self._select_speaker(segment)
            self._segments = np.concatenate([self._segments, segment])
            expired_rows = self._find_rows(speaker_index)[:-MAX_SEGMENTS_PER_SPEAKER]
            self._segments = np.delete(self._segments, expired_rows)
            self._split_speaker(speaker_index)
        return ascii_uppercase[self._segments["speaker_index"][-1] if len(self._segments) else 0]

    def _count_speakers(self) -> int:
        return len(np.unique(self._segments["speaker_index"]))

    def _find_rows(self, speaker_index: int) -> NDArray[np.intp]:
        return np.flatnonzero(self._segments["speaker_index"] == speaker_index)

    def _select_speaker(self, segment: Segments) -> int:
        """Return the nearest speaker's index, or the next unused index for a new voice."""
        count = self._count_speakers()
        if count == 0:
            return 0
        speakers = [self._segments[self._find_rows(index)] for index in range(count)]
        is_new_voice = not any(_is_same_voice(speaker, segment) for speaker in speakers)
        is_long_enough = segment["seconds"][0] >= MIN_NEW_SPEAKER_SECONDS
        if is_new_voice and is_long_enough and count < MAX_SPEAKER_COUNT:
            return count
        centroids = np.array([_compute_centroid(speaker) for speaker in speakers])
        return int((centroids @ _compute_centroid(segment)).argmax())

    def _split_speaker(self, speaker_index: int) -> None:
        """Separate two similar voices that share a key, once their segments show the difference.

        Without this, a centroid that mixes two voices would match both for the whole session.
        The voice of the oldest segment keeps the key.
        """
        rows, count = self._find_rows(speaker_index), self._count_speakers()
        is_other_voice = _bisect_segments(self._segments[rows])
        first, second = self._segments[rows[~is_other_voice]], self._segments[rows[is_other_voice]]
        is_long_enough = min(first["seconds"].sum(), second["seconds"].sum()) >= MIN_SPLIT_SECONDS
        if is_long_enough and count < MAX_SPEAKER_COUNT and not _is_same_voice(first, second):
            self._segments["speaker_index"][rows[is_other_voice]] = count


def _compute_centroid(segments: Segments) -> SpeakerEmbedding:
    return normalize_rows(segments["seconds"] @ segments["embedding"])


def _is_same_voice(first: Segments, second: Segments) -> bool:
    cosine = _compute_centroid(first) @ _compute_centroid(second)
    similarity = correct_similarity(cosine, first["seconds"].sum(), second["seconds"].sum())
    return bool(similarity >= SAME_SPEAKER_SIMILARITY)


def _bisect_segments(segments: Segments) -> NDArray[np.bool_]:
    """Divide along the principal axis. Return which segments lie opposite the first one."""
    embeddings, seconds = segments["embedding"].astype(np.float32), segments["seconds"]
    deviations = embeddings - np.average(embeddings, axis=0, weights=seconds)
    axis = np.linalg.svd(deviations * np.sqrt(seconds)[:, None], full_matrices=False).Vh[0]
    sides = deviations @ axis > 0
    is_opposite: NDArray[np.bool_] = sides != sides[0]
    return is_opposite
