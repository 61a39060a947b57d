"""Beam search over one clip, with vocabulary biasing."""

import math
from collections.abc import Iterator
from dataclasses import dataclass, field
from operator import attrgetter

import numpy as np

from sayline.speech.graph_builder import Tensor
from sayline.speech.moonshine.biasing import BiasState, VocabularyBias
from sayline.speech.moonshine.model import Decoder
from sayline.speech.moonshine.tokenizer import END_TOKEN, START_TOKEN

BEAM_WIDTH = 4
PRUNING_MARGIN = 3.0
MIN_BIASED_LOG_PROBABILITY = -12.0
# A sum of log probabilities favours output that ends early and drops words.
TOKEN_REWARD = 0.3


@dataclass(frozen=True)
class Hypothesis:
    tokens: tuple[int, ...] = ()
    log_probability: float = 0.0
    bias_state: BiasState = field(default_factory=BiasState)
    parent_row: int = 0

    @property
    def is_complete(self) -> bool:
        return self.tokens[-1:] == (END_TOKEN,)

    @property
    def confidence(self) -> float:
        return math.exp(self.log_probability / len(self.tokens))

    @property
    def score(self) -> float:
        return self.log_probability + TOKEN_REWARD * len(self.tokens) + self.bias_state.bonus


def search_beam(decoder: Decoder, bias: VocabularyBias) -> Hypothesis:
    """Return the best complete hypothesis, or an incomplete one if none ends within the limit."""
    beam = [Hypothesis()]
    completed: list[Hypothesis] = []
    log_probabilities = decoder.feed_prefix([START_TOKEN])
    for _ in range(decoder.token_limit):
        candidates = [
            child
            for row, scores in enumerate(log_probabilities)
            for child in _extend_hypothesis(beam[row], row, scores, bias)
        ]
        candidates.sort(key=attrgetter("score"), reverse=True)
        completed += [c for c in candidates[:BEAM_WIDTH] if c.is_complete]
        minimum = max([candidates[0].score - PRUNING_MARGIN, *(c.score for c in completed)])
        beam = [c for c in candidates if not c.is_complete and c.score > minimum][:BEAM_WIDTH]
        if not beam:
            break
        decoder.select_rows([hypothesis.parent_row for hypothesis in beam])
        log_probabilities = decoder.feed_tokens([hypothesis.tokens[-1] for hypothesis in beam])
    return max(completed or beam, key=attrgetter("score"))


def _extend_hypothesis(
    parent: Hypothesis, row: int, scores: Tensor, bias: VocabularyBias
) -> Iterator[Hypothesis]:
    likely_tokens = np.flatnonzero(scores > scores.max() - PRUNING_MARGIN)
    likely_tokens = likely_tokens[np.argsort(scores[likely_tokens])[-BEAM_WIDTH:]]
    term_tokens = bias.get_next_tokens(parent.bias_state)
    term_tokens = term_tokens[scores[term_tokens] > MIN_BIASED_LOG_PROBABILITY]
    for token in {*likely_tokens.tolist(), *term_tokens.tolist()}:
        yield Hypothesis(
            (*parent.tokens, token),
            parent.log_probability + float(scores[token]),
            bias.advance_state(parent.bias_state, token),
            row,
        )
