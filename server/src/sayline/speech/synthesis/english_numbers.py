"""Expands English dates, times, fractions and numbers that are read digit by digit."""

import calendar
import re

DIGIT_WORDS = ("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
FRACTION_WORDS = {
    "1/2": "one half",
    "1/3": "one third",
    "2/3": "two thirds",
    "1/4": "one quarter",
    "3/4": "three quarters",
    "1/8": "one eighth",
}
ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd", 31: "st"}

# Neither side may continue a word, a price, a decimal or another numeric notation.
START = r"(?<![\w$£€/])(?<!\d[.,:])"
END = r"(?![\w/%]|[.,:]\d)"

ISO_DATE = re.compile(rf"{START}(?P<year>\d{{4}})-(?P<month>\d\d)-(?P<day>\d\d){END}")
SLASH_DATE = re.compile(rf"{START}(\d\d?)/(\d\d?)/(\d{{4}}|\d\d){END}")
TIME_12_HOUR = re.compile(rf"(?i){START}(1[0-2]|0?[1-9])(?:[:.]([0-5]\d))? ?([ap])(?:\.m\.|\.?m\b)")
TIME_24_HOUR = re.compile(rf"{START}([01]?\d|2[0-3]):(0\d){END}")
# "on 1/2" is a date.
FRACTION = re.compile(rf"(?i)(\d +)?(?<!\bon ){START}({'|'.join(FRACTION_WORDS)}){END}")
PHONE_NUMBER = re.compile(rf"{START}(?:\(\d{{3}}\) ?|\d{{3}}[-. ])\d{{3}}[-. ]\d{{4}}{END}")
DIGIT_STRING = re.compile(rf"{START}(?:911|(?!\d+0000\b)\d{{7,}}){END}|\d{{16,}}")
LABELLED_DIGIT_STRING = re.compile(
    r"(?i)(\b(?:call|dial|ring|phone|text|pin|code|zip|extension|number)(?: is|:)? )"
    rf"(\d{{3,}}(?:[- ]\d{{3,}})*){END}"
)


def expand_numbers(text: str) -> str:
    text = ISO_DATE.sub(_expand_iso_date, text)
    text = SLASH_DATE.sub(_expand_slash_date, text)
    text = TIME_12_HOUR.sub(_expand_12_hour_time, text)
    text = TIME_24_HOUR.sub(_expand_24_hour_time, text)
    text = FRACTION.sub(_expand_fraction, text)
    text = PHONE_NUMBER.sub(lambda match: _spell_digits(match[0]), text)
    text = LABELLED_DIGIT_STRING.sub(lambda match: match[1] + _spell_digits(match[2]), text)
    return DIGIT_STRING.sub(lambda match: f" {_spell_digits(match[0])}", text)


def _spell_digits(digits: str) -> str:
    """Groups have three digits; a last group may have four, so that no digit stands alone."""
    groups = re.findall(r"\d{4}(?!\d)|\d{1,3}", digits)
    return ", ".join(" ".join(DIGIT_WORDS[int(digit)] for digit in group) for group in groups)


def _format_date(month: int, day: int, year: str) -> str | None:
    if not (1 <= month <= 12 and 1 <= day <= 31):
        return None
    return f"{calendar.month_name[month]} {day}{ORDINAL_SUFFIXES.get(day, 'th')}, {year}"


def _expand_iso_date(match: re.Match[str]) -> str:
    return _format_date(int(match["month"]), int(match["day"]), match["year"]) or match[0]


def _expand_slash_date(match: re.Match[str]) -> str:
    """A date such as 3/4/2027 differs between countries, so its numbers are read in order."""
    first, second, year = int(match[1]), int(match[2]), match[3]
    dates = {_format_date(first, second, year), _format_date(second, first, year)}
    valid_dates = [date for date in dates if date]
    return valid_dates[0] if len(valid_dates) == 1 else f"{first}, {second}, {year}"


def _format_minutes(minutes: int) -> str:
    return f"oh {minutes}" if minutes < 10 else str(minutes)


def _expand_12_hour_time(match: re.Match[str]) -> str:
    hours, minutes = int(match[1]), int(match[2] or 0)
    suffix = f"{match[3].upper()}M"
    return f"{hours} {_format_minutes(minutes)} {suffix}" if minutes else f"{hours} {suffix}"


def _expand_24_hour_time(match: re.Match[str]) -> str:
    hours, minutes = int(match[1]), int(match[2])
    if minutes:
        return f"{hours} {_format_minutes(minutes)}"
    if hours == 0:
        return "midnight"
    return f"{hours} o'clock" if hours <= 12 else f"{hours} hundred"


def _expand_fraction(match: re.Match[str]) -> str:
    whole_part = f"{match[1]}and " if match[1] else ""
    return whole_part + FRACTION_WORDS[match[2]]
