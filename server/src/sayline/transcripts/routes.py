import uuid
from typing import Annotated

from fastapi import APIRouter, Path, Query

from sayline.accounts.authentication import CurrentUserId
from sayline.dependencies import DatabaseSession, RateLimiterDep, SettingsDep, TranscriberDep
from sayline.transcripts import editing, schemas, search, service

TranscriptId = Annotated[uuid.UUID, Path(alias="id")]

router = APIRouter(prefix="/transcripts", tags=["transcripts"])


@router.post("", status_code=201)
def create_transcript(
    body: schemas.TranscriptCreate,
    user_id: CurrentUserId,
    session: DatabaseSession,
    transcriber: TranscriberDep,
    limiter: RateLimiterDep,
    settings: SettingsDep,
) -> schemas.Transcript:
    """Start a live recording or a file upload. Repeating an `id` returns the stored transcript."""
    limiter.enforce_limit(settings.rate_limit_transcripts_per_user, "transcript", user_id)
    service.create_transcript(session, transcriber, user_id, body)
    return service.read_transcript(session, user_id, body.id)


@router.get("")
def list_transcripts(
    query: Annotated[search.TranscriptQuery, Query()],
    user_id: CurrentUserId,
    session: DatabaseSession,
) -> schemas.TranscriptPage:
    """`q` matches titles and captions, ignoring case, accents and punctuation.

    `pending` lists only transcripts that are uploading, queued or processing.
    """
    return search.list_transcripts(session, user_id, query)


@router.get("/{id}")
def get_transcript(
    transcript_id: TranscriptId, user_id: CurrentUserId, session: DatabaseSession
) -> schemas.Transcript:
    return service.read_transcript(session, user_id, transcript_id)


@router.put("/{id}")
def save_transcript(
    transcript_id: TranscriptId,
    body: schemas.TranscriptSave,
    user_id: CurrentUserId,
    session: DatabaseSession,
) -> schemas.Transcript:
    """Replace the title, segments and speakers of a ready transcript.

    A stale `revision` gives 409. Repeating the last `saveId` returns the stored transcript.
    """
    return editing.save_transcript(session, user_id, transcript_id, body)


@router.delete("/{id}", status_code=204)
def delete_transcript(
    transcript_id: TranscriptId, user_id: CurrentUserId, session: DatabaseSession
) -> None:
    service.delete_transcript(session, user_id, transcript_id)


@router.put("/{id}/speakers/{key}")
def rename_speaker(
    transcript_id: TranscriptId,
    key: schemas.SpeakerKey,
    body: schemas.SpeakerUpdate,
    user_id: CurrentUserId,
    session: DatabaseSession,
) -> schemas.Speaker:
    """Allowed while recording. Afterwards, a change increments the revision."""
    return editing.rename_speaker(session, user_id, transcript_id, key, body.label)


@router.put("/{id}/segments/{segmentId}/bookmark")
def set_bookmark(
    transcript_id: TranscriptId,
    segment_id: Annotated[uuid.UUID, Path(alias="segmentId")],
    body: schemas.BookmarkUpdate,
    user_id: CurrentUserId,
    session: DatabaseSession,
) -> schemas.Segment:
    """Allowed while recording. Afterwards, a change increments the revision."""
    return editing.set_bookmark(session, user_id, transcript_id, segment_id, body.is_bookmarked)
