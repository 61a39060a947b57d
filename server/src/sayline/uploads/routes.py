import re
import uuid
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Path, Request

from sayline.accounts.authentication import CurrentUserId
from sayline.dependencies import SessionFactoryDep
from sayline.errors import InvalidRequestError
from sayline.jobs.dependencies import JobQueueDep
from sayline.media.dependencies import MediaStorageDep
from sayline.media.request_body import BINARY_BODY_OPENAPI, read_body
from sayline.transcripts.schemas import UploadProgress
from sayline.uploads.service import MAX_CHUNK_BYTES, UploadChunk, append_chunk

router = APIRouter(tags=["uploads"])

CONTENT_RANGE_PATTERN = r"^bytes [0-9]{1,16}-[0-9]{1,16}/[0-9]{1,16}$"


async def read_chunk(
    request: Request,
    content_range: Annotated[str, Header(alias="Content-Range", pattern=CONTENT_RANGE_PATTERN)],
) -> UploadChunk:
    first_byte, last_byte, bytes_total = map(int, re.findall(r"\d+", content_range))
    if not first_byte <= last_byte < bytes_total:
        raise InvalidRequestError(f'Content-Range "{content_range}" is not inside the file.')
    data = await read_body(request, MAX_CHUNK_BYTES)
    if len(data) != last_byte - first_byte + 1:
        raise InvalidRequestError(f'{len(data)} bytes differ from Content-Range "{content_range}".')
    return UploadChunk(first_byte, bytes_total, data)


@router.put("/uploads/{id}", openapi_extra=BINARY_BODY_OPENAPI)
def upload_chunk(
    upload_id: Annotated[uuid.UUID, Path(alias="id")],
    user_id: CurrentUserId,
    chunk: Annotated[UploadChunk, Depends(read_chunk)],
    session_factory: SessionFactoryDep,
    storage: MediaStorageDep,
    job_queue: JobQueueDep,
) -> UploadProgress:
    with session_factory() as session:
        upload = append_chunk(session, storage, user_id, upload_id, chunk)
    if upload.bytes_sent == upload.bytes_total:
        job_queue.wake_worker()
    return UploadProgress.model_validate(upload)
