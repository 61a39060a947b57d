"""Converts every exception of an HTTP route to a `{code, message, ...details}` response."""

from http import HTTPStatus

import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from starlette.exceptions import HTTPException

from sayline.errors import (
    ApiError,
    InternalError,
    InvalidRequestError,
    ServiceUnavailableError,
    StorageFullError,
)
from sayline.media.storage import is_disk_full

MAX_REPORTED_FIELD_COUNT = 20

logger = structlog.get_logger()


def create_error_response(error: ApiError) -> JSONResponse:
    details = {to_camel(name): value for name, value in error.details.items()}
    body = {"code": error.code, "message": error.message, **details}
    return JSONResponse(body, error.status_code, error.get_headers())


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # Pydantic's errors also have an "input" key, which would echo passwords.
        fields = [
            {"path": ".".join(map(str, field["loc"])), "message": field["msg"]}
            for field in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        ]
        message = "; ".join(f"{field['path']}: {field['message']}" for field in fields)
        return create_error_response(InvalidRequestError(message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error.__cause__, ApiError):
            # FastAPI wraps any exception that is raised while it reads the request body.
            return create_error_response(error.__cause__)
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_database_failure(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return create_error_response(ServiceUnavailableError("PostgreSQL is unavailable."))

    @app.exception_handler(OSError)
    async def handle_os_error(_request: Request, error: OSError) -> JSONResponse:
        if not is_disk_full(error):
            raise error
        logger.error("media_disk_full")
        return create_error_response(StorageFullError("The media disk is full."))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, and Uvicorn logs it.
        return create_error_response(InternalError("The server failed to handle the request."))
