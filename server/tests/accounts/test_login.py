from concurrent.futures import ThreadPoolExecutor

import jwt
import pytest
from sqlalchemy import select, update

from sayline.accounts.models import LoginSession, User
from sayline.database import get_current_time
from tests.support.accounts import PASSWORD, get_account_status, log_in


def register_user(client, email="ada@example.com", password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def test_registration_signs_in_with_the_default_quota(anonymous_client):
    result = register_user(anonymous_client).json()

    assert get_account_status(anonymous_client, result["token"]) == 200
    assert result["user"]["storageQuotaBytes"] == 5_000_000_000


def test_email_is_unique_ignoring_case(anonymous_client, account):
    assert register_user(anonymous_client, account.email.upper()).json()["code"] == "email_taken"


def test_concurrent_registrations_create_one_account(anonymous_client):
    with ThreadPoolExecutor(3) as executor:
        responses = list(executor.map(register_user, [anonymous_client] * 3))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_password_is_stored_as_a_bcrypt_hash(anonymous_client, session_factory):
    register_user(anonymous_client)

    with session_factory() as session:
        assert session.scalar(select(User.password_hash)).startswith("$bcrypt-sha256$")


def test_every_character_of_a_long_password_counts(anonymous_client):
    register_user(anonymous_client, password="é" * 255 + "a")

    assert log_in(anonymous_client, "ada@example.com", "é" * 255 + "a").status_code == 200
    assert log_in(anonymous_client, "ada@example.com", "é" * 255 + "b").status_code == 401


@pytest.mark.parametrize("password", ["secret7", "secret" * 43, "secret\x00secret"])
def test_invalid_password_is_refused_without_being_echoed(anonymous_client, password):
    response = register_user(anonymous_client, password=password)

    assert [field["path"] for field in response.json()["fields"]] == ["body.password"]
    assert "secret" not in response.text


def test_login_ignores_email_case(anonymous_client, account):
    assert log_in(anonymous_client, account.email.upper()).json()["user"]["id"] == str(account.id)


def test_wrong_password_and_unknown_email_get_the_same_response(anonymous_client, account):
    wrong_password = log_in(anonymous_client, account.email, "wrong password")
    unknown_email = log_in(anonymous_client, "unknown@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()
    assert wrong_password.json()["code"] == "invalid_credentials"


def test_logout_revokes_only_its_own_token(client, account):
    other_token = log_in(client, account.email).json()["token"]

    client.post("/auth/logout")

    assert get_account_status(client, account.token) == 401
    assert get_account_status(client, other_token) == 200


def test_expired_login_session_is_refused(client, account, session_factory):
    with session_factory.begin() as session:
        session.execute(update(LoginSession).values(expires_at=get_current_time()))

    assert get_account_status(client, account.token) == 401


def test_token_signed_with_another_key_is_refused(client, account):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    assert get_account_status(client, token) == 401


def test_media_cookie_is_hidden_from_scripts_and_other_sites(anonymous_client, account):
    cookie = log_in(anonymous_client, account.email).headers["set-cookie"]

    assert {"HttpOnly", "SameSite=strict"} <= set(cookie.split("; "))


def test_media_cookie_is_secure_in_production(anonymous_client, account, settings):
    settings.environment = "production"

    assert "Secure" in log_in(anonymous_client, account.email).headers["set-cookie"].split("; ")


def test_media_token_is_not_a_bearer_token(client, account):
    assert get_account_status(client, account.media_token) == 401
