"""Downloads come from a local HTTP server that holds the bundled model's files."""

import functools
import shutil
from dataclasses import replace
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import pytest
from moonshine_voice.download_file import crc32c_file
from typer.testing import CliRunner

from sayline.speech.audio import encode_pcm
from sayline.speech.engine import create_transcriber
from sayline.speech.models.catalogue import ModelFile
from sayline.speech.models.cli import create_models_app
from tests.support.voices import DIALOGUE, synthesize_turn


@pytest.fixture
def served_directory(tmp_path, bundled_directory):
    return shutil.copytree(bundled_directory, tmp_path / "served")


@pytest.fixture
def files(served_directory):
    handler = functools.partial(SimpleHTTPRequestHandler, directory=served_directory)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        base_url = f"http://127.0.0.1:{server.server_port}"
        yield [
            ModelFile(path.name, f"{base_url}/{path.name}", path.stat().st_size, crc32c_file(path))
            for path in sorted(served_directory.iterdir())
        ]
        server.shutdown()


@pytest.fixture
def models_directory(tmp_path):
    return tmp_path / "models"


@pytest.fixture
def run_command(models_directory, files):
    app = create_models_app(lambda: models_directory, lambda spec: files)
    return lambda *arguments: CliRunner().invoke(app, arguments, catch_exceptions=False)


def get_list_row(run_command, name):
    return next(row for row in run_command("list").output.splitlines() if row.startswith(name))


def transcribe_sentence(transcriber, language, tmp_path):
    path = tmp_path / "speech.pcm"
    path.write_bytes(encode_pcm(synthesize_turn(DIALOGUE[2], 0)))
    return " ".join(segment.text for segment in transcriber.transcribe_file(path, language, None))


@pytest.mark.parametrize(
    ("name", "licence"), [("small-streaming-en", "MIT"), ("base-es", "non-commercial")]
)
def test_list_states_the_licence(run_command, name, licence):
    assert licence in get_list_row(run_command, name)


def test_download_shows_the_licence_and_progress(run_command):
    result = run_command("download", "tiny-ko")

    assert result.exit_code == 0
    assert "non-commercial" in result.stdout
    assert "encoder_model.ort: 100%" in result.stderr
    assert "installed" in get_list_row(run_command, "tiny-ko")


def test_running_transcriber_uses_a_downloaded_model(run_command, models_directory, tmp_path):
    transcriber = create_transcriber(models_directory, file_thread_count=1)

    run_command("download", "tiny-ko")

    assert [language.code for language in transcriber.list_languages()] == ["en", "ko"]
    assert "library building" in transcribe_sentence(transcriber, "ko", tmp_path)


def test_second_download_requests_nothing(run_command, served_directory):
    run_command("download", "tiny-ko")
    shutil.rmtree(served_directory)

    assert "already installed" in run_command("download", "tiny-ko").stdout


@pytest.mark.parametrize(
    ("damage_file", "cause"),
    [
        (lambda path: path.unlink(), "404"),
        (lambda path: path.write_bytes(path.read_bytes()[:-1]), "Size mismatch"),
        (lambda path: path.write_bytes(path.read_bytes()[::-1]), "CRC32C mismatch"),
    ],
    ids=["missing", "truncated", "corrupt"],
)
def test_failed_download_names_the_cause_and_leaves_no_files(
    run_command, served_directory, models_directory, damage_file, cause
):
    damage_file(served_directory / "tokenizer.bin")

    result = run_command("download", "tiny-ko")

    assert result.exit_code == 1
    assert cause in result.stderr
    assert list(models_directory.iterdir()) == []


def test_model_that_does_not_load_is_not_installed(run_command, files, models_directory):
    files[0] = replace(files[-1], name=files[0].name)

    result = run_command("download", "tiny-ko")

    assert "Failed to load" in result.stderr
    assert list(models_directory.iterdir()) == []


def test_failed_english_download_leaves_the_bundled_model_working(
    run_command, served_directory, models_directory, tmp_path
):
    (served_directory / "tokenizer.bin").unlink()

    run_command("download", "small-streaming-en")

    transcriber = create_transcriber(models_directory, file_thread_count=1)
    assert "library building" in transcribe_sentence(transcriber, "en", tmp_path)


def test_remove_deletes_the_files(run_command, models_directory):
    run_command("download", "tiny-ko")

    assert run_command("remove", "tiny-ko").exit_code == 0
    assert list(models_directory.iterdir()) == []


@pytest.mark.parametrize(
    ("arguments", "message"),
    [
        (["download", "huge-en"], "Choose from: medium-streaming-en"),
        (["remove", "tiny-en"], "not an optional model"),
        (["remove", "base-es"], "not installed"),
    ],
)
def test_wrong_name_is_an_error(run_command, arguments, message):
    result = run_command(*arguments)

    assert result.exit_code == 1
    assert message in result.stderr
