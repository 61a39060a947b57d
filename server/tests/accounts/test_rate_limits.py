import pytest
from fastapi.testclient import TestClient

from sayline.app import create_app
from sayline.mail import create_mailer
from tests.support.accounts import PASSWORD, log_in

CREDENTIALS = {"email": "ada@example.com", "password": PASSWORD}
TRANSCRIPT_ID = "00000000-0000-4000-8000-000000000001"


@pytest.mark.parametrize(
    ("setting", "method", "path", "body"),
    [
        ("login_per_address", "POST", "/auth/login", CREDENTIALS),
        ("login_per_email", "POST", "/auth/login", CREDENTIALS),
        ("registration_per_address", "POST", "/auth/register", CREDENTIALS),
        ("reset_per_address", "POST", "/auth/password-reset", CREDENTIALS),
        ("reset_per_email", "POST", "/auth/password-reset", CREDENTIALS),
        ("reset_per_address", "POST", "/auth/password-reset/confirm", CREDENTIALS | {"code": "1"}),
        (
            "transcripts_per_user",
            "POST",
            "/transcripts",
            {"id": TRANSCRIPT_ID, "source": "live", "language": "en"},
        ),
        ("exports_per_user", "GET", f"/exports?id={TRANSCRIPT_ID}&fmt=txt", None),
    ],
)
def test_request_past_the_limit_is_refused(client, settings, setting, method, path, body):
    setattr(settings, f"rate_limit_{setting}", "1/hour")

    first, second = (client.request(method, path, json=body) for _ in range(2))

    assert first.status_code != 429
    assert second.status_code == 429


def test_refusal_states_when_to_retry(client, account, settings):
    settings.rate_limit_login_per_email = "1/hour"
    log_in(client, account.email)

    response = log_in(client, account.email)

    assert 1 <= response.json()["retryAfterSeconds"] <= 3601
    assert response.headers["retry-after"] == str(response.json()["retryAfterSeconds"])


def test_limit_on_one_email_does_not_affect_another(client, account, create_account, settings):
    settings.rate_limit_login_per_email = "1/hour"
    log_in(client, account.email)

    assert log_in(client, create_account().email).status_code == 200


def test_api_processes_share_a_limit(client, account, settings, transcriber, synthesizer):
    settings.rate_limit_login_per_email = "1/hour"
    log_in(client, account.email)

    with TestClient(
        create_app(settings, transcriber, synthesizer, create_mailer(settings))
    ) as other:
        assert log_in(other, account.email).status_code == 429
