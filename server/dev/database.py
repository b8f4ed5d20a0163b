"""Creates and drops databases for development, tests and benchmarks."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from tourcheck.database import build_conninfo

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/tourcheck_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or sys.exit("DATABASE_URL has no database name.")


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of database_url's server."""
    try:
        return psycopg.connect(build_conninfo(database_url), dbname="postgres", autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL: start it, or set DATABASE_URL ({cause}).")


@contextmanager
def lock_database_setup(database_url: str) -> Iterator[None]:
    """Serialize the processes that prepare one database, which need not exist yet."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [name])
        yield


def create_missing_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if cursor.fetchone() is None:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(name)))


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(name)))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the development server, then drop it."""
    url = make_url(get_database_url()).set(database=f"{name_prefix}_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_missing_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
