"""Two API processes, a worker, PostgreSQL, Redis and the SMS stand-in."""

import os
import sys

from nawe.migrations import migrate_database
from nawe.settings import DatabaseSettings
from nawe_dev.instance import REPOSITORY_DIRECTORY, Instance
from nawe_dev.processes import HOST, find_free_ports
from tests.faults.media_disk import MediaDisk
from tests.faults.services import PostgreSql, Redis, Service


class Cluster:
    def __init__(self, directory):
        database_port, redis_port, inbox_port, mail_port, *api_ports = find_free_ports(6)
        self.postgresql = PostgreSql(directory / "postgresql", database_port)
        self.redis = Redis(directory, redis_port)
        self.media_disk = MediaDisk(directory / "media")
        self.api_urls = [f"http://{HOST}:{port}" for port in api_ports]
        self.inbox_url = f"http://{HOST}:{inbox_port}"
        instance = Instance(
            "faults", api_ports[0], inbox_port, mail_port, self.postgresql.url, self.redis.url
        )
        self.environment = instance.create_environment() | {
            "DATABASE_URL": self.postgresql.url,
            "MEDIA_DIRECTORY": str(self.media_disk.directory),
            "MEDIA_RESERVED_BYTES": "0",
            "PYTHONPATH": os.pathsep.join(str(REPOSITORY_DIRECTORY / name) for name in ("backend", "dev")),
        }
        self.apis = [
            self._define_module("nawe", "serve", f"--host={HOST}", f"--port={port}", port=port)
            for port in api_ports
        ]
        self.worker = self._define_module("nawe", "worker")
        port_options = [
            f"--api-port={api_ports[0]}",
            f"--inbox-port={inbox_port}",
            f"--mail-port={mail_port}",
        ]
        stand_ins = self._define_module("nawe_dev", *port_options, "stand-ins", port=inbox_port)
        self._services = [self.postgresql, self.redis, stand_ins, self.worker, *self.apis]

    def migrate_database(self):
        self.postgresql.start()
        self.postgresql.wait_until_ready()
        migrate_database(DatabaseSettings(database_url=self.postgresql.url).database_url)

    def start_services(self):
        """Start whatever is not running and resume whatever is frozen."""
        for service in self._services:
            service.start()
        for service in self._services:
            service.wait_until_ready()

    def close(self):
        for service in reversed(self._services):
            service.kill()
        self.media_disk.close()

    def _define_module(self, *arguments, port=None):
        return Service([sys.executable, "-m", *arguments], port, env=self.environment)
