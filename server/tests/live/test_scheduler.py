import uuid
from contextlib import ExitStack

import anyio
import pytest

from sayline.live import scheduler as scheduler_module
from sayline.live.errors import AtCapacityError
from sayline.live.frames import AudioFrame
from sayline.live.scheduler import MAX_SESSIONS_PER_USER, LiveScheduler, SessionKey
from tests.support.fake_transcriber import make_silence


def test_backfill_waits_for_a_live_session_that_is_behind(monkeypatch):
    monkeypatch.setattr(scheduler_module, "MAX_BACKFILL_WAIT_SECONDS", 60)
    scheduler = LiveScheduler(max_session_count=1)
    events = []

    async def run_both():
        with scheduler.admit_connection(SessionKey(uuid.uuid4(), uuid.uuid4())) as queue:
            await queue.put_frame(AudioFrame(0, make_silence(3)))
            await queue.close()
            async with anyio.create_task_group() as tasks:
                tasks.start_soon(scheduler.run_backfill, lambda: events.append("backfill"))
                while await queue.take_batch() and queue.is_behind:
                    await scheduler.run_live(lambda: events.append("live"))

    anyio.run(run_both)

    assert events == ["live", "live", "backfill"]


def test_a_stalled_live_session_does_not_starve_backfill():
    scheduler = LiveScheduler(max_session_count=1)

    async def run_backfill():
        with scheduler.admit_connection(SessionKey(uuid.uuid4(), uuid.uuid4())) as queue:
            await queue.put_frame(AudioFrame(0, make_silence(3)))
            return await scheduler.run_backfill(lambda: "done")

    assert anyio.run(run_backfill) == "done"


def test_one_user_cannot_take_every_session():
    scheduler = LiveScheduler(max_session_count=MAX_SESSIONS_PER_USER + 1)
    user_id = uuid.uuid4()

    with ExitStack() as connections:

        def connect(user_id):
            connections.enter_context(scheduler.admit_connection(SessionKey(user_id, uuid.uuid4())))

        for _ in range(MAX_SESSIONS_PER_USER):
            connect(user_id)
        with pytest.raises(AtCapacityError, match=str(user_id)):
            connect(user_id)
        connect(uuid.uuid4())
