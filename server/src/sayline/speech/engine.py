"""The real `Transcriber`."""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from sayline.speech.diarization.encoder import SpeakerEncoder
from sayline.speech.diarization.speaker_tracker import SpeakerTracker
from sayline.speech.file_transcription import FileTranscription
from sayline.speech.moonshine.recognizer import MoonshineRecognizer, load_bundled_model
from sayline.speech.segmenter import Segmenter
from sayline.speech.stream import SpeechStream
from sayline.speech.transcriber import FileSegment, Language, Transcriber, TranscriptionStream
from sayline.speech.voice_activity import SileroDetector, load_silero_session

ENGLISH = Language("en", "English")


def create_transcriber(models_directory: Path, *, file_thread_count: int) -> Transcriber:
    """Load the bundled models. Call it after a fork: ONNX Runtime sessions do not survive one."""
    return SpeechEngine(file_thread_count)


class SpeechEngine:
    def __init__(self, file_thread_count: int) -> None:
        self._file_thread_count = file_thread_count
        self._silero_session = load_silero_session()
        self._speaker_encoder = SpeakerEncoder()
        self._bundled_recognizer = MoonshineRecognizer(load_bundled_model())

    def list_languages(self) -> Sequence[Language]:
        return [ENGLISH]

    def open_stream(
        self, language: str, *, start_sample: int = 0, vocabulary: Sequence[str] = ()
    ) -> TranscriptionStream:
        return SpeechStream(
            Segmenter(SileroDetector(self._silero_session), start_sample),
            self._bundled_recognizer,
            self._bundled_recognizer,
            SpeakerTracker(self._speaker_encoder),
            vocabulary,
        )

    def transcribe_file(
        self,
        path: Path,
        language: str,
        speaker_count: int | None,
        *,
        vocabulary: Sequence[str] = (),
        on_progress: Callable[[float], None] | None = None,
    ) -> Sequence[FileSegment]:
        executor = ThreadPoolExecutor(self._file_thread_count)
        try:
            return FileTranscription(
                path,
                Segmenter(SileroDetector(self._silero_session)),
                self._bundled_recognizer,
                self._speaker_encoder,
                executor,
                self._file_thread_count,
                on_progress or (lambda fraction: None),
            ).run(speaker_count, vocabulary)
        finally:
            executor.shutdown(cancel_futures=True)
