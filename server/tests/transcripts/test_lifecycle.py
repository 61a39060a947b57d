import uuid

import pytest
from sqlalchemy.dialects.postgresql import Range

from sayline.transcripts.models import Transcript
from tests.support.transcripts import build_segments, build_typed_line
from tests.support.uploads import declare_file


def create_live_transcript(client, **fields):
    body = {"id": str(uuid.uuid4()), "source": "live", "language": "en", **fields}
    return client.post("/transcripts", json=body)


def test_new_account_has_no_transcripts_and_uses_no_storage(client):
    assert client.get("/transcripts").json() == {"items": [], "nextOffset": None}
    assert client.get("/account").json()["storageUsedBytes"] == 0


def test_live_transcript_starts_recording_without_saved_audio(client):
    transcript = create_live_transcript(client).json()

    assert transcript["status"] == "recording"
    assert transcript["saveAudio"] is False
    assert transcript["mediaPath"] is None


def test_save_audio_records_the_consent_time(client, session_factory):
    transcript_id = create_live_transcript(client, saveAudio=True).json()["id"]

    with session_factory() as session:
        assert session.get(Transcript, transcript_id).consented_at is not None


def test_repeated_creation_returns_the_stored_transcript(client):
    first = create_live_transcript(client, title="First").json()

    repeated = create_live_transcript(client, id=first["id"], title="Second", saveAudio=True)

    assert repeated.json() == first


def test_creation_with_another_users_id_is_not_found(client, create_account, insert_transcript):
    transcript_id = insert_transcript()
    client.headers.update(create_account().headers)

    assert create_live_transcript(client, id=str(transcript_id)).status_code == 404


def test_language_without_a_model_is_refused(client):
    assert create_live_transcript(client, language="xx").json()["code"] == "unsupported_language"


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "x" * 121},
        {"title": "   "},
        {"title": "a\x00b"},
        {"source": "file"},
        {"file": {"name": "call.mp3", "sizeBytes": 10}},
    ],
)
def test_invalid_creation_is_refused(client, fields):
    assert create_live_transcript(client, **fields).json()["code"] == "validation_error"


def test_segments_are_indexed_in_time_order(client, insert_transcript):
    first, last = build_segments("first", "last")
    typed_lines = [build_typed_line(f"typed {number}", 1500) for number in range(4)]
    transcript_id = insert_transcript([last, *typed_lines, first])

    segments = client.get(f"/transcripts/{transcript_id}").json()["segments"]

    assert [(segment["index"], segment["text"]) for segment in segments] == list(
        enumerate(["first", "typed 0", "typed 1", "typed 2", "typed 3", "last"])
    )


def test_speakers_get_default_labels(client, insert_transcript):
    segments = [*build_segments("one", "two", speaker_keys="BA"), build_typed_line("three", 9000)]

    transcript = client.get(f"/transcripts/{insert_transcript(segments)}").json()

    assert transcript["speakerCount"] == 3
    assert transcript["speakers"] == [
        {"key": "A", "label": "Speaker 1"},
        {"key": "B", "label": "Speaker 2"},
        {"key": "ME", "label": "Me"},
    ]


def test_uncovered_ranges_complement_the_coverage(client, insert_transcript):
    transcript_id = insert_transcript(covered_ranges=[Range(0, 10), Range(20, 30)], end_sample=50)

    assert client.get(f"/transcripts/{transcript_id}").json()["uncoveredRanges"] == [
        {"startSample": 10, "endSample": 20},
        {"startSample": 30, "endSample": 50},
    ]


def test_deleted_transcript_is_neither_readable_nor_listed(client, insert_transcript):
    transcript_id = insert_transcript()

    client.delete(f"/transcripts/{transcript_id}")

    assert client.get(f"/transcripts/{transcript_id}").status_code == 404
    assert client.get("/transcripts").json()["items"] == []


def test_deletion_frees_quota_immediately(client, insert_transcript):
    insert_transcript(size_bytes=3_000_000_000)
    transcript_id = insert_transcript(size_bytes=1000)

    client.delete(f"/transcripts/{transcript_id}")

    assert client.get("/account").json()["storageUsedBytes"] == 3_000_000_000


def test_file_transcript_is_titled_after_its_file(client):
    assert declare_file(client, "Call 1.2.mp3", 10).json()["title"] == "Call 1.2"
