"""Erases the phone numbers, remarks and event positions of a partner's past tours."""

from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError, ErrorCode
from tourcheck.guests.models import Guest, StatusEvent
from tourcheck.guests.schemas import ErasureRequest
from tourcheck.partners.models import Partner
from tourcheck.partners.service import get_partner_by_code
from tourcheck.realtime.publisher import publish_schedule_change
from tourcheck.tours.models import Tour

HAS_ERASABLE_DETAILS = Guest.phone.is_not(None) | Guest.remark.is_not(None)
HAS_POSITION = StatusEvent.lat.is_not(None)


class ErasureCounts(NamedTuple):
    tour_count: int
    phone_count: int
    remark_count: int
    position_count: int


def build_past_tour_filter(partner: Partner, request: ErasureRequest) -> ColumnElement[bool]:
    """Refuse a future date, with which a typing error would erase upcoming bookings."""
    today = get_current_time().astimezone(ZoneInfo(partner.time_zone)).date()
    if request.before > today:
        message = f"before={request.before} is in the future, expected {today} or earlier"
        raise DomainError(ErrorCode.INVALID_INPUT, message, "before")
    return (Tour.partner_id == partner.id) & (Tour.tour_date < request.before)


async def count_erasable_values(db_session: AsyncSession, request: ErasureRequest) -> ErasureCounts:
    partner = await get_partner_by_code(db_session, request.partner_code)
    tour_filter = build_past_tour_filter(partner, request)
    count_queries = [
        select(func.count(Tour.id)),
        select(func.count(Guest.phone)).join(Tour),
        select(func.count(Guest.remark)).join(Tour),
        select(func.count(StatusEvent.lat)).join(Tour),
    ]
    counts = await db_session.execute(
        select(*[query.where(tour_filter).scalar_subquery() for query in count_queries])
    )
    return ErasureCounts(*counts.one())


async def erase_past_guest_data(db_session: AsyncSession, request: ErasureRequest) -> None:
    partner = await get_partner_by_code(db_session, request.partner_code)
    tour_filter = build_past_tour_filter(partner, request)
    await db_session.execute(
        select(Tour.id).where(tour_filter).order_by(Tour.id).with_for_update(key_share=True)
    )

    # The new versions make phones replace their cached guests, and invalidate the RowCache.
    changed_tour_ids = union(
        select(Guest.tour_id).where(HAS_ERASABLE_DETAILS),
        select(StatusEvent.tour_id).where(HAS_POSITION),
    )
    tours = await db_session.scalars(select(Tour).where(tour_filter, Tour.id.in_(changed_tour_ids)))
    for tour in tours:
        tour.increment_version()
    await db_session.execute(
        update(Guest)
        .where(Guest.tour_id == Tour.id, tour_filter, HAS_ERASABLE_DETAILS)
        .values(phone=None, remark=None, version=Tour.version, updated_at=get_current_time()),
        execution_options={"synchronize_session": False},
    )
    await db_session.execute(
        update(StatusEvent)
        .where(StatusEvent.tour_id == Tour.id, tour_filter, HAS_POSITION)
        .values(lat=None, lng=None),
        execution_options={"synchronize_session": False},
    )
    publish_schedule_change(db_session, partner.id)
