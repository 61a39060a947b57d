from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.processes import wait_until
from sayline.media.limits import MAX_DURATION_SAMPLES
from sayline.transcripts.models import TranscriptSource
from tests.support.fake_transcriber import make_sentence, make_silence, make_words
from tests.support.live import count_samples, get_ranges, get_texts


def test_speech_that_is_open_when_the_socket_drops_stays_uncovered(live):
    sentence, open_speech = make_sentence(1), make_words(2, 3)
    with live.connect() as connection:
        connection.send_audio(sentence + open_speech)
        connection.websocket.close()
        wait_until(lambda: live.get_transcript()["durationMs"] == 2800)

    with live.connect() as connection:
        expected = [(count_samples(sentence), count_samples(sentence + open_speech))]
        assert get_ranges(connection.ready) == expected


def test_resending_after_a_drop_in_mid_sentence_gives_each_word_once(live):
    pcm = make_sentence(1) + make_sentence(2, 3, 4)
    with live.connect() as connection:
        connection.send_audio(make_sentence(1) + make_words(2, 3)[:-6000])
        connection.wait_for("final")

    live.stream_audio(pcm)

    assert live.get_texts() == ["w1", "w2 w3 w4"]


def test_backfill_is_inserted_in_time_order(live):
    first, missed = make_sentence(1), make_sentence(2)
    live.stream_audio(first)
    live.stream_audio(make_sentence(3), offset=count_samples(first + missed))

    result = live.backfill(missed, offset=count_samples(first))

    assert (get_texts(result["segments"]), get_ranges(result)) == (["w2"], [])
    assert live.get_texts() == ["w1", "w2", "w3"]


def test_a_repeated_backfill_returns_the_same_single_segment(live):
    first = live.backfill(make_sentence(1))

    assert live.backfill(make_sentence(1)) == first
    assert live.get_texts() == ["w1"]


def test_concurrent_copies_of_a_backfill_store_one_segment(live, stalled_transcriber):
    with ThreadPoolExecutor() as executor:
        requests = [executor.submit(live.backfill, make_sentence(1)) for _ in range(4)]
        wait_until(lambda: stalled_transcriber.vocabularies)
        stalled_transcriber.resume()

    assert [get_texts(request.result()["segments"]) for request in requests] == [["w1"]] * 4


def test_a_final_that_overlaps_newer_coverage_leaves_its_other_words_uncovered(live):
    with live.connect() as connection:
        connection.send_audio(make_words(1, 2))
        connection.wait_for("partial", text="w1 w2")
        live.backfill(make_words(1), is_last_chunk=True)
        connection.stop()

    live.backfill(make_words(1, 2))

    assert live.get_texts() == ["w1", "w2"]


def test_speech_that_runs_off_the_end_of_a_chunk_stays_uncovered(live):
    sentence, open_speech = make_sentence(1), make_words(2)

    result = live.backfill(sentence + open_speech)

    assert get_ranges(result) == [(count_samples(sentence), count_samples(sentence + open_speech))]


def test_the_last_chunk_finalizes_open_speech(live):
    result = live.backfill(make_words(1), is_last_chunk=True)

    assert (get_texts(result["segments"]), get_ranges(result)) == (["w1"], [])


def test_a_chunk_that_ends_at_covered_audio_finalizes_open_speech(live):
    missed = make_words(1)
    live.stream_audio(make_words(2), offset=count_samples(missed))

    live.backfill(missed)

    assert live.get_texts() == ["w1", "w2"]


@pytest.mark.parametrize(
    ("pcm", "offset", "status", "code"),
    [
        pytest.param(b"", 0, 400, "invalid_audio", id="empty"),
        pytest.param(b"\0\0\0", 0, 400, "invalid_audio", id="half a sample"),
        pytest.param(make_silence(30.1), 0, 413, "request_too_large", id="over 30 s"),
        pytest.param(b"\0\0", MAX_DURATION_SAMPLES, 413, "session_too_long", id="past 4 hours"),
        pytest.param(b"\0\0", -1, 422, "validation_error", id="negative offset"),
    ],
)
def test_an_invalid_chunk_is_refused(live, pcm, offset, status, code):
    response = live.post_backfill(pcm, offset)

    assert (response.status_code, response.json()["code"]) == (status, code)


def test_another_user_cannot_backfill(live, create_account):
    response = live.post_backfill(make_words(1), headers=create_account().headers)

    assert response.status_code == 404


def test_a_file_cannot_be_backfilled(client, insert_transcript):
    transcript_id = insert_transcript(source=TranscriptSource.FILE)

    response = client.post(f"/transcripts/{transcript_id}/backfill?sampleOffset=0", content=b"\0\0")

    assert response.json()["code"] == "not_live_session"


def test_backfill_past_the_rate_limit_is_refused(live, settings):
    settings.rate_limit_session_writes_per_user = "1/hour"

    assert [live.post_backfill(make_words(1)).status_code for _ in range(2)] == [200, 429]
