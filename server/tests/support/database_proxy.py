"""A TCP proxy in front of PostgreSQL, which imitates a restart."""

import asyncio
import struct
from contextlib import asynccontextmanager, closing, suppress

from sqlalchemy import make_url

BUFFER_SIZE = 64 * 1024
SSL_REQUEST = struct.pack("!II", 8, 80877103)
ERROR_FIELDS = b"SFATAL\0C57P03\0Mthe database system is starting up\0\0"
STARTING_UP_RESPONSE = b"E" + struct.pack("!I", len(ERROR_FIELDS) + 4) + ERROR_FIELDS


async def copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while data := await reader.read(BUFFER_SIZE):
            writer.write(data)


async def refuse_login(reader, writer):
    with closing(writer):
        while await reader.read(BUFFER_SIZE) == SSL_REQUEST:
            writer.write(b"N")
        writer.write(STARTING_UP_RESPONSE)


class DatabaseProxy:
    def __init__(self, database_url):
        self.upstream_url = make_url(database_url)
        self.url = None
        self.is_restarting = False
        self.client_writers = []

    async def handle_connection(self, client_reader, client_writer):
        if self.is_restarting:
            await refuse_login(client_reader, client_writer)
            return
        self.client_writers.append(client_writer)
        upstream_reader, upstream_writer = await asyncio.open_connection(
            self.upstream_url.host, self.upstream_url.port or 5432
        )
        await asyncio.gather(
            copy_stream(client_reader, upstream_writer), copy_stream(upstream_reader, client_writer)
        )

    def begin_restart(self):
        self.is_restarting = True
        while self.client_writers:
            self.client_writers.pop().close()

    def finish_restart(self):
        self.is_restarting = False


@asynccontextmanager
async def run_database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        host, port = server.sockets[0].getsockname()
        proxy_url = proxy.upstream_url.set(host=host, port=port)
        proxy.url = proxy_url.render_as_string(hide_password=False)
        yield proxy
