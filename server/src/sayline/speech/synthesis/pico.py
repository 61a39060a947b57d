"""Runs SVOX Pico in a child process, because some inputs make it hang or crash."""

import subprocess
import sys
from collections.abc import Sequence
from pathlib import Path

import numpy as np

from sayline.speech.audio import Samples, decode_pcm
from sayline.speech.equalization import Spectrum
from sayline.speech.synthesis.normalization import normalize_text
from sayline.speech.synthesis.pauses import scale_pauses
from sayline.speech.synthesizer import SynthesisError, Voice

VOICES = (
    Voice("en-US", "American English", "en"),
    Voice("en-GB", "British English", "en"),
    Voice("de-DE", "Deutsch", "de"),
    Voice("es-ES", "Español", "es"),
    Voice("fr-FR", "Français", "fr"),
    Voice("it-IT", "Italiano", "it"),
)
PICO_COMMAND = (sys.executable, "-I", str(Path(__file__).with_name("pico_process.py")))
# Clients stop waiting after 8 s.
TIMEOUT_SECONDS = 7.0
OUTPUT_PEAK = 0.95
# The English voices are understood best a little slower and lower than Pico's defaults.
ENGLISH_SPEED = 0.9
ENGLISH_PITCH = 0.85
# Above 1.5 kHz, where consonants differ, every voice is 10 to 25 dB weaker than human speech.
EQUALIZER_FREQUENCIES_HZ = (400, 700, 1500, 5000, 8000)
EQUALIZER_GAINS_DB = (0, 6, 14, 16, 8)


class PicoSynthesizer:
    def __init__(
        self, command: Sequence[str] = PICO_COMMAND, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._command = command
        self._timeout_seconds = timeout_seconds

    def list_voices(self) -> Sequence[Voice]:
        return VOICES

    def synthesize_speech(self, text: str, voice: Voice, speed: float) -> Samples:
        pitch = 1.0
        if voice.language == "en":
            speed, pitch = speed * ENGLISH_SPEED, ENGLISH_PITCH
        samples = self._run_pico(normalize_text(text, voice.language), voice, speed, pitch)
        samples = scale_pauses(samples, speed)
        if len(samples) == 0:
            raise SynthesisError(f"Pico returned no audible samples for voice {voice.id}.")
        samples = Spectrum(samples).apply_gains(EQUALIZER_FREQUENCIES_HZ, EQUALIZER_GAINS_DB)
        return samples * np.float32(OUTPUT_PEAK / np.abs(samples).max())

    def _run_pico(self, text: str, voice: Voice, speed: float, pitch: float) -> Samples:
        try:
            process = subprocess.run(
                [*self._command, voice.id, str(speed), str(pitch)],
                input=text.encode(),
                stdout=subprocess.PIPE,
                timeout=self._timeout_seconds,
                check=True,
            )
        except subprocess.TimeoutExpired as error:
            raise SynthesisError(f"Pico timed out after {self._timeout_seconds} s.") from error
        except subprocess.CalledProcessError as error:
            raise SynthesisError(f"Pico exited with status {error.returncode}.") from error
        return decode_pcm(process.stdout)
