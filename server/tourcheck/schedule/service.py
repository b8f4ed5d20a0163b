from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError, ErrorCode, IdConflictError, NotFoundError
from tourcheck.guests.deletion import delete_and_erase_guests
from tourcheck.guests.models import Guest
from tourcheck.guests.totals import calculate_totals, require_capacity
from tourcheck.partners.models import Partner
from tourcheck.realtime.publisher import publish_tour_change
from tourcheck.schedule.departure import calculate_departure_at, format_departure_time
from tourcheck.schedule.schemas import TourCreate, TourUpdate
from tourcheck.tours.access import find_tour, lock_tour, require_open_tour
from tourcheck.tours.models import Tour


async def create_tour(db_session: AsyncSession, partner: Partner, request: TourCreate) -> Tour:
    """Create the tour, or return the existing one when request.id is a retry."""
    departure_at = calculate_departure_at(
        request.tour_date, request.departure_time, partner.time_zone
    )
    # No row exists to lock yet, so the primary key deduplicates concurrent retries.
    await db_session.execute(
        insert(Tour)
        .values(
            partner_id=partner.id,
            departure_at=departure_at,
            **request.model_dump(exclude={"departure_time"}),
        )
        .on_conflict_do_nothing()
    )
    tour = await find_tour(db_session, partner.id, request.id)
    if tour is None:
        raise IdConflictError(request.id)
    publish_tour_change(db_session, tour)
    return tour


async def update_tour(
    db_session: AsyncSession, partner: Partner, tour_id: UUID, changes: TourUpdate
) -> Tour:
    """A request that changes no value is a repeat, and succeeds on a closed tour too."""
    tour = await lock_tour(db_session, partner.id, tour_id)
    previous_time = format_departure_time(tour.departure_at, partner.time_zone)
    values = {name: value for name, value in changes.items() if name != "departure_time"}
    values["departure_at"] = calculate_departure_at(
        changes.get("tour_date", tour.tour_date),
        changes.get("departure_time", previous_time),
        partner.time_zone,
    )
    if all(getattr(tour, name) == value for name, value in values.items()):
        return tour
    require_open_tour(tour)

    for name, value in values.items():
        setattr(tour, name, value)
    tour.increment_version()
    await require_capacity(db_session, tour, changed_field="capacity")
    publish_tour_change(db_session, tour)
    return tour


async def delete_tour(db_session: AsyncSession, partner_id: UUID, tour_id: UUID) -> None:
    try:
        tour = await lock_tour(db_session, partner_id, tour_id)
    except NotFoundError:
        # Checked after the lock, so that a repeat that waited for the first request succeeds too.
        query = select(Tour.deleted_at).where(Tour.id == tour_id, Tour.partner_id == partner_id)
        if await db_session.scalar(query) is None:
            raise
        return
    require_open_tour(tour)
    totals = await calculate_totals(db_session, tour)
    if totals.checked_in > 0:
        raise DomainError(
            ErrorCode.TOUR_HAS_CHECKED_IN_GUESTS,
            f"tour_id={tour_id} has {totals.checked_in} checked-in guests, expected 0",
        )

    await delete_and_erase_guests(db_session, Guest.tour_id == tour_id)
    tour.deleted_at = get_current_time()
    tour.increment_version()
    publish_tour_change(db_session, tour)
