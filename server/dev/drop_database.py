"""Drops the database that DATABASE_URL names. The variable has no default here."""

from dev.database import drop_database
from tourcheck.config import DatabaseSettings, load_settings

if __name__ == "__main__":
    drop_database(load_settings(DatabaseSettings).database_url)
