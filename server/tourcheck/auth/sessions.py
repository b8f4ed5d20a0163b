"""Session rows, and the JWTs that reference them by sid."""

from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from tourcheck.auth.devices import register_device
from tourcheck.auth.models import StaffSession
from tourcheck.auth.schemas import SignInResponse
from tourcheck.clock import get_current_time
from tourcheck.errors import DomainError, ErrorCode
from tourcheck.realtime.publisher import publish_session_change
from tourcheck.staff.models import StaffUser

SESSION_LIFETIME = timedelta(days=14)
JWT_ALGORITHM = "HS256"
SESSION_QUERY = (
    select(StaffSession)
    .options(joinedload(StaffSession.user).joinedload(StaffUser.partner))
    .options(joinedload(StaffSession.device))
    .where(StaffSession.id == bindparam("session_id"), StaffSession.expires_at > bindparam("now"))
    .execution_options(populate_existing=True)
)


@cache
def load_signing_key(jwt_secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(jwt_secret.get_secret_value(), JWT_ALGORITHM)


def require_active_user(user: StaffUser) -> None:
    if not user.active:
        raise DomainError(ErrorCode.ACCOUNT_DISABLED, f"user_id={user.id} is disabled")


async def start_session(
    db_session: AsyncSession, jwt_secret: SecretStr, user: StaffUser, device_id: UUID
) -> SignInResponse:
    """Sign in a user whose credential has been verified."""
    require_active_user(user)
    now = get_current_time()
    await db_session.execute(
        delete(StaffSession).where(StaffSession.user_id == user.id, StaffSession.expires_at <= now)
    )
    await register_device(db_session, user.id, device_id, now)
    session = StaffSession(user=user, device_id=device_id, expires_at=now + SESSION_LIFETIME)
    db_session.add(session)
    await db_session.flush()

    claims = {"sub": user.auth_subject, "sid": str(session.id), "exp": session.expires_at}
    token = jwt.encode(claims, load_signing_key(jwt_secret), JWT_ALGORITHM)
    return SignInResponse(token=token, user=user, partner=user.partner)


async def load_session(db_session: AsyncSession, session_id: UUID) -> StaffSession:
    """Return the session, with its device, user and partner loaded."""
    parameters = {"session_id": session_id, "now": get_current_time()}
    session = await db_session.scalar(SESSION_QUERY, parameters)
    if session is None:
        raise DomainError(ErrorCode.SESSION_EXPIRED, "the token's session has ended")
    require_active_user(session.user)
    return session


async def lock_session(db_session: AsyncSession, session: StaffSession) -> None:
    """Lock the user's row and reload session, which a concurrent request may have ended."""
    await db_session.execute(
        select(StaffUser.id).where(StaffUser.id == session.user_id).with_for_update(key_share=True)
    )
    await load_session(db_session, session.id)


async def authenticate_token(
    db_session: AsyncSession, jwt_secret: SecretStr, token: str
) -> StaffSession:
    try:
        claims = jwt.decode(
            token, load_signing_key(jwt_secret), [JWT_ALGORITHM], {"require": ["sid", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise DomainError(ErrorCode.SESSION_EXPIRED, "token is invalid or expired") from error
    return await load_session(db_session, UUID(claims["sid"]))


async def end_matching_sessions(
    db_session: AsyncSession, user: StaffUser, condition: ColumnElement[bool]
) -> None:
    await db_session.execute(delete(StaffSession).where(StaffSession.user_id == user.id, condition))
    publish_session_change(db_session, user)


async def end_session(db_session: AsyncSession, session: StaffSession) -> None:
    await end_matching_sessions(db_session, session.user, StaffSession.id == session.id)


async def end_all_sessions(db_session: AsyncSession, user: StaffUser) -> None:
    await end_matching_sessions(db_session, user, true())
