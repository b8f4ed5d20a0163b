"""Request dependencies on the resources that one server process shares."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from anyio import CapacityLimiter
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.api.keyed_semaphores import KeyedSemaphores
from tourcheck.clock import get_current_time
from tourcheck.config import ApiSettings
from tourcheck.database import DbSessionFactory
from tourcheck.invitations.service import InvitationSender
from tourcheck.realtime.hub import Hub


@dataclass(frozen=True)
class ProcessResources:
    settings: ApiSettings
    db_session_factory: DbSessionFactory
    partner_semaphores: KeyedSemaphores
    batch_semaphores: KeyedSemaphores
    delta_semaphores: KeyedSemaphores
    send_invitation: InvitationSender
    hub: Hub
    hashing_semaphore: asyncio.Semaphore
    export_limiter: CapacityLimiter


async def get_resources(connection: HTTPConnection) -> ProcessResources:
    resources: ProcessResources = connection.state.resources
    return resources


Resources = Annotated[ProcessResources, Depends(get_resources)]


async def open_db_session(resources: Resources) -> AsyncIterator[AsyncSession]:
    async with resources.db_session_factory() as db_session:
        yield db_session
        await db_session.commit()


# scope="function" commits before the response is sent, so an acknowledged write is durable.
DbSession = Annotated[AsyncSession, Depends(open_db_session, scope="function")]


async def get_received_at() -> datetime:
    return get_current_time()


# Declared as a route's first parameter, so that it excludes the wait for a database connection.
ReceivedAt = Annotated[datetime, Depends(get_received_at)]
