import uuid

import pytest

from sayline.transcripts.models import TranscriptStatus
from sayline.transcripts.segments import add_segments, get_default_label
from tests.support.transcripts import build_save, build_segments


@pytest.fixture
def recording_id(insert_transcript):
    return insert_transcript(build_segments("One", "Two"), status=TranscriptStatus.RECORDING)


def test_speaker_named_while_recording_keeps_the_name(client, recording_id, session_factory):
    client.put(f"/transcripts/{recording_id}/speakers/A", json={"label": "Maya"})
    with session_factory.begin() as session:
        add_segments(session, recording_id, build_segments("", "", "Three")[2:])

    speakers = client.get(f"/transcripts/{recording_id}").json()["speakers"]

    assert speakers == [{"key": "A", "label": "Maya"}]


def test_segment_can_be_bookmarked_while_recording(client, recording_id):
    url = f"/transcripts/{recording_id}"
    segment_id = client.get(url).json()["segments"][1]["id"]

    client.put(f"{url}/segments/{segment_id}/bookmark", json={"isBookmarked": True})

    assert [item["isBookmarked"] for item in client.get(url).json()["segments"]] == [False, True]


def test_rename_after_recording_makes_an_open_draft_conflict(client, insert_transcript):
    url = f"/transcripts/{insert_transcript(build_segments('One'))}"
    draft = build_save(client.get(url).json())

    client.put(f"{url}/speakers/A", json={"label": "Maya"})

    assert client.put(url, json=draft).status_code == 409


def test_repeated_bookmark_increments_the_revision_once(client, insert_transcript):
    url = f"/transcripts/{insert_transcript(build_segments('One'))}"
    original = client.get(url).json()
    segment_id = original["segments"][0]["id"]

    for _ in range(2):
        client.put(f"{url}/segments/{segment_id}/bookmark", json={"isBookmarked": True})

    assert client.get(url).json()["revision"] == original["revision"] + 1


def test_unknown_speaker_is_not_found(client, recording_id):
    response = client.put(f"/transcripts/{recording_id}/speakers/B", json={"label": "Maya"})

    assert response.status_code == 404


def test_unknown_segment_is_not_found(client, recording_id):
    url = f"/transcripts/{recording_id}/segments/{uuid.uuid4()}/bookmark"

    assert client.put(url, json={"isBookmarked": True}).status_code == 404


@pytest.mark.parametrize(("key", "label"), [("Z", "Speaker 26"), ("AA", "Speaker 27")])
def test_default_labels_continue_past_the_alphabet(key, label):
    assert get_default_label(key) == label
