"""Expands the English notation that Pico misreads. It reads the rest correctly by itself."""

import re
import unicodedata

from sayline.speech.synthesis.english_capitals import lower_emphasized_words
from sayline.speech.synthesis.english_numbers import expand_numbers

SYMBOL_WORDS = {
    "<=": "less than or equal to",
    "≤": "less than or equal to",
    ">=": "greater than or equal to",
    "≥": "greater than or equal to",
    ">": "greater than",
    "≠": "is not equal to",
    "≈": "about",
    "±": "plus or minus",
    "\N{MINUS SIGN}": "minus",
    "\N{MULTIPLICATION SIGN}": "times",
    "÷": "divided by",
    "²": "squared",
    "³": "cubed",
    "¢": "cents",
    "&": "and",
}
REPLACEMENTS = (
    (r"(?i)(?<![a-z])(?:mcg|[µμ]g)\b", " micrograms"),
    (r"~\s?(?=[$£€]?\d)", " about "),
    (r"(?<=\d)\s?\*\s?(?=\d)", " times "),
    (r"\*(\w[^*]*)\*", r"\1"),
    (r"¥\s?(\d+(?:[,.]\d+)*)", r"\1 yen"),
    (r"₹\s?(\d+(?:[,.]\d+)*)", r"\1 rupees"),
    (r"([$£€]\d{1,3})[kK]\b", r"\1,000"),
    (r"(?<![\w.$£€])\.(?=\d)", "0."),
    (r"\b(\d)' ?(\d\d?)\"", r"\1 foot \2"),
    (r"(?<=\d)x\b", " times"),
    (r"(?<=:\d\d)-(?=\d\d?:)", " to "),
    (r"(?i)(?<=\d) ?tsp\b", " teaspoons"),
    (r"(?i)(?<=\d) ?tbsp\b", " tablespoons"),
    # Pico reads "I said no. 5 is enough" as "I said number 5 is enough".
    (r"(\bno|\bNO|(?<![a-z] )\bNo)\.(?= \d)", r"\1!"),
    (r"(?i)\band/or\b", "and or"),
    (r"\b24/7\b(?!/)", "twenty-four seven"),
)
UNIT_IN_CAPITALS = re.compile(r"(?<=\d) ?(?:MG|ML|mL|KG|KM|CM|MM|LBS?|OZ|MPH)\b")


def expand_english(text: str) -> str:
    text = re.sub("[¼-¾⅐-⅞]", _decompose_fraction, text)
    for symbol, words in SYMBOL_WORDS.items():
        text = text.replace(symbol, f" {words} ")
    for pattern, replacement in REPLACEMENTS:
        text = re.sub(pattern, replacement, text)
    text = UNIT_IN_CAPITALS.sub(lambda match: match[0].lower(), text)
    text = expand_numbers(lower_emphasized_words(text))
    # The British voice reads some brackets aloud.
    return re.sub(r"\s*[()\[\]{}]\s*", ", ", text).strip(", ")


def _decompose_fraction(match: re.Match[str]) -> str:
    """The leading space keeps "1½" from becoming "11/2"."""
    return " " + unicodedata.normalize("NFKC", match[0]).replace("\N{FRACTION SLASH}", "/")
