"""The columns of the two sheets, and their user-facing texts."""

from collections.abc import Callable
from datetime import date, datetime
from typing import Any, NamedTuple

from xlsxwriter.worksheet import Worksheet

Row = dict[str, Any]

LABEL_BY_ENUM_VALUE = {
    "open": "Open",
    "closed": "Closed",
    "booked": "Booked",
    "checked_in": "Checked-in",
    "no_show": "No-show",
    "rejected": "Rejected",
    "scan": "Scan",
    "manual": "By hand",
    "close": "Manifest closed",
    "override": "Override note",
}


class CellType(NamedTuple):
    number_format: str
    parse_value: Callable[[Any], object]
    # Not Worksheet.write, which would turn "=1+1" into a formula and "http://…" into a link.
    write_cell: Callable[..., int]
    is_wrapped: bool = False


def parse_time_of_day(timestamp: str) -> object:
    return datetime.fromisoformat(timestamp).time()


# The format "@" keeps a value as text when its cell is edited.
TEXT = CellType("@", str, Worksheet.write_string)
LONG_TEXT = CellType("General", str, Worksheet.write_string, is_wrapped=True)
LABEL = CellType("@", LABEL_BY_ENUM_VALUE.__getitem__, Worksheet.write_string)
COUNT = CellType("0", int, Worksheet.write_number)
DATE = CellType("ddd d mmm yyyy", date.fromisoformat, Worksheet.write_datetime)
TIME = CellType("hh:mm", parse_time_of_day, Worksheet.write_datetime)
TIMESTAMP = CellType("d mmm yyyy hh:mm", datetime.fromisoformat, Worksheet.write_datetime)


class Column(NamedTuple):
    title: str
    key: str
    cell_type: CellType = COUNT
    width: int = 13


DEPARTURE_COLUMNS = [
    Column("Date", "tour_date", DATE, 17),
    Column("Departure", "departure_at", TIME),
    Column("Tour", "tour_name", TEXT, 28),
]
NOTES_COLUMN = Column("Override notes", "notes", LONG_TEXT, 80)
TOUR_COLUMNS = [
    *DEPARTURE_COLUMNS,
    Column("Manifest", "status", LABEL),
    Column("Capacity", "capacity"),
    Column("People booked", "pax_expected"),
    Column("People checked in", "pax_checked_in"),
    Column("Still booked", "booked"),
    Column("Checked-in", "checked_in"),
    Column("No-show", "no_show"),
    Column("Rejected", "rejected"),
    Column("People checked in at close", "pax_checked_in_at_close", width=19),
    Column("Checked-in at close", "checked_in_at_close"),
    Column("No-show at close", "no_show_at_close"),
    Column("Rejected at close", "rejected_at_close"),
    Column("Late changes to review", "late_change_count", width=15),
    Column("Closed at", "closed_at", TIMESTAMP, 19),
    Column("Closed by", "closed_by_name", TEXT, 20),
    Column("Meeting point", "meeting_point", TEXT, 30),
    NOTES_COLUMN,
]
GUEST_COLUMNS = [
    *DEPARTURE_COLUMNS,
    Column("Name", "full_name", TEXT, 28),
    Column("Reference", "booking_ref", TEXT, 16),
    Column("Phone", "phone", TEXT, 17),
    Column("Party size", "party_size"),
    Column("Status", "status", LABEL),
    Column("Reject reason", "reject_reason", TEXT, 24),
    Column("Checked in at", "checked_in_at", TIMESTAMP, 19),
    Column("Status set by", "actor_name", TEXT, 20),
    Column("Method", "method", LABEL, 16),
    NOTES_COLUMN,
]


def format_note(note: Row, has_guest_row: bool) -> str:
    at = datetime.fromisoformat(note["at"])
    details = [note["actor_name"], f"{at.day} {at:%b %Y %H:%M}"]
    if note["guest_name"] and not has_guest_row:
        details.append(f"about {note['guest_name']}")
    if note["new_status"]:
        statuses = (note["from_status"], note["new_status"])
        details.append(" → ".join(LABEL_BY_ENUM_VALUE[status] for status in statuses))
    return f"({', '.join(details)}) {note['text']}"


def attach_notes(tours: list[Row], guests: list[Row], notes: list[Row]) -> None:
    """Add each note to its guest's row or, without such a row, to its tour's."""
    tours_by_id = {tour["id"]: tour for tour in tours}
    guests_by_id = {guest["id"]: guest for guest in guests}
    for note in notes:
        guest = guests_by_id.get(note["guest_id"])
        row = guest or tours_by_id[note["tour_id"]]
        text = format_note(note, has_guest_row=guest is not None)
        row["notes"] = f"{row['notes']}\n{text}" if "notes" in row else text


def build_total_row(tours: list[Row]) -> Row:
    count_keys = [column.key for column in TOUR_COLUMNS if column.cell_type is COUNT]
    totals = {key: sum(tour[key] or 0 for tour in tours) for key in count_keys}
    return {"tour_name": f"All {len(tours)} tours", **totals}
