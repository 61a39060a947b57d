from typing import Annotated

from fastapi import Depends

from sayline.accounts.authentication import CurrentUserId
from sayline.database import SessionFactory
from sayline.dependencies import RateLimiterDep, SessionFactoryDep, SettingsDep, depend_on_state
from sayline.jobs.dependencies import JobQueueDep
from sayline.live.scheduler import LiveScheduler
from sayline.live.store import SessionStore
from sayline.media.dependencies import MediaStorageDep
from sayline.transcripts.routes import TranscriptId


def get_session_store(
    user_id: CurrentUserId,
    transcript_id: TranscriptId,
    session_factory: SessionFactoryDep,
    storage: MediaStorageDep,
    job_queue: JobQueueDep,
    limiter: RateLimiterDep,
    settings: SettingsDep,
) -> SessionStore:
    limiter.enforce_limit(settings.rate_limit_session_writes_per_user, "session_write", user_id)
    return SessionStore(session_factory, storage, job_queue, user_id, transcript_id)


SessionStoreDep = Annotated[SessionStore, Depends(get_session_store)]
LiveSchedulerDep = Annotated[LiveScheduler, depend_on_state("live_scheduler")]
SocketSessionFactoryDep = Annotated[SessionFactory, depend_on_state("socket_session_factory")]
