"""Reads a raw request body into memory. `UploadFile` would spool it to disk."""

import anyio
from fastapi import Request
from starlette.requests import ClientDisconnect

from sayline.errors import ApiError, RequestTooLargeError

IDLE_TIMEOUT_SECONDS = 30

BINARY_BODY_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
    }
}


class RequestTimeoutError(ApiError):
    status_code = 408
    code = "request_timeout"


async def read_body(request: Request, max_bytes: int) -> bytes:
    body = bytearray()
    try:
        with anyio.fail_after(IDLE_TIMEOUT_SECONDS) as scope:
            async for chunk in request.stream():
                body += chunk
                if len(body) > max_bytes:
                    raise RequestTooLargeError(f"The body is larger than {max_bytes} bytes.")
                scope.deadline = anyio.current_time() + IDLE_TIMEOUT_SECONDS
    except (TimeoutError, ClientDisconnect):
        raise RequestTimeoutError(f"The body stopped after {len(body)} bytes.") from None
    return bytes(body)
