"""A minimal client of the upload routes."""

import uuid


def declare_file(client, name, size_bytes, *, headers=None, **fields):
    file = {"name": name, "sizeBytes": size_bytes, **fields}
    body = {"id": str(uuid.uuid4()), "source": "file", "language": "en", "file": file}
    return client.post("/transcripts", json=body, headers=headers)


class FileUpload:
    def __init__(self, client, data, name="call.wav", *, headers=None, **fields):
        self.client = client
        self.data = data
        self.headers = headers or {}
        response = declare_file(client, name, len(data), headers=headers, **fields)
        transcript = response.raise_for_status().json()
        self.id = transcript["id"]
        self.path = f"/transcripts/{self.id}"
        self.upload_path = f"/uploads/{transcript['upload']['id']}"

    def put_range(self, start, end, client=None):
        headers = self.headers | {"Content-Range": f"bytes {start}-{end - 1}/{len(self.data)}"}
        client = client or self.client
        return client.put(self.upload_path, content=self.data[start:end], headers=headers)

    def get_transcript(self):
        return self.client.get(self.path, headers=self.headers).raise_for_status().json()

    def get_status(self):
        return self.get_transcript()["status"]


def upload_file(client, data, name="call.wav", **options):
    upload = FileUpload(client, data, name, **options)
    upload.put_range(0, len(data)).raise_for_status()
    return upload
