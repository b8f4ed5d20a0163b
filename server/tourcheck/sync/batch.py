"""Loads everything that a batch needs, in a number of statements independent of its size."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import StaffSession
from tourcheck.guests.history import EntryT
from tourcheck.guests.models import Guest, StatusEvent
from tourcheck.late_changes.models import LateChange
from tourcheck.late_changes.service import load_late_changes
from tourcheck.staff.models import StaffUser
from tourcheck.sync.models import ProcessedAction
from tourcheck.sync.schemas import SyncRequest, SyncResult
from tourcheck.tours.access import lock_tours
from tourcheck.tours.models import Tour

PROCESSED_ACTIONS_QUERY = select(ProcessedAction).where(
    ProcessedAction.actor_id == bindparam("actor_id"),
    ProcessedAction.client_event_id.in_(bindparam("client_event_ids")),
)
# Includes deleted guests, so that the response can tell the device about the deletion.
GUESTS_AND_EVENTS_QUERY = (
    select(Guest, StatusEvent)
    .join(Tour, Tour.id == Guest.tour_id)
    .outerjoin(StatusEvent, StatusEvent.guest_id == Guest.id)
    .where(Guest.id.in_(bindparam("guest_ids")), Tour.partner_id == bindparam("partner_id"))
    .order_by(Guest.id, StatusEvent.version)
)


@dataclass(frozen=True)
class SyncBatch:
    session: StaffSession
    sent_at: datetime
    received_at: datetime
    tours_by_id: dict[UUID, Tour]
    guests_by_id: dict[UUID, Guest]
    closed_by_names_by_tour_id: dict[UUID, str]
    events_by_guest_id: defaultdict[UUID, list[StatusEvent]]
    # Covers every guest of the batch's tours, because each tour stores their count.
    late_changes_by_guest_id: defaultdict[UUID, list[LateChange]]
    results_by_client_event_id: dict[UUID, SyncResult]


def group_by_guest_id(entries: list[EntryT]) -> defaultdict[UUID, list[EntryT]]:
    entries_by_guest_id = defaultdict(list)
    for entry in entries:
        entries_by_guest_id[entry.guest_id].append(entry)
    return entries_by_guest_id


async def load_guests_and_events(
    db_session: AsyncSession, partner_id: UUID, guest_ids: list[UUID]
) -> tuple[dict[UUID, Guest], list[StatusEvent]]:
    parameters = {"partner_id": partner_id, "guest_ids": guest_ids}
    rows = (await db_session.execute(GUESTS_AND_EVENTS_QUERY, parameters)).all()
    guests_by_id = {guest.id: guest for guest, _ in rows}
    return guests_by_id, [event for _, event in rows if event is not None]


async def load_closed_by_names(db_session: AsyncSession, tours: Iterable[Tour]) -> dict[UUID, str]:
    """Return the name of the user who closed each tour, by tour id. An open tour has no entry."""
    closed_tour_ids = [tour.id for tour in tours if tour.closed_by is not None]
    if not closed_tour_ids:
        return {}
    rows = await db_session.execute(
        select(Tour.id, StaffUser.display_name)
        .join(StaffUser, StaffUser.id == Tour.closed_by)
        .where(Tour.id.in_(closed_tour_ids))
    )
    return {row.id: row.display_name for row in rows}


async def lock_and_load_batch(
    db_session: AsyncSession, session: StaffSession, request: SyncRequest, received_at: datetime
) -> SyncBatch:
    partner_id = session.user.partner_id
    tour_ids = {action.payload.tour_id for action in request.actions}
    guest_ids = [action.payload.guest_id for action in request.actions]
    client_event_ids = [action.client_event_id for action in request.actions]

    # The locks come first: a concurrent replay waits here, then reads the stored results.
    tours_by_id = await lock_tours(db_session, partner_id, tour_ids)
    processed_actions = await db_session.scalars(
        PROCESSED_ACTIONS_QUERY, {"actor_id": session.user_id, "client_event_ids": client_event_ids}
    )
    guests_by_id, events = await load_guests_and_events(db_session, partner_id, guest_ids)
    late_changes = await load_late_changes(db_session, tours_by_id.values())
    return SyncBatch(
        session=session,
        sent_at=request.sent_at,
        received_at=received_at,
        tours_by_id=tours_by_id,
        guests_by_id=guests_by_id,
        closed_by_names_by_tour_id=await load_closed_by_names(db_session, tours_by_id.values()),
        events_by_guest_id=group_by_guest_id(events),
        late_changes_by_guest_id=group_by_guest_id(late_changes),
        results_by_client_event_id={
            action.client_event_id: SyncResult.model_validate(action)
            for action in processed_actions
        },
    )
