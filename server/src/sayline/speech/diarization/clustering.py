"""Groups a recording's windows by speaker.

It starts from more clusters than speakers. It then alternates between reassigning all windows
with a Viterbi pass and merging two clusters, until the remaining clusters are distinct voices.
"""

from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray
from scipy.cluster.hierarchy import fcluster, linkage
from scipy.sparse import csr_array

from sayline.speech.diarization.embeddings import (
    Embeddings,
    correct_similarity,
    multiply_rows,
    normalize_rows,
)

MAX_SPEAKER_COUNT = 10
SAME_SPEAKER_SIMILARITY = 0.85
MAX_INITIAL_CLUSTER_COUNT = 20
SECONDS_PER_INITIAL_CLUSTER = 4
MAX_LINKAGE_WINDOW_COUNT = 2000
MIN_SPEAKER_SECONDS = 2.0
REASSIGNMENT_COUNT = 2
REPEATED_AUDIO_SIMILARITY = 0.96
COMPARISON_BLOCK_SIZE = 256
CALIBRATION_SECONDS = 300
# The cost of a speaker change, in cosine similarity times seconds.
CHANGE_COST_IN_SPEECH = 0.1
CHANGE_COST_AT_PAUSE = 0.03

Labels = NDArray[np.intp]


@dataclass(frozen=True)
class EmbeddedWindows:
    """Consecutive windows of speech, in time order."""

    embeddings: Embeddings
    seconds: NDArray[np.float64]
    follows_pause: NDArray[np.bool_]

    def sum_clusters(self, labels: Labels) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
        """Return each cluster's sum of duration-weighted embeddings, and its seconds."""
        weights = csr_array((self.seconds, (labels, np.arange(len(labels)))))
        return weights @ self.embeddings, weights.sum(axis=1)


def cluster_windows(windows: EmbeddedWindows, speaker_count: int | None) -> Labels:
    """Return a cluster index per window. `speaker_count=None` estimates the count."""
    min_count = speaker_count or 1
    labels = _create_initial_clusters(windows, min_count)
    distinct_windows = _discount_repeats(windows)
    while True:
        for _ in range(REASSIGNMENT_COUNT):
            reassigned = _reassign_windows(windows, labels)
            if reassigned.max() + 1 >= min_count:
                labels = reassigned
        if labels.max() + 1 <= min_count:
            return labels
        pair = _select_merge(distinct_windows, labels, speaker_count or MAX_SPEAKER_COUNT)
        if pair is None:
            return labels
        labels = _renumber_labels(np.where(labels == pair[0], pair[1], labels))


def _renumber_labels(labels: Labels) -> Labels:
    return np.unique(labels, return_inverse=True)[1]


def _discount_repeats(windows: EmbeddedWindows) -> EmbeddedWindows:
    """Count audio that recurs, such as a recorded announcement, once.

    Otherwise the copies of one atypical window would look like a speaker with a distinct voice.
    """
    embeddings = windows.embeddings
    blocks = np.array_split(embeddings, len(embeddings) // COMPARISON_BLOCK_SIZE + 1)
    copy_counts = [
        (multiply_rows(block, embeddings) >= REPEATED_AUDIO_SIMILARITY).sum(1) for block in blocks
    ]
    return replace(windows, seconds=windows.seconds / np.concatenate(copy_counts).clip(min=1))


def _create_initial_clusters(windows: EmbeddedWindows, min_count: int) -> Labels:
    """Apply Ward's method to a sample of the longer windows, and assign the rest by distance."""
    embeddings = windows.embeddings
    indexes = np.flatnonzero(windows.seconds >= min(0.8, np.median(windows.seconds)))
    if len(indexes) < 2:
        return np.zeros(len(embeddings), np.intp)
    sample = embeddings[indexes[:: len(indexes) // MAX_LINKAGE_WINDOW_COUNT + 1]]
    count = windows.seconds.sum() // SECONDS_PER_INITIAL_CLUSTER
    count = np.clip(count, min_count + 2, MAX_INITIAL_CLUSTER_COUNT)
    sample_labels = fcluster(linkage(sample, "ward"), count, "maxclust")
    sums = [sample[sample_labels == label].sum(axis=0) for label in np.unique(sample_labels)]
    return _renumber_labels(
        multiply_rows(embeddings, normalize_rows(np.array(sums))).argmax(axis=1)
    )


def _reassign_windows(windows: EmbeddedWindows, labels: Labels) -> Labels:
    sums, _ = windows.sum_clusters(labels)
    similarities = multiply_rows(windows.embeddings, normalize_rows(sums))
    # A window is left out of its own centroid, or it would never leave a small cluster.
    own_centroids = normalize_rows(sums[labels] - windows.embeddings * windows.seconds[:, None])
    similarities[np.arange(len(labels)), labels] = (windows.embeddings * own_centroids).sum(axis=1)
    change_costs = np.where(windows.follows_pause, CHANGE_COST_AT_PAUSE, CHANGE_COST_IN_SPEECH)
    return _renumber_labels(_find_best_path(similarities * windows.seconds[:, None], change_costs))


def _find_best_path(scores: NDArray[np.float64], change_costs: NDArray[np.float64]) -> Labels:
    """Viterbi search: maximize the sum of the scores minus the cost of each label change."""
    totals = scores.copy()
    for index in range(1, len(scores)):
        previous = totals[index - 1]
        totals[index] += np.maximum(previous, previous.max() - change_costs[index])
    labels: Labels = totals.argmax(axis=1)
    for index in range(len(scores) - 1, 0, -1):
        previous = totals[index - 1]
        if previous[labels[index]] >= previous[labels[index - 1]] - change_costs[index]:
            labels[index - 1] = labels[index]
    return labels


def _select_merge(
    windows: EmbeddedWindows, labels: Labels, max_count: int
) -> tuple[int, int] | None:
    """Return the two clusters to merge, or None if all are distinct speakers."""
    sums, seconds = windows.sum_clusters(labels)
    centroids = normalize_rows(sums)
    # A speaker's atypical windows grow with the recording, so past a length only shares count.
    scale = min(1, CALIBRATION_SECONDS / seconds.sum())
    evidence = np.maximum(seconds * scale, np.minimum(seconds, MIN_SPEAKER_SECONDS))
    similarities = correct_similarity(
        multiply_rows(centroids, centroids), evidence[:, None], evidence
    )
    np.fill_diagonal(similarities, -1)
    if similarities.max() >= SAME_SPEAKER_SIMILARITY:
        return divmod(int(similarities.argmax()), len(seconds))
    # Coughs and laughter form small clusters, and a longer recording has more of them.
    min_seconds = max(MIN_SPEAKER_SECONDS, np.sqrt(seconds.sum()) / 5)
    if len(seconds) > max_count or seconds.min() < min_seconds:
        smallest = int(seconds.argmin())
        return smallest, int(similarities[smallest].argmax())
    return None
