from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, with_config
from typing_extensions import TypedDict

from tourcheck.fields import BlankAsNone, Name, ResponseModel, SingleLine, Trimmed
from tourcheck.tours.schemas import MAX_CAPACITY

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


class CalendarDay(ResponseModel):
    tour_date: date
    tour_count: int
