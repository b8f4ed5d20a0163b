import json
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from dev.server_process import wait_until
from tests.support.client import list_values, pick_fields
from tourcheck.auth import devices
from tourcheck.auth.models import Device
from tourcheck.clock import get_current_time
from tourcheck.tour_devices import service


@pytest.fixture
def open_tour(guide, tour, monkeypatch):
    """Opens the tour on the guide's device, minute_offset minutes after its departure."""

    def request_opened_delta(minute_offset):
        now = datetime.fromisoformat(tour["departure_at"]) + timedelta(minutes=minute_offset)
        with monkeypatch.context() as patch:
            patch.setattr(service, "get_current_time", lambda: now)
            guide.get_delta(tour, is_opened=True)

    return request_opened_delta


@pytest.fixture
def checked_in_guest(guide, guest):
    return guide.set_status(guest, "checked_in")


def set_last_seen_age(database, client, age_seconds):
    last_seen_at = get_current_time() - timedelta(seconds=age_seconds)
    database.update_rows(Device, Device.user_id == client.user_id, last_seen_at=last_seen_at)
    return last_seen_at


def get_last_seen_at(client, tour):
    return datetime.fromisoformat(client.list_devices(tour)[0]["last_seen_at"])


def test_device_that_opened_tour_is_listed(guide, supervisor, tour):
    guide.get_delta(tour, is_opened=True)

    [device] = supervisor.list_devices(tour)

    assert pick_fields(device, "device_id", "actor_name") == (guide.device_id, "Gina")


def test_device_that_prefetched_tour_is_not_listed(guide, supervisor, tour):
    guide.get_delta(tour)

    assert supervisor.list_devices(tour) == []


def test_device_of_other_tour_is_not_listed(supervisor, checked_in_guest):
    assert supervisor.list_devices(supervisor.create_tour()) == []


def test_own_device_is_not_listed(guide, tour, checked_in_guest):
    assert guide.list_devices(tour) == []


def test_opening_keeps_tour_version(guide, tour):
    guide.get_delta(tour, is_opened=True)

    assert guide.get_version(tour) == 1


@pytest.mark.parametrize(("age_seconds", "expected_value"), [(30, False), (61, True)])
def test_device_that_changed_status_may_hold_changes_after_one_minute(
    guide, supervisor, database, tour, checked_in_guest, age_seconds, expected_value
):
    set_last_seen_age(database, guide, age_seconds)

    assert list_values(supervisor.list_devices(tour), "may_hold_changes") == [expected_value]


@pytest.mark.parametrize(
    ("minute_offsets", "expected_value"),
    [
        ([-121], False),
        ([-120], True),
        ([120], True),
        ([121], False),
        ([-600, -30], True),
        ([-30, 600], True),
    ],
)
def test_offline_device_may_hold_changes_when_opened_near_departure(
    guide, supervisor, database, tour, open_tour, minute_offsets, expected_value
):
    for minute_offset in minute_offsets:
        open_tour(minute_offset)

    set_last_seen_age(database, guide, 61)

    assert list_values(supervisor.list_devices(tour), "may_hold_changes") == [expected_value]


def test_shared_device_is_listed_once_for_user_who_may_hold_changes(
    guide, second_guide, supervisor, partner, database, tour, checked_in_guest
):
    guide.post("/auth/logout")
    set_last_seen_age(database, guide, 61)
    second_guide.sign_in(partner, "tom", device_id=guide.device_id).get_delta(tour, is_opened=True)

    [device] = supervisor.list_devices(tour)

    assert pick_fields(device, "actor_name", "may_hold_changes") == ("Gina", True)


def test_any_request_updates_last_seen_at(guide, supervisor, database, tour, checked_in_guest):
    previous_time = set_last_seen_age(database, guide, 61)

    guide.get("/auth/me")

    assert get_last_seen_at(supervisor, tour) >= previous_time + timedelta(seconds=61)


def test_request_within_write_interval_keeps_last_seen_at(
    guide, supervisor, database, tour, checked_in_guest
):
    previous_time = set_last_seen_age(database, guide, 0)

    guide.get("/auth/me")

    assert get_last_seen_at(supervisor, tour) == previous_time


def test_request_does_not_wait_for_locked_device_row(guide, database):
    set_last_seen_age(database, guide, 61)

    with database.begin() as db_session:
        db_session.execute(select(Device).where(Device.user_id == guide.user_id).with_for_update())
        response = guide.get("/auth/me")

    assert response.status_code == 200


def test_heartbeat_reply_updates_last_seen_at(
    guide, supervisor, database, tour, checked_in_guest, monkeypatch
):
    monkeypatch.setattr(devices, "MIN_WRITE_INTERVAL", timedelta(0))
    handshake_time = get_current_time()
    with guide.open_socket() as socket:
        wait_until(lambda: get_last_seen_at(supervisor, tour) >= handshake_time)
        previous_time = set_last_seen_age(database, guide, 61)

        socket.send(json.dumps({"type": "heartbeat"}))
        wait_until(lambda: get_last_seen_at(supervisor, tour) > previous_time)

    assert list_values(supervisor.list_devices(tour), "may_hold_changes") == [False]
