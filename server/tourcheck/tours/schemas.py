from datetime import date, datetime
from uuid import UUID

from tourcheck.fields import ResponseModel
from tourcheck.tours.models import TourStatus

MAX_CAPACITY = 1000


class Totals(ResponseModel):
    """The four statuses count bookings, and the pax fields count people."""

    booked: int
    checked_in: int
    no_show: int
    rejected: int
    pax_checked_in: int
    pax_expected: int


class TourColumns(ResponseModel):
    id: UUID
    series_id: UUID | None
    name: str
    tour_date: date
    departure_at: datetime
    meeting_point: str | None
    capacity: int
    status: TourStatus
    closed_at: datetime | None
    closed_by: UUID | None
    late_change_count: int
    version: int
    bookings_version: int


class Tour(TourColumns):
    totals: Totals
