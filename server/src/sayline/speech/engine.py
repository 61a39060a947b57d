"""The real `Transcriber`."""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from threading import Lock

import structlog
from moonshine_voice.errors import MoonshineError
from threadpoolctl import threadpool_limits

from sayline.speech.clip_recognizer import ClipRecognizer
from sayline.speech.diarization.encoder import SpeakerEncoder
from sayline.speech.diarization.speaker_tracker import SpeakerTracker
from sayline.speech.file_transcription import FileTranscription
from sayline.speech.models.catalogue import ENGLISH
from sayline.speech.models.library_recognizer import LibraryRecognizer
from sayline.speech.models.store import InstalledModel, ModelStore
from sayline.speech.moonshine.recognizer import MoonshineRecognizer, load_bundled_model
from sayline.speech.partials import StatelessDraftRecognizer
from sayline.speech.segmenter import Segmenter
from sayline.speech.stream import SpeechStream
from sayline.speech.transcriber import FileSegment, Language, Transcriber, TranscriptionStream
from sayline.speech.voice_activity import SileroDetector, load_silero_session

logger = structlog.get_logger()


def create_transcriber(models_directory: Path, *, file_thread_count: int) -> Transcriber:
    """Load the bundled models. Call it after a fork: ONNX Runtime sessions do not survive one."""
    # BLAS threads spin after each small matrix product, which costs a fifth of the live CPU time.
    threadpool_limits(1, user_api="blas")
    return SpeechEngine(ModelStore(models_directory), file_thread_count)


class SpeechEngine:
    """Uses the best installed model of a language, found again for each stream and file."""

    def __init__(self, model_store: ModelStore, file_thread_count: int) -> None:
        self._model_store = model_store
        self._file_thread_count = file_thread_count
        self._silero_session = load_silero_session()
        self._speaker_encoder = SpeakerEncoder()
        self._bundled_recognizer = MoonshineRecognizer(load_bundled_model())
        self._installed_recognizers: dict[InstalledModel, ClipRecognizer] = {}
        self._loading_lock = Lock()

    def list_languages(self) -> Sequence[Language]:
        models = self._model_store.find_preferred_models().values()
        return list(dict.fromkeys([ENGLISH, *(model.language for model in models)]))

    def open_stream(
        self, language: str, *, start_sample: int = 0, vocabulary: Sequence[str] = ()
    ) -> TranscriptionStream:
        recognizer = self._load_recognizer(language)
        is_english = language == ENGLISH.code
        return SpeechStream(
            Segmenter(SileroDetector(self._silero_session), start_sample),
            recognizer,
            self._bundled_recognizer if is_english else StatelessDraftRecognizer(recognizer),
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
                self._load_recognizer(language),
                self._speaker_encoder,
                executor,
                on_progress or (lambda fraction: None),
            ).transcribe_speech(speaker_count, vocabulary)
        finally:
            executor.shutdown(cancel_futures=True)

    def _load_recognizer(self, language: str) -> ClipRecognizer:
        model = self._model_store.find_preferred_models().get(language)
        if model is None:
            if language != ENGLISH.code:
                raise ValueError(f"No model is installed for language={language!r}")
            return self._bundled_recognizer
        try:
            with self._loading_lock:
                if model not in self._installed_recognizers:
                    self._installed_recognizers[model] = LibraryRecognizer(model)
                return self._installed_recognizers[model]
        except MoonshineError:
            if language != ENGLISH.code:
                raise
            logger.exception("model_load_failed", model=model.spec.name)
            return self._bundled_recognizer
