"""Signed-in users, created without the cost of hashing a password."""

import uuid
from dataclasses import dataclass

from passlib.hash import bcrypt_sha256

from sayline.accounts.authentication import create_login_session
from sayline.accounts.models import User

PASSWORD = "correct horse battery"
PASSWORD_HASH = bcrypt_sha256.using(rounds=4).hash(PASSWORD)


@dataclass(frozen=True)
class Account:
    id: uuid.UUID
    email: str
    token: str
    media_token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def create_account(session_factory, settings, *, storage_quota_bytes=None):
    with session_factory.begin() as session:
        user = User(
            email=f"{uuid.uuid4().hex}@example.com",
            password_hash=PASSWORD_HASH,
            storage_quota_bytes=storage_quota_bytes or settings.storage_quota_bytes,
        )
        session.add(user)
        session.flush()
        login = create_login_session(session, settings, user.id)
    return Account(user.id, user.email, login.api_token, login.media_token)


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def get_account_status(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code
