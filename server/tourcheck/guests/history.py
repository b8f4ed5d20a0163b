"""Pure queries on one guest's history, which is ordered by version."""

from collections.abc import Sequence
from typing import TypeVar

from tourcheck.auth.models import StaffSession
from tourcheck.guests.models import GuestStatus, HistoryEntry

EntryT = TypeVar("EntryT", bound=HistoryEntry)


def get_latest_status(history: Sequence[HistoryEntry]) -> GuestStatus:
    return history[-1].to_status if history else GuestStatus.BOOKED


def get_status_at_version(history: Sequence[HistoryEntry], version: int) -> GuestStatus:
    return get_latest_status([entry for entry in history if entry.version <= version])


def find_unseen_entry(
    history: Sequence[EntryT], session: StaffSession, base_version: int
) -> EntryT | None:
    """Return the latest entry if another device or another user wrote it after base_version."""
    if not history:
        return None
    entry = history[-1]
    is_own = entry.actor_id == session.user.id and entry.device_id == session.device_id
    return entry if entry.version > base_version and not is_own else None
