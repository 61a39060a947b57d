"""Runs the API and the workers with the real engines, on data that is deleted at exit."""

import json
import os
import signal
import subprocess
import sys
import tempfile
import threading
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import psutil
import typer

from dev.databases import open_temporary_database, open_temporary_key_prefix
from dev.mail_server import run_mail_server
from dev.processes import LOOPBACK_ADDRESS, kill_process_tree
from sayline.migration import migrate_database
from sayline.settings import Settings

POLL_INTERVAL_SECONDS = 0.5
HIGH_RATE_LIMITS = {
    name: "1000000/minute" for name in Settings.model_fields if name.startswith("rate_limit_")
}

API_COMMAND = f"uvicorn --factory sayline.main:create_production_app --host {LOOPBACK_ADDRESS}"
# The file job worker, then the periodic one. `npm run dev` reads the same file.
WORKER_COMMANDS: tuple[str, ...] = tuple(
    json.loads(Path(__file__).with_name("worker_commands.json").read_text()).values()
)


@contextmanager
def open_temporary_environment(mail_directory: Path | None) -> Iterator[dict[str, str]]:
    """Yield environment variables for a migrated database, Redis prefix, media and SMTP server."""
    settings = Settings()
    with (
        open_temporary_database(settings.database_url) as database_url,
        open_temporary_key_prefix(settings.redis_url) as key_prefix,
        tempfile.TemporaryDirectory(prefix="sayline-") as directory,
        run_mail_server(mail_directory or Path(directory, "mail")) as smtp_port,
    ):
        migrate_database(Settings(database_url=database_url))
        yield {
            **{name.upper(): limit for name, limit in HIGH_RATE_LIMITS.items()},
            **os.environ,
            "ENVIRONMENT": "development",
            "DATABASE_URL": database_url,
            "REDIS_KEY_PREFIX": key_prefix,
            "MEDIA_DIRECTORY": str(Path(directory, "media")),
            "SMTP_HOST": LOOPBACK_ADDRESS,
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "sayline@example.com",
        }


def stop_child_processes() -> None:
    # Their data is about to be deleted, so a graceful shutdown would only add delay.
    for child in psutil.Process().children():
        kill_process_tree(child)


def run_test_server(
    port: Annotated[int, typer.Option(help="The API's port on the loopback address.")],
    mail_directory: Annotated[Path | None, typer.Option(help="Receives a file per mail.")] = None,
    workers: Annotated[bool, typer.Option(help="Run file jobs and periodic tasks.")] = True,
) -> None:
    """Serve until SIGTERM or SIGINT. The API is ready when GET /ready succeeds."""
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())

    commands = [f"{API_COMMAND} --port {port}", *(WORKER_COMMANDS if workers else ())]
    with open_temporary_environment(mail_directory) as environment:
        try:
            processes = [start_module(command, environment) for command in commands]
            while not stop_requested.wait(POLL_INTERVAL_SECONDS):
                for command, process in zip(commands, processes, strict=True):
                    if process.poll() is not None:
                        sys.exit(f'"{command}" exited with code {process.returncode}.')
        finally:
            stop_child_processes()


def start_module(command: str, environment: Mapping[str, str]) -> subprocess.Popen[bytes]:
    return subprocess.Popen([sys.executable, "-m", *command.split()], env=environment)


if __name__ == "__main__":
    typer.run(run_test_server)
