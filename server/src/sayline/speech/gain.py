"""Level normalization. A percentile of the frame peaks sets the gain, so a click does not."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from sayline.speech.audio import Samples

FRAME_SAMPLES = 512
TARGET_LEVEL = 0.4
LEVEL_PERCENTILE = 95
MAX_GAIN = 100.0
RUNNING_WINDOW_FRAMES = 125


def split_frames(samples: Samples) -> Samples:
    """Return the complete frames of `samples` as rows."""
    return samples[: len(samples) // FRAME_SAMPLES * FRAME_SAMPLES].reshape(-1, FRAME_SAMPLES)


def normalize_gain(samples: Samples) -> Samples:
    """Scale `samples`, which hold at least one frame, by a single gain."""
    return _apply_gain(samples, np.abs(split_frames(samples)).max(axis=1))


class RunningGain:
    """Scales each frame by the level of the preceding 4 s, whatever the size of the chunks."""

    def __init__(self) -> None:
        self._previous_peaks = np.zeros(RUNNING_WINDOW_FRAMES - 1, np.float32)

    def normalize_frames(self, frames: Samples) -> Samples:
        peaks = np.abs(frames).max(axis=1)
        history = np.concatenate([self._previous_peaks, peaks])
        self._previous_peaks = history[len(peaks) :]
        return _apply_gain(frames, sliding_window_view(history, RUNNING_WINDOW_FRAMES))


def _apply_gain(samples: Samples, peaks: Samples) -> Samples:
    level = np.percentile(peaks, LEVEL_PERCENTILE, axis=-1, keepdims=True)
    gain = TARGET_LEVEL / np.maximum(level, TARGET_LEVEL / MAX_GAIN)
    scaled: Samples = np.clip(samples * gain, -1, 1).astype(np.float32)
    return scaled
