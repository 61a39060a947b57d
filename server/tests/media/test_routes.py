import pytest

from sayline.accounts.authentication import MEDIA_COOKIE_NAME
from tests.support.fake_transcriber import make_silence, make_words
from tests.support.live import LiveSession
from tests.support.media_files import encode_media
from tests.support.uploads import upload_file


@pytest.fixture
def recording(client):
    recording = LiveSession(client, save_audio=True)
    recording.stream_audio(make_silence(1) + make_words(4000) + make_words(8000))
    recording.finish()
    return recording


def test_the_original_video_is_served_with_its_probed_type(client, worker):
    upload = upload_file(client, encode_media("webm"), "renamed.mp3")
    worker.run_jobs()

    response = client.get(f"{upload.path}/media")

    assert response.content == upload.data
    assert response.headers["Content-Type"] == "video/webm"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


def test_a_range_request_returns_those_bytes(client, recording):
    response = client.get(f"{recording.path}/media", headers={"Range": "bytes=8-11"})

    assert (response.status_code, response.content) == (206, b"WAVE")


def test_head_returns_the_size(client, recording):
    response = client.head(f"{recording.path}/media")

    assert int(response.headers["Content-Length"]) == recording.get_transcript()["sizeBytes"]


def test_the_media_cookie_is_accepted(anonymous_client, account, recording):
    anonymous_client.cookies.set(MEDIA_COOKIE_NAME, account.media_token)

    assert anonymous_client.get(f"{recording.path}/media").status_code == 200


@pytest.mark.parametrize("resource", ["media", "waveform"])
def test_credentials_are_required(anonymous_client, recording, resource):
    assert anonymous_client.get(f"{recording.path}/{resource}").status_code == 401


@pytest.mark.parametrize("resource", ["media", "media?variant=playback", "waveform"])
def test_another_user_gets_404(client, recording, worker, create_account, resource):
    worker.run_jobs()

    response = client.get(f"{recording.path}/{resource}", headers=create_account().headers)

    assert response.status_code == 404


@pytest.mark.parametrize("resource", ["media?variant=playback", "waveform"])
def test_derived_files_are_404_until_the_job_has_run(client, recording, resource):
    assert client.get(f"{recording.path}/{resource}").status_code == 404


def test_a_transcript_without_audio_has_no_media(client, insert_transcript):
    assert client.get(f"/transcripts/{insert_transcript()}/media").status_code == 404


def test_the_waveform_follows_the_audio_level(client, recording, worker):
    worker.run_jobs()

    peaks = client.get(f"{recording.path}/waveform").json()["peaks"]

    assert peaks == [0] * 50 + [0.5] * 15 + [0] * 5 + [1] * 15 + [0] * 5
