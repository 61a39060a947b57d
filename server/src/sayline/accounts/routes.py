from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Request, Response
from sqlalchemy import delete

from sayline.accounts import models, password_reset, schemas, service
from sayline.accounts.authentication import (
    LOGIN_SESSION_LIFETIME,
    MEDIA_COOKIE_NAME,
    CurrentLoginSession,
    CurrentUserId,
    Login,
)
from sayline.accounts.quota import load_account
from sayline.dependencies import (
    DatabaseSession,
    MailerDep,
    RateLimiterDep,
    SessionFactoryDep,
    SettingsDep,
)
from sayline.media.dependencies import MediaStorageDep
from sayline.settings import Settings

MEDIA_COOKIE_PATH = "/transcripts"

router = APIRouter(tags=["accounts"])


async def get_client_address(request: Request) -> str | None:
    return request.client.host if request.client else None


ClientAddress = Annotated[str | None, Depends(get_client_address)]


@router.post("/auth/register", status_code=201)
def register_user(
    body: schemas.RegisterRequest,
    response: Response,
    address: ClientAddress,
    limiter: RateLimiterDep,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
) -> schemas.AuthResult:
    limiter.enforce_limit(settings.rate_limit_registration_per_address, "registration", address)
    login = service.register_user(session_factory, settings, body.email, body.password)
    return complete_login(response, settings, login)


@router.post("/auth/login")
def log_in(
    body: schemas.LoginRequest,
    response: Response,
    address: ClientAddress,
    limiter: RateLimiterDep,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
) -> schemas.AuthResult:
    limiter.enforce_limit(settings.rate_limit_login_per_address, "login", address)
    limiter.enforce_limit(settings.rate_limit_login_per_email, "login", body.email)
    login = service.log_in_user(session_factory, settings, body.email, body.password)
    return complete_login(response, settings, login)


@router.post("/auth/logout", status_code=204)
def log_out(
    login_session: CurrentLoginSession, response: Response, session: DatabaseSession
) -> None:
    """Revoke the token and the media cookie."""
    session.execute(delete(models.LoginSession).where(models.LoginSession.id == login_session.id))
    session.commit()
    response.delete_cookie(MEDIA_COOKIE_NAME, path=MEDIA_COOKIE_PATH)


@router.post("/auth/password-reset", status_code=204)
def request_password_reset(
    body: schemas.PasswordResetRequest,
    background_tasks: BackgroundTasks,
    address: ClientAddress,
    limiter: RateLimiterDep,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
    mailer: MailerDep,
) -> None:
    """Mail a reset code. The response is the same whether or not the email is registered."""
    limiter.enforce_limit(settings.rate_limit_reset_per_address, "reset", address)
    limiter.enforce_limit(settings.rate_limit_reset_per_email, "reset", body.email)
    background_tasks.add_task(
        password_reset.send_reset_code, session_factory, settings, mailer, body.email
    )


@router.post("/auth/password-reset/confirm")
def confirm_password_reset(
    body: schemas.PasswordResetConfirmation,
    response: Response,
    address: ClientAddress,
    limiter: RateLimiterDep,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
) -> schemas.AuthResult:
    """Set a new password, revoke all other login sessions, and sign in."""
    limiter.enforce_limit(settings.rate_limit_reset_per_address, "reset_confirmation", address)
    login = password_reset.reset_password(
        session_factory, settings, body.email, body.code, body.password
    )
    return complete_login(response, settings, login)


@router.get("/account")
def get_account(user_id: CurrentUserId, session: DatabaseSession) -> schemas.User:
    return load_account(session, user_id)


@router.delete("/account", status_code=204)
def delete_account(
    user_id: CurrentUserId, response: Response, session: DatabaseSession, storage: MediaStorageDep
) -> None:
    """Delete the user with all rows and files."""
    service.delete_user(session, storage, user_id)
    response.delete_cookie(MEDIA_COOKIE_NAME, path=MEDIA_COOKIE_PATH)


def complete_login(response: Response, settings: Settings, login: Login) -> schemas.AuthResult:
    response.set_cookie(
        MEDIA_COOKIE_NAME,
        login.media_token,
        max_age=int(LOGIN_SESSION_LIFETIME.total_seconds()),
        path=MEDIA_COOKIE_PATH,
        secure=settings.is_production,
        httponly=True,
        samesite="strict",
    )
    return schemas.AuthResult(token=login.api_token, user=login.user)
