"""The interface between the server and a speech recognizer.

All sample offsets count from the start of the recording, and all ranges are half-open.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from typing import Protocol

import numpy as np
from numpy.typing import NDArray

from sayline.speech.audio import Samples

SpeakerEmbedding = NDArray[np.float32]


@dataclass(frozen=True)
class Language:
    code: str
    label: str


@dataclass(frozen=True)
class TimedText:
    text: str
    start_sample: int
    end_sample: int


@dataclass(frozen=True)
class FileSegment(TimedText):
    speaker_key: str


@dataclass(frozen=True)
class StreamSegment(TimedText):
    speaker_embedding: SpeakerEmbedding | None = field(default=None, compare=False)
    """Input for `SpeakerCentroids.assign_speaker`; None if the voice could not be measured."""


@dataclass(frozen=True)
class StreamUpdate:
    finalized_sample: int
    """Audio before this offset is in a returned final or has no words. Never inside a word."""

    finals: Sequence[StreamSegment] = ()

    partial: TimedText | None = None
    """Replaces the previous partial; empty text clears it. None means no change."""

    has_unclear_speech: bool = False
    """A region that may have been speech ended without producing a final."""


class TranscriptionStream(Protocol):
    """Recognition state for one contiguous run of audio. Methods block; call them serially."""

    def transcribe_chunk(self, samples: Samples, *, include_partial: bool = True) -> StreamUpdate:
        """Consume the next `samples`, of any length. `include_partial=False` saves CPU time."""

    def flush(self) -> StreamUpdate:
        """Finalize open speech. `finalized_sample` is the end of the audio; the stream is done."""


class Transcriber(Protocol):
    """Thread-safe speech recognizer."""

    def list_languages(self) -> Sequence[Language]:
        """Return the languages that have an installed model."""

    def open_stream(
        self, language: str, *, start_sample: int = 0, vocabulary: Sequence[str] = ()
    ) -> TranscriptionStream:
        """Open a stream whose first sample is at `start_sample`."""

    def transcribe_file(
        self,
        path: Path,
        language: str,
        speaker_count: int | None,
        *,
        vocabulary: Sequence[str] = (),
        on_progress: Callable[[float], None] | None = None,
    ) -> Sequence[FileSegment]:
        """Return ordered, non-overlapping segments for the raw 16 kHz mono int16 PCM at `path`.

        `speaker_count=None` estimates the count. Speaker keys are A, B, C in order of first
        speech. `on_progress` receives a fraction from 0 to 1 and may raise to cancel the call.
        """
