from tests.support.builders import build_scan
from tests.support.client import pick_fields, read_error, read_json

NEW_TOKEN = "N" * 22


def request_pass(client, guest, qr_token=NEW_TOKEN):
    return client.post(f"/guests/{guest['id']}/pass", json={"qr_token": qr_token})


def test_delta_has_new_and_previous_token(supervisor, tour, guest):
    request_pass(supervisor, guest)

    [row] = supervisor.get_delta(tour, since_version=guest["version"])["guests"]
    assert pick_fields(row, "qr_token", "previous_qr_token") == (NEW_TOKEN, guest["qr_token"])


def test_scan_of_previous_token_is_rejected(supervisor, guide, guest):
    request_pass(supervisor, guest)

    assert guide.sync_action(build_scan(guest))["reason"] == "invalid_qr_token"


def test_scan_of_new_token_is_applied(supervisor, guide, guest):
    request_pass(supervisor, guest)

    assert guide.sync_action(build_scan(guest, qr_token=NEW_TOKEN))["status"] == "applied"


def test_retry_changes_nothing(supervisor, guest):
    updated_guest = read_json(request_pass(supervisor, guest))

    assert read_json(request_pass(supervisor, guest)) == updated_guest


def test_retry_does_not_revert_later_replacement(supervisor, guest):
    request_pass(supervisor, guest)
    request_pass(supervisor, guest, "L" * 22)

    assert read_json(request_pass(supervisor, guest))["qr_token"] == "L" * 22


def test_replacement_returns_409_for_token_of_other_guest(supervisor, tour, guest):
    supervisor.create_guest(tour, qr_token=NEW_TOKEN)

    assert read_error(request_pass(supervisor, guest)) == (409, "id_conflict")


def test_replacement_returns_409_for_closed_tour(supervisor, guest, manifest):
    assert read_error(request_pass(supervisor, guest)) == (409, "tour_closed")


def test_replacement_returns_404_for_deleted_guest(supervisor, guest):
    supervisor.delete(f"/guests/{guest['id']}")

    assert read_error(request_pass(supervisor, guest)) == (404, "not_found")
