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
EDGE_SAMPLES = 80 * SAMPLES_PER_MS


def scale_pauses(samples: Samples, speed: float) -> Samples:
    """Divide each pause by `speed`, and leave `EDGE_SAMPLES / speed` of silence at both ends.

    The result is empty if nothing in `samples` is audible.
    """
    audible = np.flatnonzero(uniform_filter1d(samples**2, POWER_WINDOW_SAMPLES) > SILENCE_POWER)
    if len(audible) == 0:
        return samples[:0]
    phrases = np.split(audible, np.flatnonzero(np.diff(audible) >= MIN_PAUSE_SAMPLES) + 1)
    pause_lengths = [following[0] - phrase[-1] for phrase, following in pairwise(phrases)]

    pieces = [np.zeros(round(EDGE_SAMPLES / speed), np.float32)]
    for phrase, pause_length in zip(phrases, [*pause_lengths, EDGE_SAMPLES], strict=True):
        pieces.append(samples[phrase[0] : phrase[-1] + 1])
        pieces.append(np.zeros(round(pause_length / speed), np.float32))
    return np.concatenate(pieces)
