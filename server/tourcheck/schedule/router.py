from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tourcheck.api.dependencies import DbSession
from tourcheck.api.errors import declare_errors
from tourcheck.auth.dependencies import CurrentUser, Supervisor
from tourcheck.schedule import queries, service
from tourcheck.schedule.schemas import CalendarDay, TourCreate, TourUpdate
from tourcheck.tours.schemas import Tour

router = APIRouter(prefix="/tours", tags=["tours"], responses=declare_errors(401, 403))


@router.get("")
async def list_tours(
    db_session: DbSession, user: CurrentUser, tour_date: Annotated[date, Query(alias="date")]
) -> list[Tour]:
    return await queries.list_tours(db_session, user.partner_id, tour_date)


@router.get("/calendar")
async def list_calendar_days(
    db_session: DbSession, user: CurrentUser, start_date: date, end_date: date
) -> list[CalendarDay]:
    """List the dates that have tours. The range is inclusive and spans at most 100 days."""
    return await queries.list_calendar_days(db_session, user.partner_id, start_date, end_date)


@router.post("", status_code=201, responses=declare_errors(409))
async def create_tour(db_session: DbSession, supervisor: Supervisor, body: TourCreate) -> Tour:
    tour = await service.create_tour(db_session, supervisor.partner, body)
    return await queries.build_tour_response(db_session, tour)


@router.patch("/{tour_id}", responses=declare_errors(404, 409))
async def update_tour(
    db_session: DbSession, supervisor: Supervisor, tour_id: UUID, body: TourUpdate
) -> Tour:
    tour = await service.update_tour(db_session, supervisor.partner, tour_id, body)
    return await queries.build_tour_response(db_session, tour)


@router.delete("/{tour_id}", status_code=204, responses=declare_errors(404, 409))
async def delete_tour(db_session: DbSession, supervisor: Supervisor, tour_id: UUID) -> None:
    await service.delete_tour(db_session, supervisor.partner_id, tour_id)
