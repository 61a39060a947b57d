"""Inserts segments anywhere in a transcript while keeping them ordered and non-overlapping."""

import uuid

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sayline.speech.audio import SAMPLES_PER_MS
from sayline.speech.transcriber import TimedText
from sayline.transcripts.models import Segment
from sayline.transcripts.segments import SEGMENT_ORDER, add_segments


def create_segment(speech: TimedText, speaker_key: str) -> Segment:
    return Segment(
        speaker_key=speaker_key,
        start_ms=speech.start_sample // SAMPLES_PER_MS,
        end_ms=speech.end_sample // SAMPLES_PER_MS,
        text=speech.text,
    )


def insert_segment(session: Session, transcript_id: uuid.UUID, segment: Segment) -> None:
    """A segment that falls inside another moves to its end, with zero duration.

    That applies to typed lines, and to late backfill where the user merged across the gap.
    """
    enclosing_end_ms = session.scalar(
        select(func.max(Segment.end_ms)).where(
            Segment.transcript_id == transcript_id,
            Segment.start_ms < Segment.end_ms,
            Segment.start_ms < segment.end_ms,
            Segment.end_ms > segment.start_ms,
        )
    )
    if enclosing_end_ms is not None:
        segment.start_ms = segment.end_ms = enclosing_end_ms
    move_enclosed_lines(session, transcript_id, segment)
    add_segments(session, transcript_id, [segment])


def move_enclosed_lines(session: Session, transcript_id: uuid.UUID, segment: Segment) -> None:
    lines = session.scalars(
        select(Segment)
        .where(
            Segment.transcript_id == transcript_id,
            Segment.start_ms > segment.start_ms,
            Segment.end_ms <= segment.end_ms,
        )
        .order_by(*SEGMENT_ORDER)
    )
    for tie_index, line in enumerate(lines.all()):
        line.start_ms = line.end_ms = segment.end_ms
        line.tie_index = tie_index
