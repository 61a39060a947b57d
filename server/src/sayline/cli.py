"""The `sayline` command."""

import json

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
def print_openapi_document() -> None:
    """Print the API's OpenAPI document."""
    print(json.dumps(create_openapi_document(create_router()), indent=2))
