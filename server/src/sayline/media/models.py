import uuid

from sqlalchemy.orm import Mapped, mapped_column

from sayline.database import Base


class PendingMediaDeletion(Base):
    """A deleted account whose media directory may still exist.

    Deleting every directory that has no user row would need no table, but it would erase all
    media as soon as a worker connected to the wrong database.
    """

    __tablename__ = "pending_media_deletions"

    user_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
