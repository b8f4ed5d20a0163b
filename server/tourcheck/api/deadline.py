import asyncio
import logging

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tourcheck.api.errors import build_error_response
from tourcheck.errors import ErrorCode

logger = logging.getLogger(__name__)

# Below the app's 10 s timeout, so that the app can tell a slow server from a lost signal.
REQUEST_TIMEOUT_SECONDS = 9
# The app waits 60 s for a workbook, which can hold 100 days and queue behind others.
TIMEOUT_SECONDS_BY_PATH = {"/exports/guests": 55}


class DeadlineMiddleware:
    """Responds with 503 to a request that has no response within its timeout.

    The time counts from the latest body chunk to the response's start, so that a slow upload or
    download does not expire.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        timeout_seconds = TIMEOUT_SECONDS_BY_PATH.get(scope["path"], REQUEST_TIMEOUT_SECONDS)
        loop = asyncio.get_running_loop()
        deadline = loop.time() + timeout_seconds
        is_response_started = is_expired = False

        async def receive_and_extend_deadline() -> Message:
            nonlocal deadline
            message = await receive()
            deadline = loop.time() + timeout_seconds
            return message

        async def send_unless_expired(message: Message) -> None:
            nonlocal is_response_started
            if not is_expired:
                is_response_started = True
                await send(message)

        # A separate task, because asyncio.timeout would delay the response: a cancelled psycopg
        # query waits up to 10 s more for the database.
        handler_task = asyncio.ensure_future(
            self.app(scope, receive_and_extend_deadline, send_unless_expired)
        )
        while not handler_task.done() and loop.time() < deadline:
            await asyncio.wait([handler_task], timeout=deadline - loop.time())
        if handler_task.done() or is_response_started:
            await handler_task
            return

        is_expired = True
        handler_task.cancel()
        description = f"request exceeded its timeout of {timeout_seconds} seconds"
        logger.error("%s %r: %s", scope["method"], scope["path"], description)
        await build_error_response(ErrorCode.SERVICE_UNAVAILABLE, description)(scope, receive, send)
        await asyncio.gather(handler_task, return_exceptions=True)
