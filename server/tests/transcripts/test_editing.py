import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from sayline.transcripts.models import TranscriptStatus
from tests.support.transcripts import build_save, build_segments, build_typed_line


@pytest.fixture
def url(insert_transcript):
    segments = [
        *build_segments("One", "Two", "Three", speaker_keys="AB"),
        build_typed_line("Hi", 6000),
    ]
    return f"/transcripts/{insert_transcript(segments)}"


@pytest.fixture
def transcript(client, url):
    return client.get(url).json()


def test_save_stores_the_edit_and_increments_the_revision(client, url, transcript):
    transcript["segments"][1] |= {"text": "Corrected", "edited": True, "isBookmarked": True}
    transcript["speakers"][0]["label"] = "Host"

    client.put(url, json=build_save(transcript, title="Interview"))

    stored = client.get(url).json()
    assert stored["revision"] == transcript["revision"] + 1
    assert stored["title"] == "Interview"
    assert stored["segments"] == transcript["segments"]
    assert stored["speakers"] == transcript["speakers"]


def test_save_returns_the_stored_transcript(client, url, transcript):
    body = build_save(
        transcript, segments=transcript["segments"][:1], speakers=transcript["speakers"][:1]
    )

    saved = client.put(url, json=body).json()

    assert saved == client.get(url).json()
    assert saved["speakerCount"] == 1


def test_stale_revision_conflicts_and_changes_nothing(client, url, transcript):
    saved = client.put(url, json=build_save(transcript, title="Computer")).json()

    error = client.put(url, json=build_save(transcript, title="Phone")).json()

    assert (error["code"], error["revision"]) == ("revision_conflict", saved["revision"])
    assert client.get(url).json() == saved


def test_repeated_save_is_applied_once(client, url, transcript):
    body = build_save(transcript, title="Interview")
    saved = client.put(url, json=body).json()

    assert client.put(url, json=body).json() == saved


def test_exactly_one_of_ten_concurrent_saves_wins(client, url, transcript):
    def save_text(text):
        segments = [segment | {"text": text} for segment in transcript["segments"]]
        return client.put(url, json=build_save(transcript, title=text, segments=segments))

    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(save_text, "abcdefghij"))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 9
    [winner] = (response.json() for response in responses if response.status_code == 200)
    assert client.get(url).json() == winner
    assert {segment["text"] for segment in winner["segments"]} == {winner["title"]}


@pytest.mark.parametrize(
    ("index", "changes", "cause"),
    [
        (1, {"startMs": 1499}, "segments[1].startMs is before the previous endMs"),
        (1, {"endMs": 1999}, "segments[1].endMs is before its startMs"),
        (1, {"speakerKey": "Z"}, "segments[1].speakerKey is not in speakers"),
        (3, {"endMs": 6001}, "segments[3] is typed"),
        (3, {"speakerKey": "A"}, "segments[3] is typed"),
        (0, {"text": "a\x00b"}, "must not contain NUL"),
    ],
)
def test_invalid_segment_is_refused_with_its_cause(client, url, transcript, index, changes, cause):
    transcript["segments"][index] |= changes

    assert cause in client.put(url, json=build_save(transcript)).json()["message"]


def test_duplicate_segment_id_is_refused(client, url, transcript):
    transcript["segments"][1]["id"] = transcript["segments"][0]["id"]

    assert "duplicate id" in client.put(url, json=build_save(transcript)).json()["message"]


def test_duplicate_speaker_key_is_refused(client, url, transcript):
    body = build_save(transcript, speakers=transcript["speakers"] * 2)

    assert "duplicate key" in client.put(url, json=body).json()["message"]


@pytest.mark.parametrize("status", sorted(set(TranscriptStatus) - {TranscriptStatus.READY}))
def test_only_a_ready_transcript_is_editable(client, insert_transcript, status):
    url = f"/transcripts/{insert_transcript(status=status)}"

    response = client.put(url, json=build_save(client.get(url).json()))

    assert response.json()["code"] == "not_editable"


def test_reused_segment_ids_do_not_affect_their_transcript(
    client, url, transcript, insert_transcript
):
    client.put(
        f"/transcripts/{insert_transcript()}", json=build_save(transcript)
    ).raise_for_status()

    assert client.get(url).json() == transcript


@strategies.composite
def generate_segments(draw):
    """Few IDs, times and texts, so that successive saves share rows and zero-length ties occur."""
    segments, time_ms = [], 0
    for number in draw(strategies.lists(strategies.integers(0, 9), unique=True)):
        start_ms = time_ms + draw(strategies.sampled_from([0, 100]))
        time_ms = start_ms + draw(strategies.sampled_from([0, 100]))
        segments.append(
            {
                "id": str(uuid.UUID(int=number)),
                "speakerKey": "A",
                "startMs": start_ms,
                "endMs": time_ms,
                "text": draw(strategies.sampled_from(["", " same ", "é\n👍"])),
                "origin": "speech",
                "edited": draw(strategies.booleans()),
                "isBookmarked": False,
            }
        )
    return segments


@settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(segments=generate_segments())
def test_any_valid_save_reads_back_unchanged(client, url, segments):
    client.put(url, json=build_save(client.get(url).json(), segments=segments))

    stored = client.get(url).json()["segments"]
    assert len(stored) == len(segments)
    assert all(sent.items() <= read.items() for sent, read in zip(segments, stored, strict=True))
