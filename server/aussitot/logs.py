"""JSON logs that hold no personal data and no secret."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def redact_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Log an exception's type and frames only: messages from SMTP and PostgreSQL quote addresses and rows."""
    exc_info = event.pop("exc_info", None)
    if exc_info:
        exception_type, _, frames = exc_info if isinstance(exc_info, tuple) else sys.exc_info()
        event["exception_type"] = repr(exception_type)
        event["traceback"] = "".join(traceback.format_tb(frames))
    return event


def configure_logging() -> None:
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.add_log_level,
                structlog.processors.TimeStamper(fmt="iso"),
                redact_exception,
                structlog.processors.JSONRenderer(),
            ]
        )
    )
    # Libraries log full URLs at INFO, and those of the stores hold purchase tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("aussitot").setLevel(logging.INFO)
