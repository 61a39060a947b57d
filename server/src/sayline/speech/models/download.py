"""Downloads a model. Only the `sayline models` command imports this module."""

from collections.abc import Sequence

from moonshine_voice import MoonshineError
from moonshine_voice.download_file import download_file

from sayline.speech.models.catalogue import ModelFile, ModelSpec
from sayline.speech.models.library_recognizer import LibraryRecognizer
from sayline.speech.models.store import InstalledModel, ModelStore


class DownloadError(Exception):
    pass


def download_model(store: ModelStore, spec: ModelSpec, files: Sequence[ModelFile]) -> None:
    """Install the model if every file has its size and checksum and the model loads.

    Progress goes to stderr. After a failure, `store` is unchanged.
    """
    try:
        with store.stage_model(spec) as directory:
            for file in files:
                download_file(
                    file.url,
                    directory / file.name,
                    expected_size=file.size_bytes,
                    expected_crc32c=file.crc32c,
                )
            LibraryRecognizer(InstalledModel(spec, directory))
    # HTTP errors derive from OSError; a size or checksum mismatch is a ValueError.
    except (OSError, ValueError, MoonshineError) as error:
        raise DownloadError(f"Model {spec.name} was not installed: {error}") from error
