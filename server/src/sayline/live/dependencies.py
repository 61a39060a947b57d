import uuid
from collections.abc import Callable
from functools import partial
from typing import Annotated

from fastapi import Depends

from sayline.accounts.authentication import CurrentUserId
from sayline.dependencies import RateLimiterDep, SessionFactoryDep, SettingsDep, depend_on_state
from sayline.jobs.dependencies import JobQueueDep
from sayline.live.scheduler import LiveScheduler
from sayline.live.store import SessionStore
from sayline.media.dependencies import MediaStorageDep
from sayline.transcripts.routes import TranscriptId

StoreFactory = Callable[[uuid.UUID, uuid.UUID], SessionStore]
"""Takes a user ID and a transcript ID."""


async def get_store_factory(
    session_factory: SessionFactoryDep, storage: MediaStorageDep, job_queue: JobQueueDep
) -> StoreFactory:
    return partial(SessionStore, session_factory, storage, job_queue)


StoreFactoryDep = Annotated[StoreFactory, Depends(get_store_factory)]


def get_session_store(
    create_store: StoreFactoryDep,
    user_id: CurrentUserId,
    transcript_id: TranscriptId,
    limiter: RateLimiterDep,
    settings: SettingsDep,
) -> SessionStore:
    limiter.enforce_limit(settings.rate_limit_session_writes_per_user, "session_write", user_id)
    return create_store(user_id, transcript_id)


SessionStoreDep = Annotated[SessionStore, Depends(get_session_store)]
LiveSchedulerDep = Annotated[LiveScheduler, depend_on_state("live_scheduler")]
