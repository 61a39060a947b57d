"""The sample ranges of a live recording that the recognizer has processed."""

from sayline.transcripts.models import Transcript
from sayline.transcripts.ranges import subtract_ranges
from sayline.transcripts.schemas import SampleRange


def get_coverage(transcript: Transcript) -> list[range]:
    return [range(span.lower or 0, span.upper or 0) for span in transcript.covered_ranges]


def get_uncovered_ranges(transcript: Transcript) -> list[SampleRange]:
    """Return the parts of a live recording, up to `end_sample`, that have no captions."""
    return [
        SampleRange(start_sample=span.start, end_sample=span.stop)
        for span in subtract_ranges(range(transcript.end_sample), get_coverage(transcript))
    ]
