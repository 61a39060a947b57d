from itertools import pairwise

import numpy as np
import pytest

from benchmarks.scoring import compute_word_error_rate, normalize_words
from sayline.speech import file_transcription
from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.clip_recognizer import Recognition
from sayline.speech.moonshine.recognizer import MoonshineRecognizer
from tests.support.speech import create_noise, create_silence, join_text, synthesize_speech
from tests.support.voices import DIALOGUE, join_turns, synthesize_dialogue


class JobCancelledError(Exception):
    pass


@pytest.fixture
def dialogue_path(write_pcm):
    return write_pcm(join_turns(synthesize_dialogue()[:4], gap_seconds=0))


def test_segments_split_where_speakers_alternate_without_a_pause(engine, dialogue_path):
    segments = engine.transcribe_file(dialogue_path, "en", None)

    assert [segment.speaker_key for segment in segments] == ["A", "B", "A", "B"]
    turn_ends = np.cumsum([len(turn) for turn in synthesize_dialogue()[:4]])
    assert [s.end_sample for s in segments] == pytest.approx(turn_ends, abs=SAMPLE_RATE / 4)


def test_split_at_a_speaker_change_keeps_every_word_in_its_turn(engine, dialogue_path):
    segments = engine.transcribe_file(dialogue_path, "en", None)

    expected = [normalize_words(text) for text in DIALOGUE[:4]]
    assert [normalize_words(segment.text) for segment in segments] == expected


def test_segments_are_ordered_and_inside_the_file(engine, dialogue_path):
    segments = engine.transcribe_file(dialogue_path, "en", None)

    offsets = [0, *(o for segment in segments for o in (segment.start_sample, segment.end_sample))]
    assert all(earlier <= later for earlier, later in pairwise(offsets))
    assert 0 < offsets[-1] <= dialogue_path.stat().st_size // 2


def test_text_is_kept_under_one_speaker_when_diarization_raises(engine, dialogue_path, monkeypatch):
    def raise_error(*arguments, **options):
        raise np.linalg.LinAlgError

    monkeypatch.setattr(file_transcription, "find_speaker_turns", raise_error)

    segments = engine.transcribe_file(dialogue_path, "en", None)

    assert {segment.speaker_key for segment in segments} == {"A"}
    assert compute_word_error_rate([" ".join(DIALOGUE[:4])], [join_text(segments)]) < 0.1


def test_long_pauses_repeat_no_phrase(engine, write_pcm):
    samples = join_turns([synthesize_speech(text) for text in DIALOGUE[:3]], gap_seconds=40)
    samples += create_noise(150, 0.002)[: len(samples)]

    segments = engine.transcribe_file(write_pcm(samples), "en", None)

    assert normalize_words(join_text(segments)) == normalize_words(" ".join(DIALOGUE[:3]))


@pytest.mark.parametrize("seconds", [0, 0.01, 45])
def test_file_without_speech_has_no_segments(engine, write_pcm, seconds):
    assert engine.transcribe_file(write_pcm(create_silence(seconds)), "en", None) == []


def test_speech_that_gives_no_words_is_marked(engine, write_pcm, monkeypatch):
    monkeypatch.setattr(MoonshineRecognizer, "recognize_clip", lambda *arguments: Recognition(""))
    samples = np.append(create_silence(5), synthesize_speech("Yes, please."))

    (segment,) = engine.transcribe_file(write_pcm(samples), "en", None)

    assert segment.text == "[unclear]"
    assert segment.start_sample / SAMPLE_RATE == pytest.approx(4.8, abs=0.2)


def test_progress_rises_to_one(engine, dialogue_path):
    fractions = []

    engine.transcribe_file(dialogue_path, "en", None, on_progress=fractions.append)

    assert fractions == sorted(fractions)
    assert (fractions[0], fractions[-1]) == (0, 1)


@pytest.mark.parametrize(
    "cancel_fraction",
    [
        0,
        file_transcription.DETECTION_END_PROGRESS,
        file_transcription.DIARIZATION_END_PROGRESS + 0.01,
    ],
    ids=["detection", "diarization", "recognition"],
)
def test_progress_callback_cancels_in_any_stage(engine, dialogue_path, cancel_fraction):
    cancellations = []

    def cancel_once(fraction):
        if fraction >= cancel_fraction and not cancellations:
            cancellations.append(fraction)
            raise JobCancelledError

    with pytest.raises(JobCancelledError):
        engine.transcribe_file(dialogue_path, "en", None, on_progress=cancel_once)


def test_segment_starts_with_its_speech(engine, write_pcm):
    samples = np.append(create_silence(35), synthesize_speech(DIALOGUE[2]))

    (segment,) = engine.transcribe_file(write_pcm(samples), "en", None)

    assert segment.start_sample / SAMPLE_RATE == pytest.approx(34.8, abs=0.2)
