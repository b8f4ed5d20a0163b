"""Each test fetches a large delta first, so that its rows are cached."""

import pytest

from tests.support.client import list_values, pick_fields, read_error
from tourcheck.deltas import row_cache
from tourcheck.guests.models import Guest


@pytest.fixture
def server_url(start_server):
    """A server of the test's own, because other tests can have filled the shared one's cache."""
    return start_server()


@pytest.fixture
def create_cached_guests(supervisor, database):
    def insert_and_fetch_guests(tour):
        guests = database.insert_guests(tour, row_cache.MIN_ROW_COUNT)
        supervisor.get_delta(tour)
        return guests

    return insert_and_fetch_guests


@pytest.fixture
def guests(create_cached_guests, tour):
    return create_cached_guests(tour)


def set_remark_without_version(database, guest):
    """A delta has this remark only if it reads the guest from the database."""
    database.update_rows(Guest, Guest.id == guest["id"], remark="Read again")


def test_second_device_gets_cached_rows(guide, database, guests):
    set_remark_without_version(database, guests[0])

    assert guide.get_guest(guests[0])["remark"] is None


def test_higher_cursor_gets_only_newer_rows(guide, tour, guests):
    delta = guide.get_delta(tour, since_version=guests[-3]["version"])

    assert delta["guests"] == guests[-2:]


def test_lower_cursor_gets_all_its_rows(guide, database, tour):
    guests = database.insert_guests(tour, row_cache.MIN_ROW_COUNT + 1)
    guide.get_delta(tour, since_version=guests[0]["version"])

    assert guide.get_delta(tour)["guests"] == guests


def test_later_check_in_replaces_cached_guest(guide, tour, guests):
    checked_in_guest = guide.set_status(guests[0], "checked_in")

    delta = guide.get_delta(tour)

    assert delta["guests"] == [*guests[1:], checked_in_guest]
    assert list_values(delta["events"], "to_status") == ["checked_in"]


def test_cached_delta_of_closed_tour_equals_loaded_one(supervisor, guide, tour, guests):
    supervisor.delete(f"/guests/{guests[0]['id']}")
    supervisor.create_note(supervisor.close_tour(tour))
    expected_delta = supervisor.get_delta(tour)

    assert guide.get_delta(tour) == expected_delta


def test_deleted_guest_is_not_served(supervisor, tour, guests):
    supervisor.delete(f"/guests/{guests[0]['id']}")

    delta = supervisor.get_delta(tour)

    assert pick_fields(delta, "guests", "deleted_guest_ids") == (guests[1:], [guests[0]["id"]])


def test_other_partner_gets_404(other_partner_supervisor, tour, guests):
    response = other_partner_supervisor.get(f"/tours/{tour['id']}/guests")

    assert read_error(response) == (404, "not_found")


def test_entry_expires(monkeypatch, create_cached_guests, guide, database, tour):
    monkeypatch.setattr(row_cache, "TIME_TO_LIVE_SECONDS", 0)
    guest = create_cached_guests(tour)[0]

    set_remark_without_version(database, guest)

    assert guide.get_guest(guest)["remark"] == "Read again"


def test_full_cache_stores_no_further_tour(
    monkeypatch, create_cached_guests, supervisor, database, guests
):
    monkeypatch.setattr(row_cache, "MAX_ENTRY_COUNT", 1)
    guest = create_cached_guests(supervisor.create_tour())[0]

    set_remark_without_version(database, guest)

    assert supervisor.get_guest(guest)["remark"] == "Read again"
