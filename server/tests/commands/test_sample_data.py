import asyncio
from contextlib import closing
from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import func, select

from dev.database import create_temporary_database
from dev.migrate import migrate_database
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


# Both are shortly after a departure at 23:50.
@pytest.fixture(scope="module", params=["2027-01-10T00:01:00Z", "2027-01-08T23:58:00Z"])
def seed_time(request):
    return datetime.fromisoformat(request.param)


@pytest.fixture(scope="module")
def seeded_database(seed_time):
    with (
        create_temporary_database("tourcheck_test") as database_url,
        closing(Database(database_url)) as database,
    ):
        migrate_database(database_url)
        asyncio.run(seed_database(database_url, seed_time))
        yield database


def test_upcoming_tours_have_checked_in_guests(seeded_database, seed_time):
    upcoming_filter = (Guest.tour_id == Tour.id) & (Tour.departure_at > seed_time)

    assert seeded_database.count_rows(Guest, upcoming_filter, Guest.status == "checked_in") == 18


def test_every_departed_tour_has_checked_in_guests(seeded_database, seed_time):
    checked_in_tour_ids = select(Guest.tour_id).where(Guest.status == "checked_in")
    tour_filter = (Tour.departure_at <= seed_time) & Tour.id.not_in(checked_in_tour_ids)

    assert seeded_database.count_rows(Tour, tour_filter) == 0


def test_both_partners_have_replaced_pass(seeded_database):
    assert seeded_database.count_rows(Guest, Guest.previous_qr_token.is_not(None)) == 2


def test_one_tour_has_late_changes(seeded_database):
    query = select(Tour.late_change_count).where(Tour.late_change_count > 0)

    assert seeded_database.select_value(query) == 3


@pytest.mark.parametrize("column", [StatusEvent.at, Manifest.closed_at, OverrideNote.at], ids=str)
def test_no_timestamp_is_after_seed_time(seeded_database, seed_time, column):
    assert seeded_database.select_value(select(func.max(column))) <= seed_time


def test_seed_refuses_database_with_other_partners(run_seed, database):
    database.insert_partner()

    with pytest.raises(SystemExit, match="Refusing to add sample data"):
        run_seed(FRIDAY_MORNING)
