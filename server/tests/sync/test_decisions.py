import pytest

from tests.support.builders import build_action, build_batch, build_scan, generate_id
from tests.support.cases import read_cases
from tests.support.client import list_values, pick_fields, read_error, read_field_error

DECISION_CASES = read_cases("sync-decisions.json")
TRANSITION_CASES = read_cases("status-transitions.json")


def get_decision(result):
    return pick_fields(result, "status", "reason")


@pytest.fixture
def case_action(case, supervisor, tour, guest):
    """The action of a decision case, after the guest and the tour are put in the case's state."""
    guest = supervisor.set_status(guest, case["guest_status"])
    if case["guest_state"] == "deleted":
        supervisor.delete(f"/guests/{guest['id']}")
    if case["tour_status"] == "closed":
        supervisor.close_tour(tour)
    return build_action(
        guest,
        case["to_status"],
        case["kind"],
        guest_id=generate_id() if case["guest_state"] == "unknown" else guest["id"],
        qr_token=guest["qr_token"] if case["has_valid_token"] else "A" * 22,
    )


@pytest.mark.parametrize("case", DECISION_CASES, ids="{0[name]}".format)
def test_decision_matches_shared_case(supervisor, case, case_action):
    result = supervisor.sync_action(case_action)

    assert {
        "status": result["status"],
        "reason": result["reason"],
        "has_event": result["event"] is not None,
    } == case["expected"]


@pytest.mark.parametrize("case", TRANSITION_CASES, ids="{0[from_status]}-{0[to_status]}".format)
def test_transition_matches_shared_case(supervisor, guest, case):
    supervisor.set_status(guest, case["from_status"])

    result = supervisor.sync_action(build_action(guest, case["to_status"]))

    assert (result["status"] == "applied") is case["is_allowed"]


def test_unknown_tour_is_rejected(guide, guest):
    result = guide.sync_action(build_scan(guest, tour_id=generate_id()))

    assert get_decision(result) == ("rejected", "guest_not_found")


def test_guest_of_other_tour_is_rejected(supervisor, guest):
    result = supervisor.sync_action(build_scan(guest, tour_id=supervisor.create_tour()["id"]))

    assert get_decision(result) == ("rejected", "guest_not_found")


def test_guest_of_other_partner_is_rejected(other_partner_supervisor, guest):
    response = other_partner_supervisor.sync_batch(build_scan(guest))

    assert get_decision(response["results"][0]) == ("rejected", "guest_not_found")


def test_guest_of_other_partner_is_not_returned(other_partner_supervisor, guest):
    assert other_partner_supervisor.sync_batch(build_scan(guest))["guests"] == []


def test_guest_of_deleted_tour_is_rejected(supervisor, tour, guest):
    supervisor.delete(f"/tours/{tour['id']}")

    result = supervisor.sync_action(build_scan(guest))

    assert get_decision(result) == ("rejected", "guest_not_found")


@pytest.mark.parametrize("qr_token", ["é", None])
def test_scan_with_malformed_qr_token_is_rejected(guide, guest, qr_token):
    result = guide.sync_action(build_scan(guest, qr_token=qr_token))

    assert get_decision(result) == ("rejected", "invalid_qr_token")


def test_second_scan_is_duplicate_of_first_event(guide, second_guide, guest):
    first_result = guide.sync_action(build_scan(guest))

    result = second_guide.sync_action(build_scan(guest))

    assert pick_fields(result, "status", "event") == ("duplicate", first_result["event"])


def test_scan_of_rejected_guest_returns_rejection_event(guide, second_guide, guest):
    second_guide.set_status(guest, "rejected")

    result = guide.sync_action(build_scan(guest))

    assert get_decision(result) == ("rejected", "guest_rejected")
    assert pick_fields(result["event"], "actor_name", "reject_reason") == ("Tom", "No valid ticket")


def test_late_no_show_does_not_replace_check_in(guide, second_guide, guest):
    second_guide.set_status(guest, "checked_in")

    result = guide.sync_action(build_action(guest, "no_show"))

    assert get_decision(result) == ("rejected", "invalid_transition")
    assert pick_fields(result["event"], "actor_name", "to_status") == ("Tom", "checked_in")


def test_rejected_action_does_not_stop_batch(guide, guest):
    response = guide.sync_batch(build_scan(guest, qr_token="wrong"), build_scan(guest))

    assert list_values(response["results"], "status") == ["rejected", "applied"]


def test_rejection_without_reason_returns_422(guide, guest):
    action = build_action(guest, "rejected")
    del action["payload"]["reject_reason"]

    response = guide.post("/sync", json=build_batch(action))

    assert read_field_error(response) == (422, "invalid_input", "reject_reason")


def test_scan_to_other_status_returns_422(guide, guest):
    action = build_action(guest, "no_show", "scan", qr_token=guest["qr_token"])

    assert read_error(guide.post("/sync", json=build_batch(action))) == (422, "invalid_input")


def test_batch_of_501_actions_returns_422(guide, guest):
    response = guide.post("/sync", json=build_batch(*[build_scan(guest)] * 501))

    assert read_field_error(response) == (422, "invalid_input", "actions")
