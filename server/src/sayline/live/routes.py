import uuid
from functools import partial
from typing import Annotated

import anyio
import structlog
from fastapi import APIRouter, Path, Query, Request, WebSocket

from sayline.accounts.authentication import authenticate_token
from sayline.database import SessionFactory
from sayline.dependencies import SettingsDep, TranscriberDep
from sayline.errors import UnauthorizedError
from sayline.jobs.dependencies import JobQueueDep
from sayline.live.backfill import backfill_audio
from sayline.live.connection import LiveConnection
from sayline.live.dependencies import LiveSchedulerDep, SessionStoreDep, SocketSessionFactoryDep
from sayline.live.errors import CloseCode, get_close_code
from sayline.live.finish import finish_session
from sayline.live.frames import MAX_PCM_BYTES, create_frame
from sayline.live.live_socket import LiveSocket
from sayline.live.messages import StartMessage
from sayline.live.scheduler import SessionKey
from sayline.live.schemas import BackfillResult, FinishRequest, TypedLine
from sayline.live.store import SessionStore
from sayline.live.typed_lines import store_typed_line
from sayline.media.dependencies import MediaStorageDep
from sayline.media.request_body import BINARY_BODY_OPENAPI, read_body
from sayline.settings import Settings
from sayline.transcripts import schemas

START_TIMEOUT_SECONDS = 5

router = APIRouter(tags=["live"])
logger = structlog.get_logger()


@router.websocket("/live")
async def stream_captions(
    websocket: WebSocket,
    settings: SettingsDep,
    session_factory: SocketSessionFactoryDep,
    storage: MediaStorageDep,
    job_queue: JobQueueDep,
    transcriber: TranscriberDep,
    scheduler: LiveSchedulerDep,
) -> None:
    """See docs/live-protocol.md."""
    await websocket.accept()
    socket = LiveSocket(websocket)
    try:
        start = await receive_start_message(socket)
        authenticate = partial(authenticate_user, session_factory, settings, start.token)
        user_id = await scheduler.run_live(authenticate)
        store = SessionStore(session_factory, storage, job_queue, user_id, start.transcript_id)
        with scheduler.admit_connection(SessionKey(user_id, start.transcript_id)) as queue:
            connection = LiveConnection(socket, store, queue)
            close_code = await connection.run(transcriber, scheduler, authenticate)
    except Exception as error:
        close_code = get_close_code(error)
        if close_code is CloseCode.SERVER_ERROR:
            logger.exception("live_connection_failed")
    logger.info("live_connection_closed", close_code=close_code)
    if close_code is not None:
        await socket.close(close_code)


async def receive_start_message(socket: LiveSocket) -> StartMessage:
    with anyio.move_on_after(START_TIMEOUT_SECONDS):
        message = await socket.receive_message()
        if isinstance(message, StartMessage):
            return message
    raise UnauthorizedError(f"The first message must be start, within {START_TIMEOUT_SECONDS} s.")


def authenticate_user(session_factory: SessionFactory, settings: Settings, token: str) -> uuid.UUID:
    with session_factory() as session:
        return authenticate_token(session, settings, token).user_id


@router.post("/transcripts/{id}/backfill", openapi_extra=BINARY_BODY_OPENAPI)
async def backfill_transcript(
    request: Request,
    store: SessionStoreDep,
    transcriber: TranscriberDep,
    scheduler: LiveSchedulerDep,
    sample_offset: Annotated[int, Query(alias="sampleOffset", ge=0)],
    is_last_chunk: Annotated[bool, Query(alias="isLastChunk")] = False,
) -> BackfillResult:
    """Caption up to 30 s of 16 kHz mono int16 PCM that the socket missed."""
    chunk = create_frame(sample_offset, await read_body(request, MAX_PCM_BYTES))
    return await backfill_audio(store, transcriber, scheduler, chunk, is_last_chunk=is_last_chunk)


@router.put("/transcripts/{id}/typed-lines/{lineId}")
def save_typed_line(
    line_id: Annotated[uuid.UUID, Path(alias="lineId")], body: TypedLine, store: SessionStoreDep
) -> schemas.Segment:
    """Store a typed reply. Repeating a `lineId` returns the stored segment."""
    return store_typed_line(store, line_id, body)


@router.post("/transcripts/{id}/finish")
def finish_transcript(body: FinishRequest, store: SessionStoreDep) -> schemas.Transcript:
    """End a live session. Ranges that are still uncovered become its gap markers."""
    return finish_session(store, body)
