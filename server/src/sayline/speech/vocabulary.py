"""Personal vocabulary for models whose decoder cannot be biased."""

import re
from collections.abc import Sequence

import jellyfish

MIN_LETTER_COUNT = 5
MIN_SPELLING_SIMILARITY = 0.85
WORD_PATTERN = re.compile(r"[^\W\d_]+")
SEPARATOR_PATTERN = re.compile(r"[.,;:?!]")


def apply_phonetic_match(text: str, vocabulary: Sequence[str]) -> str:
    """Replace words of `text` that sound like a term and are spelled almost like it."""
    for term in vocabulary:
        word_count = len(WORD_PATTERN.findall(term))
        if word_count > 0 and not any(character.isdigit() for character in term):
            text = _replace_term(text, term, word_count, vocabulary)
    return text


def _replace_term(text: str, term: str, word_count: int, vocabulary: Sequence[str]) -> str:
    words = list(WORD_PATTERN.finditer(text))
    index = len(words) - word_count
    # Replacing from the end keeps the earlier offsets valid.
    while index >= 0:
        start, end = words[index].start(), words[index + word_count - 1].end()
        if _is_phonetic_match(text[start:end], term) and text[start:end] not in vocabulary:
            text = text[:start] + term + text[end:]
            index -= word_count
        else:
            index -= 1
    return text


def _is_phonetic_match(phrase: str, term: str) -> bool:
    # A model capitalizes what it takes for a name. Ordinary words stay as they are.
    if len(term) < MIN_LETTER_COUNT or (term[0].isupper() and not phrase[0].isupper()):
        return False
    if SEPARATOR_PATTERN.search(phrase):
        return False
    if jellyfish.jaro_winkler_similarity(phrase.lower(), term.lower()) < MIN_SPELLING_SIMILARITY:
        return False
    code = jellyfish.metaphone(term)
    return bool(code) and jellyfish.metaphone(phrase) == code
