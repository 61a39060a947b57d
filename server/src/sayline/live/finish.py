"""The end of a live session."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayline.database import get_current_time
from sayline.jobs.service import add_job
from sayline.live.schemas import FinishRequest
from sayline.live.store import SessionStore
from sayline.media.limits import MAX_DURATION_SAMPLES
from sayline.speech.audio import SAMPLES_PER_MS
from sayline.transcripts import schemas
from sayline.transcripts.models import Transcript, TranscriptStatus
from sayline.transcripts.service import load_transcript

IDLE_TIMEOUT = timedelta(hours=24)


def finish_session(store: SessionStore, request: FinishRequest) -> schemas.Transcript:
    with store.lock_transcript() as (session, transcript):
        if transcript.status is TranscriptStatus.RECORDING:
            mark_finished(session, transcript)
        elif transcript.title != request.title:
            transcript.revision += 1
        transcript.title = request.title
        extend_session(transcript, request.end_sample or 0)
        session.flush()
        result = load_transcript(session, transcript)
    if result.media_path is not None and not result.has_playback_copy:
        store.job_queue.wake_worker()
    return result


def finish_idle_sessions(session: Session) -> None:
    idle_transcripts = session.scalars(
        select(Transcript)
        .where(
            Transcript.status == TranscriptStatus.RECORDING,
            Transcript.last_activity_at < get_current_time() - IDLE_TIMEOUT,
        )
        .with_for_update(key_share=True, skip_locked=True, of=Transcript)
    )
    for transcript in idle_transcripts.all():
        mark_finished(session, transcript)
    session.commit()


def mark_finished(session: Session, transcript: Transcript) -> None:
    transcript.status = TranscriptStatus.READY
    transcript.speaker_centroids = None
    if transcript.media_path is not None:
        queue_playback_copy(session, transcript)


def queue_playback_copy(session: Session, transcript: Transcript) -> None:
    transcript.has_playback_copy = False
    add_job(session, transcript.id)


def extend_session(transcript: Transcript, end_sample: int) -> None:
    transcript.end_sample = min(max(transcript.end_sample, end_sample), MAX_DURATION_SAMPLES)
    transcript.duration_ms = transcript.end_sample // SAMPLES_PER_MS
