"""The decoder: tokens and attention caches in, log probabilities of the next tokens out."""

import numpy as np

from sayline.speech.graph_builder import OMITTED_INPUT
from sayline.speech.moonshine.layers import (
    ATTENTION_OPERATOR,
    HEAD_COUNT,
    LAYER_COUNT,
    Rotation,
    TransformerBuilder,
)
from sayline.speech.moonshine.weights import Weights

SELF_CACHE_NAMES = [f"self_{kind}_{layer}" for layer in range(LAYER_COUNT) for kind in "kv"]
CROSS_CACHE_NAMES = [f"cross_{kind}_{layer}" for layer in range(LAYER_COUNT) for kind in "kv"]


def build_decoder_graph(weights: Weights) -> bytes:
    """Return a model with these inputs besides the caches.

    - `tokens` (1, token) and `positions` (token): the new tokens and their indexes in their texts.
    - `attention_bias` (1, 1, token, cached token + token): hides the tokens of other texts.
    - `output_indexes`: the new tokens whose successors are needed.

    The outputs are the log probabilities, then the self-attention caches with the new tokens.
    """
    graph = TransformerBuilder(weights)
    for name in SELF_CACHE_NAMES + CROSS_CACHE_NAMES:
        graph.add_input(name)
    attention_bias = graph.add_input("attention_bias")
    rotation = graph.add_rotation(graph.add_input("positions"))
    states = _add_embedding(graph, graph.add_input("tokens", np.int64))

    caches = []
    for layer in range(LAYER_COUNT):
        states, keys, values = _add_self_attention(graph, states, layer, rotation, attention_bias)
        states = _add_cross_attention(graph, states, layer)
        states = _add_feed_forward(graph, states, layer)
        caches += [keys, values]

    states = graph.add_node("Gather", states, graph.add_input("output_indexes", np.int64), axis=1)
    logits = graph.add_linear(graph.add_layer_norm(states, "/norm"), "/proj_out")
    return graph.serialize_model([graph.add_node("LogSoftmax", logits), *caches])


def _add_embedding(graph: TransformerBuilder, tokens: str) -> str:
    (table,) = graph.weights.read_constants("/embed_tokens/Gather")
    quantization = graph.weights.read_constants("/embed_tokens/Gather_output_0_DequantizeLinear")
    return graph.add_node(
        "DequantizeLinear", graph.add_node("Gather", table, tokens), *quantization
    )


def _add_self_attention(
    graph: TransformerBuilder, states: str, layer: int, rotation: Rotation, attention_bias: str
) -> tuple[str, str, str]:
    """Return the new states, and the layer's extended key and value caches."""
    name = f"/layers.{layer}"
    projection_bias = padding_mask = OMITTED_INPUT
    attended, keys, values = graph.add_multi_output_node(
        3,
        ATTENTION_OPERATOR,
        *graph.add_self_attention_inputs(states, name, rotation),
        projection_bias,
        padding_mask,
        attention_bias,
        f"self_k_{layer}",
        f"self_v_{layer}",
        num_heads=HEAD_COUNT,
    )
    return graph.add_residual(states, attended, f"{name}/self_attn/o_proj"), keys, values


def _add_cross_attention(graph: TransformerBuilder, states: str, layer: int) -> str:
    name = f"/layers.{layer}"
    normalized = graph.add_layer_norm(states, f"{name}/post_attention_layernorm")
    queries = graph.add_linear(normalized, f"{name}/encoder_attn/q_proj")
    attended = graph.add_node(
        ATTENTION_OPERATOR, queries, f"cross_k_{layer}", f"cross_v_{layer}", num_heads=HEAD_COUNT
    )
    return graph.add_residual(states, attended, f"{name}/encoder_attn/o_proj")


def _add_feed_forward(graph: TransformerBuilder, states: str, layer: int) -> str:
    name = f"/layers.{layer}"
    normalized = graph.add_layer_norm(states, f"{name}/final_layernorm")
    hidden, gate = graph.add_split(graph.add_linear(normalized, f"{name}/mlp/fc1"), 2)
    # With alpha 1, QuickGelu is the SiLU function.
    gate = graph.add_node("com.microsoft.QuickGelu", gate, alpha=1.0)
    return graph.add_residual(states, graph.add_node("Mul", hidden, gate), f"{name}/mlp/fc2")
