"""Which sample tours run on which dates."""

import calendar
from dataclasses import dataclass
from datetime import date, timedelta

DAY_OFFSETS = range(-3, 8)


@dataclass(frozen=True)
class TourTemplate:
    name: str
    departure_time: str
    meeting_point: str
    capacity: int
    booking_count: int
    # Today's departure moves to shortly after the time of seeding, with 60% checked in.
    is_check_in_active: bool = False
    # The manifest is still open on the day after the departure.
    is_closed_late: bool = False
    has_notes: bool = False
    # Applies to the last departure before today.
    has_late_changes: bool = False
    is_daily: bool = True


TEMPLATES_BY_PARTNER_CODE = {
    "ATLANTIC": [
        TourTemplate(
            "Tagus Sunrise Cruise", "06:30", "Doca de Belém, pier 2", 36, 13, has_notes=True
        ),
        TourTemplate(
            "Sintra & Cabo da Roca",
            "09:00",
            "Praça dos Restauradores",
            54,
            21,
            has_late_changes=True,
            is_check_in_active=True,
        ),
        TourTemplate("Alfama Food Walk", "14:15", "Largo das Portas do Sol", 20, 7),
        TourTemplate(
            "Madeira Overnight Ferry",
            "22:00",
            "Santa Apolónia terminal, gate B",
            1000,
            500,
            is_closed_late=True,
            is_daily=False,
        ),
        TourTemplate("Lisbon by Night", "23:50", "Cais do Sodré", 28, 10, is_closed_late=True),
    ],
    "PACIFIC": [
        TourTemplate("Monterey Whale Watch", "08:30", "Old Wharf", 44, 16, is_check_in_active=True),
        TourTemplate("Big Sur Sunset Drive", "16:00", "Custom House Plaza", 18, 6),
    ],
}


def list_departures(partner_code: str, today: date) -> list[tuple[date, TourTemplate]]:
    """Sundays have no tours, unless today is one."""
    tour_dates = [today + timedelta(days=offset) for offset in DAY_OFFSETS]
    return [
        (tour_date, template)
        for tour_date in tour_dates
        for template in TEMPLATES_BY_PARTNER_CODE.get(partner_code, [])
        if tour_date == today or (template.is_daily and tour_date.weekday() != calendar.SUNDAY)
    ]


def get_previous_tour_date(today: date) -> date:
    return today - timedelta(days=2 if today.weekday() == calendar.MONDAY else 1)
