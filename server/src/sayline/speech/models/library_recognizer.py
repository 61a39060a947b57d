"""A `ClipRecognizer` on the Moonshine library, which runs every published architecture."""

import os
from collections.abc import Sequence
from contextlib import suppress
from queue import SimpleQueue
from threading import Semaphore

import numpy as np
from moonshine_voice import MoonshineError
from moonshine_voice.transcriber import Transcriber

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.clip_recognizer import MAX_CLIP_SAMPLES, Recognition
from sayline.speech.models.store import InstalledModel
from sayline.speech.vocabulary import apply_phonetic_match

# The library drops a last incomplete frame.
LIBRARY_FRAME_SAMPLES = 512
# The encoder raises on shorter input.
MIN_CLIP_SAMPLES = 895
MAX_INSTANCE_COUNT = 4


class LibraryRecognizer:
    """A library instance decodes one clip at a time, so concurrent calls each load their own."""

    def __init__(self, model: InstalledModel) -> None:
        """Raises `MoonshineError` if the model's files cannot be loaded."""
        # The library has no option for its thread count.
        os.environ["MOONSHINE_ORT_SINGLE_THREAD"] = "1"
        self._model = model
        self._extra_instance_slots = Semaphore(MAX_INSTANCE_COUNT - 1)
        self._idle_instances: SimpleQueue[Transcriber] = SimpleQueue()
        self._idle_instances.put(self._load_instance())

    def recognize_clip(self, clip: Samples, vocabulary: Sequence[str] = ()) -> Recognition:
        return Recognition(apply_phonetic_match(self._decode_text(clip), vocabulary))

    def _decode_text(self, clip: Samples) -> str:
        if len(clip) < MIN_CLIP_SAMPLES:
            return ""
        samples = np.pad(clip, (0, -len(clip) % LIBRARY_FRAME_SAMPLES)).tolist()
        instance = self._take_instance()
        try:
            lines = instance.transcribe_without_streaming(samples, SAMPLE_RATE).lines
        finally:
            self._idle_instances.put(instance)
        return " ".join(line.text.strip() for line in lines).strip()

    def _take_instance(self) -> Transcriber:
        if self._idle_instances.empty() and self._extra_instance_slots.acquire(blocking=False):
            # Loading fails once the model is removed. Open sessions then share the loaded ones.
            with suppress(MoonshineError):
                return self._load_instance()
        return self._idle_instances.get()

    def _load_instance(self) -> Transcriber:
        options = {
            # Clips are already segmented: keep the library's voice detector from cutting them.
            "vad_threshold": 0,
            "vad_max_segment_duration": 4 * MAX_CLIP_SAMPLES // SAMPLE_RATE,
            "max_tokens_per_second": self._model.spec.max_tokens_per_second,
            "return_audio_data": "false",
        }
        return Transcriber(self._model.directory, self._model.spec.architecture, options=options)
