"""Invitations through a Celery worker. The broker is REDIS_URL if set, else in memory."""

import socket
from functools import partial

import pytest
from celery.contrib.testing.worker import start_worker

from dev.server_process import LOOPBACK_HOST, wait_until
from tests.support.builders import build_activation, build_scan, generate_id
from tests.support.client import extract_invitation_code
from tourcheck.invitations import tasks


@pytest.fixture
def worker_settings(start_smtp_server, tls_context):
    return start_smtp_server(tls_context=tls_context, require_starttls=True)


@pytest.fixture
def start_api(start_server, create_client, partner, supervisor):
    """Starts a server that publishes to a Celery app, and returns a supervisor's client."""

    def start_and_sign_in(celery_app):
        server_url = start_server(partial(tasks.enqueue_invitation, celery_app))
        return create_client(server_url).sign_in(partner, "sara")

    return start_and_sign_in


@pytest.fixture
def client(worker_settings, start_api, monkeypatch):
    """A supervisor's client of a server whose worker retries once."""
    monkeypatch.setattr(tasks, "FIRST_RETRY_DELAY_SECONDS", 1)
    monkeypatch.setattr(tasks, "MAX_RETRY_COUNT", 1)
    celery_app = tasks.create_celery_app(worker_settings)
    queue_name = f"tourcheck-test-{generate_id()}"
    celery_app.conf.task_default_queue = queue_name
    with start_worker(celery_app, perform_ping_check=False):
        yield start_api(celery_app)
    with celery_app.connection_for_write() as connection:
        queue = celery_app.amqp.queues[queue_name].bind(connection)
        queue.declare()
        queue.delete()


@pytest.fixture
def unresponsive_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        yield server_socket.getsockname()[1]


def wait_for_status(client, account, status):
    wait_until(lambda: client.get_invitation(account["id"])["status"] == status)


def test_mailed_code_activates_account(client, inbox, partner):
    wait_for_status(client, client.invite_user(), "sent")
    body = build_activation(partner, extract_invitation_code(inbox.messages[0].get_content()))

    assert client.post("/auth/activate", json=body).status_code == 200


def test_worker_retries_after_smtp_failure(client, inbox):
    inbox.remaining_refusal_count = 1

    wait_for_status(client, client.invite_user(), "sent")

    assert (inbox.remaining_refusal_count, len(inbox.messages)) == (0, 1)


def test_invitation_is_not_sent_when_every_smtp_attempt_fails(client, inbox):
    inbox.remaining_refusal_count = 2

    account = client.invite_user()
    wait_until(lambda: inbox.remaining_refusal_count == 0)

    assert client.get_invitation(account["id"])["status"] == "not_sent"


@pytest.mark.parametrize("port_fixture", ["closed_port", "unresponsive_port"])
def test_invitation_is_not_sent_when_redis_is_down(
    worker_settings, start_api, request, port_fixture
):
    worker_settings.redis_url = f"redis://{LOOPBACK_HOST}:{request.getfixturevalue(port_fixture)}"
    client = start_api(tasks.create_celery_app(worker_settings))

    assert client.invite_user()["invitation"]["status"] == "not_sent"


def test_check_in_is_applied_when_redis_is_down(worker_settings, start_api, closed_port, guest):
    worker_settings.redis_url = f"redis://{LOOPBACK_HOST}:{closed_port}"
    client = start_api(tasks.create_celery_app(worker_settings))
    client.invite_user()

    assert client.sync_action(build_scan(guest))["status"] == "applied"
