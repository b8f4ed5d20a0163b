from uuid import UUID

from fastapi import APIRouter

from tourcheck.api.dependencies import DbSession
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import CurrentSession, CurrentUser
from tourcheck.conflicts import service
from tourcheck.conflicts.schemas import ConflictNotice

router = APIRouter(prefix="/conflict-notices", tags=["sync"], responses=declare_errors(401, 403))


@router.get("")
async def list_conflict_notices(
    db_session: DbSession, session: CurrentSession
) -> list[ConflictNotice]:
    return await service.list_conflict_notices(db_session, session)


@router.delete("/{notice_id}", status_code=204, responses=declare_errors(404))
async def delete_conflict_notice(db_session: DbSession, user: CurrentUser, notice_id: UUID) -> None:
    await service.delete_conflict_notice(db_session, user, notice_id)
