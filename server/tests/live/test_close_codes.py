import uuid
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from sayline.app import create_app
from sayline.live import routes
from sayline.mail import create_mailer
from sayline.media.limits import MAX_DURATION_SAMPLES
from tests.support.fake_transcriber import make_sentence, make_silence, make_words
from tests.support.live import Connection, LiveSession, count_samples, encode_frame, get_texts


@pytest.fixture
def settings(settings):
    settings.max_live_sessions = 2
    return settings


@pytest.mark.parametrize(
    "message",
    [
        pytest.param({"bytes": b""}, id="empty"),
        pytest.param({"bytes": b"\0\0"}, id="short offset"),
        pytest.param({"bytes": encode_frame(0, b"")}, id="no samples"),
        pytest.param({"bytes": encode_frame(0, b"\0\0\0")}, id="half a sample"),
        pytest.param({"bytes": encode_frame(0, make_silence(31))}, id="too long"),
        pytest.param({"text": "not json"}, id="not json"),
        pytest.param({"text": '{"type": "pause"}'}, id="unknown type"),
    ],
)
def test_a_malformed_frame_closes_with_4400_and_keeps_finals(live, message):
    with live.connect() as connection:
        connection.send_audio(make_sentence(1))
        connection.websocket.send({"type": "websocket.receive", **message})

        assert connection.wait_for_close() == 4400

    assert live.get_texts() == ["w1"]


def test_audio_past_four_hours_closes_with_4413_after_finalizing_the_rest(live):
    word = make_words(1)
    with live.connect() as connection:
        pcm = word + make_words(2)
        connection.send_audio(pcm, MAX_DURATION_SAMPLES - count_samples(word), len(pcm))

        assert connection.wait_for_close() == 4413

    assert live.get_texts() == ["w1"]


def test_the_highest_offset_closes_with_4413_and_does_not_extend_the_session(live):
    with live.connect() as connection:
        connection.send_audio(make_silence(0.1), offset=2**32 - 1)

        assert connection.wait_for_close() == 4413

    assert live.get_transcript()["durationMs"] == 0


def test_a_bad_token_closes_with_4401(live):
    with live.open_socket(token="not-a-token") as connection:
        assert connection.wait_for_close() == 4401


def test_audio_before_start_closes_with_4401(client):
    with client.websocket_connect("/live") as websocket:
        connection = Connection(websocket)
        connection.send_audio(make_silence(0.1))

        assert connection.wait_for_close() == 4401


def test_a_missing_start_message_closes_with_4401(client, monkeypatch):
    monkeypatch.setattr(routes, "START_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/live") as websocket:
        assert Connection(websocket).wait_for_close() == 4401


def test_logout_closes_an_open_socket_with_4401(client, live):
    with live.connect() as connection:
        client.post("/auth/logout").raise_for_status()

        assert connection.wait_for_close() == 4401


def test_another_users_transcript_closes_with_4404(live, create_account):
    with live.open_socket(token=create_account().token) as connection:
        assert connection.wait_for_close() == 4404


def test_an_unknown_transcript_closes_with_4404(live):
    with live.open_socket(transcriptId=str(uuid.uuid4())) as connection:
        assert connection.wait_for_close() == 4404


def test_a_finished_transcript_closes_with_4404(live):
    live.finish()

    with live.open_socket() as connection:
        assert connection.wait_for_close() == 4404


def test_deletion_closes_an_open_socket_with_4404(client, live):
    with live.connect() as connection:
        client.delete(live.path).raise_for_status()

        assert connection.wait_for_close() == 4404


def test_a_connection_to_another_app_instance_replaces_the_old_one(
    live, settings, transcriber, synthesizer
):
    other_app = create_app(settings, transcriber, synthesizer, create_mailer(settings))

    with TestClient(other_app) as other, live.connect() as old, live.connect(other):
        assert old.wait_for_close() == 4409


def test_a_replaced_connection_cannot_commit(live):
    with live.connect() as old, live.connect():
        old.send_audio(make_sentence(1))
        old.wait_for_close()

    assert live.get_texts() == []


def test_a_recognizer_error_closes_with_1011_and_keeps_finals(live, transcriber):
    sentence = make_sentence(1)
    with live.connect() as connection:
        connection.send_audio(sentence)
        connection.wait_for("final")
        transcriber.error = RuntimeError("inference failed")
        connection.send_audio(make_silence(0.1), offset=count_samples(sentence))

        assert connection.wait_for_close() == 1011

    assert live.get_texts() == ["w1"]


def test_a_session_past_capacity_closes_with_1013_and_others_continue(client, live):
    with live.connect() as existing, LiveSession(client).connect():
        with LiveSession(client).open_socket() as refused:
            assert refused.wait_for_close() == 1013

        existing.send_audio(make_words(1))
        assert get_texts(existing.stop()) == ["w1"]


def test_a_reconnect_is_admitted_at_capacity(client, live):
    with live.connect(), LiveSession(client).connect(), live.open_socket() as reconnected:
        assert reconnected.receive_message()["type"] == "ready"


def test_a_closed_connection_frees_its_slot(client):
    sessions = [LiveSession(client) for _ in range(3)]

    assert [len(session.stream_audio(make_words(1))) for session in sessions] == [1, 1, 1]


def test_open_sockets_hold_no_database_connection(
    settings, transcriber, synthesizer, account, monkeypatch
):
    settings.database_pool_size = 1
    settings.max_live_sessions = 5
    monkeypatch.setattr("sayline.live.scheduler.MAX_SESSIONS_PER_USER", settings.max_live_sessions)
    app = create_app(settings, transcriber, synthesizer, create_mailer(settings))

    with TestClient(app, headers=account.headers) as client, ExitStack() as stack:
        for _ in range(settings.max_live_sessions):
            stack.enter_context(LiveSession(client).connect())

        assert client.get("/account").status_code == 200
