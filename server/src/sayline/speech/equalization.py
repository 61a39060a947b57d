"""Changes the balance of low and high frequencies, for recognition and for synthesis."""

from collections.abc import Sequence

import numpy as np
from scipy.fft import irfft, next_fast_len, rfft, rfftfreq

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.gain import normalize_gain

BAND_EDGES_HZ = np.array([100, 300, 550, 850, 1250, 1800, 2500, 3400, 4500, 5800, 7400])
BAND_CENTERS_HZ = np.sqrt(BAND_EDGES_HZ[:-1] * BAND_EDGES_HZ[1:]).tolist()
# The mean power density of each band in clean read speech.
TYPICAL_LEVELS_DB = np.array([0, 0, -3, -8, -10, -15, -18, -20, -23, -26])
# The lowest bands hold most of the power, so the other bands are compared with them.
REFERENCE_BAND_COUNT = 4
# A clip's spectrum also depends on its words, and a full correction amplifies noise.
CORRECTION_FRACTION = 0.5
MAX_CORRECTION_DB = 15
# Keeps the filter's response from wrapping around the ends.
FILTER_MARGIN_SAMPLES = 512


def apply_equalizer(
    samples: Samples, frequencies_hz: Sequence[float], gains_db: Sequence[float]
) -> Samples:
    """Filter with no delay. The gain is interpolated between `frequencies_hz`."""
    length = _get_transform_length(samples)
    curve_db = np.interp(rfftfreq(length, 1 / SAMPLE_RATE), frequencies_hz, gains_db)
    gains = 10 ** (curve_db.astype(np.float32) / 20)
    return irfft(rfft(samples, length) * gains, length)[: len(samples)].astype(np.float32)


def normalize_spectrum(samples: Samples) -> Samples:
    """Move a muffled or thin recording toward the spectrum of typical speech."""
    differences = TYPICAL_LEVELS_DB - measure_band_levels(samples)
    differences -= differences[:REFERENCE_BAND_COUNT].mean()
    gains_db = np.clip(CORRECTION_FRACTION * differences, -MAX_CORRECTION_DB, MAX_CORRECTION_DB)
    return normalize_gain(apply_equalizer(samples, BAND_CENTERS_HZ, gains_db.tolist()))


def measure_band_levels(samples: Samples) -> Samples:
    """Return the mean power density of each band, in decibels."""
    length = _get_transform_length(samples)
    bands = np.split(np.abs(rfft(samples, length)) ** 2, BAND_EDGES_HZ * length // SAMPLE_RATE)
    levels: Samples = 10 * np.log10([band.mean() + 1e-12 for band in bands[1:-1]])
    return levels


def _get_transform_length(samples: Samples) -> int:
    return next_fast_len(len(samples) + FILTER_MARGIN_SAMPLES, real=True)
