"""A second server on the same database, which is killed or loses its connections."""

from socket import create_connection

import httpx
import pytest
from sqlalchemy import make_url, text

from dev.server_process import run_server_process
from tests.support.builders import build_batch, build_scan
from tests.support.client import list_values, read_error, receive_close_code, receive_message

# Blocks a batch after it has written its events, and before it has stored their results.
RESULTS_LOCK = text("LOCK TABLE processed_actions IN SHARE MODE")
REQUEST_WITHOUT_BODY = (
    b"POST /sync HTTP/1.1\r\nHost: localhost\r\nContent-Length: 9\r\nExpect: 100-continue\r\n\r\n"
)
TERMINATE_CONNECTIONS = text(
    "SELECT count(pg_terminate_backend(pid, 10000)) FROM pg_stat_activity "
    "WHERE datname = current_database() AND application_name = 'second_server'"
)


@pytest.fixture
def server_process(database_url):
    with run_server_process(database_url) as server:
        yield server


@pytest.fixture
def client(guest, guide, start_server, database_url, create_client, partner):
    """The guide's client of a second server, which has its own pool, listener and hub."""
    url = make_url(database_url).update_query_dict({"application_name": "second_server"})
    server_url = start_server(database_url=url.render_as_string(hide_password=False))
    return create_client(server_url).sign_in(partner, "gina")


def request_sync_and_terminate_connections(client, database, action):
    requests = [lambda: client.post("/sync", json=build_batch(action))]
    with database.block_requests(RESULTS_LOCK, requests) as [future]:
        database.select_value(TERMINATE_CONNECTIONS)
    return future.result()


def receive_guests_pushed_for_scan(client, supervisor, tour, guest):
    with client.open_socket(tour) as socket:
        receive_message(socket, "tour_delta")
        supervisor.sync_action(build_scan(guest))
        return receive_message(socket, "tour_delta")["delta"]["guests"]


def test_check_in_reaches_socket_of_other_server(client, supervisor, tour, guest):
    guests = receive_guests_pushed_for_scan(client, supervisor, tour, guest)

    assert list_values(guests, "status") == ["checked_in"]


def test_stalled_client_does_not_block_shutdown(server_process):
    url = httpx.URL(server_process.url)
    with create_connection((url.host, url.port)) as connection:
        connection.sendall(REQUEST_WITHOUT_BODY)
        assert connection.recv(100).startswith(b"HTTP/1.1 100 Continue")

        server_process.process.terminate()

        assert server_process.process.wait(timeout=30) == 0


def test_kill_during_batch_loses_and_duplicates_no_event(
    server_process, create_client, partner, guide, database, tour, guest
):
    client = create_client(server_process.url).sign_in(partner, "gina")
    acknowledged_action = build_scan(guest)
    client.sync_action(acknowledged_action)
    actions = [build_scan(guest) for guest in database.insert_guests(tour, 20)]

    with database.block_requests(RESULTS_LOCK, [lambda: client.sync_batch(*actions)]) as [future]:
        server_process.process.kill()
        server_process.process.wait()
    events_after_kill = guide.get_delta(tour)["events"]
    guide.sync_batch(*actions)

    expected_ids = list_values([acknowledged_action, *actions], "client_event_id")
    assert isinstance(future.exception(), httpx.TransportError)
    assert list_values(events_after_kill, "client_event_id") == expected_ids[:1]
    assert list_values(guide.get_delta(tour)["events"], "client_event_id") == expected_ids


def test_batch_returns_503_after_connection_loss(client, database, guest):
    response = request_sync_and_terminate_connections(client, database, build_scan(guest))

    assert read_error(response) == (503, "service_unavailable")


def test_retried_batch_is_applied_after_connection_loss(client, database, guest):
    action = build_scan(guest)
    request_sync_and_terminate_connections(client, database, action)

    assert client.sync_action(action)["status"] == "applied"


def test_connection_loss_closes_socket_with_1013(client, database):
    with client.open_socket() as socket:
        database.select_value(TERMINATE_CONNECTIONS)

        assert receive_close_code(socket) == 1013


def test_live_updates_resume_after_connection_loss(client, supervisor, database, tour, guest):
    with client.open_socket() as socket:
        database.select_value(TERMINATE_CONNECTIONS)
        receive_close_code(socket)

    guests = receive_guests_pushed_for_scan(client, supervisor, tour, guest)

    assert list_values(guests, "status") == ["checked_in"]
