import json

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from dev.server_process import wait_until
from tests.support.builders import build_guest, build_scan
from tests.support.client import list_values, pick_fields, receive_close_code, receive_message
from tourcheck.deltas import pusher
from tourcheck.deltas.rows import load_changed_rows


@pytest.fixture
def subscribed_socket(guide, tour, guest):
    """A socket that has subscribed to `tour` at version 2."""
    with guide.open_socket(tour) as socket:
        receive_push(socket)
        yield socket


def receive_push(socket):
    return receive_message(socket, "tour_delta")


def receive_summary(socket, version):
    while True:
        for tour in receive_message(socket, "tours_changed")["tours"]:
            if tour["version"] == version:
                return tour


def subscribe_to_tours(socket, *tours):
    socket.send(json.dumps({"type": "subscribe", "tour_ids": list_values(tours, "id")}))


def fail_next_read(monkeypatch, error):
    def raise_once(*_):
        monkeypatch.undo()
        raise error

    monkeypatch.setattr(pusher, "load_changed_rows", raise_once)


def test_subscription_pushes_current_version_without_rows(socket, tour, guest):
    subscribe_to_tours(socket, tour)

    push = receive_push(socket)

    assert (push["from_version"], push["to_version"], push["delta"]["guests"]) == (2, 2, [])


def test_check_in_pushes_delta_to_subscriber(subscribed_socket, supervisor, tour, guest):
    supervisor.sync_action(build_scan(guest))

    assert receive_push(subscribed_socket) == {
        "type": "tour_delta",
        "from_version": 2,
        "to_version": 3,
        "delta": supervisor.get_delta(tour, since_version=2),
    }


def test_push_commits_its_read(monkeypatch, socket, tour):
    """A rollback would make psycopg discard the connection's prepared statements."""
    committed_sessions = []

    async def load_and_record_commit(db_session, since_versions):
        event.listen(db_session.sync_session, "after_commit", committed_sessions.append)
        return await load_changed_rows(db_session, since_versions)

    monkeypatch.setattr(pusher, "load_changed_rows", load_and_record_commit)

    subscribe_to_tours(socket, tour)

    wait_until(lambda: committed_sessions)


def test_close_pushes_manifest(subscribed_socket, supervisor, tour):
    manifest = supervisor.close_tour(tour)

    assert receive_push(subscribed_socket)["delta"]["manifest"] == manifest


def test_late_change_is_pushed(subscribed_socket, supervisor, guest, manifest):
    receive_push(subscribed_socket)

    supervisor.sync_action(build_scan(guest))

    late_changes = receive_push(subscribed_socket)["delta"]["late_changes"]
    assert list_values(late_changes, "guest_id") == [guest["id"]]


def test_one_batch_pushes_each_tour_its_own_rows(guide, supervisor, database, tour, guest):
    other_tour = supervisor.create_tour()
    [other_guest] = database.insert_guests(other_tour, 1)

    with guide.open_socket(tour) as socket, guide.open_socket(other_tour) as other_socket:
        list(map(receive_push, [socket, other_socket]))
        supervisor.sync_batch(build_scan(guest), build_scan(other_guest))
        deltas = list_values(map(receive_push, [socket, other_socket]), "delta")

    guest_ids = [list_values(delta["guests"], "id") for delta in deltas]
    assert guest_ids == [[guest["id"]], [other_guest["id"]]]


def test_large_change_is_pushed_as_gap(subscribed_socket, supervisor, database, tour, guest):
    database.insert_guests(tour, 100)

    supervisor.sync_action(build_scan(guest))

    assert pick_fields(receive_push(subscribed_socket), "from_version", "to_version") == (103, 103)


def test_unsubscribed_tour_is_not_pushed(subscribed_socket, supervisor, guest):
    marker_tour = supervisor.create_tour()
    subscribe_to_tours(subscribed_socket, marker_tour)
    receive_push(subscribed_socket)

    supervisor.sync_action(build_scan(guest))
    supervisor.create_guest(marker_tour)

    assert receive_push(subscribed_socket)["delta"]["tour"]["id"] == marker_tour["id"]


@pytest.mark.parametrize("message_type", ["tour_delta", "tours_changed"])
def test_tour_of_other_partner_is_not_pushed(
    subscribed_socket, supervisor, other_partner_supervisor, tour, guest, message_type
):
    with other_partner_supervisor.open_socket(tour) as socket:
        supervisor.sync_action(build_scan(guest))
        receive_message(subscribed_socket, message_type)
        subscribe_to_tours(socket, tour, other_partner_supervisor.create_tour())

        assert tour["id"] not in str(receive_message(socket, message_type))


def test_read_is_repeated_after_database_error(subscribed_socket, supervisor, guest, monkeypatch):
    fail_next_read(monkeypatch, OperationalError("SELECT", None, ConnectionError()))

    supervisor.sync_action(build_scan(guest))

    assert pick_fields(receive_push(subscribed_socket), "from_version", "to_version") == (2, 3)


def test_unexpected_error_closes_socket(subscribed_socket, supervisor, guest, monkeypatch):
    fail_next_read(monkeypatch, KeyError())

    supervisor.sync_action(build_scan(guest))

    assert receive_close_code(subscribed_socket) == 1013


def test_check_in_pushes_totals_without_subscription(socket, supervisor, guest):
    supervisor.sync_action(build_scan(guest))

    summary = receive_summary(socket, version=3)

    assert (summary["totals"]["checked_in"], summary["bookings_version"]) == (1, 2)


def test_every_other_write_pushes_new_bookings_version(socket, supervisor, tour, guest):
    new_guest = build_guest(tour)
    writes = [
        lambda: supervisor.patch(f"/tours/{tour['id']}", json={"capacity": 9}),
        lambda: supervisor.post("/guests", json=new_guest),
        lambda: supervisor.patch(f"/guests/{new_guest['id']}", json={"party_size": 2}),
        lambda: supervisor.delete(f"/guests/{new_guest['id']}"),
        lambda: supervisor.close_tour(tour),
        lambda: supervisor.create_note(supervisor.get_delta(tour)["manifest"]),
        lambda: supervisor.sync_action(build_scan(guest)),
        lambda: supervisor.record_all_late_changes(tour),
        lambda: supervisor.reopen_tour(tour),
    ]

    summaries = []
    for send_write in writes:
        send_write()
        summaries.append(receive_summary(socket, supervisor.get_delta(tour)["tour"]["version"]))

    assert list_values(summaries, "bookings_version") == [3, 4, 5, 6, 8, 9, 10, 12, 13]


def test_deleted_tour_is_pushed_by_id(supervisor, tour, socket):
    supervisor.patch(f"/tours/{tour['id']}", json={"capacity": 9})
    receive_summary(socket, version=2)

    supervisor.delete(f"/tours/{tour['id']}")

    assert pick_fields(receive_message(socket), "tours", "deleted_tour_ids") == ([], [tour["id"]])


def test_second_summary_waits_for_interval(monkeypatch, open_new_server_socket, supervisor):
    monkeypatch.setattr(pusher, "SUMMARY_INTERVAL_SECONDS", 600)
    with open_new_server_socket() as socket:
        supervisor.create_tour()
        receive_message(socket, "tours_changed")

        supervisor.create_tour()

        with pytest.raises(TimeoutError):
            socket.recv(timeout=0.3)
