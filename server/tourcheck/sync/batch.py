"""Loads everything that a batch needs, in a number of statements independent of its size."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import StaffSession
from tourcheck.guests.models import Guest, StatusEvent
from tourcheck.guests.status import load_latest_events
from tourcheck.sync.models import ProcessedAction
from tourcheck.sync.schemas import SyncRequest, SyncResult
from tourcheck.tours.access import lock_tours
from tourcheck.tours.models import Tour

PROCESSED_ACTIONS_QUERY = select(ProcessedAction).where(
    ProcessedAction.actor_id == bindparam("actor_id"),
    ProcessedAction.client_event_id.in_(bindparam("client_event_ids")),
)
# Includes deleted guests, so that the response can tell the device about the deletion.
GUESTS_QUERY = (
    select(Guest)
    .join(Tour)
    .where(Guest.id.in_(bindparam("guest_ids")), Tour.partner_id == bindparam("partner_id"))
    .order_by(Guest.id)
)


@dataclass(frozen=True)
class SyncBatch:
    session: StaffSession
    sent_at: datetime
    received_at: datetime
    tours_by_id: dict[UUID, Tour]
    guests_by_id: dict[UUID, Guest]
    latest_events_by_guest_id: dict[UUID, StatusEvent]
    results_by_client_event_id: dict[UUID, SyncResult]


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
    guests = await db_session.scalars(
        GUESTS_QUERY, {"partner_id": partner_id, "guest_ids": guest_ids}
    )
    guests_by_id = {guest.id: guest for guest in guests}
    return SyncBatch(
        session=session,
        sent_at=request.sent_at,
        received_at=received_at,
        tours_by_id=tours_by_id,
        guests_by_id=guests_by_id,
        latest_events_by_guest_id=await load_latest_events(db_session, list(guests_by_id)),
        results_by_client_event_id={
            action.client_event_id: SyncResult.model_validate(action)
            for action in processed_actions
        },
    )
