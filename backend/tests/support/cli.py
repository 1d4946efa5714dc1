import asyncio

import pytest
from typer.testing import CliRunner

from nawe.cli import cli
from tests.support.environment import create_environment


@pytest.fixture
def run_cli():
    """Run the `nawe` command in this process, with `settings` as its environment."""

    async def invoke_command(settings, *arguments):
        environment = create_environment(settings)
        return await asyncio.to_thread(
            CliRunner().invoke, cli, list(map(str, arguments)), env=environment, catch_exceptions=False
        )

    return invoke_command
