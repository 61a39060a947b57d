import pytest
from moonshine_voice import get_assets_path

from sayline.speech.models.catalogue import CATALOGUE


@pytest.fixture(scope="session")
def bundled_directory():
    return get_assets_path() / "tiny-en"


@pytest.fixture(scope="session")
def tiny_spec():
    """A catalogue entry with the bundled model's architecture, so that its files can stand in."""
    return next(spec for spec in CATALOGUE if spec.name == "tiny-ko")
