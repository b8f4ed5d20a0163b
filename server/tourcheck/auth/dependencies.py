from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tourcheck.api.dependencies import DbSession, Resources
from tourcheck.auth.devices import update_last_seen_at
from tourcheck.auth.models import StaffSession
from tourcheck.auth.sessions import authenticate_token
from tourcheck.errors import DomainError, ErrorCode
from tourcheck.staff.models import StaffRole, StaffUser

Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_and_limit_request(
    db_session: DbSession, resources: Resources, bearer: Bearer
) -> AsyncIterator[StaffSession]:
    """A request that exceeds its partner's share of the pool is queued."""
    if bearer is None:
        raise DomainError(ErrorCode.SESSION_EXPIRED, "Authorization header has no Bearer token")
    jwt_secret = resources.settings.jwt_secret
    session = await authenticate_token(db_session, jwt_secret, bearer.credentials)
    await update_last_seen_at(db_session, session.device)

    semaphore = resources.partner_semaphores.get_semaphore(session.user.partner_id)
    if semaphore.locked():
        # Returns the connection to the pool. Only last_seen_at has been written so far.
        await db_session.commit()
    async with semaphore:
        yield session


CurrentSession = Annotated[StaffSession, Depends(authenticate_and_limit_request, scope="function")]


async def get_current_user(session: CurrentSession) -> StaffUser:
    return session.user


CurrentUser = Annotated[StaffUser, Depends(get_current_user)]


async def require_supervisor(user: CurrentUser) -> StaffUser:
    if user.role is not StaffRole.SUPERVISOR:
        raise DomainError(
            ErrorCode.PERMISSION_DENIED,
            f"user_id={user.id} has role={user.role}, expected supervisor",
        )
    return user


Supervisor = Annotated[StaffUser, Depends(require_supervisor)]


async def limit_concurrent_hashing(resources: Resources) -> AsyncIterator[None]:
    """Queue requests that run Argon2 before they take a database connection.

    A burst of sign-ins then exhausts neither the memory nor the pool that check-ins need.
    """
    async with resources.hashing_semaphore:
        yield


HashingLimit = Depends(limit_concurrent_hashing, scope="function")
