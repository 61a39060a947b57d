"""Feeds the uncovered parts of a session's audio to transcription streams."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace

from sayline.live.frames import AudioFrame
from sayline.speech.audio import decode_pcm
from sayline.speech.transcriber import (
    StreamSegment,
    StreamUpdate,
    TimedText,
    Transcriber,
    TranscriptionStream,
)
from sayline.transcripts.ranges import subtract_ranges


@dataclass
class RecognizedAudio:
    """The input and output of recognition since the last commit."""

    frames: list[AudioFrame] = field(default_factory=list)
    finalized_ranges: list[range] = field(default_factory=list)
    finals: list[StreamSegment] = field(default_factory=list)

    @property
    def sample_count(self) -> int:
        return sum(frame.sample_count for frame in self.frames)


@dataclass
class CaptionPreview:
    """Output that is shown but never stored."""

    partial: TimedText | None = None
    has_unclear_speech: bool = False


class SessionRecognizer:
    """Uses one stream for each contiguous run of uncovered audio. Methods block."""

    def __init__(
        self,
        transcriber: Transcriber,
        language: str,
        vocabulary: Sequence[str],
        coverage: list[range],
    ) -> None:
        self.coverage = coverage
        self.uncommitted = RecognizedAudio()
        self._preview = CaptionPreview()
        self._transcriber = transcriber
        self._language = language
        self._vocabulary = vocabulary
        self._stream: TranscriptionStream | None = None
        self._finalized_sample = 0
        self._next_sample = 0

    def consume_frame(self, frame: AudioFrame, *, include_partial: bool) -> None:
        for span in subtract_ranges(frame.span, self.coverage):
            if span.start != self._next_sample:
                self.flush()
            if self._stream is None:
                self._stream = self._transcriber.open_stream(
                    self._language, start_sample=span.start, vocabulary=self._vocabulary
                )
                self._finalized_sample = span.start
            uncovered_frame = frame.crop(span)
            samples = decode_pcm(uncovered_frame.pcm)
            update = self._stream.transcribe_chunk(samples, include_partial=include_partial)
            self._next_sample = span.stop
            self.uncommitted.frames.append(uncovered_frame)
            self._collect_update(update)
        if any(self._next_sample in span for span in self.coverage):
            self.flush()

    def flush(self) -> None:
        """Finalize open speech, because no uncovered audio follows it."""
        if self._stream is not None:
            update = self._stream.flush()
            self._stream = None
            self._collect_update(update)
            self._clear_partial()

    def take_uncommitted(self) -> RecognizedAudio:
        recognized, self.uncommitted = self.uncommitted, RecognizedAudio()
        return recognized

    def take_preview(self) -> CaptionPreview:
        preview, self._preview = self._preview, CaptionPreview()
        return preview

    def _collect_update(self, update: StreamUpdate) -> None:
        finalized = range(self._finalized_sample, update.finalized_sample)
        self._finalized_sample = update.finalized_sample
        self.uncommitted.finalized_ranges.append(finalized)
        self.uncommitted.finals += [clamp_segment(final, finalized) for final in update.finals]
        if update.partial is not None:
            self._preview.partial = update.partial
        elif update.finals:
            self._clear_partial()
        self._preview.has_unclear_speech |= update.has_unclear_speech

    def _clear_partial(self) -> None:
        self._preview.partial = TimedText("", self._next_sample, self._next_sample)


def clamp_segment(segment: StreamSegment, span: range) -> StreamSegment:
    """Keep padding from reaching into covered audio, which would count as a duplicate."""
    start_sample = min(max(segment.start_sample, span.start), span.stop)
    end_sample = min(max(segment.end_sample, start_sample), span.stop)
    return replace(segment, start_sample=start_sample, end_sample=end_sample)
