from uuid import UUID

from fastapi import APIRouter

from tourcheck.api.dependencies import DbSession
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import Supervisor
from tourcheck.schedule.queries import build_tour_responses
from tourcheck.series import service
from tourcheck.series.schemas import SeriesCreate, SeriesDeletion
from tourcheck.tours.schemas import Tour

router = APIRouter(prefix="/tours", tags=["tours"], responses=declare_errors(401, 403))


@router.post("/batch", status_code=201, responses=declare_errors(409))
async def create_series(
    db_session: DbSession, supervisor: Supervisor, body: SeriesCreate
) -> list[Tour]:
    """Create every tour or none, and return the stored tours of the series by departure."""
    await service.create_series(db_session, supervisor.partner, body)
    tours = await service.list_series_tours(db_session, supervisor.partner_id, body.series_id)
    return await build_tour_responses(db_session, tours)


@router.delete("/{tour_id}/series", responses=declare_errors(404))
async def delete_series(
    db_session: DbSession, supervisor: Supervisor, tour_id: UUID
) -> SeriesDeletion:
    """Delete this and the later tours of its series. Closed or booked tours are kept."""
    return await service.delete_series(db_session, supervisor.partner_id, tour_id)
