from concurrent.futures import ThreadPoolExecutor
from itertools import pairwise

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.diarization.file_diarizer import find_speaker_turns
from tests.support.voices import join_turns, synthesize_dialogue


def diarize(encoder, samples, regions, speaker_count=None, on_progress=lambda fraction: None):
    with ThreadPoolExecutor(2) as executor:
        return find_speaker_turns(
            encoder,
            regions,
            lambda start, end: samples[start:end],
            speaker_count,
            executor=executor,
            on_progress=on_progress,
        )


def list_regions(turns):
    return list(pairwise(np.cumsum([0, *map(len, turns)]).tolist()))


def join_keys(turns):
    return "".join(turn.speaker_key for turn in turns)


@pytest.mark.parametrize(("speaker_count", "expected"), [(1, "AAAAAA"), (2, "ABABAB")])
def test_speakers_are_found_without_a_count(encoder, speaker_count, expected):
    turns = synthesize_dialogue(speaker_count)

    assert join_keys(diarize(encoder, join_turns(turns, 0), list_regions(turns))) == expected


def test_keys_follow_the_order_of_first_speech(encoder):
    turns = synthesize_dialogue()[1:]

    assert join_keys(diarize(encoder, join_turns(turns, 0), list_regions(turns))) == "ABABA"


def test_region_is_split_where_speakers_alternate_without_a_pause(encoder):
    turns = synthesize_dialogue()
    samples = join_turns(turns, 0)

    result = diarize(encoder, samples, [(0, len(samples))])

    assert join_keys(result) == "ABABAB"
    expected_starts = [start for start, _ in list_regions(turns)]
    starts = [turn.start_sample for turn in result]
    assert starts == pytest.approx(expected_starts, abs=0.2 * SAMPLE_RATE)


def test_no_regions_give_no_turns(encoder):
    assert diarize(encoder, np.zeros(0, np.float32), []) == []


def test_progress_rises_and_stays_within_one(encoder):
    samples = join_turns(synthesize_dialogue(), 0)
    fractions = []

    diarize(encoder, samples, [(0, len(samples))], on_progress=fractions.append)

    assert fractions == sorted(fractions)
    assert 0 < fractions[0] < fractions[-1] <= 1


@settings(derandomize=True, deadline=None, max_examples=20)
@given(
    offsets=st.sets(st.integers(0, 18 * SAMPLE_RATE), min_size=2, max_size=10).map(sorted),
    speaker_count=st.none() | st.integers(2, 10),
)
def test_turns_cover_the_regions_exactly(encoder, offsets, speaker_count):
    regions = list(zip(offsets[::2], offsets[1::2], strict=False))

    turns = diarize(encoder, join_turns(synthesize_dialogue(), 0.5), regions, speaker_count)

    starts, ends = {t.start_sample for t in turns}, {t.end_sample for t in turns}
    assert list(zip(sorted(starts - ends), sorted(ends - starts), strict=True)) == regions
    assert all(turn.start_sample < turn.end_sample for turn in turns)
    assert all(first.end_sample <= second.start_sample for first, second in pairwise(turns))
