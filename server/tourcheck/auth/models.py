from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tourcheck.base_model import Base
from tourcheck.clock import get_current_time
from tourcheck.staff.models import StaffUser


class Device(Base):
    """One row per user of a device, because a device sends only its signed-in user's queue."""

    __tablename__ = "devices"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(StaffUser.id), primary_key=True)
    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    last_seen_at: Mapped[datetime]


class StaffSession(Base):
    __tablename__ = "sessions"
    __table_args__ = (
        ForeignKeyConstraint(["user_id", "device_id"], [Device.user_id, Device.device_id]),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(StaffUser.id), index=True)
    device_id: Mapped[UUID]
    expires_at: Mapped[datetime]
    # The hash that this session's latest password change replaced, to recognize a repeated request.
    replaced_password_hash: Mapped[str | None]

    device: Mapped[Device] = relationship(lazy="raise", viewonly=True)
    user: Mapped[StaffUser] = relationship(lazy="raise")


class Passkey(Base):
    __tablename__ = "passkeys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(StaffUser.id), index=True)
    name: Mapped[str] = mapped_column(String(80))
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_used_at: Mapped[datetime | None]

    user: Mapped[StaffUser] = relationship(lazy="raise")


class SignInFailure(Base):
    __tablename__ = "sign_in_failures"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # A hash of the SecretKind and the typed partner code and username, which need not exist.
    account_key: Mapped[int] = mapped_column(BigInteger, index=True)
    failed_at: Mapped[datetime] = mapped_column(index=True)
