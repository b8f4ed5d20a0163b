"""Records and lists the devices that work on a tour. Nothing here changes the tour's version."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import Device, StaffSession
from tourcheck.clock import get_current_time
from tourcheck.row_writes import insert_rows
from tourcheck.staff.models import StaffUser
from tourcheck.tour_devices import schemas
from tourcheck.tour_devices.models import TourDevice
from tourcheck.tour_devices.rules import is_near_departure, may_hold_changes
from tourcheck.tours.access import get_tour
from tourcheck.tours.models import Tour

STATUS_CHANGE_UPSERT = insert(TourDevice).on_conflict_do_update(
    constraint="pk_tour_devices",
    set_={"has_changed_status": True},
    where=~TourDevice.has_changed_status,
)


def build_primary_key(session: StaffSession, tour_id: UUID) -> dict[str, UUID]:
    return {"tour_id": tour_id, "user_id": session.user.id, "device_id": session.device_id}


async def record_tour_opening(db_session: AsyncSession, session: StaffSession, tour: Tour) -> None:
    """Write only the first opening, and the first one near the departure."""
    now = get_current_time()
    primary_key = build_primary_key(session, tour.id)
    opened_at = await db_session.scalar(select(TourDevice.opened_at).filter_by(**primary_key))
    if is_near_departure(opened_at, tour.departure_at):
        return
    if opened_at is None or is_near_departure(now, tour.departure_at):
        await db_session.execute(
            insert(TourDevice)
            .values(**primary_key, opened_at=now)
            .on_conflict_do_update(constraint="pk_tour_devices", set_={"opened_at": now})
        )


async def record_action_sender(
    db_session: AsyncSession, session: StaffSession, tour_ids: Collection[UUID]
) -> None:
    """Record that the session's device has sent actions for tour_ids, whatever their results."""
    rows = [
        {**build_primary_key(session, tour_id), "has_changed_status": True} for tour_id in tour_ids
    ]
    await insert_rows(db_session, STATUS_CHANGE_UPSERT, rows)


async def list_other_devices(
    db_session: AsyncSession, session: StaffSession, tour_id: UUID
) -> list[schemas.TourDevice]:
    tour = await get_tour(db_session, session.user.partner_id, tour_id)
    rows = await db_session.execute(
        select(TourDevice, Device.last_seen_at, StaffUser.display_name)
        .join_from(TourDevice, Device)
        .join(StaffUser)
        .where(TourDevice.tour_id == tour.id, TourDevice.device_id != session.device_id)
    )
    now = get_current_time()
    devices = [
        schemas.TourDevice(
            device_id=tour_device.device_id,
            actor_name=actor_name,
            last_seen_at=last_seen_at,
            may_hold_changes=may_hold_changes(tour_device, tour.departure_at, now - last_seen_at),
        )
        for tour_device, last_seen_at, actor_name in rows
    ]
    # A shared device is listed once: for a user who may have left pending actions on it, or
    # else for its latest user.
    devices.sort(key=lambda device: (device.may_hold_changes, device.last_seen_at))
    return list({device.device_id: device for device in devices}.values())
