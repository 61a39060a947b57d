"""ASGI middleware for HTTP requests: body size limit, response headers and the access log."""

import time
import uuid
from dataclasses import dataclass

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sayline.errors import RequestTooLargeError

MAX_BODY_BYTES = 16 * 1024 * 1024

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        "img-src 'self' data:",
        # The upload page reads the duration of a picked file through a blob URL.
        "media-src 'self' blob:",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
)
DEFAULT_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "no-referrer",
}

logger = structlog.get_logger()


@dataclass
class BodyLimitMiddleware:
    """Starlette's own limit replies in plain text, where clients expect an error code."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes <= MAX_BODY_BYTES:
                message = await receive()
                received_bytes += len(message.get("body", b""))
                if received_bytes <= MAX_BODY_BYTES:
                    return message
            raise RequestTooLargeError(f"The request body exceeds {MAX_BODY_BYTES} bytes.")

        return await self.app(scope, receive_within_limit, send)


@dataclass
class ResponseHeadersMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in DEFAULT_HEADERS.items():
                    headers.setdefault(name, value)
                headers.setdefault("Cache-Control", get_cache_control(scope, message["status"]))
            await send(message)

        await self.app(scope, receive, send_with_headers)


def get_cache_control(scope: Scope, status_code: int) -> str:
    # Vite puts a content hash in each asset's name. All other responses may be private.
    is_asset = scope["path"].startswith("/assets/") and status_code < 400
    return "public, max-age=31536000, immutable" if is_asset else "no-store"


@dataclass
class AccessLogMiddleware:
    """Logs each request without its query string, which can hold search text."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request_id = uuid.uuid4().hex
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                return await self.app(scope, receive, send_with_request_id)
            finally:
                logger.info(
                    "request",
                    method=scope["method"],
                    path=scope["path"],
                    status=status_code,
                    duration_ms=round((time.perf_counter() - start_time) * 1000),
                )
