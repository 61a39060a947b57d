"""Pico's speed setting changes the phones but not the silence between and around them."""

from itertools import pairwise

import numpy as np
from scipy.ndimage import uniform_filter1d

from sayline.speech.audio import SAMPLES_PER_MS, Samples

# Pico's weakest consonants are near -50 dBFS; the noise in its pauses stays under -55 dBFS.
SILENCE_POWER = 10 ** (-54 / 10)
POWER_WINDOW_SAMPLES = 50 * SAMPLES_PER_MS
# Shorter silences are stop closures, which Pico scales itself.
MIN_PAUSE_SAMPLES = 120 * SAMPLES_PER_MS
EDGE_SAMPLES = 120 * SAMPLES_PER_MS
# The onset or decay of a consonant lies under the threshold, and is part of the word.
MARGIN_SAMPLES = 40 * SAMPLES_PER_MS


def scale_pauses(samples: Samples, speed: float) -> Samples:
    """Divide each pause by `speed`, and leave up to `EDGE_SAMPLES / speed` at each end.

    The result is empty if nothing in `samples` is audible.
    """
    audible = np.flatnonzero(uniform_filter1d(samples**2, POWER_WINDOW_SAMPLES) > SILENCE_POWER)
    if len(audible) == 0:
        return samples[:0]
    phrases = np.split(audible, np.flatnonzero(np.diff(audible) >= MIN_PAUSE_SAMPLES) + 1)
    pause_lengths = [following[0] - phrase[-1] for phrase, following in pairwise(phrases)]

    padded = np.pad(samples, MARGIN_SAMPLES)
    pieces = [_create_silence(EDGE_SAMPLES / speed - MARGIN_SAMPLES)]
    for phrase, pause_length in zip(phrases, [*pause_lengths, EDGE_SAMPLES], strict=True):
        pieces.append(padded[phrase[0] : phrase[-1] + 1 + 2 * MARGIN_SAMPLES])
        pieces.append(_create_silence(pause_length / speed - 2 * MARGIN_SAMPLES))
    return np.concatenate(pieces)


def _create_silence(sample_count: float) -> Samples:
    return np.zeros(max(0, round(sample_count)), np.float32)
