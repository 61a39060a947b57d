"""Under any mix of faults, a client that follows the protocol ends with every word once."""

import random
from contextlib import ExitStack
from itertools import pairwise

import pytest
from fastapi.testclient import TestClient

from sayline.app import create_app
from sayline.live.frames import AudioFrame
from sayline.mail import create_mailer
from tests.support.fake_transcriber import make_sentence, make_silence
from tests.support.live import LiveSession, count_samples, get_ranges

SENTENCE_COUNT = 12
CHUNK_SAMPLES = 6 * 16_000


class FaultyClient:
    def __init__(self, seed, live, restart_server):
        self.random = random.Random(seed)
        self.live = live
        self.restart_server = restart_server
        self.acknowledged = []
        self.sent_chunks = []
        self.words = []
        self.pause_offsets = [0]
        pcm = b""
        for _ in range(SENTENCE_COUNT):
            numbers = range(len(self.words) + 1, len(self.words) + self.random.randint(2, 6))
            self.words += [f"w{number}" for number in numbers]
            pcm += make_sentence(*numbers) + make_silence(self.random.random())
            self.pause_offsets.append(count_samples(pcm))
        self.audio = AudioFrame(0, pcm)

    def stream_until_dropped(self):
        """Stream from any pause, repeat some frames, and drop at any sample."""
        start = self.random.choice(self.pause_offsets[:-1])
        span = range(start, start + self.random.randint(1, 2 * CHUNK_SAMPLES))
        with self.live.connect() as connection:
            for frame in self.audio.crop(span).split(self.random.randint(800, 8000)):
                for _ in range(self.random.choice([1, 1, 2])):
                    connection.send_audio(frame.pcm, frame.start_sample)
            if self.random.random() < 0.5:
                self.backfill_random_range()
            # A malformed frame ends the connection like a drop, but the finals can be read.
            if self.random.random() < 0.7:
                connection.websocket.send_bytes(b"")
                connection.wait_for_close()
        self.acknowledged += connection.get_messages("final")

    def get_missing_ranges(self):
        transcript = self.live.get_transcript()
        ranges = get_ranges(transcript)
        tail_start = transcript["endSample"]
        if ranges and ranges[-1][1] == tail_start:
            tail_start = ranges.pop()[0]
        ranges.append((tail_start, self.audio.end_sample))
        return [range(start, end) for start, end in ranges if start < end]

    def backfill_random_range(self):
        if missing := self.get_missing_ranges():
            span = self.random.choice(missing)
            chunk = self.audio.crop(span[:CHUNK_SAMPLES])
            self.sent_chunks.append((chunk, chunk.end_sample == span.stop))
            self.send_chunk(*self.sent_chunks[-1])

    def repeat_old_chunk(self):
        if self.sent_chunks:
            self.send_chunk(*self.random.choice(self.sent_chunks))

    def send_chunk(self, chunk, is_last_chunk):
        result = self.live.backfill(chunk.pcm, chunk.start_sample, is_last_chunk=is_last_chunk)
        self.acknowledged += result["segments"]

    def run(self):
        actions = [
            self.stream_until_dropped,
            self.backfill_random_range,
            self.repeat_old_chunk,
            self.restart_server,
        ]
        for action in self.random.choices(actions, weights=[5, 2, 2, 1], k=10):
            action()
        while self.get_missing_ranges():
            self.backfill_random_range()
        return self.live.finish(endSample=self.audio.end_sample)


@pytest.mark.parametrize("seed", range(10))
def test_no_segment_is_lost_repeated_or_overlapping(
    seed, client, settings, transcriber, synthesizer
):
    live = LiveSession(client, save_audio=True)
    with ExitStack() as servers:

        def restart_server():
            app = create_app(settings, transcriber, synthesizer, create_mailer(settings))
            live.client = servers.enter_context(TestClient(app, headers=client.headers))

        faulty_client = FaultyClient(seed, live, restart_server)
        segments = faulty_client.run()["segments"]

    assert " ".join(segment["text"] for segment in segments).split() == faulty_client.words
    assert all(first["endMs"] <= second["startMs"] for first, second in pairwise(segments))
    assert {item["id"] for item in faulty_client.acknowledged} <= {item["id"] for item in segments}
    assert client.get(f"{live.path}/media").content.endswith(faulty_client.audio.pcm)
