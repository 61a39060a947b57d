"""Speech probability per frame, from Silero VAD."""

from typing import Protocol

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from sayline.speech.audio import Samples
from sayline.speech.gain import RunningGain
from sayline.speech.inference import create_inference_session, locate_package_file

CONTEXT_SAMPLES = 64
STATE_SHAPE = (1, 1, 128)

Probabilities = NDArray[np.float32]


class VoiceDetector(Protocol):
    """Detection state for one contiguous run of audio."""

    def detect_speech(self, frames: Samples) -> Probabilities:
        """Return the speech probability of each row of `frames`."""


def load_silero_session() -> onnxruntime.InferenceSession:
    # Importing the package requires PyTorch, so only its model file is used.
    return create_inference_session(
        locate_package_file("silero-vad", "silero_vad/data/silero_vad_16k_sequence.onnx")
    )


class SileroDetector:
    def __init__(self, session: onnxruntime.InferenceSession) -> None:
        self._session = session
        self._gain = RunningGain()
        self._context = np.zeros((1, CONTEXT_SAMPLES), np.float32)
        self._hidden_state = np.zeros(STATE_SHAPE, np.float32)
        self._cell_state = np.zeros(STATE_SHAPE, np.float32)

    def detect_speech(self, frames: Samples) -> Probabilities:
        frames = self._gain.amplify_frames(frames)
        contexts = np.concatenate([self._context, frames[:, -CONTEXT_SAMPLES:]])
        self._context = contexts[-1:]
        inputs = {
            "input": np.hstack([contexts[:-1], frames]),
            "h": self._hidden_state,
            "c": self._cell_state,
        }
        probabilities: Probabilities
        probabilities, self._hidden_state, self._cell_state = self._session.run(None, inputs)
        return probabilities
