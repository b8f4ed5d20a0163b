import asyncio
import logging
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from tourcheck.api.dependencies import ProcessResources, Resources
from tourcheck.auth.devices import update_last_seen_at
from tourcheck.auth.models import StaffSession
from tourcheck.auth.sessions import authenticate_token
from tourcheck.clock import get_current_time
from tourcheck.database import DATABASE_UNAVAILABLE_ERRORS
from tourcheck.errors import DomainError
from tourcheck.realtime.hub import Subscriber
from tourcheck.realtime.messages import ClientMessage, Handshake, Heartbeat, Ready, SessionsChanged

logger = logging.getLogger(__name__)

HANDSHAKE_TIMEOUT_SECONDS = 10
DATABASE_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 20
SESSION_ENDED_CLOSE_CODE = 4401

router = APIRouter()


async def verify_token(resources: ProcessResources, token: str) -> StaffSession:
    """Uses a db_session of its own, so that an open socket holds no database connection."""
    async with (
        asyncio.timeout(DATABASE_TIMEOUT_SECONDS),
        resources.db_session_factory.begin() as db_session,
    ):
        return await authenticate_token(db_session, resources.settings.jwt_secret, token)


async def forward_messages(
    websocket: WebSocket, resources: ProcessResources, subscriber: Subscriber, token: str
) -> None:
    """Raise DomainError when the session ends."""
    # Detects a session that ended between the first verification and the registration.
    session = await verify_token(resources, token)
    await websocket.send_text(Ready().json_text)
    while True:
        message = await subscriber.queue.get()
        if isinstance(message, SessionsChanged) or get_current_time() >= session.expires_at:
            await verify_token(resources, token)
        else:
            await websocket.send_text(message.json_text)


async def enqueue_heartbeats(subscriber: Subscriber) -> None:
    """Each socket has its own timer, so that the replies do not all write at the same time."""
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        subscriber.enqueue_message(Heartbeat())


async def receive_text(websocket: WebSocket) -> str:
    """Unlike WebSocket.receive_text, this reads a binary frame as an empty text."""
    event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(event["code"])
    return event.get("text") or ""


async def receive_messages(
    websocket: WebSocket, resources: ProcessResources, subscriber: Subscriber, session: StaffSession
) -> None:
    """Apply subscriptions, and update last_seen_at for the handshake and every later message.

    The app replies to each heartbeat, because ASGI does not expose the protocol's pong frames.
    """
    while True:
        try:
            async with (
                asyncio.timeout(DATABASE_TIMEOUT_SECONDS),
                resources.db_session_factory.begin() as db_session,
            ):
                await update_last_seen_at(db_session, session.device)
        except (TimeoutError, *DATABASE_UNAVAILABLE_ERRORS) as error:
            # The next message repeats the write. Closing would make every device reconnect.
            logger.warning("updating last_seen_at failed: %r", type(error))
        message = ClientMessage.model_validate_json(await receive_text(websocket))
        if message.tour_ids is not None:
            resources.hub.subscribe_to_tours(subscriber, message.tour_ids)


async def exchange_messages(
    websocket: WebSocket, resources: ProcessResources, handshake: Handshake
) -> None:
    """Return when the socket has missed a message."""
    session = await verify_token(resources, handshake.token)
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        await resources.hub.listener_connected.wait()

    with resources.hub.register_subscriber(session.user) as subscriber:
        resources.hub.subscribe_to_tours(subscriber, handshake.tour_ids)
        async with asyncio.TaskGroup() as task_group:
            coroutines = [
                forward_messages(websocket, resources, subscriber, handshake.token),
                # Only reading detects a closed socket, which cancels the other tasks.
                receive_messages(websocket, resources, subscriber, session),
                enqueue_heartbeats(subscriber),
            ]
            tasks = [task_group.create_task(coroutine) for coroutine in coroutines]
            await subscriber.missed_message.wait()
            for task in tasks:
                task.cancel()


async def serve_client(websocket: WebSocket, resources: ProcessResources, handshake: str) -> None:
    close_code = status.WS_1013_TRY_AGAIN_LATER
    try:
        await exchange_messages(websocket, resources, Handshake.model_validate_json(handshake))
    except* (ValidationError, DomainError):
        close_code = SESSION_ENDED_CLOSE_CODE
    except* (TimeoutError, *DATABASE_UNAVAILABLE_ERRORS) as error_group:
        logger.warning("closing a socket after %r", type(error_group.exceptions[0]))
    # The close frame cannot be written to a client that has stopped reading.
    with suppress(TimeoutError):
        await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


@router.websocket("/ws")
async def stream_changes(websocket: WebSocket, resources: Resources) -> None:
    await websocket.accept()
    try:
        handshake = await asyncio.wait_for(receive_text(websocket), HANDSHAKE_TIMEOUT_SECONDS)
        await serve_client(websocket, resources, handshake)
    except* TimeoutError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION, "handshake timeout")
    except* WebSocketDisconnect:
        pass
