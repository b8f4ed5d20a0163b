from collections import defaultdict
from datetime import datetime
from itertools import chain
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import StaffSession
from tourcheck.errors import DomainError, ErrorCode
from tourcheck.late_changes.service import update_late_change_count
from tourcheck.realtime.publisher import publish_tour_change
from tourcheck.row_writes import flush_or_raise, insert_rows
from tourcheck.sync.batch import SyncBatch, lock_and_load_batch
from tourcheck.sync.models import ProcessedAction
from tourcheck.sync.rules import ActionSequence, Decision, decide_sequence
from tourcheck.sync.schemas import SyncAction, SyncRequest, SyncResponse
from tourcheck.sync.writes import execute_decision
from tourcheck.tour_devices.service import record_action_sender

# Omitted from a stored action, so that no erasure has to search processed_actions.
PERSONAL_ACTION_FIELDS = {"payload": {"qr_token", "reject_reason", "lat", "lng"}}
# An unknown tour has no row to lock, so concurrent replays can both store its rejection.
PROCESSED_ACTION_INSERT = insert(ProcessedAction).on_conflict_do_nothing()


def remove_repeated_actions(actions: list[SyncAction]) -> list[SyncAction]:
    """Keep the first action of each client_event_id."""
    actions_by_id: dict[UUID, SyncAction] = {}
    for action in actions:
        actions_by_id.setdefault(action.client_event_id, action)
    return list(actions_by_id.values())


def decide_new_actions(batch: SyncBatch, actions: list[SyncAction]) -> dict[UUID, Decision]:
    """Return the decision for each action without a stored result, by client_event_id."""
    actions_by_guest = defaultdict(list)
    for action in actions:
        actions_by_guest[action.payload.tour_id, action.payload.guest_id].append(action)

    decisions = {}
    for (tour_id, guest_id), guest_actions in actions_by_guest.items():
        new_actions = [
            action
            for action in guest_actions
            if action.client_event_id not in batch.results_by_client_event_id
        ]
        if not new_actions:
            continue
        guest_decisions = decide_sequence(
            ActionSequence(batch.session, guest_actions[0].payload.base_version, new_actions),
            batch.tours_by_id.get(tour_id),
            batch.guests_by_id.get(guest_id),
            batch.events_by_guest_id[guest_id],
            batch.late_changes_by_guest_id[guest_id],
        )
        for action, decision in zip(new_actions, guest_decisions, strict=True):
            decisions[action.client_event_id] = decision
    return decisions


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
                "action": action.model_dump(
                    mode="json", exclude=PERSONAL_ACTION_FIELDS, exclude_none=True
                ),
                "received_at": batch.received_at,
                "status": result.status,
                "reason": result.reason,
                "event_id": result.event.id if result.event else None,
                "replaced_event_id": result.replaced_event.id if result.replaced_event else None,
                "closed_by_name": result.closed_by_name,
            }
        )
    await insert_rows(db_session, PROCESSED_ACTION_INSERT, rows)


async def apply_sync_batch(
    db_session: AsyncSession, session: StaffSession, request: SyncRequest, received_at: datetime
) -> SyncResponse:
    """Process the actions in order. A client_event_id seen before returns its stored result."""
    batch = await lock_and_load_batch(db_session, session, request, received_at)
    results = batch.results_by_client_event_id
    initial_versions = {tour.id: tour.version for tour in batch.tours_by_id.values()}

    actions = remove_repeated_actions(request.actions)
    decisions = decide_new_actions(batch, actions)
    new_actions = [action for action in actions if action.client_event_id in decisions]
    for action in new_actions:
        decision = decisions[action.client_event_id]
        results[action.client_event_id] = execute_decision(db_session, batch, action, decision)

    for tour in batch.tours_by_id.values():
        if tour.version > initial_versions[tour.id]:
            update_late_change_count(tour, chain(*batch.late_changes_by_guest_id.values()))
            publish_tour_change(db_session, tour)
    if new_actions:
        await store_results(db_session, batch, new_actions)
        await record_action_sender(db_session, session, batch.tours_by_id.keys())
    guests = batch.guests_by_id.values()
    return SyncResponse(
        results=[results[action.client_event_id] for action in request.actions],
        guests=[guest for guest in guests if guest.deleted_at is None],
        deleted_guest_ids=[guest.id for guest in guests if guest.deleted_at is not None],
    )
