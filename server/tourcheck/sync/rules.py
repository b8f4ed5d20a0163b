"""Pure decisions on one guest's action sequence, and the time of an action's event."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from tourcheck.auth.models import StaffSession
from tourcheck.guests.history import find_unseen_entry, get_latest_status, get_status_at_version
from tourcheck.guests.models import EventMethod, Guest, GuestStatus, HistoryEntry, StatusEvent
from tourcheck.guests.status import is_transition_allowed
from tourcheck.late_changes.models import LateChange
from tourcheck.late_changes.rules import is_offered
from tourcheck.sync.models import SyncRejectionReason, SyncStatus
from tourcheck.sync.schemas import SyncAction
from tourcheck.tours.models import Tour, TourStatus


@dataclass(frozen=True)
class ActionSequence:
    """A batch's actions for one guest."""

    session: StaffSession
    # That of the first action, even if it is a replay.
    base_version: int
    # The actions without a stored result, in order. Never empty.
    new_actions: list[SyncAction]


@dataclass(frozen=True)
class Decision:
    status: SyncStatus
    reason: SyncRejectionReason | None = None
    is_late_change: bool = False

    @property
    def is_caused_by_latest_event(self) -> bool:
        """Whether the result includes the guest's latest event, to name its actor."""
        return self.status is SyncStatus.DUPLICATE or self.reason in (
            SyncRejectionReason.GUEST_REJECTED,
            SyncRejectionReason.INVALID_TRANSITION,
            SyncRejectionReason.GUEST_CHANGED,
        )


APPLIED = Decision(SyncStatus.APPLIED)
DUPLICATE = Decision(SyncStatus.DUPLICATE)
SUPERSEDED = Decision(SyncStatus.SUPERSEDED)
GUEST_NOT_FOUND = Decision(SyncStatus.REJECTED, SyncRejectionReason.GUEST_NOT_FOUND)
INVALID_QR_TOKEN = Decision(SyncStatus.REJECTED, SyncRejectionReason.INVALID_QR_TOKEN)
TOUR_CLOSED = Decision(SyncStatus.REJECTED, SyncRejectionReason.TOUR_CLOSED)
GUEST_REJECTED = Decision(SyncStatus.REJECTED, SyncRejectionReason.GUEST_REJECTED)
INVALID_TRANSITION = Decision(SyncStatus.REJECTED, SyncRejectionReason.INVALID_TRANSITION)
GUEST_CHANGED = Decision(SyncStatus.REJECTED, SyncRejectionReason.GUEST_CHANGED)


def decide_action(
    action: SyncAction,
    qr_token: str,
    guest_status: GuestStatus,
    is_return_to_start: bool = False,
) -> Decision:
    """The first matching condition decides."""
    is_scan = action.kind == "scan"
    if is_scan and action.payload.qr_token != qr_token:
        return INVALID_QR_TOKEN
    if guest_status is action.payload.to_status:
        return DUPLICATE
    if is_return_to_start:
        return GUEST_CHANGED
    if is_scan and guest_status is GuestStatus.REJECTED:
        return GUEST_REJECTED
    if not is_transition_allowed(guest_status, action.payload.to_status):
        return INVALID_TRANSITION
    return APPLIED


def decide_each_action(
    sequence: ActionSequence, qr_token: str, history: Sequence[HistoryEntry]
) -> list[Decision]:
    guest_status = get_latest_status(history)
    decisions = []
    for action in sequence.new_actions:
        decision = decide_action(action, qr_token, guest_status)
        if decision == APPLIED:
            guest_status = action.payload.to_status
        decisions.append(decision)
    return decisions


def decide_as_one_write(
    sequence: ActionSequence, qr_token: str, history: Sequence[HistoryEntry]
) -> list[Decision]:
    """Only the last action counts, and it changes nothing if it returns to the start status."""
    *earlier_actions, last_action = sequence.new_actions
    start_status = get_status_at_version(history, sequence.base_version)
    is_return_to_start = last_action.payload.to_status is start_status
    decision = decide_action(last_action, qr_token, get_latest_status(history), is_return_to_start)
    return [SUPERSEDED] * len(earlier_actions) + [decision]


def decide_on_open_tour(
    sequence: ActionSequence, qr_token: str, history: Sequence[HistoryEntry]
) -> list[Decision]:
    if find_unseen_entry(history, sequence.session, sequence.base_version) is None:
        return decide_each_action(sequence, qr_token, history)
    return decide_as_one_write(sequence, qr_token, history)


def decide_on_closed_tour(
    sequence: ActionSequence,
    guest: Guest,
    events_without_close: Sequence[StatusEvent],
    late_changes: Sequence[LateChange],
) -> list[Decision]:
    """Each action that an open tour would have applied becomes a late change."""
    history = [*events_without_close, *late_changes]
    open_decisions = decide_on_open_tour(sequence, guest.qr_token, history)

    late_status = late_changes[-1].to_status if late_changes else None
    for action, open_decision in zip(sequence.new_actions, open_decisions, strict=True):
        if open_decision == APPLIED:
            late_status = action.payload.to_status
    has_offer = late_status is not None and is_offered(late_status, guest.status)

    *earlier_actions, last_action = sequence.new_actions
    if open_decisions[-1] == INVALID_QR_TOKEN:
        last_decision = INVALID_QR_TOKEN
    elif guest.status is last_action.payload.to_status and not has_offer:
        last_decision = DUPLICATE
    else:
        last_decision = TOUR_CLOSED

    decisions = [SUPERSEDED] * len(earlier_actions) + [last_decision]
    return [
        replace(decision, is_late_change=open_decision == APPLIED)
        for decision, open_decision in zip(decisions, open_decisions, strict=True)
    ]


def is_from_current_close(event: StatusEvent, tour: Tour) -> bool:
    return event.method is EventMethod.CLOSE and event.at == tour.closed_at


def decide_sequence(
    sequence: ActionSequence,
    tour: Tour | None,
    guest: Guest | None,
    events: Sequence[StatusEvent],
    late_changes: Sequence[LateChange],
) -> list[Decision]:
    """Return one decision per new action. events and late_changes are the guest's, by version."""
    if tour is None or guest is None or guest.tour_id != tour.id or guest.deleted_at is not None:
        return [GUEST_NOT_FOUND] * len(sequence.new_actions)
    if tour.status is TourStatus.OPEN:
        return decide_on_open_tour(sequence, guest.qr_token, events)
    events_without_close = [event for event in events if not is_from_current_close(event, tour)]
    return decide_on_closed_tour(sequence, guest, events_without_close, late_changes)


def calculate_event_time(
    action: SyncAction, guest: Guest, sent_at: datetime, received_at: datetime
) -> datetime:
    """Subtract the action's age from received_at, which cancels a constant device clock error.

    The result lies between the guest's creation and received_at. The age is clamped before
    the subtraction, which could otherwise overflow.
    """
    age = min(sent_at - action.created_at, received_at - guest.created_at)
    return received_at - max(age, timedelta(0))
