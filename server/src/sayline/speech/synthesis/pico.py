"""Runs SVOX Pico in a child process, because some inputs make it hang or crash."""

import subprocess
import sys
import wave
from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryDirectory

from sayline.speech.audio import Samples, decode_pcm
from sayline.speech.synthesizer import Voice

VOICES = (Voice("en-US", "American", "en"), Voice("en-GB", "British", "en"))


class PicoSynthesizer:
    def list_voices(self) -> Sequence[Voice]:
        return VOICES

    def synthesize_speech(self, text: str, voice: Voice, speed: float) -> Samples:
        with TemporaryDirectory() as directory:
            path = str(Path(directory) / "speech.wav")
            options = ["-o", path, "-v", voice.id, "--speed", str(speed), "--", text]
            subprocess.run([sys.executable, "-m", "py_nanotts", *options], check=True, timeout=6)
            with wave.open(path) as file:
                return decode_pcm(file.readframes(file.getnframes()))
