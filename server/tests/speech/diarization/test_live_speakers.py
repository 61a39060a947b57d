"""The speaker tracker and the centroids, behind the real transcriber's stream."""

import pytest

from sayline.speech.audio import SAMPLE_RATE
from sayline.speech.diarization.centroids import SpeakerCentroids
from tests.support.voices import join_turns, synthesize_dialogue


def stream_finals(engine, samples, chunk_samples=SAMPLE_RATE // 4):
    stream = engine.open_stream("en")
    updates = [
        stream.transcribe_chunk(samples[start : start + chunk_samples], include_partial=False)
        for start in range(0, len(samples), chunk_samples)
    ]
    return [final for update in [*updates, stream.flush()] for final in update.finals]


def assign_keys(finals):
    centroids = SpeakerCentroids.from_bytes(None)
    return "".join(
        centroids.assign_speaker(final.speaker_embedding, final.end_sample - final.start_sample)
        for final in finals
    )


@pytest.mark.parametrize("gap_seconds", [0, 0.3, 2])
def test_each_turn_is_a_segment_with_its_speaker(engine, gap_seconds):
    samples = join_turns(synthesize_dialogue()[:4], gap_seconds)

    assert assign_keys(stream_finals(engine, samples)) == "ABAB"


def test_cut_without_a_pause_falls_between_the_turns(engine):
    turns = synthesize_dialogue()[:2]

    _, second = stream_finals(engine, join_turns(turns, 0))

    assert second.start_sample == pytest.approx(len(turns[0]), abs=0.2 * SAMPLE_RATE)


def test_changes_are_found_when_all_audio_arrives_at_once(engine):
    samples = join_turns(synthesize_dialogue()[:4], 0)

    assert assign_keys(stream_finals(engine, samples, len(samples))) == "ABAB"


def test_one_speaker_is_not_cut(engine):
    samples = join_turns(synthesize_dialogue(speaker_count=1)[:3], 0.1)

    assert assign_keys(stream_finals(engine, samples)) == "A"
