"""The `sayline` command."""

import json
from pathlib import Path

import typer

from sayline.migration import migrate_database
from sayline.openapi import create_openapi_document
from sayline.router import create_router
from sayline.settings import Settings
from sayline.speech.models.cli import create_models_app

app = typer.Typer(help="Manage a Sayline server.", no_args_is_help=True, add_completion=False)
app.add_typer(create_models_app(lambda: Settings().models_directory), name="models")


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    migrate_database(Settings())


@app.command("openapi")
def write_openapi_document(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    document = create_openapi_document(create_router())
    output_path.write_text(json.dumps(document, indent=2) + "\n", newline="\n")
