from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import StaffSession
from tourcheck.deltas.schemas import TourDelta
from tourcheck.guests.models import Guest, StatusEvent
from tourcheck.late_changes.service import build_late_change_response, load_offered_changes
from tourcheck.manifests.models import Manifest, OverrideNote
from tourcheck.schedule.queries import build_tour_response
from tourcheck.tour_devices.service import record_tour_opening
from tourcheck.tours.access import get_tour

RowT = TypeVar("RowT", Guest, StatusEvent, Manifest, OverrideNote)


async def list_changed_rows(
    db_session: AsyncSession, model: type[RowT], tour_id: UUID, since_version: int
) -> list[RowT]:
    rows = await db_session.scalars(
        select(model)
        .where(model.tour_id == tour_id, model.version > since_version)
        .order_by(model.version)
    )
    return list(rows)


async def get_tour_delta(
    db_session: AsyncSession,
    session: StaffSession,
    tour_id: UUID,
    since_version: int,
    is_opened: bool,
) -> TourDelta:
    # The tour is read first because its version is the device's next cursor: a concurrent
    # write is then sent twice at worst, and never skipped.
    tour = await get_tour(db_session, session.user.partner_id, tour_id)
    if is_opened:
        await record_tour_opening(db_session, session, tour)

    # Events are read before guests, so that no event is newer than its guest's row.
    events = await list_changed_rows(db_session, StatusEvent, tour_id, since_version)
    guests = await list_changed_rows(db_session, Guest, tour_id, since_version)
    manifests = await list_changed_rows(db_session, Manifest, tour_id, since_version)
    notes = await list_changed_rows(db_session, OverrideNote, tour_id, since_version)
    late_changes = await load_offered_changes(db_session, tour)
    deleted_guest_ids = {guest.id for guest in guests if guest.deleted_at is not None}
    return TourDelta(
        tour=await build_tour_response(db_session, tour),
        guests=[guest for guest in guests if guest.id not in deleted_guest_ids],
        deleted_guest_ids=sorted(deleted_guest_ids),
        events=[event for event in events if event.guest_id not in deleted_guest_ids],
        manifest=manifests[0] if manifests else None,
        notes=notes,
        late_changes=[build_late_change_response(change) for change in late_changes],
    )
