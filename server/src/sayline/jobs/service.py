"""Adding, failing and retrying jobs, under the lock on the transcript's row."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from sayline.database import get_current_time
from sayline.errors import ConflictError
from sayline.jobs.failures import FAILURE_MESSAGES, FailureCause
from sayline.jobs.models import Job
from sayline.transcripts.models import Transcript, TranscriptStatus


class RetryNotAllowedError(ConflictError):
    code = "retry_not_allowed"


def lock_idle_transcripts(
    session: Session, condition: ColumnElement[bool], idle_time: timedelta
) -> Sequence[Transcript]:
    """Skips locked rows: they are in use, or another periodic task has them."""
    return session.scalars(
        select(Transcript)
        .where(condition, Transcript.last_activity_at < get_current_time() - idle_time)
        .with_for_update(key_share=True, skip_locked=True, of=Transcript)
    ).all()


def has_waiting_job(session: Session, transcript_id: uuid.UUID) -> bool:
    is_waiting = exists().where(Job.transcript_id == transcript_id, Job.lease_token.is_(None))
    return bool(session.scalar(select(is_waiting)))


def add_job(session: Session, transcript_id: uuid.UUID) -> None:
    """A running job does not count as a duplicate: it may have read older audio."""
    if not has_waiting_job(session, transcript_id):
        session.add(Job(transcript_id=transcript_id))


def mark_failed(transcript: Transcript, cause: FailureCause) -> None:
    transcript.status = TranscriptStatus.FAILED
    transcript.progress_percent = None
    transcript.error_code = cause
    transcript.error_message = FAILURE_MESSAGES[cause]


def retry_failed_file(session: Session, transcript: Transcript) -> None:
    if transcript.status in (TranscriptStatus.QUEUED, TranscriptStatus.PROCESSING):
        return  # A repeated request does not use up a retry.
    if transcript.status is not TranscriptStatus.FAILED or transcript.remaining_retry_count == 0:
        raise RetryNotAllowedError(
            f"The status is {transcript.status} and {transcript.remaining_retry_count} retries "
            "remain. Only a failed file with a remaining retry can be retried."
        )
    transcript.remaining_retry_count -= 1
    transcript.status = TranscriptStatus.QUEUED
    transcript.error_code = transcript.error_message = None
    add_job(session, transcript.id)
    session.commit()
