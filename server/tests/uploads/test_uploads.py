from concurrent.futures import ThreadPoolExecutor

import anyio
import pytest
from fastapi import Request

from dev.processes import find_free_port
from sayline.jobs.queue import JobQueue
from sayline.media import request_body
from sayline.uploads.service import MAX_CHUNK_BYTES, MAX_FILE_BYTES
from tests.support.disk import simulate_full_disk
from tests.support.uploads import FileUpload, declare_file

DATA = bytes(range(100))


@pytest.fixture
def upload(client):
    return FileUpload(client, DATA)


@pytest.fixture
def read_original(worker, account, upload):
    return worker.storage.get_original_path(account.id, upload.id).read_bytes


def get_error(response):
    return response.status_code, response.json()["code"]


def test_chunks_are_joined_and_the_last_one_queues_the_job(upload, worker, read_original):
    assert upload.put_range(0, 40).json()["bytesSent"] == 40
    assert (upload.get_status(), worker.count_jobs()) == ("uploading", 0)

    upload.put_range(40, 100).raise_for_status()

    assert (upload.get_status(), worker.count_jobs()) == ("queued", 1)
    assert read_original() == DATA


def test_a_wrong_offset_returns_409_with_the_offset_to_resume_from(upload):
    upload.put_range(0, 40)

    response = upload.put_range(60, 100)

    assert (response.status_code, response.json()["bytesSent"]) == (409, 40)


def test_parallel_copies_of_a_chunk_are_stored_once(upload, worker, read_original):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: upload.put_range(0, 100), range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert (read_original(), worker.count_jobs()) == (DATA, 1)


def test_parallel_uploads_cannot_pass_the_quota(client, create_account):
    client.headers.update(create_account(storage_quota_bytes=350).headers)

    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda _: declare_file(client, "a.mp3", 100), range(10)))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [413] * 7


def test_a_file_over_the_quota_is_refused_with_the_overage(client, create_account):
    client.headers.update(create_account(storage_quota_bytes=350).headers)

    assert declare_file(client, "a.mp3", 400).json()["overageBytes"] == 50


@pytest.mark.parametrize("name", ["notes.pdf", "mp3", "call.mp3.exe"])
def test_another_file_type_is_refused_with_the_allowed_types(client, name):
    response = declare_file(client, name, 100)

    assert get_error(response) == (415, "unsupported_file_type")
    assert "mp3, m4a, wav, aac, ogg, flac, mp4, mov, webm" in response.json()["message"]


def test_a_file_over_2_gb_is_refused(client):
    assert get_error(declare_file(client, "a.mp4", MAX_FILE_BYTES + 1)) == (413, "file_too_large")


def test_an_empty_file_fails_at_once_with_its_cause(client):
    transcript = declare_file(client, "a.mp3", 0).json()

    assert (transcript["status"], transcript["errorCode"]) == ("failed", "empty_file")


def test_a_chunk_over_8_mib_is_refused(client):
    upload = FileUpload(client, bytes(MAX_CHUNK_BYTES + 1))

    assert get_error(upload.put_range(0, MAX_CHUNK_BYTES + 1)) == (413, "request_too_large")


@pytest.mark.parametrize(
    "content_range",
    ["", "bytes */100", "bytes 9-0/100", "bytes 0-4/100", "bytes 0-9/101", "bytes 95-104/100"],
)
def test_a_content_range_that_does_not_match_is_refused(client, upload, content_range):
    headers = {"Content-Range": content_range}

    response = client.put(upload.upload_path, content=DATA[:10], headers=headers)

    assert get_error(response) == (422, "validation_error")


def test_another_user_cannot_append(upload, create_account):
    upload.headers = create_account().headers

    assert upload.put_range(0, 100).status_code == 404


def test_a_cancelled_upload_accepts_no_more_chunks(client, upload, worker):
    client.delete(upload.path).raise_for_status()

    assert upload.put_range(0, 100).status_code == 404
    assert worker.list_media_files() == []


def test_an_upload_resumes_after_the_disk_was_full(upload, read_original):
    with simulate_full_disk():
        assert get_error(upload.put_range(0, 100)) == (507, "storage_full")

    upload.put_range(0, 100).raise_for_status()

    assert read_original() == DATA


def test_the_last_chunk_is_accepted_while_redis_is_down(app, settings, upload, worker):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    app.state.job_queue = JobQueue(settings.model_copy(update={"redis_url": redis_url}))

    assert upload.put_range(0, 100).status_code == 200
    assert worker.count_jobs() == 1


def test_an_idle_body_times_out(monkeypatch):
    monkeypatch.setattr(request_body, "IDLE_TIMEOUT_SECONDS", 0)
    request = Request({"type": "http"}, receive=anyio.sleep_forever)

    with pytest.raises(request_body.RequestTimeoutError):
        anyio.run(request_body.read_body, request, MAX_CHUNK_BYTES)


def test_an_upload_idle_for_a_day_expires_and_frees_its_storage(client, upload, worker):
    upload.put_range(0, 40)
    active = FileUpload(client, DATA[:10])
    worker.set_idle_time(upload.id, hours=25)

    worker.clean_up_data()

    assert get_error(upload.put_range(40, 100)) == (410, "upload_expired")
    assert client.get("/account").json()["storageUsedBytes"] == len(active.data)
    assert worker.list_media_files() == []
