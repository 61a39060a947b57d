"""Builds the ONNX graph of the GE2E encoder's three LSTM layers from its PyTorch weights."""

from collections.abc import Mapping

import numpy as np
from numpy.typing import NDArray
from onnx import NodeProto, TensorProto, helper, numpy_helper

from sayline.speech.diarization.embeddings import EMBEDDING_SIZE

LAYER_COUNT = 3
INPUT_NAME = "x0"
RUNTIME_DOMAIN = "com.microsoft"
# Products of 8-bit weights saturate on x86 processors without VNNI.
MAX_QUANTIZED_WEIGHT = 63

Tensor = NDArray[np.float32]
Constants = dict[str, NDArray[np.generic]]


def build_encoder_graph(state: Mapping[str, Tensor]) -> bytes:
    """Return a model from (frame, batch, mel band) to the last layer's (frame, batch, unit)."""
    nodes = []
    constants: Constants = {"direction_axis": np.array([1], np.int64)}
    for layer in range(LAYER_COUNT):
        # Mel power has too wide a range for 8 bits, so the first layer stays in float32.
        create_layer = _create_float_layer if layer == 0 else _create_quantized_layer
        node, layer_constants = create_layer(layer, *_get_layer_weights(state, layer))
        squeeze = helper.make_node("Squeeze", [f"y{layer}", "direction_axis"], [f"x{layer + 1}"])
        nodes += [node, squeeze]
        constants |= layer_constants
    graph = helper.make_graph(
        nodes,
        "ge2e",
        [helper.make_tensor_value_info(INPUT_NAME, TensorProto.FLOAT, None)],
        [helper.make_tensor_value_info(f"x{LAYER_COUNT}", TensorProto.FLOAT, None)],
        [numpy_helper.from_array(array, name) for name, array in constants.items()],
    )
    opsets = [helper.make_opsetid("", 17), helper.make_opsetid(RUNTIME_DOMAIN, 1)]
    return bytes(helper.make_model(graph, opset_imports=opsets, ir_version=8).SerializeToString())


def _get_layer_weights(state: Mapping[str, Tensor], layer: int) -> tuple[Tensor, Tensor, Tensor]:
    """Return the input weights, recurrent weights and biases in ONNX's layout."""

    def get_tensor(name: str) -> Tensor:
        input_gate, forget_gate, cell_gate, output_gate = np.split(
            state[f"lstm.{name}_l{layer}"], 4
        )
        return np.concatenate([input_gate, output_gate, forget_gate, cell_gate])[None]

    biases = np.hstack([get_tensor("bias_ih"), get_tensor("bias_hh")])
    return get_tensor("weight_ih"), get_tensor("weight_hh"), biases


def _create_float_layer(
    layer: int, weights: Tensor, recurrent_weights: Tensor, biases: Tensor
) -> tuple[NodeProto, Constants]:
    constants: Constants = {
        f"w{layer}": weights,
        f"r{layer}": recurrent_weights,
        f"b{layer}": biases,
    }
    inputs = [f"x{layer}", *constants]
    return helper.make_node("LSTM", inputs, [f"y{layer}"], hidden_size=EMBEDDING_SIZE), constants


def _create_quantized_layer(
    layer: int, weights: Tensor, recurrent_weights: Tensor, biases: Tensor
) -> tuple[NodeProto, Constants]:
    constants: Constants = {f"b{layer}": biases}
    quantization_inputs = []
    for name, tensor in ((f"w{layer}", weights), (f"r{layer}", recurrent_weights)):
        scales = np.abs(tensor).max(axis=2) / MAX_QUANTIZED_WEIGHT
        constants[name] = np.round(tensor / scales[..., None]).astype(np.int8).transpose(0, 2, 1)
        constants[f"{name}_scale"] = scales
        constants[f"{name}_zero_point"] = np.zeros_like(scales, np.int8)
        quantization_inputs += [f"{name}_scale", f"{name}_zero_point"]
    # Sequence lengths, initial hidden state, initial cell state and peepholes.
    omitted_inputs = [""] * 4
    inputs = [f"x{layer}", f"w{layer}", f"r{layer}", f"b{layer}"]
    node = helper.make_node(
        "DynamicQuantizeLSTM",
        [*inputs, *omitted_inputs, *quantization_inputs],
        [f"y{layer}"],
        domain=RUNTIME_DOMAIN,
        hidden_size=EMBEDDING_SIZE,
    )
    return node, constants
