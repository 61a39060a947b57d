"""Claiming a job, and proving the claim before each write.

Lease times come from the database clock, so that workers' clocks need not agree.
"""

import uuid
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import Select, func, select, update
from sqlalchemy.orm import Session

from sayline.accounts.models import User
from sayline.database import get_current_time
from sayline.jobs.models import Job
from sayline.transcripts.models import Transcript, TranscriptSource, TranscriptStatus

LEASE_DURATION = timedelta(seconds=30)


class LeaseLostError(Exception):
    """The job was reassigned, or its transcript was deleted."""


@dataclass(frozen=True)
class Lease:
    token: uuid.UUID
    user_id: uuid.UUID
    transcript_id: uuid.UUID


def select_claimable_jobs() -> Select[uuid.UUID, uuid.UUID, uuid.UUID]:
    """Select (job, user, transcript) IDs of the waiting jobs of users who have no running job."""
    jobs = (
        select(Job.id, Transcript.user_id, Job.transcript_id)
        .join(Transcript)
        .where(Transcript.deleted_at.is_(None))
    )
    busy_user_ids = jobs.with_only_columns(Transcript.user_id).where(Job.lease_token.is_not(None))
    return jobs.where(
        Job.lease_token.is_(None), Transcript.user_id.not_in(busy_user_ids.correlate(None))
    ).order_by(Job.queued_at, Job.created_at)


def claim_next_job(session: Session) -> Lease | None:
    while candidate := session.execute(select_claimable_jobs().limit(1)).first():
        job_id, user_id, transcript_id = candidate
        # The user lock keeps two workers from claiming two jobs of one user.
        session.get(User, user_id, with_for_update={"key_share": True})
        transcript = lock_transcript(session, transcript_id)
        if transcript and session.execute(select_claimable_jobs().where(Job.id == job_id)).first():
            lease = Lease(uuid.uuid4(), user_id, transcript_id)
            session.execute(
                update(Job)
                .filter_by(id=job_id)
                .values(lease_token=lease.token, lease_expires_at=func.now() + LEASE_DURATION)
            )
            if transcript.source is TranscriptSource.FILE:
                transcript.status = TranscriptStatus.PROCESSING
                transcript.progress_percent = 0
            session.commit()
            return lease
        session.rollback()
    return None


def lock_transcript(session: Session, transcript_id: uuid.UUID) -> Transcript | None:
    return session.get(
        Transcript,
        transcript_id,
        with_for_update={"key_share": True, "of": Transcript},
        populate_existing=True,
    )


def lock_leased_job(session: Session, lease: Lease) -> tuple[Job, Transcript]:
    transcript = lock_transcript(session, lease.transcript_id)
    job = session.scalar(select(Job).filter_by(lease_token=lease.token))
    if job is None or transcript is None or transcript.deleted_at is not None:
        raise LeaseLostError(f"Lease {lease.token} is no longer valid")
    return job, transcript


def renew_lease(session: Session, lease: Lease, progress_percent: int) -> None:
    job, transcript = lock_leased_job(session, lease)
    job.lease_expires_at = func.now() + LEASE_DURATION
    if transcript.status is TranscriptStatus.PROCESSING:
        transcript.progress_percent = progress_percent
    session.commit()


def end_job(session: Session, job: Job, user_id: uuid.UUID) -> None:
    """Delete `job` and move the user's other jobs behind those of other users."""
    session.delete(job)
    waiting_job_ids = (
        select(Job.id)
        .join(Transcript)
        .where(Transcript.user_id == user_id, Job.lease_token.is_(None))
        .with_for_update(of=Job, skip_locked=True)
    )
    session.execute(
        update(Job).where(Job.id.in_(waiting_job_ids)).values(queued_at=get_current_time())
    )
