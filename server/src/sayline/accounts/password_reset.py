"""Password reset by a single-use, expiring code."""

import hmac
import secrets
from datetime import timedelta

import structlog
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete

from sayline.accounts.authentication import Login, create_login_session
from sayline.accounts.models import LoginSession, PasswordReset
from sayline.accounts.passwords import hash_password
from sayline.accounts.service import lock_user_by_email
from sayline.database import SessionFactory, get_current_time
from sayline.errors import ApiError
from sayline.mail import Mailer
from sayline.settings import Settings

CODE_DIGIT_COUNT = 8
CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5

MAIL_SUBJECT = "Your Sayline password reset code"
MAIL_BODY = """\
Enter this code in Sayline to choose a new password:

{code}

The code works once, for the next {minutes} minutes.
If you did not ask for it, ignore this email. Your password stays the same.
"""

logger = structlog.get_logger()


class InvalidResetCodeError(ApiError):
    status_code = 400
    code = "invalid_reset_code"

    def __init__(self) -> None:
        super().__init__("The reset code is incorrect, expired or used.")


async def send_reset_code(
    session_factory: SessionFactory, settings: Settings, mailer: Mailer, email: str
) -> None:
    """Run this after the response, whose timing and status must not reveal a registered email."""
    try:
        code = await run_in_threadpool(create_reset_code, session_factory, settings, email)
        if code is not None:
            body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
            await mailer.send_mail(email, MAIL_SUBJECT, body)
    except Exception:
        logger.exception("password_reset_mail_failed")


def create_reset_code(
    session_factory: SessionFactory, settings: Settings, email: str
) -> str | None:
    """Replace the user's reset code. Return None if no user has `email`."""
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"
    with session_factory.begin() as session:
        user = lock_user_by_email(session, email)
        if user is None:
            return None
        session.merge(
            PasswordReset(
                user_id=user.id,
                code_digest=compute_code_digest(settings, code),
                failed_attempt_count=0,
                expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )
    return code


def reset_password(
    session_factory: SessionFactory, settings: Settings, email: str, code: str, password: str
) -> Login:
    """Set `password`, revoke all login sessions of the user, and create a new one."""
    password_hash = hash_password(password)
    with session_factory() as session:
        user = lock_user_by_email(session, email)
        reset = session.get(PasswordReset, user.id) if user else None
        if user is None or reset is None or not is_reset_active(reset):
            raise InvalidResetCodeError
        if not hmac.compare_digest(reset.code_digest, compute_code_digest(settings, code)):
            reset.failed_attempt_count += 1
            session.commit()
            raise InvalidResetCodeError

        user.password_hash = password_hash
        session.delete(reset)
        session.execute(delete(LoginSession).where(LoginSession.user_id == user.id))
        login = create_login_session(session, settings, user.id)
        session.commit()
        return login


def is_reset_active(reset: PasswordReset) -> bool:
    return (
        reset.expires_at > get_current_time()
        and reset.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT
    )


def compute_code_digest(settings: Settings, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, "".join(code.split()).encode(), "sha256").hexdigest()
