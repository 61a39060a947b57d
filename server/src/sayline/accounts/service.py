"""Registration, login and account deletion."""

import uuid

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayline.accounts.authentication import Login, create_login_session
from sayline.accounts.models import User
from sayline.accounts.passwords import hash_password, verify_password
from sayline.accounts.quota import lock_user
from sayline.database import SessionFactory
from sayline.errors import ConflictError, UnauthorizedError
from sayline.media.models import PendingMediaDeletion
from sayline.media.purge import purge_account_media
from sayline.media.storage import MediaStorage
from sayline.settings import Settings
from sayline.transcripts.models import Transcript


class EmailTakenError(ConflictError):
    code = "email_taken"


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("The email or password is incorrect.")


def register_user(
    session_factory: SessionFactory, settings: Settings, email: str, password: str
) -> Login:
    statement = (
        insert(User)
        .values(
            email=email,
            password_hash=hash_password(password),
            storage_quota_bytes=settings.storage_quota_bytes,
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    with session_factory.begin() as session:
        user = session.scalar(statement)
        if user is None:
            raise EmailTakenError("An account with this email exists.")
        return create_login_session(session, settings, user.id)


def log_in_user(
    session_factory: SessionFactory, settings: Settings, email: str, password: str
) -> Login:
    with session_factory() as session:
        password_hash = session.scalar(select(User.password_hash).where(User.email == email))
    if not verify_password(password, password_hash):
        raise InvalidCredentialsError
    with session_factory.begin() as session:
        user = lock_user_by_email(session, email)
        # A password reset or an account deletion may have committed during the verification.
        if user is None or user.password_hash != password_hash:
            raise InvalidCredentialsError
        return create_login_session(session, settings, user.id)


def lock_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email).with_for_update(key_share=True))


def delete_user(session: Session, storage: MediaStorage, user_id: uuid.UUID) -> None:
    """Delete all rows by cascade, then the files. A periodic task retries files that remain."""
    lock_user(session, user_id)
    # A job that holds a transcript's lock needs a foreign key lock on the user, which deleting the
    # user blocks and `lock_user` does not. Waiting for the job in the cascade would deadlock.
    session.execute(delete(Transcript).where(Transcript.user_id == user_id))
    session.execute(delete(User).where(User.id == user_id))
    session.add(PendingMediaDeletion(user_id=user_id))
    session.commit()
    purge_account_media(session, storage, user_id)
