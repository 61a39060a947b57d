"""FastAPI dependency aliases for the objects that `create_app` stores in `app.state`."""

from collections.abc import AsyncIterator
from typing import Annotated, Any

import anyio
from fastapi import Depends
from redis import Redis
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from sayline.database import SessionFactory
from sayline.mail import Mailer
from sayline.rate_limits import RateLimiter
from sayline.settings import Settings
from sayline.speech.synthesizer import Synthesizer
from sayline.speech.transcriber import Transcriber


def depend_on_state(name: str) -> Any:
    """Return a dependency that yields `app.state.<name>` in HTTP and WebSocket routes."""

    async def get_state_attribute(connection: HTTPConnection) -> Any:
        return getattr(connection.app.state, name)

    return Depends(get_state_attribute)


SettingsDep = Annotated[Settings, depend_on_state("settings")]
SessionFactoryDep = Annotated[SessionFactory, depend_on_state("session_factory")]
RedisDep = Annotated[Redis, depend_on_state("redis")]
RateLimiterDep = Annotated[RateLimiter, depend_on_state("rate_limiter")]
TranscriberDep = Annotated[Transcriber, depend_on_state("transcriber")]
SynthesizerDep = Annotated[Synthesizer, depend_on_state("synthesizer")]
MailerDep = Annotated[Mailer, depend_on_state("mailer")]


async def open_database_session(
    session_factory: SessionFactoryDep,
    semaphore: Annotated[anyio.Semaphore, depend_on_state("database_session_semaphore")],
) -> AsyncIterator[Session]:
    # A request keeps its connection while it waits for a thread to serialize the response.
    # Without the semaphore, a burst deadlocks: all threads wait for those connections.
    async with semaphore:
        session = session_factory()
        try:
            yield session
        finally:
            with anyio.CancelScope(shield=True):
                await anyio.to_thread.run_sync(session.close)


DatabaseSession = Annotated[Session, Depends(open_database_session, scope="function")]
"""Closed before the response is sent; never commits. Slow routes use `SessionFactoryDep`."""
