import io
import json
import logging
from contextlib import contextmanager, redirect_stderr

import httpx
import pytest
import structlog
from sqlalchemy import text
from sqlalchemy.exc import DataError

from dev.processes import LOOPBACK_ADDRESS, find_free_port, is_listening, wait_until
from dev.test_server import API_COMMAND
from sayline.logs import configure_logging
from tests.support.accounts import PASSWORD, log_in
from tests.support.processes import ServerProcesses
from tests.support.transcripts import build_save, build_segments

PRIVATE_TEXT = "confidential"


@contextmanager
def capture_log(settings, environment):
    root_logger = logging.getLogger()
    handlers, level = root_logger.handlers[:], root_logger.level
    with redirect_stderr(io.StringIO()) as stream:
        configure_logging(settings.model_copy(update={"environment": environment}))
    try:
        yield stream
    finally:
        root_logger.handlers = handlers
        root_logger.setLevel(level)
        structlog.reset_defaults()


@pytest.fixture
def read_events(settings):
    """Returns the production log so far, as one dictionary per line."""
    with capture_log(settings, "production") as stream:
        yield lambda: [json.loads(line) for line in stream.getvalue().splitlines()]


def test_request_is_logged_with_the_id_in_its_response(client, read_events):
    response = client.get("/account")

    [event] = (event for event in read_events() if event["event"] == "request")
    assert (event["method"], event["path"], event["status"]) == ("GET", "/account", 200)
    assert event["request_id"] == response.headers["x-request-id"]


def test_sql_error_is_logged_without_its_values(session_factory, read_events):
    with session_factory() as session, pytest.raises(DataError) as raised:
        session.execute(text("SELECT CAST(CAST(:value AS text) AS int)"), {"value": PRIVATE_TEXT})

    structlog.get_logger().error("query_failed", exc_info=raised.value)

    [event] = read_events()
    assert "sqlstate=22P02" in event["exception"]
    assert PRIVATE_TEXT not in str(event)


def test_library_error_is_logged_without_exception_messages(read_events):
    error = ExceptionGroup(PRIVATE_TEXT, [ValueError(PRIVATE_TEXT)])

    logging.getLogger("celery").error("Task failed: %(error)r", {"error": error}, exc_info=error)

    [event] = read_events()
    assert "ValueError" in event["exception"]
    assert PRIVATE_TEXT not in str(event)


def test_development_log_has_exception_messages(settings):
    with capture_log(settings, "development") as stream:
        structlog.get_logger().error("job_failed", exc_info=ValueError("index 7 is out of range"))

    assert "ValueError: index 7 is out of range" in stream.getvalue()


def test_api_process_logs_no_private_data(settings, account, insert_transcript, capfd):
    url = f"/transcripts/{insert_transcript(build_segments(PRIVATE_TEXT), title=PRIVATE_TEXT)}"
    processes = ServerProcesses(settings)
    try:
        port = find_free_port()
        processes.start_command(f"{API_COMMAND} --port {port}")
        wait_until(lambda: is_listening(port))
        with httpx.Client(
            base_url=f"http://{LOOPBACK_ADDRESS}:{port}", headers=account.headers, timeout=60
        ) as client:
            log_in(client, account.email).raise_for_status()
            client.get("/transcripts", params={"q": PRIVATE_TEXT}).raise_for_status()
            client.put(url, json=build_save(client.get(url).json())).raise_for_status()
            client.get(f"{url}/export?fmt=txt").raise_for_status()
    finally:
        processes.kill_all()

    output = "".join(capfd.readouterr())
    assert "path=/auth/login" in output
    for private_value in (PRIVATE_TEXT, PASSWORD, account.token, account.email):
        assert private_value not in output
