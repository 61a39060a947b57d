"""Synthesized speech, fed to the real recognizer, comes back as the typed text."""

import pytest

from benchmarks.replies import TEN_WORD_REPLIES
from benchmarks.scoring import normalize_words
from sayline.preferences.schemas import Preferences
from sayline.speech.synthesis import create_synthesizer
from tests.support.voices import ENGLISH_VOICES

DEFAULT_QUICK_PHRASES = Preferences.model_fields["quick_phrases"].default
# The bundled recognizer mishears one word in each of these.
KNOWN_FAILURES = {
    ("en-US", "I am deaf, so my phone shows what you say."),
    ("en-US", "The pain started yesterday and it is worse at night."),
    ("en-GB", "I am deaf, so my phone shows what you say."),
}


@pytest.fixture(params=ENGLISH_VOICES, ids=lambda voice: voice.id)
def voice(request):
    return request.param


@pytest.fixture
def recognize_reply(voice, engine, write_pcm):
    def recognize(text, speed=1):
        path = write_pcm(create_synthesizer().synthesize_speech(text, voice, speed))
        return " ".join(segment.text for segment in engine.transcribe_file(path, "en", None))

    return recognize


@pytest.mark.parametrize("text", [*TEN_WORD_REPLIES, *DEFAULT_QUICK_PHRASES])
def test_reply_is_recognized_word_for_word(request, recognize_reply, voice, text):
    if (voice.id, text) in KNOWN_FAILURES:
        request.applymarker(pytest.mark.xfail(reason="One word is misheard", raises=AssertionError))

    assert normalize_words(recognize_reply(text)) == normalize_words(text)


@pytest.mark.parametrize("speed", [0.75, 1.5])
def test_reply_is_recognized_at_the_slowest_and_fastest_speed(recognize_reply, speed):
    text = "Could you please tell me where the train station is?"

    assert normalize_words(recognize_reply(text, speed)) == normalize_words(text)
