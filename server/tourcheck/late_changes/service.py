from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.late_changes import schemas
from tourcheck.late_changes.models import LateChange
from tourcheck.late_changes.rules import get_offered_status, select_offered_changes
from tourcheck.tours.models import Tour, TourStatus


async def load_late_changes(db_session: AsyncSession, tours: Iterable[Tour]) -> list[LateChange]:
    """Return the stored late changes in version order. An open tour has none."""
    closed_tour_ids = [tour.id for tour in tours if tour.status is TourStatus.CLOSED]
    if not closed_tour_ids:
        return []
    late_changes = await db_session.scalars(
        select(LateChange)
        .where(LateChange.tour_id.in_(closed_tour_ids))
        .order_by(LateChange.version)
    )
    return list(late_changes)


async def load_offered_changes(db_session: AsyncSession, tour: Tour) -> list[LateChange]:
    return select_offered_changes(await load_late_changes(db_session, [tour]))


def build_late_change_response(late_change: LateChange) -> schemas.LateChange:
    response = schemas.LateChange.model_validate(late_change)
    response.to_status = get_offered_status(late_change.to_status)
    return response


def update_late_change_count(tour: Tour, late_changes: Iterable[LateChange]) -> None:
    """late_changes must include every stored late change of the tour."""
    tour_changes = [change for change in late_changes if change.tour_id == tour.id]
    tour.late_change_count = len(select_offered_changes(tour_changes))


async def delete_guest_late_changes(
    db_session: AsyncSession, tour: Tour, guest_ids: Collection[UUID]
) -> None:
    """The caller holds the tour's lock and increments its version."""
    await db_session.execute(
        delete(LateChange).where(LateChange.tour_id == tour.id, LateChange.guest_id.in_(guest_ids)),
        execution_options={"synchronize_session": False},
    )
    update_late_change_count(tour, await load_late_changes(db_session, [tour]))


async def delete_all_late_changes(db_session: AsyncSession, tour: Tour) -> None:
    """The caller holds the tour's lock and increments its version."""
    tour.late_change_count = 0
    await db_session.execute(delete(LateChange).where(LateChange.tour_id == tour.id))
