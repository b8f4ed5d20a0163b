"""All tests share one temporary database and one server, and each test has its own partner."""

import secrets
import socket
from contextlib import ExitStack, closing
from functools import partial

import pytest

from dev.database import connect_to_server, create_temporary_database, get_database_url
from dev.migrate import migrate_database
from dev.server_process import LOOPBACK_HOST
from tests.support.client import TIMEOUT_SECONDS, ApiClient
from tests.support.database import Database, build_row_lock
from tests.support.server_thread import run_server_thread
from tourcheck.api import deadline
from tourcheck.app import create_app
from tourcheck.config import ApiSettings
from tourcheck.deltas import pusher
from tourcheck.hashing import crypt_context
from tourcheck.invitations.delivery import deliver_invitation
from tourcheck.tours.models import Tour


def pytest_sessionstart():
    """Report an unreachable PostgreSQL server once, not as an error of every test."""
    try:
        connect_to_server(get_database_url()).close()
    except SystemExit as error:
        raise pytest.UsageError(error) from None


@pytest.fixture(scope="session", autouse=True)
def minimum_hashing_cost():
    """Argon2's production cost would dominate the CPU time of every test that signs in."""
    crypt_context.update(argon2__memory_cost=8, argon2__rounds=1)


@pytest.fixture(scope="session", autouse=True)
def no_push_intervals():
    pusher.DELTA_INTERVAL_SECONDS = pusher.SUMMARY_INTERVAL_SECONDS = 0


@pytest.fixture(scope="session", autouse=True)
def long_request_timeout():
    """On a loaded machine, the largest batches could exceed the production timeout."""
    deadline.REQUEST_TIMEOUT_SECONDS = TIMEOUT_SECONDS


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("tourcheck_test") as database_url:
        migrate_database(database_url)
        yield database_url


@pytest.fixture
def empty_database_url():
    with create_temporary_database("tourcheck_test") as database_url:
        migrate_database(database_url)
        yield database_url


@pytest.fixture(scope="session")
def database(database_url):
    with closing(Database(database_url)) as database:
        yield database


@pytest.fixture(scope="session")
def settings(database_url):
    return ApiSettings(
        database_url=database_url,
        jwt_secret=secrets.token_hex(32),
        passkey_domain="checkin.example.com",
        ios_app_ids=["TEAM123456.com.example.tourcheck"],
        android_package_name="com.example.tourcheck",
        android_certificate_fingerprints=[":".join(["FB"] * 32)],
    )


@pytest.fixture(scope="session")
def all_sent_mails():
    return []


@pytest.fixture
def sent_mails(all_sent_mails):
    all_sent_mails.clear()
    return all_sent_mails


@pytest.fixture(scope="session")
def server_url(settings, all_sent_mails):
    send_invitation = partial(deliver_invitation, settings.database_url, all_sent_mails.append)
    with run_server_thread(create_app(settings, send_invitation)) as server_url:
        yield server_url


@pytest.fixture
def start_server(settings):
    """Starts another server with the given settings replaced, and returns its URL."""

    def start_thread(send_invitation=print, **setting_values):
        app = create_app(settings.model_copy(update=setting_values), send_invitation)
        return exit_stack.enter_context(run_server_thread(app))

    with ExitStack() as exit_stack:
        yield start_thread


@pytest.fixture
def closed_port():
    """A port that refuses connections. It stays bound, so that no other process can bind it."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def create_client(server_url):
    with ExitStack() as exit_stack:
        yield lambda url=server_url: exit_stack.enter_context(ApiClient(url))


@pytest.fixture
def create_user_client(database, create_client):
    def insert_user_and_sign_in(partner, username, role):
        database.insert_user(partner, username, role, email=f"{username}@example.com")
        return create_client().sign_in(partner, username)

    return insert_user_and_sign_in


@pytest.fixture
def partner(database):
    return database.insert_partner()


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def supervisor(create_user_client, partner):
    return create_user_client(partner, "sara", "supervisor")


@pytest.fixture
def guide(create_user_client, partner):
    return create_user_client(partner, "gina", "guide")


@pytest.fixture
def second_guide(create_user_client, partner):
    return create_user_client(partner, "tom", "guide")


@pytest.fixture
def other_partner_supervisor(create_user_client, database):
    return create_user_client(database.insert_partner(), "olga", "supervisor")


@pytest.fixture
def tour(supervisor):
    return supervisor.create_tour()


@pytest.fixture
def tour_lock(tour):
    return build_row_lock(Tour, tour["id"])


@pytest.fixture
def guest(database, tour):
    return database.insert_guests(tour, 1)[0]


@pytest.fixture
def manifest(supervisor, tour, guest):
    """The manifest of `tour`, closed with `guest` as a no-show."""
    return supervisor.close_tour(tour)
