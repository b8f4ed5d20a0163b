"""Runs the development entry point as a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from dev.migrate import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen[bytes]


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        return int(server_socket.getsockname()[1])


def is_listening(process: subprocess.Popen[bytes], port: int) -> bool:
    if process.poll() is not None:
        raise RuntimeError(f"server process exited with returncode={process.returncode}")
    with socket.socket() as client_socket:
        return client_socket.connect_ex((LOOPBACK_HOST, port)) == 0


@contextmanager
def run_server_process(database_url: str) -> Iterator[ServerProcess]:
    port = find_free_port()
    options = ["--no-sample-data", f"--port={port}", "--log-level=warning"]
    with subprocess.Popen(
        [sys.executable, "-m", "dev", *options],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
    ) as process:
        try:
            wait_until(lambda: is_listening(process, port))
            yield ServerProcess(f"http://{LOOPBACK_HOST}:{port}", process)
        finally:
            process.kill()
