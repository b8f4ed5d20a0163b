"""A series is only the series_id that its tours share. Each of them is an ordinary tour."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError, ErrorCode, NotFoundError
from tourcheck.guests.totals import calculate_totals_by_tour
from tourcheck.partners.models import Partner
from tourcheck.partners.service import lock_partner
from tourcheck.realtime.publisher import publish_schedule_change
from tourcheck.row_writes import flush_or_raise
from tourcheck.schedule.departure import calculate_departure_at
from tourcheck.series.schemas import SeriesCreate, SeriesDeletion
from tourcheck.tours.access import build_partner_tour_filter
from tourcheck.tours.models import Tour, TourStatus


def require_unused_ids(request: SeriesCreate, stored_tours: list[Tour]) -> None:
    used_ids = {tour.id for tour in stored_tours}
    for tour in request.tours:
        if tour.id in used_ids:
            message = f"id={tour.id} of tour_date={tour.tour_date} belongs to another row"
            raise DomainError(ErrorCode.ID_CONFLICT, message, "id")
        used_ids.add(tour.id)


async def create_series(db_session: AsyncSession, partner: Partner, request: SeriesCreate) -> None:
    """Create every tour or none. A request with an id that its series has is a repeat."""
    # No tour exists to lock yet, so the partner's row serializes concurrent retries.
    await lock_partner(db_session, partner.id)
    tour_ids = [tour.id for tour in request.tours]
    stored_tours = list(await db_session.scalars(select(Tour).where(Tour.id.in_(tour_ids))))
    series_key = (partner.id, request.series_id)
    if any((tour.partner_id, tour.series_id) == series_key for tour in stored_tours):
        return
    require_unused_ids(request, stored_tours)

    db_session.add_all(
        Tour(
            partner_id=partner.id,
            series_id=request.series_id,
            departure_at=calculate_departure_at(
                tour.tour_date, tour.departure_time, partner.time_zone
            ),
            **tour.model_dump(exclude={"departure_time"}),
        )
        for tour in request.tours
    )
    # Only a concurrent insert violates the constraint, whose error does not identify the tour.
    date_range = f"{request.tours[0].tour_date} to {request.tours[-1].tour_date}"
    message = f"an id of tour_date={date_range} belongs to another row"
    await flush_or_raise(
        db_session, {"pk_tours": DomainError(ErrorCode.ID_CONFLICT, message, "id")}
    )
    publish_schedule_change(db_session, partner.id)


async def list_series_tours(
    db_session: AsyncSession, partner_id: UUID, series_id: UUID
) -> list[Tour]:
    query = select(Tour).where(build_partner_tour_filter(partner_id), Tour.series_id == series_id)
    return list(await db_session.scalars(query.order_by(Tour.departure_at, Tour.id)))


async def lock_later_tours(db_session: AsyncSession, first_tour: Tour) -> list[Tour]:
    """Lock first_tour and the later tours of its series in id order, deleted ones included."""
    series_id = first_tour.series_id
    tours = await db_session.scalars(
        select(Tour)
        .where(
            Tour.partner_id == first_tour.partner_id,
            (Tour.series_id == series_id) if series_id else (Tour.id == first_tour.id),
            (Tour.departure_at >= first_tour.departure_at) | (Tour.id == first_tour.id),
        )
        .order_by(Tour.id)
        .with_for_update(key_share=True)
        # first_tour was loaded before the lock.
        .execution_options(populate_existing=True)
    )
    return list(tours)


async def delete_series(
    db_session: AsyncSession, partner_id: UUID, tour_id: UUID
) -> SeriesDeletion:
    """Delete tour_id and the later tours of its series, unless they are closed or have bookings."""
    first_tour = await db_session.get(Tour, tour_id)
    if first_tour is None or first_tour.partner_id != partner_id:
        raise NotFoundError("tour_id", tour_id)
    tours = await lock_later_tours(db_session, first_tour)
    totals_by_tour = await calculate_totals_by_tour(db_session, [tour.id for tour in tours])
    deletable_tours = [
        tour
        for tour in tours
        if tour.deleted_at is None
        and tour.status is TourStatus.OPEN
        and totals_by_tour[tour.id].pax_expected == 0
    ]

    # The tours of one deletion share deleted_at, so that a repeated request counts them again.
    deleted_at = first_tour.deleted_at or get_current_time()
    for tour in deletable_tours:
        tour.deleted_at = deleted_at
        tour.increment_version()
    if deletable_tours:
        publish_schedule_change(db_session, partner_id)
    return SeriesDeletion(
        deleted_count=sum(tour.deleted_at == deleted_at for tour in tours),
        kept_count=sum(tour.deleted_at is None for tour in tours),
    )
