"""Storage quota accounting. A user's usage is the sum of `Transcript.size_bytes`.

To avoid deadlocks, a transaction that locks both a user and a transcript calls `lock_user` first.
"""

import uuid

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sayline.accounts import schemas
from sayline.accounts.models import User
from sayline.errors import QuotaExceededError, UnauthorizedError
from sayline.transcripts.models import Transcript


def lock_user(session: Session, user_id: uuid.UUID) -> User:
    """Lock the user row until the transaction ends."""
    return require_user(session.get(User, user_id, with_for_update={"key_share": True}))


def require_user(user: User | None) -> User:
    if user is None:
        raise UnauthorizedError("The account is deleted.")
    return user


def get_used_bytes(session: Session, user_id: uuid.UUID) -> int:
    statement = select(func.coalesce(func.sum(Transcript.size_bytes), 0)).where(
        Transcript.user_id == user_id, Transcript.deleted_at.is_(None)
    )
    return int(session.execute(statement).scalar_one())


def get_remaining_bytes(session: Session, user: User) -> int:
    return user.storage_quota_bytes - get_used_bytes(session, user.id)


def reserve_storage(session: Session, transcript: Transcript, byte_count: int) -> None:
    """Charge `byte_count` more bytes to `transcript`, or raise `QuotaExceededError`."""
    user = lock_user(session, transcript.user_id)
    overage_bytes = byte_count - get_remaining_bytes(session, user)
    if overage_bytes > 0:
        raise QuotaExceededError(overage_bytes)
    transcript.size_bytes += byte_count


def load_account(session: Session, user_id: uuid.UUID) -> schemas.User:
    user = require_user(session.get(User, user_id))
    return schemas.User(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        storage_used_bytes=get_used_bytes(session, user_id),
        storage_quota_bytes=user.storage_quota_bytes,
    )
