"""Finds who speaks when in a recording. Memory grows by one embedding per 1.6 s of speech."""

from collections.abc import Callable, Sequence
from concurrent.futures import Executor
from dataclasses import dataclass, replace
from itertools import pairwise
from string import ascii_uppercase

import numpy as np

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.diarization.change_points import locate_change
from sayline.speech.diarization.clustering import EmbeddedWindows, cluster_windows
from sayline.speech.diarization.embeddings import Embeddings, normalize_rows
from sayline.speech.diarization.encoder import WINDOW_SAMPLES, SpeakerEncoder
from sayline.speech.recognition import SampleReader

BATCH_SIZE = 12
EMBEDDING_END_PROGRESS = 0.9

SampleRange = tuple[int, int]


@dataclass(frozen=True)
class SpeakerTurn:
    start_sample: int
    end_sample: int
    speaker_key: str


def find_speaker_turns(
    encoder: SpeakerEncoder,
    regions: Sequence[SampleRange],
    read_samples: SampleReader,
    speaker_count: int | None,
    *,
    executor: Executor,
    on_progress: Callable[[float], None],
) -> list[SpeakerTurn]:
    """Divide each of the ordered speech `regions` into one or more turns that cover it exactly.

    Keys are A, B, C in order of first speech. `speaker_count=None` estimates the count.
    `read_samples` is called on the threads of `executor`.
    """
    if not regions:
        return []
    ranges = [window for region in regions for window in _divide_region(region)]
    starts, ends = np.array(ranges).T
    windows = EmbeddedWindows(
        _embed_ranges(encoder, ranges, read_samples, executor, on_progress),
        seconds=np.maximum(ends - starts, 1) / SAMPLE_RATE,
        follows_pause=np.isin(starts, [start for start, _ in regions]),
    )
    labels = cluster_windows(windows, speaker_count)
    centroids = normalize_rows(windows.sum_clusters(labels)[0])
    keys = dict(zip(dict.fromkeys(labels), ascii_uppercase, strict=False))

    turns: list[SpeakerTurn] = []
    for index, (start, end) in enumerate(ranges):
        key = keys[labels[index]]
        if windows.follows_pause[index]:
            turns.append(SpeakerTurn(start, end, key))
        elif key == turns[-1].speaker_key:
            turns[-1] = replace(turns[-1], end_sample=end)
        else:
            on_progress(EMBEDDING_END_PROGRESS + (1 - EMBEDDING_END_PROGRESS) * index / len(ranges))
            search_start = max(starts[index - 1], turns[-1].start_sample)
            change = int(search_start) + locate_change(
                encoder, read_samples(search_start, end), *centroids[labels[index - 1 : index + 1]]
            )
            turns[-1] = replace(turns[-1], end_sample=change)
            turns.append(SpeakerTurn(change, end, key))
    return turns


def _divide_region(region: SampleRange) -> list[SampleRange]:
    start, end = region
    window_count = max(1, round((end - start) / WINDOW_SAMPLES))
    return list(pairwise(np.linspace(start, end, window_count + 1).round().astype(int).tolist()))


def _embed_ranges(
    encoder: SpeakerEncoder,
    ranges: Sequence[SampleRange],
    read_samples: SampleReader,
    executor: Executor,
    on_progress: Callable[[float], None],
) -> Embeddings:
    def embed_batch(indexes: Sequence[int]) -> Embeddings:
        return encoder.embed_windows([read_samples(*ranges[index]) for index in indexes])

    # Windows of similar length need the least padding.
    order = sorted(range(len(ranges)), key=lambda index: ranges[index][1] - ranges[index][0])
    batches = [order[start : start + BATCH_SIZE] for start in range(0, len(order), BATCH_SIZE)]
    results = []
    for embeddings in executor.map(embed_batch, batches):
        results.append(embeddings)
        on_progress(EMBEDDING_END_PROGRESS * len(results) / len(batches))
    return np.concatenate(results)[np.argsort(order)]
