import logging

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tourcheck.api.errors import build_error_response
from tourcheck.errors import ErrorCode
from tourcheck.tracebacks import format_traceback

logger = logging.getLogger(__name__)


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
