"""Speech synthesis with SVOX Pico."""

from sayline.speech.synthesis.pico import PicoSynthesizer
from sayline.speech.synthesizer import Synthesizer


def create_synthesizer() -> Synthesizer:
    return PicoSynthesizer()
