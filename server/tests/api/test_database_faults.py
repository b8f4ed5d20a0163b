"""A server whose database hangs or fails over."""

import sys

import pytest

from tests.support.builders import build_batch, build_scan
from tests.support.client import read_error
from tests.support.database_proxy import run_database_proxy
from tourcheck.database import CONNECTION_PARAMETERS

# Below the 10 s for which psycopg tries to cancel a query.
CLIENT_TIMEOUT_SECONDS = 8


@pytest.fixture
def proxy(database_url):
    with run_database_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture
def connect_client(proxy, monkeypatch, start_server, create_client, guide):
    """Starts a server behind the proxy. Its pool has one connection, so that a leak blocks it."""
    monkeypatch.setattr("tourcheck.database.POOL_SIZE", 1)

    def start_server_and_fill_pool():
        client = create_client(start_server(database_url=proxy.database_url))
        client.headers = guide.headers
        client.list_tours()
        return client

    return start_server_and_fill_pool


def request_sync_while_database_hangs(proxy, client, action):
    with pytest.MonkeyPatch.context() as monkeypatch, proxy.pause_forwarding():
        monkeypatch.setattr("tourcheck.api.deadline.REQUEST_TIMEOUT_SECONDS", 0.2)
        return client.post("/sync", json=build_batch(action), timeout=CLIENT_TIMEOUT_SECONDS)


def test_request_returns_503_while_database_hangs(proxy, connect_client, guest):
    response = request_sync_while_database_hangs(proxy, connect_client(), build_scan(guest))

    assert read_error(response) == (503, "service_unavailable")


def test_retried_batch_is_applied_when_database_resumes(proxy, connect_client, guest):
    client = connect_client()
    action = build_scan(guest)
    request_sync_while_database_hangs(proxy, client, action)

    assert client.sync_action(action)["status"] == "applied"


@pytest.mark.skipif(sys.platform != "linux", reason="needs TCP_USER_TIMEOUT and socket filters")
def test_request_reconnects_after_failover(proxy, connect_client, monkeypatch, guest):
    short_timeout_ms = int(CONNECTION_PARAMETERS["tcp_user_timeout"]) // 10
    monkeypatch.setitem(CONNECTION_PARAMETERS, "tcp_user_timeout", short_timeout_ms)
    client = connect_client()

    proxy.drop_packets_of_open_connections()

    assert client.sync_action(build_scan(guest))["status"] == "applied"
