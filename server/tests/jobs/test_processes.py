"""Faults and scale-out with real Celery, uvicorn and Redis processes."""

import json
import os

import httpx
import pytest
from redis import Redis
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.processes import kill_process_tree, wait_until
from tests.support.fake_transcriber import make_sentence
from tests.support.live import LiveSession, encode_frame
from tests.support.media_files import encode_media
from tests.support.processes import ServerProcesses, get_stall_path
from tests.support.uploads import FileUpload, upload_file


@pytest.fixture
def processes(settings):
    processes = ServerProcesses(settings)
    yield processes
    processes.kill_all()


@pytest.fixture
def own_redis(processes):
    processes.start_redis()
    with Redis.from_url(processes.settings.redis_url) as redis:
        yield redis


@pytest.fixture
def stall_path(settings):
    path = get_stall_path(settings)
    path.touch()
    return path


def wait_until_transcribing(upload):
    wait_until(lambda: (upload.get_transcript()["progressPercent"] or 0) > 50)


def wait_for_segment_count(upload):
    wait_until(lambda: upload.get_status() == "ready")
    return len(upload.get_transcript()["segments"])


def test_a_killed_workers_job_ends_with_one_result(processes, client, worker, stall_path):
    upload = upload_file(client, encode_media("wav"))
    first_worker = processes.start_job_worker()
    wait_until_transcribing(upload)

    kill_process_tree(first_worker)
    stall_path.unlink()
    processes.start_job_worker()
    worker.expire_leases()

    assert wait_for_segment_count(upload) == 2
    wait_until(lambda: worker.list_media_files() == ["original", "playback.m4a", "waveform.json"])


def test_running_and_waiting_jobs_survive_an_emptied_redis(
    processes, own_redis, client, create_account, stall_path
):
    running = upload_file(client, encode_media("wav"))
    processes.start_job_worker()
    wait_until_transcribing(running)
    waiting = upload_file(client, encode_media("wav"), headers=create_account().headers)

    own_redis.flushall()
    stall_path.unlink()

    assert [wait_for_segment_count(upload) for upload in (running, waiting)] == [2, 2]


def test_the_periodic_task_replaces_a_lost_message(processes, own_redis, client):
    upload = upload_file(client, encode_media("wav"))
    own_redis.flushall()

    processes.start_job_worker()
    processes.start_maintenance_worker()

    assert wait_for_segment_count(upload) == 2


def test_deletion_cancels_a_running_job_and_leaves_nothing(processes, client, worker, stall_path):
    upload = upload_file(client, encode_media("wav"))
    processes.start_job_worker()
    wait_until_transcribing(upload)

    client.delete(upload.path).raise_for_status()

    wait_until(lambda: worker.list_media_files() == ["original"])
    worker.clean_up_data()
    assert (worker.list_media_files(), worker.count_jobs()) == ([], 0)


def test_two_workers_run_two_users_at_once_at_low_priority(
    processes, client, create_account, stall_path
):
    first, second = (upload_file(client, encode_media("wav")) for _ in range(2))
    other_users = upload_file(client, encode_media("wav"), headers=create_account().headers)

    workers = [processes.start_job_worker() for _ in range(2)]
    wait_until_transcribing(first)
    wait_until_transcribing(other_users)

    assert second.get_status() == "queued"
    nicenesses = [child.nice() for worker in workers for child in worker.children()]
    assert min(nicenesses) >= min(os.nice(0) + 10, 19)
    stall_path.unlink()
    assert [wait_for_segment_count(upload) for upload in (first, second, other_users)] == [2, 2, 2]


def test_two_api_processes_share_uploads_and_live_sessions(processes, account):
    addresses = [processes.start_api() for _ in range(2)]
    first, second = (
        httpx.Client(base_url=f"http://{address}", headers=account.headers, timeout=60)
        for address in addresses
    )
    upload = FileUpload(first, b"0123456789")
    upload.put_range(0, 5).raise_for_status()
    upload.put_range(5, 10, second).raise_for_status()
    live = LiveSession(first)
    start = json.dumps({"type": "start", "token": account.token, "transcriptId": live.id})

    with connect(f"ws://{addresses[0]}/live") as old:
        old.send(start)
        old.recv()
        with connect(f"ws://{addresses[1]}/live") as new:
            for message in (start, encode_frame(0, make_sentence(1)), '{"type": "stop"}'):
                new.send(message)
            list(new)
        with pytest.raises(ConnectionClosed, match="4409"):
            list(old)

    assert (upload.get_status(), live.get_texts()) == ("queued", ["w1"])
