import re

import pytest
from sqlalchemy import update

from dev.mail_server import run_mail_server
from dev.processes import LOOPBACK_ADDRESS, find_free_port
from sayline.accounts.models import PasswordReset
from sayline.accounts.password_reset import MAX_FAILED_ATTEMPT_COUNT
from sayline.database import get_current_time
from sayline.mail import create_mailer
from tests.support.accounts import get_account_status, log_in

NEW_PASSWORD = "a new password"


@pytest.fixture
def mail_directory(tmp_path):
    return tmp_path / "mail"


@pytest.fixture
def settings(settings, mail_directory):
    with run_mail_server(mail_directory) as port:
        settings.smtp_host = LOOPBACK_ADDRESS
        settings.smtp_port = port
        settings.smtp_security = "none"
        settings.smtp_username = "sayline"
        settings.smtp_sender = "sayline@example.com"
        yield settings


@pytest.fixture
def request_code(client, account, mail_directory):
    def request_code():
        request_reset(client, account.email)
        return extract_code(max(mail_directory.iterdir()).read_text())

    return request_code


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def extract_code(mail):
    return re.search(r"^\d{8}$", mail, re.MULTILINE).group()


def confirm_reset(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def test_mail_goes_to_the_accounts_address(client, account, mail_directory):
    request_reset(client, account.email)

    [mail] = mail_directory.iterdir()
    assert mail.read_text().startswith(f"To: {account.email}\n")


def test_mailed_code_replaces_the_password(client, account, request_code):
    confirm_reset(client, account.email, request_code())

    assert log_in(client, account.email, NEW_PASSWORD).status_code == 200
    assert log_in(client, account.email).status_code == 401


def test_reset_signs_in_and_ends_other_login_sessions(client, account, request_code):
    token = confirm_reset(client, account.email, request_code()).json()["token"]

    assert get_account_status(client, token) == 200
    assert get_account_status(client, account.token) == 401


def test_unknown_email_gets_the_same_response_and_no_mail(client, mail_directory):
    assert request_reset(client, "unknown@example.com").status_code == 204
    assert list(mail_directory.iterdir()) == []


def test_smtp_failure_does_not_reveal_the_account(app, client, account, settings):
    settings.smtp_port = find_free_port()
    app.state.mailer = create_mailer(settings)

    assert request_reset(client, account.email).status_code == 204


def test_code_works_once(client, account, request_code):
    code = request_code()
    confirm_reset(client, account.email, code)

    assert confirm_reset(client, account.email, code).json()["code"] == "invalid_reset_code"


def test_expired_code_is_refused(client, account, request_code, session_factory):
    code = request_code()
    with session_factory.begin() as session:
        session.execute(update(PasswordReset).values(expires_at=get_current_time()))

    assert confirm_reset(client, account.email, code).json()["code"] == "invalid_reset_code"


def test_new_code_invalidates_the_previous_one(client, account, request_code):
    previous_code = request_code()
    request_code()

    assert confirm_reset(client, account.email, previous_code).status_code == 400


def test_code_does_not_work_for_another_account(client, create_account, request_code):
    code = request_code()

    assert confirm_reset(client, create_account().email, code).status_code == 400


def test_wrong_attempts_invalidate_the_code(client, account, request_code):
    code = request_code()
    for _ in range(MAX_FAILED_ATTEMPT_COUNT):
        confirm_reset(client, account.email, "wrong")

    assert confirm_reset(client, account.email, code).status_code == 400


def test_development_prints_the_mail_without_an_smtp_host(app, client, account, settings, capsys):
    settings.smtp_host = None
    app.state.mailer = create_mailer(settings)

    request_reset(client, account.email)

    code = extract_code(capsys.readouterr().out)
    assert confirm_reset(client, account.email, code).status_code == 200
