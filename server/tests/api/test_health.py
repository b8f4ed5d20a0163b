from sqlalchemy import make_url

from dev.database import create_temporary_database
from tests.support.client import read_error, read_json


def test_health_returns_ok(anonymous_client):
    assert read_json(anonymous_client.get("/health")) == {"status": "ok"}


def test_health_returns_503_when_database_is_unreachable(start_server, closed_port, create_client):
    server_url = start_server(database_url=f"postgresql://127.0.0.1:{closed_port}/tourcheck")

    response = create_client(server_url).get("/health")

    assert read_error(response) == (503, "service_unavailable")


def test_health_returns_503_when_database_is_unmigrated(start_server, create_client):
    with create_temporary_database("tourcheck_test") as database_url:
        response = create_client(start_server(database_url=database_url)).get("/health")

    assert read_error(response) == (503, "service_unavailable")


def test_health_returns_503_when_latest_migration_is_missing(anonymous_client, monkeypatch):
    monkeypatch.setattr("tourcheck.api.health.HEAD_REVISION", "9999")

    assert read_error(anonymous_client.get("/health")) == (503, "service_unavailable")


def test_health_returns_503_when_database_is_read_only(start_server, database_url, create_client):
    options = {"options": "-cdefault_transaction_read_only=on"}
    url = make_url(database_url).update_query_dict(options)
    server_url = start_server(database_url=url.render_as_string(hide_password=False))

    assert read_error(create_client(server_url).get("/health")) == (503, "service_unavailable")
