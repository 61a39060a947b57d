"""The `sayline models` commands."""

from collections.abc import Callable, Sequence
from pathlib import Path
from typing import Annotated, NoReturn

import typer

from sayline.speech.models.catalogue import CATALOGUE, ModelFile, ModelSpec, list_model_files
from sayline.speech.models.download import DownloadError, download_model
from sayline.speech.models.store import ModelStore

ROW_FORMAT = "{:<21}{:<12}{:>7}  {:<11}{}"

ModelName = Annotated[str, typer.Argument(help="A name from `sayline models list`.")]


def create_models_app(
    get_models_directory: Callable[[], Path],
    list_files: Callable[[ModelSpec], Sequence[ModelFile]] = list_model_files,
) -> typer.Typer:
    app = typer.Typer(help="Manage optional recognition models.", no_args_is_help=True)

    @app.command("list")
    def list_models() -> None:
        """List the models with their size, status and licence."""
        store = ModelStore(get_models_directory())
        typer.echo(ROW_FORMAT.format("NAME", "LANGUAGE", "SIZE", "STATUS", "LICENCE"))
        typer.echo(ROW_FORMAT.format("tiny-en", "English", "", "bundled", "MIT"))
        for spec in CATALOGUE:
            status = "installed" if store.is_installed(spec) else "available"
            size = _format_size(list_files(spec))
            typer.echo(
                ROW_FORMAT.format(spec.name, spec.language.label, size, status, spec.licence)
            )

    @app.command("download")
    def install_model(name: ModelName) -> None:
        """Download a model from Moonshine AI. A running server uses it without a restart."""
        spec, store = _find_spec(name), ModelStore(get_models_directory())
        if store.is_installed(spec):
            typer.echo(f"Model {name} is already installed.")
            return
        files = list_files(spec)
        typer.echo(f"Downloading {name} ({_format_size(files)}). Licence: {spec.licence}.")
        try:
            download_model(store, spec, files)
        except DownloadError as error:
            _exit_with_error(str(error))
        typer.echo(f"Installed {name}.")

    @app.command("remove")
    def remove_model(name: ModelName) -> None:
        """Remove a downloaded model."""
        spec, store = _find_spec(name), ModelStore(get_models_directory())
        if not store.is_installed(spec):
            _exit_with_error(f"Model {name} is not installed.")
        store.remove_model(spec)
        typer.echo(f"Removed {name}.")

    return app


def _find_spec(name: str) -> ModelSpec:
    specs = {spec.name: spec for spec in CATALOGUE}
    if name not in specs:
        _exit_with_error(f"{name!r} is not an optional model. Choose from: {', '.join(specs)}.")
    return specs[name]


def _format_size(files: Sequence[ModelFile]) -> str:
    return f"{sum(file.size_bytes for file in files) / 1e6:.0f} MB"


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
