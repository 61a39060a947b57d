"""Gives a word the spelling of a personal vocabulary term that sounds the same."""

import re
from collections.abc import Sequence

import jellyfish

MIN_LETTER_COUNT = 4
# In a shorter word, or at the end, one letter makes another name: "Maria" and "Marie".
MIN_LETTER_COUNT_FOR_EDIT = 7
SPELLING_EQUIVALENTS = {
    r"ph": "f",
    r"ck|c(?![ehiy])": "k",
    r"y": "i",
    r"(.)\1": r"\1",
    r"(?<=a)h\b": "",
    r"(?<=\w{7})e\b": "",
}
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
    code = jellyfish.metaphone(term)
    if not code or jellyfish.metaphone(phrase) != code or SEPARATOR_PATTERN.search(phrase):
        return False
    # A model capitalizes what it takes for a name. Ordinary words stay as they are.
    if term[0].isupper() and not phrase[0].isupper():
        return False
    spellings = _simplify_spelling(phrase), _simplify_spelling(term)
    letter_count = min(len(spelling) for spelling in spellings)
    has_same_ending = spellings[0][-1] == spellings[1][-1]
    max_edit_count = 1 if letter_count >= MIN_LETTER_COUNT_FOR_EDIT and has_same_ending else 0
    return (
        letter_count >= MIN_LETTER_COUNT
        and jellyfish.levenshtein_distance(*spellings) <= max_edit_count
    )


def _simplify_spelling(text: str) -> str:
    text = text.lower()
    for pattern, replacement in SPELLING_EQUIVALENTS.items():
        text = re.sub(pattern, replacement, text)
    return text
