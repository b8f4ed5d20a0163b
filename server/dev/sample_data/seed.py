"""Adds the sample data for the dates around today. Seeding again duplicates nothing."""

import sys
from datetime import date, datetime, timedelta
from uuid import uuid4, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.provision import create_partner_with_users
from dev.sample_data.accounts import create_invited_guides, read_partner_entries
from dev.sample_data.activity import (
    NOTE_DELAY,
    check_in_guests,
    close_sample_tour,
    replace_first_pass,
    sync_late_scans,
)
from dev.sample_data.guests import build_guests
from dev.sample_data.schedule import TourTemplate, get_previous_tour_date, list_departures
from tourcheck.auth.models import StaffSession
from tourcheck.database import open_transaction
from tourcheck.partners.models import Partner
from tourcheck.schedule.schemas import TourCreate
from tourcheck.schedule.service import create_tour
from tourcheck.staff.models import StaffUser
from tourcheck.tours.models import Tour

BOOKING_AGE = timedelta(days=14)


async def seed_partners(db_session: AsyncSession, now: datetime) -> list[Partner]:
    entries = read_partner_entries()
    main_code = entries[0]["code"]
    partners = {partner.code: partner for partner in await db_session.scalars(select(Partner))}
    if partners and main_code not in partners:
        sys.exit(
            f"Refusing to add sample data: the database has partners, but not {main_code}. "
            "Set DATABASE_URL to another database, or pass --no-sample-data."
        )
    for entry in entries:
        if entry["code"] not in partners:
            partners[entry["code"]] = await create_partner_with_users(db_session, entry)
            if entry["code"] == main_code:
                await create_invited_guides(db_session, partners[main_code], now)
    return [partners[entry["code"]] for entry in entries]


async def get_or_create_tour(
    db_session: AsyncSession,
    partner: Partner,
    template: TourTemplate,
    tour_date: date,
    now: datetime,
) -> Tour:
    tour_id = uuid5(partner.id, f"{tour_date} {template.name}")
    tour = await db_session.get(Tour, tour_id)
    if tour is None:
        request = TourCreate(id=tour_id, tour_date=tour_date, **vars(template))
        tour = await create_tour(db_session, partner, request)
        tour.series_id = uuid5(partner.id, template.name) if template.is_daily else None
        db_session.add_all(build_guests(tour, template.booking_count, now - BOOKING_AGE))
    return tour


def calculate_next_departure(local_now: datetime) -> datetime:
    """Return the quarter hour that is 15 to 30 minutes ahead, or the day's last minute."""
    minute_start = local_now.replace(second=0, microsecond=0)
    quarter_hour = minute_start + timedelta(minutes=30 - local_now.minute % 15)
    return min(quarter_hour, minute_start.replace(hour=23, minute=59))


async def add_activity(
    db_session: AsyncSession,
    tour: Tour,
    template: TourTemplate,
    sessions: list[StaffSession],
    local_now: datetime,
) -> None:
    """Write the events that a tour with only booked guests would have by local_now."""
    age_in_days = (local_now.date() - tour.tour_date).days
    if template.is_check_in_active and age_in_days == 0:
        tour.departure_at = calculate_next_departure(local_now)
        await replace_first_pass(db_session, tour)
        await check_in_guests(
            db_session, tour, sessions, checked_in_fraction=0.6, end_time=local_now
        )
    elif tour.departure_at <= local_now:
        await check_in_guests(
            db_session, tour, sessions, checked_in_fraction=0.9, end_time=tour.departure_at
        )
        # An earlier close would give the manifest or a note a time in the future.
        if local_now < tour.departure_at + NOTE_DELAY:
            return
        if not template.is_closed_late or age_in_days > 1:
            await close_sample_tour(db_session, tour, sessions[-1], template.has_notes)
        if template.has_late_changes and tour.tour_date == get_previous_tour_date(local_now.date()):
            await sync_late_scans(db_session, tour, sessions[0])


async def seed_tours(db_session: AsyncSession, partner: Partner, now: datetime) -> None:
    local_now = now.astimezone(ZoneInfo(partner.time_zone))
    users = await db_session.scalars(
        select(StaffUser)
        .where(StaffUser.partner_id == partner.id)
        .where(StaffUser.active, StaffUser.password_hash.is_not(None))
        .order_by(StaffUser.username)
    )
    # Never stored: they only give the sample events an actor and a device.
    sessions = [StaffSession(user=user, user_id=user.id, device_id=uuid4()) for user in users]

    for tour_date, template in list_departures(partner.code, local_now.date()):
        tour = await get_or_create_tour(db_session, partner, template, tour_date, now)
        is_unchanged = tour.version == 1 + template.booking_count
        if is_unchanged:
            await add_activity(db_session, tour, template, sessions, local_now)


async def seed_database(database_url: str, now: datetime) -> None:
    async with open_transaction(database_url) as db_session:
        for partner in await seed_partners(db_session, now):
            await seed_tours(db_session, partner, now)
