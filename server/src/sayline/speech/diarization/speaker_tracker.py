"""Detects speaker changes inside the open clip of a live stream."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.diarization.change_points import locate_change
from sayline.speech.diarization.embeddings import correct_similarity, normalize_rows
from sayline.speech.diarization.encoder import WINDOW_SAMPLES, SpeakerEncoder
from sayline.speech.diarization.file_diarizer import SampleRange
from sayline.speech.recognition import SampleReader
from sayline.speech.segmenter import REGION_GAP_SAMPLES, Clip
from sayline.speech.transcriber import SpeakerEmbedding

HOP_SAMPLES = WINDOW_SAMPLES // 2
MAX_CACHED_WINDOW_COUNT = 128
MIN_TURN_SECONDS = 0.4
# A wrong cut at a pause costs little; a wrong cut inside speech can damage a word.
CHANGE_SIMILARITY_AT_PAUSE = 0.86
CHANGE_SIMILARITY_IN_SPEECH = 0.8


@dataclass(frozen=True)
class Window:
    start_sample: int
    end_sample: int
    embedding: SpeakerEmbedding


class SpeakerTracker:
    """State for one stream. Each window is embedded once, as soon as it is complete.

    The work is thereby spread over the speech instead of delaying the final.
    """

    def __init__(self, encoder: SpeakerEncoder) -> None:
        self._encoder = encoder
        self._embeddings: dict[SampleRange, SpeakerEmbedding] = {}
        self._examined_range: SampleRange = (0, 0)

    def find_change(self, clip: Clip, read_samples: SampleReader) -> int | None:
        """Return the offset of the first speaker change in `clip`. Call it as the clip grows."""
        windows: list[Window] = []
        # Adding one window at a time makes the result independent of the stream's chunk size.
        for sample_range in _list_window_ranges(clip, is_open=True):
            windows.append(self._embed_window(sample_range, read_samples))
            start, end = windows[0].start_sample, windows[-1].end_sample
            if start == self._examined_range[0] and end <= self._examined_range[1]:
                continue
            scores = [_score_split(windows, index) for index in range(len(windows))]
            if max(scores) > 0:
                return self._locate_split(windows, int(np.argmax(scores)), read_samples)
            self._examined_range = (start, end)
        return None

    def embed_speech(self, clip: Clip, read_samples: SampleReader) -> SpeakerEmbedding | None:
        """Return the mean embedding of a clip that has ended, or None if it has no speech."""
        ranges = _list_window_ranges(clip, is_open=False)
        windows = [self._embed_window(sample_range, read_samples) for sample_range in ranges]
        return _average_windows(windows) if windows else None

    def _embed_window(self, sample_range: SampleRange, read_samples: SampleReader) -> Window:
        if sample_range not in self._embeddings:
            if len(self._embeddings) == MAX_CACHED_WINDOW_COUNT:
                del self._embeddings[min(self._embeddings)]
            (embedding,) = self._encoder.embed_windows([read_samples(*sample_range)])
            self._embeddings[sample_range] = embedding
        return Window(*sample_range, self._embeddings[sample_range])

    def _locate_split(
        self, windows: Sequence[Window], index: int, read_samples: SampleReader
    ) -> int:
        previous, window = windows[index - 1], windows[index]
        if previous.end_sample < window.start_sample:
            return (previous.end_sample + window.start_sample) // 2
        start = max(windows[0].start_sample, window.start_sample - WINDOW_SAMPLES)
        centroids = map(_average_windows, _split_windows(windows, index))
        samples = read_samples(start, window.end_sample)
        return start + locate_change(self._encoder, samples, *centroids)


def _list_window_ranges(clip: Clip, *, is_open: bool) -> list[SampleRange]:
    """Return half-overlapping windows inside each speech region, in time order."""
    ranges = []
    for start, end in clip.find_speech_regions():
        starts = range(start, end - WINDOW_SAMPLES + 1, HOP_SAMPLES)
        ranges += [(offset, offset + WINDOW_SAMPLES) for offset in starts]
        has_ended = not is_open or clip.end_sample - end >= REGION_GAP_SAMPLES
        has_remainder = not starts or end - ranges[-1][1] >= HOP_SAMPLES // 2
        if has_ended and has_remainder:
            ranges.append((max(start, end - WINDOW_SAMPLES), end))
    return ranges


def _split_windows(
    windows: Sequence[Window], index: int
) -> tuple[Sequence[Window], Sequence[Window]]:
    """Return the windows that end before window `index` starts, and those from `index` on."""
    split_sample = windows[index].start_sample
    return [window for window in windows if window.end_sample <= split_sample], windows[index:]


def _average_windows(windows: Sequence[Window]) -> SpeakerEmbedding:
    weighted = [window.embedding * (window.end_sample - window.start_sample) for window in windows]
    return normalize_rows(np.sum(weighted, axis=0))


def _measure_seconds(windows: Sequence[Window]) -> float:
    """Return the length of the union of `windows`."""
    sample_count = previous_end = 0
    for window in windows:
        sample_count += window.end_sample - max(window.start_sample, previous_end)
        previous_end = window.end_sample
    return sample_count / SAMPLE_RATE


def _score_split(windows: Sequence[Window], index: int) -> float:
    """Return a positive number if the voice differs before and after the start of a window."""
    before, after = _split_windows(windows, index)
    seconds = _measure_seconds(before), _measure_seconds(after)
    if min(seconds) < MIN_TURN_SECONDS:
        return 0
    is_at_pause = windows[index - 1].end_sample < windows[index].start_sample
    threshold = CHANGE_SIMILARITY_AT_PAUSE if is_at_pause else CHANGE_SIMILARITY_IN_SPEECH
    cosine = _average_windows(before) @ _average_windows(after)
    return threshold - float(correct_similarity(cosine, *seconds))
