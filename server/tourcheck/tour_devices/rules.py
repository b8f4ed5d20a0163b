"""Decides whether a device may hold pending actions for a tour."""

from datetime import datetime, timedelta

from tourcheck.tour_devices.models import TourDevice

OFFLINE_THRESHOLD = timedelta(minutes=1)
DEPARTURE_WINDOW = timedelta(hours=2)


def is_near_departure(opened_at: datetime | None, departure_at: datetime) -> bool:
    return opened_at is not None and abs(opened_at - departure_at) <= DEPARTURE_WINDOW


def may_hold_changes(
    tour_device: TourDevice, departure_at: datetime, time_since_last_seen: timedelta
) -> bool:
    return time_since_last_seen > OFFLINE_THRESHOLD and (
        tour_device.has_changed_status or is_near_departure(tour_device.opened_at, departure_at)
    )
