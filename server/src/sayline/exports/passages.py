"""The content of an export: labelled segments and gap markers, in time order."""

from dataclasses import dataclass

from sayline.speech.audio import SAMPLES_PER_MS
from sayline.transcripts.schemas import SampleRange, Transcript

# A shorter gap cannot hold a word.
MIN_GAP_MS = 200


@dataclass(frozen=True)
class Passage:
    start_ms: int
    end_ms: int
    text: str
    label: str | None
    """The speaker's label; None for a gap marker."""


def list_passages(transcript: Transcript) -> list[Passage]:
    labels = {speaker.key: normalize_text(speaker.label) for speaker in transcript.speakers}
    passages = [
        Passage(segment.start_ms, segment.end_ms, text, labels[segment.speaker_key])
        for segment in transcript.segments
        if (text := normalize_text(segment.text))
    ]
    passages += (
        create_gap_marker(gap)
        for gap in transcript.uncovered_ranges
        if gap.end_sample - gap.start_sample >= MIN_GAP_MS * SAMPLES_PER_MS
    )
    return sorted(passages, key=lambda passage: passage.start_ms)


def create_gap_marker(gap: SampleRange) -> Passage:
    start_ms, end_ms = gap.start_sample // SAMPLES_PER_MS, gap.end_sample // SAMPLES_PER_MS
    text = f"[No captions from {format_time(start_ms)} to {format_time(end_ms)}]"
    # Zero duration gives the marker one cue, shown for its reading time.
    return Passage(start_ms, start_ms, text, label=None)


def normalize_text(text: str) -> str:
    """Join the words with single spaces. A blank line would end a subtitle cue."""
    return " ".join(text.split())


def format_time(time_ms: int) -> str:
    """Return mm:ss, or h:mm:ss from one hour."""
    minutes, seconds = divmod(time_ms // 1000, 60)
    hours, minutes = divmod(minutes, 60)
    return f"{hours}:{minutes:02}:{seconds:02}" if hours else f"{minutes:02}:{seconds:02}"
