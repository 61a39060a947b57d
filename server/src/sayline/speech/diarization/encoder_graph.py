"""Builds the ONNX graph of the GE2E encoder's three LSTM layers from its PyTorch weights."""

from collections.abc import Mapping

import numpy as np

from sayline.speech.diarization.embeddings import EMBEDDING_SIZE
from sayline.speech.graph_builder import OMITTED_INPUT, GraphBuilder, Tensor, quantize_weights

LAYER_COUNT = 3
INPUT_NAME = "mel_frames"
DIRECTION_AXIS = np.array([1], np.int64)


def build_encoder_graph(state: Mapping[str, Tensor]) -> bytes:
    """Return a model from (frame, batch, mel band) to the last layer's (frame, batch, unit)."""
    graph = GraphBuilder()
    frames = graph.add_input(INPUT_NAME)
    for layer in range(LAYER_COUNT):
        # Mel power has too wide a range for 8 bits, so the first layer stays in float32.
        add_layer = _add_float_layer if layer == 0 else _add_quantized_layer
        output = add_layer(graph, frames, *_get_layer_weights(state, layer))
        frames = graph.add_node("Squeeze", output, DIRECTION_AXIS)
    return graph.serialize_model([frames])


def _get_layer_weights(state: Mapping[str, Tensor], layer: int) -> tuple[Tensor, Tensor, Tensor]:
    """Return the input weights, recurrent weights and biases in ONNX's layout."""

    def get_tensor(name: str) -> Tensor:
        input_gate, forget_gate, cell_gate, output_gate = np.split(
            state[f"lstm.{name}_l{layer}"], 4
        )
        return np.concatenate([input_gate, output_gate, forget_gate, cell_gate])[None]

    biases = np.hstack([get_tensor("bias_ih"), get_tensor("bias_hh")])
    return get_tensor("weight_ih"), get_tensor("weight_hh"), biases


def _add_float_layer(
    graph: GraphBuilder, frames: str, weights: Tensor, recurrent_weights: Tensor, biases: Tensor
) -> str:
    return graph.add_node(
        "LSTM", frames, weights, recurrent_weights, biases, hidden_size=EMBEDDING_SIZE
    )


def _add_quantized_layer(
    graph: GraphBuilder, frames: str, weights: Tensor, recurrent_weights: Tensor, biases: Tensor
) -> str:
    quantized, scales, zero_points = quantize_weights(weights.transpose(0, 2, 1))
    recurrent, recurrent_scales, recurrent_zero_points = quantize_weights(
        recurrent_weights.transpose(0, 2, 1)
    )
    # Sequence lengths, initial hidden state, initial cell state and peepholes.
    omitted_inputs = [OMITTED_INPUT] * 4
    return graph.add_node(
        "com.microsoft.DynamicQuantizeLSTM",
        frames,
        quantized,
        recurrent,
        biases,
        *omitted_inputs,
        scales,
        zero_points,
        recurrent_scales,
        recurrent_zero_points,
        hidden_size=EMBEDDING_SIZE,
    )
