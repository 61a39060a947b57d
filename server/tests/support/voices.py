"""Synthesized speech of two speakers. The plain English Pico voices count as one."""

from functools import cache

import numpy as np
from scipy.signal import resample_poly

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.synthesis import create_synthesizer

ENGLISH_VOICES = [voice for voice in create_synthesizer().list_voices() if voice.language == "en"]
DIALOGUE = (
    "Good morning, thank you for coming to the meeting today.",
    "It is good to be here and I have a few questions for you.",
    "We should start with the plan for the new library building.",
    "I think the first floor needs more windows and better lights.",
    "That would cost more money than we have in the budget.",
    "Then we can ask the city for help before the end of the year.",
)


@cache
def synthesize_turn(text, speaker_index):
    """Speaker 0 is the American voice. Speaker 1 is the British voice, resampled 20% lower."""
    synthesizer = create_synthesizer()
    american, british = ENGLISH_VOICES
    if speaker_index == 0:
        return synthesizer.synthesize_speech(text, american, 1)
    samples = synthesizer.synthesize_speech(text, british, 1.25)
    return resample_poly(samples, up=5, down=4).astype(np.float32)


def synthesize_dialogue(speaker_count=2):
    """Return the turns of `DIALOGUE`, with the speakers alternating."""
    return [synthesize_turn(text, index % speaker_count) for index, text in enumerate(DIALOGUE)]


def join_turns(turns, gap_seconds):
    """Concatenate `turns`, each followed by `gap_seconds` of silence."""
    return np.concatenate([np.pad(turn, (0, int(gap_seconds * SAMPLE_RATE))) for turn in turns])
