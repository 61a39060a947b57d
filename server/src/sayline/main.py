"""The API's entry point: `uvicorn --factory sayline.main:create_production_app`."""

import gc

from fastapi import FastAPI

from sayline.app import create_app
from sayline.logs import configure_logging
from sayline.mail import create_mailer
from sayline.settings import Settings
from sayline.speech.engine import create_transcriber
from sayline.speech.synthesis import create_synthesizer


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings)
    transcriber = create_transcriber(
        settings.models_directory, file_thread_count=settings.file_thread_count
    )
    app = create_app(settings, transcriber, create_synthesizer(), create_mailer(settings))
    # Full collections otherwise traverse every imported object, and pause all requests meanwhile.
    gc.freeze()
    return app
