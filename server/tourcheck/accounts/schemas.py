from uuid import UUID

from pydantic import BaseModel, StrictBool, with_config
from typing_extensions import TypedDict

from tourcheck.fields import Name
from tourcheck.invitations.schemas import Invitation
from tourcheck.partners.schemas import PartnerCodeLookup
from tourcheck.staff.models import StaffRole
from tourcheck.staff.schemas import Email, NewPassword, StaffUser, Username


class StaffProfile(BaseModel):
    username: Username
    display_name: Name
    email: Email | None = None
    role: StaffRole


class StaffCreate(StaffProfile):
    id: UUID
    email: Email


class InvitationCreate(BaseModel):
    id: UUID


class UserProvision(StaffProfile):
    """A staff user that the system administrator creates, with a password and no invitation."""

    partner_code: PartnerCodeLookup
    password: NewPassword


@with_config(extra="forbid")
class StaffUpdate(TypedDict, total=False):
    username: Username
    display_name: Name
    role: StaffRole
    active: StrictBool
    email: Email


class StaffAccount(StaffUser):
    is_activated: bool
    invitation: Invitation | None
