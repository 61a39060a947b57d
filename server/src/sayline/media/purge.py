"""Removes the files and rows of deleted transcripts and accounts."""

import uuid

import structlog
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sayline.media.models import PendingMediaDeletion
from sayline.media.storage import MediaStorage, delete_directory
from sayline.transcripts.models import Transcript

logger = structlog.get_logger()


def purge_account_media(session: Session, storage: MediaStorage, user_id: uuid.UUID) -> None:
    """Delete the directory of a committed `PendingMediaDeletion`, which stays if that fails."""
    if delete_directory(storage.get_user_directory(user_id)):
        session.execute(delete(PendingMediaDeletion).filter_by(user_id=user_id))
        session.commit()
    else:
        logger.warning("account_media_purge_failed", user_id=str(user_id))


def purge_deleted_accounts(session: Session, storage: MediaStorage) -> None:
    for user_id in session.scalars(select(PendingMediaDeletion.user_id)).all():
        purge_account_media(session, storage, user_id)


def purge_deleted_transcripts(session: Session, storage: MediaStorage) -> None:
    deleted = select(Transcript.user_id, Transcript.id).where(Transcript.deleted_at.is_not(None))
    for user_id, transcript_id in session.execute(deleted).all():
        if delete_directory(storage.get_directory(user_id, transcript_id)):
            session.execute(delete(Transcript).filter_by(id=transcript_id))
            session.commit()
        else:
            logger.warning("transcript_purge_failed", transcript_id=str(transcript_id))
