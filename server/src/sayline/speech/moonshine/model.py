"""Runs the encoder and decoder graphs."""

from collections.abc import Sequence
from math import prod
from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.graph_builder import Tensor
from sayline.speech.inference import create_inference_session
from sayline.speech.moonshine.decoder_graph import (
    CROSS_CACHE_NAMES,
    SELF_CACHE_NAMES,
    build_decoder_graph,
)
from sayline.speech.moonshine.encoder_graph import (
    CONVOLUTION_STRIDES,
    INPUT_NAME,
    build_encoder_graph,
)
from sayline.speech.moonshine.layers import HEAD_COUNT, HEAD_SIZE
from sayline.speech.moonshine.tokenizer import read_token_table
from sayline.speech.moonshine.weights import Weights

FRAME_SECONDS = prod(CONVOLUTION_STRIDES.values()) / SAMPLE_RATE
MAX_TOKENS_PER_SECOND = 10
EXTRA_TOKEN_COUNT = 4
EMPTY_CACHE = np.zeros((1, HEAD_COUNT, 0, HEAD_SIZE), np.float32)
MASKED_SCORE = np.float32(-1e9)


class MoonshineModel:
    def __init__(self, directory: Path) -> None:
        encoder_weights = Weights(directory / "encoder_model.ort")
        decoder_weights = Weights(directory / "decoder_model_merged.ort", "/model/decoder")
        encoder_graph = build_encoder_graph(encoder_weights, decoder_weights)
        self._encoder = create_inference_session(encoder_graph)
        self._decoder = create_inference_session(build_decoder_graph(decoder_weights))
        self.token_table = read_token_table(directory / "tokenizer.bin")
        self.token_ids = {piece: token for token, piece in enumerate(self.token_table)}

    def encode_clip(self, clip: Samples) -> "Decoder":
        """Run the encoder, which needs at least 895 samples, and return a decoder for `clip`."""
        return Decoder(self._decoder, self._encoder.run(None, {INPUT_NAME: clip[None, None]}))


class Decoder:
    """The hypotheses of one clip, one per row.

    The tokens of all rows are appended to one cache, and a mask says which of them each row
    consists of. Rows therefore share their prefixes, and no operation on rows copies the cache.
    """

    def __init__(self, session: onnxruntime.InferenceSession, encoding: Sequence[Tensor]) -> None:
        self._session = session
        self._caches = dict(zip(CROSS_CACHE_NAMES, encoding, strict=True))
        self._caches |= dict.fromkeys(SELF_CACHE_NAMES, EMPTY_CACHE)
        self._row_masks = np.zeros((1, 0), np.bool_)
        duration = encoding[0].shape[2] * FRAME_SECONDS
        self.token_limit = int(duration * MAX_TOKENS_PER_SECOND) + EXTRA_TOKEN_COUNT

    def feed_prefix(self, tokens: Sequence[int], start_index: int = 0) -> Tensor:
        """Start a single row. Return log probabilities after each of `tokens[start_index:]`."""
        masks = np.tri(len(tokens), dtype=np.bool_)
        self._row_masks = masks[-1:]
        return self._run_graph(tokens, masks, start_index)

    def feed_tokens(self, tokens: Sequence[int]) -> Tensor:
        """Append one token to each row and return log probabilities of shape (row, token)."""
        self._row_masks = np.hstack([self._row_masks, np.eye(len(tokens), dtype=np.bool_)])
        return self._run_graph(tokens, self._row_masks, 0)

    def select_rows(self, rows: Sequence[int]) -> None:
        """Drop, reorder or repeat rows."""
        self._row_masks = self._row_masks[rows]

    def truncate_rows(self, token_count: int) -> None:
        """Keep the first `token_count` tokens of each row."""
        self._row_masks &= self._row_masks.cumsum(axis=1) <= token_count

    def _run_graph(
        self, tokens: Sequence[int], masks: NDArray[np.bool_], start_index: int
    ) -> Tensor:
        inputs = {
            "tokens": np.array([tokens], np.int64),
            "positions": masks.sum(axis=1, dtype=np.float32) - 1,
            "attention_bias": (~masks * MASKED_SCORE)[None, None],
            "output_indexes": np.arange(start_index, len(tokens), dtype=np.int64),
        }
        (log_probabilities,), *self_caches = self._session.run(None, inputs | self._caches)
        self._caches.update(zip(SELF_CACHE_NAMES, self_caches, strict=True))
        return np.asarray(log_probabilities)
