import sys

import numpy as np
import psutil
import pytest

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.equalization import TYPICAL_LEVELS_DB, Spectrum
from sayline.speech.synthesis.pico import VOICES, PicoSynthesizer
from sayline.speech.synthesizer import SynthesisError
from tests.support.voices import ENGLISH_VOICES


def measure_seconds(text, voice=VOICES[0], speed=1):
    return len(PicoSynthesizer().synthesize_speech(text, voice, speed)) / SAMPLE_RATE


def create_python_command(code):
    return [sys.executable, "-c", code]


@pytest.mark.parametrize("voice", VOICES, ids=lambda voice: voice.id)
def test_voice_is_loud_and_does_not_clip(voice):
    samples = PicoSynthesizer().synthesize_speech("1, 2, 3", voice, 1)

    assert 0.9 < np.abs(samples).max() < 1


@pytest.mark.parametrize("voice", VOICES, ids=lambda voice: voice.id)
def test_voice_has_about_the_spectrum_of_human_speech(voice):
    samples = PicoSynthesizer().synthesize_speech("1, 2, 3, 4, 5, 6, 7, 8, 9, 10", voice, 1)

    differences_db = Spectrum(samples).measure_band_levels() - TYPICAL_LEVELS_DB

    assert differences_db[4:].mean() == pytest.approx(differences_db[:2].mean(), abs=8)


@pytest.mark.parametrize("voice", ENGLISH_VOICES, ids=lambda voice: voice.id)
@pytest.mark.parametrize("speed", [0.75, 1.5])
def test_speed_divides_the_duration_including_pauses(voice, speed):
    text = "Yes, please. I would like tea, not coffee. Thank you!"

    ratio = measure_seconds(text, voice) / measure_seconds(text, voice, speed)

    assert ratio == pytest.approx(speed, rel=0.04)


@pytest.mark.parametrize("voice", ENGLISH_VOICES, ids=lambda voice: voice.id)
@pytest.mark.parametrize(
    ("text", "words"),
    [
        ("< 5 mg", "less than five milligrams"),
        ("HELP ME", "help me"),
        ("Call 911", "Call nine one one"),
        ("It costs $12.50", "It costs twelve dollars fifty cents"),
        ("Come at 3:30pm", "Come at three thirty PM"),
    ],
)
def test_notation_sounds_exactly_like_its_words(voice, text, words):
    synthesizer = PicoSynthesizer()

    samples = synthesizer.synthesize_speech(text, voice, 1)

    assert np.array_equal(samples, synthesizer.synthesize_speech(words, voice, 1))


@pytest.mark.parametrize("text", ["é" * 500, "W" * 500], ids=["accents", "capitals"])
def test_long_unbroken_run_is_spoken(text):
    assert measure_seconds(text) > 5


def test_all_of_sixty_digits_are_spoken():
    assert measure_seconds("123" * 20) > 1.8 * measure_seconds("123" * 10)


def test_longest_sentence_is_not_truncated():
    assert measure_seconds("water " * 80) > 3.6 * measure_seconds("water " * 20)


def test_markup_is_spoken_and_writes_no_file(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    assert measure_seconds('<genfile file="x">hello</genfile>') > 2 * measure_seconds("hello")
    assert list(tmp_path.iterdir()) == []


def test_hanging_process_is_killed():
    command = create_python_command("import time; time.sleep(600)")

    with pytest.raises(SynthesisError, match="timed out"):
        PicoSynthesizer(command, timeout_seconds=0.2).synthesize_speech("Hello", VOICES[0], 1)

    running = [child for child in psutil.Process().children() if child.status() != "zombie"]
    assert all(command[-1] not in child.cmdline() for child in running)


def test_crash_after_partial_output_is_an_error():
    command = create_python_command("print('partial audio'); raise SystemExit(3)")

    with pytest.raises(SynthesisError, match="status 3"):
        PicoSynthesizer(command).synthesize_speech("Hello", VOICES[0], 1)


@pytest.mark.parametrize("byte_count", [0, 32_000])
def test_empty_or_silent_audio_is_an_error(byte_count):
    command = create_python_command(f"import sys; sys.stdout.buffer.write(bytes({byte_count}))")

    with pytest.raises(SynthesisError, match="no audible samples"):
        PicoSynthesizer(command).synthesize_speech("Hello", VOICES[0], 1)
