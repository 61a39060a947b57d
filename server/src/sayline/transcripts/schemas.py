import uuid
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self

from pydantic import Field, model_validator

from sayline.schemas import LanguageCode, Schema, Text, TrimmedText
from sayline.transcripts.models import SegmentOrigin, TranscriptSource, TranscriptStatus

MAX_TITLE_LENGTH = 120
MAX_TIME_MS = 24 * 60 * 60 * 1000

Title = Annotated[TrimmedText, Field(max_length=MAX_TITLE_LENGTH)]
SpeakerKey = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,40}$")]
SpeakerLabel = Annotated[TrimmedText, Field(max_length=40)]
TimeMs = Annotated[int, Field(ge=0, le=MAX_TIME_MS)]


class TranscriptSort(StrEnum):
    DATE = "date"
    TITLE = "title"


class Speaker(Schema):
    key: SpeakerKey
    label: SpeakerLabel


class SegmentInput(Schema):
    id: uuid.UUID
    speaker_key: SpeakerKey
    start_ms: TimeMs
    end_ms: TimeMs
    text: Annotated[Text, Field(max_length=100_000)]
    origin: SegmentOrigin
    edited: bool
    is_bookmarked: bool


class Segment(SegmentInput):
    transcript_id: uuid.UUID
    index: int
    is_final: bool = True


class SampleRange(Schema):
    """A half-open range of 16 kHz samples."""

    start_sample: int
    end_sample: int


class UploadProgress(Schema):
    id: uuid.UUID
    bytes_sent: int
    bytes_total: int


class TranscriptMetadata(Schema):
    id: uuid.UUID
    user_id: uuid.UUID
    title: str
    source: TranscriptSource
    language: str
    status: TranscriptStatus
    duration_ms: int
    media_path: str | None
    media_type: str | None
    has_playback_copy: bool
    save_audio: bool
    size_bytes: int
    speaker_count: int
    revision: int
    progress_percent: int | None
    error_code: str | None
    error_message: str | None
    remaining_retry_count: int
    created_at: datetime
    updated_at: datetime


class SearchMatch(Schema):
    """The first match in the captions, or in the title if `startMs` is null."""

    before: str
    text: str
    after: str
    start_ms: int | None


class TranscriptSummary(TranscriptMetadata):
    upload: UploadProgress | None
    match: SearchMatch | None


class TranscriptPage(Schema):
    items: list[TranscriptSummary]
    next_offset: int | None


class Transcript(TranscriptMetadata):
    upload: UploadProgress | None
    segments: list[Segment]
    speakers: list[Speaker]
    end_sample: int
    uncovered_ranges: list[SampleRange]


class FileDeclaration(Schema):
    name: Annotated[TrimmedText, Field(max_length=1000)]
    size_bytes: int = Field(ge=0, le=2**53)
    expected_speaker_count: int | None = Field(None, ge=2, le=10)


class TranscriptCreate(Schema):
    id: uuid.UUID
    source: TranscriptSource
    language: LanguageCode
    title: Title | None = None
    save_audio: bool | None = Field(
        None, description="True states that the user acknowledged the consent reminder."
    )
    file: FileDeclaration | None = None

    @model_validator(mode="after")
    def validate_file(self) -> Self:
        if (self.source is TranscriptSource.FILE) != (self.file is not None):
            raise ValueError('file must be present if and only if source is "file"')
        return self


class TranscriptSave(Schema):
    revision: int = Field(ge=0, lt=2**31)
    save_id: uuid.UUID
    title: Title
    segments: list[SegmentInput] = Field(max_length=30_000)
    speakers: list[Speaker] = Field(max_length=200)


class SpeakerUpdate(Schema):
    label: SpeakerLabel


class BookmarkUpdate(Schema):
    is_bookmarked: bool
