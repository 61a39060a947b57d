from sayline.media.limits import MAX_DURATION_SAMPLES
from sayline.speech.audio import SAMPLE_RATE
from tests.support.fake_transcriber import (
    SECOND_VOICE_WORD,
    make_sentence,
    make_silence,
    make_unclear_sound,
    make_words,
)
from tests.support.live import count_samples, get_ranges, get_texts


def test_open_speech_is_sent_as_a_partial(live):
    with live.connect() as connection:
        connection.send_audio(make_words(1, 2))

        partial = connection.wait_for("partial", text="w1 w2")

    assert (partial["startMs"], partial["endMs"]) == (0, 700)


def test_a_partial_is_not_stored(live):
    with live.connect() as connection:
        connection.send_audio(make_words(1, 2))
        connection.wait_for("partial", text="w1 w2")

        assert live.get_texts() == []


def test_a_final_is_stored_before_it_is_sent(live):
    with live.connect() as connection:
        connection.send_audio(make_sentence(1, 2))
        final = connection.wait_for("final")

        [segment] = live.get_transcript()["segments"]

    assert final == {"type": "final"} | {
        name: segment[name] for name in ("id", "speakerKey", "text", "startMs", "endMs")
    }


def test_stop_saves_the_last_words_of_a_slow_recognizer(live, stalled_transcriber):
    with live.connect() as connection:
        connection.send_audio(make_words(1, 2))
        connection.websocket.send_json({"type": "stop"})
        connection.wait_for("progress")
        stalled_transcriber.resume()

        assert connection.wait_for_close() == 1000

    assert live.get_texts() == ["w1 w2"]


def test_progress_shows_the_backlog_while_the_recognizer_stalls(live, stalled_transcriber):
    with live.connect() as connection:
        connection.send_audio(make_silence(3))

        progress = connection.wait_for("progress", receivedMs=3000)

    assert progress["processedMs"] == 0


def test_a_stalled_recognizer_stops_the_reader_at_the_queue_limit(live, stalled_transcriber):
    with live.connect() as connection:
        connection.send_audio(make_silence(90) + make_words(1))
        progress = [connection.wait_for("progress") for _ in range(2)]
        stalled_transcriber.resume()

        assert progress[-1]["receivedMs"] <= 61_000
        assert get_texts(connection.stop()) == ["w1"]


def test_partials_are_dropped_while_the_recognizer_is_behind(live, stalled_transcriber):
    pcm = make_silence(1) + make_words(*range(1, 11)) + make_silence(4)
    with live.connect() as connection:
        connection.send_audio(pcm)
        connection.wait_for("progress", receivedMs=9000)
        stalled_transcriber.resume()

        finals = connection.stop()

    assert len(finals) == 1
    assert not any(get_texts(connection.get_messages("partial")))


def test_silence_is_covered_and_gives_no_text(live):
    assert live.stream_audio(make_silence(120)) == []

    transcript = live.get_transcript()
    assert (transcript["durationMs"], get_ranges(transcript)) == (120_000, [])


def test_unclear_speech_is_announced_but_not_stored(live):
    with live.connect() as connection:
        connection.send_audio(make_unclear_sound())
        connection.stop()

    assert connection.get_messages("unclear")
    assert live.get_texts() == []


def test_repeated_frames_are_dropped(live):
    pcm = make_words(1, 2)
    with live.connect() as connection:
        connection.send_audio(pcm)
        connection.send_audio(pcm + make_words(3), frame_bytes=5000)

        assert get_texts(connection.stop()) == ["w1 w2 w3"]


def test_an_offset_jump_finalizes_open_speech_and_leaves_a_gap(live):
    first = make_words(1)
    with live.connect() as connection:
        connection.send_audio(first)
        connection.send_audio(make_words(2), offset=10 * SAMPLE_RATE)
        finals = connection.stop()

    assert [(final["text"], final["startMs"]) for final in finals] == [("w1", 0), ("w2", 10_000)]
    assert get_ranges(live.get_transcript()) == [(count_samples(first), 10 * SAMPLE_RATE)]


def test_the_first_sentence_is_reachable_after_four_hours(live):
    last = make_words(2)
    with live.connect() as connection:
        connection.send_audio(make_words(1))
        connection.send_audio(last, offset=MAX_DURATION_SAMPLES - count_samples(last))
        connection.stop()

    assert live.get_texts() == ["w1", "w2"]


def test_speaker_keys_are_stable_across_connections(live):
    first_voice = make_sentence(*range(1, 11))
    second_voice = make_sentence(*range(SECOND_VOICE_WORD, SECOND_VOICE_WORD + 10))
    live.stream_audio(first_voice + second_voice)

    finals = live.stream_audio(
        second_voice + first_voice, offset=count_samples(first_voice + second_voice)
    )

    assert [final["speakerKey"] for final in finals] == ["B", "A"]


def test_the_stream_receives_the_users_vocabulary(client, live, transcriber):
    client.patch("/preferences", json={"vocabulary": ["Siobhan"]}).raise_for_status()

    live.stream_audio(make_words(1))

    assert transcriber.vocabularies == [["Siobhan"]]
