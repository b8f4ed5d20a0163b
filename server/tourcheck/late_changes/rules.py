"""Selects the stored late changes that are offered for recording."""

from collections.abc import Iterable

from tourcheck.guests.models import GuestStatus
from tourcheck.late_changes.models import LateChange


def get_offered_status(late_status: GuestStatus) -> GuestStatus:
    """The close would have set a booked guest to no_show."""
    return GuestStatus.NO_SHOW if late_status is GuestStatus.BOOKED else late_status


def is_offered(late_status: GuestStatus, guest_status: GuestStatus) -> bool:
    return guest_status not in (late_status, get_offered_status(late_status))


def select_offered_changes(late_changes: Iterable[LateChange]) -> list[LateChange]:
    """Return at most one per guest. Each guest's late_changes must be ordered by version."""
    last_changes = {change.guest_id: change for change in late_changes}.values()
    return [change for change in last_changes if is_offered(change.to_status, change.guest.status)]
