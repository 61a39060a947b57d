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


class Spectrum:
    """The Fourier transform of a whole clip."""

    def __init__(self, samples: Samples) -> None:
        self._sample_count = len(samples)
        self._length = next_fast_len(len(samples) + FILTER_MARGIN_SAMPLES, real=True)
        self._bins = rfft(samples, self._length)

    def measure_band_levels(self) -> Samples:
        """Return the mean power density of each band, in decibels."""
        bands = np.split(np.abs(self._bins) ** 2, BAND_EDGES_HZ * self._length // SAMPLE_RATE)
        levels: Samples = 10 * np.log10([band.mean() + 1e-12 for band in bands[1:-1]])
        return levels

    def apply_gains(self, frequencies_hz: Sequence[float], gains_db: Sequence[float]) -> Samples:
        """Return the clip filtered with no delay, by gains interpolated between the frequencies."""
        curve_db = np.interp(rfftfreq(self._length, 1 / SAMPLE_RATE), frequencies_hz, gains_db)
        gains = 10 ** (curve_db.astype(np.float32) / 20)
        return irfft(self._bins * gains, self._length)[: self._sample_count].astype(np.float32)


def normalize_spectrum(samples: Samples) -> Samples:
    """Move a clip with too little or too much treble toward the spectrum of typical speech."""
    spectrum = Spectrum(samples)
    differences = TYPICAL_LEVELS_DB - spectrum.measure_band_levels()
    differences -= differences[:REFERENCE_BAND_COUNT].mean()
    gains_db = np.clip(CORRECTION_FRACTION * differences, -MAX_CORRECTION_DB, MAX_CORRECTION_DB)
    return normalize_gain(spectrum.apply_gains(BAND_CENTERS_HZ, gains_db.tolist()))
