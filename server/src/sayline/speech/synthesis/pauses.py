"""Pico's speed setting changes the phones but not the silence between and around them."""

from itertools import pairwise

import numpy as np

from sayline.speech.audio import SAMPLES_PER_MS, Samples

SILENCE_AMPLITUDE = 0.003
# Shorter silences are stop closures, which Pico scales itself.
MIN_PAUSE_SAMPLES = 170 * SAMPLES_PER_MS
EDGE_SAMPLES = 100 * SAMPLES_PER_MS


def scale_pauses(samples: Samples, speed: float) -> Samples:
    """Divide each pause by `speed`, and leave `EDGE_SAMPLES / speed` of silence at both ends.

    `samples` must hold at least one value above `SILENCE_AMPLITUDE`.
    """
    audible = np.flatnonzero(np.abs(samples) > SILENCE_AMPLITUDE)
    phrases = np.split(audible, np.flatnonzero(np.diff(audible) >= MIN_PAUSE_SAMPLES) + 1)
    pause_lengths = [following[0] - phrase[-1] for phrase, following in pairwise(phrases)]

    pieces = [np.zeros(round(EDGE_SAMPLES / speed), np.float32)]
    for phrase, pause_length in zip(phrases, [*pause_lengths, EDGE_SAMPLES], strict=True):
        pieces.append(samples[phrase[0] : phrase[-1] + 1])
        pieces.append(np.zeros(round(pause_length / speed), np.float32))
    return np.concatenate(pieces)
