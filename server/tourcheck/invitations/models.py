from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tourcheck.base_model import Base
from tourcheck.staff.models import StaffUser


class DeliveryStatus(StrEnum):
    SENDING = auto()
    SENT = auto()
    NOT_SENT = auto()


class Invitation(Base):
    """A user's latest invitation. A redeemed one is kept to recognize a repeated activation."""

    __tablename__ = "invitations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(StaffUser.id), unique=True)
    # One per delivery attempt. All stay valid, because a mail can arrive although SMTP failed.
    code_hashes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    delivery_status: Mapped[DeliveryStatus]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    redeemed_at: Mapped[datetime | None]

    user: Mapped[StaffUser] = relationship(lazy="raise")
