"""Access to the stored state of one live session."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy.orm import Session

from sayline.accounts.quota import lock_user
from sayline.database import SessionFactory, get_current_time
from sayline.jobs.queue import JobQueue
from sayline.live.errors import NotLiveSessionError
from sayline.media.storage import MediaStorage
from sayline.transcripts.models import Transcript, TranscriptSource
from sayline.transcripts.queries import get_owned_transcript


@dataclass(frozen=True)
class SessionStore:
    """Holds no database connection between transactions, so it can live as long as a socket."""

    session_factory: SessionFactory
    storage: MediaStorage
    job_queue: JobQueue
    user_id: uuid.UUID
    transcript_id: uuid.UUID

    @contextmanager
    def lock_transcript(self) -> Iterator[tuple[Session, Transcript]]:
        """Open a transaction that commits on exit."""
        with self.session_factory.begin() as session:
            lock_user(session, self.user_id)
            transcript = get_owned_transcript(
                session, self.user_id, self.transcript_id, for_update=True
            )
            if transcript.source is TranscriptSource.FILE:
                raise NotLiveSessionError(f"Transcript {transcript.id} is a file.")
            transcript.last_activity_at = get_current_time()
            yield session, transcript
