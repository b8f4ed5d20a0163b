from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tourcheck.base_model import Base
from tourcheck.clock import get_current_time


class Partner(Base):
    __tablename__ = "partners"
    __table_args__ = (CheckConstraint("code = upper(code)", name="code_is_upper_case"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    code: Mapped[str] = mapped_column(unique=True)
    time_zone: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
