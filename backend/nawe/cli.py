"""The `nawe` command."""

import sys
from typing import Annotated

import typer
from sqlalchemy.exc import OperationalError

from nawe.logs import configure_logging
from nawe.main import create_production_app, serve_app
from nawe.migrations import migrate_database
from nawe.operations.commands import commands as operations_commands
from nawe.providers.container import create_providers
from nawe.secret_values import generate_secrets
from nawe.service_directory.commands import commands as service_directory_commands
from nawe.settings import ConfigurationError, DatabaseSettings, Settings, load_settings
from nawe.staff.commands import commands as staff_commands
from nawe.task_queue import TaskQueue
from nawe.worker import create_celery, run_worker

cli = typer.Typer(
    help="Run and administer the Nawe server.", no_args_is_help=True, pretty_exceptions_enable=False
)
cli.add_typer(staff_commands, name="staff")
cli.add_typer(service_directory_commands)
cli.add_typer(operations_commands)


@cli.command("migrate")
def apply_migrations() -> None:
    """Bring the schema and the helplines of DATABASE_URL up to date."""
    migrate_database(load_settings(DatabaseSettings).database_url)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run one API process."""
    serve_app(create_production_app(), host, port)


@cli.command("worker")
def start_worker(
    queue: Annotated[list[TaskQueue] | None, typer.Option(help="A queue to consume. Default: all.")] = None,
) -> None:
    """Run one worker process, with the schedule of periodic tasks."""
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    run_worker(create_celery(settings, create_providers(settings)), queue or list(TaskQueue))


@cli.command("generate-secrets")
def print_secrets() -> None:
    """Print new values for the secret environment variables."""
    for variable, value in generate_secrets().items():
        typer.echo(f"{variable}={value}")


def main() -> None:
    try:
        cli()
    except ConfigurationError as error:
        sys.exit(str(error))
    except OperationalError as error:
        sys.exit(f"The database of DATABASE_URL is unavailable: {error.orig}")
