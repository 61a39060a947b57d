import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, func, select, text
from sqlalchemy.dialects.postgresql import INT8MULTIRANGE, Range
from sqlalchemy.orm import Mapped, column_property, mapped_column, validates

from sayline.accounts.models import User
from sayline.database import Base, get_current_time
from sayline.transcripts.folding import fold_text

MAX_RETRY_COUNT = 3
TYPED_SPEAKER_KEY = "ME"


class TranscriptSource(StrEnum):
    LIVE = "live"
    CONVERSATION = "conversation"
    FILE = "file"


class TranscriptStatus(StrEnum):
    RECORDING = "recording"
    UPLOADING = "uploading"
    QUEUED = "queued"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class SegmentOrigin(StrEnum):
    SPEECH = "speech"
    TYPED = "typed"


class Speaker(Base):
    __tablename__ = "speakers"

    transcript_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("transcripts.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    label: Mapped[str]


class Segment(Base):
    """A final caption or a typed line, ordered by `(start_ms, end_ms, tie_index)`."""

    __tablename__ = "segments"
    __table_args__ = (
        CheckConstraint("0 <= start_ms AND start_ms <= end_ms", name="times_ordered"),
    )

    transcript_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("transcripts.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    speaker_key: Mapped[str]
    start_ms: Mapped[int]
    end_ms: Mapped[int]
    tie_index: Mapped[int] = mapped_column(default=0)
    """Orders segments with equal times, such as typed lines moved to the end of one caption."""
    text: Mapped[str]
    folded_text: Mapped[str]
    origin: Mapped[SegmentOrigin] = mapped_column(default=SegmentOrigin.SPEECH)
    edited: Mapped[bool] = mapped_column(default=False)
    is_bookmarked: Mapped[bool] = mapped_column(default=False)

    @validates("text")
    def update_folded_text(self, _key: str, value: str) -> str:
        self.folded_text = fold_text(value)
        return value


class Transcript(Base):
    __tablename__ = "transcripts"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    title: Mapped[str]
    folded_title: Mapped[str]
    folded_captions: Mapped[str] = mapped_column(server_default="", deferred=True)
    """The `folded_text` of all segments, one per line, so that a search reads one row."""
    source: Mapped[TranscriptSource]
    language: Mapped[str]
    status: Mapped[TranscriptStatus] = mapped_column(index=True)
    duration_ms: Mapped[int] = mapped_column(default=0)
    revision: Mapped[int] = mapped_column(default=1)
    last_save_id: Mapped[uuid.UUID | None]

    media_path: Mapped[str | None]
    """Relative to MEDIA_DIRECTORY."""
    media_type: Mapped[str | None]
    has_playback_copy: Mapped[bool] = mapped_column(default=False)
    size_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    """Bytes charged to the quota. `accounts.quota.reserve_storage` checks an increase."""

    save_audio: Mapped[bool] = mapped_column(default=False)
    consented_at: Mapped[datetime | None]
    covered_ranges: Mapped[list[Range[int]]] = mapped_column(INT8MULTIRANGE, server_default="{}")
    """The sample ranges of a live recording that the recognizer has processed."""
    end_sample: Mapped[int] = mapped_column(BigInteger, default=0)
    """The known length of a live recording. Uncovered samples before it are gaps."""
    speaker_centroids: Mapped[bytes | None] = mapped_column(deferred=True)
    live_connection_id: Mapped[uuid.UUID | None]
    """The newest `/live` socket. An older socket closes when it reads another value."""
    last_activity_at: Mapped[datetime] = mapped_column(default=get_current_time)

    progress_percent: Mapped[int | None]
    error_code: Mapped[str | None]
    error_message: Mapped[str | None]
    remaining_retry_count: Mapped[int] = mapped_column(default=MAX_RETRY_COUNT)

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
    deleted_at: Mapped[datetime | None]

    speaker_count: Mapped[int] = column_property(
        select(func.count())
        .where(Speaker.transcript_id == id)  # noqa: A003
        .correlate_except(Speaker)
        .scalar_subquery()
    )

    @validates("title")
    def update_folded_title(self, _key: str, value: str) -> str:
        self.folded_title = fold_text(value)
        return value
