"""Removes the repetition of a decoder that did not stop."""

from collections.abc import Sequence

MAX_LOOP_TOKEN_COUNT = 24


def collapse_loop(tokens: Sequence[int]) -> Sequence[int]:
    """Keep one copy of the run that repeats at the end of `tokens`.

    Only for output that reached the token limit: speech has real repeats, such as "7000032".
    """
    kept_count = len(tokens)
    for period in range(1, MAX_LOOP_TOKEN_COUNT + 1):
        end = len(tokens)
        while end > period and tokens[end - 1] == tokens[end - 1 - period]:
            end -= 1
        if len(tokens) - end >= period:
            kept_count = min(kept_count, end)
    return tokens[:kept_count]
