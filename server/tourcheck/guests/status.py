"""The status transitions, and the one function that applies them."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import flag_modified

from tourcheck.auth.models import StaffSession
from tourcheck.fields import Position
from tourcheck.guests.models import EventMethod, Guest, GuestStatus, StatusEvent
from tourcheck.tours.models import Tour

ALLOWED_TRANSITIONS = {
    GuestStatus.BOOKED: {GuestStatus.CHECKED_IN, GuestStatus.NO_SHOW, GuestStatus.REJECTED},
    GuestStatus.CHECKED_IN: {GuestStatus.BOOKED, GuestStatus.REJECTED},
    GuestStatus.NO_SHOW: {GuestStatus.BOOKED, GuestStatus.CHECKED_IN},
    GuestStatus.REJECTED: {GuestStatus.BOOKED, GuestStatus.CHECKED_IN},
}


@dataclass(frozen=True)
class StatusChange:
    to_status: GuestStatus
    method: EventMethod
    session: StaffSession
    at: datetime
    received_at: datetime
    position: Position
    reject_reason: str | None = None
    # None for an event that no pending action caused.
    client_event_id: UUID | None = None


def is_transition_allowed(from_status: GuestStatus, to_status: GuestStatus) -> bool:
    return to_status in ALLOWED_TRANSITIONS[from_status]


def change_guest_status(
    db_session: AsyncSession, tour: Tour, guest: Guest, change: StatusChange
) -> StatusEvent:
    """Update the guest and add its status event. The caller holds the tour's lock."""
    event = StatusEvent(
        id=uuid4(),
        tour_id=tour.id,
        guest_id=guest.id,
        from_status=guest.status,
        to_status=change.to_status,
        method=change.method,
        actor=change.session.user,
        actor_id=change.session.user.id,
        device_id=change.session.device_id,
        at=change.at,
        received_at=change.received_at,
        reject_reason=change.reject_reason if change.to_status is GuestStatus.REJECTED else None,
        lat=change.position.lat,
        lng=change.position.lng,
        client_event_id=change.client_event_id or uuid4(),
        version=tour.increment_version(is_status_event=True),
    )
    db_session.add(event)

    guest.status = event.to_status
    guest.reject_reason = event.reject_reason
    guest.checked_in_at = event.at if event.to_status is GuestStatus.CHECKED_IN else None
    guest.updated_at = event.received_at
    guest.version = event.version
    # The ORM batches only UPDATEs with identical column lists, so unchanged values are
    # written too.
    for attribute_name in ("status", "reject_reason", "checked_in_at"):
        flag_modified(guest, attribute_name)
    return event
