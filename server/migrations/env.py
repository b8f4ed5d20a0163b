from alembic import context
from sqlalchemy import NullPool, create_engine

from tourcheck.config import DatabaseSettings, load_settings
from tourcheck.database import build_sqlalchemy_url
from tourcheck.metadata import metadata

# A caller in Python passes the address as an attribute; the alembic command reads DATABASE_URL.
database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
