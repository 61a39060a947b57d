from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.processes import wait_until
from sayline.jobs.leases import end_job, lock_leased_job
from sayline.jobs.recovery import release_expired_leases
from tests.support.media_files import encode_media
from tests.support.uploads import upload_file


def complete_next_job(worker):
    lease = worker.claim_job()
    with worker.session_factory.begin() as session:
        job, _ = lock_leased_job(session, lease)
        end_job(session, job, lease.user_id)
    return str(lease.transcript_id)


@pytest.fixture
def running_job(client, worker, stalled_transcriber):
    """An upload whose job is inside the transcriber, and a function that lets it end."""
    upload = upload_file(client, encode_media("wav"))
    with ThreadPoolExecutor() as executor:
        future = executor.submit(worker.runner.run_next_job)
        wait_until(lambda: stalled_transcriber.speaker_counts)

        def finish_job():
            stalled_transcriber.resume()
            future.result()

        yield upload, finish_job
        finish_job()


def test_parallel_workers_claim_one_job_of_each_user(client, worker, create_account):
    for headers in (create_account().headers, create_account().headers):
        for _ in range(3):
            upload_file(client, b"data", headers=headers)

    with ThreadPoolExecutor(6) as executor:
        leases = list(filter(None, executor.map(lambda _: worker.claim_job(), range(6))))

    assert len(leases) == len({lease.user_id for lease in leases}) == 2


def test_users_take_turns(client, worker, create_account):
    first, second, third = (upload_file(client, b"data").id for _ in range(3))
    other_users = upload_file(client, b"data", headers=create_account().headers).id

    assert [complete_next_job(worker) for _ in range(4)] == [first, other_users, second, third]


def test_a_current_lease_is_not_released(client, worker):
    upload = upload_file(client, b"data")
    worker.claim_job()

    with worker.session_factory() as session:
        release_expired_leases(session, worker.storage)

    assert upload.get_status() == "processing"


def test_a_job_fails_after_three_crashes(client, worker):
    upload = upload_file(client, b"data")
    statuses = []

    for _ in range(3):
        worker.claim_job()
        worker.expire_leases()
        statuses.append(upload.get_status())

    assert statuses == ["queued", "queued", "failed"]
    assert upload.get_transcript()["remainingRetryCount"] == 3


def test_a_worker_that_lost_its_lease_publishes_nothing(running_job, worker):
    upload, finish_job = running_job
    worker.expire_leases()

    finish_job()

    transcript = upload.get_transcript()
    assert (transcript["status"], transcript["segments"]) == ("queued", [])


def test_a_running_job_cannot_recreate_a_deleted_accounts_media(client, running_job, worker):
    _, finish_job = running_job
    client.delete("/account").raise_for_status()

    finish_job()

    assert list(worker.storage.root.iterdir()) == []


def test_a_deleted_transcripts_job_is_not_claimed(client, worker):
    client.delete(upload_file(client, b"data").path).raise_for_status()

    assert worker.claim_job() is None
