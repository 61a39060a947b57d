import pytest
from sqlalchemy import func, select

from sayline.accounts.password_reset import create_reset_code
from sayline.models import metadata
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
