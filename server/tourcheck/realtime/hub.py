import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NamedTuple
from uuid import UUID

from tourcheck.realtime.messages import Message, Notification
from tourcheck.staff.models import StaffUser


class Subscription(NamedTuple):
    user_id: UUID
    queue: asyncio.Queue[Message]


class Hub:
    """Routes messages to the sockets of this process."""

    def __init__(self) -> None:
        self.listener_connected = asyncio.Event()
        self._subscriptions_by_partner: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_user(self, user: StaffUser) -> Iterator[asyncio.Queue[Message]]:
        subscription = Subscription(user.id, asyncio.Queue())
        self._subscriptions_by_partner[user.partner_id].add(subscription)
        try:
            yield subscription.queue
        finally:
            self._subscriptions_by_partner[user.partner_id].remove(subscription)

    def route_notification(self, notification: Notification) -> None:
        for subscription in self._subscriptions_by_partner[notification.partner_id]:
            if notification.recipient_id in (None, subscription.user_id):
                subscription.queue.put_nowait(notification.message)

    def broadcast_message(self, message: Message) -> None:
        for subscriptions in self._subscriptions_by_partner.values():
            for subscription in subscriptions:
                subscription.queue.put_nowait(message)
