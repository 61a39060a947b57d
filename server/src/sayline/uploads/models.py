import uuid

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sayline.database import Base
from sayline.transcripts.models import Transcript


class Upload(Base):
    """The upload of one file. Lock its transcript's row before changing it."""

    __tablename__ = "uploads"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    transcript_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Transcript.id, ondelete="CASCADE"), unique=True
    )
    bytes_sent: Mapped[int] = mapped_column(BigInteger, default=0)
    bytes_total: Mapped[int] = mapped_column(BigInteger)
    expected_speaker_count: Mapped[int | None]
