"""A deterministic Transcriber whose text is a function of the audio.

A run of one constant positive sample value N is the word "wN". Zeros are silence, and negative
samples are unclear sound. A word that reaches the recognizer shorter than WORD_SAMPLES comes back
as "cut", so a test sees every seam that falls inside a word.
"""

import threading
from itertools import pairwise

import numpy as np

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.transcriber import (
    FileSegment,
    Language,
    StreamSegment,
    StreamUpdate,
    TimedText,
)

WORD_SAMPLES = SAMPLE_RATE * 3 // 10
WORD_GAP_SAMPLES = SAMPLE_RATE // 10
PAUSE_SAMPLES = SAMPLE_RATE * 3 // 2
EMBEDDING_SIZE = 256
# Words from this number upward are spoken by a second voice.
SECOND_VOICE_WORD = 20_000


def make_silence(seconds):
    return bytes(2 * round(seconds * SAMPLE_RATE))


def make_words(*numbers):
    """Return 0.4 s of PCM per word: the word, then a short gap."""
    gap = bytes(2 * WORD_GAP_SAMPLES)
    return b"".join(np.full(WORD_SAMPLES, number, "<i2").tobytes() + gap for number in numbers)


def make_sentence(*numbers):
    """Return words followed by a pause that finalizes them."""
    return make_words(*numbers) + make_silence(1.6)


def make_unclear_sound():
    return make_words(-1) + make_silence(1.6)


class FakeStream:
    def __init__(self, transcriber, start_sample):
        self.transcriber = transcriber
        self.finalized_sample = start_sample
        self.pending = np.zeros(0, np.int32)

    def transcribe_chunk(self, samples, *, include_partial=True):
        self.transcriber.wait_until_resumed()
        values = np.round(samples * 32768).astype(np.int32)
        self.pending = np.concatenate([self.pending, values])
        sentences = self.find_sentences()
        end_sample = self.finalized_sample + len(self.pending)
        partial = None
        if sentences and end_sample - sentences[-1].end_sample < PAUSE_SAMPLES:
            partial = sentences.pop()
            end_sample = partial.start_sample
        self.pending = self.pending[end_sample - self.finalized_sample :]
        self.finalized_sample = end_sample
        if partial and include_partial:
            partial = TimedText(partial.text, partial.start_sample, partial.end_sample)
        else:
            partial = None
        return StreamUpdate(end_sample, sentences, partial, bool((values < 0).any()))

    def flush(self):
        self.transcriber.wait_until_resumed()
        return StreamUpdate(self.finalized_sample + len(self.pending), self.find_sentences())

    def find_sentences(self):
        edges = [0, *(np.flatnonzero(np.diff(self.pending)) + 1).tolist(), len(self.pending)]
        groups = []
        for start, end in pairwise(edges):
            if start == end or self.pending[start] <= 0:
                continue
            if not groups or start - groups[-1][-1][1] >= PAUSE_SAMPLES:
                groups.append([])
            groups[-1].append((start, end))
        return [self.build_segment(words) for words in groups]

    def build_segment(self, words):
        text = " ".join(
            f"w{self.pending[start]}" if end - start >= WORD_SAMPLES else "cut"
            for start, end in words
        )
        embedding = np.zeros(EMBEDDING_SIZE, np.float32)
        embedding[int(self.pending[words[0][0]] >= SECOND_VOICE_WORD)] = 1
        offset = self.finalized_sample
        return StreamSegment(text, offset + words[0][0], offset + words[-1][1], embedding)


class FakeTranscriber:
    def __init__(self):
        self.resumed = threading.Event()
        self.resumed.set()
        self.error = None
        self.vocabularies = []
        self.speaker_counts = []

    def stall(self):
        self.resumed.clear()

    def resume(self):
        self.resumed.set()

    def wait_until_resumed(self):
        assert self.resumed.wait(timeout=120)
        if self.error:
            raise self.error

    def list_languages(self):
        return [Language("en", "English")]

    def open_stream(self, language, *, start_sample=0, vocabulary=()):
        self.vocabularies.append(list(vocabulary))
        return FakeStream(self, start_sample)

    def transcribe_file(self, path, language, speaker_count, *, vocabulary=(), on_progress=None):
        """Return two canned segments, with keys A and B, unless the audio is silent."""
        self.vocabularies.append(list(vocabulary))
        self.speaker_counts.append(speaker_count)
        if on_progress:
            on_progress(0.5)
        self.wait_until_resumed()
        samples = np.memmap(path, dtype="<i2", mode="r")
        if not samples.any():
            return []
        middle = len(samples) // 2
        return [
            FileSegment("Hello, can you hear me?", 0, middle, "A"),
            FileSegment("Yes, loud and clear.", middle, len(samples), "B"),
        ]
