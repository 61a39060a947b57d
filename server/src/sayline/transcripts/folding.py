"""Text folding for search and sorting: removes case, accents and sentence punctuation."""

import functools
import unicodedata

from anyascii import anyascii

SEPARATORS = frozenset('.,;:!?¿¡"“”„«»()-\N{EN DASH}—…、。')
APOSTROPHES = frozenset("'\N{LEFT SINGLE QUOTATION MARK}\N{RIGHT SINGLE QUOTATION MARK}")


@functools.lru_cache(maxsize=4096)
def fold_character(character: str) -> str:
    """Return the folded form of one character: empty, one space, or one or more characters."""
    if character.isspace() or character in SEPARATORS:
        return " "
    if character in APOSTROPHES:
        return ""
    decomposed = unicodedata.normalize("NFKD", character).casefold()
    return "".join(
        # Letters such as ø and ł have no Unicode decomposition.
        anyascii(part).lower() if unicodedata.name(part, "").startswith("LATIN") else part
        for part in decomposed
        if not unicodedata.combining(part) and not part.isspace()
    )


def fold_text(text: str) -> str:
    return " ".join("".join(map(fold_character, text)).split())


def find_folded_span(text: str, folded_query: str) -> tuple[int, int] | None:
    """Return the half-open span of `text` whose folded form is the first `folded_query` match."""
    folded_characters: list[str] = []
    source_indexes: list[int] = []
    for index, character in enumerate(text):
        for folded in fold_character(character):
            if folded != " " or (folded_characters and folded_characters[-1] != " "):
                folded_characters.append(folded)
                source_indexes.append(index)

    position = "".join(folded_characters).find(folded_query)
    if position < 0:
        return None
    end = source_indexes[position + len(folded_query) - 1] + 1
    while end < len(text) and unicodedata.combining(text[end]):
        end += 1
    return source_indexes[position], end
