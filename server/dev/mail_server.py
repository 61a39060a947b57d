"""A local SMTP server that writes each mail to a file."""

import asyncio
import email
import email.policy
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, Session

from dev.processes import LOOPBACK_ADDRESS, find_free_port


@dataclass
class MailFileWriter:
    mail_directory: Path

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        await asyncio.to_thread(self.write_mail, envelope.original_content or b"")
        return "250 OK"

    def write_mail(self, content: bytes) -> None:
        """Write `<nanoseconds>.txt` atomically, with the To and Subject lines and the body."""
        message = email.message_from_bytes(content, policy=email.policy.default)
        body = "".join(
            part.get_content() for part in message.walk() if part.get_content_maintype() == "text"
        )
        path = self.mail_directory / f"{time.time_ns()}.tmp"
        path.write_text(f"To: {message['To']}\nSubject: {message['Subject']}\n\n{body}", "utf-8")
        path.rename(path.with_suffix(".txt"))


@contextmanager
def run_mail_server(mail_directory: Path) -> Iterator[int]:
    """Yield the server's port on the loopback address."""
    mail_directory.mkdir(parents=True, exist_ok=True)
    controller = Controller(
        MailFileWriter(mail_directory),
        LOOPBACK_ADDRESS,
        find_free_port(),
        ready_timeout=30,
        # A developer's .env may set SMTP_USERNAME.
        authenticator=lambda *_: AuthResult(success=True),
        auth_require_tls=False,
    )
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()
