import pytest

from tests.support.live import LiveSession


@pytest.fixture
def live(client):
    return LiveSession(client)
