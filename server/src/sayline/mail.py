"""Outgoing mail."""

from typing import Protocol

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from sayline.settings import Settings

SMTP_TIMEOUT_SECONDS = 30


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, config: ConnectionConfig) -> None:
        self._client = FastMail(config)

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        await self._client.send_message(
            MessageSchema(
                recipients=[NameEmail("", recipient)],
                subject=subject,
                body=body,
                subtype=MessageType.plain,
            )
        )


class ConsoleMailer:
    """Prints each mail. Production settings require SMTP_HOST, so only development uses it."""

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        print(f"To: {recipient}\nSubject: {subject}\n\n{body}", flush=True)


def create_mailer(settings: Settings) -> Mailer:
    if settings.smtp_host is None or settings.smtp_sender is None:
        return ConsoleMailer()
    return SmtpMailer(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_FROM=settings.smtp_sender,
            MAIL_FROM_NAME="Sayline",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )
