"""Backfill and typed lines that arrive while the user edits a finished transcript."""

import random
from functools import partial

import pytest

from tests.support.fake_transcriber import make_sentence
from tests.support.live import count_samples
from tests.support.transcripts import build_save

SENTENCE_COUNT = 8
SENTENCE_MS = 2400
TYPED_LINE_COUNT = 6
MERGE_COUNT = 4


def backfill_sentence(live, index):
    pcm = make_sentence(2 * index + 1, 2 * index + 2)
    live.backfill(pcm, offset=index * count_samples(pcm))


def merge_random_segments(live, generator):
    """Merge a speech segment with the next one, across any gap between them."""
    transcript = live.get_transcript()
    segments = transcript["segments"]
    indexes = [index for index, item in enumerate(segments[:-1]) if item["origin"] == "speech"]
    if indexes:
        index = generator.choice(indexes)
        following = segments.pop(index + 1)
        segments[index]["text"] += f" {following['text']}"
        segments[index]["endMs"] = following["endMs"]
        live.client.put(live.path, json=build_save(transcript)).raise_for_status()


def apply_random_changes(live, seed):
    generator = random.Random(seed)
    times_ms = generator.choices(range(0, SENTENCE_COUNT * SENTENCE_MS, 100), k=TYPED_LINE_COUNT)
    changes = [
        *(partial(backfill_sentence, live, index) for index in range(SENTENCE_COUNT)),
        *(partial(live.type_line, f"t{index}", time_ms) for index, time_ms in enumerate(times_ms)),
        *[partial(merge_random_segments, live, generator)] * MERGE_COUNT,
    ]
    generator.shuffle(changes)
    for apply_change in changes:
        apply_change()


@pytest.mark.parametrize("seed", range(5))
def test_the_transcript_stays_savable_with_each_word_once(client, live, seed):
    live.finish()

    apply_random_changes(live, seed)

    assert client.put(live.path, json=build_save(live.get_transcript())).status_code == 200
    spoken_words = [f"w{index + 1}" for index in range(2 * SENTENCE_COUNT)]
    typed_words = [f"t{index}" for index in range(TYPED_LINE_COUNT)]
    assert sorted(" ".join(live.get_texts()).split()) == sorted(spoken_words + typed_words)
