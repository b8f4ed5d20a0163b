from datetime import datetime, timedelta

import pytest

from tests.support.builders import build_action, build_batch, build_scan
from tests.support.client import list_values, pick_fields, read_error


def calculate_event_age(event):
    return datetime.fromisoformat(event["received_at"]) - datetime.fromisoformat(event["at"])


def test_event_records_transition_actor_and_device(guide, guest):
    action = build_scan(guest)

    event = guide.sync_action(action)["event"]

    expected_fields = {
        "from_status": "booked",
        "to_status": "checked_in",
        "method": "scan",
        "actor_id": guide.user_id,
        "actor_name": "Gina",
        "device_id": guide.device_id,
        "client_event_id": action["client_event_id"],
    }
    assert event.items() >= expected_fields.items()


@pytest.mark.parametrize(("lat", "lng"), [(38.7139, -9.1394), (0, 0), (None, None)])
def test_event_stores_position(guide, tour, guest, lat, lng):
    guide.sync_action(build_scan(guest, lat=lat, lng=lng))

    assert pick_fields(guide.get_delta(tour)["events"][0], "lat", "lng") == (lat, lng)


def test_latitude_without_longitude_returns_422(guide, guest):
    response = guide.post("/sync", json=build_batch(build_scan(guest, lat=38.7)))

    assert read_error(response) == (422, "invalid_input")


def test_scan_undo_scan_writes_three_events_in_order(guide, tour, guest):
    guide.sync_batch(build_scan(guest), build_action(guest, "booked"), build_scan(guest))

    events = guide.get_delta(tour)["events"]
    assert [pick_fields(event, "from_status", "to_status", "version") for event in events] == [
        ("booked", "checked_in", 3),
        ("checked_in", "booked", 4),
        ("booked", "checked_in", 5),
    ]


@pytest.mark.parametrize(
    ("status", "field"), [("checked_in", "checked_in_at"), ("rejected", "reject_reason")]
)
def test_leaving_status_clears_its_field(guide, guest, status, field):
    guest_in_status = guide.set_status(guest, status)

    booked_guest = guide.set_status(guest, "booked")

    assert guest_in_status[field] is not None
    assert booked_guest[field] is None


def test_history_keeps_reject_reason(guide, tour, guest):
    guide.set_status(guest, "rejected")

    guide.sync_action(build_action(guest, "checked_in", reject_reason="Ignored for a check-in"))

    events = guide.get_delta(tour)["events"]
    assert list_values(events, "reject_reason") == ["No valid ticket", None]


def test_event_time_cancels_device_clock_error(guide, guest):
    action = build_scan(guest, created_at="2001-05-05T10:00:00+02:00")

    event = guide.sync_action(action, sent_at="2001-05-05T08:07:00Z")["event"]

    assert calculate_event_age(event) == timedelta(minutes=7)


def test_checked_in_at_is_event_time(guide, guest):
    response = guide.sync_batch(build_scan(guest, created_at="2030-01-15T08:00:00Z"))

    assert response["guests"][0]["checked_in_at"] == response["results"][0]["event"]["at"]


def test_event_time_is_clamped_to_received_at(guide, guest):
    event = guide.sync_action(build_scan(guest, created_at="9999-12-31T23:59:59-23:00"))["event"]

    assert event["at"] == event["received_at"]


def test_event_time_is_clamped_to_guest_creation(guide, guest):
    event = guide.sync_action(build_scan(guest, created_at="0001-01-01T00:00:00+23:00"))["event"]

    assert event["at"] == guest["updated_at"]


def test_undo_wins_over_check_in_from_device_with_fast_clock(guide, second_guide, tour, guest):
    fast_scan = build_scan(guest, created_at="2030-01-15T10:41:00Z")
    guide.sync_action(fast_scan, sent_at="2030-01-15T10:42:00Z")

    second_guide.set_status(second_guide.get_guest(guest), "booked")

    assert list_values(guide.get_delta(tour)["guests"], "status") == ["booked"]
