"""The one transaction through which live finals and backfill are stored."""

import uuid
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import Range
from sqlalchemy.orm import Session

from sayline.live.errors import ConnectionReplacedError
from sayline.live.finish import extend_session, queue_playback_copy
from sayline.live.recognizer import RecognizedAudio, SessionRecognizer
from sayline.live.saved_audio import save_audio
from sayline.live.store import SessionStore
from sayline.live.timeline import create_segment, insert_segment
from sayline.preferences.service import load_preferences
from sayline.speech.audio import SAMPLES_PER_MS
from sayline.speech.diarization.centroids import SpeakerCentroids
from sayline.speech.transcriber import StreamSegment, Transcriber
from sayline.transcripts.coverage import get_coverage
from sayline.transcripts.models import Segment, SegmentOrigin, Transcript, TranscriptStatus
from sayline.transcripts.ranges import merge_ranges, overlaps_any, subtract_ranges

FIRST_SPEAKER_KEY = "A"


@dataclass(frozen=True)
class CommitResult:
    segments: list[Segment]
    coverage: list[range]
    is_saving_audio: bool


def create_recognizer(
    session: Session, transcriber: Transcriber, transcript: Transcript
) -> SessionRecognizer:
    vocabulary = load_preferences(session, transcript.user_id).vocabulary
    return SessionRecognizer(transcriber, transcript.language, vocabulary, get_coverage(transcript))


def check_connection(transcript: Transcript, connection_id: uuid.UUID) -> None:
    if transcript.live_connection_id != connection_id:
        raise ConnectionReplacedError(f"A newer connection streams transcript {transcript.id}.")


def commit_recognized_audio(
    store: SessionStore, recognized: RecognizedAudio, connection_id: uuid.UUID | None = None
) -> CommitResult:
    """Save the audio, insert the finals that are not covered yet, and extend coverage."""
    with store.lock_transcript() as (session, transcript):
        if connection_id is not None:
            check_connection(transcript, connection_id)
        is_saving_audio = transcript.save_audio
        has_new_audio = False
        if recognized.frames:
            extend_session(transcript, recognized.frames[-1].end_sample)
            if transcript.save_audio:
                has_new_audio = save_audio(session, store.storage, transcript, recognized.frames)
                is_saving_audio = has_new_audio

        finals, coverage = reconcile_coverage(recognized, get_coverage(transcript))
        transcript.covered_ranges = [Range(span.start, span.stop) for span in coverage]
        segments = [insert_final(session, transcript, final) for final in finals]

        is_late = transcript.status is not TranscriptStatus.RECORDING
        if is_late and segments:
            transcript.revision += 1
        if is_late and has_new_audio:
            queue_playback_copy(session, transcript)
    if is_late and has_new_audio:
        store.job_queue.wake_worker()
    return CommitResult(segments, coverage, is_saving_audio)


def reconcile_coverage(
    recognized: RecognizedAudio, coverage: list[range]
) -> tuple[list[StreamSegment], list[range]]:
    """Return the finals to insert and the new coverage.

    A final overlaps `coverage` only if another request committed the same audio meanwhile. Storing
    it would repeat words and covering it could lose some, so its range stays as it is.
    """
    new_finals: list[StreamSegment] = []
    conflicts: list[range] = []
    for final in recognized.finals:
        span = range(final.start_sample, final.end_sample)
        if overlaps_any(span, coverage):
            conflicts.append(span)
        else:
            new_finals.append(final)
    added = [
        part for span in recognized.finalized_ranges for part in subtract_ranges(span, conflicts)
    ]
    return new_finals, merge_ranges(coverage + added)


def insert_final(session: Session, transcript: Transcript, final: StreamSegment) -> Segment:
    if transcript.status is TranscriptStatus.RECORDING:
        centroids = SpeakerCentroids.from_bytes(transcript.speaker_centroids)
        duration_samples = final.end_sample - final.start_sample
        speaker_key = centroids.assign_speaker(final.speaker_embedding, duration_samples)
        transcript.speaker_centroids = centroids.to_bytes()
    else:
        speaker_key = find_preceding_speaker(session, transcript, final) or FIRST_SPEAKER_KEY
    segment = create_segment(final, speaker_key)
    insert_segment(session, transcript.id, segment)
    return segment


def find_preceding_speaker(
    session: Session, transcript: Transcript, final: StreamSegment
) -> str | None:
    return session.scalar(
        select(Segment.speaker_key)
        .where(
            Segment.transcript_id == transcript.id,
            Segment.origin == SegmentOrigin.SPEECH,
            Segment.start_ms <= final.start_sample // SAMPLES_PER_MS,
        )
        .order_by(Segment.start_ms.desc())
        .limit(1)
    )
