import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn

from dev.server_process import LOOPBACK_HOST, wait_until


@contextmanager
def run_server_thread(app):
    """Serve app in this process, where tests can observe its SQL and logs, and yield its URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_keep_alive=600))
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        thread = Thread(target=server.run, args=[[server_socket]])
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield f"http://{LOOPBACK_HOST}:{server_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()
