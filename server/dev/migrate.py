from pathlib import Path

from alembic import command
from alembic.config import Config

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
