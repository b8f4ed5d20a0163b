from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.errors import DomainError, ErrorCode
from tourcheck.guests.models import Guest, GuestStatus
from tourcheck.tours.models import Tour
from tourcheck.tours.schemas import Totals

EMPTY_TOTALS = Totals(
    booked=0, checked_in=0, no_show=0, rejected=0, pax_checked_in=0, pax_expected=0
)
TOTALS_QUERY = (
    select(
        Guest.tour_id,
        *[
            func.count().filter(Guest.status == status).label(status.value)
            for status in GuestStatus
        ],
        func.coalesce(
            func.sum(Guest.party_size).filter(Guest.status == GuestStatus.CHECKED_IN), 0
        ).label("pax_checked_in"),
        func.sum(Guest.party_size).label("pax_expected"),
    )
    .where(Guest.deleted_at.is_(None))
    .group_by(Guest.tour_id)
)
TOTALS_BY_TOUR_IDS_QUERY = TOTALS_QUERY.where(Guest.tour_id.in_(bindparam("tour_ids")))


async def calculate_totals_by_tour(
    db_session: AsyncSession, tour_ids: Collection[UUID]
) -> dict[UUID, Totals]:
    rows = await db_session.execute(TOTALS_BY_TOUR_IDS_QUERY, {"tour_ids": list(tour_ids)})
    totals_by_tour = {row.tour_id: Totals.model_validate(row) for row in rows}
    return {tour_id: totals_by_tour.get(tour_id, EMPTY_TOTALS) for tour_id in tour_ids}


async def calculate_totals(db_session: AsyncSession, tour: Tour) -> Totals:
    totals_by_tour = await calculate_totals_by_tour(db_session, [tour.id])
    return totals_by_tour[tour.id]


async def require_capacity(db_session: AsyncSession, tour: Tour, changed_field: str) -> None:
    """Call after the change, with the tour locked. The error rolls the change back."""
    totals = await calculate_totals(db_session, tour)
    if totals.pax_expected > tour.capacity:
        raise DomainError(
            ErrorCode.CAPACITY_EXCEEDED,
            f"party_size total {totals.pax_expected} exceeds tour capacity {tour.capacity}",
            changed_field,
        )
