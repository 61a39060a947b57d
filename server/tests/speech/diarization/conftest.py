import pytest

from sayline.speech.diarization.encoder import SpeakerEncoder


@pytest.fixture(scope="session")
def encoder():
    return SpeakerEncoder()
