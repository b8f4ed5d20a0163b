from datetime import date
from uuid import UUID

from anyio import CapacityLimiter, to_process
from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.exports.queries import read_export_json
from tourcheck.exports.workbook import build_workbook
from tourcheck.partners.models import Partner
from tourcheck.schedule.queries import build_date_range_filter
from tourcheck.tours.access import build_partner_tour_filter, get_tour
from tourcheck.tours.models import Tour

MAX_CONCURRENT_EXPORTS = 2


async def export_tours(
    db_session: AsyncSession,
    limiter: CapacityLimiter,
    partner: Partner,
    tour_filter: ColumnElement[bool],
) -> bytes:
    export_json = await read_export_json(
        db_session, build_partner_tour_filter(partner.id) & tour_filter, partner.time_zone
    )
    # Returns the connection to the pool before the slow step.
    await db_session.commit()
    # A thread would compete with the event loop for the GIL, and delay every other request.
    return await to_process.run_sync(build_workbook, export_json, limiter=limiter)


async def export_tour(
    db_session: AsyncSession, limiter: CapacityLimiter, partner: Partner, tour_id: UUID
) -> bytes:
    tour = await get_tour(db_session, partner.id, tour_id)
    return await export_tours(db_session, limiter, partner, Tour.id == tour.id)


async def export_date_range(
    db_session: AsyncSession,
    limiter: CapacityLimiter,
    partner: Partner,
    start_date: date,
    end_date: date,
) -> bytes:
    date_filter = build_date_range_filter(start_date, end_date)
    return await export_tours(db_session, limiter, partner, date_filter)
