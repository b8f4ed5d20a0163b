"""Development entry point: prepares the database and serves the API."""

import asyncio
from argparse import ArgumentParser
from types import FrameType

import uvicorn

from dev.app import create_dev_app
from dev.database import create_missing_database, get_database_url, lock_database_setup
from dev.migrate import migrate_database
from dev.provision import router as provision_router
from dev.sample_data.accounts import format_test_logins
from dev.sample_data.seed import seed_database
from tourcheck.clock import get_current_time


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # Ctrl-C arrives twice, from the terminal and from the process manager. uvicorn would
        # take the second SIGINT as a forced exit and print a traceback.
        self.should_exit = True


def main() -> None:
    parser = ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--no-sample-data",
        action="store_true",
        help="start empty and serve POST /dev/partners, with which tests create their partners",
    )
    parser.add_argument("--log-level", default="info", help="uvicorn's log level")
    arguments = parser.parse_args()

    database_url = get_database_url()
    with lock_database_setup(database_url):
        create_missing_database(database_url)
        migrate_database(database_url)
        if not arguments.no_sample_data:
            asyncio.run(seed_database(database_url, get_current_time()))
            print(format_test_logins(), flush=True)
    app = create_dev_app(database_url)
    if arguments.no_sample_data:
        app.include_router(provision_router)
    config = uvicorn.Config(
        app,
        host=arguments.host,
        port=arguments.port,
        log_level=arguments.log_level,
        access_log=False,
        # Each socket would compress its own copy of every push.
        ws_per_message_deflate=False,
        # uvicorn otherwise waits without limit for a client that has stopped sending or reading.
        timeout_graceful_shutdown=5,
    )
    DevServer(config).run()
