"""Records when the server last received a request or a socket message from each device."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from tourcheck.auth.models import Device
from tourcheck.clock import get_current_time

# Below the heartbeat interval, so that every heartbeat reply is written.
MIN_WRITE_INTERVAL = timedelta(seconds=15)


async def register_device(
    db_session: AsyncSession, user_id: UUID, device_id: UUID, now: datetime
) -> None:
    await db_session.execute(
        insert(Device)
        .values(user_id=user_id, device_id=device_id, last_seen_at=now)
        .on_conflict_do_update(constraint="pk_devices", set_={"last_seen_at": now})
    )


async def update_last_seen_at(db_session: AsyncSession, device: Device) -> None:
    """Write at most once per MIN_WRITE_INTERVAL."""
    now = get_current_time()
    if now - device.last_seen_at < MIN_WRITE_INTERVAL:
        return
    # A concurrent request of the device keeps the row locked while it waits for a tour's lock.
    unlocked_row = (
        select(Device.user_id, Device.device_id)
        .where(Device.user_id == device.user_id, Device.device_id == device.device_id)
        .with_for_update(key_share=True, skip_locked=True)
    )
    await db_session.execute(
        update(Device)
        .where(tuple_(Device.user_id, Device.device_id).in_(unlocked_row))
        .values(last_seen_at=now)
    )
    # A socket's device is detached from db_session, so the UPDATE does not refresh it.
    set_committed_value(device, "last_seen_at", now)
