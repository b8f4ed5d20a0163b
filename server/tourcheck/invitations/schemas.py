from datetime import datetime
from enum import StrEnum, auto

from tourcheck.fields import ResponseModel


class InvitationStatus(StrEnum):
    SENDING = auto()
    SENT = auto()
    NOT_SENT = auto()
    EXPIRED = auto()


class Invitation(ResponseModel):
    status: InvitationStatus
    expires_at: datetime
