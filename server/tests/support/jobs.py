"""Runs the workers' tasks inside the test process."""

from datetime import timedelta

from sqlalchemy import func, select, update

from sayline.jobs.leases import claim_next_job
from sayline.jobs.models import Job
from sayline.jobs.queue import JobQueue
from sayline.jobs.recovery import release_expired_leases, wake_workers
from sayline.jobs.runner import JobRunner
from sayline.jobs.worker_app import clean_up_data
from sayline.media.storage import MediaStorage
from sayline.transcripts.models import Transcript


class InProcessWorker:
    def __init__(self, settings, session_factory, transcriber):
        self.session_factory = session_factory
        self.storage = MediaStorage(settings.media_directory)
        self.job_queue = JobQueue(settings)
        self.runner = JobRunner(session_factory, self.storage, lambda: transcriber)

    def run_jobs(self):
        while self.runner.run_next_job():
            pass

    def claim_job(self):
        with self.session_factory() as session:
            return claim_next_job(session)

    def count_jobs(self):
        with self.session_factory() as session:
            return session.scalar(select(func.count(Job.id)))

    def expire_leases(self):
        """Do what the recovery task does once the lease duration has passed."""
        with self.session_factory() as session:
            running_jobs = update(Job).where(Job.lease_token.is_not(None))
            session.execute(running_jobs.values(lease_expires_at=func.now() - timedelta(seconds=1)))
            release_expired_leases(session, self.storage)
            wake_workers(session, self.job_queue)

    def clean_up_data(self):
        with self.session_factory() as session:
            clean_up_data(session, self.storage)

    def set_idle_time(self, transcript_id, hours):
        idle_since = func.now() - timedelta(hours=hours)
        with self.session_factory.begin() as session:
            transcript = update(Transcript).filter_by(id=transcript_id)
            session.execute(transcript.values(last_activity_at=idle_since))

    def list_media_files(self):
        return sorted(path.name for path in self.storage.root.rglob("*") if path.is_file())
