"""Splits the text of a clip into timed sentences."""

import re

import numpy as np

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.gain import FRAME_SAMPLES
from sayline.speech.segmenter import Clip
from sayline.speech.transcriber import TimedText

SENTENCE_END_PATTERN = re.compile(r"(?<=[.?!])\s+(?![a-z])|(?<=[\u3002\uff01\uff1f])\s*")
ABBREVIATION_PATTERN = re.compile(r"\b(Mr|Mrs|Ms|Dr|Prof|St|Jr|Sr|[A-Z])\.$")
MIN_SENTENCE_SAMPLES = SAMPLE_RATE
PAUSE_SEARCH_SAMPLES = SAMPLE_RATE // 2


def split_sentences(clip: Clip, text: str) -> list[TimedText]:
    """Return sentences that tile `clip`. A sentence under a second stays with its neighbour.

    The model gives no word times, so each boundary is the pause nearest to the sentence's share
    of the characters.
    """
    for match in SENTENCE_END_PATTERN.finditer(text):
        head, tail = text[: match.start()], text[match.end() :]
        speech_frame_counts = np.cumsum(clip.probabilities)
        target_count = speech_frame_counts[-1] * len(head) / len(text)
        estimate = clip.start_sample + FRAME_SAMPLES * int(
            np.searchsorted(speech_frame_counts, target_count)
        )
        shorter_length = min(estimate - clip.start_sample, clip.end_sample - estimate)
        if (
            tail
            and shorter_length >= MIN_SENTENCE_SAMPLES
            and not ABBREVIATION_PATTERN.search(head)
        ):
            pause = clip.find_pause(
                estimate - PAUSE_SEARCH_SAMPLES, estimate + PAUSE_SEARCH_SAMPLES
            )
            sentence = TimedText(head, clip.start_sample, pause)
            return [sentence, *split_sentences(clip.crop_range(pause, clip.end_sample), tail)]
    return [TimedText(text, clip.start_sample, clip.end_sample)]
