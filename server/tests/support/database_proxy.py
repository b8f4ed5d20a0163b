"""A loopback TCP proxy, which simulates faults between one server and PostgreSQL."""

import ctypes
import socket
import struct
from contextlib import contextmanager, suppress
from socketserver import ThreadingTCPServer
from threading import Event, Thread

from sqlalchemy import make_url

from dev.server_process import LOOPBACK_HOST

SO_ATTACH_FILTER = 26
# A Linux socket filter with the single instruction `ret 0`, which discards the packet.
DISCARD_INSTRUCTION = ctypes.create_string_buffer(struct.pack("HBBI", 0x06, 0, 0, 0))
DISCARD_FILTER = struct.pack("HP", 1, ctypes.addressof(DISCARD_INSTRUCTION))


def shut_down_socket(open_socket):
    with suppress(OSError):
        open_socket.shutdown(socket.SHUT_RDWR)


class DatabaseProxy(ThreadingTCPServer):
    def __init__(self, database_url):
        super().__init__((LOOPBACK_HOST, 0), RequestHandlerClass=None)
        url = make_url(database_url)
        proxy_url = url.set(host=LOOPBACK_HOST, port=self.server_address[1])
        self.database_url = proxy_url.render_as_string(hide_password=False)
        self.database_address = (url.host, url.port or 5432)
        self.client_sockets = set()
        self.forwarding_enabled = Event()
        self.forwarding_enabled.set()

    def finish_request(self, client_socket, _):
        self.client_sockets.add(client_socket)
        with socket.create_connection(self.database_address) as database_socket:
            thread = Thread(target=self.forward_bytes, args=[database_socket, client_socket])
            thread.start()
            self.forward_bytes(client_socket, database_socket)
            thread.join()
        self.client_sockets.remove(client_socket)

    def forward_bytes(self, source_socket, target_socket):
        with suppress(OSError):
            while chunk := source_socket.recv(65536):
                self.forwarding_enabled.wait()
                target_socket.sendall(chunk)
        shut_down_socket(target_socket)

    @contextmanager
    def pause_forwarding(self):
        """Simulate a hung database: TCP acknowledges each query, and no result follows."""
        self.forwarding_enabled.clear()
        try:
            yield
        finally:
            self.forwarding_enabled.set()

    def drop_packets_of_open_connections(self):
        """Simulate a failover: nothing acknowledges the open connections, and new ones work."""
        for client_socket in list(self.client_sockets):
            client_socket.setsockopt(socket.SOL_SOCKET, SO_ATTACH_FILTER, DISCARD_FILTER)


@contextmanager
def run_database_proxy(database_url):
    with DatabaseProxy(database_url) as proxy:
        Thread(target=proxy.serve_forever, kwargs={"poll_interval": 0.05}).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
            for client_socket in list(proxy.client_sockets):
                shut_down_socket(client_socket)
