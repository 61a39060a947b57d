import errno
import io
import wave
from unittest.mock import patch

import pytest
from redis import Redis

from sayline.speech.audio import SAMPLE_RATE
from tests.support.disk import simulate_full_disk
from tests.support.fake_transcriber import make_sentence, make_silence
from tests.support.live import LiveSession, count_samples, get_texts
from tests.support.media_files import decode_samples


@pytest.fixture
def recording(client):
    return LiveSession(client, save_audio=True)


def download_pcm(session):
    response = session.client.get(f"{session.path}/media").raise_for_status()
    with wave.open(io.BytesIO(response.content)) as file:
        assert (file.getframerate(), file.getnchannels()) == (SAMPLE_RATE, 1)
        return file.readframes(file.getnframes())


def test_without_save_audio_no_audio_reaches_the_disk_or_redis(live, settings):
    live.stream_audio(make_sentence(1))
    live.backfill(make_sentence(2), offset=10 * SAMPLE_RATE)

    transcript = live.finish()

    assert (transcript["mediaPath"], transcript["sizeBytes"]) == (None, 0)
    assert not settings.media_directory.exists()
    with Redis.from_url(settings.redis_url) as redis:
        keys = list(redis.scan_iter(f"{settings.redis_key_prefix}*", count=1000))
        assert sum(len(redis.dump(key)) for key in keys) < 100


def test_live_and_backfill_audio_is_saved_at_its_offset(recording):
    first, second, gap = make_sentence(1), make_sentence(2), make_silence(3)
    recording.stream_audio(second, offset=count_samples(first + gap))

    recording.backfill(first)

    assert download_pcm(recording) == first + gap + second


def test_saved_audio_counts_against_the_quota(client, recording):
    recording.stream_audio(make_sentence(1))

    file_size = len(client.get(f"{recording.path}/media").content)
    assert client.get("/account").json()["storageUsedBytes"] == file_size


def test_at_the_quota_saving_stops_and_captions_continue(client, create_account):
    saved = make_sentence(1)
    client.headers.update(create_account(storage_quota_bytes=len(saved) + 100).headers)
    recording = LiveSession(client, save_audio=True)
    recording.stream_audio(saved)

    with recording.connect() as connection:
        connection.send_audio(make_sentence(2), offset=count_samples(saved))
        assert get_texts(connection.stop()) == ["w2"]

    assert connection.get_messages("progress")[-1]["isSavingAudio"] is False
    assert download_pcm(recording) == saved


def test_on_a_full_disk_saving_stops_and_captions_continue(recording):
    with simulate_full_disk(), recording.connect() as connection:
        connection.send_audio(make_sentence(1))
        assert get_texts(connection.stop()) == ["w1"]

    assert connection.get_messages("progress")[-1]["isSavingAudio"] is False


def test_finish_queues_the_playback_copy(recording, worker):
    recording.stream_audio(make_sentence(1))
    recording.finish()

    worker.run_jobs()

    transcript = recording.get_transcript()
    assert (transcript["status"], transcript["hasPlaybackCopy"]) == ("ready", True)


def test_late_backfill_rebuilds_the_playback_copy(client, recording, worker):
    recording.stream_audio(make_sentence(1))
    recording.finish()
    worker.run_jobs()

    recording.backfill(make_sentence(2), offset=8 * SAMPLE_RATE)
    worker.run_jobs()

    copy = client.get(f"{recording.path}/media?variant=playback").content
    assert len(decode_samples(copy)) / SAMPLE_RATE == pytest.approx(10, abs=0.1)


def test_a_playback_copy_that_failed_is_retried_after_an_hour(recording, worker):
    recording.stream_audio(make_sentence(1))
    recording.finish()
    with patch("av.open", side_effect=OSError(errno.ENOSPC, "No space left on device")):
        worker.run_jobs()
    assert recording.get_transcript()["hasPlaybackCopy"] is False
    worker.set_idle_time(recording.id, hours=2)

    worker.clean_up_data()
    worker.run_jobs()

    assert recording.get_transcript()["hasPlaybackCopy"] is True
