"""JSON logs that hold no personal data.

There is no access log: paths hold tracking tokens, queries hold coordinates, and the time of a
request would identify an anonymous report.
"""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# At INFO these log URLs, client addresses, task arguments or each readiness check.
_WARNING_ONLY_LOGGERS = (
    "uvicorn",
    "uvicorn.error",
    "uvicorn.access",
    "alembic",
    "httpx",
    "httpcore",
    "websockets",
    "celery",
    "kombu",
    "python_multipart",
)
# The messages of these errors describe code. Any other message may quote a user's data.
_PROGRAMMING_ERRORS = (AttributeError, ImportError, NameError, TypeError)


def _describe_error(error: BaseException) -> dict[str, object]:
    description: dict[str, object] = {
        "type": type(error).__qualname__,
        "stack": [f"{frame.filename}:{frame.lineno}" for frame in traceback.extract_tb(error.__traceback__)],
    }
    if isinstance(error, _PROGRAMMING_ERRORS):
        description["message"] = str(error)
    if isinstance(error, OSError):
        description["errno"] = error.errno
    if isinstance(error, BaseExceptionGroup):
        description["errors"] = [_describe_error(member) for member in error.exceptions]
    if error.__cause__ is not None:
        description["cause"] = _describe_error(error.__cause__)
    return description


def _render_error(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["error"] = _describe_error(error)
    return event


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            _render_error,
            structlog.processors.JSONRenderer(),
        ]
    )


def route_logs_to_standard_library() -> None:
    processors: list[Processor] = [structlog.stdlib.ProcessorFormatter.wrap_for_formatter]
    structlog.configure(
        processors=processors,
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    for logger_name in _WARNING_ONLY_LOGGERS:
        logging.getLogger(logger_name).setLevel(logging.WARNING)


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    route_logs_to_standard_library()
