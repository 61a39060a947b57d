"""Cuts audio into clips of speech. Live streams and files share it."""

from dataclasses import dataclass

import numpy as np
from scipy.ndimage import uniform_filter1d

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.clip_recognizer import MAX_CLIP_SAMPLES
from sayline.speech.gain import FRAME_SAMPLES, split_frames
from sayline.speech.voice_activity import Probabilities, VoiceDetector

SPEECH_START_PROBABILITY = 0.5
SPEECH_END_PROBABILITY = 0.3
CLOSING_SILENCE_SAMPLES = int(0.7 * SAMPLE_RATE)
PADDING_SAMPLES = 9 * FRAME_SAMPLES
MIN_CUT_SAMPLES = 6 * SAMPLE_RATE
CUT_MARGIN_SAMPLES = SAMPLE_RATE // 2
REGION_GAP_SAMPLES = 8 * FRAME_SAMPLES
SMOOTHING_FRAMES = 5


@dataclass(frozen=True, eq=False)
class Clip:
    """A run of frames, with the speech probability and the RMS level of each."""

    start_sample: int
    probabilities: Probabilities
    levels: Samples

    @property
    def end_sample(self) -> int:
        return self.start_sample + len(self.probabilities) * FRAME_SAMPLES

    @property
    def sample_count(self) -> int:
        return self.end_sample - self.start_sample

    def crop_range(self, start_sample: int, end_sample: int) -> "Clip":
        """Return the part between two offsets, each rounded down to a frame boundary."""
        start = max(0, (start_sample - self.start_sample) // FRAME_SAMPLES)
        end = max(0, (end_sample - self.start_sample) // FRAME_SAMPLES)
        return Clip(
            self.start_sample + start * FRAME_SAMPLES,
            self.probabilities[start:end],
            self.levels[start:end],
        )

    def can_split(self, sample: int) -> bool:
        return self.start_sample + FRAME_SAMPLES <= sample < self.end_sample

    def split_at(self, sample: int) -> tuple["Clip", "Clip"]:
        return self.crop_range(self.start_sample, sample), self.crop_range(sample, self.end_sample)

    def find_speech_regions(self) -> list[tuple[int, int]]:
        """Return the sample ranges of speech, without padding or gaps of 0.25 s and more."""
        indexes = np.flatnonzero(self.probabilities >= SPEECH_END_PROBABILITY)
        offsets = self.start_sample + indexes * FRAME_SAMPLES
        runs = np.split(offsets, np.flatnonzero(np.diff(offsets) > REGION_GAP_SAMPLES) + 1)
        return [(int(run[0]), int(run[-1]) + FRAME_SAMPLES) for run in runs if len(run)]

    def find_pause(self, start_sample: int, end_sample: int) -> int:
        """Return the offset between `start_sample` and `end_sample` most likely between words."""
        # The probability saturates in fluent speech; the level then decides.
        activity = self.probabilities + self.levels / (np.median(self.levels) + 1e-6) / 4
        activity = uniform_filter1d(activity, SMOOTHING_FRAMES, mode="nearest")
        candidates = self.crop_range(start_sample, end_sample)
        start = (candidates.start_sample - self.start_sample) // FRAME_SAMPLES
        index = int(activity[start : start + len(candidates.levels)].argmin())
        return candidates.start_sample + index * FRAME_SAMPLES


class Segmenter:
    """Returns ordered, non-overlapping clips that do not depend on how the audio is chunked."""

    def __init__(self, detector: VoiceDetector, start_sample: int = 0) -> None:
        self._detector = detector
        self._remainder: Samples = np.zeros(0, np.float32)
        self._frames = Clip(start_sample, np.zeros(0, np.float32), np.zeros(0, np.float32))
        self._is_clip_open = False
        self.speech_end_sample = start_sample
        """The end of the last frame of speech."""

    @property
    def open_clip(self) -> Clip | None:
        """The speech that has not ended, with the silence that follows it so far."""
        return self._frames if self._is_clip_open else None

    @property
    def consumed_sample(self) -> int:
        """No later clip starts before this offset."""
        return self._frames.start_sample

    def add_samples(self, samples: Samples) -> list[Clip]:
        """Consume `samples` and return the clips that ended in them."""
        samples = np.concatenate([self._remainder, samples])
        frames = split_frames(samples)
        self._remainder = samples[frames.size :]
        if len(frames) == 0:
            return []
        probabilities = self._detector.detect_speech(frames)
        first_frame_end = self._frames.end_sample + FRAME_SAMPLES
        self._frames = Clip(
            self._frames.start_sample,
            np.concatenate([self._frames.probabilities, probabilities]),
            np.concatenate([self._frames.levels, frames.std(axis=1)]),
        )
        clips = (
            self._examine_frame(probability, first_frame_end + index * FRAME_SAMPLES)
            for index, probability in enumerate(probabilities.tolist())
        )
        return [clip for clip in clips if clip is not None]

    def cut_open_clip(self, sample: int) -> Clip:
        """End the open clip at `sample` and return it. Speech after `sample` stays open."""
        self._is_clip_open = sample < self.speech_end_sample
        return self._take_frames(sample)

    def flush(self) -> list[Clip]:
        """Return the remaining clips. The last one may end up to a frame past the audio."""
        clips = self.add_samples(np.zeros(-len(self._remainder) % FRAME_SAMPLES, np.float32))
        if self._is_clip_open:
            clips.append(self._close_clip(self._frames.end_sample))
        return clips

    def _examine_frame(self, probability: float, frame_end: int) -> Clip | None:
        is_speaking = self._is_clip_open and self.speech_end_sample == frame_end - FRAME_SAMPLES
        if probability >= (SPEECH_END_PROBABILITY if is_speaking else SPEECH_START_PROBABILITY):
            self._is_clip_open = True
            self.speech_end_sample = frame_end
        if not self._is_clip_open:
            self._take_frames(frame_end - PADDING_SAMPLES)
            return None
        if frame_end - self.speech_end_sample >= CLOSING_SILENCE_SAMPLES:
            return self._close_clip(frame_end)
        start_sample = self._frames.start_sample
        if frame_end + FRAME_SAMPLES - start_sample <= MAX_CLIP_SAMPLES:
            return None
        cut_sample = self._frames.crop_range(start_sample, frame_end).find_pause(
            start_sample + MIN_CUT_SAMPLES,
            min(frame_end - CUT_MARGIN_SAMPLES, self.speech_end_sample),
        )
        return self._take_frames(cut_sample)

    def _close_clip(self, frame_end: int) -> Clip:
        self._is_clip_open = False
        return self._take_frames(min(frame_end, self.speech_end_sample + PADDING_SAMPLES))

    def _take_frames(self, end_sample: int) -> Clip:
        clip, self._frames = self._frames.split_at(end_sample)
        return clip
