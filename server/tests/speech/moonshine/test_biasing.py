from functools import reduce

from sayline.speech.moonshine.biasing import BiasState, VocabularyBias

TOKEN_TABLE = [b"", b" An", b" A", b"n", b"ika", b"tenna", b"ble", b",", b" went"]
TOKEN_IDS = {piece: token for token, piece in enumerate(TOKEN_TABLE)}
BIAS = VocabularyBias(TOKEN_TABLE, TOKEN_IDS, ["Anika", " "])


def compute_state(*pieces):
    return reduce(BIAS.advance_state, (TOKEN_IDS[piece] for piece in pieces), BiasState())


def test_completed_term_keeps_its_bonus():
    assert compute_state(b" An", b"ika", b",", b" went").bonus > 0


def test_term_at_the_end_of_the_text_keeps_its_bonus():
    assert compute_state(b" An", b"ika", b"").bonus > 0


def test_repeating_a_term_adds_no_bonus():
    once = compute_state(b" An", b"ika", b"")

    assert compute_state(b" An", b"ika", b" An", b"ika", b"").bonus == once.bonus


def test_bonus_does_not_depend_on_tokenization():
    assert compute_state(b" An", b"ika") == compute_state(b" A", b"n", b"ika")


def test_bonus_is_withdrawn_when_the_term_is_not_completed():
    assert compute_state(b" An").bonus > 0
    assert compute_state(b" An", b"tenna").bonus == 0


def test_bonus_is_withdrawn_when_the_term_starts_a_longer_word():
    assert compute_state(b" An", b"ika", b"ble").bonus == 0


def test_next_tokens_continue_or_restart_the_term():
    tokens = BIAS.get_next_tokens(compute_state(b" An"))

    assert {TOKEN_TABLE[token] for token in tokens} == {b"ika", b" An", b" A"}
