"""Converts between a partner's wall-clock time and an instant."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from tourcheck.errors import DomainError, ErrorCode


def format_departure_time(departure_at: datetime, time_zone: str) -> str:
    return f"{departure_at.astimezone(ZoneInfo(time_zone)):%H:%M}"


def calculate_departure_at(tour_date: date, departure_time: str, time_zone: str) -> datetime:
    """A time that daylight saving repeats takes its first occurrence; a skipped one is refused."""
    local_time = datetime.combine(
        tour_date, time.fromisoformat(departure_time), ZoneInfo(time_zone)
    )
    departure_at = local_time.astimezone(UTC)
    if format_departure_time(departure_at, time_zone) != departure_time:
        raise DomainError(
            ErrorCode.NONEXISTENT_TIME,
            f"departure_time={departure_time} does not exist on {tour_date} in {time_zone}",
            "departure_time",
        )
    return departure_at
