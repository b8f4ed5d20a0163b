"""A second server process on the same database, which is killed or loses its connections."""

import httpx
import pytest
from sqlalchemy import make_url, text

from dev.server_process import run_server_process
from tests.support.builders import build_batch, build_scan
from tests.support.client import list_values, read_error, receive_close_code, receive_message

# Blocks a batch after it has written its events, and before it has stored their results.
RESULTS_LOCK = text("LOCK TABLE processed_actions IN SHARE MODE")
TERMINATE_CONNECTIONS = text(
    "SELECT count(pg_terminate_backend(pid, 10000)) FROM pg_stat_activity "
    "WHERE datname = current_database() AND application_name = 'second_server'"
)


@pytest.fixture
def second_server(database_url):
    url = make_url(database_url).update_query_dict({"application_name": "second_server"})
    with run_server_process(url.render_as_string(hide_password=False)) as server:
        yield server


@pytest.fixture
def client(guest, guide, second_server, create_client, partner):
    """The guide's client of the second server."""
    return create_client(second_server.url).sign_in(partner, "gina")


def test_check_in_reaches_socket_of_other_process(client, supervisor, guest):
    with client.open_socket() as socket:
        supervisor.sync_action(build_scan(guest))

        assert receive_message(socket)["version"] == 3


def test_kill_during_batch_loses_and_duplicates_no_event(
    client, second_server, guide, database, tour, guest
):
    acknowledged_action = build_scan(guest)
    client.sync_action(acknowledged_action)
    actions = [build_scan(guest) for guest in database.insert_guests(tour, 20)]

    with database.block_requests(RESULTS_LOCK, [lambda: client.sync_batch(*actions)]) as [future]:
        second_server.process.kill()
        second_server.process.wait()
    events_after_kill = guide.get_delta(tour)["events"]
    guide.sync_batch(*actions)

    expected_ids = list_values([acknowledged_action, *actions], "client_event_id")
    assert isinstance(future.exception(), httpx.TransportError)
    assert list_values(events_after_kill, "client_event_id") == expected_ids[:1]
    assert list_values(guide.get_delta(tour)["events"], "client_event_id") == expected_ids


def test_batch_that_loses_its_connection_returns_503_and_can_be_retried(client, database, guest):
    action = build_scan(guest)
    requests = [lambda: client.post("/sync", json=build_batch(action))]

    with database.block_requests(RESULTS_LOCK, requests) as [future]:
        database.select_value(TERMINATE_CONNECTIONS)

    assert read_error(future.result()) == (503, "service_unavailable")
    assert client.sync_action(action)["status"] == "applied"


def test_live_updates_resume_after_connection_loss(client, supervisor, database, guest):
    with client.open_socket() as socket:
        database.select_value(TERMINATE_CONNECTIONS)
        close_code = receive_close_code(socket)

    with client.open_socket() as socket:
        supervisor.sync_action(build_scan(guest))
        message = receive_message(socket)

    assert (close_code, message["version"]) == (1013, 3)
