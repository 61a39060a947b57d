"""Greedy search that reuses the previous decode of a growing clip."""

from collections.abc import Sequence

from scipy.special import softmax

from sayline.speech.moonshine.loops import collapse_loop
from sayline.speech.moonshine.model import Decoder
from sayline.speech.moonshine.tokenizer import END_TOKEN, START_TOKEN


def search_from_draft(
    decoder: Decoder, draft: Sequence[int], forced_count: int
) -> tuple[list[int], list[float]]:
    """Decode greedily after `draft[:forced_count]`, verifying the rest of `draft` in one call.

    Return the tokens and their probabilities; a forced token has probability 1.
    """
    draft_logits = decoder.feed_prefix([START_TOKEN, *draft])
    tokens, probabilities = list(draft[:forced_count]), [1.0] * forced_count
    logits = draft_logits[forced_count]
    while (token := int(logits.argmax())) != END_TOKEN:
        tokens.append(token)
        probabilities.append(float(softmax(logits)[token]))
        if len(tokens) >= decoder.token_limit:
            token_count = len(collapse_loop(tokens))
            return tokens[:token_count], probabilities[:token_count]
        if tokens == list(draft[: len(tokens)]):
            logits = draft_logits[len(tokens)]
        else:
            decoder.truncate_cache(len(tokens))
            logits = decoder.feed_tokens([token])[0]
    return tokens, probabilities
