"""Synthetic speaker embeddings with the spread of real ones."""

import numpy as np

from sayline.speech.diarization.embeddings import EMBEDDING_SIZE, NOISE_SECONDS, normalize_rows


def create_voices(random, count, cosine=0.6):
    """Return `count` unit vectors; each pair has the given `cosine`."""
    shared, *distinct = np.linalg.qr(random.normal(size=(EMBEDDING_SIZE, count + 1))).Q.T
    return normalize_rows(np.sqrt(cosine) * shared + np.sqrt(1 - cosine) * np.array(distinct))


def sample_embedding(random, voice, seconds):
    """Return the embedding of `seconds` of speech in `voice`."""
    noise = normalize_rows(random.normal(size=EMBEDDING_SIZE))
    return normalize_rows(voice + noise * np.sqrt(NOISE_SECONDS / seconds))
