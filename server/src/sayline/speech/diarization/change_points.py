"""Finds the sample at which one voice gives way to another inside continuous speech."""

import numpy as np
from scipy.ndimage import uniform_filter1d

from sayline.speech.audio import SAMPLES_PER_MS, Samples
from sayline.speech.diarization.encoder import SpeakerEncoder
from sayline.speech.diarization.features import FRAME_SAMPLES
from sayline.speech.transcriber import SpeakerEmbedding

PROBE_SAMPLES = 600 * SAMPLES_PER_MS
PROBE_HOP_SAMPLES = 300 * SAMPLES_PER_MS
PAUSE_SEARCH_SAMPLES = 400 * SAMPLES_PER_MS
PAUSE_FRAMES = 8


def locate_change(
    encoder: SpeakerEncoder,
    samples: Samples,
    first_centroid: SpeakerEmbedding,
    second_centroid: SpeakerEmbedding,
) -> int:
    """Return an offset strictly inside `samples`, which are at least `PROBE_SAMPLES` long.

    Short probes place the change roughly. It then moves to the quietest point nearby, because a
    cut inside a word loses the word.
    """
    starts = range(0, len(samples) - PROBE_SAMPLES + 1, PROBE_HOP_SAMPLES)
    probes = [samples[start : start + PROBE_SAMPLES] for start in starts]
    margins = encoder.embed_windows(probes, min_frame_count=0) @ (first_centroid - second_centroid)
    first_probe_count = int(np.argmax(np.cumsum([0, *margins])))
    estimate = first_probe_count * PROBE_HOP_SAMPLES + (PROBE_SAMPLES - PROBE_HOP_SAMPLES) // 2
    return _find_quietest_sample(samples, estimate)


def _find_quietest_sample(samples: Samples, estimate: int) -> int:
    frames = samples[: len(samples) // FRAME_SAMPLES * FRAME_SAMPLES].reshape(-1, FRAME_SAMPLES)
    levels = uniform_filter1d(frames.std(axis=1), PAUSE_FRAMES)
    start = max(PAUSE_FRAMES, (estimate - PAUSE_SEARCH_SAMPLES) // FRAME_SAMPLES)
    end = min(len(levels) - PAUSE_FRAMES, (estimate + PAUSE_SEARCH_SAMPLES) // FRAME_SAMPLES)
    return (start + int(levels[start:end].argmin())) * FRAME_SAMPLES
