import json
import secrets

import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.builders import build_action, build_guest, build_scan, generate_id
from tests.support.client import list_values, pick_fields, read_error, read_json
from tourcheck.guests.models import Guest

POSITION = {"lat": 38.7123451, "lng": -9.1398761}


@pytest.fixture
def guest(supervisor, tour):
    """Has a value in every detail, and no other test's guest has the same one."""
    guest = supervisor.create_guest(
        tour,
        full_name=generate_id(),
        booking_ref=generate_id()[:32],
        phone=f"+999{secrets.randbelow(10**12):012}",
        remark=generate_id(),
    )
    body = {"qr_token": generate_id()[:22]}
    return read_json(supervisor.post(f"/guests/{guest['id']}/pass", json=body))


@pytest.fixture
def actions(guest):
    rejection = build_action(guest, "rejected", reject_reason=f"{guest['full_name']} is unwell")
    return [build_scan(guest, **POSITION), rejection]


@pytest.fixture(params=["/guests/{id}", "/tours/{tour_id}"])
def delete_guest(request, supervisor, guest):
    return lambda: supervisor.delete(request.param.format(**guest)).raise_for_status()


def find_details(guest, text):
    field_names = ("full_name", "booking_ref", "phone", "remark", "qr_token", "previous_qr_token")
    details = [*pick_fields(guest, *field_names), *POSITION.values()]
    return [detail for detail in details if str(detail) in text]


def test_no_table_holds_details_of_deleted_guest(database, guide, guest, actions, delete_guest):
    guide.sync_batch(*actions)

    delete_guest()

    assert find_details(guest, database.dump_rows()) == []


def test_actions_sent_after_deletion_store_no_details(
    database, guide, guest, actions, delete_guest
):
    delete_guest()

    guide.sync_batch(*actions)

    assert find_details(guest, database.dump_rows()) == []


def test_replay_returns_no_details(guide, guest, actions, delete_guest):
    guide.sync_batch(*actions)
    delete_guest()

    response = guide.sync_batch(*actions)

    assert find_details(guest, json.dumps(response)) == []


def test_sync_returns_only_id_of_deleted_guest(guide, guest, delete_guest):
    delete_guest()

    response = guide.sync_batch(build_scan(guest))

    assert pick_fields(response, "guests", "deleted_guest_ids") == ([], [guest["id"]])


def test_deletion_removes_conflict_notices(guide, second_guide, guest, delete_guest):
    guide.set_status(guest, "checked_in")
    second_guide.set_status(guest, "rejected")

    delete_guest()

    assert guide.list_conflict_notices() == []


def test_deletion_keeps_details_of_other_guest(supervisor, tour, guest):
    other_guest = supervisor.set_status(supervisor.create_guest(tour), "rejected")

    supervisor.delete(f"/guests/{guest['id']}")

    delta = supervisor.get_delta(tour)
    assert delta["guests"] == [other_guest]
    assert list_values(delta["events"], "reject_reason") == ["No valid ticket"]


def test_snapshot_and_note_of_late_change_keep_name(supervisor, guide, tour):
    guest = supervisor.create_guest(tour, full_name="Amara Okafor")
    supervisor.close_tour(tour)
    guide.set_status(guest, "rejected")
    supervisor.reopen_tour(tour)

    supervisor.delete(f"/guests/{guest['id']}").raise_for_status()

    delta = guide.get_delta(tour)
    assert list_values(delta["manifest"]["guests"], "name") == ["Amara Okafor"]
    assert list_values(delta["notes"], "guest_name") == ["Amara Okafor"]


def test_repeated_create_returns_404_after_deletion(supervisor, tour):
    body = build_guest(tour)
    supervisor.post("/guests", json=body)
    supervisor.delete(f"/guests/{body['id']}")

    assert read_error(supervisor.post("/guests", json=body)) == (404, "not_found")


def test_batch_is_created_beside_erased_guest(supervisor, tour, guest):
    supervisor.delete(f"/guests/{guest['id']}")

    assert supervisor.request_guests(tour, [build_guest(tour)]).status_code == 201


@pytest.mark.parametrize("column_name", ["full_name", "booking_ref", "qr_token"])
def test_database_refuses_null_detail_without_deletion(database, tour, column_name):
    [guest] = database.insert_guests(tour, 1)

    with pytest.raises(IntegrityError, match="ck_guests_details_are_set"):
        database.update_rows(Guest, Guest.id == guest["id"], **{column_name: None})
