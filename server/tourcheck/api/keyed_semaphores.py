import asyncio
from collections.abc import Hashable
from weakref import WeakValueDictionary


class KeyedSemaphores:
    """One semaphore per key, which exists only while a request holds or awaits it."""

    def __init__(self, max_holder_count: int) -> None:
        self._max_holder_count = max_holder_count
        self._semaphores_by_key = WeakValueDictionary[Hashable, asyncio.Semaphore]()

    def get_semaphore(self, key: Hashable) -> asyncio.Semaphore:
        return self._semaphores_by_key.setdefault(key, asyncio.Semaphore(self._max_holder_count))
