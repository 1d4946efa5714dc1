"""Settings of monitoring."""

from pydantic_settings import BaseSettings

from nawe.secret_values import SecretKey


class OperationsSettings(BaseSettings):
    metrics_token: SecretKey | None = None
    """The bearer token of `/metrics`. Without one, the route refuses every request."""
