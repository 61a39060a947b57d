"""Raises the score of hypotheses that spell a term of the personal vocabulary."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

BONUS_PER_BYTE = 0.8
MAX_TERM_BONUS = 8.0


@dataclass(frozen=True)
class BiasState:
    completed_terms: frozenset[bytes] = frozenset()
    """Each counts once, so that repeating a term gains nothing."""

    match: bytes = b""
    """The end of the text, if it is a prefix of a term. Dropped if the term is not completed."""

    @property
    def bonus(self) -> float:
        # The leading space and the first letter match too many words to earn a bonus.
        lengths = (len(text[2:]) for text in self.completed_terms | {self.match})
        return sum(min(BONUS_PER_BYTE * length, MAX_TERM_BONUS) for length in lengths)


class VocabularyBias:
    """Matches terms by their bytes, so every tokenization of a term gets the same bonus."""

    def __init__(
        self, token_table: Sequence[bytes], token_ids: dict[bytes, int], vocabulary: Sequence[str]
    ) -> None:
        self._token_table = token_table
        terms = [" ".join(term.split()) for term in vocabulary if term.strip()]
        spellings = {f" {s}".encode() for term in terms for s in (term, term[0].upper() + term[1:])}
        self._spellings = spellings
        self._next_tokens: dict[bytes, set[int]] = {b"": set()}
        for spelling in spellings:
            for start in range(len(spelling) + 1):
                pieces = (spelling[start:end] for end in range(start + 1, len(spelling) + 1))
                tokens = self._next_tokens.setdefault(spelling[:start], set())
                tokens.update(token_ids[piece] for piece in pieces if piece in token_ids)

    def get_next_tokens(self, state: BiasState) -> NDArray[np.int64]:
        """Return the tokens that start a term or continue the current match."""
        return np.fromiter(self._next_tokens[b""] | self._next_tokens[state.match], np.int64)

    def advance_state(self, state: BiasState, token: int) -> BiasState:
        piece = self._token_table[token]
        if piece and state.match + piece in self._next_tokens:
            return BiasState(state.completed_terms, state.match + piece)
        is_term_complete = state.match in self._spellings and not piece[:1].isalnum()
        return BiasState(
            state.completed_terms | {state.match} if is_term_complete else state.completed_terms,
            piece if piece in self._next_tokens else b"",
        )
