import io
import sys
import wave

import pytest

from sayline.speech.synthesis import create_synthesizer
from sayline.speech.synthesis.pico import PicoSynthesizer


@pytest.fixture
def synthesizer():
    return create_synthesizer()


def request_speech(client, text="Thank you", **fields):
    return client.post("/tts", json={"text": text, **fields})


def test_english_voices_are_listed_by_default(client):
    assert client.get("/voices").json() == [
        {"id": "en-US", "label": "American English", "language": "en"},
        {"id": "en-GB", "label": "British English", "language": "en"},
    ]


@pytest.mark.parametrize(("language", "expected_ids"), [("es", ["es-ES"]), ("ja", [])])
def test_voices_are_filtered_by_language(client, language, expected_ids):
    voices = client.get("/voices", params={"language": language}).json()

    assert [voice["id"] for voice in voices] == expected_ids


def test_speech_is_16_khz_mono_wav(client):
    response = request_speech(client)

    assert response.headers["Content-Type"] == "audio/wav"
    with wave.open(io.BytesIO(response.content)) as file:
        assert (file.getframerate(), file.getnchannels(), file.getsampwidth()) == (16_000, 1, 2)
        assert file.getnframes() > 8_000


def test_voice_id_selects_the_voice(client):
    british, american = (request_speech(client, voiceId=name) for name in ("en-GB", "en-US"))

    assert british.content != american.content


def test_higher_speed_gives_shorter_audio(client):
    assert len(request_speech(client, speed=1.5).content) < len(request_speech(client).content)


@pytest.mark.parametrize(("language", "default_id"), [("en", "en-US"), ("es", "es-ES")])
def test_unknown_voice_uses_the_default_of_the_language(client, language, default_id):
    response = request_speech(client, voiceId="a-device-voice", language=language)

    assert response.content == request_speech(client, voiceId=default_id).content


@pytest.mark.parametrize(
    "fields", [{"text": " "}, {"text": "a" * 501}, {"speed": 0.74}, {"speed": 1.51}]
)
def test_invalid_request_is_rejected(client, fields):
    response = request_speech(client, **fields)

    assert (response.status_code, response.json()["code"]) == (422, "validation_error")


@pytest.mark.parametrize("fields", [{"text": "👍👍"}, {"text": "请帮助我"}, {"language": "ja"}])
def test_unspeakable_request_is_an_error(client, fields):
    response = request_speech(client, **fields)

    assert (response.status_code, response.json()["code"]) == (422, "unspeakable_text")


@pytest.mark.parametrize("synthesizer", [PicoSynthesizer([sys.executable, "-c", "exit(1)"])])
def test_engine_failure_is_reported(client):
    response = request_speech(client)

    assert (response.status_code, response.json()["code"]) == (503, "synthesis_failed")


def test_rate_limit_counts_per_user(client, settings, create_account):
    settings.rate_limit_synthesis_per_user = "1/hour"
    request_speech(client)

    other_response = client.post("/tts", json={"text": "Hello"}, headers=create_account().headers)

    assert request_speech(client).json()["code"] == "rate_limited"
    assert other_response.status_code == 200
