"""A TCP relay between the phones and one API process, which a test can disconnect or stall."""

import asyncio
from contextlib import suppress

from nawe_dev.processes import HOST

READ_SIZE_BYTES = 65536


class Link:
    def __init__(self, api_port):
        self._api_port = api_port
        self._is_disconnected = False
        self._is_sending = asyncio.Event()
        self._is_receiving = asyncio.Event()
        self._writers = set()
        self.restore()

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._relay_connection, HOST, 0)
        self.url = f"http://{HOST}:{self._server.sockets[0].getsockname()[1]}"
        return self

    async def __aexit__(self, *exception_info):
        self._server.close()
        self.restore()
        self.disconnect()

    def disconnect(self):
        """Reset every connection and refuse new ones."""
        self._is_disconnected = True
        for writer in self._writers:
            writer.transport.abort()

    def stall(self):
        """Hold all bytes and close nothing. `restore` delivers them late, beside the phone's retries."""
        self._is_sending.clear()
        self._is_receiving.clear()

    def stall_replies(self):
        """The server receives and stores events, but the phone sees no acknowledgement."""
        self._is_receiving.clear()

    def restore(self):
        self._is_disconnected = False
        self._is_sending.set()
        self._is_receiving.set()

    async def _relay_connection(self, phone_reader, phone_writer):
        writers = [phone_writer]
        with suppress(OSError):
            api_reader, api_writer = await asyncio.open_connection(HOST, self._api_port)
            writers.append(api_writer)
            self._writers.update(writers)
            if not self._is_disconnected:
                await asyncio.gather(
                    _copy_stream(phone_reader, api_writer, self._is_sending),
                    _copy_stream(api_reader, phone_writer, self._is_receiving),
                )
        for writer in writers:
            self._writers.discard(writer)
            writer.close()


async def _copy_stream(reader, writer, is_forwarding):
    with suppress(OSError):
        while data := await reader.read(READ_SIZE_BYTES):
            await is_forwarding.wait()
            writer.write(data)
            await writer.drain()
    await is_forwarding.wait()
    writer.close()
