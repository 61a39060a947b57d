"""The replies that the user types in a conversation."""

import uuid

from sayline.live.schemas import TypedLine
from sayline.live.store import SessionStore
from sayline.live.timeline import insert_segment
from sayline.transcripts import schemas
from sayline.transcripts.models import TYPED_SPEAKER_KEY, Segment, SegmentOrigin, TranscriptStatus
from sayline.transcripts.segments import load_segment


def store_typed_line(store: SessionStore, line_id: uuid.UUID, line: TypedLine) -> schemas.Segment:
    with store.lock_transcript() as (session, transcript):
        if session.get(Segment, {"transcript_id": transcript.id, "id": line_id}) is None:
            segment = Segment(
                id=line_id,
                speaker_key=TYPED_SPEAKER_KEY,
                start_ms=line.start_ms,
                end_ms=line.start_ms,
                text=line.text,
                origin=SegmentOrigin.TYPED,
            )
            insert_segment(session, transcript.id, segment)
            if transcript.status is not TranscriptStatus.RECORDING:
                transcript.revision += 1
        return load_segment(session, transcript.id, line_id)
