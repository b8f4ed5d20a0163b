"""The user-facing texts of the notes that resolve late changes."""

from datetime import date
from zoneinfo import ZoneInfo

from tourcheck.guests.models import EventMethod, GuestStatus
from tourcheck.late_changes.models import LateChange

MANUAL_VERB_BY_STATUS = {
    GuestStatus.BOOKED: "set back to booked",
    GuestStatus.CHECKED_IN: "checked in manually",
    GuestStatus.NO_SHOW: "marked no-show",
    GuestStatus.REJECTED: "rejected",
}


def format_change(change: LateChange, tour_date: date, time_zone: str) -> str:
    """Return a phrase like "scanned by Gina at 15:44", with the date unless it is tour_date."""
    is_scan = change.method is EventMethod.SCAN
    verb = "scanned" if is_scan else MANUAL_VERB_BY_STATUS[change.to_status]
    local_time = change.at.astimezone(ZoneInfo(time_zone))
    date_text = "" if local_time.date() == tour_date else f" on {local_time.day} {local_time:%b}"
    return f"{verb} by {change.actor_name}{date_text} at {local_time:%H:%M}"


def format_record_note(change: LateChange, tour_date: date, time_zone: str) -> str:
    text = f"Synced after the close: {format_change(change, tour_date, time_zone)}."
    return f"{text} Reason: {change.reject_reason}" if change.reject_reason else text


def format_discard_note(
    changes: list[LateChange], tour_date: date, time_zone: str, max_length: int
) -> str:
    """List as many of the changes as fit into max_length, and count the rest."""
    count_text = "1 change" if len(changes) == 1 else f"{len(changes)} changes"
    prefix = f"Discarded {count_text} that synced after the close"
    text = f"{prefix}."
    items = []
    for change in changes:
        items.append(f"{change.guest.full_name} ({format_change(change, tour_date, time_zone)})")
        omitted_count = len(changes) - len(items)
        suffix = f" and {omitted_count} more" if omitted_count else ""
        longer_text = f"{prefix}: {', '.join(items)}{suffix}."
        if len(longer_text) > max_length:
            break
        text = longer_text
    return text
