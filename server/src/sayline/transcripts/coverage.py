from sayline.transcripts.models import Transcript
from sayline.transcripts.schemas import SampleRange


def get_uncovered_ranges(transcript: Transcript) -> list[SampleRange]:
    """Return the parts of a live recording, up to `end_sample`, that have no captions."""
    bounds = [0]
    for covered in transcript.covered_ranges:
        bounds += [covered.lower or 0, covered.upper or 0]
    bounds.append(transcript.end_sample)
    return [
        SampleRange(start_sample=start, end_sample=end)
        for start, end in zip(bounds[::2], bounds[1::2], strict=True)
        if start < end
    ]
