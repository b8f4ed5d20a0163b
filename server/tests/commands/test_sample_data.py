import asyncio
from contextlib import closing
from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import func, select

from dev.sample_data.seed import seed_database
from tests.support.database import Database
from tourcheck.guests.models import Guest, StatusEvent
from tourcheck.manifests.models import Manifest, OverrideNote
from tourcheck.metadata import metadata
from tourcheck.tours.models import Tour

FRIDAY_MORNING = datetime(2027, 1, 8, 8, 44, tzinfo=UTC)


@pytest.fixture
def database(empty_database_url):
    with closing(Database(empty_database_url)) as database:
        yield database


@pytest.fixture
def run_seed(empty_database_url):
    return lambda now: asyncio.run(seed_database(empty_database_url, now))


def count_rows_by_table(database):
    return {name: database.count_rows(table) for name, table in metadata.tables.items()}


def test_second_seed_adds_no_row(run_seed, database):
    run_seed(FRIDAY_MORNING)
    row_counts = count_rows_by_table(database)

    run_seed(FRIDAY_MORNING)

    assert count_rows_by_table(database) == row_counts


def test_seed_on_later_day_duplicates_no_tour(run_seed, database):
    run_seed(FRIDAY_MORNING)

    run_seed(FRIDAY_MORNING + timedelta(days=1))

    assert database.count_rows(Tour, Tour.tour_date == date(2027, 1, 8)) == 7


@pytest.mark.parametrize("timestamp", ["2027-01-10T00:01:00Z", "2027-01-08T23:58:00Z"])
def test_tour_is_boarding_with_no_activity_in_future(run_seed, database, timestamp):
    now = datetime.fromisoformat(timestamp)

    run_seed(now)

    is_boarding = (Guest.tour_id == Tour.id) & (Tour.departure_at > now)
    latest_times = [
        database.select_value(select(func.max(column)))
        for column in (StatusEvent.at, Manifest.closed_at, OverrideNote.at)
    ]
    assert database.count_rows(Guest, is_boarding, Guest.status == "checked_in") == 18
    assert max(latest_times) <= now


def test_seed_refuses_database_with_other_partners(run_seed, database):
    database.insert_partner()

    with pytest.raises(SystemExit, match="Refusing to add sample data"):
        run_seed(FRIDAY_MORNING)
