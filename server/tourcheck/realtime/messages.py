"""WebSocket messages, and the notifications between processes that cause them."""

from functools import cached_property
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from tourcheck.fields import Trimmed
from tourcheck.tours.schemas import Tour

NOTIFY_CHANNEL = "tourcheck"
# A handshake with this many ids fits into a message of 4,096 bytes.
MAX_SUBSCRIBED_TOUR_COUNT = 80

TourIds = Annotated[frozenset[UUID], Field(max_length=MAX_SUBSCRIBED_TOUR_COUNT)]


class Handshake(BaseModel):
    """The client's first message."""

    token: Annotated[str, Trimmed]
    tour_ids: TourIds


class ClientMessage(BaseModel):
    """A later message of the client. tour_ids replaces its subscriptions."""

    type: Literal["heartbeat", "subscribe"]
    tour_ids: TourIds | None = None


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
    """Not sent to the client: it makes each process read the tour and push it."""

    type: Literal["tour_changed"] = "tour_changed"
    tour_id: UUID


class ToursChanged(Message):
    """Summaries: the partner's changed tours with their totals, and without their rows."""

    type: Literal["tours_changed"] = "tours_changed"
    tours: list[Tour] = Field(default_factory=list)
    deleted_tour_ids: list[UUID] = Field(default_factory=list)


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


class Notification(BaseModel):
    """The NOTIFY payload: a message for a partner's sockets, or for those of one of its users."""

    partner_id: UUID
    recipient_id: UUID | None = None
    message: Annotated[
        TourChanged | ScheduleChanged | ConflictNoticeCreated | UserChanged | SessionsChanged,
        Field(discriminator="type"),
    ]
