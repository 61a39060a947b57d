"""Detects speaker changes inside the open clip of a live stream."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.diarization.change_points import locate_change
from sayline.speech.diarization.embeddings import Embeddings, correct_similarity, normalize_rows
from sayline.speech.diarization.encoder import WINDOW_SAMPLES, SpeakerEncoder
from sayline.speech.diarization.file_diarizer import SampleRange, SampleReader
from sayline.speech.segmenter import REGION_GAP_SAMPLES, Clip
from sayline.speech.transcriber import SpeakerEmbedding

HOP_SAMPLES = WINDOW_SAMPLES // 2
MIN_TURN_SECONDS = 0.4
# A wrong cut at a pause costs little; a wrong cut inside speech can damage a word.
CHANGE_SIMILARITY_AT_PAUSE = 0.86
CHANGE_SIMILARITY_IN_SPEECH = 0.8


class SpeakerTracker:
    """State for one stream. Each window is embedded once, as soon as it is complete.

    The work is thereby spread over the speech instead of delaying the final.
    """

    def __init__(self, encoder: SpeakerEncoder) -> None:
        self._encoder = encoder
        self._embeddings: dict[SampleRange, SpeakerEmbedding] = {}

    def find_change(self, clip: Clip, read_samples: SampleReader) -> int | None:
        """Return the offset of a speaker change in `clip`. Call it whenever the clip grows."""
        windows = _list_windows(clip, is_open=True)
        embeddings = self._embed_windows(windows, read_samples)
        candidates = [_score_split(windows, embeddings, index) for index in range(1, len(windows))]
        if max(candidates, default=0) <= 0:
            return None
        index = 1 + int(np.argmax(candidates))
        previous_end, (start, end) = windows[index - 1][1], windows[index]
        if previous_end < start:
            return (previous_end + start) // 2
        before, after = _split_windows(windows, index)
        centroids = normalize_rows(np.array([embeddings[side].sum(0) for side in (before, after)]))
        search_start = max(clip.start_sample, start - WINDOW_SAMPLES)
        samples = read_samples(search_start, end)
        return search_start + locate_change(self._encoder, samples, *centroids)

    def embed_speech(self, clip: Clip, read_samples: SampleReader) -> SpeakerEmbedding | None:
        """Return the mean embedding of a clip that has ended, or None if it has no speech."""
        windows = _list_windows(clip, is_open=False)
        if not windows:
            return None
        embedding = normalize_rows(self._embed_windows(windows, read_samples).sum(axis=0))
        return embedding

    def _embed_windows(
        self, windows: Sequence[SampleRange], read_samples: SampleReader
    ) -> Embeddings:
        """Return the embeddings of `windows`, each scaled by the seconds of speech that it adds."""
        if not windows:
            return np.zeros((0, 0), np.float32)
        cached = {w: e for w, e in self._embeddings.items() if w[0] >= windows[0][0]}
        if missing := [window for window in windows if window not in cached]:
            computed = self._encoder.embed_windows([read_samples(*window) for window in missing])
            cached.update(zip(missing, computed, strict=True))
        self._embeddings = cached
        weights = [(end - start) / SAMPLE_RATE for start, end in windows]
        return np.array([cached[w] * weight for w, weight in zip(windows, weights, strict=True)])

    def find_speaker_change(self, clip: Samples, start_sample: int) -> int | None:
        return None

    def embed_clip(self, clip: Samples, start_sample: int) -> SpeakerEmbedding | None:
        return self._encoder.embed_windows([clip[:WINDOW_SAMPLES]])[0]


def _list_windows(clip: Clip, *, is_open: bool) -> list[SampleRange]:
    """Return half-overlapping windows inside each speech region, in time order."""
    windows = []
    for start, end in clip.find_speech_regions():
        starts = range(start, end - WINDOW_SAMPLES + 1, HOP_SAMPLES)
        windows += [(offset, offset + WINDOW_SAMPLES) for offset in starts]
        has_ended = not is_open or clip.end_sample - end >= REGION_GAP_SAMPLES
        has_remainder = not starts or end - windows[-1][1] >= HOP_SAMPLES // 2
        if has_ended and has_remainder:
            windows.append((max(start, end - WINDOW_SAMPLES), end))
    return windows


def _split_windows(
    windows: Sequence[SampleRange], index: int
) -> tuple[NDArray[np.intp], NDArray[np.intp]]:
    """Return the indexes of the windows that end before, and start with, window `index`."""
    ends = np.array(windows)[:, 1]
    return np.flatnonzero(ends <= windows[index][0]), np.arange(index, len(windows))


def _measure_seconds(windows: Sequence[SampleRange], indexes: NDArray[np.intp]) -> float:
    """Return the length of the union of the windows at `indexes`."""
    starts, ends = np.array(windows)[indexes].T
    return float((ends - np.maximum(starts, [0, *ends[:-1]])).sum() / SAMPLE_RATE)


def _score_split(windows: Sequence[SampleRange], embeddings: Embeddings, index: int) -> float:
    """Return a positive number if the voice differs before and after the start of a window."""
    sides = _split_windows(windows, index)
    if len(sides[0]) == 0:
        return 0
    seconds = [_measure_seconds(windows, side) for side in sides]
    if min(seconds) < MIN_TURN_SECONDS:
        return 0
    before, after = (normalize_rows(embeddings[side].sum(axis=0)) for side in sides)
    is_at_pause = windows[index - 1][1] < windows[index][0]
    threshold = CHANGE_SIMILARITY_AT_PAUSE if is_at_pause else CHANGE_SIMILARITY_IN_SPEECH
    return threshold - float(correct_similarity(before @ after, *seconds))
