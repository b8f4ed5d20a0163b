from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import StaffSession
from tourcheck.deltas.row_cache import RowCache
from tourcheck.deltas.rows import ChangedRows
from tourcheck.deltas.schemas import TourDelta
from tourcheck.late_changes.rules import select_offered_changes
from tourcheck.late_changes.service import build_late_change_response, load_late_changes
from tourcheck.schedule.queries import build_tour_responses
from tourcheck.tour_devices.service import record_tour_opening
from tourcheck.tours.access import get_tour
from tourcheck.tours.models import Tour


async def build_tour_deltas(
    db_session: AsyncSession, tours: list[Tour], rows_by_tour: dict[UUID, ChangedRows]
) -> dict[UUID, TourDelta]:
    """Return the deltas by tour id, in a number of statements independent of the tour count."""
    deltas = {}
    for tour in await build_tour_responses(db_session, tours):
        rows = rows_by_tour[tour.id]
        deltas[tour.id] = TourDelta(
            tour=tour,
            guests=rows.guests,
            deleted_guest_ids=sorted(guest.id for guest in rows.deleted_guests),
            events=rows.events,
            manifest=rows.manifests[0] if rows.manifests else None,
            notes=rows.notes,
            late_changes=[],
        )
    for change in select_offered_changes(await load_late_changes(db_session, tours)):
        deltas[change.tour_id].late_changes.append(build_late_change_response(change))
    return deltas


async def get_tour_delta(
    db_session: AsyncSession,
    row_cache: RowCache,
    session: StaffSession,
    tour_id: UUID,
    since_version: int,
    is_opened: bool,
) -> TourDelta:
    tour = await get_tour(db_session, session.user.partner_id, tour_id)
    if is_opened:
        await record_tour_opening(db_session, session, tour)
    rows = await row_cache.load_rows(db_session, tour, since_version)
    deltas = await build_tour_deltas(db_session, [tour], {tour.id: rows})
    return deltas[tour.id]
