"""Turns clips into text, and decides whether they were speech. Live streams and files share it."""

from collections.abc import Callable, Sequence

import numpy as np

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.clip_recognizer import ClipRecognizer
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
    recognizer: ClipRecognizer, clip: Clip, read_samples: SampleReader, vocabulary: Sequence[str]
) -> str:
    """Return the text of `clip`, or an empty string if it was probably not speech."""
    (recognition,) = recognizer.recognize_clips([prepare_samples(clip, read_samples)], vocabulary)
    has_words = any(character.isalnum() for character in recognition.text)
    is_confident = (recognition.confidence or 0) >= MIN_UNCERTAIN_CONFIDENCE
    return recognition.text if has_words and (is_certain_speech(clip) or is_confident) else ""
