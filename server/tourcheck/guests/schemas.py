from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, with_config
from typing_extensions import TypedDict

from tourcheck.fields import BlankAsNone, Name, ResponseModel, SingleLine, Trimmed
from tourcheck.guests.models import EventMethod, GuestStatus
from tourcheck.partners.schemas import PartnerCodeLookup

MAX_BATCH_GUEST_COUNT = 1000
MAX_REJECT_REASON_LENGTH = 200
E164_PATTERN = r"^\+[1-9][0-9]{1,14}$"

Phone = Annotated[Annotated[str, Field(pattern=E164_PATTERN), SingleLine] | None, BlankAsNone]
BookingRef = Annotated[Annotated[str, Field(max_length=32), SingleLine] | None, BlankAsNone]
Remark = Annotated[Annotated[str, Field(max_length=200), SingleLine] | None, BlankAsNone]
QrToken = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{22}$")]
PartySize = Annotated[int, Field(strict=True, ge=1, le=50)]
RejectReason = Annotated[str, Field(min_length=3, max_length=MAX_REJECT_REASON_LENGTH), Trimmed]


class NewGuest(BaseModel):
    id: UUID
    full_name: Name
    phone: Phone = None
    party_size: PartySize
    booking_ref: BookingRef = None
    remark: Remark = None
    qr_token: QrToken


class GuestCreate(NewGuest):
    tour_id: UUID


class GuestBatchCreate(BaseModel):
    tour_id: UUID
    guests: Annotated[list[NewGuest], Field(min_length=1, max_length=MAX_BATCH_GUEST_COUNT)]


class GuestMove(BaseModel):
    """The id, tour and token of the guest that replaces the moved one."""

    id: UUID
    tour_id: UUID
    qr_token: QrToken


class PassReplace(BaseModel):
    qr_token: QrToken


@with_config(extra="forbid")
class GuestUpdate(TypedDict, total=False):
    """A null phone or remark clears it, and a null booking_ref generates a new reference."""

    full_name: Name
    phone: Phone
    party_size: PartySize
    booking_ref: BookingRef
    remark: Remark


class ErasureRequest(BaseModel):
    partner_code: PartnerCodeLookup
    before: date


class Guest(ResponseModel):
    id: UUID
    tour_id: UUID
    booking_ref: str
    full_name: str
    phone: str | None
    party_size: int
    remark: str | None
    status: GuestStatus
    reject_reason: str | None
    qr_token: str
    previous_qr_token: str | None
    checked_in_at: datetime | None
    created_at: datetime
    updated_at: datetime
    version: int


class StatusEvent(ResponseModel):
    id: UUID
    guest_id: UUID
    from_status: GuestStatus
    to_status: GuestStatus
    method: EventMethod
    actor_id: UUID
    actor_name: str
    device_id: UUID
    at: datetime
    received_at: datetime
    reject_reason: str | None
    lat: float | None
    lng: float | None
    client_event_id: UUID
    version: int
