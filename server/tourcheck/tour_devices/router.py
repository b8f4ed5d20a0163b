from uuid import UUID

from fastapi import APIRouter

from tourcheck.api.dependencies import DbSession
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import CurrentSession
from tourcheck.tour_devices.schemas import TourDevice
from tourcheck.tour_devices.service import list_other_devices

router = APIRouter(tags=["tours"], responses=declare_errors(401, 403, 404))


@router.get("/tours/{tour_id}/devices")
async def list_tour_devices(
    db_session: DbSession, session: CurrentSession, tour_id: UUID
) -> list[TourDevice]:
    """List the other devices that have opened the tour or changed a status in it."""
    return await list_other_devices(db_session, session, tour_id)
