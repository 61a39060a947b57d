"""Shared fixtures. Override `settings`, `transcriber` or `synthesizer` to change the app."""

import functools

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from dev.databases import open_temporary_database, open_temporary_key_prefix
from dev.test_server import HIGH_RATE_LIMITS
from dev.tone_synthesizer import ToneSynthesizer
from sayline.accounts.models import User
from sayline.app import create_app
from sayline.database import create_database_engine, create_session_factory
from sayline.mail import create_mailer
from sayline.media.models import PendingMediaDeletion
from sayline.migration import migrate_database
from sayline.settings import Settings
from tests.support import accounts, transcripts
from tests.support.fake_transcriber import FakeTranscriber
from tests.support.jobs import InProcessWorker


@pytest.fixture(scope="session")
def database_url():
    """A migrated throwaway database; each pytest-xdist worker has its own."""
    with open_temporary_database(Settings().database_url) as url:
        migrate_database(Settings(database_url=url))
        yield url


@pytest.fixture(scope="session")
def database_engine(database_url):
    engine = create_database_engine(Settings(database_url=database_url))
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(database_engine):
    """Sessions on a database without rows."""
    with database_engine.begin() as connection:
        connection.execute(delete(User))
        connection.execute(delete(PendingMediaDeletion))
    return create_session_factory(database_engine)


@pytest.fixture
def settings(database_url, session_factory, tmp_path):
    """Default settings with high rate limits. A test can assign to them before it uses `app`."""
    redis_url = Settings().redis_url
    with open_temporary_key_prefix(redis_url) as key_prefix:
        # model_construct reads neither the environment nor the developer's .env file.
        yield Settings.model_construct(
            database_url=database_url,
            redis_url=redis_url,
            redis_key_prefix=key_prefix,
            media_directory=tmp_path / "media",
            models_directory=tmp_path / "models",
            **HIGH_RATE_LIMITS,
        )


@pytest.fixture
def transcriber():
    return FakeTranscriber()


@pytest.fixture
def synthesizer():
    return ToneSynthesizer()


@pytest.fixture
def app(settings, transcriber, synthesizer):
    return create_app(settings, transcriber, synthesizer, create_mailer(settings))


@pytest.fixture
def create_account(session_factory, settings):
    return functools.partial(accounts.create_account, session_factory, settings)


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def anonymous_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def client(app, account):
    """Signed in as `account`. Pass `headers=other_account.headers` to act as another user."""
    with TestClient(app, headers=account.headers) as client:
        yield client


@pytest.fixture
def insert_transcript(session_factory, account):
    """Inserts a ready transcript of `account`: `insert_transcript(segments, **columns)`."""
    return functools.partial(transcripts.insert_transcript, session_factory, account.id)


@pytest.fixture
def worker(settings, session_factory, transcriber):
    return InProcessWorker(settings, session_factory, transcriber)


@pytest.fixture
def stalled_transcriber(transcriber):
    transcriber.stall()
    yield transcriber
    transcriber.resume()
