import re

import pytest
from pydantic import ValidationError

from sayline.settings import DEVELOPMENT_SECRET_KEY, SERVER_DIRECTORY, Settings

PRODUCTION_VALUES = {
    "environment": "production",
    "secret_key": "k" * 32,
    "smtp_host": "localhost",
    "smtp_sender": "sayline@example.com",
}


def test_complete_production_settings_are_accepted():
    assert Settings(**PRODUCTION_VALUES).is_production


@pytest.mark.parametrize(
    ("changes", "cause"),
    [
        ({"secret_key": DEVELOPMENT_SECRET_KEY}, "SECRET_KEY is required"),
        ({"secret_key": "short"}, "SECRET_KEY must have at least 32"),
        ({"smtp_host": None}, "SMTP_HOST is required"),
        ({"smtp_sender": None}, "SMTP_SENDER is required"),
        ({"log_level": "DEBUG"}, "log_level"),
        ({"rate_limit_login_per_email": "often"}, "rate_limit_login_per_email"),
    ],
)
def test_invalid_settings_are_refused_with_the_cause(changes, cause):
    with pytest.raises(ValidationError, match=cause):
        Settings(**PRODUCTION_VALUES | changes)


def test_cors_origins_are_separated_by_commas(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8081, http://localhost:5173")

    assert Settings().cors_origins == ["http://localhost:8081", "http://localhost:5173"]


def test_every_setting_is_documented():
    page = (SERVER_DIRECTORY.parent / "docs" / "configuration.md").read_text("utf-8")

    assert {name.upper() for name in Settings.model_fields} <= set(re.findall(r"`(\w+)`", page))
