from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, with_config
from typing_extensions import TypedDict

from tourcheck.fields import BlankAsNone, Name, ResponseModel, SingleLine, Trimmed
from tourcheck.tours.models import TourStatus

MAX_CAPACITY = 1000
MIN_TOUR_YEAR = 2000
MAX_TOUR_YEAR = 2100


def require_supported_year(tour_date: date) -> date:
    if not MIN_TOUR_YEAR <= tour_date.year <= MAX_TOUR_YEAR:
        raise ValueError(f"year {tour_date.year} is outside {MIN_TOUR_YEAR} to {MAX_TOUR_YEAR}")
    return tour_date


TourDate = Annotated[date, AfterValidator(require_supported_year)]
DepartureTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$"), Trimmed]
MeetingPoint = Annotated[Annotated[str, Field(max_length=120), SingleLine] | None, BlankAsNone]
Capacity = Annotated[int, Field(strict=True, ge=1, le=MAX_CAPACITY)]


class TourCreate(BaseModel):
    id: UUID
    name: Name
    tour_date: TourDate
    departure_time: DepartureTime
    meeting_point: MeetingPoint = None
    capacity: Capacity


@with_config(extra="forbid")
class TourUpdate(TypedDict, total=False):
    name: Name
    tour_date: TourDate
    departure_time: DepartureTime
    meeting_point: MeetingPoint
    capacity: Capacity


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
    name: str
    tour_date: date
    departure_at: datetime
    meeting_point: str | None
    capacity: int
    status: TourStatus
    closed_at: datetime | None
    closed_by: UUID | None
    version: int


class Tour(TourColumns):
    totals: Totals


class CalendarDay(ResponseModel):
    tour_date: date
    tour_count: int
