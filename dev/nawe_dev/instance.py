"""One isolated set of development servers: its database, Redis keys, files and ports."""

import base64
import hashlib
import os
import shutil
from dataclasses import dataclass
from pathlib import Path

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

from nawe.secret_values import generate_secrets
from nawe_dev.sms_stand_in import TOKEN_ID, TOKEN_SECRET

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/postgres"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"
CONNECT_TIMEOUT_SECONDS = 5


def derive_secret(variable: str) -> str:
    """Return a fixed key, so that the development database stays readable between runs."""
    digest = hashlib.sha256(f"nawe-development:{variable}".encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


@dataclass(frozen=True)
class Instance:
    """`database_server_url` only reaches PostgreSQL; the instance has a database of its own there."""

    name: str
    api_port: int
    inbox_port: int
    mail_port: int
    database_server_url: str = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    redis_url: str = os.environ.get("REDIS_URL", DEFAULT_REDIS_URL)

    @property
    def database_name(self) -> str:
        return f"nawe_{self.name}"

    @property
    def directory(self) -> Path:
        return REPOSITORY_DIRECTORY / ".runtime" / self.name

    @property
    def api_url(self) -> str:
        return f"http://localhost:{self.api_port}"

    def create_environment(self) -> dict[str, str]:
        """Return the server's environment variables. All but the addresses can be overridden."""
        database_url = make_url(self.database_server_url).set(database=self.database_name)
        defaults = {variable: derive_secret(variable) for variable in generate_secrets()} | {
            "PUBLIC_URL": self.api_url,
            "MEDIA_DIRECTORY": str(self.directory / "media"),
            "DATABASE_POOL_SIZE": "5",
            "LOG_LEVEL": "WARNING",
            "CONTROL_ROOM_PHONE": "+27115550100",
            "SUPERVISOR_PHONES": "+27825550101",
            "INBOUND_SMS_PHONE": "+27825550102",
            "MAIL_FROM": "nawe@nawe.test",
            "REVIEWER_EMAILS": "reviewer@nawe.test",
        }
        addresses = {
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "REDIS_URL": self.redis_url,
            "REDIS_KEY_PREFIX": f"{self.database_name}:",
            "BULKSMS_URL": f"http://127.0.0.1:{self.inbox_port}/v1",
            "BULKSMS_TOKEN_ID": TOKEN_ID,
            "BULKSMS_TOKEN_SECRET": TOKEN_SECRET,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self.mail_port),
        }
        return defaults | os.environ | addresses

    def connect_to_database_server(self) -> psycopg.Connection:
        url = make_url(self.database_server_url).set(drivername="postgresql")
        return psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )

    def connect_to_redis(self) -> redis.Redis:
        return redis.Redis.from_url(self.redis_url, socket_timeout=CONNECT_TIMEOUT_SECONDS)

    def create_storage(self) -> None:
        (self.directory / "media").mkdir(parents=True, exist_ok=True)
        with self.connect_to_database_server() as connection:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if connection.execute(query, [self.database_name]).fetchone() is None:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(self.database_name)))

    def delete_storage(self) -> None:
        with self.connect_to_database_server() as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(self.database_name)))
        with self.connect_to_redis() as client:
            for key in client.scan_iter(f"{self.database_name}:*", count=1000):
                client.delete(key)
        if self.directory.exists():
            shutil.rmtree(self.directory)
