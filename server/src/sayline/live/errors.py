"""Errors of live sessions, and the WebSocket close code for each."""

from enum import IntEnum

from sayline.errors import (
    ApiError,
    ConflictError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
    UnauthorizedError,
)


class CloseCode(IntEnum):
    STOPPED = 1000
    SERVER_ERROR = 1011
    AT_CAPACITY = 1013
    MALFORMED_FRAME = 4400
    UNAUTHORIZED = 4401
    UNKNOWN_TRANSCRIPT = 4404
    REPLACED = 4409
    SESSION_TOO_LONG = 4413


class InvalidAudioError(ApiError):
    status_code = 400
    code = "invalid_audio"


class MalformedMessageError(ApiError):
    status_code = 400
    code = "malformed_message"


class NotLiveSessionError(ConflictError):
    code = "not_live_session"


class ConnectionReplacedError(ConflictError):
    code = "connection_replaced"


class SessionTooLongError(RequestTooLargeError):
    code = "session_too_long"


class AtCapacityError(ServiceUnavailableError):
    code = "at_capacity"


def get_close_code(error: BaseException) -> CloseCode:
    match error:
        case BaseExceptionGroup():
            return get_close_code(error.exceptions[0])
        case InvalidAudioError() | MalformedMessageError():
            return CloseCode.MALFORMED_FRAME
        case UnauthorizedError():
            return CloseCode.UNAUTHORIZED
        case NotFoundError() | NotLiveSessionError():
            return CloseCode.UNKNOWN_TRANSCRIPT
        case ConnectionReplacedError():
            return CloseCode.REPLACED
        case AtCapacityError():
            return CloseCode.AT_CAPACITY
        case _:
            return CloseCode.SERVER_ERROR
