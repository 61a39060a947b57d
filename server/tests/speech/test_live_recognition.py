"""The real models on synthesized speech."""

import re

import numpy as np
import pytest

from benchmarks.scoring import normalize_words
from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.moonshine import recognizer
from tests.support.speech import (
    collect_finals,
    create_noise,
    create_silence,
    feed_stream,
    join_text,
    synthesize_speech,
)
from tests.support.voices import DIALOGUE, join_turns, synthesize_dialogue

SENTENCE = "The train to the city leaves in the morning."


def transcribe_live(engine, samples, **options):
    stream = engine.open_stream("en", **options)
    return [*feed_stream(stream, samples, SAMPLE_RATE, include_partial=False), stream.flush()]


def recognize_words(engine, samples, **options):
    return normalize_words(join_text(collect_finals(transcribe_live(engine, samples, **options))))


def create_clatter(seconds):
    decay = np.exp(-np.arange(int(0.37 * SAMPLE_RATE)) / 400)
    noise = create_noise(seconds, 0.3)
    return (noise * np.resize(decay, len(noise))).astype(np.float32)


def create_music(seconds):
    times = np.arange(SAMPLE_RATE // 2) / SAMPLE_RATE
    pitches = 220 * 2 ** (np.random.default_rng(0).choice([0, 2, 4, 7, 9, 12], 2 * seconds) / 12)
    notes = [sum(np.sin(2 * np.pi * n * pitch * times) / n for n in (1, 2, 3)) for pitch in pitches]
    return np.concatenate([0.2 * note * np.exp(-4 * times) for note in notes]).astype(np.float32)


def create_babble(seconds):
    """Return many voices at once, with a standard deviation of 1."""
    speech = np.concatenate(synthesize_dialogue())
    babble = sum(np.roll(speech, 19_001 * index)[: seconds * SAMPLE_RATE] for index in range(16))
    return babble / babble.std()


def test_partials_grow_and_then_become_a_punctuated_final(engine):
    samples = np.append(synthesize_speech(SENTENCE), create_silence(2))

    updates = feed_stream(engine.open_stream("en"), samples)

    partials = [normalize_words(u.partial.text) for u in updates if u.partial and u.partial.text]
    assert 0 < len(partials[0]) < len(partials[-1])
    assert partials[-1] == normalize_words(SENTENCE)
    assert join_text(collect_finals(updates)) == SENTENCE


def test_flush_right_after_the_last_word_keeps_it(engine):
    assert recognize_words(engine, synthesize_speech(SENTENCE)) == normalize_words(SENTENCE)


@pytest.mark.parametrize(
    "create_sound",
    [create_silence, lambda seconds: create_noise(seconds, 0.1), create_clatter, create_music],
    ids=["silence", "hiss", "clatter", "music"],
)
def test_minutes_without_speech_give_no_text(engine, create_sound):
    updates = feed_stream(engine.open_stream("en"), create_sound(120), SAMPLE_RATE)

    assert not any(update.finals or update.partial for update in updates)


@pytest.mark.parametrize(
    ("text", "speed"),
    [
        ("No, no, no, no, no, no, stop the car.", 1.0),
        ("The account number is three seven seven seven seven four zero.", 1.0),
        ("Call me on four one five, six two eight, nine three seven four.", 1.4),
    ],
)
def test_repeated_words_and_digits_are_kept(engine, text, speed):
    assert recognize_words(engine, synthesize_speech(text, speed)) == normalize_words(text)


def test_run_of_zeros_is_not_collapsed_and_does_not_end_the_sentence(engine):
    text = "My account number is seven zero zero zero zero three two and I need help."

    words = recognize_words(engine, synthesize_speech(text))

    # The model can miscount a run of equal digits; it writes this one too long.
    assert re.fullmatch("my account number is 7 (0 ){4,}3 2 and i need help", " ".join(words))


@pytest.mark.parametrize("word", ["yes", "no", "seven", "left", "right", "help", "thanks"])
def test_one_word_answer_after_silence_is_captioned(engine, word):
    samples = np.concatenate([create_silence(5), synthesize_speech(word), create_silence(1)])

    assert recognize_words(engine, samples) == normalize_words(word)


@pytest.mark.parametrize("word", ["yes", "no", "stop", "left"])
def test_one_word_answer_in_noise_gives_the_word_or_unclear_speech(engine, word):
    speech = synthesize_speech(word)
    samples = create_babble(5) * speech.std() * 10 ** (-10 / 20)
    samples[3 * SAMPLE_RATE :][: len(speech)] += speech

    updates = transcribe_live(engine, samples)

    words = normalize_words(join_text(collect_finals(updates)))
    assert normalize_words(word)[0] in words or any(u.has_unclear_speech for u in updates)


def test_loud_click_does_not_change_quiet_speech(engine):
    samples = synthesize_speech(SENTENCE) * np.float32(0.02)
    samples[SAMPLE_RATE : SAMPLE_RATE + 8] = 1

    assert recognize_words(engine, samples) == normalize_words(SENTENCE)


def test_non_finite_samples_do_not_stop_recognition(engine):
    samples = np.append(np.float32([np.nan, np.inf, -np.inf]), synthesize_speech(SENTENCE))

    assert recognize_words(engine, samples) == normalize_words(SENTENCE)


@pytest.mark.parametrize("sample_count", [0, 1, 511, 894])
def test_audio_shorter_than_a_word_gives_no_text(engine, sample_count):
    samples = synthesize_speech("no")[2000:][:sample_count]

    assert recognize_words(engine, samples) == []


def test_speech_longer_than_a_clip_keeps_every_word(engine):
    samples = join_turns([synthesize_speech(text) for text in DIALOGUE], gap_seconds=0.1)
    assert len(samples) > 16 * SAMPLE_RATE

    assert recognize_words(engine, samples) == normalize_words(" ".join(DIALOGUE))


def test_vocabulary_sets_the_spelling_of_a_name(engine):
    samples = synthesize_speech("Please give the letter to Caitlin tomorrow.")

    assert "kaitlyn" not in recognize_words(engine, samples)
    assert "kaitlyn" in recognize_words(engine, samples, vocabulary=["Kaitlyn"])


def test_vocabulary_biases_the_decoder_toward_a_term(engine, monkeypatch):
    monkeypatch.setattr(recognizer, "apply_phonetic_match", lambda text, vocabulary: text)
    samples = synthesize_speech("I spoke to Geoff this morning.")

    assert "geoff" not in recognize_words(engine, samples)
    assert "geoff" in recognize_words(engine, samples, vocabulary=["Geoff"])


def test_vocabulary_does_not_replace_other_words(engine):
    vocabulary = ["Trainor", "Citibank", "Leavis", "Mornington"]

    words = recognize_words(engine, synthesize_speech(SENTENCE), vocabulary=vocabulary)

    assert words == normalize_words(SENTENCE)
