import numpy as np
import pytest

from sayline.speech.gain import FRAME_SAMPLES
from sayline.speech.segmenter import Clip
from sayline.speech.sentences import split_sentences


def create_clip(frame_count, pause=slice(0)):
    probabilities = np.ones(frame_count, np.float32)
    probabilities[pause] = 0
    return Clip(0, probabilities, probabilities)


def test_sentences_meet_at_the_pause_between_them():
    clip = create_clip(200, pause=slice(105, 112))

    first, second = split_sentences(clip, "We met at noon. She was early.")

    assert (first.text, second.text) == ("We met at noon.", "She was early.")
    assert first.end_sample == second.start_sample
    assert 105 <= first.end_sample // FRAME_SAMPLES < 112


@pytest.mark.parametrize(
    "text",
    [
        "We went to see Dr. Brown about it.",
        "It starts at 9 a.m. and ends at noon.",
        "The price is 3.50 for each of them.",
        "No. That is not what I said to him before.",
    ],
)
def test_abbreviations_decimals_and_short_sentences_do_not_split(text):
    assert [sentence.text for sentence in split_sentences(create_clip(200), text)] == [text]


def test_sentences_without_spaces_are_split():
    sentences = split_sentences(create_clip(200), "今日は晴れです。明日は雨です。")

    assert [sentence.text for sentence in sentences] == ["今日は晴れです。", "明日は雨です。"]
