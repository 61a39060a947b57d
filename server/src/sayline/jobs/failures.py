"""The causes for which a file fails, and their messages in the user's words."""

from enum import StrEnum

from sayline.media.storage import is_disk_full


class FailureCause(StrEnum):
    EMPTY_FILE = "empty_file"
    UNSUPPORTED_FORMAT = "unsupported_format"
    DAMAGED_FILE = "damaged_file"
    NO_AUDIO_TRACK = "no_audio_track"
    TOO_LONG = "too_long"
    DECODE_LIMIT_EXCEEDED = "decode_limit_exceeded"
    LANGUAGE_UNAVAILABLE = "language_unavailable"
    STORAGE_FULL = "storage_full"
    UPLOAD_EXPIRED = "upload_expired"
    PROCESSING_FAILED = "processing_failed"


FAILURE_MESSAGES = {
    FailureCause.EMPTY_FILE: "This file is empty. Check the original and upload it again.",
    FailureCause.UNSUPPORTED_FORMAT: (
        "This file isn't audio or video that Sayline can read. "
        "Use an mp3, m4a, wav, aac, ogg, flac, mp4, mov or webm recording."
    ),
    FailureCause.DAMAGED_FILE: (
        "This file is damaged or incomplete, so its sound can't be read. "
        "Save or export it again, then upload the new copy."
    ),
    FailureCause.NO_AUDIO_TRACK: "This file has no sound track, so there is nothing to caption.",
    FailureCause.TOO_LONG: "This recording is longer than 4 hours. Split it into shorter parts.",
    FailureCause.DECODE_LIMIT_EXCEEDED: (
        "Reading this file took too much time or memory. Export it as mp3 or m4a and upload that."
    ),
    FailureCause.LANGUAGE_UNAVAILABLE: "The server can no longer caption this file's language.",
    FailureCause.STORAGE_FULL: "The server ran out of space. Your file is safe; try again later.",
    FailureCause.UPLOAD_EXPIRED: "The upload stopped for more than a day. Upload the file again.",
    FailureCause.PROCESSING_FAILED: (
        "Something went wrong on the server while captioning. Your file is safe; try again."
    ),
}


class JobFailedError(Exception):
    def __init__(self, cause: FailureCause) -> None:
        super().__init__(f"Job failed with cause {cause}")
        self.cause = cause


def get_failure_cause(error: Exception) -> FailureCause:
    if isinstance(error, JobFailedError):
        return error.cause
    if isinstance(error, OSError) and is_disk_full(error):
        return FailureCause.STORAGE_FULL
    return FailureCause.PROCESSING_FAILED
