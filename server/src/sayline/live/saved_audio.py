"""The WAV file of a session with Save audio on."""

import struct
from collections.abc import Sequence

import structlog
from sqlalchemy.orm import Session

from sayline.accounts.quota import get_remaining_bytes, lock_user
from sayline.live.frames import AudioFrame
from sayline.media.storage import MediaStorage, write_at_offsets
from sayline.speech.audio import PCM_SAMPLE_BYTES, SAMPLE_RATE
from sayline.transcripts.models import Transcript

WAV_HEADER_BYTES = 44

logger = structlog.get_logger()


def save_audio(
    session: Session, storage: MediaStorage, transcript: Transcript, frames: Sequence[AudioFrame]
) -> bool:
    """Write `frames` at their offsets. Return False if the quota or the disk has no room."""
    end_byte = get_byte_offset(max(frame.end_sample for frame in frames))
    size_bytes = max(transcript.size_bytes, end_byte)
    added_bytes = size_bytes - transcript.size_bytes
    user = lock_user(session, transcript.user_id)
    if added_bytes > max(0, get_remaining_bytes(session, user)):
        return False
    path = storage.get_original_path(transcript.user_id, transcript.id)
    writes = [(get_byte_offset(frame.start_sample), frame.pcm) for frame in frames]
    try:
        write_at_offsets(path, [*writes, (0, create_wav_header(size_bytes))])
    except OSError as error:
        logger.warning("audio_not_saved", transcript_id=str(transcript.id), errno=error.errno)
        return False
    transcript.size_bytes = size_bytes
    transcript.media_path = storage.get_relative_path(path)
    transcript.media_type = "audio/wav"
    return True


def get_byte_offset(sample_offset: int) -> int:
    return WAV_HEADER_BYTES + sample_offset * PCM_SAMPLE_BYTES


def create_wav_header(file_size_bytes: int) -> bytes:
    """The `wave` module cannot update an existing file."""
    pcm_format_code = channel_count = 1
    audio_format = struct.pack(
        "<HHIIHH",
        pcm_format_code,
        channel_count,
        SAMPLE_RATE,
        SAMPLE_RATE * PCM_SAMPLE_BYTES,
        PCM_SAMPLE_BYTES,
        PCM_SAMPLE_BYTES * 8,
    )
    return (
        struct.pack("<4sI4s", b"RIFF", file_size_bytes - 8, b"WAVE")
        + struct.pack("<4sI", b"fmt ", len(audio_format))
        + audio_format
        + struct.pack("<4sI", b"data", file_size_bytes - WAV_HEADER_BYTES)
    )
