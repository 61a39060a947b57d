import pytest

from sayline.speech.vocabulary import apply_phonetic_match


@pytest.mark.parametrize(
    ("text", "term", "expected"),
    [
        ("Ask Katrin, not me.", "Katryn", "Ask Katryn, not me."),
        ("That is Phillip's coat.", "Philipp", "That is Philipp's coat."),
        ("We met Anna Smith there.", "Ana Smyth", "We met Ana Smyth there."),
        ("I spoke to Catherine.", "Kathryn", "I spoke to Kathryn."),
        ("I spoke to Sarah.", "Sara", "I spoke to Sara."),
        ("Take the metformen daily.", "metformin", "Take the metformin daily."),
    ],
)
def test_similar_spelling_with_the_same_sound_is_replaced(text, term, expected):
    assert apply_phonetic_match(text, [term]) == expected


@pytest.mark.parametrize(
    ("text", "term"),
    [
        ("They will marry in June.", "Marie"),
        ("Ask Ann about it.", "Anne"),
        ("Ask Martin about it.", "Marvin"),
        ("Ask Marie about it.", "Maria"),
        ("Ask Christine about it.", "Christina"),
        ("Room four.", "4"),
        ("Hello there.", "田中さんです"),
        ("We met Anna. Smith was late.", "Ana Smyth"),
    ],
    ids=[
        "ordinary word",
        "short term",
        "other sound",
        "other vowel",
        "other ending",
        "number",
        "other script",
        "two sentences",
    ],
)
def test_other_text_is_unchanged(text, term):
    assert apply_phonetic_match(text, [term]) == text


def test_one_term_is_not_replaced_by_another():
    assert apply_phonetic_match("Katrin and Katryn", ["Katrin", "Katryn"]) == "Katrin and Katryn"
