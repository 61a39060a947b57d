from urllib.parse import urlsplit

import pytest

from sayline.speech.models.catalogue import CATALOGUE, list_model_files
from sayline.speech.models.store import ModelStore


def find_preferred_names(directory):
    models = ModelStore(directory).find_preferred_models()
    return {language: model.spec.name for language, model in models.items()}


def test_missing_directory_has_no_models(tmp_path):
    assert find_preferred_names(tmp_path / "missing") == {}


def test_most_accurate_model_of_each_language_is_preferred(tmp_path):
    for name in ("small-streaming-en", "medium-streaming-en", "base-es", "unrelated"):
        (tmp_path / name).mkdir()

    assert find_preferred_names(tmp_path) == {"en": "medium-streaming-en", "es": "base-es"}


def test_model_is_invisible_until_staging_ends(tmp_path, tiny_spec):
    with ModelStore(tmp_path).stage_model(tiny_spec):
        assert find_preferred_names(tmp_path) == {}

    assert find_preferred_names(tmp_path) == {"ko": "tiny-ko"}


@pytest.mark.parametrize("spec", CATALOGUE, ids=lambda spec: spec.name)
def test_library_manifest_has_verifiable_files_from_the_makers(spec):
    files = list_model_files(spec)

    assert {urlsplit(file.url)[:2] for file in files} == {("https", "download.moonshine.ai")}
    assert all(f"/{spec.name}/" in file.url and file.size_bytes and file.crc32c for file in files)
