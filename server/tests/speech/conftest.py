import pytest

from sayline.speech.audio import encode_pcm
from sayline.speech.engine import create_transcriber


@pytest.fixture(scope="session")
def engine(tmp_path_factory):
    return create_transcriber(tmp_path_factory.mktemp("models"), file_thread_count=2)


@pytest.fixture
def write_pcm(tmp_path):
    def write(samples):
        path = tmp_path / "audio.pcm"
        path.write_bytes(encode_pcm(samples))
        return path

    return write
