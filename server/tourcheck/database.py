"""Connections to PostgreSQL: their parameters, the pool and its shares."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
from sqlalchemy import URL, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

POOL_SIZE = 10
# Shares of the pool. A request that waits for a lock holds its connection meanwhile.
MAX_CONCURRENT_PARTNER_REQUESTS = 6
MAX_CONCURRENT_TOUR_BATCHES = 2
MAX_CONCURRENT_TOUR_DELTAS = 1
POOL_TIMEOUT_SECONDS = 8
# libpq parameters. They detect a silently dropped connection after 5 s, which leaves a request
# time to reconnect before its deadline.
CONNECTION_PARAMETERS = {
    "connect_timeout": "5",
    "keepalives_idle": "2",
    "keepalives_interval": "1",
    "keepalives_count": "3",
    # In milliseconds. TCP sends no keepalives while a query is unacknowledged.
    "tcp_user_timeout": "5000",
    # After a failover, a connection to the former primary would stay pooled and fail every write.
    "target_session_attrs": "read-write",
}
# PostgreSQL settings of every pooled connection.
POSTGRES_SETTINGS = {
    # psycopg returns timestamps in this zone.
    "timezone": "UTC",
    # Also covers sockets, commands and worker tasks, which have no request deadline.
    "lock_timeout": "8s",
    # PostgreSQL's side of the keepalives, which releases the locks of an unreachable API host.
    "tcp_keepalives_idle": "10",
    "tcp_keepalives_interval": "5",
    "tcp_keepalives_count": "3",
    "tcp_user_timeout": "25s",
}

DATABASE_UNAVAILABLE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)

DbSessionFactory = async_sessionmaker[AsyncSession]


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_conninfo(database_url: str) -> str:
    """Return the libpq connection string for a connection outside the pool."""
    libpq_url = database_url.replace("postgresql+psycopg://", "postgresql://", 1)
    return psycopg.conninfo.make_conninfo(libpq_url, **CONNECTION_PARAMETERS)


def apply_postgres_settings(connection: DBAPIConnection, _: ConnectionPoolEntry) -> None:
    """libpq's `options` is not used, because connection poolers refuse it."""
    cursor = connection.cursor()
    cursor.executemany("SELECT set_config(%s, %s, false)", list(POSTGRES_SETTINGS.items()))
    cursor.close()
    connection.commit()


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[DbSessionFactory]:
    engine = create_async_engine(
        build_sqlalchemy_url(database_url),
        connect_args=CONNECTION_PARAMETERS,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Keeps guest names, phone numbers and hashes out of logged exceptions.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "connect", apply_postgres_settings)
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Connect for one command or task, and commit unless the block raises."""
    async with (
        open_database(database_url) as db_session_factory,
        db_session_factory() as db_session,
    ):
        yield db_session
        await db_session.commit()
