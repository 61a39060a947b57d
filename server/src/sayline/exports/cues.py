"""Splits passages into subtitle cues that follow broadcast rules."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sayline.exports.passages import Passage

MAX_LINE_LENGTH = 42
MAX_CUE_DURATION_MS = 7000
MIN_CUE_DURATION_MS = 300
PREFERRED_CUE_DURATION_MS = 1000
READING_MS_PER_CHARACTER = 60
SENTENCE_ENDINGS = (".", "?", "!")


@dataclass
class Cue:
    start_ms: int
    end_ms: int
    lines: Sequence[str]


def create_cues(passages: Sequence[Passage]) -> list[Cue]:
    """Return ordered, non-overlapping cues. A speaker's label starts each of their turns."""
    cues: list[Cue] = []
    previous_label = None
    for passage in passages:
        starts_turn = passage.label not in {None, previous_label}
        text = f"{passage.label}: {passage.text}" if starts_turn else passage.text
        cues += split_passage(text, passage.start_ms, passage.end_ms)
        previous_label = passage.label
    remove_overlaps(cues)
    extend_short_cues(cues)
    return cues


def split_passage(text: str, start_ms: int, end_ms: int) -> Iterator[Cue]:
    """Divide the passage's time among its cues in proportion to their length."""
    duration_ms = end_ms - start_ms or get_reading_time_ms(len(text))
    max_length = MAX_CUE_DURATION_MS * len(text) // duration_ms
    groups = list(group_words(text, max_length))
    total_length = sum(map(len, groups))
    offset = 0
    for group in groups:
        cue_start_ms = start_ms + duration_ms * offset // total_length
        offset += len(group)
        cue_end_ms = start_ms + duration_ms * offset // total_length
        yield Cue(cue_start_ms, cue_end_ms, break_lines(group))


def group_words(text: str, max_length: int) -> Iterator[str]:
    """Yield runs of words that fit two lines and `max_length`, preferring whole sentences."""
    group = ""
    for word in split_words(text):
        extended = f"{group} {word}".lstrip()
        ends_sentence = group.endswith(SENTENCE_ENDINGS) and len(group) > MAX_LINE_LENGTH // 2
        if group and (ends_sentence or len(extended) > max_length or not fits_cue(extended)):
            yield group
            group = word
        else:
            group = extended
    yield group


def split_words(text: str) -> Iterator[str]:
    """Yield the words. A run without spaces, as in Chinese, is cut at the line length."""
    for word in text.split():
        for start in range(0, len(word), MAX_LINE_LENGTH):
            yield word[start : start + MAX_LINE_LENGTH]


def fits_cue(text: str) -> bool:
    second_line_start = text.rfind(" ", 0, MAX_LINE_LENGTH + 1) + 1
    return len(text) - second_line_start <= MAX_LINE_LENGTH


def break_lines(text: str) -> list[str]:
    """Return one line if `text` fits, else the two lines that are most equal in length."""
    if len(text) <= MAX_LINE_LENGTH:
        return [text]
    space_indexes = (index for index, character in enumerate(text) if character == " ")
    break_index = min(space_indexes, key=lambda index: max(index, len(text) - index - 1))
    return [text[:break_index], text[break_index + 1 :]]


def remove_overlaps(cues: Sequence[Cue]) -> None:
    """Delay each cue that starts during the previous one, such as speech after a typed line."""
    previous_end_ms = 0
    for cue in cues:
        duration_ms = cue.end_ms - cue.start_ms
        reading_time_ms = get_reading_time_ms(sum(map(len, cue.lines)))
        # A delayed cue gives up at most half of its time, so later cues regain their positions.
        min_duration_ms = max(MIN_CUE_DURATION_MS, min(duration_ms, reading_time_ms) // 2)
        cue.start_ms = max(cue.start_ms, previous_end_ms)
        cue.end_ms = max(cue.end_ms, cue.start_ms + min_duration_ms)
        cue.end_ms = previous_end_ms = min(cue.end_ms, cue.start_ms + MAX_CUE_DURATION_MS)


def extend_short_cues(cues: Sequence[Cue]) -> None:
    """Extend each cue toward its reading time, into the pause that follows it."""
    for index, cue in enumerate(cues):
        end_ms = cue.start_ms + get_reading_time_ms(sum(map(len, cue.lines)))
        if index + 1 < len(cues):
            end_ms = min(end_ms, cues[index + 1].start_ms)
        cue.end_ms = max(cue.end_ms, end_ms)


def get_reading_time_ms(character_count: int) -> int:
    return max(PREFERRED_CUE_DURATION_MS, character_count * READING_MS_PER_CHARACTER)
