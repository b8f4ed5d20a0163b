import re
from datetime import datetime
from enum import StrEnum, auto

from tourcheck.fields import ResponseModel, clean_single_line

# Whitespace, the hyphen, and the dashes that keyboards and mail clients substitute for it.
SEPARATOR = re.compile(r"[\s\-\u2010-\u2015\u2212]")


def normalize_invitation_code(value: object) -> str:
    return SEPARATOR.sub("", clean_single_line(value)).upper()


class InvitationStatus(StrEnum):
    SENDING = auto()
    SENT = auto()
    NOT_SENT = auto()
    EXPIRED = auto()


class Invitation(ResponseModel):
    status: InvitationStatus
    expires_at: datetime
