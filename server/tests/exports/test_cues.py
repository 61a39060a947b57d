from itertools import pairwise

from hypothesis import given, settings, strategies

from sayline.exports.cues import Cue, create_cues
from sayline.exports.passages import Passage

check_property = settings(derandomize=True, deadline=None, max_examples=100)


@strategies.composite
def generate_passages(draw):
    words = strategies.text("abcdefg.", min_size=1, max_size=60)
    passages, time_ms = [], 0
    for text in draw(strategies.lists(strategies.lists(words, min_size=1).map(" ".join))):
        start_ms = time_ms + draw(strategies.sampled_from([0, 50, 5000]))
        time_ms = start_ms + draw(strategies.sampled_from([0, 1, 400, 6000, 90_000]))
        passages.append(Passage(start_ms, time_ms, text, label=None))
    return passages


@check_property
@given(generate_passages())
def test_cues_have_at_most_two_lines_of_42_characters(passages):
    for cue in create_cues(passages):
        assert len(cue.lines) <= 2
        assert all(0 < len(line) <= 42 for line in cue.lines)


@check_property
@given(generate_passages())
def test_cues_are_visible_for_at_most_seven_seconds(passages):
    assert all(300 <= cue.end_ms - cue.start_ms <= 7000 for cue in create_cues(passages))


@check_property
@given(generate_passages())
def test_cues_do_not_overlap(passages):
    assert all(first.end_ms <= second.start_ms for first, second in pairwise(create_cues(passages)))


@check_property
@given(generate_passages())
def test_cues_keep_every_character_in_order(passages):
    cue_text = "".join(line for cue in create_cues(passages) for line in cue.lines)
    passage_text = "".join(passage.text for passage in passages)

    assert cue_text.replace(" ", "") == passage_text.replace(" ", "")


def test_label_starts_each_turn():
    passages = [
        Passage(0, 2000, "One", "Ana"),
        Passage(2000, 4000, "Two", "Ana"),
        Passage(4000, 6000, "Three", "Ben"),
    ]

    assert create_cues(passages) == [
        Cue(0, 2000, ["Ana: One"]),
        Cue(2000, 4000, ["Two"]),
        Cue(4000, 6000, ["Ben: Three"]),
    ]


def test_short_cue_is_extended_into_the_following_pause():
    assert create_cues([Passage(0, 400, "No.", None)]) == [Cue(0, 1000, ["No."])]


def test_typed_line_delays_only_the_cue_after_it():
    passages = [
        Passage(0, 0, "Yes", "Me"),
        Passage(100, 4000, "Good", "Ana"),
        Passage(4000, 6000, "Next", "Ana"),
    ]

    times = [(cue.start_ms, cue.end_ms) for cue in create_cues(passages)]

    assert times == [(0, 1000), (1000, 4000), (4000, 6000)]


def test_two_lines_are_balanced():
    [cue] = create_cues([Passage(0, 4000, "We will meet at the station at half past nine", None)])

    assert cue.lines == ["We will meet at the", "station at half past nine"]
