"""Synthesized speech, fed to the real recognizer, comes back as the typed text."""

import pytest

from benchmarks.scoring import compute_word_error_rate, normalize_words
from benchmarks.synthesis import TEN_WORD_REPLIES
from sayline.speech.synthesis import create_synthesizer


@pytest.fixture(params=["en-US", "en-GB"])
def recognize_reply(request, engine, write_pcm):
    synthesizer = create_synthesizer()
    (voice,) = (voice for voice in synthesizer.list_voices() if voice.id == request.param)

    def recognize(text, speed=1):
        path = write_pcm(synthesizer.synthesize_speech(text, voice, speed))
        return " ".join(segment.text for segment in engine.transcribe_file(path, "en", None))

    return recognize


@pytest.mark.parametrize("speed", [0.75, 1, 1.5])
def test_reply_is_recognized_exactly_at_each_speed(recognize_reply, speed):
    text = "Could you please tell me where the train station is?"

    assert normalize_words(recognize_reply(text, speed)) == normalize_words(text)


def test_most_words_of_everyday_replies_are_recognized(recognize_reply):
    """The bundled recognizer mishears about one word in ten of the American voice."""
    hypothesis = recognize_reply(" ".join(TEN_WORD_REPLIES))

    assert compute_word_error_rate([" ".join(TEN_WORD_REPLIES)], [hypothesis]) < 0.2
