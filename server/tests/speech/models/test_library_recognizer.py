import shutil
from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest

from benchmarks.scoring import normalize_words
from sayline.speech.models.library_recognizer import LibraryRecognizer
from sayline.speech.models.store import InstalledModel
from tests.support.voices import DIALOGUE, join_turns, synthesize_dialogue, synthesize_turn


@pytest.fixture(scope="module")
def recognizer(tiny_spec, bundled_directory):
    return LibraryRecognizer(InstalledModel(tiny_spec, bundled_directory))


def test_concurrent_calls_each_get_their_own_text(recognizer):
    with ThreadPoolExecutor(3) as executor:
        results = executor.map(recognizer.recognize_clip, synthesize_dialogue(speaker_count=1)[:3])

    assert [normalize_words(r.text) for r in results] == list(map(normalize_words, DIALOGUE[:3]))


def test_clip_of_maximum_length_keeps_its_last_words(recognizer):
    clip = join_turns(synthesize_dialogue(speaker_count=1)[:4], 0.5)

    assert normalize_words(recognizer.recognize_clip(clip).text)[-2:] == ["better", "lights"]


def test_vocabulary_corrects_a_similar_word(recognizer):
    clip = synthesize_turn("Please give this letter to Catherine today.", 0)

    assert "Katherine" in recognizer.recognize_clip(clip, ["Katherine"]).text


def test_clip_too_short_for_the_encoder_has_no_text(recognizer):
    assert recognizer.recognize_clip(np.zeros(100, np.float32)).text == ""


def test_concurrent_calls_succeed_after_the_model_is_removed(
    tiny_spec, bundled_directory, tmp_path
):
    directory = shutil.copytree(bundled_directory, tmp_path / "model")
    recognizer = LibraryRecognizer(InstalledModel(tiny_spec, directory))
    shutil.rmtree(directory)

    with ThreadPoolExecutor(2) as executor:
        results = executor.map(recognizer.recognize_clip, [synthesize_turn(DIALOGUE[2], 0)] * 2)

    assert all("library building" in result.text for result in results)
