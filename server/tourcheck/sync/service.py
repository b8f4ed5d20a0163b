from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import StaffSession
from tourcheck.conflicts.service import notify_overwritten_actor
from tourcheck.database import flush_or_raise
from tourcheck.errors import DomainError, ErrorCode
from tourcheck.guests.models import EventMethod, StatusEvent
from tourcheck.guests.status import StatusChange, change_guest_status
from tourcheck.realtime.publisher import publish_tour_change
from tourcheck.sync.batch import SyncBatch, lock_and_load_batch
from tourcheck.sync.models import ProcessedAction, SyncStatus
from tourcheck.sync.rules import calculate_event_time, decide_action
from tourcheck.sync.schemas import SyncAction, SyncRequest, SyncResponse, SyncResult


def apply_action(db_session: AsyncSession, batch: SyncBatch, action: SyncAction) -> StatusEvent:
    payload = action.payload
    guest = batch.guests_by_id[payload.guest_id]
    change = StatusChange(
        to_status=payload.to_status,
        method=EventMethod(action.kind),
        session=batch.session,
        at=calculate_event_time(action, guest, batch.sent_at, batch.received_at),
        received_at=batch.received_at,
        position=payload,
        reject_reason=payload.reject_reason,
        client_event_id=action.client_event_id,
    )
    event = change_guest_status(db_session, batch.tours_by_id[payload.tour_id], guest, change)
    previous_event = batch.latest_events_by_guest_id.get(guest.id)
    notify_overwritten_actor(db_session, previous_event, event, payload.base_version)
    batch.latest_events_by_guest_id[guest.id] = event
    return event


def process_action(db_session: AsyncSession, batch: SyncBatch, action: SyncAction) -> SyncResult:
    payload = action.payload
    decision = decide_action(
        action, batch.tours_by_id.get(payload.tour_id), batch.guests_by_id.get(payload.guest_id)
    )
    event = None
    if decision.status is SyncStatus.APPLIED:
        event = apply_action(db_session, batch, action)
    elif decision.is_caused_by_latest_event:
        event = batch.latest_events_by_guest_id.get(payload.guest_id)
    return SyncResult(
        client_event_id=action.client_event_id,
        status=decision.status,
        reason=decision.reason,
        event=event,
    )


async def store_results(
    db_session: AsyncSession, batch: SyncBatch, actions: list[SyncAction]
) -> None:
    # invalid_input makes the app isolate the action, so that it cannot block the queue.
    reused_id_error = DomainError(
        ErrorCode.INVALID_INPUT, "client_event_id belongs to another event", "client_event_id"
    )
    await flush_or_raise(db_session, {"uq_status_events_client_event_id": reused_id_error})

    rows = []
    for action in actions:
        result = batch.results_by_client_event_id[action.client_event_id]
        rows.append(
            {
                "actor_id": batch.session.user_id,
                "client_event_id": action.client_event_id,
                "action": action.model_dump(mode="json", exclude_none=True),
                "received_at": batch.received_at,
                "status": result.status,
                "reason": result.reason,
                "event_id": result.event.id if result.event else None,
            }
        )
    # An unknown tour has no row to lock, so concurrent replays can both store its rejection.
    # render_nulls keeps rows with different null columns in one statement.
    statement = insert(ProcessedAction).on_conflict_do_nothing()
    await db_session.execute(statement.execution_options(render_nulls=True), rows)


async def apply_sync_batch(
    db_session: AsyncSession, session: StaffSession, request: SyncRequest, received_at: datetime
) -> SyncResponse:
    """Process the actions in order. A client_event_id seen before returns its stored result."""
    batch = await lock_and_load_batch(db_session, session, request, received_at)
    results = batch.results_by_client_event_id
    initial_versions = {tour.id: tour.version for tour in batch.tours_by_id.values()}

    new_actions = []
    for action in request.actions:
        if action.client_event_id not in results:
            results[action.client_event_id] = process_action(db_session, batch, action)
            new_actions.append(action)
    if new_actions:
        await store_results(db_session, batch, new_actions)

    for tour in batch.tours_by_id.values():
        if tour.version > initial_versions[tour.id]:
            publish_tour_change(db_session, tour)
    return SyncResponse(
        results=[results[action.client_event_id] for action in request.actions],
        guests=list(batch.guests_by_id.values()),
    )
