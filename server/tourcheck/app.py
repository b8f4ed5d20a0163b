import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import CapacityLimiter
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES

from tourcheck.accounts.router import router as accounts_router
from tourcheck.api.body_limit import BodyLimitMiddleware
from tourcheck.api.cache_control import NoStoreMiddleware
from tourcheck.api.deadline import DeadlineMiddleware
from tourcheck.api.dependencies import ProcessResources
from tourcheck.api.errors import declare_errors, register_error_handlers
from tourcheck.api.health import router as health_router
from tourcheck.api.keyed_semaphores import KeyedSemaphores
from tourcheck.api.unexpected_errors import UnexpectedErrorMiddleware
from tourcheck.auth.router import router as auth_router
from tourcheck.config import ApiSettings
from tourcheck.conflicts.router import router as conflicts_router
from tourcheck.database import (
    MAX_CONCURRENT_PARTNER_REQUESTS,
    MAX_CONCURRENT_TOUR_BATCHES,
    MAX_CONCURRENT_TOUR_DELTAS,
    open_database,
)
from tourcheck.deltas.pusher import run_pusher
from tourcheck.deltas.router import router as deltas_router
from tourcheck.deltas.row_cache import RowCache
from tourcheck.exports.router import router as exports_router
from tourcheck.exports.service import MAX_CONCURRENT_EXPORTS
from tourcheck.exports.workbook import XLSX_MEDIA_TYPE
from tourcheck.guests.router import router as guests_router
from tourcheck.hashing import MAX_CONCURRENT_HASHES
from tourcheck.invitations.service import InvitationSender
from tourcheck.manifests.router import router as manifests_router
from tourcheck.passkeys.association_router import router as association_router
from tourcheck.passkeys.router import router as passkeys_router
from tourcheck.realtime.listener import open_hub
from tourcheck.schedule.router import router as schedule_router
from tourcheck.series.router import router as series_router
from tourcheck.sockets.router import router as sockets_router
from tourcheck.sync.router import router as sync_router
from tourcheck.tour_devices.router import router as tour_devices_router

# Routes are matched in this order, so the most frequent ones come first.
ROUTERS = [
    sync_router,
    deltas_router,
    auth_router,
    passkeys_router,
    association_router,
    schedule_router,
    series_router,
    tour_devices_router,
    guests_router,
    conflicts_router,
    manifests_router,
    exports_router,
    accounts_router,
    sockets_router,
    health_router,
]


def create_app(settings: ApiSettings, send_invitation: InvitationSender) -> FastAPI:
    @asynccontextmanager
    async def open_resources(_: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with (
            open_database(settings.database_url) as db_session_factory,
            open_hub(settings.database_url) as hub,
            run_pusher(db_session_factory, hub),
        ):
            resources = ProcessResources(
                settings=settings,
                db_session_factory=db_session_factory,
                partner_semaphores=KeyedSemaphores(MAX_CONCURRENT_PARTNER_REQUESTS),
                batch_semaphores=KeyedSemaphores(MAX_CONCURRENT_TOUR_BATCHES),
                delta_semaphores=KeyedSemaphores(MAX_CONCURRENT_TOUR_DELTAS),
                send_invitation=send_invitation,
                hub=hub,
                hashing_semaphore=asyncio.Semaphore(MAX_CONCURRENT_HASHES),
                export_limiter=CapacityLimiter(MAX_CONCURRENT_EXPORTS),
            )
            # A full collection would otherwise scan every imported module, and block all requests.
            gc.freeze()
            yield {"resources": resources, "row_cache": RowCache()}

    app = FastAPI(
        title="Tour Check Scanner API",
        version="1.1.0",
        lifespan=open_resources,
        responses=declare_errors(413, 422, 500, 503),
        generate_unique_id_function=lambda route: route.name,
        # The documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(UnexpectedErrorMiddleware)
    app.add_middleware(DeadlineMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        GZipMiddleware,
        minimum_size=2048,
        compresslevel=5,
        # A workbook is a ZIP file, and the app shows its progress from Content-Length.
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, XLSX_MEDIA_TYPE),
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
