from sqlalchemy import select

from sayline.speech.audio import SAMPLE_RATE
from sayline.transcripts.models import Transcript
from tests.support.fake_transcriber import SECOND_VOICE_WORD, make_sentence, make_words
from tests.support.live import LiveSession, count_samples, get_ranges, get_texts
from tests.support.transcripts import build_save


def test_finish_makes_the_transcript_ready_with_its_title(live):
    live.stream_audio(make_words(1))

    transcript = live.finish("Lunch")

    assert (transcript["status"], transcript["title"]) == ("ready", "Lunch")
    assert get_texts(transcript["segments"]) == ["w1"]


def test_repeating_finish_keeps_the_revision(live):
    assert live.finish()["revision"] == live.finish()["revision"]


def test_repeating_finish_keeps_a_title_from_the_editor(client, live):
    transcript = live.finish("Meeting")
    client.put(live.path, json=build_save(transcript, title="Budget")).raise_for_status()

    assert live.finish("Meeting")["title"] == "Budget"


def test_audio_that_never_arrived_becomes_a_gap(live):
    pcm = make_words(1)
    live.stream_audio(pcm)

    transcript = live.finish(endSample=20 * SAMPLE_RATE)

    assert get_ranges(transcript) == [(count_samples(pcm), 20 * SAMPLE_RATE)]
    assert transcript["durationMs"] == 20_000


def test_finish_deletes_the_speaker_centroids(live, session_factory):
    live.stream_audio(make_words(1))
    with session_factory() as session:
        assert session.scalar(select(Transcript.speaker_centroids))

        live.finish()
        live.backfill(make_sentence(2), offset=SAMPLE_RATE)

        assert session.scalar(select(Transcript.speaker_centroids)) is None


def test_finish_does_not_discard_audio_that_is_still_being_recognized(live, stalled_transcriber):
    with live.connect() as connection:
        connection.send_audio(make_words(1))
        live.finish()
        stalled_transcriber.resume()
        connection.stop()

    assert live.get_texts() == ["w1"]


def test_each_late_change_increments_the_revision(live):
    revision = live.finish()["revision"]

    live.backfill(make_sentence(1))
    live.type_line("Thanks", 5000)
    transcript = live.finish("Another title")

    assert transcript["revision"] == revision + 3


def test_late_backfill_takes_the_preceding_speaker(live):
    second_voice = range(SECOND_VOICE_WORD, SECOND_VOICE_WORD + 10)
    pcm = make_sentence(*range(1, 11)) + make_sentence(*second_voice)
    live.stream_audio(pcm)
    live.finish()

    [segment] = live.backfill(make_sentence(11), offset=count_samples(pcm))["segments"]

    assert segment["speakerKey"] == "B"


def test_late_backfill_inside_a_merged_segment_follows_that_segment(client, live):
    live.stream_audio(make_words(1))
    transcript = live.finish(endSample=20 * SAMPLE_RATE)
    transcript["segments"][0]["endMs"] = 10_000
    client.put(live.path, json=build_save(transcript)).raise_for_status()

    [_, late] = live.backfill(make_sentence(2), offset=SAMPLE_RATE)["segments"]

    assert (late["text"], late["startMs"], late["endMs"]) == ("w2", 10_000, 10_000)


def test_only_sessions_idle_for_a_day_are_finished(client, live, worker):
    active = LiveSession(client)
    worker.set_idle_time(live.id, hours=25)
    worker.set_idle_time(active.id, hours=23)

    worker.clean_up_data()

    assert [item.get_transcript()["status"] for item in (live, active)] == ["ready", "recording"]
