"""WebSocket messages. They carry no guest data: the app responds by fetching."""

from datetime import date
from functools import cached_property
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from tourcheck.fields import Trimmed

NOTIFY_CHANNEL = "tourcheck"


class Handshake(BaseModel):
    """The client's first message."""

    token: Annotated[str, Trimmed]


class Message(BaseModel):
    """An item in a socket's queue."""

    @cached_property
    def json_text(self) -> str:
        """Cached, because every socket of a partner sends the same instance."""
        return self.model_dump_json()


class Ready(Message):
    type: Literal["ready"] = "ready"


class Heartbeat(Message):
    type: Literal["heartbeat"] = "heartbeat"


class TourChanged(Message):
    type: Literal["tour_changed"] = "tour_changed"
    tour_id: UUID
    tour_date: date
    version: int


class ScheduleChanged(Message):
    """Replaces the up to 366 TourChanged messages of a series that is created or deleted."""

    type: Literal["schedule_changed"] = "schedule_changed"


class ConflictNoticeCreated(Message):
    type: Literal["conflict_notice_created"] = "conflict_notice_created"


class UserChanged(Message):
    type: Literal["user_changed"] = "user_changed"
    user_id: UUID


class SessionsChanged(Message):
    """Not sent to the client: it makes a socket verify its token again."""

    type: Literal["sessions_changed"] = "sessions_changed"


class ListenerDisconnected(Message):
    """Not sent to the client: it closes a socket that may have missed notifications."""


class Notification(BaseModel):
    """The NOTIFY payload: a message for a partner's sockets, or for those of one of its users."""

    partner_id: UUID
    recipient_id: UUID | None = None
    message: Annotated[
        TourChanged | ScheduleChanged | ConflictNoticeCreated | UserChanged | SessionsChanged,
        Field(discriminator="type"),
    ]
