"""Structured logs. In production they hold no caption text, search text, audio, token or password.

Development logs add exception messages, which can quote those.
"""

import logging
import sys
import traceback
from collections.abc import Iterator
from typing import Any

import psycopg
import structlog
from structlog.typing import EventDict, ExcInfo, Processor

from sayline.errors import ApiError
from sayline.settings import Settings


def configure_logging(settings: Settings) -> None:
    """Send all logs, including those of libraries, to stderr: JSON lines in production."""
    handler = logging.StreamHandler(sys.stderr)
    handler.setLevel(settings.log_level)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[remove_exception_arguments] if settings.is_production else [],
            processors=[
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                *create_renderers(settings),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=settings.log_level, force=True)
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Uvicorn's access log has query strings, which hold search text.
    logging.getLogger("uvicorn.access").disabled = True


def create_renderers(settings: Settings) -> list[Processor]:
    if settings.is_production:
        return [
            structlog.processors.ExceptionRenderer(format_exception),
            structlog.processors.JSONRenderer(),
        ]
    # The default traceback prints local variables, which hold passwords and tokens.
    return [
        structlog.dev.ConsoleRenderer(
            colors=False, exception_formatter=structlog.dev.plain_traceback
        )
    ]


def remove_exception_arguments(_logger: Any, _method_name: str, event: EventDict) -> EventDict:
    """Keep only the template of a library's error message: Celery interpolates the exception."""
    if event.get("exc_info"):
        event["event"] = str(event["_record"].msg).partition("\n")[0]
    return event


def format_exception(exc_info: ExcInfo) -> str:
    """Return tracebacks without exception messages, which can quote rows and request bodies."""
    return "\n".join(
        "".join(traceback.format_tb(exception.__traceback__)) + describe_exception(exception)
        for exception in walk_exceptions(exc_info[1], set())
    )


def walk_exceptions(exception: BaseException | None, seen_ids: set[int]) -> Iterator[BaseException]:
    """Yield the causes and group members of `exception`, and then `exception`."""
    if exception is None or id(exception) in seen_ids:
        return
    seen_ids.add(id(exception))
    yield from walk_exceptions(exception.__cause__ or exception.__context__, seen_ids)
    if isinstance(exception, BaseExceptionGroup):
        for member in exception.exceptions:
            yield from walk_exceptions(member, seen_ids)
    yield exception


def describe_exception(exception: BaseException) -> str:
    name = f"{type(exception).__module__}.{type(exception).__qualname__}"
    match exception:
        case ApiError():
            return f"{name}: {exception.code}"
        case psycopg.Error():
            return f"{name}: sqlstate={exception.sqlstate} {exception.diag.constraint_name or ''}"
        case OSError():
            return f"{name}: errno={exception.errno}"
        case _:
            return name
