"""The sample partners' staff: the test logins of accounts.json, and invited users."""

import json
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.migrate import SERVER_DIRECTORY
from dev.provision import PartnerEntry
from tourcheck.accounts.schemas import StaffProfile
from tourcheck.accounts.service import create_staff_user
from tourcheck.invitations.models import DeliveryStatus
from tourcheck.invitations.service import INVITATION_LIFETIME, create_invitation
from tourcheck.partners.models import Partner
from tourcheck.staff.models import StaffRole

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"

# username, display_name, delivery_status, age of the invitation
INVITED_GUIDES = [
    ("lena", "Lena Fischer", DeliveryStatus.SENT, timedelta(hours=1)),
    ("omar", "Omar Haddad", DeliveryStatus.NOT_SENT, timedelta(hours=3)),
    ("sofia", "Sofia Almeida", DeliveryStatus.SENT, timedelta(days=9)),
]


def read_partner_entries() -> list[PartnerEntry]:
    entries: list[PartnerEntry] = json.loads(ACCOUNTS_PATH.read_bytes())
    return entries


def format_test_logins() -> str:
    lines = ["Test logins (partner code, username, password):"]
    for entry in read_partner_entries():
        for user in entry["users"]:
            label = user["role"] if user.get("active", True) else "disabled"
            lines.append(
                f"  {entry['code']:<9} {user['username']:<6} {user['password']:<19} {label}"
            )
    return "\n".join(lines)


async def create_invited_guides(db_session: AsyncSession, partner: Partner, now: datetime) -> None:
    for username, display_name, delivery_status, age in INVITED_GUIDES:
        profile = StaffProfile(
            username=username,
            display_name=display_name,
            email=f"{username}@example.com",
            role=StaffRole.GUIDE,
        )
        user = await create_staff_user(db_session, partner, uuid4(), profile)
        invitation = await create_invitation(db_session, user, uuid4(), delivery_status)
        invitation.created_at = now - age
        invitation.expires_at = invitation.created_at + INVITATION_LIFETIME
