"""The GE2E speaker encoder on ONNX Runtime, built from Resemblyzer's checkpoint."""

from collections.abc import Sequence
from importlib.metadata import distribution
from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray
from onnx import TensorProto, helper, numpy_helper

from sayline.speech.diarization.checkpoint import read_model_state
from sayline.speech.diarization.features import BAND_COUNT, MelFrames

EMBEDDING_SIZE = 256
LAYER_COUNT = 3

Embeddings = NDArray[np.float32]


def normalize_rows(vectors: Embeddings) -> Embeddings:
    norms = np.linalg.norm(vectors, axis=-1, keepdims=True)
    normalized: Embeddings = vectors / np.maximum(norms, np.float32(1e-9))
    return normalized


def _reorder_gates(tensor: NDArray[np.float32]) -> NDArray[np.float32]:
    input_gate, forget_gate, cell_gate, output_gate = np.split(tensor, 4)
    return np.concatenate([input_gate, output_gate, forget_gate, cell_gate])


def _build_model(state: dict[str, NDArray[np.float32]]) -> bytes:
    nodes = []
    constants: dict[str, NDArray[np.generic]] = {"axis": np.array([1])}
    for layer in range(LAYER_COUNT):
        biases = [_reorder_gates(state[f"lstm.bias_{kind}_l{layer}"]) for kind in ("ih", "hh")]
        constants[f"w{layer}"] = _reorder_gates(state[f"lstm.weight_ih_l{layer}"])[None]
        constants[f"r{layer}"] = _reorder_gates(state[f"lstm.weight_hh_l{layer}"])[None]
        constants[f"b{layer}"] = np.concatenate(biases)[None]
        inputs = [f"x{layer}", f"w{layer}", f"r{layer}", f"b{layer}"]
        nodes += [
            helper.make_node("LSTM", inputs, [f"y{layer}"], hidden_size=EMBEDDING_SIZE),
            helper.make_node("Squeeze", [f"y{layer}", "axis"], [f"x{layer + 1}"]),
        ]
    graph = helper.make_graph(
        nodes,
        "ge2e",
        [helper.make_tensor_value_info("x0", TensorProto.FLOAT, [None, None, BAND_COUNT])],
        [helper.make_tensor_value_info(f"x{LAYER_COUNT}", TensorProto.FLOAT, None)],
        [numpy_helper.from_array(array, name) for name, array in constants.items()],
    )
    model = helper.make_model(graph, opset_imports=[helper.make_opsetid("", 17)], ir_version=8)
    return bytes(model.SerializeToString())


class SpeakerEncoder:
    def __init__(self) -> None:
        path = distribution("resemblyzer").locate_file("resemblyzer/pretrained.pt")
        state = read_model_state(Path(str(path)))
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        self._session = onnxruntime.InferenceSession(_build_model(state), options)
        self._weights = state["linear.weight"].T
        self._bias = state["linear.bias"]

    def embed_windows(self, windows: Sequence[MelFrames]) -> Embeddings:
        lengths = np.array([len(window) for window in windows])
        batch = np.zeros((lengths.max(), len(windows), BAND_COUNT), np.float32)
        for index, window in enumerate(windows):
            batch[: len(window), index] = window * (0.4 / max(window.sum(axis=1).mean(), 1e-12))
        (outputs,) = self._session.run(None, {"x0": batch})
        hidden = outputs[lengths - 1, np.arange(len(windows))]
        return normalize_rows(np.maximum(hidden @ self._weights + self._bias, 0))
