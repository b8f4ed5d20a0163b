import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from tourcheck.api.dependencies import ProcessResources, Resources
from tourcheck.api.errors import DATABASE_UNAVAILABLE_ERRORS
from tourcheck.auth.devices import update_last_seen_at
from tourcheck.auth.models import StaffSession
from tourcheck.auth.sessions import authenticate_token
from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError
from tourcheck.realtime.messages import Handshake, ListenerDisconnected, Ready, SessionsChanged

HANDSHAKE_TIMEOUT_SECONDS = 10
SESSION_ENDED_CLOSE_CODE = 4401
BATCH_INTERVAL_SECONDS = 0.1

router = APIRouter()


async def verify_token(resources: ProcessResources, token: str) -> StaffSession:
    """Uses a db_session of its own, so that an open socket holds no database connection."""
    async with resources.db_session_factory() as db_session:
        return await authenticate_token(db_session, resources.settings.jwt_secret, token)


async def forward_messages(
    websocket: WebSocket, resources: ProcessResources, session: StaffSession, token: str
) -> None:
    """Return when the listener disconnects, and raise DomainError when the session ends."""
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        await resources.hub.listener_connected.wait()

    with resources.hub.subscribe_user(session.user) as queue:
        # Detects a session that ended between the first verification and the subscription.
        await verify_token(resources, token)
        await websocket.send_text(Ready().json_text)
        while True:
            message = await queue.get()
            if isinstance(message, ListenerDisconnected):
                return
            if isinstance(message, SessionsChanged) or get_current_time() >= session.expires_at:
                await verify_token(resources, token)
            else:
                await websocket.send_text(message.json_text)
            # An idle socket sends at once. A busy one sends its messages in batches, which
            # costs one wake-up per interval instead of one per message.
            if queue.empty():
                await asyncio.sleep(BATCH_INTERVAL_SECONDS)


async def receive_text(websocket: WebSocket) -> str:
    """Unlike WebSocket.receive_text, this reads a binary frame as an empty text."""
    event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(event["code"])
    return event.get("text") or ""


async def receive_heartbeats(
    websocket: WebSocket, resources: ProcessResources, session: StaffSession
) -> None:
    """Update the device's last_seen_at for the handshake and for every later message.

    The app replies to each heartbeat, because ASGI does not expose the protocol's pong frames.
    """
    while True:
        # The next message repeats a failed write. Closing would make every device reconnect.
        with suppress(*DATABASE_UNAVAILABLE_ERRORS):
            async with resources.db_session_factory.begin() as db_session:
                await update_last_seen_at(db_session, session.device)
        await receive_text(websocket)


async def exchange_messages(websocket: WebSocket, resources: ProcessResources, token: str) -> None:
    session = await verify_token(resources, token)
    async with asyncio.TaskGroup() as task_group:
        # Only reading detects a closed socket, which cancels forward_messages.
        receiver_task = task_group.create_task(receive_heartbeats(websocket, resources, session))
        await forward_messages(websocket, resources, session, token)
        receiver_task.cancel()


async def serve_client(websocket: WebSocket, resources: ProcessResources, handshake: str) -> None:
    close_code = status.WS_1013_TRY_AGAIN_LATER
    try:
        token = Handshake.model_validate_json(handshake).token
        await exchange_messages(websocket, resources, token)
    except* (ValidationError, DomainError):
        close_code = SESSION_ENDED_CLOSE_CODE
    except* (TimeoutError, *DATABASE_UNAVAILABLE_ERRORS):
        pass
    await websocket.close(close_code)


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
