import errno

import pytest
from fastapi.testclient import TestClient

from sayline.middleware import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.fixture
def settings(settings, tmp_path):
    settings.cors_origins = [PREVIEW_ORIGIN]
    settings.web_directory = tmp_path / "web"
    (settings.web_directory / "assets").mkdir(parents=True)
    (settings.web_directory / "index.html").write_text("<title>Sayline</title>")
    (settings.web_directory / "assets" / "index-abc123.js").write_text("export {};")
    return settings


def open_page(client, path):
    return client.get(path, headers={"Accept": "text/html"})


@pytest.mark.parametrize("path", ["/", "/sign-in", "/library/1234"])
def test_page_urls_serve_the_web_app(anonymous_client, path):
    assert open_page(anonymous_client, path).text == "<title>Sayline</title>"


def test_pages_may_load_only_from_their_own_origin(anonymous_client):
    policy = open_page(anonymous_client, "/").headers["content-security-policy"]

    assert {"default-src 'self'", "frame-ancestors 'none'"} <= set(policy.split("; "))
    assert "unsafe" not in policy


def test_only_hashed_assets_are_cacheable(client):
    assert "immutable" in client.get("/assets/index-abc123.js").headers["cache-control"]
    assert open_page(client, "/").headers["cache-control"] == "no-store"
    assert client.get("/transcripts").headers["cache-control"] == "no-store"


@pytest.mark.parametrize("path", ["/unknown", "/assets/missing.js"])
def test_unknown_path_is_a_json_404(client, path):
    assert client.get(path).json()["code"] == "not_found"


@pytest.mark.parametrize(
    ("origin", "allowed_origin"), [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("http://other.test", None)]
)
def test_only_configured_origins_may_read_responses(client, origin, allowed_origin):
    response = client.get("/account", headers={"Origin": origin})

    assert response.headers.get("access-control-allow-origin") == allowed_origin


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(client, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = client.post(
        "/auth/login", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b'{"vocabulary": ["\\ud800"]}',
        b'{"voice": {"voiceId": null, "speed": NaN, "language": "en"}}',
    ],
)
def test_malformed_json_is_a_validation_error(client, body):
    response = client.patch("/preferences", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "validation_error"


@pytest.mark.parametrize(
    ("error", "status_code", "code"),
    [
        (OSError(errno.ENOSPC, "private detail"), 507, "storage_full"),
        (OSError(errno.EIO, "private detail"), 500, "internal_error"),
        (ValueError("private detail"), 500, "internal_error"),
    ],
)
def test_unexpected_exception_gives_a_code_without_details(app, error, status_code, code):
    @app.get("/failure")
    def raise_error():
        raise error

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert "private detail" not in response.text
