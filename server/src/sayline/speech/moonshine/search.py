"""Token search: greedy for a batch of clips, or from a draft for a partial."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from scipy.special import log_softmax, softmax

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.moonshine.model import SAMPLES_PER_ENCODER_FRAME, MoonshineModel, Tensor
from sayline.speech.moonshine.tokenizer import END_TOKEN, START_TOKEN

MAX_TOKENS_PER_SECOND = 10
EXTRA_TOKEN_COUNT = 4
MAX_LOOP_TOKEN_COUNT = 24


@dataclass(frozen=True)
class Hypothesis:
    tokens: tuple[int, ...] = ()
    log_probability: float = 0.0

    @property
    def is_complete(self) -> bool:
        return self.tokens[-1:] == (END_TOKEN,)

    @property
    def confidence(self) -> float:
        return math.exp(self.log_probability / len(self.tokens))

    def extend(self, token: int, log_probability: float) -> "Hypothesis":
        return Hypothesis((*self.tokens, token), self.log_probability + log_probability)


def get_token_limit(encoding: Tensor) -> int:
    duration = len(encoding) * SAMPLES_PER_ENCODER_FRAME / SAMPLE_RATE
    return int(duration * MAX_TOKENS_PER_SECOND) + EXTRA_TOKEN_COUNT


def search_greedy(model: MoonshineModel, encodings: Sequence[Tensor]) -> list[Hypothesis]:
    """Decode `encodings` as one batch."""
    decoder = model.create_decoder(encodings)
    hypotheses = [Hypothesis()] * len(encodings)
    clip_indexes = list(range(len(encodings)))
    logits = decoder.start([START_TOKEN])[:, 0]
    while True:
        open_rows = []
        for row, scores in enumerate(log_softmax(logits, axis=1)):
            index, token = clip_indexes[row], int(scores.argmax())
            hypotheses[index] = hypotheses[index].extend(token, float(scores[token]))
            token_limit = get_token_limit(encodings[index])
            if token != END_TOKEN and len(hypotheses[index].tokens) < token_limit:
                open_rows.append(row)
        if not open_rows:
            return hypotheses
        if len(open_rows) < len(clip_indexes):
            decoder.select_rows(open_rows)
            clip_indexes = [clip_indexes[row] for row in open_rows]
        logits = decoder.step([hypotheses[index].tokens[-1] for index in clip_indexes])


def search_from_draft(
    model: MoonshineModel, encoding: Tensor, draft: Sequence[int], forced_count: int
) -> tuple[list[int], list[float]]:
    """Decode greedily after `draft[:forced_count]`, verifying the rest of `draft` in one call.

    Return the tokens and their probabilities; a forced token has probability 1.
    """
    decoder = model.create_decoder([encoding])
    draft_logits = decoder.start([START_TOKEN, *draft])[0]
    tokens, probabilities = list(draft[:forced_count]), [1.0] * forced_count
    logits = draft_logits[forced_count]
    while (token := int(logits.argmax())) != END_TOKEN:
        tokens.append(token)
        probabilities.append(float(softmax(logits)[token]))
        if len(tokens) >= get_token_limit(encoding):
            token_count = len(collapse_loop(tokens))
            return tokens[:token_count], probabilities[:token_count]
        if tokens == list(draft[: len(tokens)]):
            logits = draft_logits[len(tokens)]
        else:
            decoder.truncate(len(tokens))
            logits = decoder.step([token])[0]
    return tokens, probabilities


def collapse_loop(tokens: Sequence[int]) -> Sequence[int]:
    """Keep one copy of the run that repeats at the end of `tokens`.

    Only for output that reached the token limit: speech has real repeats, such as "7000032".
    """
    kept_count = len(tokens)
    for period in range(1, MAX_LOOP_TOKEN_COUNT + 1):
        end = len(tokens)
        while end > period and tokens[end - 1] == tokens[end - 1 - period]:
            end -= 1
        if len(tokens) - end >= period:
            kept_count = min(kept_count, end)
    return tokens[:kept_count]
