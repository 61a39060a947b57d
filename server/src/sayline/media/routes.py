from enum import StrEnum

import aiofiles
from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from sayline.accounts.authentication import CurrentUserId, MediaUserId
from sayline.dependencies import DatabaseSession
from sayline.errors import NotFoundError
from sayline.media.dependencies import MediaStorageDep
from sayline.media.storage import PLAYBACK_NAME, WAVEFORM_NAME
from sayline.schemas import Schema
from sayline.transcripts.filenames import create_filename, format_content_disposition
from sayline.transcripts.queries import get_owned_transcript
from sayline.transcripts.routes import TranscriptId

router = APIRouter(prefix="/transcripts/{id}", tags=["media"])

EXTENSIONS = {
    "audio/aac": "aac",
    "audio/flac": "flac",
    "audio/mp4": "m4a",
    "audio/mpeg": "mp3",
    "audio/ogg": "ogg",
    "audio/wav": "wav",
    "audio/webm": "webm",
    "video/mp4": "mp4",
    "video/ogg": "ogg",
    "video/quicktime": "mov",
    "video/webm": "webm",
}


class MediaVariant(StrEnum):
    ORIGINAL = "original"
    PLAYBACK = "playback"


class Waveform(Schema):
    peaks: list[float]
    """Up to 1000 evenly spaced peak levels from 0 to 1."""


@router.head("/media", include_in_schema=False)
@router.get(
    "/media",
    response_class=FileResponse,
    responses={status: {"content": {"audio/*": {}, "video/*": {}}} for status in (200, 206)},
)
def get_media(
    transcript_id: TranscriptId,
    user_id: MediaUserId,
    session: DatabaseSession,
    storage: MediaStorageDep,
    variant: MediaVariant = MediaVariant.ORIGINAL,
) -> FileResponse:
    transcript = get_owned_transcript(session, user_id, transcript_id)
    if transcript.media_path is None or transcript.media_type is None:
        raise NotFoundError(f"Transcript {transcript_id} has no media.")
    path, media_type = storage.root / transcript.media_path, transcript.media_type
    if variant is MediaVariant.PLAYBACK:
        path, media_type = path.with_name(PLAYBACK_NAME), "audio/mp4"
    if not path.is_file():
        raise NotFoundError(f"Transcript {transcript_id} has no {variant} media file.")
    filename = create_filename(transcript.title, EXTENSIONS[media_type])
    headers = {"Content-Disposition": format_content_disposition(filename)}
    return FileResponse(path, media_type=media_type, headers=headers)


@router.get("/waveform")
async def get_waveform(
    transcript_id: TranscriptId,
    user_id: CurrentUserId,
    session: DatabaseSession,
    storage: MediaStorageDep,
) -> Waveform:
    await run_in_threadpool(get_owned_transcript, session, user_id, transcript_id)
    path = storage.get_directory(user_id, transcript_id) / WAVEFORM_NAME
    try:
        async with aiofiles.open(path) as file:
            return Waveform.model_validate_json(await file.read())
    except FileNotFoundError:
        raise NotFoundError(f"Transcript {transcript_id} has no waveform.") from None
