"""Calls every operation in the OpenAPI document, so that a new route cannot be missed."""

import uuid

import pytest

from sayline.accounts.authentication import MEDIA_COOKIE_NAME
from sayline.openapi import create_openapi_document
from sayline.router import create_router
from tests.support.live import LiveSession
from tests.support.media_files import encode_media
from tests.support.transcripts import build_save
from tests.support.uploads import FileUpload, upload_file

PUBLIC_OPERATION_IDS = {
    "registerUser",
    "logIn",
    "requestPasswordReset",
    "confirmPasswordReset",
    "getHealth",
    "getReadiness",
}
OPERATIONS = {
    operation["operationId"]: (method, path, operation.get("parameters", []))
    for path, operations in create_openapi_document(create_router())["paths"].items()
    for method, operation in operations.items()
}
PRIVATE_OPERATION_IDS = sorted(OPERATIONS.keys() - PUBLIC_OPERATION_IDS)
RESOURCE_OPERATION_IDS = [
    operation_id
    for operation_id, (_, _, parameters) in OPERATIONS.items()
    if any(
        parameter["schema"].get("items", parameter["schema"]).get("format") == "uuid"
        for parameter in parameters
    )
]


@pytest.fixture
def build_request(client, worker):
    """Returns the arguments of a request that is valid for `account`, the resources' owner."""

    def build_request(operation_id):
        method, path, _ = OPERATIONS[operation_id]
        upload = upload_file(client, encode_media("wav"))
        worker.run_jobs()
        transcript = upload.get_transcript()
        path_values = {
            "id": upload.id,
            "key": "A",
            "segmentId": transcript["segments"][0]["id"],
            "lineId": uuid.uuid4(),
        }
        if operation_id in {"backfillTranscript", "saveTypedLine", "finishTranscript"}:
            path_values["id"] = LiveSession(client).id
        if operation_id == "uploadChunk":
            path = FileUpload(client, b"0").upload_path
        if operation_id == "retryTranscript":
            path_values["id"] = upload_file(client, b"not audio").id
            worker.run_jobs()
        arguments = {
            "backfillTranscript": {"params": {"sampleOffset": 0}, "content": bytes(3200)},
            "exportTranscript": {"params": {"fmt": "txt"}},
            "exportTranscripts": {"params": {"fmt": "txt", "id": upload.id}},
            "finishTranscript": {"json": {"title": "Changed"}},
            "renameSpeaker": {"json": {"label": "Changed"}},
            "saveTranscript": {"json": build_save(transcript, title="Changed")},
            "saveTypedLine": {"json": {"text": "Changed", "startMs": 0}},
            "setBookmark": {"json": {"isBookmarked": True}},
            "uploadChunk": {"content": b"0", "headers": {"Content-Range": "bytes 0-0/1"}},
        }
        url = path.format_map(path_values)
        return {"method": method, "url": url, **arguments.get(operation_id, {})}

    return build_request


def call_operation(client, operation_id):
    """Authentication comes before validation, so placeholder values are enough."""
    method, path, parameters = OPERATIONS[operation_id]
    return client.request(
        method, path.format_map({item["name"]: uuid.uuid4() for item in parameters})
    )


@pytest.mark.parametrize("operation_id", RESOURCE_OPERATION_IDS)
def test_another_users_id_is_not_found(
    client, account, create_account, build_request, operation_id
):
    request = build_request(operation_id)
    original_list = client.get("/transcripts").json()

    client.headers.update(create_account().headers)
    assert client.request(**request).status_code == 404

    client.headers.update(account.headers)
    assert client.get("/transcripts").json() == original_list
    assert client.request(**request).is_success


@pytest.mark.parametrize("operation_id", PRIVATE_OPERATION_IDS)
def test_revoked_token_is_refused(client, operation_id):
    client.post("/auth/logout").raise_for_status()

    assert call_operation(client, operation_id).json()["code"] == "unauthorized"


def test_missing_token_is_refused(anonymous_client):
    status_codes = {
        name: call_operation(anonymous_client, name).status_code for name in PRIVATE_OPERATION_IDS
    }

    assert status_codes == dict.fromkeys(PRIVATE_OPERATION_IDS, 401)


def test_media_cookie_authenticates_only_the_media_route(anonymous_client, account):
    anonymous_client.cookies[MEDIA_COOKIE_NAME] = account.media_token

    accepted = [
        name
        for name in PRIVATE_OPERATION_IDS
        if call_operation(anonymous_client, name).status_code != 401
    ]

    assert accepted == ["getMedia"]


def test_logout_revokes_the_media_cookie(client, anonymous_client, account):
    client.post("/auth/logout").raise_for_status()
    anonymous_client.cookies[MEDIA_COOKIE_NAME] = account.media_token

    assert call_operation(anonymous_client, "getMedia").status_code == 401
