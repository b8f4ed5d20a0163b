from fastapi import APIRouter

from tourcheck.api.dependencies import DbSession, ReceivedAt
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import CurrentSession
from tourcheck.sync.schemas import SyncRequest, SyncResponse
from tourcheck.sync.service import apply_sync_batch

router = APIRouter(tags=["sync"], responses=declare_errors(401, 403))


@router.post("/sync")
async def sync_actions(
    received_at: ReceivedAt, db_session: DbSession, session: CurrentSession, body: SyncRequest
) -> SyncResponse:
    return await apply_sync_batch(db_session, session, body, received_at)
