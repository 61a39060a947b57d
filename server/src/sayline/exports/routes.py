import uuid
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from sayline.accounts.authentication import CurrentUserId
from sayline.dependencies import RateLimiterDep, SessionFactoryDep, SettingsDep
from sayline.exports.formats import MEDIA_TYPES, ExportFormat, create_archive, render_transcript
from sayline.transcripts.filenames import create_filename, format_content_disposition
from sayline.transcripts.routes import TranscriptId
from sayline.transcripts.service import read_transcript

MAX_ARCHIVE_TRANSCRIPT_COUNT = 200
ZIP_MEDIA_TYPE = "application/zip"


def enforce_export_limit(
    user_id: CurrentUserId, limiter: RateLimiterDep, settings: SettingsDep
) -> None:
    limiter.enforce_limit(settings.rate_limit_exports_per_user, "export", user_id)


router = APIRouter(tags=["exports"], dependencies=[Depends(enforce_export_limit)])


@router.get(
    "/transcripts/{id}/export",
    response_class=Response,
    responses={
        200: {"content": {name: {"schema": {"type": "string"}} for name in MEDIA_TYPES.values()}}
    },
)
def export_transcript(
    transcript_id: TranscriptId,
    fmt: ExportFormat,
    user_id: CurrentUserId,
    session_factory: SessionFactoryDep,
) -> Response:
    with session_factory() as session:
        transcript = read_transcript(session, user_id, transcript_id)
    return create_download(
        render_transcript(transcript, fmt).encode(),
        f"{MEDIA_TYPES[fmt]}; charset=utf-8",
        create_filename(transcript.title, fmt),
    )


@router.get(
    "/exports",
    response_class=Response,
    responses={
        200: {"content": {ZIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
def export_transcripts(
    transcript_ids: Annotated[
        list[uuid.UUID], Query(alias="id", min_length=1, max_length=MAX_ARCHIVE_TRANSCRIPT_COUNT)
    ],
    fmt: ExportFormat,
    user_id: CurrentUserId,
    session_factory: SessionFactoryDep,
) -> Response:
    """Return a zip archive with one file for each transcript."""
    with session_factory() as session:
        transcripts = (
            read_transcript(session, user_id, transcript_id)
            for transcript_id in dict.fromkeys(transcript_ids)
        )
        archive = create_archive(transcripts, fmt)
    return create_download(archive, ZIP_MEDIA_TYPE, "Sayline transcripts.zip")


def create_download(content: bytes, media_type: str, filename: str) -> Response:
    headers = {"Content-Disposition": format_content_disposition(filename)}
    return Response(content, media_type=media_type, headers=headers)
