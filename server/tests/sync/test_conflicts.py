import pytest

from tests.support.builders import build_action, build_scan
from tests.support.client import list_values, pick_fields, read_error


@pytest.fixture
def winning_event(guide, second_guide, guest):
    """The second guide's check-in, made without having seen the first guide's no-show."""
    guide.set_status(guest, "no_show")
    return second_guide.sync_action(build_scan(guest))["event"]


def test_overwritten_actor_gets_notice(guide, tour, guest, winning_event):
    [notice] = guide.list_conflict_notices()

    assert notice == {
        "id": notice["id"],
        "tour_id": tour["id"],
        "tour_name": "Harbor Cruise",
        "guest_id": guest["id"],
        "guest_name": "José Díaz",
        "overwritten_status": "no_show",
        "to_status": "checked_in",
        "actor_name": "Tom",
        "at": winning_event["at"],
        "reject_reason": None,
        "version": 4,
    }


def test_notice_has_reject_reason_of_winning_event(guide, second_guide, guest):
    guide.set_status(guest, "checked_in")

    second_guide.set_status(guest, "rejected")

    assert list_values(guide.list_conflict_notices(), "reject_reason") == ["No valid ticket"]


def test_result_contains_replaced_rejection(guide, second_guide, guest):
    rejection = second_guide.sync_action(build_action(guest, "rejected"))["event"]

    result = guide.sync_action(build_action(guest, "checked_in"))

    assert pick_fields(result, "status", "replaced_event") == ("applied", rejection)


def test_seen_event_is_not_reported_as_replaced(guide, second_guide, guest):
    rejected_guest = second_guide.set_status(guest, "rejected")

    result = guide.sync_action(build_action(rejected_guest, "checked_in"))

    assert pick_fields(result, "status", "replaced_event") == ("applied", None)


def test_second_rejection_returns_first_reason(guide, second_guide, guest):
    second_guide.sync_action(build_action(guest, "rejected", reject_reason="Wrong date"))

    result = guide.sync_action(build_action(guest, "rejected", reject_reason="No ticket"))

    assert (result["status"], result["event"]["reject_reason"]) == ("duplicate", "Wrong date")


def test_response_has_party_size_changed_after_base_version(guide, supervisor, guest):
    supervisor.patch(f"/guests/{guest['id']}", json={"party_size": 7})

    assert list_values(guide.sync_batch(build_scan(guest))["guests"], "party_size") == [7]


def test_winning_actor_gets_no_notice(second_guide, winning_event):
    assert second_guide.list_conflict_notices() == []


def test_deleted_notice_is_not_listed(guide, winning_event):
    [notice] = guide.list_conflict_notices()

    guide.delete(f"/conflict-notices/{notice['id']}")

    assert guide.list_conflict_notices() == []


def test_delete_returns_404_for_notice_of_other_user(guide, second_guide, winning_event):
    [notice] = guide.list_conflict_notices()

    response = second_guide.delete(f"/conflict-notices/{notice['id']}")

    assert read_error(response) == (404, "not_found")


def test_change_based_on_current_version_is_no_conflict(guide, second_guide, guest):
    current_guest = guide.set_status(guest, "no_show")

    second_guide.set_status(current_guest, "checked_in")

    assert guide.list_conflict_notices() == []


def test_guest_edit_after_base_version_is_no_conflict(guide, supervisor, guest):
    current_guest = guide.set_status(guest, "no_show")
    supervisor.patch(f"/guests/{guest['id']}", json={"party_size": 2})

    supervisor.set_status(current_guest, "checked_in")

    assert guide.list_conflict_notices() == []


def test_offline_changes_of_one_device_are_no_conflict(guide, guest):
    guide.sync_batch(build_scan(guest), build_action(guest, "booked"), build_scan(guest))

    assert guide.list_conflict_notices() == []


def test_two_devices_of_one_user_conflict(guide, create_client, partner, guest):
    guide.set_status(guest, "no_show")

    create_client().sign_in(partner, "gina").set_status(guest, "checked_in")

    assert list_values(guide.list_conflict_notices(), "actor_name") == ["Gina"]


def test_notice_is_not_listed_on_device_that_caused_it(guide, create_client, partner, guest):
    create_client().sign_in(partner, "gina").set_status(guest, "no_show")

    guide.set_status(guest, "checked_in")

    assert guide.list_conflict_notices() == []


def test_two_users_of_one_device_conflict(guide, create_client, partner, guest):
    guide.set_status(guest, "no_show")
    next_user = create_client().sign_in(partner, "sara", device_id=guide.device_id)

    next_user.set_status(guest, "checked_in")

    assert list_values(guide.list_conflict_notices(), "actor_name") == ["Sara"]


def test_simultaneous_scans_of_one_code_write_one_event(
    guide, second_guide, database, tour, tour_lock, guest
):
    results = database.race_requests(
        tour_lock,
        [
            lambda: guide.sync_action(build_scan(guest)),
            lambda: second_guide.sync_action(build_scan(guest)),
        ],
    )

    [event] = guide.get_delta(tour)["events"]
    assert sorted(list_values(results, "status")) == ["applied", "duplicate"]
    assert list_values(results, "event") == [event, event]


def test_batches_with_opposite_tour_order_do_not_deadlock(
    guide, supervisor, database, tour_lock, guest
):
    other_guest = supervisor.create_guest(supervisor.create_tour())

    responses = database.race_requests(
        tour_lock,
        [
            lambda: guide.sync_batch(build_scan(guest), build_scan(other_guest)),
            lambda: supervisor.sync_batch(build_scan(other_guest), build_scan(guest)),
        ],
    )

    assert sorted(list_values(response["results"], "status") for response in responses) == [
        ["applied", "applied"],
        ["duplicate", "duplicate"],
    ]
