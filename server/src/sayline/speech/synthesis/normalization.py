"""Rewrites typed text so that Pico pronounces all of it.

Pico silently skips characters outside its alphabet, so every character is either replaced with
something that it can pronounce or rejected.
"""

import re
import unicodedata

from anyascii import anyascii

from sayline.speech.synthesis.english import expand_english
from sayline.speech.synthesizer import UnspeakableTextError

NATIVE_CHARACTERS = {
    "en": "",
    "de": "äöüß",
    "es": "áéíñóúü¿¡",
    "fr": "àâçèéêëîïôùûü",
    "it": "àèéìòù",
}
PRONOUNCED_SYMBOLS = "€£°"
LESS_THAN_WORDS = {
    "en": "less than",
    "de": "kleiner als",
    "es": "menor que",
    "fr": "inférieur à",
    "it": "minore di",
}
# Pico hangs or fails on long runs without whitespace.
LONG_RUN = re.compile(r"\S{30}(?=\S)")


def normalize_text(text: str, language: str) -> str:
    """Return Pico's input for `text`, or raise `UnspeakableTextError`."""
    text = " ".join("".join(map(_replace_invisible, unicodedata.normalize("NFC", text))).split())
    if not any(character.isalnum() for character in text):
        raise UnspeakableTextError("text has no letters or digits.")
    text = "".join(_transliterate(character, language) for character in text)
    if language == "en":
        text = expand_english(text)
    text = text.replace("<", f" {LESS_THAN_WORDS[language]} ")
    _reject_unsupported(text, language)
    return " ".join(LONG_RUN.sub(r"\g<0> ", text).split())


def _replace_invisible(character: str) -> str:
    """Control characters separate words; format characters, such as a soft hyphen, do not."""
    return {"Cc": " ", "Cf": ""}.get(unicodedata.category(character), character)


def _is_supported(character: str, language: str) -> bool:
    supported = NATIVE_CHARACTERS[language] + PRONOUNCED_SYMBOLS
    return character.isascii() or character.lower() in supported


def _transliterate(character: str, language: str) -> str:
    """Replace foreign Latin letters and typographic punctuation with ASCII."""
    if _is_supported(character, language):
        return character
    name = unicodedata.name(character, "")
    category = unicodedata.category(character)
    if character == "\N{EM DASH}":
        return ", "
    if character in "«»":
        return '"'
    is_latin = name.startswith(("LATIN ", "FULLWIDTH ", "COMBINING "))
    is_punctuation = category in {"Pd", "Pi", "Pf"} or character in "…¿¡•"
    return anyascii(character) if is_latin or is_punctuation else character


def _reject_unsupported(text: str, language: str) -> None:
    for character in text:
        if not _is_supported(character, language):
            raise UnspeakableTextError(
                f"text contains U+{ord(character):04X}, which voices for language "
                f"{language!r} cannot pronounce."
            )
