"""File recognition: detect speech, find the speakers, cut at their changes, then recognize."""

from bisect import bisect_right
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import Executor
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path
from string import ascii_uppercase

import structlog

from sayline.speech.audio import PCM_SAMPLE_BYTES, SAMPLE_RATE, Samples, decode_pcm
from sayline.speech.clip_recognizer import ClipRecognizer
from sayline.speech.diarization.encoder import SpeakerEncoder
from sayline.speech.diarization.file_diarizer import SpeakerTurn, find_speaker_turns
from sayline.speech.recognition import (
    RecognizedClip,
    is_certain_speech,
    is_possible_speech,
    recognize_speech,
)
from sayline.speech.segmenter import Clip, Segmenter
from sayline.speech.sentences import split_sentences
from sayline.speech.transcriber import FileSegment, TimedText

READ_SAMPLES = 30 * SAMPLE_RATE
DETECTION_END_PROGRESS = 0.1
DIARIZATION_END_PROGRESS = 0.35
UNCLEAR_SPEECH_TEXT = "[unclear]"

logger = structlog.get_logger()


class ProgressCallbackError(Exception):
    """Carries an exception of `on_progress` past the handler of diarization failures."""

    def __init__(self, error: Exception) -> None:
        self.error = error


@dataclass(frozen=True)
class FileTranscription:
    """One file's job. Audio is read by ranges, so memory does not grow with its length."""

    path: Path
    segmenter: Segmenter
    recognizer: ClipRecognizer
    speaker_encoder: SpeakerEncoder
    executor: Executor
    on_progress: Callable[[float], None]

    def transcribe_speech(
        self, speaker_count: int | None, vocabulary: Sequence[str]
    ) -> list[FileSegment]:
        sample_count = self.path.stat().st_size // PCM_SAMPLE_BYTES
        clips = [clip for clip in self._detect_clips(sample_count) if is_possible_speech(clip)]
        turns = self._find_turns(clips, speaker_count, sample_count)
        keyed_clips = [part for clip in clips for part in _split_at_turns(clip, turns)]
        results = self._recognize_clips([clip for clip, _ in keyed_clips], vocabulary)
        keyed_sentences = [
            (sentence, key)
            for clip, key in keyed_clips
            for result in results[clip]
            for sentence in _list_sentences(result)
        ]
        # A speaker whose clips have no text gets no key.
        spoken_keys = dict.fromkeys(key for _, key in keyed_sentences)
        speaker_keys = dict(zip(spoken_keys, ascii_uppercase, strict=False))
        self.on_progress(1)
        return [
            FileSegment(s.text, s.start_sample, min(s.end_sample, sample_count), speaker_keys[key])
            for s, key in keyed_sentences
        ]

    def _read_samples(self, start_sample: int, end_sample: int) -> Samples:
        with self.path.open("rb") as file:
            file.seek(start_sample * PCM_SAMPLE_BYTES)
            pcm = file.read((end_sample - start_sample) * PCM_SAMPLE_BYTES)
        return decode_pcm(pcm)

    def _detect_clips(self, sample_count: int) -> Iterator[Clip]:
        for start in range(0, sample_count, READ_SAMPLES):
            self.on_progress(DETECTION_END_PROGRESS * start / sample_count)
            yield from self.segmenter.add_samples(self._read_samples(start, start + READ_SAMPLES))
        yield from self.segmenter.flush()

    def _find_turns(
        self, clips: Sequence[Clip], speaker_count: int | None, sample_count: int
    ) -> list[SpeakerTurn]:
        def report_progress(fraction: float) -> None:
            span = DIARIZATION_END_PROGRESS - DETECTION_END_PROGRESS
            try:
                self.on_progress(DETECTION_END_PROGRESS + span * fraction)
            except Exception as error:
                raise ProgressCallbackError(error) from error

        regions = [
            (start, min(end, sample_count))
            for clip in clips
            for start, end in clip.find_speech_regions()
        ]
        if not regions:
            return []
        try:
            return find_speaker_turns(
                self.speaker_encoder,
                regions,
                self._read_samples,
                speaker_count,
                executor=self.executor,
                on_progress=report_progress,
            )
        except ProgressCallbackError as wrapper:
            raise wrapper.error from None
        except Exception:
            logger.exception("diarization_failed", region_count=len(regions))
            return [SpeakerTurn(start, end, "A") for start, end in regions]

    def _recognize_clips(
        self, clips: Sequence[Clip], vocabulary: Sequence[str]
    ) -> dict[Clip, list[RecognizedClip]]:
        def recognize_clip(clip: Clip) -> list[RecognizedClip]:
            return recognize_speech(self.recognizer, clip, self._read_samples, vocabulary)

        # Starting with the longest clips lets all threads finish together.
        clips = sorted(clips, key=lambda clip: clip.sample_count, reverse=True)
        total_samples, done_samples = sum(clip.sample_count for clip in clips), 0
        results: dict[Clip, list[RecognizedClip]] = {}
        for clip, parts in zip(clips, self.executor.map(recognize_clip, clips), strict=True):
            results[clip] = parts
            done_samples += clip.sample_count
            remaining_fraction = 1 - done_samples / total_samples
            self.on_progress(1 - (1 - DIARIZATION_END_PROGRESS) * remaining_fraction)
        return results


def _list_sentences(result: RecognizedClip) -> list[TimedText]:
    """Mark speech that gave no text, so that the reader knows to replay it."""
    clip, text = result
    if text:
        return split_sentences(clip, text)
    if is_certain_speech(clip):
        return [TimedText(UNCLEAR_SPEECH_TEXT, clip.start_sample, clip.end_sample)]
    return []


def _split_at_turns(clip: Clip, turns: Sequence[SpeakerTurn]) -> Iterator[tuple[Clip, str]]:
    """Yield the parts of `clip` with their speaker keys. Each turn lies inside one clip."""
    start, end = (
        bisect_right(turns, sample, key=lambda turn: turn.end_sample)
        for sample in (clip.start_sample, clip.end_sample)
    )
    for previous, current in pairwise(turns[start:end]):
        change = (previous.end_sample + current.start_sample) // 2
        if previous.speaker_key != current.speaker_key and clip.can_split(change):
            head, clip = clip.split_at(change)
            yield head, previous.speaker_key
    yield clip, turns[end - 1].speaker_key
