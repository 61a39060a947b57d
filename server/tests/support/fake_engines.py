"""Entry points for real Celery and uvicorn processes that use the fake engines."""

import time

from dev.tone_synthesizer import ToneSynthesizer
from sayline.app import create_app
from sayline.jobs.worker_app import create_worker_app
from sayline.mail import create_mailer
from sayline.settings import Settings
from tests.support.fake_transcriber import FakeTranscriber
from tests.support.processes import get_stall_path


class StallableTranscriber(FakeTranscriber):
    def transcribe_file(self, *arguments, on_progress, **options):
        """Report 50% for as long as the test keeps the stall file."""
        while get_stall_path(Settings()).exists():
            on_progress(0.5)
            time.sleep(0.05)
        return super().transcribe_file(*arguments, on_progress=on_progress, **options)


def create_api_app():
    settings = Settings()
    return create_app(settings, FakeTranscriber(), ToneSynthesizer(), create_mailer(settings))


app = create_worker_app(Settings(), StallableTranscriber)
