"""The directory of installed models. A model's subdirectory exists only when it is complete."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from sayline.speech.models.catalogue import CATALOGUE, ModelSpec
from sayline.speech.transcriber import Language

TEMPORARY_PREFIX = ".incomplete-"


@dataclass(frozen=True)
class InstalledModel:
    spec: ModelSpec
    directory: Path

    @property
    def language(self) -> Language:
        return self.spec.language


class ModelStore:
    def __init__(self, models_directory: Path) -> None:
        self._directory = models_directory

    def is_installed(self, spec: ModelSpec) -> bool:
        return (self._directory / spec.name).is_dir()

    def find_preferred_models(self) -> dict[str, InstalledModel]:
        """Return the most accurate installed model by language code, without the bundled one."""
        models: dict[str, InstalledModel] = {}
        for spec in filter(self.is_installed, CATALOGUE):
            models.setdefault(spec.language.code, InstalledModel(spec, self._directory / spec.name))
        return models

    @contextmanager
    def stage_model(self, spec: ModelSpec) -> Iterator[Path]:
        """Yield an empty directory, and install it atomically unless the block raises."""
        self._directory.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(prefix=TEMPORARY_PREFIX, dir=self._directory) as temporary:
            # The temporary directory itself is readable only by its owner.
            staging_directory = Path(temporary) / spec.name
            staging_directory.mkdir()
            yield staging_directory
            staging_directory.rename(self._directory / spec.name)

    def remove_model(self, spec: ModelSpec) -> None:
        """Move the model away first, so that a running server never finds a part of it."""
        with TemporaryDirectory(prefix=TEMPORARY_PREFIX, dir=self._directory) as temporary:
            (self._directory / spec.name).rename(Path(temporary) / spec.name)
