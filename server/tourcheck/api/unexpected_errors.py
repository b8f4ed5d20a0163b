import logging
import traceback

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tourcheck.api.errors import build_error_response
from tourcheck.errors import ErrorCode

logger = logging.getLogger(__name__)


def format_traceback(error: BaseException) -> str:
    """Return the frames and types of error and its causes.

    Messages are omitted, because those of PostgreSQL and pydantic quote the values of a row.
    """
    cause = error.__cause__ or error.__context__
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [cause]
    cause_texts = [format_traceback(cause) for cause in causes if cause is not None]
    type_line = f"{type(error).__module__}.{type(error).__qualname__}\n"
    return "".join([*cause_texts, *traceback.format_tb(error.__traceback__), type_line])


class UnexpectedErrorMiddleware:
    """Logs an exception that no handler covers, and responds with internal_error.

    A Starlette handler for Exception is not used: it re-raises, and uvicorn logs the message.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        can_respond = scope["type"] == "http"

        async def send_and_record_start(message: Message) -> None:
            nonlocal can_respond
            can_respond = False
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_start)
        except Exception as error:
            if scope["type"] == "lifespan":
                raise
            method = scope.get("method", "WebSocket")
            logger.error("%s %r failed:\n%s", method, scope["path"], format_traceback(error))
            if can_respond:
                response = build_error_response(ErrorCode.INTERNAL_ERROR, "unexpected server error")
                await response(scope, receive, send)
