"""Login sessions, their tokens, and the dependencies that authenticate a request."""

import uuid
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Annotated

import jwt
from fastapi import Depends
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import delete
from sqlalchemy.orm import Session

from sayline.accounts import schemas
from sayline.accounts.models import LoginSession
from sayline.accounts.quota import load_account
from sayline.database import get_current_time
from sayline.dependencies import SessionFactoryDep, SettingsDep
from sayline.errors import UnauthorizedError
from sayline.settings import Settings

LOGIN_SESSION_LIFETIME = timedelta(days=365)
MEDIA_COOKIE_NAME = "sayline_media"
JWT_ALGORITHM = "HS256"


class TokenAudience(StrEnum):
    API = "api"
    MEDIA = "media"


@dataclass(frozen=True)
class Login:
    user: schemas.User
    api_token: str
    media_token: str


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def create_login_session(session: Session, settings: Settings, user_id: uuid.UUID) -> Login:
    now = get_current_time()
    session.execute(
        delete(LoginSession).where(LoginSession.user_id == user_id, LoginSession.expires_at <= now)
    )
    login_session = LoginSession(user_id=user_id, expires_at=now + LOGIN_SESSION_LIFETIME)
    session.add(login_session)
    session.flush()

    def encode_token(audience: TokenAudience) -> str:
        claims = {"sid": str(login_session.id), "aud": audience}
        return jwt.encode(claims, load_signing_key(settings), JWT_ALGORITHM)

    user = load_account(session, user_id)
    return Login(user, encode_token(TokenAudience.API), encode_token(TokenAudience.MEDIA))


def authenticate_token(
    session: Session, settings: Settings, token: str, audience: TokenAudience = TokenAudience.API
) -> LoginSession:
    """Return the login session of `token`, or raise `UnauthorizedError`."""
    try:
        claims = jwt.decode(token, load_signing_key(settings), [JWT_ALGORITHM], audience=audience)
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        raise UnauthorizedError("The token is invalid.") from None
    login_session = session.get(LoginSession, uuid.UUID(claims["sid"]))
    if login_session is None or login_session.expires_at <= get_current_time():
        raise UnauthorizedError("The login session is revoked or expired.")
    return login_session


BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]
MediaCookie = Annotated[str | None, Depends(APIKeyCookie(name=MEDIA_COOKIE_NAME, auto_error=False))]


def get_current_login_session(
    credentials: BearerCredentials, session_factory: SessionFactoryDep, settings: SettingsDep
) -> LoginSession:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a bearer token.")
    with session_factory() as session:
        return authenticate_token(session, settings, credentials.credentials)


CurrentLoginSession = Annotated[LoginSession, Depends(get_current_login_session)]


async def get_current_user_id(login_session: CurrentLoginSession) -> uuid.UUID:
    return login_session.user_id


def get_media_user_id(
    credentials: BearerCredentials,
    cookie: MediaCookie,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
) -> uuid.UUID:
    if credentials is not None or cookie is None:
        return get_current_login_session(credentials, session_factory, settings).user_id
    with session_factory() as session:
        return authenticate_token(session, settings, cookie, TokenAudience.MEDIA).user_id


CurrentUserId = Annotated[uuid.UUID, Depends(get_current_user_id)]

MediaUserId = Annotated[uuid.UUID, Depends(get_media_user_id)]
"""Also accepts the media cookie, since browser media elements send no Authorization header."""
