"""A `Synthesizer` fake for tests that do not need real speech."""

from collections.abc import Sequence

import numpy as np

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.synthesizer import Voice

TONE_SECONDS = 0.3
FREQUENCY_HZ_BY_VOICE = {
    Voice("tone-low", "Low tone", "en"): 330,
    Voice("tone-high", "High tone", "en"): 660,
}


class ToneSynthesizer:
    """Returns a short sine tone for any text."""

    def list_voices(self) -> Sequence[Voice]:
        return list(FREQUENCY_HZ_BY_VOICE)

    def synthesize_speech(self, text: str, voice: Voice, speed: float) -> Samples:
        times = np.arange(round(SAMPLE_RATE * TONE_SECONDS / speed)) / SAMPLE_RATE
        tone: Samples = np.sin(2 * np.pi * FREQUENCY_HZ_BY_VOICE[voice] * times, dtype=np.float32)
        return tone * np.float32(0.2)
