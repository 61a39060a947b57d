"""The GE2E speaker encoder on ONNX Runtime, built from Resemblyzer's checkpoint."""

from collections.abc import Sequence

import numpy as np

from sayline.speech.audio import Samples
from sayline.speech.diarization.checkpoint import read_model_state
from sayline.speech.diarization.embeddings import Embeddings, multiply_rows, normalize_rows
from sayline.speech.diarization.encoder_graph import INPUT_NAME, build_encoder_graph
from sayline.speech.diarization.features import (
    BAND_COUNT,
    FRAME_SAMPLES,
    MelFrames,
    compute_mel_frames,
)
from sayline.speech.inference import create_inference_session, locate_package_file

WINDOW_FRAMES = 160
WINDOW_SAMPLES = WINDOW_FRAMES * FRAME_SAMPLES
"""The length of the encoder's training examples: 1.6 s."""

# The mean power of a frame's mel bands in speech at about -27 dBFS.
TARGET_FRAME_POWER = 0.8


class SpeakerEncoder:
    """Thread-safe."""

    def __init__(self) -> None:
        state = read_model_state(locate_package_file("resemblyzer", "resemblyzer/pretrained.pt"))
        self._session = create_inference_session(build_encoder_graph(state))
        self._projection = state["linear.weight"].copy()
        self._bias = state["linear.bias"].copy()

    def embed_windows(
        self, windows: Sequence[Samples], min_frame_count: int = WINDOW_FRAMES
    ) -> Embeddings:
        """Return one unit vector per window, whatever its level.

        A window is repeated up to `min_frame_count`. Otherwise short windows would resemble
        each other more than their speakers.
        """
        inputs = [_prepare_input(window, min_frame_count) for window in windows]
        lengths = np.array([len(frames) for frames in inputs])
        batch = np.zeros((lengths.max(), len(inputs), BAND_COUNT), np.float32)
        for index, frames in enumerate(inputs):
            batch[: len(frames), index] = frames
        (outputs,) = self._session.run(None, {INPUT_NAME: batch})
        hidden_states = outputs[lengths - 1, np.arange(len(inputs))]
        projected = multiply_rows(hidden_states, self._projection) + self._bias
        return normalize_rows(np.maximum(projected, 0))


def _prepare_input(window: Samples, min_frame_count: int) -> MelFrames:
    frames = compute_mel_frames(window)
    frames *= TARGET_FRAME_POWER / max(frames.sum(axis=1).mean(), 1e-12)
    return np.pad(frames, ((max(0, min_frame_count - len(frames)), 0), (0, 0)), mode="wrap")
