import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.diarization.centroids import PADDING_SECONDS, SpeakerCentroids
from tests.support.embeddings import create_voices, sample_embedding


@pytest.fixture
def random():
    return np.random.default_rng(0)


def create_segments(random, voices, turns):
    """`turns` are (voice index, seconds). Return the arguments of `assign_speaker` for each."""
    return [
        (
            sample_embedding(random, voices[index], seconds),
            (seconds + PADDING_SECONDS) * SAMPLE_RATE,
        )
        for index, seconds in turns
    ]


def assign_keys(segments):
    centroids = SpeakerCentroids.from_bytes(None)
    return "".join(centroids.assign_speaker(*segment) for segment in segments)


def test_returning_speakers_get_their_keys_back(random):
    turns = [(index, 4) for index in (2, 0, 2, 1, 0, 1)]

    assert assign_keys(create_segments(random, create_voices(random, 3), turns)) == "ABACBC"


def test_short_segment_does_not_create_a_speaker(random):
    segments = create_segments(random, create_voices(random, 2, cosine=0.3), [(0, 5), (1, 1)])

    assert assign_keys(segments) == "AA"


def test_short_segment_of_a_known_speaker_gets_that_key(random):
    turns = [(0, 5), (1, 5), (0, 0.5), (1, 0.5)]

    assert assign_keys(create_segments(random, create_voices(random, 2), turns)) == "ABAB"


def test_two_voices_that_share_a_key_are_separated(random):
    turns_too_short_to_create_a_speaker = [(0, 1.2), (1, 1.2)] * 8
    segments = create_segments(
        random, create_voices(random, 2), turns_too_short_to_create_a_speaker
    )

    keys = assign_keys(segments)

    assert keys.startswith("AA")
    assert keys.endswith("ABABAB")


def test_segment_without_embedding_continues_the_previous_speaker(random):
    segments = create_segments(random, create_voices(random, 2), [(0, 4), (1, 4)])

    assert assign_keys([(None, SAMPLE_RATE), *segments, (None, SAMPLE_RATE)]) == "AABB"


def test_at_most_ten_keys_are_used(random):
    segments = create_segments(random, create_voices(random, 14), [(i, 5) for i in range(14)])

    assert set(assign_keys(segments)) == set("ABCDEFGHIJ")


def test_state_stays_bounded_in_a_long_session(random):
    centroids = SpeakerCentroids.from_bytes(None)
    for segment in create_segments(random, create_voices(random, 2), [(0, 4), (1, 4)] * 200):
        centroids.assign_speaker(*segment)

    assert len(centroids.to_bytes()) < 20_000


@settings(derandomize=True, deadline=None, max_examples=40)
@given(st.lists(st.tuples(st.integers(0, 4), st.floats(0.1, 15)), max_size=40))
def test_restoring_the_state_before_each_segment_changes_no_key(turns):
    random = np.random.default_rng(0)
    segments = create_segments(random, create_voices(random, 5), turns)
    keys, data = "", None

    for segment in segments:
        centroids = SpeakerCentroids.from_bytes(data)
        keys += centroids.assign_speaker(*segment)
        data = centroids.to_bytes()

    assert keys == assign_keys(segments)
