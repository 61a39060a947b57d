"""The speaker encoder's input: 40 Slaney mel bands of power (not log), every 10 ms."""

from functools import cache

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray
from scipy.fft import rfft, rfftfreq
from scipy.signal import get_window
from scipy.sparse import csr_array

from sayline.speech.audio import SAMPLE_RATE, Samples

BAND_COUNT = 40
FRAME_SAMPLES = 160
FFT_SAMPLES = 400

# The Slaney mel scale is linear below 1 kHz (15 mel) and logarithmic above.
LINEAR_LIMIT_HZ = 1000
LINEAR_LIMIT_MEL = 15
LOG_STEP_PER_MEL = 0.06875177742094912

MelFrames = NDArray[np.float32]
"""Shape (frame count, BAND_COUNT). Frame `i` is centred on sample `i * FRAME_SAMPLES`."""


@cache
def _create_filter_bank() -> "csr_array[np.float32]":
    """Sparse, because a dense product wakes the BLAS thread pool, whose threads then spin."""
    max_mel = LINEAR_LIMIT_MEL + np.log(SAMPLE_RATE / 2 / LINEAR_LIMIT_HZ) / LOG_STEP_PER_MEL
    mels = np.linspace(0, max_mel, BAND_COUNT + 2)
    edges_hz = LINEAR_LIMIT_HZ * np.where(
        mels < LINEAR_LIMIT_MEL,
        mels / LINEAR_LIMIT_MEL,
        np.exp(LOG_STEP_PER_MEL * (mels - LINEAR_LIMIT_MEL)),
    )
    frequencies = rfftfreq(FFT_SAMPLES, 1 / SAMPLE_RATE)
    filters = [
        np.interp(frequencies, edges, [0, 2 / (edges[2] - edges[0]), 0])
        for edges in sliding_window_view(edges_hz, 3)
    ]
    return csr_array(np.array(filters, np.float32))


def compute_mel_frames(samples: Samples) -> MelFrames:
    padded = np.pad(samples, FFT_SAMPLES // 2)
    frames = sliding_window_view(padded, FFT_SAMPLES)[::FRAME_SAMPLES]
    spectrum = rfft(frames * get_window("hann", FFT_SAMPLES).astype(np.float32))
    power = spectrum.real**2 + spectrum.imag**2
    mel_frames: MelFrames = (_create_filter_bank() @ power.T).T
    return mel_frames
