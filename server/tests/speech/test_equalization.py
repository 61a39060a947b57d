import numpy as np
import pytest

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.equalization import (
    BAND_CENTERS_HZ,
    MAX_CORRECTION_DB,
    TYPICAL_LEVELS_DB,
    Spectrum,
    normalize_spectrum,
)
from tests.support.speech import create_noise, create_silence


def create_speech_shaped_noise(treble_db=0):
    """`treble_db` is added to the five highest bands."""
    gains_db = TYPICAL_LEVELS_DB + np.repeat([0, treble_db], 5)
    noise = Spectrum(create_noise(4, 0.1)).apply_gains(BAND_CENTERS_HZ, gains_db)
    # An abrupt start would leak power into the weak bands.
    return noise * np.hanning(len(noise)).astype(np.float32)


def measure_treble_gain_db(samples):
    normalized = normalize_spectrum(samples)
    gains_db = Spectrum(normalized).measure_band_levels() - Spectrum(samples).measure_band_levels()
    return gains_db[-2] - gains_db[1]


@pytest.mark.parametrize(("frequency", "expected_gain"), [(500, 1), (1500, 10**0.5), (3000, 10)])
def test_equalizer_scales_a_tone_without_delaying_it(frequency, expected_gain):
    tone = np.sin(2 * np.pi * frequency * np.arange(SAMPLE_RATE) / SAMPLE_RATE).astype(np.float32)

    filtered = Spectrum(tone).apply_gains([1000, 2000], [0, 20])

    assert filtered[500:-500] == pytest.approx(expected_gain * tone[500:-500], abs=0.05)


@pytest.mark.parametrize(("treble_db", "expected_db"), [(0, 0), (-20, 10), (12, -6)])
def test_spectrum_moves_half_way_to_typical_speech(treble_db, expected_db):
    samples = create_speech_shaped_noise(treble_db)

    assert measure_treble_gain_db(samples) == pytest.approx(expected_db, abs=1)


def test_empty_bands_of_telephone_audio_get_a_limited_gain():
    samples = create_speech_shaped_noise(treble_db=-60)

    assert measure_treble_gain_db(samples) == pytest.approx(MAX_CORRECTION_DB, abs=1)


def test_silence_stays_silent():
    assert not normalize_spectrum(create_silence(0.2)).any()
