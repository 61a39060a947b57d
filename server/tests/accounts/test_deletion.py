from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, text

from dev.processes import wait_until
from sayline.accounts.password_reset import create_reset_code
from sayline.models import metadata
from sayline.transcripts.queries import get_owned_transcript
from sayline.transcripts.segments import add_segments
from tests.support.accounts import get_account_status, log_in
from tests.support.transcripts import build_segments
from tests.support.uploads import upload_file


@pytest.fixture
def populated_account(client, account, insert_transcript, session_factory, settings):
    """`account` with rows in every table, an uploaded file, and a deleted transcript."""
    insert_transcript(build_segments("Hello", "there", speaker_keys="AB"))
    upload_file(client, b"media")
    client.delete(upload_file(client, b"media").path)
    client.patch("/preferences", json={"vocabulary": ["Sayline"]})
    create_reset_code(session_factory, settings, account.email)
    return account


def list_populated_tables(session_factory):
    with session_factory() as session:
        return {
            name
            for name, table in metadata.tables.items()
            if session.scalar(select(func.count()).select_from(table))
        }


@pytest.mark.usefixtures("populated_account")
def test_deletion_leaves_no_row(client, session_factory):
    user_data_tables = set(metadata.tables) - {"pending_media_deletions"}
    assert list_populated_tables(session_factory) == user_data_tables

    client.delete("/account")

    assert list_populated_tables(session_factory) == set()


@pytest.mark.usefixtures("populated_account")
def test_deletion_leaves_no_file(client, settings):
    assert len(list(settings.media_directory.rglob("original"))) == 2

    client.delete("/account")

    assert list(settings.media_directory.iterdir()) == []


def test_deleted_account_is_signed_out_and_cannot_sign_in(client, account):
    client.delete("/account")

    assert get_account_status(client, account.token) == 401
    assert log_in(client, account.email).status_code == 401


def test_deletion_keeps_other_users_data(client, create_account, settings):
    upload = upload_file(client, b"media")

    client.delete("/account", headers=create_account().headers)

    assert client.get(upload.path).status_code == 200
    assert len(list(settings.media_directory.rglob("original"))) == 1


def is_blocking_another_transaction(session):
    statement = "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    return session.scalar(text(statement)) > 0


def test_deletion_waits_for_a_job_that_is_storing_its_result(
    client, account, insert_transcript, session_factory
):
    transcript_id = insert_transcript()
    with ThreadPoolExecutor() as executor, session_factory.begin() as session:
        transcript = get_owned_transcript(session, account.id, transcript_id, for_update=True)
        deletion = executor.submit(client.delete, "/account")
        wait_until(lambda: is_blocking_another_transaction(session))
        transcript.duration_ms = 1500
        add_segments(session, transcript_id, build_segments("Hello"))

    assert deletion.result().status_code == 204
