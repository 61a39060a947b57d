import pytest

from tests.support.live import LiveSession


@pytest.fixture
def live(client):
    return LiveSession(client)


@pytest.fixture
def stalled_transcriber(transcriber):
    transcriber.stall()
    yield transcriber
    transcriber.resume()
