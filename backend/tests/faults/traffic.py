"""Alerts, uploads and consoles in flight on both API processes."""

import asyncio
import itertools
from contextlib import AsyncExitStack

from nawe.staff.models import StaffRole
from tests.faults.clients import AlertingPhone, ReconnectingConsole, Uploader
from tests.faults.link import Link
from tests.support.alerts import build_contact
from tests.support.staff import create_signed_in_staff
from tests.support.users import create_signed_in_user
from tests.support.waiting import wait_until

CONTACT_COUNT = 3
# Covers the 15 s after which another process takes over the SMS of a terminated one.
RECOVERY_TIMEOUT_SECONDS = 60

_user_numbers = itertools.count()


def _list_rotations(urls):
    """One client starts on each API process and fails over to the other."""
    return [urls[index:] + urls[:index] for index in range(len(urls))]


class Traffic:
    def __init__(self, cluster, runtime):
        self.runtime = runtime
        self.api_urls = cluster.api_urls
        self.links = [Link(api.port) for api in cluster.apis]
        self.phones = []
        self.uploaders = []
        self.consoles = []
        self._tasks = []
        self._resources = AsyncExitStack()

    async def start_clients(self):
        link_urls = [(await self._resources.enter_async_context(link)).url for link in self.links]
        self._phone_routes = _list_rotations(link_urls)
        # Accounts are created now, because PostgreSQL may be down when their alerts start.
        self._idle_users = [await self._create_user() for _ in range(2 * len(link_urls))]
        self.dispatcher = await create_signed_in_staff(
            self.runtime, f"dispatcher-{next(_user_numbers)}", StaffRole.DISPATCHER
        )
        for urls in self._phone_routes:
            self.uploaders.append(self._start_client(Uploader(urls, await self._create_user())))
        phones = self.start_alerts()
        await self.wait_for_progress([*phones, *self.uploaders])
        # Each console watches an alert that the other process receives.
        for urls, phone in zip(_list_rotations(self.api_urls), reversed(phones), strict=True):
            console = ReconnectingConsole(urls, self.dispatcher.headers, phone.alert_id)
            self.consoles.append(self._start_client(console))
        await self.wait_for_consoles()

    async def aclose(self):
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)
        await self._resources.aclose()

    def start_alerts(self):
        """Start one more alert on each API process."""
        phones = []
        for urls in self._phone_routes:
            user = self._idle_users.pop()
            contacts = [build_contact(f"+2783{user.phone[-6:]}{index}") for index in range(CONTACT_COUNT)]
            phones.append(self._start_client(AlertingPhone(urls, user, contacts)))
        self.phones += phones
        return phones

    async def wait_until(self, condition):
        """Like `wait_until`, but raise at once the error of a client that has failed."""

        def evaluate_condition():
            for task in self._tasks:
                if task.done():
                    task.result()
            return condition()

        return await wait_until(evaluate_condition, RECOVERY_TIMEOUT_SECONDS)

    async def wait_for_progress(self, clients):
        await self._wait_for_increase(clients, lambda client: client.acknowledged_count)

    async def wait_for_failures(self, clients):
        await self._wait_for_increase(clients, lambda client: client.failure_count)

    async def wait_for_consoles(self):
        """Wait until each console shows every alert at its present position or a later one."""
        await self.wait_until(lambda: all(phone.latitudes for phone in self.phones))
        # Every phone moves south, so a later latitude is smaller.
        latitudes = {phone.alert_id: phone.latitudes[-1] for phone in self.phones}

        def has_caught_up(console):
            positions = {key: console.alerts.get(key, {}).get("position") for key in latitudes}
            return all(position and position["lat"] <= latitudes[key] for key, position in positions.items())

        await self.wait_until(lambda: all(map(has_caught_up, self.consoles)))

    async def finish_clients(self):
        clients = [*self.phones, *self.uploaders]
        for client in clients:
            client.is_recording = False
        await self.wait_until(lambda: all(client.is_finished for client in clients))

    async def _wait_for_increase(self, clients, get_count):
        initial_counts = {client: get_count(client) for client in clients}
        await self.wait_until(lambda: all(get_count(client) > initial_counts[client] for client in clients))

    async def _create_user(self):
        return await create_signed_in_user(self.runtime, phone=f"+27821{next(_user_numbers):06}")

    def _start_client(self, client):
        self._tasks.append(asyncio.create_task(client.run()))
        return client
