import pickle
from itertools import accumulate, pairwise

import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from sayline.speech.audio import SAMPLE_RATE
from tests.support.speech import (
    collect_finals,
    create_burst,
    create_silence,
    feed_stream,
    join_text,
    open_burst_stream,
)

seeded = settings(max_examples=25, derandomize=True, deadline=None, database=None)

# Each item is the length of a word and of the gap after it, in seconds.
fluent_words = st.lists(st.tuples(st.floats(0.1, 1), st.floats(0.2, 0.6)), min_size=25, max_size=50)
halting_words = st.lists(st.tuples(st.floats(0.1, 1), st.floats(0.2, 2.5)), min_size=1, max_size=25)
word_timings = fluent_words | halting_words
chunk_sizes = st.lists(st.integers(0, 2000) | st.integers(0, 30 * SAMPLE_RATE), max_size=200)


def create_audio(timings):
    """Return the samples and the range of each word. The audio ends with its last word."""
    parts = [part for word, gap in timings for part in (create_burst(word), create_silence(gap))]
    offsets = [0, *accumulate(len(part) for part in parts)]
    return np.concatenate(parts[:-1]), list(zip(offsets[:-1:2], offsets[1::2], strict=True))


def transcribe_chunks(samples, sizes, start_sample=0):
    stream = open_burst_stream(start_sample=start_sample)
    chunks = np.split(samples, list(accumulate(sizes)))
    return [*map(stream.transcribe_chunk, chunks), stream.flush()]


@seeded
@given(word_timings, chunk_sizes)
def test_each_word_is_in_exactly_one_final(timings, sizes):
    finals = collect_finals(transcribe_chunks(create_audio(timings)[0], sizes))

    assert len(join_text(finals).split()) == len(timings)


@seeded
@given(word_timings, chunk_sizes)
def test_finals_do_not_depend_on_chunking(timings, sizes):
    samples, _ = create_audio(timings)

    chunked, whole = transcribe_chunks(samples, sizes), transcribe_chunks(samples, [])

    assert collect_finals(chunked) == collect_finals(whole)


@seeded
@given(word_timings, chunk_sizes, st.integers(0, 10**8))
def test_finals_are_ordered_inside_the_newly_finalized_range(timings, sizes, start_sample):
    samples, _ = create_audio(timings)

    offsets = [start_sample]
    for update in transcribe_chunks(samples, sizes, start_sample):
        offsets += [s for final in update.finals for s in (final.start_sample, final.end_sample)]
        offsets.append(update.finalized_sample)

    assert all(earlier <= later for earlier, later in pairwise(offsets))
    assert offsets[-1] == start_sample + len(samples)


@seeded
@given(word_timings, chunk_sizes)
def test_finalized_sample_is_never_inside_a_word(timings, sizes):
    samples, word_ranges = create_audio(timings)

    offsets = {update.finalized_sample for update in transcribe_chunks(samples, sizes)}

    assert not [offset for offset in offsets for start, end in word_ranges if start < offset < end]


@seeded
@given(word_timings, st.floats(0, 1))
def test_resuming_at_finalized_sample_gives_each_word_once(timings, drop_fraction):
    samples, _ = create_audio(timings)
    before = feed_stream(open_burst_stream(), samples[: 1 + int(drop_fraction * len(samples))])
    offset = before[-1].finalized_sample

    after = transcribe_chunks(samples[offset:], [], offset)

    assert len(join_text(collect_finals(before + after)).split()) == len(timings)


def test_state_does_not_grow_over_four_hours():
    speech, _ = create_audio([(0.5, 0.25)] * 40)
    minute = np.pad(speech, (0, 60 * SAMPLE_RATE - len(speech)))
    stream = open_burst_stream()

    word_count, state_sizes = 0, []
    for _ in range(4 * 60):
        updates = feed_stream(stream, minute, 10 * SAMPLE_RATE)
        word_count += len(join_text(collect_finals(updates)).split())
        state_sizes.append(len(pickle.dumps(stream)))

    assert word_count == 40 * 4 * 60
    assert max(state_sizes) < 1.05 * state_sizes[0]
