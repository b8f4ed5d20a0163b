"""Sends the hub the notifications of one dedicated LISTEN connection."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

import psycopg
from pydantic import ValidationError

from tourcheck.database import build_conninfo
from tourcheck.realtime.hub import Hub
from tourcheck.realtime.messages import NOTIFY_CHANNEL, Notification

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


async def listen_for_notifications(database_url: str, hub: Hub) -> None:
    conninfo = build_conninfo(database_url)
    async with await psycopg.AsyncConnection.connect(conninfo, autocommit=True) as connection:
        await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
        hub.listener_connected.set()
        async with aclosing(connection.notifies()) as notifications:
            async for notification in notifications:
                hub.route_notification(Notification.model_validate_json(notification.payload))


async def run_listener(database_url: str, hub: Hub) -> None:
    while True:
        try:
            await listen_for_notifications(database_url, hub)
        except (psycopg.Error, ValidationError) as error:
            logger.warning("LISTEN on channel=%s failed: %s", NOTIFY_CHANNEL, error)
        # Notifications are lost until the next LISTEN. Closing the sockets makes each phone
        # reconnect, and fetch what it missed once its new socket is ready.
        hub.listener_connected.clear()
        hub.drop_subscribers()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def open_hub(database_url: str) -> AsyncIterator[Hub]:
    hub = Hub()
    async with asyncio.TaskGroup() as task_group:
        listener_task = task_group.create_task(run_listener(database_url, hub))
        yield hub
        listener_task.cancel()
