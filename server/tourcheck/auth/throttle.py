"""Limits wrong passwords and, separately, wrong invitation codes per partner code and username."""

import hashlib
import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from enum import StrEnum, auto

from sqlalchemy import BigInteger, delete, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.auth.models import SignInFailure
from tourcheck.auth.schemas import AccountLookup
from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError, TooManyAttemptsError
from tourcheck.staff.models import StaffUser

MAX_FAILURE_COUNT = 10
FAILURE_WINDOW = timedelta(minutes=15)


class SecretKind(StrEnum):
    PASSWORD = auto()
    INVITATION_CODE = auto()


def build_account_lookup(user: StaffUser) -> AccountLookup:
    return AccountLookup(partner_code=user.partner.code, username=user.username)


def hash_to_bigint(*parts: str) -> int:
    digest = hashlib.sha256("\0".join(parts).encode()).digest()
    return int.from_bytes(digest[:8], signed=True)


def calculate_account_key(account: AccountLookup, secret_kind: SecretKind) -> int:
    return hash_to_bigint(account.partner_code, account.username, secret_kind)


async def clear_failures(
    db_session: AsyncSession, account: AccountLookup, secret_kind: SecretKind
) -> None:
    account_key = calculate_account_key(account, secret_kind)
    await db_session.execute(delete(SignInFailure).where(SignInFailure.account_key == account_key))


@asynccontextmanager
async def throttle_attempt(
    db_session: AsyncSession, account: AccountLookup, secret_kind: SecretKind
) -> AsyncIterator[None]:
    """Guard a block that verifies a secret. A DomainError from the block counts as a failure."""
    # Serializes the account's attempts of both kinds until commit, so that parallel guesses
    # cannot exceed the limit and an invitation code cannot be redeemed twice.
    lock_key = hash_to_bigint(account.partner_code, account.username)
    await db_session.execute(select(func.pg_advisory_xact_lock(literal(lock_key, BigInteger))))

    now = get_current_time()
    account_key = calculate_account_key(account, secret_kind)
    window_filter = SignInFailure.failed_at > now - FAILURE_WINDOW
    failure_time_query = select(SignInFailure.failed_at).where(
        SignInFailure.account_key == account_key, window_filter
    )
    failure_times = (await db_session.scalars(failure_time_query)).all()
    if len(failure_times) >= MAX_FAILURE_COUNT:
        retry_delay = min(failure_times) + FAILURE_WINDOW - now
        raise TooManyAttemptsError(math.ceil(retry_delay.total_seconds()))

    try:
        yield
    except DomainError:
        await db_session.execute(delete(SignInFailure).where(~window_filter))
        db_session.add(SignInFailure(account_key=account_key, failed_at=now))
        # The request's transaction is rolled back when the error propagates.
        await db_session.commit()
        raise
    await clear_failures(db_session, account, secret_kind)
