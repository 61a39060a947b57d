import shutil

import numpy as np
import pytest
from moonshine_voice import get_assets_path

from sayline.speech.clip_recognizer import Recognition
from sayline.speech.engine import create_transcriber
from tests.support.speech import (
    collect_finals,
    create_silence,
    feed_stream,
    join_text,
    synthesize_speech,
)

SENTENCE = "The train to the city leaves in the morning."


@pytest.fixture
def speech():
    return np.append(synthesize_speech(SENTENCE), create_silence(2))


@pytest.fixture
def engine(tmp_path):
    return create_transcriber(tmp_path, file_thread_count=1)


@pytest.fixture
def korean_model(engine, tmp_path):
    """The bundled English weights, installed as a model of the same architecture."""
    shutil.copytree(get_assets_path() / "tiny-en", tmp_path / "tiny-ko")


@pytest.fixture
def larger_english_model(tmp_path, monkeypatch):
    class LargerRecognizer:
        def __init__(self, model):
            pass

        def recognize_clip(self, clip, vocabulary=()):
            return Recognition("From the larger model.")

    (tmp_path / "small-streaming-en").mkdir()
    monkeypatch.setattr("sayline.speech.engine.LibraryRecognizer", LargerRecognizer)


def test_only_english_is_listed_without_installed_models(engine):
    assert [language.code for language in engine.list_languages()] == ["en"]


def test_language_without_a_model_is_refused(engine):
    with pytest.raises(ValueError, match="language='ko'"):
        engine.open_stream("ko")


@pytest.mark.usefixtures("korean_model")
def test_model_installed_while_running_is_listed(engine):
    assert [language.code for language in engine.list_languages()] == ["en", "ko"]


@pytest.mark.usefixtures("korean_model")
def test_installed_language_gives_partials_and_finals(engine, speech):
    updates = feed_stream(engine.open_stream("ko"), speech)

    assert next(update.partial.text for update in updates if update.partial).startswith("The")
    assert join_text(collect_finals(updates)) == SENTENCE


@pytest.mark.usefixtures("larger_english_model")
def test_larger_english_model_gives_finals_and_the_bundled_one_partials(engine, speech):
    updates = feed_stream(engine.open_stream("en"), speech)

    assert next(update.partial.text for update in updates if update.partial).startswith("The")
    assert join_text(collect_finals(updates)) == "From the larger model."


@pytest.mark.usefixtures("larger_english_model")
def test_larger_english_model_transcribes_files(engine, speech, write_pcm):
    assert join_text(engine.transcribe_file(write_pcm(speech), "en", 1)) == "From the larger model."


def test_unreadable_english_model_leaves_the_bundled_one_working(engine, speech, tmp_path):
    (tmp_path / "small-streaming-en").mkdir()

    updates = feed_stream(engine.open_stream("en"), speech, include_partial=False)

    assert join_text(collect_finals(updates)) == SENTENCE
