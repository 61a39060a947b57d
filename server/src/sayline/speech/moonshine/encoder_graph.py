"""The encoder: samples in, the decoder's cross-attention keys and values out."""

import numpy as np
from onnx import TensorProto

from sayline.speech.moonshine.layers import (
    ATTENTION_OPERATOR,
    HEAD_COUNT,
    HEAD_SIZE,
    LAYER_COUNT,
    Rotation,
    TransformerBuilder,
)
from sayline.speech.moonshine.weights import Weights

INPUT_NAME = "samples"
CONVOLUTION_STRIDES = {"conv1": 64, "conv2": 3, "conv3": 2}


def build_encoder_graph(weights: Weights, decoder_weights: Weights) -> bytes:
    """The input has shape (1, 1, sample). The outputs are the keys and values of each layer."""
    graph = TransformerBuilder(weights)
    frames = _add_front_end(graph, graph.add_input(INPUT_NAME))
    rotation = graph.add_rotation(_add_positions(graph, frames))
    for layer in range(LAYER_COUNT):
        frames = _add_layer(graph, frames, f"/layers.{layer}", rotation)
    scale, _zero_bias = weights.read_constants("SkipLayerNormalization")
    frames = graph.add_node("LayerNormalization", frames, scale)

    outputs = []
    for layer in range(LAYER_COUNT):
        for kind in "kv":
            projection = decoder_weights.read_linear(f"/layers.{layer}/encoder_attn/{kind}_proj")
            outputs.append(_split_heads(graph, graph.add_matrix_product(frames, *projection)))
    return graph.serialize_model(outputs)


def _add_front_end(graph: TransformerBuilder, samples: str) -> str:
    """The convolutions stay in float32: their inputs have too wide a range for 8 bits."""
    (scale,) = graph.weights.read_constants("/groupnorm/Mul")
    (bias,) = graph.weights.read_constants("/groupnorm/Add")
    frames = graph.add_node("Tanh", _add_convolution(graph, samples, "conv1"))
    frames = graph.add_node("GroupNormalization", frames, scale.ravel(), bias.ravel(), num_groups=1)
    frames = graph.add_node("Gelu", _add_convolution(graph, frames, "conv2"))
    frames = graph.add_node("Gelu", _add_convolution(graph, frames, "conv3"))
    return graph.add_node("Transpose", frames, perm=[0, 2, 1])


def _add_convolution(graph: TransformerBuilder, frames: str, name: str) -> str:
    weights = graph.weights.read_constants(f"/{name}/Conv")
    return graph.add_node("Conv", frames, *weights, strides=[CONVOLUTION_STRIDES[name]])


def _add_positions(graph: TransformerBuilder, frames: str) -> str:
    count = graph.add_node("Squeeze", graph.add_node("Shape", frames, start=1, end=2))
    indexes = graph.add_node("Range", np.array(0, np.int64), count, np.array(1, np.int64))
    return graph.add_node("Cast", indexes, to=TensorProto.FLOAT)


def _add_layer(graph: TransformerBuilder, frames: str, name: str, rotation: Rotation) -> str:
    inputs = graph.add_self_attention_inputs(frames, name, rotation)
    attended = graph.add_node(ATTENTION_OPERATOR, *inputs, num_heads=HEAD_COUNT)
    frames = graph.add_residual(frames, attended, f"{name}/self_attn/o_proj")

    normalized = graph.add_layer_norm(frames, f"{name}/post_attention_layernorm")
    hidden = graph.add_node("Gelu", graph.add_linear(normalized, f"{name}/mlp/fc1"))
    return graph.add_residual(frames, hidden, f"{name}/mlp/fc2")


def _split_heads(graph: TransformerBuilder, frames: str) -> str:
    """Return shape (1, head, frame, channel), which attention reads without a copy."""
    heads = graph.add_node("Reshape", frames, np.array([1, -1, HEAD_COUNT, HEAD_SIZE], np.int64))
    return graph.add_node("Transpose", heads, perm=[0, 2, 1, 3])
