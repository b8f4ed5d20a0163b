"""More requests than the pool has connections wait for one locked tour."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from unittest.mock import patch

import pytest

from dev.server_process import wait_until
from tests.support.builders import build_batch, build_guest, build_scan
from tourcheck.api.keyed_semaphores import KeyedSemaphores
from tourcheck.database import (
    MAX_CONCURRENT_PARTNER_REQUESTS,
    MAX_CONCURRENT_TOUR_BATCHES,
    MAX_CONCURRENT_TOUR_DELTAS,
    POOL_SIZE,
)

REQUEST_COUNT = POOL_SIZE + 2


@pytest.fixture
def queue_requests(database, tour_lock):
    """Yields the futures of REQUEST_COUNT requests once the server has received them."""

    @contextmanager
    def lock_tour_and_send(send_request, blocked_query_count):
        spy = patch.object(
            KeyedSemaphores,
            "get_semaphore",
            autospec=True,
            side_effect=KeyedSemaphores.get_semaphore,
        )
        with (
            spy as get_semaphore,
            ThreadPoolExecutor(REQUEST_COUNT) as executor,
            database.begin() as db_session,
        ):
            db_session.execute(tour_lock)
            futures = [executor.submit(send_request) for _ in range(REQUEST_COUNT)]
            wait_until(lambda: get_semaphore.call_count >= REQUEST_COUNT)
            database.wait_for_blocked_queries(blocked_query_count)
            yield futures

    return lock_tour_and_send


def test_other_partner_is_served_before_waiting_requests_time_out(
    queue_requests, supervisor, other_partner_supervisor, tour
):
    def request_booking():
        return supervisor.post("/guests", json=build_guest(tour))

    with queue_requests(request_booking, MAX_CONCURRENT_PARTNER_REQUESTS) as futures:
        other_partner_supervisor.create_tour()

    assert {future.result().status_code for future in futures} == {201}


def test_other_tour_is_served_before_waiting_batches_time_out(
    queue_requests, database, supervisor, guide, guest
):
    [other_guest] = database.insert_guests(supervisor.create_tour(), 1)

    def request_sync():
        return guide.post("/sync", json=build_batch(build_scan(guest)))

    with queue_requests(request_sync, MAX_CONCURRENT_TOUR_BATCHES) as futures:
        supervisor.sync_action(build_scan(other_guest))

    assert {future.result().status_code for future in futures} == {200}


def test_check_in_is_served_before_waiting_delta_requests_time_out(
    queue_requests, database, supervisor, guide, tour
):
    [other_guest] = database.insert_guests(supervisor.create_tour(), 1)

    def request_delta():
        return guide.get(f"/tours/{tour['id']}/guests", params={"is_opened": True})

    with queue_requests(request_delta, MAX_CONCURRENT_TOUR_DELTAS) as futures:
        supervisor.sync_action(build_scan(other_guest))

    assert {future.result().status_code for future in futures} == {200}
