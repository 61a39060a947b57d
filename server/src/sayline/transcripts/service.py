"""Creation, reading and deletion of transcripts."""

import uuid
from pathlib import PurePosixPath

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sayline.accounts.quota import lock_user
from sayline.database import get_current_time
from sayline.errors import InvalidRequestError, NotFoundError
from sayline.speech.transcriber import Transcriber
from sayline.transcripts import schemas
from sayline.transcripts.coverage import get_uncovered_ranges
from sayline.transcripts.models import Transcript, TranscriptStatus
from sayline.transcripts.queries import get_owned_transcript
from sayline.transcripts.segments import load_segments, load_speakers
from sayline.uploads.models import Upload
from sayline.uploads.service import reserve_upload


class UnsupportedLanguageError(InvalidRequestError):
    code = "unsupported_language"


def create_transcript(
    session: Session, transcriber: Transcriber, user_id: uuid.UUID, body: schemas.TranscriptCreate
) -> None:
    """Insert the transcript, unless its ID exists: a repeated request changes nothing."""
    lock_user(session, user_id)
    if session.get(Transcript, body.id) is not None:
        return
    if body.language not in {language.code for language in transcriber.list_languages()}:
        raise UnsupportedLanguageError(f'No model is installed for language "{body.language}".')

    save_audio = bool(body.save_audio) and body.file is None
    transcript = Transcript(
        id=body.id,
        user_id=user_id,
        title=body.title or get_default_title(body.file),
        source=body.source,
        language=body.language,
        status=TranscriptStatus.UPLOADING if body.file else TranscriptStatus.RECORDING,
        save_audio=save_audio,
        consented_at=get_current_time() if save_audio else None,
    )
    session.add(transcript)
    try:
        session.flush()
    except IntegrityError:
        # Another user inserted the same ID concurrently.
        raise NotFoundError(f"Transcript {body.id} does not exist.") from None
    if body.file is not None:
        reserve_upload(session, transcript, body.file)
    session.commit()


def get_default_title(file: schemas.FileDeclaration | None) -> str:
    if file is None:
        return f"{get_current_time():%Y-%m-%d %H:%M} UTC"
    stem = PurePosixPath(file.name).stem.strip()
    return (stem or file.name)[: schemas.MAX_TITLE_LENGTH].strip()


def load_transcript(session: Session, transcript: Transcript) -> schemas.Transcript:
    upload = session.scalar(select(Upload).where(Upload.transcript_id == transcript.id))
    return schemas.Transcript(
        **dict(schemas.TranscriptMetadata.model_validate(transcript)),
        upload=upload,
        segments=load_segments(session, transcript.id),
        speakers=load_speakers(session, transcript.id),
        end_sample=transcript.end_sample,
        uncovered_ranges=get_uncovered_ranges(transcript),
    )


def read_transcript(
    session: Session, user_id: uuid.UUID, transcript_id: uuid.UUID
) -> schemas.Transcript:
    """Read the revision, coverage and segments from one snapshot, in a transaction of its own."""
    session.rollback()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return load_transcript(session, get_owned_transcript(session, user_id, transcript_id))


def delete_transcript(session: Session, user_id: uuid.UUID, transcript_id: uuid.UUID) -> None:
    """Hide the transcript and free its quota. A periodic task purges its rows and files."""
    transcript = get_owned_transcript(session, user_id, transcript_id, for_update=True)
    transcript.deleted_at = get_current_time()
    session.commit()
