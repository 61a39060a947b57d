"""Restarts jobs whose worker died or whose message was lost."""

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sayline.jobs.failures import FailureCause
from sayline.jobs.leases import end_job, select_claimable_jobs
from sayline.jobs.models import Job
from sayline.jobs.queue import JobQueue
from sayline.jobs.service import mark_failed
from sayline.media.storage import MediaStorage, delete_directory
from sayline.transcripts.models import Transcript, TranscriptStatus

MAX_CRASH_COUNT = 3

logger = structlog.get_logger()


def release_expired_leases(session: Session, storage: MediaStorage) -> None:
    expired = session.execute(
        select(Job, Transcript)
        .join(Transcript)
        .where(Job.lease_expires_at < func.now())
        .with_for_update(key_share=True, skip_locked=True, of=(Transcript, Job))
    ).all()
    for job, transcript in expired:
        assert job.lease_token is not None
        delete_directory(
            storage.get_work_directory(transcript.user_id, transcript.id, job.lease_token)
        )
        job.lease_token = job.lease_expires_at = None
        job.crash_count += 1
        logger.warning("job_crashed", transcript_id=str(transcript.id), count=job.crash_count)
        is_captioning = transcript.status is TranscriptStatus.PROCESSING
        if job.crash_count >= MAX_CRASH_COUNT:
            if is_captioning:
                mark_failed(transcript, FailureCause.PROCESSING_FAILED)
            end_job(session, job, transcript.user_id)
        elif is_captioning:
            transcript.status = TranscriptStatus.QUEUED
            transcript.progress_percent = None
    session.commit()


def wake_workers(session: Session, job_queue: JobQueue) -> None:
    """Send one message for each job that could start now."""
    for _ in {user_id for _, user_id, _ in session.execute(select_claimable_jobs())}:
        job_queue.wake_worker()
