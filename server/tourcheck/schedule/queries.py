from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.errors import DomainError, ErrorCode
from tourcheck.guests.totals import calculate_totals, calculate_totals_by_tour
from tourcheck.schedule.schemas import CalendarDay
from tourcheck.tours import schemas
from tourcheck.tours.access import build_partner_tour_filter
from tourcheck.tours.models import Tour

MAX_RANGE_DAY_COUNT = 100


def attach_totals(tour: Tour, totals: schemas.Totals) -> schemas.Tour:
    return schemas.Tour(**schemas.TourColumns.model_validate(tour).model_dump(), totals=totals)


async def build_tour_response(db_session: AsyncSession, tour: Tour) -> schemas.Tour:
    return attach_totals(tour, await calculate_totals(db_session, tour))


async def build_tour_responses(db_session: AsyncSession, tours: list[Tour]) -> list[schemas.Tour]:
    totals_by_tour = await calculate_totals_by_tour(db_session, [tour.id for tour in tours])
    return [attach_totals(tour, totals_by_tour[tour.id]) for tour in tours]


async def list_tours(
    db_session: AsyncSession, partner_id: UUID, tour_date: date
) -> list[schemas.Tour]:
    query = (
        select(Tour)
        .where(build_partner_tour_filter(partner_id), Tour.tour_date == tour_date)
        .order_by(Tour.departure_at, Tour.name, Tour.id)
    )
    return await build_tour_responses(db_session, list(await db_session.scalars(query)))


def build_date_range_filter(start_date: date, end_date: date) -> ColumnElement[bool]:
    day_count = (end_date - start_date).days + 1
    if not 1 <= day_count <= MAX_RANGE_DAY_COUNT:
        raise DomainError(
            ErrorCode.INVALID_INPUT,
            f"start_date={start_date} to end_date={end_date} spans {day_count} days, "
            f"expected 1 to {MAX_RANGE_DAY_COUNT}",
            "end_date",
        )
    return Tour.tour_date.between(start_date, end_date)


async def list_calendar_days(
    db_session: AsyncSession, partner_id: UUID, start_date: date, end_date: date
) -> list[CalendarDay]:
    rows = await db_session.execute(
        select(Tour.tour_date, func.count().label("tour_count"))
        .where(build_partner_tour_filter(partner_id), build_date_range_filter(start_date, end_date))
        .group_by(Tour.tour_date)
        .order_by(Tour.tour_date)
    )
    return [CalendarDay.model_validate(row) for row in rows]
