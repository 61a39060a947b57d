import errno
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.processes import wait_until
from sayline.speech.audio import SAMPLE_RATE
from tests.support.media_files import decode_samples, encode_media
from tests.support.uploads import upload_file

PDF = b"%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n"
PLAYLIST = b"#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nother.mp3\n#EXT-X-ENDLIST\n"


@pytest.fixture
def upload(client):
    return upload_file(client, encode_media("wav"))


def test_a_file_becomes_ready_with_labelled_speakers(upload, worker):
    worker.run_jobs()

    transcript = upload.get_transcript()
    assert (transcript["status"], transcript["durationMs"]) == ("ready", 2000)
    assert [segment["speakerKey"] for segment in transcript["segments"]] == ["A", "B"]
    assert [speaker["label"] for speaker in transcript["speakers"]] == ["Speaker 1", "Speaker 2"]
    assert worker.list_media_files() == ["original", "playback.m4a", "waveform.json"]


@pytest.mark.parametrize(
    ("name", "create_data"),
    [
        ("no-duration.webm", lambda: encode_media("webm", 4, muxer_options={"live": "1"})),
        ("CAPITALS.MP3", lambda: encode_media("mp3", 4)),
        ("mp4-container.aac", lambda: encode_media("m4a", 4)),
        ("truncated.aac", lambda: encode_media("aac", 4)[:-50]),
    ],
)
def test_an_irregular_file_is_captioned_and_seekable(client, worker, name, create_data):
    upload = upload_file(client, create_data(), name)

    worker.run_jobs()

    assert upload.get_transcript()["segments"]
    copy = client.get(f"{upload.path}/media?variant=playback").content
    assert len(decode_samples(copy, seek_seconds=3)) / SAMPLE_RATE == pytest.approx(1, abs=0.25)


@pytest.mark.parametrize(
    ("create_data", "code", "words"),
    [
        (lambda: encode_media("webm", has_audio=False), "no_audio_track", "no sound track"),
        (lambda: PDF, "unsupported_format", "isn't audio or video"),
        (lambda: PLAYLIST, "unsupported_format", "isn't audio or video"),
        (lambda: encode_media("m4a")[:5000], "damaged_file", "damaged or incomplete"),
        (lambda: encode_media("mp4", audio_start_seconds=4 * 3600), "too_long", "4 hours"),
    ],
    ids=["no audio", "pdf", "playlist", "no index", "over 4 hours"],
)
def test_an_unusable_file_fails_with_its_cause(client, worker, create_data, code, words):
    upload = upload_file(client, create_data(), "renamed.mp3")

    worker.run_jobs()

    transcript = upload.get_transcript()
    assert (transcript["status"], transcript["errorCode"]) == ("failed", code)
    assert words in transcript["errorMessage"]
    assert worker.list_media_files() == ["original"]


def test_a_file_without_speech_is_ready_with_no_segments(client, worker):
    upload = upload_file(client, encode_media("wav", amplitude=0))

    worker.run_jobs()

    transcript = upload.get_transcript()
    assert (transcript["status"], transcript["segments"]) == ("ready", [])


def test_the_transcriber_receives_the_speaker_count_and_vocabulary(client, worker, transcriber):
    client.patch("/preferences", json={"vocabulary": ["Siobhan"]}).raise_for_status()
    upload_file(client, encode_media("wav"), expectedSpeakerCount=3)

    worker.run_jobs()

    assert (transcriber.speaker_counts, transcriber.vocabularies) == ([3], [["Siobhan"]])


def test_a_running_job_reports_its_progress(upload, worker, stalled_transcriber):
    with ThreadPoolExecutor() as executor:
        executor.submit(worker.run_jobs)

        wait_until(lambda: upload.get_transcript()["progressPercent"] == 54)
        status = upload.get_status()
        stalled_transcriber.resume()

    assert status == "processing"


def test_a_removed_language_fails_with_its_cause(upload, worker, transcriber):
    transcriber.list_languages = list

    worker.run_jobs()

    assert upload.get_transcript()["errorCode"] == "language_unavailable"


def test_a_file_that_failed_on_a_full_disk_succeeds_on_retry(client, upload, worker, transcriber):
    transcriber.error = OSError(errno.ENOSPC, "No space left on device")
    worker.run_jobs()
    assert upload.get_transcript()["errorCode"] == "storage_full"
    transcriber.error = None

    client.post(f"{upload.path}/retry").raise_for_status()
    worker.run_jobs()

    transcript = upload.get_transcript()
    assert (transcript["status"], transcript["errorMessage"]) == ("ready", None)


def test_a_file_can_be_retried_three_times(client, upload, worker, transcriber):
    transcriber.list_languages = list
    status_codes = []

    for _ in range(4):
        worker.run_jobs()
        status_codes.append(client.post(f"{upload.path}/retry").status_code)

    assert status_codes == [200, 200, 200, 409]


def test_a_repeated_retry_request_counts_once(client, upload, worker, transcriber):
    transcriber.error = RuntimeError("inference failed")
    worker.run_jobs()

    for _ in range(2):
        transcript = client.post(f"{upload.path}/retry").json()

    assert (transcript["remainingRetryCount"], worker.count_jobs()) == (2, 1)
