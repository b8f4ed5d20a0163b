"""Limits wrong passwords and invitation codes per partner code and username."""

import hashlib
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from sqlalchemy import BigInteger, delete, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import SignInFailure
from tourcheck.auth.schemas import AccountLookup
from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError, ErrorCode

MAX_FAILURE_COUNT = 10
FAILURE_WINDOW_MINUTES = 15


def calculate_account_key(account: AccountLookup) -> int:
    digest = hashlib.sha256(f"{account.partner_code}\0{account.username}".encode()).digest()
    return int.from_bytes(digest[:8], signed=True)


async def clear_failures(db_session: AsyncSession, account: AccountLookup) -> None:
    await db_session.execute(
        delete(SignInFailure).where(SignInFailure.account_key == calculate_account_key(account))
    )


@asynccontextmanager
async def throttle_attempt(db_session: AsyncSession, account: AccountLookup) -> AsyncIterator[None]:
    """Guard a block that verifies a secret. A DomainError from the block counts as a failure."""
    account_key = calculate_account_key(account)
    # Serializes the account's attempts until commit, so that parallel guesses cannot exceed
    # the limit and an invitation code cannot be redeemed twice.
    await db_session.execute(select(func.pg_advisory_xact_lock(literal(account_key, BigInteger))))

    now = get_current_time()
    window_filter = SignInFailure.failed_at > now - timedelta(minutes=FAILURE_WINDOW_MINUTES)
    failure_counts = await db_session.scalars(
        select(func.count()).where(SignInFailure.account_key == account_key, window_filter)
    )
    if failure_counts.one() >= MAX_FAILURE_COUNT:
        raise DomainError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"{MAX_FAILURE_COUNT} failed attempts within {FAILURE_WINDOW_MINUTES} minutes",
        )

    try:
        yield
    except DomainError:
        await db_session.execute(delete(SignInFailure).where(~window_filter))
        db_session.add(SignInFailure(account_key=account_key, failed_at=now))
        # The request's transaction is rolled back when the error propagates.
        await db_session.commit()
        raise
    await clear_failures(db_session, account)
