"""Reads and inserts of a transcript's segments and speakers."""

import uuid
from collections.abc import Sequence

from pydantic import TypeAdapter
from sqlalchemy import Select, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayline.errors import NotFoundError
from sayline.transcripts import schemas
from sayline.transcripts.models import TYPED_SPEAKER_KEY, Segment, Speaker, Transcript

SEGMENT_ORDER = (Segment.start_ms, Segment.end_ms, Segment.tie_index)

_segment_list_adapter = TypeAdapter(list[schemas.Segment])


def get_default_label(speaker_key: str) -> str:
    """Return "Me" for ME, and "Speaker 1", "Speaker 2" and so on for A, B."""
    if speaker_key == TYPED_SPEAKER_KEY:
        return "Me"
    number = 0
    for letter in speaker_key:
        number = number * 26 + ord(letter) - ord("A") + 1
    return f"Speaker {number}"


def add_segments(session: Session, transcript_id: uuid.UUID, segments: Sequence[Segment]) -> None:
    """Insert `segments` and their missing speakers. The caller holds the transcript's lock."""
    for key in {segment.speaker_key for segment in segments}:
        session.execute(
            insert(Speaker)
            .values(transcript_id=transcript_id, key=key, label=get_default_label(key))
            .on_conflict_do_nothing()
        )
    for segment in segments:
        segment.transcript_id = transcript_id
        # Segments do not overlap, so only those of zero duration can have equal times.
        if segment.start_ms == segment.end_ms:
            segment.tie_index = session.execute(
                select(func.count()).where(
                    Segment.transcript_id == transcript_id,
                    Segment.start_ms == segment.start_ms,
                    Segment.end_ms == segment.end_ms,
                )
            ).scalar_one()
        session.add(segment)
    session.flush()
    new_lines = "".join(f"{segment.folded_text}\n" for segment in segments)
    session.execute(
        update(Transcript)
        .where(Transcript.id == transcript_id)
        .values(folded_captions=Transcript.folded_captions + new_lines)
        .execution_options(synchronize_session=False)
    )


def load_segments(session: Session, transcript_id: uuid.UUID) -> list[schemas.Segment]:
    result = session.execute(select_indexed_segments(transcript_id).order_by(*SEGMENT_ORDER))
    names = list(result.keys())
    return _segment_list_adapter.validate_python(
        [dict(zip(names, row, strict=True)) for row in result.all()]
    )


def load_segment(
    session: Session, transcript_id: uuid.UUID, segment_id: uuid.UUID
) -> schemas.Segment:
    segments = select_indexed_segments(transcript_id).subquery()
    row = session.execute(select(segments).where(segments.c.id == segment_id)).mappings().first()
    if row is None:
        raise NotFoundError(f"Segment {segment_id} does not exist.")
    return schemas.Segment.model_validate(dict(row))


def select_indexed_segments(transcript_id: uuid.UUID) -> Select[*tuple[object, ...]]:
    """The index is computed on read, so an insert in the middle renumbers no rows."""
    return select(
        *(getattr(Segment, name) for name in schemas.SegmentInput.model_fields),
        Segment.transcript_id,
        (func.row_number().over(order_by=SEGMENT_ORDER) - 1).label("index"),
    ).where(Segment.transcript_id == transcript_id)


def load_speakers(session: Session, transcript_id: uuid.UUID) -> list[schemas.Speaker]:
    speakers = session.scalars(
        select(Speaker)
        .where(Speaker.transcript_id == transcript_id)
        .order_by(func.length(Speaker.key), Speaker.key)
    )
    return [schemas.Speaker.model_validate(speaker) for speaker in speakers]
