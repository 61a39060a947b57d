from unittest.mock import patch

from sqlalchemy import select

from sayline.transcripts.models import Segment
from tests.support.fake_transcriber import make_sentence
from tests.support.live import LiveSession


def record_session(client, word):
    recording = LiveSession(client, save_audio=True)
    recording.backfill(make_sentence(word))
    return recording


def test_only_deleted_transcripts_lose_their_text_and_media(client, worker):
    deleted, kept = record_session(client, 1), record_session(client, 2)
    client.delete(deleted.path).raise_for_status()

    worker.clean_up_data()

    with worker.session_factory() as session:
        assert session.scalars(select(Segment.text)).all() == ["w2"]
    assert [path.name for path in worker.storage.root.glob("*/*")] == [kept.id]


def test_a_failed_removal_of_an_accounts_media_is_retried(client, worker):
    record_session(client, 1)
    with patch("shutil.rmtree"):
        client.delete("/account").raise_for_status()
    assert worker.list_media_files() == ["original"]

    worker.clean_up_data()

    assert list(worker.storage.root.iterdir()) == []
