"""Builds the ASGI application from its settings and engines."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from redis import Redis

from sayline.database import create_database_engine, create_session_factory
from sayline.error_handlers import add_error_handlers
from sayline.jobs.queue import JobQueue
from sayline.live.scheduler import LiveScheduler
from sayline.mail import Mailer
from sayline.middleware import AccessLogMiddleware, BodyLimitMiddleware, ResponseHeadersMiddleware
from sayline.rate_limits import RateLimiter
from sayline.router import create_router
from sayline.settings import Settings
from sayline.speech.synthesizer import Synthesizer
from sayline.speech.transcriber import Transcriber

REDIS_TIMEOUT_SECONDS = 1


def create_app(
    settings: Settings, transcriber: Transcriber, synthesizer: Synthesizer, mailer: Mailer
) -> FastAPI:
    engine = create_database_engine(settings)
    # Uploads and exports can hold every connection of a pool, and captions must not wait for them.
    socket_engine = create_database_engine(settings)
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        redis.close()
        engine.dispose()
        socket_engine.dispose()

    # `sayline openapi` writes the document. FastAPI's documentation pages load scripts from a CDN.
    app = FastAPI(lifespan=manage_lifespan, openapi_url=None)
    app.state.settings = settings
    app.state.transcriber = transcriber
    app.state.synthesizer = synthesizer
    app.state.mailer = mailer
    app.state.redis = redis
    app.state.rate_limiter = RateLimiter(redis, settings.redis_key_prefix)
    app.state.job_queue = JobQueue(settings)
    app.state.live_scheduler = LiveScheduler(settings.max_live_sessions)
    app.state.session_factory = create_session_factory(engine)
    app.state.socket_session_factory = create_session_factory(socket_engine)
    app.state.database_session_semaphore = anyio.Semaphore(settings.database_pool_size)

    app.include_router(create_router())
    if settings.web_directory is not None:
        app.frontend("/", directory=settings.web_directory, fallback="index.html")

    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseHeadersMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_credentials=True,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
    app.add_middleware(AccessLogMiddleware)
    return app
