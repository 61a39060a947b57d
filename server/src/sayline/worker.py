"""The entry point of `celery -A sayline.worker`. Run both of these:

celery -A sayline.worker worker --queues jobs --concurrency 2 --hostname jobs@%h
celery -A sayline.worker worker --queues maintenance --pool solo --beat --hostname maintenance@%h

Periodic tasks have their own worker so that long jobs cannot delay them.
"""

from celery import Celery

from sayline.jobs.worker_app import create_worker_app
from sayline.settings import Settings
from sayline.speech.engine import create_transcriber


def create_production_worker() -> Celery:
    settings = Settings()
    return create_worker_app(
        settings,
        lambda: create_transcriber(
            settings.models_directory, file_thread_count=settings.file_thread_count
        ),
    )


app = create_production_worker()
