import asyncio
from uuid import uuid4

from tourcheck.realtime.hub import TourBacklog, TourKey


async def take_two_batches(backlog):
    async with asyncio.timeout(1):
        return [await backlog.take_keys(), await backlog.take_keys()]


def test_large_backlog_is_read_in_batches_oldest_first():
    keys = [TourKey(uuid4(), uuid4()) for _ in range(501)]
    backlog = TourBacklog()
    backlog.add_keys(keys)

    batches = asyncio.run(take_two_batches(backlog))

    assert batches == [set(keys[:500]), {keys[500]}]
