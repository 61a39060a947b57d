"""Turns clips into text, and decides whether they were speech. Live streams and files share it."""

from collections.abc import Callable, Sequence

import numpy as np

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.clip_recognizer import ClipRecognizer, Recognition
from sayline.speech.gain import normalize_gain
from sayline.speech.segmenter import Clip

CERTAIN_SPEECH_PROBABILITY = 0.97
POSSIBLE_SPEECH_PROBABILITY = 0.8
MIN_UNCERTAIN_CONFIDENCE = 0.99
EDGE_PADDING_SAMPLES = SAMPLE_RATE // 10

SampleReader = Callable[[int, int], Samples]


def is_possible_speech(clip: Clip) -> bool:
    return bool((clip.probabilities >= POSSIBLE_SPEECH_PROBABILITY).any())


def is_certain_speech(clip: Clip) -> bool:
    return bool((clip.probabilities >= CERTAIN_SPEECH_PROBABILITY).any())


def prepare_samples(clip: Clip, read_samples: SampleReader) -> Samples:
    """Return the model input for `clip`."""
    samples = read_samples(clip.start_sample, clip.end_sample)
    samples = normalize_gain(np.pad(samples, (0, clip.sample_count - len(samples))))
    # Without silence on both sides, the decoder repeats a short word until its token limit.
    return np.pad(samples, EDGE_PADDING_SAMPLES)


def recognize_speech(
    recognizer: ClipRecognizer,
    clips: Sequence[Clip],
    read_samples: SampleReader,
    vocabulary: Sequence[str],
) -> list[str]:
    """Return the text of each clip; it is empty for a clip that was probably not speech."""
    inputs = [prepare_samples(clip, read_samples) for clip in clips]
    recognitions = recognizer.recognize_clips(inputs, vocabulary)
    return [
        recognition.text if _is_accepted(clip, recognition) else ""
        for clip, recognition in zip(clips, recognitions, strict=True)
    ]


def _is_accepted(clip: Clip, recognition: Recognition) -> bool:
    if not any(character.isalnum() for character in recognition.text):
        return False
    return is_certain_speech(clip) or (recognition.confidence or 0) >= MIN_UNCERTAIN_CONFIDENCE
