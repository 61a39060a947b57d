"""Runs one job and publishes its result in a transaction that is conditional on the lease."""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path

import structlog
from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from sayline.database import SessionFactory
from sayline.jobs.failures import FailureCause, JobFailedError, get_failure_cause
from sayline.jobs.heartbeat import Heartbeat
from sayline.jobs.leases import Lease, LeaseLostError, claim_next_job, end_job, lock_leased_job
from sayline.jobs.service import has_waiting_job, mark_failed
from sayline.live.saved_audio import WAV_HEADER_BYTES
from sayline.live.timeline import create_segment
from sayline.media.decoder_process import run_decoder
from sayline.media.playback import write_playback_files
from sayline.media.storage import (
    PLAYBACK_NAME,
    WAVEFORM_NAME,
    MediaStorage,
    delete_directory,
)
from sayline.preferences.service import load_preferences
from sayline.speech.audio import PCM_SAMPLE_BYTES, SAMPLES_PER_MS
from sayline.speech.transcriber import FileSegment, Transcriber
from sayline.transcripts.models import Transcript, TranscriptSource, TranscriptStatus
from sayline.transcripts.segments import add_segments
from sayline.uploads.models import Upload

DECODED_PERCENT = 10
TRANSCRIBED_PERCENT = 99

logger = structlog.get_logger()


@dataclass(frozen=True)
class FileCaptions:
    media_type: str
    duration_ms: int
    segments: Sequence[FileSegment]


@dataclass(frozen=True)
class JobRunner:
    session_factory: SessionFactory
    storage: MediaStorage
    get_transcriber: Callable[[], Transcriber]

    def run_next_job(self) -> bool:
        """Return whether there was a job. After a database error its lease expires instead."""
        with self.session_factory() as session:
            lease = claim_next_job(session)
        if lease is None:
            return False
        log = logger.bind(transcript_id=str(lease.transcript_id))
        log.info("job_started")
        try:
            self._run_job(lease)
            log.info("job_succeeded")
        except OperationalError:
            raise
        except Exception as error:
            cause = get_failure_cause(error)
            try:
                self._publish_failure(lease, cause)
            except LeaseLostError:
                # Whatever the error was, deletion or reassignment may have caused it.
                log.info("job_abandoned")
            else:
                is_unexpected = cause is FailureCause.PROCESSING_FAILED
                log.warning("job_failed", cause=cause, exc_info=is_unexpected)
        return True

    def _run_job(self, lease: Lease) -> None:
        directory = self.storage.get_work_directory(lease.user_id, lease.transcript_id, lease.token)
        directory.mkdir()  # Without parents, so that a deleted directory stays deleted.
        try:
            with Heartbeat(self.session_factory, lease) as heartbeat:
                captions = self._process_media(lease, directory, heartbeat)
            self._publish_result(lease, directory, captions)
        finally:
            delete_directory(directory)

    def _process_media(
        self, lease: Lease, directory: Path, heartbeat: Heartbeat
    ) -> FileCaptions | None:
        original_path = self.storage.get_original_path(lease.user_id, lease.transcript_id)
        check_lease = heartbeat.track_stage(0, 0)
        with self.session_factory() as session:
            _, transcript = lock_leased_job(session, lease)
            vocabulary = load_preferences(session, lease.user_id).vocabulary
            speaker_count = session.scalar(
                select(Upload.expected_speaker_count).filter_by(transcript_id=transcript.id)
            )
        if transcript.source is not TranscriptSource.FILE:
            write_playback_files(original_path, directory, check_lease, WAV_HEADER_BYTES)
            return None

        transcriber = self.get_transcriber()
        if transcript.language not in {language.code for language in transcriber.list_languages()}:
            raise JobFailedError(FailureCause.LANGUAGE_UNAVAILABLE)
        pcm_path = directory / "audio.pcm"
        media_type = run_decoder(original_path, pcm_path, heartbeat.track_stage(0, DECODED_PERCENT))
        with ThreadPoolExecutor(max_workers=1) as executor:
            playback = executor.submit(write_playback_files, pcm_path, directory, check_lease)
            segments = transcriber.transcribe_file(
                pcm_path,
                transcript.language,
                speaker_count,
                vocabulary=vocabulary,
                on_progress=heartbeat.track_stage(DECODED_PERCENT, TRANSCRIBED_PERCENT),
            )
            playback.result()
        duration_ms = pcm_path.stat().st_size // PCM_SAMPLE_BYTES // SAMPLES_PER_MS
        return FileCaptions(media_type, duration_ms, segments)

    def _publish_result(self, lease: Lease, directory: Path, captions: FileCaptions | None) -> None:
        with self.session_factory.begin() as session:
            job, transcript = lock_leased_job(session, lease)
            for name in (PLAYBACK_NAME, WAVEFORM_NAME):
                (directory / name).replace(directory.parent / name)
            transcript.has_playback_copy = not has_waiting_job(session, transcript.id)
            if captions is not None:
                self._store_captions(session, transcript, captions)
            end_job(session, job, lease.user_id)

    def _store_captions(
        self, session: Session, transcript: Transcript, captions: FileCaptions
    ) -> None:
        original_path = self.storage.get_original_path(transcript.user_id, transcript.id)
        transcript.media_path = self.storage.get_relative_path(original_path)
        transcript.media_type = captions.media_type
        transcript.duration_ms = captions.duration_ms
        transcript.status = TranscriptStatus.READY
        transcript.progress_percent = None
        segments = [create_segment(segment, segment.speaker_key) for segment in captions.segments]
        add_segments(session, transcript.id, segments)

    def _publish_failure(self, lease: Lease, cause: FailureCause) -> None:
        with self.session_factory.begin() as session:
            job, transcript = lock_leased_job(session, lease)
            # A live recording stays ready: its original plays without the playback copy.
            if transcript.source is TranscriptSource.FILE:
                mark_failed(transcript, cause)
            end_job(session, job, lease.user_id)
