"""A loopback TCP proxy, to take a shared PostgreSQL or Redis server away from one test."""

import socket
import socketserver
import threading
from contextlib import contextmanager, suppress

from sqlalchemy import make_url

from dev.processes import LOOPBACK_ADDRESS


class TcpProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, upstream_url, default_port):
        super().__init__((LOOPBACK_ADDRESS, 0), ProxyHandler)
        url = make_url(upstream_url)
        self.upstream_address = (url.host, url.port or default_port)
        self.url = url.set(host=LOOPBACK_ADDRESS, port=self.server_address[1]).render_as_string(
            hide_password=False
        )
        self.is_available = True
        self.client_sockets = []

    def verify_request(self, _request, _client_address):
        return self.is_available

    @contextmanager
    def simulate_outage(self):
        """Close open connections, and close new ones at once."""
        self.is_available = False
        for client_socket in self.client_sockets:
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)
        yield
        self.is_available = True


class ProxyHandler(socketserver.BaseRequestHandler):
    def handle(self):
        self.server.client_sockets.append(self.request)
        with socket.create_connection(self.server.upstream_address) as upstream:
            thread = threading.Thread(
                target=forward_bytes, args=(upstream, self.request), daemon=True
            )
            thread.start()
            forward_bytes(self.request, upstream)
            thread.join()


def forward_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
    with suppress(OSError):
        destination.shutdown(socket.SHUT_RDWR)


@contextmanager
def run_tcp_proxy(upstream_url, default_port):
    with TcpProxy(upstream_url, default_port) as proxy:
        threading.Thread(target=proxy.serve_forever, args=(0.05,)).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
