import numpy as np
import pytest

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.clip_recognizer import Recognition
from tests.support.speech import (
    BurstDetector,
    BurstRecognizer,
    SingleSpeakerTracker,
    collect_finals,
    create_burst,
    create_silence,
    feed_stream,
    join_text,
    open_burst_stream,
)


def create_words(word_count, gap_seconds=0.25):
    return np.tile(np.concatenate([create_silence(gap_seconds), create_burst(0.5)]), word_count)


def get_partial_texts(updates):
    return [update.partial.text for update in updates if update.partial]


def transcribe_uncertain_word(speech_probability, recognizer):
    stream = open_burst_stream(detector=BurstDetector(speech_probability), recognizer=recognizer)
    return feed_stream(stream, np.concatenate([create_words(1), create_silence(2)]))


def test_text_becomes_final_after_one_and_a_half_seconds_of_silence():
    stream = open_burst_stream()

    before = feed_stream(stream, np.concatenate([create_words(2), create_silence(1.4)]))
    after = feed_stream(stream, create_silence(0.2))

    assert collect_finals(before) == []
    assert join_text(collect_finals(after)) == "word word"


@pytest.mark.parametrize("gap_seconds", [0.25, 1.0])
def test_continuous_speech_becomes_final_within_fifteen_seconds(gap_seconds):
    updates = feed_stream(open_burst_stream(), create_words(30, gap_seconds)[: 16 * SAMPLE_RATE])

    final_seconds = next(index / 10 for index, update in enumerate(updates) if update.finals)

    assert 14 < final_seconds <= 15 + gap_seconds


def test_partial_has_every_word_at_a_pause():
    updates = feed_stream(open_burst_stream(), np.append(create_words(12), create_silence(0.4)))

    assert get_partial_texts(updates)[-1].split() == ["word"] * 12


def test_partial_keeps_the_words_before_a_short_pause():
    updates = feed_stream(open_burst_stream(), create_words(4, gap_seconds=1))

    word_counts = [len(text.split()) for text in get_partial_texts(updates)]

    assert word_counts == sorted(word_counts)
    assert word_counts[-1] >= 3


def test_final_clears_the_partial():
    updates = feed_stream(open_burst_stream(), np.append(create_words(2), create_silence(2)))

    assert [update.partial.text for update in updates if update.finals] == [""]


def test_open_speech_is_not_decoded_without_include_partial():
    updates = feed_stream(open_burst_stream(), create_words(4), include_partial=False)

    assert get_partial_texts(updates) == []


def test_speaker_change_starts_a_new_final():
    change_sample = int(1.6 * SAMPLE_RATE)

    class ChangingTracker(SingleSpeakerTracker):
        def find_change(self, clip, read_samples):
            return change_sample if clip.end_sample > 3 * SAMPLE_RATE else None

    stream = open_burst_stream(tracker=ChangingTracker())
    finals = collect_finals([*feed_stream(stream, create_words(5)), stream.flush()])

    assert [final.text for final in finals] == ["word word", "word word word"]


def test_uncertain_speech_is_kept_when_the_model_is_confident():
    updates = transcribe_uncertain_word(0.9, BurstRecognizer(confidence=0.9))

    assert join_text(collect_finals(updates)) == "word"


@pytest.mark.parametrize(
    "recognizer",
    [
        BurstRecognizer(confidence=0.3),
        BurstRecognizer("Thank you for watching!"),
        BurstRecognizer(""),
        BurstRecognizer("It's a lot. It's a lot. It's a lot."),
    ],
    ids=["low confidence", "phrase written for music", "no text", "loop"],
)
def test_uncertain_speech_is_otherwise_reported_as_unclear(recognizer):
    updates = transcribe_uncertain_word(0.9, recognizer)

    assert collect_finals(updates) == []
    assert sum(update.has_unclear_speech for update in updates) == 1


def test_clearly_spoken_thanks_is_kept():
    updates = transcribe_uncertain_word(1.0, BurstRecognizer("Thank you.", confidence=0.3))

    assert join_text(collect_finals(updates)) == "Thank you."


def test_clearly_spoken_repetition_is_kept():
    updates = transcribe_uncertain_word(1.0, BurstRecognizer("Come on, come on, come on."))

    assert join_text(collect_finals(updates)) == "Come on, come on, come on."


def test_repeated_digits_in_uncertain_speech_are_kept():
    updates = transcribe_uncertain_word(0.9, BurstRecognizer("7 7 7 7 4"))

    assert join_text(collect_finals(updates)) == "7 7 7 7 4"


def test_improbable_speech_is_ignored():
    updates = transcribe_uncertain_word(0.6, BurstRecognizer())

    assert not any(
        update.finals or update.partial or update.has_unclear_speech for update in updates
    )


@pytest.mark.parametrize(
    "faulty_recognition",
    [
        Recognition("Bye. " * 30),
        Recognition(""),
        Recognition("So we went to the shop and", 0.9, True),
    ],
    ids=["loop", "early end", "token limit"],
)
def test_failed_decode_of_a_long_clip_is_retried_in_halves(faulty_recognition):
    class LongClipFailingRecognizer(BurstRecognizer):
        def recognize_clip(self, clip, vocabulary=()):
            is_long = len(clip) > 5 * SAMPLE_RATE
            return faulty_recognition if is_long else super().recognize_clip(clip)

    stream = open_burst_stream(recognizer=LongClipFailingRecognizer())
    finals = collect_finals([stream.transcribe_chunk(create_words(10)), stream.flush()])

    assert join_text(finals).split() == ["word"] * 10


def test_half_of_a_retried_clip_that_gives_no_text_is_reported_as_unclear():
    texts = iter(["", "The first half has words.", *[""] * 3])

    class ScriptedRecognizer:
        def recognize_clip(self, clip, vocabulary=()):
            return Recognition(next(texts), 0.9)

    stream = open_burst_stream(recognizer=ScriptedRecognizer())
    stream.transcribe_chunk(create_words(8), include_partial=False)
    update = stream.flush()

    assert join_text(update.finals) == "The first half has words."
    assert update.has_unclear_speech
