import uuid
from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from sayline.accounts.quota import reserve_storage
from sayline.database import get_current_time
from sayline.errors import InvalidRequestError, NotFoundError
from sayline.jobs.failures import FailureCause
from sayline.jobs.service import add_job, lock_idle_transcripts, mark_failed
from sayline.media.storage import MediaStorage, delete_directory, write_at_offsets
from sayline.transcripts.models import Transcript, TranscriptStatus
from sayline.transcripts.queries import get_owned_transcript
from sayline.transcripts.schemas import FileDeclaration
from sayline.uploads.errors import (
    FileTooLargeError,
    UnsupportedFileTypeError,
    UploadExpiredError,
    UploadOffsetMismatchError,
)
from sayline.uploads.models import Upload

ALLOWED_EXTENSIONS = ("mp3", "m4a", "wav", "aac", "ogg", "flac", "mp4", "mov", "webm")
MAX_FILE_BYTES = 2 * 1024**3
MAX_CHUNK_BYTES = 8 * 1024**2
IDLE_TIMEOUT = timedelta(hours=24)


@dataclass(frozen=True)
class UploadChunk:
    byte_offset: int
    bytes_total: int
    data: bytes = field(repr=False)


def reserve_upload(session: Session, transcript: Transcript, file: FileDeclaration) -> None:
    """Check `file` and charge its size to the quota. The caller commits."""
    if not file.name.lower().endswith(tuple(f".{extension}" for extension in ALLOWED_EXTENSIONS)):
        raise UnsupportedFileTypeError(f"The file type must be {', '.join(ALLOWED_EXTENSIONS)}.")
    if file.size_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError(f"sizeBytes is {file.size_bytes}; the limit is {MAX_FILE_BYTES}.")
    reserve_storage(session, transcript, file.size_bytes)
    if file.size_bytes == 0:
        mark_failed(transcript, FailureCause.EMPTY_FILE)
        transcript.remaining_retry_count = 0
    upload = Upload(
        transcript_id=transcript.id,
        bytes_total=file.size_bytes,
        expected_speaker_count=file.expected_speaker_count,
    )
    session.add(upload)


def append_chunk(
    session: Session,
    storage: MediaStorage,
    user_id: uuid.UUID,
    upload_id: uuid.UUID,
    chunk: UploadChunk,
) -> Upload:
    """Write `chunk` and commit. The last chunk adds the transcript's job."""
    upload, transcript = lock_upload(session, user_id, upload_id)
    if transcript.error_code == FailureCause.UPLOAD_EXPIRED:
        raise UploadExpiredError(f"Upload {upload_id} was idle for more than {IDLE_TIMEOUT}.")
    if chunk.bytes_total != upload.bytes_total:
        raise InvalidRequestError(f"The total in Content-Range must be {upload.bytes_total}.")
    if chunk.byte_offset != upload.bytes_sent:
        raise UploadOffsetMismatchError(
            f"The chunk starts at byte {chunk.byte_offset}, not {upload.bytes_sent}.",
            bytes_sent=upload.bytes_sent,
        )
    path = storage.get_original_path(user_id, transcript.id)
    write_at_offsets(path, [(chunk.byte_offset, chunk.data)])
    upload.bytes_sent += len(chunk.data)
    transcript.last_activity_at = get_current_time()
    if upload.bytes_sent == upload.bytes_total:
        transcript.status = TranscriptStatus.QUEUED
        add_job(session, transcript.id)
    session.commit()
    return upload


def lock_upload(
    session: Session, user_id: uuid.UUID, upload_id: uuid.UUID
) -> tuple[Upload, Transcript]:
    transcript_id = session.scalar(
        select(Upload.transcript_id)
        .join(Transcript)
        .where(Upload.id == upload_id, Transcript.user_id == user_id)
    )
    if transcript_id is None:
        raise NotFoundError(f"Upload {upload_id} does not exist.")
    transcript = get_owned_transcript(session, user_id, transcript_id, for_update=True)
    return session.get_one(Upload, upload_id), transcript


def expire_idle_uploads(session: Session, storage: MediaStorage) -> None:
    is_uploading = Transcript.status == TranscriptStatus.UPLOADING
    idle_transcripts = lock_idle_transcripts(session, is_uploading, IDLE_TIMEOUT)
    for transcript in idle_transcripts:
        mark_failed(transcript, FailureCause.UPLOAD_EXPIRED)
        transcript.remaining_retry_count = 0
        transcript.size_bytes = 0
    session.commit()
    for transcript in idle_transcripts:
        delete_directory(storage.get_directory(transcript.user_id, transcript.id))
