import asyncio
import json
from contextlib import ExitStack
from datetime import timedelta

import pytest
from fastapi import WebSocket

from tests.support.builders import build_password_change
from tests.support.client import connect_socket, receive_close_code, receive_message
from tourcheck.auth.models import StaffSession
from tourcheck.clock import get_current_time
from tourcheck.database import POOL_SIZE
from tourcheck.sockets import router


def collect_messages(socket, supervisor):
    """Return the messages sent so far. A new series marks the end, as they are in commit order."""
    supervisor.create_series(["2030-01-20"])
    messages = []
    while (message := receive_message(socket))["type"] != "schedule_changed":
        messages.append(message)
    return messages


def test_user_of_other_partner_is_not_published(socket, supervisor, other_partner_supervisor):
    other_partner_supervisor.invite_user()

    assert collect_messages(socket, supervisor) == []


def test_conflict_notice_is_published_only_to_recipient(socket, guide, supervisor, guest):
    guide.set_status(guest, "no_show")

    with supervisor.open_socket() as supervisor_socket:
        supervisor.set_status(guest, "checked_in")
        supervisor_messages = collect_messages(supervisor_socket, supervisor)

    assert {"type": "conflict_notice_created"} in collect_messages(socket, supervisor)
    assert {"type": "conflict_notice_created"} not in supervisor_messages


def test_role_change_is_published(socket, guide, supervisor):
    supervisor.update_user(guide.user_id, role="supervisor")

    assert receive_message(socket) == {"type": "user_changed", "user_id": guide.user_id}


def test_invitation_is_published_when_created_and_when_sent(socket, supervisor):
    account = supervisor.invite_user()

    messages = collect_messages(socket, supervisor)

    assert messages == [{"type": "user_changed", "user_id": account["id"]}] * 2


def test_idle_socket_receives_heartbeat(monkeypatch, guide):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with guide.open_socket() as socket:
        assert json.loads(socket.recv(timeout=15)) == {"type": "heartbeat"}


def test_socket_that_stops_reading_is_dropped(monkeypatch, guide):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.001)

    with guide.open_socket() as socket:
        # A send blocks like this once the client's and the server's TCP buffers are full.
        monkeypatch.setattr(WebSocket, "send_text", lambda *_: asyncio.Event().wait())

        assert receive_close_code(socket) == 1013


def test_handshake_of_release_1_0_0_is_refused_so_that_app_polls(server_url, guide):
    with connect_socket(server_url) as socket:
        socket.send(json.dumps({"token": guide.token}))

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    "handshake",
    [
        *(json.dumps({"token": token, "tour_ids": []}) for token in ["wrong", "\ud800", 1]),
        "hello",
        b"\xff",
    ],
)
def test_invalid_handshake_closes_with_4401(server_url, handshake):
    with connect_socket(server_url) as socket:
        socket.send(handshake)

        assert receive_close_code(socket) == 4401


def test_missing_handshake_closes_with_1008(server_url, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0.01)

    with connect_socket(server_url) as socket:
        assert receive_close_code(socket) == 1008


def test_logout_closes_socket(socket, guide):
    guide.post("/auth/logout")

    assert receive_close_code(socket) == 4401


def test_logout_on_other_device_keeps_socket_open(socket, supervisor, create_client, partner):
    create_client().sign_in(partner, "gina").post("/auth/logout")

    assert collect_messages(socket, supervisor) == []


def test_password_change_on_other_device_closes_socket(socket, create_client, partner):
    create_client().sign_in(partner, "gina").post("/auth/password", json=build_password_change())

    assert receive_close_code(socket) == 4401


def test_disabling_user_closes_socket(socket, guide, supervisor):
    supervisor.update_user(guide.user_id, active=False)

    assert receive_close_code(socket) == 4401


def test_expired_session_closes_socket_at_next_message(
    socket, guide, supervisor, database, monkeypatch
):
    database.expire_rows(StaffSession, StaffSession.user_id == guide.user_id)
    monkeypatch.setattr(router, "get_current_time", lambda: get_current_time() + timedelta(days=14))

    supervisor.create_tour()

    assert receive_close_code(socket) == 4401


def test_open_sockets_hold_no_database_connection(guide):
    with ExitStack() as exit_stack:
        for _ in range(POOL_SIZE + 1):
            exit_stack.enter_context(guide.open_socket())

        assert guide.get("/health").status_code == 200
