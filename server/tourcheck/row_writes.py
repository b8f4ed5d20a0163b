from collections.abc import Mapping, Sequence

import psycopg
from sqlalchemy import Insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.errors import DomainError


async def insert_rows(
    db_session: AsyncSession, statement: Insert, rows: Sequence[Mapping[str, object]]
) -> None:
    """Execute on the session's connection, without a flush or the ORM's slower bulk INSERT."""
    if rows:
        connection = await db_session.connection()
        await connection.execute(statement, rows)


async def flush_or_raise(
    db_session: AsyncSession, errors_by_constraint: Mapping[str, DomainError]
) -> None:
    """Flush, and raise the domain error given for a violated unique constraint."""
    try:
        await db_session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, psycopg.errors.UniqueViolation):
            constraint_name = error.orig.diag.constraint_name
            if constraint_name and constraint_name in errors_by_constraint:
                raise errors_by_constraint[constraint_name] from error
        raise
