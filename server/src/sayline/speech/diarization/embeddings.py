"""Arithmetic on speaker embeddings."""

import numpy as np
from numpy.typing import ArrayLike, NDArray

EMBEDDING_SIZE = 256
# The mean embedding of `t` seconds of speech has a squared distance of about NOISE_SECONDS / t
# from the speaker's true centroid.
NOISE_SECONDS = 0.6

Embeddings = NDArray[np.float32]
"""One embedding per row."""


def normalize_rows(vectors: NDArray[np.floating]) -> Embeddings:
    norms = np.linalg.norm(vectors, axis=-1, keepdims=True)
    normalized: Embeddings = (vectors / np.maximum(norms, 1e-9)).astype(np.float32)
    return normalized


def multiply_rows(first: NDArray[np.floating], second: NDArray[np.floating]) -> Embeddings:
    """Return `first @ second.T` on the calling thread.

    The @ operator starts BLAS threads, which spin after each call and take CPU from captions.
    """
    products: Embeddings = np.einsum("ik,jk->ij", first, second).astype(np.float32)
    return products


def correct_similarity(
    cosines: ArrayLike, first_seconds: ArrayLike, second_seconds: ArrayLike
) -> NDArray[np.float64]:
    """Estimate the cosine of two voices from the cosine of their mean embeddings.

    Means of little speech are noisy, which lowers their cosine. After the correction, one
    threshold serves both a short reply and an hour of speech.
    """
    first_variance = 1 + np.divide(NOISE_SECONDS, first_seconds)
    second_variance = 1 + np.divide(NOISE_SECONDS, second_seconds)
    return np.asarray(np.sqrt(first_variance * second_variance) * cosines, dtype=np.float64)
