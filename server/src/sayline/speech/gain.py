"""Level normalization. A percentile of the frame peaks sets the gain, so a click does not."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from sayline.speech.audio import Samples

FRAME_SAMPLES = 512
TARGET_LEVEL = 0.4
LEVEL_PERCENTILE = 95
MAX_CLIP_GAIN = 100
MAX_RUNNING_GAIN = 30
RUNNING_WINDOW_FRAMES = 125
LIMITER_WINDOW_FRAMES = 8


def split_frames(samples: Samples) -> Samples:
    """Return the complete frames of `samples` as rows."""
    return samples[: len(samples) // FRAME_SAMPLES * FRAME_SAMPLES].reshape(-1, FRAME_SAMPLES)


def normalize_gain(samples: Samples) -> Samples:
    """Scale `samples`, which hold at least one frame, by a single gain."""
    gain = _compute_gain(np.abs(split_frames(samples)).max(axis=1), MAX_CLIP_GAIN)
    normalized: Samples = np.clip(samples * gain, -1, 1)
    return normalized


class RunningGain:
    """Amplifies each frame by the level of the preceding 4 s, whatever the size of the chunks."""

    def __init__(self) -> None:
        self._previous_peaks = np.zeros(RUNNING_WINDOW_FRAMES - 1, np.float32)

    def amplify_frames(self, frames: Samples) -> Samples:
        peaks = np.concatenate([self._previous_peaks, np.abs(frames).max(axis=1)])
        self._previous_peaks = peaks[len(frames) :]
        windows = sliding_window_view(peaks, RUNNING_WINDOW_FRAMES)
        # The gain is at its maximum after silence, and a clipped short word is not detected.
        limit = 1 / (windows[:, -LIMITER_WINDOW_FRAMES:].max(axis=1, keepdims=True) + 1e-6)
        gain = np.minimum(_compute_gain(windows, MAX_RUNNING_GAIN), limit)
        amplified: Samples = frames * np.maximum(gain, 1)
        return amplified


def _compute_gain(peaks: Samples, max_gain: float) -> Samples:
    level = np.percentile(peaks, LEVEL_PERCENTILE, axis=-1, keepdims=True)
    gain: Samples = (TARGET_LEVEL / np.maximum(level, TARGET_LEVEL / max_gain)).astype(np.float32)
    return gain
