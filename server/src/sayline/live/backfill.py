"""Recognition of audio that the socket missed."""

from functools import partial

from fastapi.concurrency import run_in_threadpool

from sayline.live.coverage import commit_recognized_audio, create_recognizer
from sayline.live.errors import SessionTooLongError
from sayline.live.frames import AudioFrame
from sayline.live.recognizer import SessionRecognizer
from sayline.live.scheduler import LiveScheduler
from sayline.live.schemas import BackfillResult
from sayline.live.store import SessionStore
from sayline.media.limits import MAX_DURATION_SAMPLES
from sayline.speech.audio import SAMPLE_RATE, SAMPLES_PER_MS
from sayline.speech.transcriber import Transcriber
from sayline.transcripts.coverage import get_uncovered_ranges
from sayline.transcripts.segments import load_segments

SLICE_SAMPLES = 3 * SAMPLE_RATE


async def backfill_audio(
    store: SessionStore,
    transcriber: Transcriber,
    scheduler: LiveScheduler,
    chunk: AudioFrame,
    *,
    is_last_chunk: bool,
) -> BackfillResult:
    if chunk.end_sample > MAX_DURATION_SAMPLES:
        raise SessionTooLongError(f"The chunk ends after sample {MAX_DURATION_SAMPLES}.")
    recognizer = await run_in_threadpool(open_recognizer, store, transcriber)
    for frame in chunk.split(SLICE_SAMPLES):
        await scheduler.run_backfill(
            partial(recognizer.consume_frame, frame, include_partial=False)
        )
    if is_last_chunk:
        await scheduler.run_backfill(recognizer.flush)
    return await run_in_threadpool(commit_chunk, store, recognizer, chunk)


def open_recognizer(store: SessionStore, transcriber: Transcriber) -> SessionRecognizer:
    with store.lock_transcript() as (session, transcript):
        return create_recognizer(session, transcriber, transcript)


def commit_chunk(
    store: SessionStore, recognizer: SessionRecognizer, chunk: AudioFrame
) -> BackfillResult:
    result = commit_recognized_audio(store, recognizer.take_uncommitted())
    inserted_ids = {segment.id for segment in result.segments}
    start_ms, end_ms = chunk.start_sample // SAMPLES_PER_MS, chunk.end_sample // SAMPLES_PER_MS
    with store.lock_transcript() as (session, transcript):
        return BackfillResult(
            segments=[
                segment
                for segment in load_segments(session, transcript.id)
                if segment.id in inserted_ids
                or (segment.start_ms < end_ms and segment.end_ms > start_ms)
            ],
            uncovered_ranges=get_uncovered_ranges(transcript),
            end_sample=transcript.end_sample,
            is_saving_audio=result.is_saving_audio,
        )
