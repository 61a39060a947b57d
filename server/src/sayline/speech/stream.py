"""Live recognition: partials while a clip is open, finals once the speaker has paused."""

from collections.abc import Sequence

import numpy as np

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.clip_recognizer import MAX_CLIP_SAMPLES, ClipRecognizer, DraftRecognizer
from sayline.speech.diarization.speaker_tracker import SpeakerTracker
from sayline.speech.partials import PartialDecoder
from sayline.speech.recognition import is_certain_speech, is_possible_speech, recognize_speech
from sayline.speech.segmenter import PADDING_SAMPLES, Clip, Segmenter
from sayline.speech.transcriber import StreamSegment, StreamUpdate, TimedText

FINAL_SILENCE_SAMPLES = int(1.5 * SAMPLE_RATE)


class SpeechStream:
    """A `TranscriptionStream`.

    Each clip is recognized once when it ends, as in a file. Its text is pending, and part of the
    partial, until 1.5 s of silence or 15 s have passed.
    """

    def __init__(
        self,
        segmenter: Segmenter,
        recognizer: ClipRecognizer,
        draft_recognizer: DraftRecognizer,
        speaker_tracker: SpeakerTracker,
        vocabulary: Sequence[str],
    ) -> None:
        self._segmenter = segmenter
        self._recognizer = recognizer
        self._draft_recognizer = draft_recognizer
        self._speaker_tracker = speaker_tracker
        self._vocabulary = vocabulary
        self._buffer: Samples = np.zeros(0, np.float32)
        self._end_sample = segmenter.consumed_sample
        self._pending_segments: list[StreamSegment] = []
        self._partial_decoder = PartialDecoder(draft_recognizer, self._read_samples)
        self._sent_partial_text = ""

    def transcribe_chunk(self, samples: Samples, *, include_partial: bool = True) -> StreamUpdate:
        samples = np.clip(np.nan_to_num(samples), -1, 1)
        retained = self._read_samples(self._segmenter.consumed_sample, self._end_sample)
        self._buffer = np.concatenate([retained, samples])
        self._end_sample += len(samples)

        clips = self._split_at_speaker_changes(self._segmenter.add_samples(samples))
        while (clip := self._segmenter.open_clip) and (change := self._find_speaker_change(clip)):
            clips.append(self._segmenter.cut_open_clip(change))
        has_unclear_speech = self._recognize_clips(clips)
        finals = self._take_finals() if self._is_final_due() else []

        open_clip = self._segmenter.open_clip
        if include_partial and open_clip and is_certain_speech(open_clip):
            self._partial_decoder.update_text(open_clip, self._segmenter.speech_end_sample)
        return StreamUpdate(
            self._get_finalized_sample(), finals, self._take_partial(finals), has_unclear_speech
        )

    def flush(self) -> StreamUpdate:
        clips = self._split_at_speaker_changes(self._segmenter.flush())
        has_unclear_speech = self._recognize_clips(clips)
        finals = self._take_finals()
        return StreamUpdate(
            self._end_sample, finals, self._take_partial(finals), has_unclear_speech
        )

    def _read_samples(self, start_sample: int, end_sample: int) -> Samples:
        buffer_start = self._end_sample - len(self._buffer)
        return self._buffer[start_sample - buffer_start : end_sample - buffer_start]

    def _find_speaker_change(self, clip: Clip) -> int | None:
        if not is_possible_speech(clip):
            return None
        change = self._speaker_tracker.find_change(clip, self._read_samples)
        return change if change is not None and clip.can_split(change) else None

    def _split_at_speaker_changes(self, clips: Sequence[Clip]) -> list[Clip]:
        parts = []
        for clip in clips:
            while change := self._find_speaker_change(clip):
                head, clip = clip.split_at(change)
                parts.append(head)
            parts.append(clip)
        return parts

    def _recognize_clips(self, clips: Sequence[Clip]) -> bool:
        """Add the text of `clips` to the pending segments. Return whether one was unclear."""
        if not clips:
            return False
        self._partial_decoder = PartialDecoder(self._draft_recognizer, self._read_samples)
        results = [
            result
            for clip in filter(is_possible_speech, clips)
            for result in recognize_speech(
                self._recognizer, clip, self._read_samples, self._vocabulary
            )
        ]
        for clip, text in results:
            if text:
                start, end = clip.start_sample, min(clip.end_sample, self._end_sample)
                embedding = self._speaker_tracker.embed_speech(clip, self._read_samples)
                self._pending_segments.append(StreamSegment(text, start, end, embedding))
        return not all(result.text for result in results)

    def _is_final_due(self) -> bool:
        if not self._pending_segments:
            return False
        speech_end = self._pending_segments[-1].end_sample - PADDING_SAMPLES
        silence_end = self._segmenter.consumed_sample + PADDING_SAMPLES
        # The segmenter cuts a clip within one frame of its maximum length.
        length = self._end_sample - self._pending_segments[0].start_sample + PADDING_SAMPLES
        return silence_end - speech_end >= FINAL_SILENCE_SAMPLES or length >= MAX_CLIP_SAMPLES

    def _take_finals(self) -> list[StreamSegment]:
        finals, self._pending_segments = self._pending_segments, []
        return finals

    def _get_finalized_sample(self) -> int:
        if self._pending_segments:
            return self._pending_segments[0].start_sample
        return self._segmenter.consumed_sample

    def _take_partial(self, finals: Sequence[StreamSegment]) -> TimedText | None:
        """Return the partial if the client does not have it. A final may have cleared it there."""
        texts = [*(segment.text for segment in self._pending_segments), self._partial_decoder.text]
        text = " ".join(texts).strip()
        if text == self._sent_partial_text and not (finals and text):
            return None
        self._sent_partial_text = text
        return TimedText(
            text, min(self._get_finalized_sample(), self._end_sample), self._end_sample
        )
