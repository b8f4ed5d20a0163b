from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import (
    AwareDatetime,
    BaseModel,
    Field,
    ValidationInfo,
    field_validator,
    model_validator,
)

from tourcheck.fields import BlankAsNone, Position, ResponseModel, Trimmed, Version
from tourcheck.guests.models import GuestStatus
from tourcheck.guests.schemas import Guest, RejectReason, StatusEvent
from tourcheck.sync.models import SyncRejectionReason, SyncStatus

MAX_ACTION_COUNT = 500


class SyncPayload(Position):
    tour_id: UUID
    guest_id: UUID
    to_status: GuestStatus
    base_version: Version
    reject_reason: Annotated[RejectReason | None, BlankAsNone, Field(validate_default=True)] = None
    # Not checked against the token pattern: a malformed token is rejected like a wrong one.
    qr_token: Annotated[str, Field(max_length=128), Trimmed] | None = None

    @field_validator("reject_reason")
    @classmethod
    def require_reason_to_reject(cls, reason: str | None, info: ValidationInfo) -> str | None:
        if info.data.get("to_status") is not GuestStatus.REJECTED:
            return None
        if reason is None:
            raise ValueError("reject_reason is required for to_status=rejected")
        return reason


class SyncAction(BaseModel):
    client_event_id: UUID
    kind: Literal["scan", "manual"]
    created_at: AwareDatetime
    payload: SyncPayload

    @model_validator(mode="after")
    def require_scan_to_check_in(self) -> Self:
        if self.kind == "scan" and self.payload.to_status is not GuestStatus.CHECKED_IN:
            raise ValueError(
                f"kind=scan has to_status={self.payload.to_status}, expected checked_in"
            )
        return self


class SyncRequest(BaseModel):
    sent_at: AwareDatetime
    actions: Annotated[list[SyncAction], Field(max_length=MAX_ACTION_COUNT)]


class SyncResult(ResponseModel):
    client_event_id: UUID
    status: SyncStatus
    reason: SyncRejectionReason | None
    event: StatusEvent | None = Field(
        description="The written event, or the guest's latest event when it caused the result."
    )
    replaced_event: StatusEvent | None = Field(
        description="The unseen event that an applied action replaced."
    )
    closed_by_name: str | None = Field(description="For tour_closed, who had closed the tour.")


class SyncResponse(ResponseModel):
    results: list[SyncResult]
    guests: list[Guest]
    deleted_guest_ids: list[UUID]
