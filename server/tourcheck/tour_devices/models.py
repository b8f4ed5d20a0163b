from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tourcheck.auth.models import Device
from tourcheck.base_model import Base
from tourcheck.tours.models import Tour


class TourDevice(Base):
    """A device on which a user has opened the tour or changed a status in it."""

    __tablename__ = "tour_devices"
    __table_args__ = (
        ForeignKeyConstraint(["user_id", "device_id"], [Device.user_id, Device.device_id]),
    )

    tour_id: Mapped[UUID] = mapped_column(ForeignKey(Tour.id), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The first opening near the departure, or else the first opening.
    opened_at: Mapped[datetime | None]
    has_changed_status: Mapped[bool] = mapped_column(default=False)
