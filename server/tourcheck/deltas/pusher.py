"""Reads the changed tours once per process, and pushes them to that process's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import Literal
from uuid import UUID

from sqlalchemy import bindparam, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from tourcheck.database import DATABASE_UNAVAILABLE_ERRORS, DbSessionFactory
from tourcheck.deltas.rows import load_changed_rows
from tourcheck.deltas.schemas import TourDelta
from tourcheck.deltas.service import build_tour_deltas
from tourcheck.realtime.hub import Hub, TourBacklog, TourKey
from tourcheck.realtime.messages import Message, ToursChanged
from tourcheck.schedule.queries import build_tour_responses
from tourcheck.tours.models import Tour
from tourcheck.tracebacks import format_traceback

logger = logging.getLogger(__name__)

DELTA_INTERVAL_SECONDS = 0.1
SUMMARY_INTERVAL_SECONDS = 2.0
READ_TIMEOUT_SECONDS = 10
RETRY_DELAY_SECONDS = 1
# A larger change is left to the HTTP route, which compresses it.
MAX_PUSHED_VERSION_COUNT = 100
TOURS_QUERY = select(Tour).where(tuple_(Tour.partner_id, Tour.id).in_(bindparam("keys")))


class DeltaPush(Message):
    """The rows with a version above from_version. A device with a lower cursor fetches instead."""

    type: Literal["tour_delta"] = "tour_delta"
    from_version: int
    to_version: int
    delta: TourDelta


class Pusher:
    def __init__(self, db_session_factory: DbSessionFactory, hub: Hub) -> None:
        self._db_session_factory = db_session_factory
        self._hub = hub
        self._pushed_versions: dict[UUID, int] = {}

    def _select_from_version(self, tour: Tour) -> int:
        pushed_version = self._pushed_versions.get(tour.id, tour.version)
        is_pushable = 0 <= tour.version - pushed_version <= MAX_PUSHED_VERSION_COUNT
        return pushed_version if is_pushable else tour.version

    def _prune_pushed_versions(self) -> None:
        subscribers = self._hub.list_subscribers()
        subscribed_ids = {tour_id for subscriber in subscribers for tour_id in subscriber.tour_ids}
        for tour_id in self._pushed_versions.keys() - subscribed_ids:
            del self._pushed_versions[tour_id]

    async def push_deltas(self, db_session: AsyncSession, tours: list[Tour]) -> None:
        from_versions = {
            tour: self._select_from_version(tour) for tour in tours if tour.deleted_at is None
        }
        rows_by_tour = await load_changed_rows(db_session, from_versions)
        deltas = await build_tour_deltas(db_session, list(from_versions), rows_by_tour)
        for tour, version in from_versions.items():
            push = DeltaPush(from_version=version, to_version=tour.version, delta=deltas[tour.id])
            self._hub.send_to_tour_subscribers(TourKey(tour.partner_id, tour.id), push)
            self._pushed_versions[tour.id] = tour.version
        self._prune_pushed_versions()

    async def push_summaries(self, db_session: AsyncSession, tours: list[Tour]) -> None:
        messages: defaultdict[UUID, ToursChanged] = defaultdict(ToursChanged)
        for tour, summary in zip(tours, await build_tour_responses(db_session, tours), strict=True):
            if tour.deleted_at is None:
                messages[tour.partner_id].tours.append(summary)
            else:
                messages[tour.partner_id].deleted_tour_ids.append(tour.id)
        for partner_id, message in messages.items():
            self._hub.send_to_partner(partner_id, message)

    async def process_backlog(
        self,
        backlog: TourBacklog,
        push_tours: Callable[[AsyncSession, list[Tour]], Awaitable[None]],
        interval_seconds: float,
    ) -> None:
        """Push a first change at once, and those of the next interval_seconds together."""
        loop = asyncio.get_running_loop()
        while True:
            keys = await backlog.take_keys()
            next_read_time = loop.time() + interval_seconds
            try:
                async with (
                    asyncio.timeout(READ_TIMEOUT_SECONDS),
                    # Commits, because a rollback makes psycopg discard its prepared statements.
                    self._db_session_factory.begin() as db_session,
                ):
                    tours = await db_session.scalars(TOURS_QUERY, {"keys": list(keys)})
                    await push_tours(db_session, list(tours))
            except (TimeoutError, *DATABASE_UNAVAILABLE_ERRORS) as error:
                logger.warning("reading %d changed tours failed: %r", len(keys), type(error))
                backlog.add_keys(keys)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            except Exception as error:
                # A retry would fail again, and the devices would never fetch the change.
                logger.error("pushing %d tours failed:\n%s", len(keys), format_traceback(error))
                self._hub.drop_subscribers()
            await asyncio.sleep(next_read_time - loop.time())


@asynccontextmanager
async def run_pusher(db_session_factory: DbSessionFactory, hub: Hub) -> AsyncIterator[None]:
    pusher = Pusher(db_session_factory, hub)
    async with asyncio.TaskGroup() as task_group:
        delta_task = task_group.create_task(
            pusher.process_backlog(hub.delta_backlog, pusher.push_deltas, DELTA_INTERVAL_SECONDS)
        )
        summary_task = task_group.create_task(
            pusher.process_backlog(
                hub.summary_backlog, pusher.push_summaries, SUMMARY_INTERVAL_SECONDS
            )
        )
        yield
        delta_task.cancel()
        summary_task.cancel()
