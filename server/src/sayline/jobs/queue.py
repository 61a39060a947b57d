"""The Celery configuration, and the message that wakes a worker."""

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from sayline.settings import Settings

JOB_QUEUE = "jobs"
JOB_TASK = "run_next_job"
PUBLISH_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


def create_celery(settings: Settings, **transport_options: object) -> Celery:
    celery = Celery("sayline", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            **transport_options,
        },
        task_default_queue=JOB_QUEUE,
        task_ignore_result=True,
    )
    return celery


class JobQueue:
    """Messages name no job: a woken worker claims whichever job is next in PostgreSQL."""

    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(
            settings,
            max_retries=0,
            socket_connect_timeout=PUBLISH_TIMEOUT_SECONDS,
            socket_timeout=PUBLISH_TIMEOUT_SECONDS,
        )

    def wake_worker(self) -> None:
        """Call after the job is committed. The periodic recovery task replaces a lost message."""
        try:
            with self._celery.connection_for_write() as connection:
                self._celery.send_task(JOB_TASK, connection=connection, retry=False)
        except OperationalError:
            logger.warning("job_queue_unreachable")
