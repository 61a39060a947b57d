"""Set operations on half-open sample ranges."""

from collections.abc import Iterable


def merge_ranges(ranges: Iterable[range]) -> list[range]:
    """Return the union of `ranges` as sorted ranges that neither overlap nor touch."""
    merged: list[range] = []
    for span in sorted(filter(None, ranges), key=lambda span: span.start):
        if merged and span.start <= merged[-1].stop:
            merged[-1] = range(merged[-1].start, max(merged[-1].stop, span.stop))
        else:
            merged.append(span)
    return merged


def subtract_ranges(span: range, removed: Iterable[range]) -> list[range]:
    """Return the parts of `span` that are in none of `removed`."""
    remainder: list[range] = []
    start = span.start
    for other in merge_ranges(removed):
        remainder.append(range(start, min(other.start, span.stop)))
        start = max(start, other.stop)
    remainder.append(range(start, span.stop))
    return list(filter(None, remainder))


def overlaps_any(span: range, others: Iterable[range]) -> bool:
    return any(span.start < other.stop and other.start < span.stop for other in others)
