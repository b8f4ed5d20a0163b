"""Creates a partner and its users from one entry in the format of accounts.json, on stdin."""

import asyncio
import json
import sys
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.database import get_database_url
from tourcheck.accounts.schemas import UserProvision
from tourcheck.accounts.service import provision_user
from tourcheck.database import open_transaction
from tourcheck.partners.models import Partner
from tourcheck.partners.schemas import PartnerCreate
from tourcheck.partners.service import create_partner

PartnerEntry = dict[str, Any]


async def create_partner_with_users(db_session: AsyncSession, entry: PartnerEntry) -> Partner:
    partner = await create_partner(db_session, PartnerCreate.model_validate(entry))
    for user_entry in entry["users"]:
        request = UserProvision.model_validate({**user_entry, "partner_code": partner.code})
        user = await provision_user(db_session, request)
        user.active = user_entry.get("active", True)
    return partner


async def provision_partner(database_url: str, entry: PartnerEntry) -> None:
    async with open_transaction(database_url) as db_session:
        await create_partner_with_users(db_session, entry)


if __name__ == "__main__":
    asyncio.run(provision_partner(get_database_url(), json.load(sys.stdin.buffer)))
