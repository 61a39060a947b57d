import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sayline.database import Base, get_current_time
from sayline.transcripts.models import Transcript


class Job(Base):
    """Unfinished work: captions for a file, or the playback copy of a live recording.

    A job waits while `lease_token` is null, and is deleted when it ends. Lock its transcript's row
    before changing it.
    """

    __tablename__ = "jobs"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    transcript_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Transcript.id, ondelete="CASCADE"), index=True
    )
    lease_token: Mapped[uuid.UUID | None]
    lease_expires_at: Mapped[datetime | None]
    crash_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    queued_at: Mapped[datetime] = mapped_column(default=get_current_time)
    """Reset whenever another job of the same user ends, so that users take turns."""
