"""Writes what the rules decided for one action, and builds its result."""

from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.conflicts.service import notify_overwritten_actor
from tourcheck.guests.history import find_unseen_entry
from tourcheck.guests.models import EventMethod, StatusEvent
from tourcheck.guests.status import StatusChange, change_guest_status
from tourcheck.late_changes.models import LateChange
from tourcheck.sync.batch import SyncBatch
from tourcheck.sync.models import SyncRejectionReason, SyncStatus
from tourcheck.sync.rules import Decision, calculate_event_time
from tourcheck.sync.schemas import SyncAction, SyncResult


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
    batch.events_by_guest_id[guest.id].append(event)
    return event


def add_late_change(db_session: AsyncSession, batch: SyncBatch, action: SyncAction) -> None:
    guest = batch.guests_by_id[action.payload.guest_id]
    late_change = LateChange(
        id=uuid4(),
        tour_id=guest.tour_id,
        guest=guest,
        guest_id=guest.id,
        to_status=action.payload.to_status,
        reject_reason=action.payload.reject_reason,
        method=EventMethod(action.kind),
        actor=batch.session.user,
        device_id=batch.session.device_id,
        at=calculate_event_time(action, guest, batch.sent_at, batch.received_at),
        version=batch.tours_by_id[guest.tour_id].increment_version(),
    )
    db_session.add(late_change)
    batch.late_changes_by_guest_id[guest.id].append(late_change)


def execute_decision(
    db_session: AsyncSession, batch: SyncBatch, action: SyncAction, decision: Decision
) -> SyncResult:
    payload = action.payload
    events = batch.events_by_guest_id[payload.guest_id]
    latest_event = events[-1] if events else None
    event = replaced_event = closed_by_name = None
    if decision.is_late_change:
        add_late_change(db_session, batch, action)

    if decision.status is SyncStatus.APPLIED:
        replaced_event = find_unseen_entry(events, batch.session, payload.base_version)
        event = apply_action(db_session, batch, action)
        if replaced_event is not None:
            notify_overwritten_actor(db_session, replaced_event, event)
    elif decision.is_caused_by_latest_event:
        event = latest_event
    elif decision.reason is SyncRejectionReason.TOUR_CLOSED:
        closed_by_name = batch.closed_by_names_by_tour_id[payload.tour_id]
    return SyncResult(
        client_event_id=action.client_event_id,
        status=decision.status,
        reason=decision.reason,
        event=event,
        replaced_event=replaced_event,
        closed_by_name=closed_by_name,
    )
