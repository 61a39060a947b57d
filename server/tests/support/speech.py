"""Helpers for tests of the speech engine, and stand-ins for its models."""

import numpy as np
from py_nanotts import NanoTTS

from sayline.speech.audio import SAMPLE_RATE, decode_pcm
from sayline.speech.clip_recognizer import Recognition
from sayline.speech.partials import StatelessDraftRecognizer
from sayline.speech.segmenter import Segmenter
from sayline.speech.stream import SpeechStream

FRAME_SAMPLES = SAMPLE_RATE // 10


def synthesize_speech(text, speed=1.0):
    """Return the speech without the silence that Pico adds at its end."""
    samples = decode_pcm(NanoTTS().speak(text, "en-US", speed=speed))
    return samples[: np.flatnonzero(np.abs(samples) > 0.01)[-1] + 1]


def create_silence(seconds):
    return np.zeros(int(seconds * SAMPLE_RATE), np.float32)


def create_noise(seconds, level):
    return np.random.default_rng(0).normal(0, level, int(seconds * SAMPLE_RATE)).astype(np.float32)


def feed_stream(stream, samples, chunk_samples=FRAME_SAMPLES, **options):
    """Return the update for each chunk, without flushing."""
    return [
        stream.transcribe_chunk(samples[start : start + chunk_samples], **options)
        for start in range(0, len(samples), chunk_samples)
    ]


def collect_finals(updates):
    return [final for update in updates for final in update.finals]


def join_text(segments):
    return " ".join(segment.text for segment in segments)


def create_burst(seconds):
    """Return a tone that the stand-ins take for one word."""
    return np.resize(np.float32([0.3, -0.3]), int(seconds * SAMPLE_RATE))


class BurstDetector:
    def __init__(self, speech_probability=1.0):
        self.speech_probability = speech_probability

    def detect_speech(self, frames):
        return np.float32(self.speech_probability) * frames.any(axis=1)


class BurstRecognizer:
    def __init__(self, word="word", confidence=0.9):
        self.word, self.confidence = word, confidence

    def recognize_clip(self, clip, vocabulary=()):
        burst_count = np.count_nonzero((clip[1:] != 0) & (clip[:-1] == 0))
        return Recognition(" ".join([self.word] * burst_count), self.confidence)


class SingleSpeakerTracker:
    def find_change(self, clip, read_samples):
        return None

    def embed_speech(self, clip, read_samples):
        return None


def open_burst_stream(*, detector=None, recognizer=None, tracker=None, start_sample=0):
    recognizer = recognizer or BurstRecognizer()
    return SpeechStream(
        Segmenter(detector or BurstDetector(), start_sample),
        recognizer,
        StatelessDraftRecognizer(recognizer),
        tracker or SingleSpeakerTracker(),
        vocabulary=(),
    )
