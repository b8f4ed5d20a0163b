"""The number of SQL execute calls per request does not depend on the number of rows."""

from datetime import timedelta
from itertools import cycle

import pytest
from sqlalchemy import Engine, event

from tests.support.authenticator import FakeAuthenticator
from tests.support.builders import (
    TOUR_DATE,
    build_action,
    build_batch,
    build_guest,
    build_scan,
    build_series,
)
from tourcheck.auth import devices


@pytest.fixture(params=[1, 40])
def row_count(request):
    return request.param


@pytest.fixture
def guests(database, tour, row_count):
    return database.insert_guests(tour, row_count)


@pytest.fixture
def late_changes(supervisor, guide, tour, guests):
    supervisor.close_tour(tour)
    guide.sync_batch(*build_actions(guests, ["checked_in", "rejected"]))
    return guide.list_late_changes(tour)


@pytest.fixture(autouse=True)
def no_last_seen_write(monkeypatch):
    monkeypatch.setattr(devices, "MIN_WRITE_INTERVAL", timedelta(hours=1))


def count_statements(send_request):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        send_request().raise_for_status()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


def build_actions(guests, statuses):
    return [build_action(guest, status) for guest, status in zip(guests, cycle(statuses))]


def test_sync_of_one_scan_has_fixed_statement_count(guide, guest):
    batch = build_batch(build_scan(guest))

    assert count_statements(lambda: guide.post("/sync", json=batch)) == 10


def test_sync_of_500_mixed_actions_has_fixed_statement_count(guide, supervisor, database, tour):
    guests = database.insert_guests(tour, 500)
    supervisor.sync_batch(*build_actions(guests[:400], ["checked_in", "no_show", "rejected"]))
    batch = build_batch(*build_actions(guests, ["checked_in", "no_show", "rejected", "booked"]))

    assert count_statements(lambda: guide.post("/sync", json=batch)) == 11


def test_tour_list_has_fixed_statement_count(supervisor, database, row_count):
    for _ in range(row_count):
        database.insert_guests(supervisor.create_tour(), 1)

    assert count_statements(lambda: supervisor.get("/tours", params={"date": TOUR_DATE})) == 3


def test_calendar_has_fixed_statement_count(supervisor, row_count):
    for _ in range(row_count):
        supervisor.create_tour()
    params = {"start_date": TOUR_DATE, "end_date": TOUR_DATE}

    assert count_statements(lambda: supervisor.get("/tours/calendar", params=params)) == 2


def test_delta_with_events_manifest_and_notes_has_fixed_statement_count(
    supervisor, guide, tour, guests
):
    manifest = supervisor.close_tour(tour)
    for guest in guests[:5]:
        supervisor.create_note(manifest, guest_id=guest["id"], new_status="checked_in")

    assert count_statements(lambda: guide.get(f"/tours/{tour['id']}/guests")) == 8


def test_update_tour_has_fixed_statement_count(supervisor, tour, guests):
    path = f"/tours/{tour['id']}"

    assert count_statements(lambda: supervisor.patch(path, json={"capacity": 99})) == 6


def test_delete_tour_has_fixed_statement_count(supervisor, tour, guests):
    assert count_statements(lambda: supervisor.delete(f"/tours/{tour['id']}")) == 8


def test_create_series_has_fixed_statement_count(supervisor, row_count):
    body = build_series([TOUR_DATE] * row_count)

    assert count_statements(lambda: supervisor.post("/tours/batch", json=body)) == 7


def test_delete_series_has_fixed_statement_count(supervisor, row_count):
    tour = supervisor.create_series([TOUR_DATE] * row_count)[0]

    assert count_statements(lambda: supervisor.delete(f"/tours/{tour['id']}/series")) == 6


def test_create_guest_has_fixed_statement_count(supervisor, tour, guests):
    assert count_statements(lambda: supervisor.post("/guests", json=build_guest(tour))) == 8


def test_guest_batch_has_fixed_statement_count(supervisor, tour, row_count):
    rows = [build_guest(tour, remark="Vegan" * (index % 2)) for index in range(row_count)]

    assert count_statements(lambda: supervisor.request_guests(tour, rows)) == 6


def test_update_guest_has_fixed_statement_count(supervisor, guests):
    path = f"/guests/{guests[0]['id']}"

    assert count_statements(lambda: supervisor.patch(path, json={"party_size": 2})) == 8


def test_delete_guest_has_fixed_statement_count(supervisor, guests):
    assert count_statements(lambda: supervisor.delete(f"/guests/{guests[0]['id']}")) == 10


def test_close_has_fixed_statement_count(supervisor, tour, guests):
    base_version = supervisor.get_version(tour)

    assert count_statements(lambda: supervisor.request_close(tour, base_version)) == 10


def test_reopen_has_fixed_statement_count(supervisor, tour, late_changes):
    base_version = supervisor.get_version(tour)

    assert count_statements(lambda: supervisor.request_reopen(tour, base_version)) == 12


def test_sync_to_closed_tour_has_fixed_statement_count(supervisor, guide, tour, guests):
    supervisor.close_tour(tour)
    batch = build_batch(*build_actions(guests, ["checked_in", "no_show", "rejected", "booked"]))

    assert count_statements(lambda: guide.post("/sync", json=batch)) == 11


def test_replay_has_fixed_statement_count(supervisor, guide, guests):
    supervisor.sync_batch(*build_actions(guests, ["no_show"]))
    batch = build_batch(*build_actions(guests, ["checked_in"]))
    guide.post("/sync", json=batch)

    assert count_statements(lambda: guide.post("/sync", json=batch)) == 6


def test_resolve_has_fixed_statement_count(guide, tour, late_changes):
    assert count_statements(lambda: guide.request_resolve(tour, late_changes)) == 13


def test_device_list_has_fixed_statement_count(guide, create_client, partner, tour, guests):
    for guest in guests[:5]:
        create_client().sign_in(partner, "gina").set_status(guest, "checked_in")

    assert count_statements(lambda: guide.get(f"/tours/{tour['id']}/devices")) == 3


def test_override_note_has_fixed_statement_count(supervisor, tour, guests):
    manifest = supervisor.close_tour(tour)
    fields = {"guest_id": guests[0]["id"], "new_status": "checked_in"}

    assert count_statements(lambda: supervisor.request_note(manifest, **fields)) == 13


def test_conflict_notice_list_has_fixed_statement_count(supervisor, guide, guests):
    guide.sync_batch(*build_actions(guests, ["no_show"]))
    supervisor.sync_batch(*build_actions(guests, ["checked_in"]))

    assert count_statements(lambda: guide.get("/conflict-notices")) == 2


def test_staff_list_has_fixed_statement_count(supervisor, database, partner, row_count):
    for index in range(row_count):
        database.insert_user(partner, f"guide{index}")

    assert count_statements(lambda: supervisor.get("/staff")) == 2


def test_passkey_list_has_fixed_statement_count(guide, row_count):
    for _ in range(row_count):
        guide.request_enrollment(FakeAuthenticator())

    assert count_statements(lambda: guide.get("/auth/passkeys")) == 2
