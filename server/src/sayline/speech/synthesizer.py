"""The interface between the server and a speech synthesizer."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from sayline.speech.audio import Samples

MIN_SPEED = 0.75
MAX_SPEED = 1.5
MAX_TEXT_LENGTH = 500


@dataclass(frozen=True)
class Voice:
    id: str
    label: str
    language: str


class SynthesisError(Exception):
    """The engine crashed, timed out or returned no audio."""


class UnspeakableTextError(SynthesisError):
    """The voice cannot pronounce all of the text."""


class Synthesizer(Protocol):
    """Thread-safe speech synthesizer."""

    def list_voices(self) -> Sequence[Voice]:
        """Return all voices. The first voice of each language is its default."""

    def synthesize_speech(self, text: str, voice: Voice, speed: float) -> Samples:
        """Return all of `text` as speech, `speed` times as fast as normal. Blocks.

        Raises `SynthesisError` instead of returning empty or incomplete audio.
        """
