"""The end of a live session."""

from datetime import timedelta

from sqlalchemy.orm import Session

from sayline.database import get_current_time
from sayline.jobs.service import add_job, lock_idle_transcripts
from sayline.live.schemas import FinishRequest
from sayline.live.store import SessionStore
from sayline.media.limits import MAX_DURATION_SAMPLES
from sayline.speech.audio import SAMPLES_PER_MS
from sayline.transcripts import schemas
from sayline.transcripts.models import Transcript, TranscriptStatus
from sayline.transcripts.service import load_transcript

IDLE_TIMEOUT = timedelta(hours=24)
PLAYBACK_RETRY_INTERVAL = timedelta(hours=1)


def finish_session(store: SessionStore, request: FinishRequest) -> schemas.Transcript:
    with store.lock_transcript() as (session, transcript):
        if transcript.status is TranscriptStatus.RECORDING:
            mark_finished(session, transcript)
            transcript.title = request.title
        # A title from the editor is newer than the one that the user entered at Stop.
        elif transcript.last_save_id is None and transcript.title != request.title:
            transcript.title = request.title
            transcript.revision += 1
        extend_session(transcript, request.end_sample or 0)
        session.flush()
        result = load_transcript(session, transcript)
    if result.media_path is not None and not result.has_playback_copy:
        store.job_queue.wake_worker()
    return result


def finish_idle_sessions(session: Session) -> None:
    is_recording = Transcript.status == TranscriptStatus.RECORDING
    for transcript in lock_idle_transcripts(session, is_recording, IDLE_TIMEOUT):
        mark_finished(session, transcript)
    session.commit()


def retry_playback_copies(session: Session) -> None:
    """Queue the copies whose job failed, for example on a full disk. They have no Retry button."""
    lacks_copy = (
        (Transcript.status == TranscriptStatus.READY)
        & Transcript.save_audio
        & Transcript.media_path.is_not(None)
        & ~Transcript.has_playback_copy
    )
    for transcript in lock_idle_transcripts(session, lacks_copy, PLAYBACK_RETRY_INTERVAL):
        transcript.last_activity_at = get_current_time()
        queue_playback_copy(session, transcript)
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
