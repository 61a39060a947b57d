"""Moonshine Tiny as a `ClipRecognizer` and a `DraftRecognizer`."""

from collections.abc import Sequence
from itertools import pairwise

from sayline.speech.audio import Samples
from sayline.speech.clip_recognizer import DraftWord, Recognition
from sayline.speech.equalization import normalize_spectrum
from sayline.speech.inference import locate_package_file
from sayline.speech.moonshine.beam_search import search_beam
from sayline.speech.moonshine.biasing import VocabularyBias
from sayline.speech.moonshine.draft_search import search_from_draft
from sayline.speech.moonshine.loops import collapse_loop
from sayline.speech.moonshine.model import MoonshineModel
from sayline.speech.moonshine.tokenizer import decode_tokens
from sayline.speech.vocabulary import apply_phonetic_match

PUNCTUATION = {b".", b",", b"?", b"!", b"...", b"-"}


def load_bundled_model() -> MoonshineModel:
    return MoonshineModel(locate_package_file("moonshine-voice", "moonshine_voice/assets/tiny-en"))


class MoonshineRecognizer:
    def __init__(self, model: MoonshineModel) -> None:
        self._model = model

    def recognize_clip(self, clip: Samples, vocabulary: Sequence[str] = ()) -> Recognition:
        bias = VocabularyBias(self._model.token_table, self._model.token_ids, vocabulary)
        hypothesis = search_beam(self._model.encode_clip(normalize_spectrum(clip)), bias)
        tokens = hypothesis.tokens if hypothesis.is_complete else collapse_loop(hypothesis.tokens)
        # The bias cannot outweigh a much more common spelling of the same sound.
        text = apply_phonetic_match(decode_tokens(self._model.token_table, tokens), vocabulary)
        return Recognition(
            text, hypothesis.confidence, has_reached_token_limit=not hypothesis.is_complete
        )

    def revise_draft(
        self, clip: Samples, draft: Sequence[DraftWord], fixed_count: int
    ) -> list[DraftWord]:
        draft_tokens = [token for word in draft for token in word.tokens]
        forced_count = sum(len(word.tokens) for word in draft[:fixed_count])
        # The model ends every draft with punctuation. Forcing it would end the sentence there.
        while (
            forced_count and self._model.token_table[draft_tokens[forced_count - 1]] in PUNCTUATION
        ):
            forced_count -= 1
        decoder = self._model.encode_clip(normalize_spectrum(clip))
        return self._group_words(*search_from_draft(decoder, draft_tokens, forced_count))

    def _group_words(self, tokens: list[int], probabilities: list[float]) -> list[DraftWord]:
        table = self._model.token_table
        starts = [i for i, token in enumerate(tokens) if i == 0 or table[token].startswith(b" ")]
        return [
            DraftWord(
                f" {decode_tokens(table, tokens[start:end])}",
                tuple(tokens[start:end]),
                min(probabilities[start:end]),
            )
            for start, end in pairwise([*starts, len(tokens)])
        ]
