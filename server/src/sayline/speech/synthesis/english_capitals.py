"""Tells words typed in capitals ("HELP ME") from initialisms ("an MRI"), which Pico spells out."""

import re

SHORT_WORDS = re.compile(
    """
    am|an|as|at|be|by|do|go|he|hi|if|in|is|it|me|my|no|of|oh|on|or|ow|so|to|up|us|we
    |act|add|age|ago|aid|air|all|and|any|are|arm|ask|ate|bad|bag|bar|bed|bee|big|bit|box|boy|bus
    |but|buy|bye|cab|can|car|cat|cop|cry|cup|cut|dad|day|did|die|dog|dry|due|ear|eat|egg|end|eye
    |far|fed|fee|few|fit|fix|flu|fly|for|fun|gas|get|god|got|gun|guy|had|has|hat|her|hey|him|hip
    |his|hit|hot|how|hug|ice|ill|its|jaw|job|key|kid|law|lay|leg|let|lie|lip|lot|low|mad|man|map
    |may|men|met|mom|mum|new|nor|not|now|nut|odd|off|oil|old|one|our|out|owe|own|pay|pen|pet|pin
    |put|ran|raw|red|rib|row|run|sad|sat|saw|say|sea|see|set|she|sir|sit|six|son|soy|sun|tap|tax
    |tea|ten|the|tip|toe|too|top|try|two|use|van|vet|was|way|wet|who|why|win|won|wow|yes|yet|you
    |zip
    """,
    re.VERBOSE,
)
LONG_INITIALISMS = {"adhd", "asap", "copd", "hdmi", "ncaa", "ucla", "usps", "ymca"}
# "the US" is the country, and "9 AM" is a time.
CAPITALIZED_WORD = re.compile(r"(?<![\w'])(?!(?<=[Tt]he )US\b|(?<=\d )AM\b)[A-Z][A-Z']*[A-Z]\b")


def lower_emphasized_words(text: str) -> str:
    return CAPITALIZED_WORD.sub(_lower_unless_initialism, text)


def _lower_unless_initialism(match: re.Match[str]) -> str:
    word = match[0].lower()
    is_long_word = len(word) > 3 and word not in LONG_INITIALISMS and re.search("[aeiouy]", word)
    return word if is_long_word or "'" in word or SHORT_WORDS.fullmatch(word) else match[0]
