"""The encoder and decoder graphs."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.inference import create_inference_session
from sayline.speech.moonshine.tokenizer import read_token_table

SAMPLES_PER_ENCODER_FRAME = 384
MAX_TOKENS_PER_SECOND = 10
EXTRA_TOKEN_COUNT = 4
LAYER_COUNT = 6
EMPTY_CACHE = np.zeros((1, 8, 0, 36), np.float32)
SELF_CACHE_NAMES = [f"{n}.decoder.{kind}" for n in range(LAYER_COUNT) for kind in ("key", "value")]
CROSS_CACHE_NAMES = [name.replace("decoder", "encoder") for name in SELF_CACHE_NAMES]

Tensor = NDArray[np.float32]


class MoonshineModel:
    def __init__(self, directory: Path) -> None:
        self._encoder = create_inference_session(directory / "encoder_model.ort")
        self._decoder = create_inference_session(directory / "decoder_model_merged.ort")
        self.token_table = read_token_table(directory / "tokenizer.bin")
        self.token_ids = {piece: token for token, piece in enumerate(self.token_table)}

    def encode_clip(self, clip: Samples) -> "Decoder":
        """Run the encoder, which needs at least 895 samples, and return a decoder for `clip`."""
        inputs = {"input_values": clip[None], "attention_mask": np.ones((1, len(clip)), np.int64)}
        return Decoder(self._decoder, self._encoder.run(None, inputs)[0][0])


class Decoder:
    """The attention caches for a batch of hypotheses of one clip, one per row.

    The graph broadcasts the clip's cross-attention cache to all rows, so four rows cost about a
    quarter more than one.
    """

    def __init__(self, session: onnxruntime.InferenceSession, encoding: Tensor) -> None:
        self._session = session
        self._encoding = encoding
        # The graph takes the mask in samples, not in encoder frames.
        self._mask = np.ones((1, len(encoding) * SAMPLES_PER_ENCODER_FRAME), np.int64)
        self._cache = dict.fromkeys(SELF_CACHE_NAMES + CROSS_CACHE_NAMES, EMPTY_CACHE)

    @property
    def token_limit(self) -> int:
        duration = len(self._encoding) * SAMPLES_PER_ENCODER_FRAME / SAMPLE_RATE
        return int(duration * MAX_TOKENS_PER_SECOND) + EXTRA_TOKEN_COUNT

    def feed_prefix(self, tokens: Sequence[int]) -> Tensor:
        """Feed `tokens` to a single row and return logits of shape (position, token)."""
        logits: Tensor = self._run_graph(
            [tokens], SELF_CACHE_NAMES + CROSS_CACHE_NAMES, use_cache=False
        )[0]
        return logits

    def feed_tokens(self, tokens: Sequence[int]) -> Tensor:
        """Feed one token to each row and return logits of shape (row, token)."""
        return self._run_graph([[token] for token in tokens], SELF_CACHE_NAMES, use_cache=True)[
            :, 0
        ]

    def select_rows(self, rows: Sequence[int]) -> None:
        """Drop, reorder or repeat rows."""
        for name in SELF_CACHE_NAMES:
            self._cache[name] = self._cache[name][rows]

    def truncate_cache(self, token_count: int) -> None:
        """Discard all but the first `token_count` tokens fed."""
        for name in SELF_CACHE_NAMES:
            self._cache[name] = self._cache[name][:, :, :token_count]

    def _run_graph(
        self, token_rows: Sequence[Sequence[int]], cache_names: list[str], *, use_cache: bool
    ) -> Tensor:
        inputs = {
            "input_ids": np.array(token_rows, np.int64),
            "encoder_hidden_states": self._encoding[None],
            "encoder_attention_mask": self._mask,
            "use_cache_branch": np.array([use_cache]),
            **{f"past_key_values.{name}": tensor for name, tensor in self._cache.items()},
        }
        output_names = ["logits", *(f"present.{name}" for name in cache_names)]
        logits: Tensor
        logits, *tensors = self._session.run(output_names, inputs)
        self._cache.update(zip(cache_names, tensors, strict=True))
        return logits
