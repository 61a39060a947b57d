"""Changes that a user makes to a transcript: a full save, a speaker rename, a bookmark."""

import uuid
from collections import Counter
from collections.abc import Sequence
from operator import attrgetter
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ARRAY, Uuid, any_, delete, func, literal, select, text, update
from sqlalchemy.orm import Session

from sayline.errors import ConflictError, InvalidRequestError, NotFoundError
from sayline.transcripts import schemas
from sayline.transcripts.folding import fold_text
from sayline.transcripts.models import (
    TYPED_SPEAKER_KEY,
    Segment,
    SegmentOrigin,
    Speaker,
    Transcript,
    TranscriptStatus,
)
from sayline.transcripts.queries import get_owned_transcript
from sayline.transcripts.segments import load_segment
from sayline.transcripts.service import load_transcript

STORED_FIELD_NAMES = (*schemas.SegmentInput.model_fields, "tie_index")
get_input_fields = attrgetter(*schemas.SegmentInput.model_fields)


class RevisionConflictError(ConflictError):
    code = "revision_conflict"


class NotEditableError(ConflictError):
    code = "not_editable"


def save_transcript(
    session: Session, user_id: uuid.UUID, transcript_id: uuid.UUID, body: schemas.TranscriptSave
) -> schemas.Transcript:
    validate_content(body.segments, body.speakers)
    # Concurrent saves wait for this lock, and then see the winner's revision.
    transcript = get_owned_transcript(session, user_id, transcript_id, for_update=True)
    if transcript.status is not TranscriptStatus.READY:
        raise NotEditableError(f'Transcript status is "{transcript.status}"; expected "ready".')

    if transcript.last_save_id != body.save_id:
        if transcript.revision != body.revision:
            raise RevisionConflictError(
                f"revision is {body.revision}; the stored revision is {transcript.revision}.",
                revision=transcript.revision,
            )
        replace_speakers(session, transcript_id, body.speakers)
        replace_segments(session, transcript_id, body.segments)
        transcript.title = body.title
        transcript.folded_captions = join_folded_text(session, transcript_id)
        transcript.revision += 1
        transcript.last_save_id = body.save_id
        session.flush()

    saved = load_transcript(session, transcript)
    session.commit()
    return saved


def validate_content(
    segments: Sequence[schemas.SegmentInput], speakers: Sequence[schemas.Speaker]
) -> None:
    speaker_keys = {speaker.key for speaker in speakers}
    if len(speaker_keys) != len(speakers):
        raise InvalidRequestError("speakers has a duplicate key.")
    if len({segment.id for segment in segments}) != len(segments):
        raise InvalidRequestError("segments has a duplicate id.")

    previous_end_ms = 0
    for index, segment in enumerate(segments):
        if segment.speaker_key not in speaker_keys:
            raise InvalidRequestError(f"segments[{index}].speakerKey is not in speakers.")
        if segment.end_ms < segment.start_ms:
            raise InvalidRequestError(f"segments[{index}].endMs is before its startMs.")
        if segment.start_ms < previous_end_ms:
            raise InvalidRequestError(f"segments[{index}].startMs is before the previous endMs.")
        if segment.origin is SegmentOrigin.TYPED and (
            segment.start_ms != segment.end_ms or segment.speaker_key != TYPED_SPEAKER_KEY
        ):
            raise InvalidRequestError(
                f'segments[{index}] is typed, so it must have zero duration and speakerKey "ME".'
            )
        previous_end_ms = segment.end_ms


def replace_speakers(
    session: Session, transcript_id: uuid.UUID, speakers: Sequence[schemas.Speaker]
) -> None:
    session.execute(delete(Speaker).where(Speaker.transcript_id == transcript_id))
    session.add_all(Speaker(transcript_id=transcript_id, **dict(speaker)) for speaker in speakers)


def replace_segments(
    session: Session, transcript_id: uuid.UUID, segments: Sequence[schemas.SegmentInput]
) -> None:
    """Write only the rows that differ: most saves change a few of thousands."""
    tie_counts = Counter[tuple[int, int]]()
    new_rows = set[tuple[Any, ...]]()
    for segment in segments:
        times = (segment.start_ms, segment.end_ms)
        new_rows.add((*get_input_fields(segment), tie_counts[times]))
        tie_counts[times] += 1

    in_transcript = Segment.transcript_id == transcript_id
    columns = (getattr(Segment, name) for name in STORED_FIELD_NAMES)
    stored_rows = session.execute(select(*columns).where(in_transcript)).all()

    stale_ids = [row.id for row in stored_rows if tuple(row) not in new_rows]
    session.execute(
        delete(Segment).where(in_transcript, Segment.id == any_(literal(stale_ids, ARRAY(Uuid))))
    )
    missing_rows = [
        dict(zip(STORED_FIELD_NAMES, row, strict=True))
        for row in new_rows.difference(map(tuple, stored_rows))
    ]
    for row in missing_rows:
        row.update(transcript_id=transcript_id, folded_text=fold_text(row["text"]))
    # One statement is several times faster than executemany when most rows change.
    session.execute(
        text("INSERT INTO segments SELECT * FROM json_populate_recordset(NULL::segments, :rows)"),
        {"rows": to_json(missing_rows).decode()},
    )


def join_folded_text(session: Session, transcript_id: uuid.UUID) -> str:
    lines = func.aggregate_strings(Segment.folded_text + "\n", "")
    return session.scalar(select(lines).where(Segment.transcript_id == transcript_id)) or ""


def rename_speaker(
    session: Session, user_id: uuid.UUID, transcript_id: uuid.UUID, key: str, label: str
) -> schemas.Speaker:
    transcript = get_owned_transcript(session, user_id, transcript_id, for_update=True)
    speaker = session.get(Speaker, (transcript_id, key))
    if speaker is None:
        raise NotFoundError(f"Speaker {key} does not exist.")
    if speaker.label != label:
        speaker.label = label
        record_change(transcript)
    session.commit()
    return schemas.Speaker.model_validate(speaker)


def set_bookmark(
    session: Session,
    user_id: uuid.UUID,
    transcript_id: uuid.UUID,
    segment_id: uuid.UUID,
    is_bookmarked: bool,
) -> schemas.Segment:
    transcript = get_owned_transcript(session, user_id, transcript_id, for_update=True)
    segment = load_segment(session, transcript_id, segment_id)
    if segment.is_bookmarked != is_bookmarked:
        segment.is_bookmarked = is_bookmarked
        session.execute(
            update(Segment)
            .where(Segment.transcript_id == transcript_id, Segment.id == segment_id)
            .values(is_bookmarked=is_bookmarked)
        )
        record_change(transcript)
    session.commit()
    return segment


def record_change(transcript: Transcript) -> None:
    """Make editors that hold the previous revision conflict, instead of overwriting the change."""
    if transcript.status is not TranscriptStatus.RECORDING:
        transcript.revision += 1
