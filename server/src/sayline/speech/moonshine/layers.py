"""The layers that the encoder and the decoder share. Values have shape (1, position, channel)."""

import numpy as np

from sayline.speech.graph_builder import GraphBuilder, Tensor, quantize_weights
from sayline.speech.moonshine.weights import Weights

LAYER_COUNT = 6
HEAD_COUNT = 8
HEAD_SIZE = 36
ROTARY_SIZE = 32
ATTENTION_OPERATOR = "com.microsoft.MultiHeadAttention"

Rotation = tuple[str, str]
"""The cosines and sines that encode each position."""


class TransformerBuilder(GraphBuilder):
    def __init__(self, weights: Weights) -> None:
        super().__init__()
        self.weights = weights

    def add_matrix_product(self, value: str, matrix: Tensor, bias: Tensor) -> str:
        quantized = quantize_weights(matrix)
        return self.add_node("com.microsoft.DynamicQuantizeMatMul", value, *quantized, bias)

    def add_linear(self, value: str, layer_name: str) -> str:
        return self.add_matrix_product(value, *self.weights.read_linear(layer_name))

    def add_layer_norm(self, value: str, layer_name: str) -> str:
        scale, _zero_bias = self.weights.read_constants(f"{layer_name}/LayerNormalization")
        return self.add_node("LayerNormalization", value, scale)

    def add_split(self, value: str, part_count: int) -> list[str]:
        return self.add_multi_output_node(
            part_count, "Split", value, axis=-1, num_outputs=part_count
        )

    def add_rotation(self, positions: str) -> Rotation:
        """`positions` is a float vector."""
        (frequencies,) = self.weights.read_constants("/rotary_emb/Expand")
        column = self.add_node("Reshape", positions, np.array([1, -1, 1], np.int64))
        angles = self.add_node("Mul", column, frequencies.ravel())
        return self.add_node("Cos", angles), self.add_node("Sin", angles)

    def add_self_attention_inputs(
        self, value: str, layer_name: str, rotation: Rotation
    ) -> tuple[str, str, str]:
        """Return the queries, keys and values, from one matrix product."""
        matrices, biases = zip(
            *(self.weights.read_linear(f"{layer_name}/self_attn/{kind}_proj") for kind in "qkv"),
            strict=True,
        )
        normalized = self.add_layer_norm(value, f"{layer_name}/input_layernorm")
        product = self.add_matrix_product(normalized, np.hstack(matrices), np.hstack(biases))
        queries, keys, values = self.add_split(product, 3)
        return self._rotate_heads(queries, rotation), self._rotate_heads(keys, rotation), values

    def add_residual(self, value: str, branch: str, layer_name: str) -> str:
        """Add `branch`, projected by the linear layer `layer_name`, to `value`."""
        return self.add_node("Add", value, self.add_linear(branch, layer_name))

    def _rotate_heads(self, value: str, rotation: Rotation) -> str:
        return self.add_node(
            "RotaryEmbedding",
            value,
            *rotation,
            num_heads=HEAD_COUNT,
            rotary_embedding_dim=ROTARY_SIZE,
            interleaved=1,
        )
