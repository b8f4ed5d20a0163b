"""The decision table for one pending action, and the time of its event."""

from datetime import datetime, timedelta
from typing import NamedTuple

from tourcheck.guests.models import Guest, GuestStatus
from tourcheck.guests.status import is_transition_allowed
from tourcheck.sync.models import SyncRejectionReason, SyncStatus
from tourcheck.sync.schemas import SyncAction
from tourcheck.tours.models import Tour, TourStatus


class Decision(NamedTuple):
    status: SyncStatus
    reason: SyncRejectionReason | None = None

    @property
    def is_caused_by_latest_event(self) -> bool:
        """Whether the result includes the guest's latest event, to name who was first."""
        return self.status is SyncStatus.DUPLICATE or self.reason in (
            SyncRejectionReason.GUEST_REJECTED,
            SyncRejectionReason.INVALID_TRANSITION,
        )


def decide_action(action: SyncAction, tour: Tour | None, guest: Guest | None) -> Decision:
    """The first matching condition decides."""
    is_scan = action.kind == "scan"
    if tour is None or guest is None or guest.tour_id != tour.id or guest.deleted_at is not None:
        return Decision(SyncStatus.REJECTED, SyncRejectionReason.GUEST_NOT_FOUND)
    if is_scan and action.payload.qr_token != guest.qr_token:
        return Decision(SyncStatus.REJECTED, SyncRejectionReason.INVALID_QR_TOKEN)
    if guest.status is action.payload.to_status:
        return Decision(SyncStatus.DUPLICATE)
    if tour.status is TourStatus.CLOSED:
        return Decision(SyncStatus.REJECTED, SyncRejectionReason.TOUR_CLOSED)
    if is_scan and guest.status is GuestStatus.REJECTED:
        return Decision(SyncStatus.REJECTED, SyncRejectionReason.GUEST_REJECTED)
    if not is_transition_allowed(guest.status, action.payload.to_status):
        return Decision(SyncStatus.REJECTED, SyncRejectionReason.INVALID_TRANSITION)
    return Decision(SyncStatus.APPLIED)


def calculate_event_time(
    action: SyncAction, guest: Guest, sent_at: datetime, received_at: datetime
) -> datetime:
    """Subtract the action's age from received_at, which cancels a constant device clock error.

    The result lies between the guest's creation and received_at. The age is clamped before
    the subtraction, which could otherwise overflow.
    """
    age = min(sent_at - action.created_at, received_at - guest.created_at)
    return received_at - max(age, timedelta(0))
