"""A minimal client of the live protocol, on top of Starlette's test client."""

import json
import uuid
from contextlib import contextmanager

from sayline.speech.audio import SAMPLE_RATE

FRAME_BYTES = 2 * SAMPLE_RATE // 10


def count_samples(pcm):
    return len(pcm) // 2


def encode_frame(offset, pcm):
    return offset.to_bytes(4, "little") + pcm


def get_texts(segments):
    return [segment["text"] for segment in segments]


def get_ranges(body):
    return [(span["startSample"], span["endSample"]) for span in body["uncoveredRanges"]]


class Connection:
    def __init__(self, websocket):
        self.websocket = websocket
        self.messages = []
        self.close_code = None

    def send_audio(self, pcm, offset=0, frame_bytes=FRAME_BYTES):
        for index in range(0, len(pcm), frame_bytes):
            frame = encode_frame(offset + index // 2, pcm[index : index + frame_bytes])
            self.websocket.send_bytes(frame)

    def receive_message(self):
        """Return the next message, or None when the server closes."""
        event = self.websocket.receive()
        if event["type"] == "websocket.close":
            self.close_code = event["code"]
            return None
        self.messages.append(json.loads(event["text"]))
        return self.messages[-1]

    def wait_for(self, message_type, **fields):
        while message := self.receive_message():
            if message.items() >= {"type": message_type, **fields}.items():
                return message
        raise AssertionError(f"Closed with {self.close_code} before {message_type} {fields}")

    def wait_for_close(self):
        while self.receive_message():
            pass
        return self.close_code

    def stop(self):
        """Send stop and return every final of the connection."""
        self.websocket.send_json({"type": "stop"})
        assert self.wait_for_close() == 1000
        return self.get_messages("final")

    def get_messages(self, message_type):
        return [message for message in self.messages if message["type"] == message_type]


class LiveSession:
    def __init__(self, client, *, save_audio=False, source="live"):
        self.client = client
        self.id = str(uuid.uuid4())
        self.path = f"/transcripts/{self.id}"
        body = {"id": self.id, "source": source, "language": "en", "saveAudio": save_audio}
        client.post("/transcripts", json=body).raise_for_status()

    @contextmanager
    def open_socket(self, client=None, **start_fields):
        token = self.client.headers["Authorization"].removeprefix("Bearer ")
        start = {"type": "start", "token": token, "transcriptId": self.id, **start_fields}
        with (client or self.client).websocket_connect("/live") as websocket:
            websocket.send_json(start)
            yield Connection(websocket)

    @contextmanager
    def connect(self, client=None):
        with self.open_socket(client) as connection:
            connection.ready = connection.wait_for("ready")
            yield connection

    def stream_audio(self, pcm, offset=0):
        """Send `pcm` over a connection of its own, stop, and return the finals."""
        with self.connect() as connection:
            connection.send_audio(pcm, offset)
            return connection.stop()

    def post_backfill(self, pcm, offset=0, *, is_last_chunk=False, **options):
        params = {"sampleOffset": offset, "isLastChunk": is_last_chunk}
        return self.client.post(f"{self.path}/backfill", params=params, content=pcm, **options)

    def backfill(self, pcm, offset=0, *, is_last_chunk=False):
        response = self.post_backfill(pcm, offset, is_last_chunk=is_last_chunk)
        return response.raise_for_status().json()

    def type_line(self, text, start_ms, line_id=None):
        url = f"{self.path}/typed-lines/{line_id or uuid.uuid4()}"
        response = self.client.put(url, json={"text": text, "startMs": start_ms})
        return response.raise_for_status().json()

    def finish(self, title="Meeting", **fields):
        response = self.client.post(f"{self.path}/finish", json={"title": title, **fields})
        return response.raise_for_status().json()

    def get_transcript(self):
        return self.client.get(self.path).raise_for_status().json()

    def get_texts(self):
        return get_texts(self.get_transcript()["segments"])
