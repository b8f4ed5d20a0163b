from contextlib import closing

from alembic import command
from sqlalchemy import text

from dev.database import create_temporary_database
from dev.migrate import build_alembic_config
from tests.support.database import Database
from tourcheck.metadata import metadata

# Reads the catalog, because Alembic's own comparison ignores check constraints and enum values.
SCHEMA_QUERY = text("""
    SELECT concat_ws(' ', table_name, column_name, udt_name, character_maximum_length,
                     is_nullable, column_default)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT conname || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT enumtypid::regtype || ' ' || enumlabel FROM pg_enum
""")


def read_schema(database):
    with database.begin() as db_session:
        return {line for line in db_session.scalars(SCHEMA_QUERY) if "alembic_version" not in line}


def test_migrations_produce_schema_of_models(database):
    with (
        create_temporary_database("tourcheck_test") as database_url,
        closing(Database(database_url)) as model_database,
    ):
        metadata.create_all(model_database.engine)

        assert read_schema(database) == read_schema(model_database)


def test_downgrade_removes_schema(empty_database_url):
    command.downgrade(build_alembic_config(empty_database_url), "base")

    with closing(Database(empty_database_url)) as database:
        assert read_schema(database) == set()
