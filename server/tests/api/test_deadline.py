"""The transfer tests share one event loop with the middleware, so load cannot reorder timers."""

import asyncio

import pytest
from starlette.requests import Request
from starlette.responses import Response

from tests.support.builders import build_batch, build_scan
from tourcheck.api import deadline

TIMEOUT_SECONDS = 0.2


@pytest.fixture
def expire_scan(database, guide, tour_lock, guest):
    """Sends a scan that waits for the tour's lock until its deadline."""

    def request_sync():
        with pytest.MonkeyPatch.context() as monkeypatch, database.begin() as db_session:
            monkeypatch.setattr(deadline, "REQUEST_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
            db_session.execute(tour_lock)
            guide.post("/sync", json=build_batch(build_scan(guest)))

    return request_sync


async def echo_body(scope, receive, send):
    await Response(await Request(scope, receive).body())(scope, receive, send)


@pytest.fixture
def transfer_body(monkeypatch):
    """Passes chunks through the middleware to echo_body, and returns the response's body."""
    monkeypatch.setattr(deadline, "REQUEST_TIMEOUT_SECONDS", TIMEOUT_SECONDS)

    def run_request(chunks, receive_delay_seconds=0, send_delay_seconds=0):
        sent_messages = []

        async def receive():
            await asyncio.sleep(receive_delay_seconds)
            return {"type": "http.request", "body": chunks.pop(0), "more_body": bool(chunks)}

        async def send(message):
            await asyncio.sleep(send_delay_seconds)
            sent_messages.append(message)

        scope = {"type": "http", "method": "POST", "path": "/echo"}
        asyncio.run(deadline.DeadlineMiddleware(echo_body)(scope, receive, send))
        return sent_messages[-1]["body"]

    return run_request


def test_expired_request_changes_nothing(expire_scan, guide, guest):
    expire_scan()

    assert guide.sync_action(build_scan(guest))["status"] == "applied"


def test_expired_request_is_logged(expire_scan, caplog):
    expire_scan()

    assert "POST '/sync': request exceeded its timeout of 0.2 seconds" in caplog.messages


def test_slow_upload_does_not_expire(transfer_body):
    assert transfer_body([b"a", b"b", b"c"], receive_delay_seconds=0.1) == b"abc"


def test_slow_download_does_not_expire(transfer_body):
    assert transfer_body([b"abc"], send_delay_seconds=0.15) == b"abc"
