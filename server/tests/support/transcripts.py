"""Stored transcripts for tests that do not exercise recording or upload."""

import uuid

from sayline.transcripts.models import (
    Segment,
    SegmentOrigin,
    Transcript,
    TranscriptSource,
    TranscriptStatus,
)
from sayline.transcripts.segments import add_segments


def build_segments(*texts, speaker_keys="A"):
    """Return one 1.5 s segment every 2 s, cycling through `speaker_keys`."""
    return [
        Segment(
            speaker_key=speaker_keys[index % len(speaker_keys)],
            start_ms=index * 2000,
            end_ms=index * 2000 + 1500,
            text=text,
        )
        for index, text in enumerate(texts)
    ]


def build_typed_line(text, time_ms):
    return Segment(
        speaker_key="ME", start_ms=time_ms, end_ms=time_ms, text=text, origin=SegmentOrigin.TYPED
    )


def insert_transcript(session_factory, user_id, segments=(), **columns):
    """Insert a ready live transcript, with `columns` overridden, and return its ID."""
    defaults = {
        "id": uuid.uuid4(),
        "title": "Team meeting",
        "source": TranscriptSource.LIVE,
        "language": "en",
        "status": TranscriptStatus.READY,
    }
    with session_factory.begin() as session:
        transcript = Transcript(user_id=user_id, **defaults | columns)
        session.add(transcript)
        session.flush()
        add_segments(session, transcript.id, segments)
    return transcript.id


def build_save(transcript, **changes):
    """Return the body of PUT /transcripts/{id} for a fetched `transcript`."""
    fields = {name: transcript[name] for name in ("revision", "title", "segments", "speakers")}
    return {"saveId": str(uuid.uuid4()), **fields, **changes}
