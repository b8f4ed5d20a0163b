"""The number of SQL execute calls per request does not depend on the number of rows."""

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
)


@pytest.fixture(params=[1, 40])
def row_count(request):
    return request.param


@pytest.fixture
def guests(database, tour, row_count):
    return database.insert_guests(tour, row_count)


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


def test_sync_of_one_scan_executes_10_statements(guide, guest):
    batch = build_batch(build_scan(guest))

    assert count_statements(lambda: guide.post("/sync", json=batch)) == 10


def test_sync_of_500_mixed_actions_executes_11_statements(guide, supervisor, database, tour):
    guests = database.insert_guests(tour, 500)
    supervisor.sync_batch(*build_actions(guests[:400], ["checked_in", "no_show", "rejected"]))
    batch = build_batch(*build_actions(guests, ["checked_in", "no_show", "rejected", "booked"]))

    assert count_statements(lambda: guide.post("/sync", json=batch)) == 11


def test_tour_list_executes_3_statements(supervisor, database, row_count):
    for _ in range(row_count):
        database.insert_guests(supervisor.create_tour(), 1)

    assert count_statements(lambda: supervisor.get("/tours", params={"date": TOUR_DATE})) == 3


def test_calendar_executes_2_statements(supervisor, row_count):
    for _ in range(row_count):
        supervisor.create_tour()
    params = {"start_date": TOUR_DATE, "end_date": TOUR_DATE}

    assert count_statements(lambda: supervisor.get("/tours/calendar", params=params)) == 2


def test_delta_with_events_manifest_and_notes_executes_7_statements(
    supervisor, guide, tour, guests
):
    manifest = supervisor.close_tour(tour, guests)
    for guest in guests[:5]:
        supervisor.create_note(manifest, guest_id=guest["id"], new_status="checked_in")

    assert count_statements(lambda: guide.get(f"/tours/{tour['id']}/guests")) == 7


def test_update_tour_executes_6_statements(supervisor, tour, guests):
    path = f"/tours/{tour['id']}"

    assert count_statements(lambda: supervisor.patch(path, json={"capacity": 99})) == 6


def test_delete_tour_executes_5_statements(supervisor, tour, guests):
    assert count_statements(lambda: supervisor.delete(f"/tours/{tour['id']}")) == 5


def test_create_guest_executes_8_statements(supervisor, tour, guests):
    assert count_statements(lambda: supervisor.post("/guests", json=build_guest(tour))) == 8


def test_update_guest_executes_8_statements(supervisor, guests):
    path = f"/guests/{guests[0]['id']}"

    assert count_statements(lambda: supervisor.patch(path, json={"party_size": 2})) == 8


def test_delete_guest_executes_8_statements(supervisor, guests):
    assert count_statements(lambda: supervisor.delete(f"/guests/{guests[0]['id']}")) == 8


def test_close_executes_10_statements(supervisor, tour, guests):
    assert count_statements(lambda: supervisor.request_close(tour, guests)) == 10


def test_reopen_executes_5_statements(supervisor, tour, guests):
    supervisor.close_tour(tour, guests)

    assert count_statements(lambda: supervisor.post(f"/tours/{tour['id']}/reopen")) == 5


def test_override_note_executes_11_statements(supervisor, tour, guests):
    manifest = supervisor.close_tour(tour, guests)
    fields = {"guest_id": guests[0]["id"], "new_status": "checked_in"}

    assert count_statements(lambda: supervisor.request_note(manifest, **fields)) == 11


def test_conflict_notice_list_executes_2_statements(supervisor, guide, guests):
    guide.sync_batch(*build_actions(guests, ["no_show"]))
    supervisor.sync_batch(*build_actions(guests, ["checked_in"]))

    assert count_statements(lambda: guide.get("/conflict-notices")) == 2


def test_staff_list_executes_2_statements(supervisor, database, partner, row_count):
    for index in range(row_count):
        database.insert_user(partner, f"guide{index}")

    assert count_statements(lambda: supervisor.get("/staff")) == 2


def test_passkey_list_executes_2_statements(guide, row_count):
    for _ in range(row_count):
        guide.request_enrollment(FakeAuthenticator())

    assert count_statements(lambda: guide.get("/auth/passkeys")) == 2
