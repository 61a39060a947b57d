"""The layout of the media directory: `<user_id>/<transcript_id>/<server-chosen name>`."""

import errno
import os
import shutil
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

ORIGINAL_NAME = "original"
PLAYBACK_NAME = "playback.m4a"
WAVEFORM_NAME = "waveform.json"


@dataclass(frozen=True)
class MediaStorage:
    root: Path

    def get_user_directory(self, user_id: UUID) -> Path:
        return self.root / str(user_id)

    def get_directory(self, user_id: UUID, transcript_id: UUID) -> Path:
        return self.get_user_directory(user_id) / str(transcript_id)

    def get_original_path(self, user_id: UUID, transcript_id: UUID) -> Path:
        return self.get_directory(user_id, transcript_id) / ORIGINAL_NAME

    def get_work_directory(self, user_id: UUID, transcript_id: UUID, lease_token: UUID) -> Path:
        """Return the directory for the temporary files of one run of a job."""
        return self.get_directory(user_id, transcript_id) / f"work-{lease_token}"

    def get_relative_path(self, path: Path) -> str:
        return path.relative_to(self.root).as_posix()


def delete_directory(directory: Path) -> bool:
    """Delete as much of `directory` as possible, and return whether it is gone."""
    shutil.rmtree(directory, ignore_errors=True)
    return not directory.exists()


def write_at_offsets(path: Path, writes: Iterable[tuple[int, bytes]]) -> None:
    """Write each `(byte offset, data)` pair to `path` and fsync, creating the file if needed.

    Call it with the transcript row locked, so that it cannot recreate a deleted directory.
    """
    path.parent.mkdir(parents=True, exist_ok=True)
    path.touch()
    with path.open("r+b") as file:
        for byte_offset, data in writes:
            file.seek(byte_offset)
            file.write(data)
        file.flush()
        os.fsync(file.fileno())


def is_disk_full(error: OSError) -> bool:
    return error.errno in (errno.ENOSPC, errno.EDQUOT)
