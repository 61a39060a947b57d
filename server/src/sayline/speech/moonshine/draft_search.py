"""Greedy search that reuses the previous decode of a growing clip."""

import math
from collections.abc import Sequence

from sayline.speech.moonshine.loops import collapse_loop
from sayline.speech.moonshine.model import Decoder
from sayline.speech.moonshine.tokenizer import END_TOKEN, START_TOKEN


def search_from_draft(
    decoder: Decoder, draft: Sequence[int], forced_count: int
) -> tuple[list[int], list[float]]:
    """Decode greedily after `draft[:forced_count]`, verifying the rest of `draft` in one call.

    Return the tokens and their probabilities; a forced token has probability 1.
    """
    draft_scores = decoder.feed_prefix([START_TOKEN, *draft], start_index=forced_count)
    tokens, probabilities = list(draft[:forced_count]), [1.0] * forced_count
    scores = draft_scores[0]
    while (token := int(scores.argmax())) != END_TOKEN:
        tokens.append(token)
        probabilities.append(math.exp(scores[token]))
        if len(tokens) >= decoder.token_limit:
            token_count = len(collapse_loop(tokens))
            return tokens[:token_count], probabilities[:token_count]
        if tokens == list(draft[: len(tokens)]):
            scores = draft_scores[len(tokens) - forced_count]
        else:
            decoder.truncate_rows(len(tokens))
            scores = decoder.feed_tokens([token])[0]
    return tokens, probabilities
