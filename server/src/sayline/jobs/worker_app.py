"""The Celery application: the job task and the periodic tasks."""

import functools
import os
from collections.abc import Callable

from celery import Celery, signals
from sqlalchemy.orm import Session

from sayline.database import create_database_engine, create_session_factory
from sayline.jobs.queue import JOB_TASK, JobQueue, create_celery
from sayline.jobs.recovery import release_expired_leases, wake_workers
from sayline.jobs.runner import JobRunner
from sayline.live.finish import finish_idle_sessions, retry_playback_copies
from sayline.logs import configure_logging
from sayline.media.purge import purge_deleted_accounts, purge_deleted_transcripts
from sayline.media.storage import MediaStorage
from sayline.settings import Settings
from sayline.speech.transcriber import Transcriber
from sayline.uploads.service import expire_idle_uploads

MAINTENANCE_QUEUE = "maintenance"
PERIODIC_TASK_INTERVAL_SECONDS = {"recover_jobs": 10, "clean_up_data": 60}
JOB_NICENESS = 10


def create_worker_app(settings: Settings, create_transcriber: Callable[[], Transcriber]) -> Celery:
    """Connections and models are created on first use, which is after the fork."""
    session_factory = create_session_factory(create_database_engine(settings))
    storage = MediaStorage(settings.media_directory)
    job_queue = JobQueue(settings)
    runner = JobRunner(session_factory, storage, functools.cache(create_transcriber))

    celery = create_celery(settings)
    celery.conf.update(
        # The default scheduler keeps a file, which a schedule this frequent does not need.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            name: {
                "task": name,
                "schedule": seconds,
                "options": {"queue": MAINTENANCE_QUEUE, "expires": seconds},
            }
            for name, seconds in PERIODIC_TASK_INTERVAL_SECONDS.items()
        },
        broker_connection_max_retries=None,
        worker_disable_prefetch=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    signals.setup_logging.connect(lambda **_: configure_logging(settings), weak=False)

    @celery.task(name=JOB_TASK, shared=False)
    def run_next_job() -> None:
        lower_cpu_priority()
        if runner.run_next_job():
            job_queue.wake_worker()

    @celery.task(name="recover_jobs", shared=False)
    def recover_jobs() -> None:
        with session_factory() as session:
            release_expired_leases(session, storage)
            wake_workers(session, job_queue)

    @celery.task(name="clean_up_data", shared=False)
    def run_cleanup() -> None:
        with session_factory() as session:
            clean_up_data(session, storage)

    return celery


@functools.cache
def lower_cpu_priority() -> None:
    """Runs once in each process that takes jobs. Periodic tasks keep the normal priority."""
    os.nice(JOB_NICENESS)


def clean_up_data(session: Session, storage: MediaStorage) -> None:
    purge_deleted_accounts(session, storage)
    purge_deleted_transcripts(session, storage)
    expire_idle_uploads(session, storage)
    finish_idle_sessions(session)
    retry_playback_copies(session)
