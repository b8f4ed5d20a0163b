import asyncio
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import chain, islice
from typing import NamedTuple
from uuid import UUID

from tourcheck.realtime.messages import Message, Notification, TourChanged
from tourcheck.staff.models import StaffUser

MAX_QUEUED_MESSAGE_COUNT = 256
# PostgreSQL refuses a statement with thousands of row comparisons, and so would every retry.
MAX_READ_TOUR_COUNT = 500


class TourKey(NamedTuple):
    partner_id: UUID
    tour_id: UUID


class TourBacklog:
    """The tours that wait to be read. Any number of changes to one tour cause one read."""

    def __init__(self) -> None:
        # A dict, because a set has no insertion order.
        self._keys: dict[TourKey, None] = {}
        self._has_keys = asyncio.Event()

    def add_keys(self, keys: Iterable[TourKey]) -> None:
        self._keys.update(dict.fromkeys(keys))
        if self._keys:
            self._has_keys.set()

    async def take_keys(self) -> set[TourKey]:
        """Remove and return the oldest keys, at most MAX_READ_TOUR_COUNT."""
        await self._has_keys.wait()
        keys = set(islice(self._keys, MAX_READ_TOUR_COUNT))
        for key in keys:
            del self._keys[key]
        if not self._keys:
            self._has_keys.clear()
        return keys


class Subscriber:
    """One socket: its unsent messages, and the tours whose deltas it receives."""

    def __init__(self, user: StaffUser) -> None:
        self.user_id = user.id
        self.partner_id = user.partner_id
        self.tour_ids: frozenset[UUID] = frozenset()
        self.queue: asyncio.Queue[Message] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
        # Closes the socket. The device reconnects, and fetches what it missed.
        self.missed_message = asyncio.Event()

    def enqueue_message(self, message: Message) -> None:
        try:
            self.queue.put_nowait(message)
        except asyncio.QueueFull:
            self.missed_message.set()


class Hub:
    """Routes messages to the sockets of this process."""

    def __init__(self) -> None:
        self.listener_connected = asyncio.Event()
        self.delta_backlog = TourBacklog()
        self.summary_backlog = TourBacklog()
        self._subscribers_by_partner: defaultdict[UUID, set[Subscriber]] = defaultdict(set)

    @contextmanager
    def register_subscriber(self, user: StaffUser) -> Iterator[Subscriber]:
        subscriber = Subscriber(user)
        self._subscribers_by_partner[user.partner_id].add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers_by_partner[user.partner_id].remove(subscriber)

    def subscribe_to_tours(self, subscriber: Subscriber, tour_ids: frozenset[UUID]) -> None:
        """Each added tour is pushed once, so that the device detects an earlier change as a gap."""
        added_ids = tour_ids - subscriber.tour_ids
        subscriber.tour_ids = tour_ids
        self.delta_backlog.add_keys(
            TourKey(subscriber.partner_id, tour_id) for tour_id in added_ids
        )

    def list_subscribers(self) -> Iterator[Subscriber]:
        return chain.from_iterable(self._subscribers_by_partner.values())

    def route_notification(self, notification: Notification) -> None:
        message = notification.message
        subscribers = self._subscribers_by_partner[notification.partner_id]
        if not isinstance(message, TourChanged):
            for subscriber in subscribers:
                if notification.recipient_id in (None, subscriber.user_id):
                    subscriber.enqueue_message(message)
        elif subscribers:
            key = TourKey(notification.partner_id, message.tour_id)
            self.summary_backlog.add_keys([key])
            if any(key.tour_id in subscriber.tour_ids for subscriber in subscribers):
                self.delta_backlog.add_keys([key])

    def send_to_partner(self, partner_id: UUID, message: Message) -> None:
        for subscriber in self._subscribers_by_partner[partner_id]:
            subscriber.enqueue_message(message)

    def send_to_tour_subscribers(self, key: TourKey, message: Message) -> None:
        for subscriber in self._subscribers_by_partner[key.partner_id]:
            if key.tour_id in subscriber.tour_ids:
                subscriber.enqueue_message(message)

    def drop_subscribers(self) -> None:
        for subscriber in self.list_subscribers():
            subscriber.missed_message.set()
