import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sayline.speech.synthesis.normalization import normalize_text
from sayline.speech.synthesizer import UnspeakableTextError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("< 5 mg", "less than 5 mg"),
        ("<=5", "less than or equal to 5"),
        ("≥ 38°C", "greater than or equal to 38°C"),
        ("50µg or 50 mcg", "50 micrograms or 50 micrograms"),
        ("TAKE 5 MG", "take 5 mg"),
        ("take .5 mg 2x", "take 0.5 mg 2 times"),
        ("1½ tsp", "1 and one half teaspoons"),
        ("10²", "10 squared"),
        ("~5 & 3*4", "about 5 and 3 times 4"),
        ("¥500 or $5k", "500 yen or $5,000"),
        ("I am 5'10\"", "I am 5 foot 10"),
        ("I said no. 5 is enough", "I said no! 5 is enough"),
    ],
)
def test_symbols_and_quantities_keep_their_meaning(text, expected):
    assert normalize_text(text, "en") == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("HELP ME", "help me"),
        ("Please DON'T go", "Please don't go"),
        ("I NEED AN MRI", "I need an MRI"),
        ("HELP US in the US", "help us in the US"),
        ("I AM HERE AT 9 AM", "I am here at 9 AM"),
        ("He has COPD and PTSD", "He has COPD and PTSD"),
    ],
)
def test_only_initialisms_stay_in_capitals(text, expected):
    assert normalize_text(text, "en") == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Call 911", "Call nine one one"),
        ("Dial 999!", "Dial nine nine nine!"),
        ("My PIN is 0042", "My pin is zero zero four two"),
        ("(555) 010-4567", "five five five, zero one zero, four five six seven"),
        ("Account 7000032", "Account seven zero zero, zero zero three two"),
    ],
)
def test_identifiers_are_read_digit_by_digit(text, expected):
    assert normalize_text(text, "en") == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("at 9am", "at 9 AM"),
        ("at 7:05 p.m. today", "at 7 oh 5 PM today"),
        ("at 14:05", "at 14 oh 5"),
        ("3:30-4:00", "3:30 to 4 o'clock"),
        ("2027-03-04", "March 4th, 2027"),
        ("21/12/2027", "December 21st, 2027"),
        ("12/21/2027", "December 21st, 2027"),
        ("3/4/2027", "3, 4, 2027"),
    ],
)
def test_times_and_dates_are_expanded(text, expected):
    assert normalize_text(text, "en") == expected


@pytest.mark.parametrize(
    "text", ["$911", "$12.50", "1,911 people", "0.911", "2000000 people", "on 1/2", "Room No. 5"]
)
def test_notation_that_pico_reads_is_unchanged(text):
    assert normalize_text(text, "en") == text


@pytest.mark.parametrize(
    ("text", "language", "expected"),
    [
        ("Łukasz and Zoë", "en", "Lukasz and Zoe"),
        ("Łukasz y el niño", "es", "Lukasz y el niño"),
        ("< 5 mg", "es", "menor que 5 mg"),
        ("I don\N{RIGHT SINGLE QUOTATION MARK}t\N{HORIZONTAL ELLIPSIS}", "en", "I don't..."),
        ("first\0second\nthird", "en", "first second third"),
        ("caption\N{SOFT HYPHEN}ing", "en", "captioning"),
    ],
)
def test_characters_that_pico_skips_are_replaced(text, language, expected):
    assert normalize_text(text, language) == expected


@pytest.mark.parametrize("text", ["👍", "?!", "你好", "Do not give me 花生", "I ❤️ you", "٣", "₩5"])
def test_text_that_cannot_be_spoken_in_full_is_rejected(text):
    with pytest.raises(UnspeakableTextError):
        normalize_text(text, "en")


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.text(max_size=500) | st.text("0123456789/:.-$<é apm", max_size=500))
def test_accepted_english_text_has_only_short_runs_of_supported_characters(text):
    try:
        words = normalize_text(text, "en").split()
    except UnspeakableTextError:
        return

    assert max(map(len, words), default=0) <= 30
    assert set("".join(words)) <= set(map(chr, range(33, 127))) - {"<"} | set("€£°")
