"""One authenticated `/live` connection: reader, recognizer, progress reports and access checks."""

import uuid
from collections.abc import Callable
from functools import partial

import anyio
from fastapi.concurrency import run_in_threadpool

from sayline.live.audio_queue import AudioQueue
from sayline.live.coverage import check_connection, commit_recognized_audio, create_recognizer
from sayline.live.errors import (
    CloseCode,
    InvalidAudioError,
    MalformedMessageError,
    NotLiveSessionError,
)
from sayline.live.frames import AudioFrame
from sayline.live.live_socket import LiveSocket
from sayline.live.messages import (
    FinalMessage,
    PartialMessage,
    ProgressMessage,
    ReadyMessage,
    ServerMessage,
    StopMessage,
    UnclearMessage,
)
from sayline.live.recognizer import SessionRecognizer
from sayline.live.scheduler import LiveScheduler
from sayline.live.store import SessionStore
from sayline.media.limits import MAX_DURATION_SAMPLES
from sayline.speech.audio import SAMPLE_RATE, SAMPLES_PER_MS
from sayline.speech.transcriber import Transcriber
from sayline.transcripts.coverage import get_uncovered_ranges
from sayline.transcripts.models import TranscriptStatus
from sayline.transcripts.queries import get_owned_transcript

PROGRESS_INTERVAL_SECONDS = 1
ACCESS_CHECK_INTERVAL_SECONDS = 1
MAX_UNCOMMITTED_SAMPLES = 2 * SAMPLE_RATE


class LiveConnection:
    def __init__(self, socket: LiveSocket, store: SessionStore, queue: AudioQueue) -> None:
        self._id = uuid.uuid4()
        self._socket = socket
        self._store = store
        self._queue = queue
        self._initial_sample = 0
        self._is_saving_audio = False
        self._close_code: CloseCode | None = None

    async def run(
        self, transcriber: Transcriber, scheduler: LiveScheduler, authenticate: Callable[[], object]
    ) -> CloseCode | None:
        """Return the close code, or None if the client has disconnected."""
        recognizer, ready = await scheduler.run_live(partial(self._take_over_session, transcriber))
        await self._socket.send_message(ready)
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(self._read_audio)
            tasks.start_soon(self._report_progress)
            tasks.start_soon(self._monitor_access, authenticate)
            while frames := await self._queue.take_batch():
                messages = await scheduler.run_live(
                    partial(self._recognize_frames, recognizer, frames)
                )
                await self._send_messages(messages)
            messages = await scheduler.run_live(partial(self._end_recognition, recognizer))
            await self._send_messages([*messages, self._get_progress()])
            tasks.cancel_scope.cancel()
        return self._close_code

    def _take_over_session(
        self, transcriber: Transcriber
    ) -> tuple[SessionRecognizer, ReadyMessage]:
        with self._store.lock_transcript() as (session, transcript):
            if transcript.status is not TranscriptStatus.RECORDING:
                raise NotLiveSessionError(f"Transcript {transcript.id} is finished.")
            transcript.live_connection_id = self._id
            self._initial_sample = transcript.end_sample
            self._is_saving_audio = transcript.save_audio
            ready = ReadyMessage(
                uncovered_ranges=get_uncovered_ranges(transcript), end_sample=transcript.end_sample
            )
            return create_recognizer(session, transcriber, transcript), ready

    async def _read_audio(self) -> None:
        try:
            self._close_code = await self._queue_frames()
        except (InvalidAudioError, MalformedMessageError):
            self._close_code = CloseCode.MALFORMED_FRAME
        await self._queue.close()

    async def _queue_frames(self) -> CloseCode | None:
        while isinstance(message := await self._socket.receive_message(), AudioFrame):
            await self._queue.put_frame(message.crop(range(MAX_DURATION_SAMPLES)))
            if message.end_sample > MAX_DURATION_SAMPLES:
                return CloseCode.SESSION_TOO_LONG
        if message is None:
            return None
        return CloseCode.STOPPED if isinstance(message, StopMessage) else CloseCode.MALFORMED_FRAME

    async def _report_progress(self) -> None:
        while True:
            await anyio.sleep(PROGRESS_INTERVAL_SECONDS)
            await self._socket.send_message(self._get_progress())

    def _get_progress(self) -> ProgressMessage:
        received_sample = self._queue.received_sample or self._initial_sample
        return ProgressMessage(
            received_ms=received_sample // SAMPLES_PER_MS,
            processed_ms=(received_sample - self._queue.backlog_samples) // SAMPLES_PER_MS,
            is_saving_audio=self._is_saving_audio,
        )

    async def _monitor_access(self, authenticate: Callable[[], object]) -> None:
        while True:
            await anyio.sleep(ACCESS_CHECK_INTERVAL_SECONDS)
            await run_in_threadpool(authenticate)
            await run_in_threadpool(self._check_ownership)

    def _check_ownership(self) -> None:
        store = self._store
        with store.session_factory() as session:
            transcript = get_owned_transcript(session, store.user_id, store.transcript_id)
            check_connection(transcript, self._id)

    def _recognize_frames(
        self, recognizer: SessionRecognizer, frames: list[AudioFrame]
    ) -> list[ServerMessage]:
        for frame in frames:
            recognizer.consume_frame(frame, include_partial=not self._queue.is_behind)
        uncommitted = recognizer.uncommitted
        is_due = uncommitted.finals or uncommitted.sample_count >= MAX_UNCOMMITTED_SAMPLES
        finals = self._commit_audio(recognizer) if is_due else []
        return finals + take_preview_messages(recognizer)

    def _end_recognition(self, recognizer: SessionRecognizer) -> list[ServerMessage]:
        # After any other ending the client may hold the rest of the open sentence.
        if self._close_code in (CloseCode.STOPPED, CloseCode.SESSION_TOO_LONG):
            recognizer.flush()
        return self._commit_audio(recognizer) + take_preview_messages(recognizer)

    def _commit_audio(self, recognizer: SessionRecognizer) -> list[ServerMessage]:
        recognized = recognizer.take_uncommitted()
        result = commit_recognized_audio(self._store, recognized, self._id)
        recognizer.coverage = result.coverage
        if recognized.frames:
            self._is_saving_audio = result.is_saving_audio
        return [FinalMessage.model_validate(segment) for segment in result.segments]

    async def _send_messages(self, messages: list[ServerMessage]) -> None:
        for message in messages:
            await self._socket.send_message(message)


def take_preview_messages(recognizer: SessionRecognizer) -> list[ServerMessage]:
    preview = recognizer.take_preview()
    messages: list[ServerMessage] = []
    if preview.partial is not None:
        start_ms = preview.partial.start_sample // SAMPLES_PER_MS
        end_ms = preview.partial.end_sample // SAMPLES_PER_MS
        messages.append(PartialMessage(text=preview.partial.text, start_ms=start_ms, end_ms=end_ms))
    if preview.has_unclear_speech:
        messages.append(UnclearMessage())
    return messages
