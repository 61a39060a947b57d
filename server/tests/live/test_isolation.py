"""Live captions do not wait for resources that HTTP requests can exhaust."""

from contextlib import ExitStack

import anyio

from tests.support.fake_transcriber import make_sentence
from tests.support.live import get_texts


def test_captions_start_while_requests_hold_every_database_connection(app, live, settings):
    with ExitStack() as stack:
        for _ in range(2 * settings.database_pool_size):
            stack.enter_context(app.state.session_factory()).connection()

        assert get_texts(live.stream_audio(make_sentence(1))) == ["w1"]


def test_captions_start_while_requests_hold_every_thread(client, live):
    limiter = client.portal.call(anyio.to_thread.current_default_thread_limiter)
    for request_index in range(limiter.total_tokens):
        client.portal.call(limiter.acquire_on_behalf_of, request_index)

    assert get_texts(live.stream_audio(make_sentence(1))) == ["w1"]
