from dataclasses import astuple

import numpy as np
import pytest

from sayline.speech.diarization.clustering import EmbeddedWindows, cluster_windows
from tests.support.embeddings import create_voices, sample_embedding

WINDOW_SECONDS = 1.6
WINDOWS_PER_TURN = 4


def create_windows(turn_speakers, cosine=0.6):
    """Return the windows of a conversation, and the true speaker of each."""
    random = np.random.default_rng(0)
    speakers = np.repeat(turn_speakers, WINDOWS_PER_TURN)
    voices = create_voices(random, speakers.max() + 1, cosine)
    windows = EmbeddedWindows(
        np.array([sample_embedding(random, voice, WINDOW_SECONDS) for voice in voices[speakers]]),
        seconds=np.full(len(speakers), WINDOW_SECONDS),
        follows_pause=np.arange(len(speakers)) % WINDOWS_PER_TURN == 0,
    )
    return windows, speakers


def is_same_partition(labels, speakers):
    return len(set(zip(labels, speakers, strict=True))) == len(set(labels)) == len(set(speakers))


@pytest.mark.parametrize("speaker_count", [1, 2, 3, 6, 10])
def test_speaker_count_is_estimated(speaker_count):
    windows, speakers = create_windows(list(range(speaker_count)) * 4)

    assert is_same_partition(cluster_windows(windows, None), speakers)


def test_four_hours_of_two_people_give_two_speakers():
    windows, speakers = create_windows([0, 1] * 1125)

    assert is_same_partition(cluster_windows(windows, None), speakers)


def test_looped_recording_has_the_speakers_of_one_copy():
    windows, speakers = create_windows([0, 1] * 2)
    looped = EmbeddedWindows(*(np.concatenate([values] * 20) for values in astuple(windows)))

    assert is_same_partition(cluster_windows(looped, None), np.tile(speakers, 20))


def test_brief_speaker_with_a_distinct_voice_is_kept_in_a_long_recording():
    windows, speakers = create_windows([0] * 200 + [1] * 4 + [0] * 200)

    assert is_same_partition(cluster_windows(windows, None), speakers)


def test_given_count_separates_voices_that_the_estimate_merges():
    windows, speakers = create_windows([0, 1] * 10, cosine=0.88)

    assert len(set(cluster_windows(windows, None))) == 1
    assert is_same_partition(cluster_windows(windows, 2), speakers)


def test_given_count_is_an_upper_bound():
    windows, _ = create_windows([0, 1, 2, 3] * 4)

    assert len(set(cluster_windows(windows, 2))) == 2


def test_estimate_is_at_most_ten():
    windows, _ = create_windows(list(range(14)) * 3)

    assert len(set(cluster_windows(windows, None))) == 10
