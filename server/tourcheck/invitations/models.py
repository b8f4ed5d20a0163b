from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tourcheck.database import Base
from tourcheck.staff.models import StaffUser


class DeliveryStatus(StrEnum):
    SENDING = auto()
    SENT = auto()
    NOT_SENT = auto()


class Invitation(Base):
    """A user's one unredeemed invitation. Redeeming or replacing it deletes the row."""

    __tablename__ = "invitations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(StaffUser.id), unique=True)
    # Null until the worker generates the code.
    code_hash: Mapped[str | None]
    delivery_status: Mapped[DeliveryStatus]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    user: Mapped[StaffUser] = relationship(lazy="raise")
