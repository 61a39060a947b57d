"""Turns clips into text, and decides whether they were speech. Live streams and files share it."""

import re
import zlib
from collections.abc import Callable, Sequence
from itertools import pairwise
from typing import NamedTuple

import numpy as np

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.clip_recognizer import ClipRecognizer, Recognition
from sayline.speech.gain import normalize_gain
from sayline.speech.segmenter import Clip

POSSIBLE_SPEECH_PROBABILITY = 0.8
# Instrumental music peaks at about 0.98.
CERTAIN_SPEECH_PROBABILITY = 0.99
# The confidence that a clip needs falls from the first value to the second between those two.
REQUIRED_CONFIDENCE_RANGE = (0.75, 0.35)
DEFAULT_CONFIDENCE = 0.4
# A guess at a short answer misleads more than "unclear speech" does.
SHORT_ANSWER_SAMPLES = 2 * SAMPLE_RATE
MIN_SHORT_ANSWER_CONFIDENCE = 0.3
# One voice gives many certain frames. Babble noise gives a few at most.
MIN_DISTINCT_SPEECH_FRACTION = 0.15
MAX_REPEATED_PAIR_FRACTION = 0.3
# What the model writes, often with high confidence, for music and clatter.
NON_SPEECH_PATTERN = re.compile(
    r"(you|uh|mm\W*hmm|thank you|thank.* for watching|subtitles by .*)\W*", re.IGNORECASE
)
MIN_CLIP_FRAME_COUNT = 4
MIN_RETRY_SAMPLES = 4 * SAMPLE_RATE
# Ordinary speech has about 15 bytes of text a second, and a sentence hardly compresses.
MIN_BYTES_PER_SPEECH_SECOND = 4
MAX_COMPRESSION_RATIO = 2.4
EDGE_PADDING_SAMPLES = SAMPLE_RATE // 10
MIN_LEADING_SILENCE_SAMPLES = int(0.5 * SAMPLE_RATE)
MIN_TRAILING_SILENCE_SAMPLES = int(0.3 * SAMPLE_RATE)

SampleReader = Callable[[int, int], Samples]


class RecognizedClip(NamedTuple):
    clip: Clip
    text: str
    """Empty if the clip was unclear, or not speech."""


def is_possible_speech(clip: Clip) -> bool:
    is_long_enough = len(clip.probabilities) >= MIN_CLIP_FRAME_COUNT
    return is_long_enough and bool((clip.probabilities >= POSSIBLE_SPEECH_PROBABILITY).any())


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
) -> list[RecognizedClip]:
    """Return `clip` with its text, in several parts if it had to be decoded in parts."""
    samples = np.pad(prepare_samples(clip, read_samples), _measure_missing_silence(clip))
    recognition = recognizer.recognize_clip(samples, vocabulary)
    if _should_retry(clip, recognition):
        margin = clip.sample_count // 3
        parts = clip.split_at(clip.find_pause(clip.start_sample + margin, clip.end_sample - margin))
        return [
            result
            for part in parts
            for result in recognize_speech(recognizer, part, read_samples, vocabulary)
        ]
    return [RecognizedClip(clip, recognition.text if _is_speech(clip, recognition) else "")]


def _measure_missing_silence(clip: Clip) -> tuple[int, int]:
    """Return the sample counts to add before and after `clip`. Words at an edge are misheard."""
    regions = clip.find_speech_regions()
    if not regions:
        return 0, 0
    leading_silence = regions[0][0] - clip.start_sample
    trailing_silence = clip.end_sample - regions[-1][1]
    return (
        max(0, MIN_LEADING_SILENCE_SAMPLES - leading_silence),
        max(0, MIN_TRAILING_SILENCE_SAMPLES - trailing_silence),
    )


def _should_retry(clip: Clip, recognition: Recognition) -> bool:
    """Return whether the decoder looped or stopped early. It rarely does so on both halves too."""
    if clip.sample_count < MIN_RETRY_SAMPLES or not is_certain_speech(clip):
        return False
    text = recognition.text.encode()
    speech_seconds = sum(end - start for start, end in clip.find_speech_regions()) / SAMPLE_RATE
    return (
        recognition.has_reached_token_limit
        or _is_loop_on_babble(clip, recognition)
        or len(text) > MAX_COMPRESSION_RATIO * len(zlib.compress(text))
        or len(text) < MIN_BYTES_PER_SPEECH_SECOND * speech_seconds
    )


def _is_loop_on_babble(clip: Clip, recognition: Recognition) -> bool:
    """On babble noise the decoder repeats an invented phrase, which inflates its confidence."""
    if (clip.probabilities >= CERTAIN_SPEECH_PROBABILITY).mean() >= MIN_DISTINCT_SPEECH_FRACTION:
        return False
    word_pairs = list(pairwise(re.findall(r"[^\W\d]+", recognition.text.lower())))
    repeat_count = len(word_pairs) - len(set(word_pairs))
    is_repetitive = repeat_count > MAX_REPEATED_PAIR_FRACTION * len(word_pairs)
    return is_repetitive or recognition.has_reached_token_limit


def _is_speech(clip: Clip, recognition: Recognition) -> bool:
    has_words = any(character.isalnum() for character in recognition.text)
    if not has_words or _is_loop_on_babble(clip, recognition):
        return False
    confidence = DEFAULT_CONFIDENCE if recognition.confidence is None else recognition.confidence
    if is_certain_speech(clip):
        return clip.sample_count > SHORT_ANSWER_SAMPLES or confidence >= MIN_SHORT_ANSWER_CONFIDENCE
    required_confidence = np.interp(
        clip.probabilities.max(),
        (POSSIBLE_SPEECH_PROBABILITY, CERTAIN_SPEECH_PROBABILITY),
        REQUIRED_CONFIDENCE_RANGE,
    )
    return confidence >= required_confidence and not NON_SPEECH_PATTERN.fullmatch(recognition.text)
