from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends

from tourcheck.api.dependencies import DbSession, ReceivedAt, Resources
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import CurrentSession
from tourcheck.sync.schemas import SyncRequest, SyncResponse
from tourcheck.sync.service import apply_sync_batch

router = APIRouter(tags=["sync"], responses=declare_errors(401, 403))


async def limit_tour_batches(resources: Resources, body: SyncRequest) -> AsyncIterator[SyncRequest]:
    """Queue batches for the same tours, so that a locked tour does not delay the other tours."""
    tour_ids = frozenset(action.payload.tour_id for action in body.actions)
    async with resources.batch_semaphores.get_semaphore(tour_ids):
        yield body


# Declared before CurrentSession, so that a queued batch holds no database connection.
LimitedBatch = Annotated[SyncRequest, Depends(limit_tour_batches, scope="function")]


@router.post("/sync")
async def sync_actions(
    received_at: ReceivedAt, body: LimitedBatch, db_session: DbSession, session: CurrentSession
) -> SyncResponse:
    return await apply_sync_batch(db_session, session, body, received_at)
