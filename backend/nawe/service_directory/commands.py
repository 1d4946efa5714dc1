"""The import commands."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.clock import get_current_date
from nawe.command_errors import exit_on_error
from nawe.database import create_database_engine
from nawe.service_directory.importer.localities import import_localities
from nawe.service_directory.importer.report import ImportReport
from nawe.service_directory.importer.services import Register, import_services
from nawe.service_directory.importer.tables import TableError, TableRow, read_table
from nawe.settings import DatabaseSettings, load_settings

commands = typer.Typer()

FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or xlsx file.")]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Print the result and change nothing.")]
EncodingOption = Annotated[str, typer.Option(help="The text encoding of a CSV file, such as cp1252.")]
Importer = Callable[[AsyncSession, list[TableRow]], Awaitable[ImportReport]]


@commands.command("import-services")
def import_service_file(
    file: FileArgument,
    source: Annotated[str, typer.Option(help="The publisher, as the app shows it.")],
    source_date: Annotated[
        datetime, typer.Option(formats=["%Y-%m-%d"], help="When the publisher last updated the data.")
    ],
    verified: Annotated[bool, typer.Option("--verified", help="The file is an official register.")] = False,
    category: Annotated[str, typer.Option(help="The category of rows that state none.")] = "",
    dry_run: DryRunOption = False,
    encoding: EncodingOption = "utf-8",
) -> None:
    """Add or update service listings from a register."""
    if not source.strip():
        raise typer.BadParameter("must not be empty", param_hint="--source")
    if source_date.date() > get_current_date():
        raise typer.BadParameter("must not be in the future", param_hint="--source-date")
    register = Register(source.strip(), source_date.date(), is_verified=verified, default_category=category)
    _import_file(lambda db, rows: import_services(db, rows, register), file, encoding, is_dry_run=dry_run)


@commands.command("import-localities")
def import_locality_file(
    file: FileArgument, dry_run: DryRunOption = False, encoding: EncodingOption = "utf-8"
) -> None:
    """Add the towns, townships and villages that users can search from."""
    _import_file(import_localities, file, encoding, is_dry_run=dry_run)


def _import_file(importer: Importer, file: Path, encoding: str, *, is_dry_run: bool) -> None:
    with exit_on_error(TableError, prefix=f"{file}: "):
        rows = read_table(file, encoding)
    report = asyncio.run(_run_importer(importer, rows, is_dry_run=is_dry_run))
    for message in report.messages:
        typer.echo(message)
    typer.echo(report.format_summary() + (" (dry run: nothing was saved)" if is_dry_run else ""))
    if report.accepted_count == 0:
        raise typer.Exit(1)


async def _run_importer(importer: Importer, rows: list[TableRow], *, is_dry_run: bool) -> ImportReport:
    """The directory holds no encrypted column, so an import needs only DATABASE_URL."""
    engine = create_database_engine(load_settings(DatabaseSettings).database_url, pool_size=1)
    try:
        async with AsyncSession(engine) as db:
            report = await importer(db, rows)
            if not is_dry_run:
                await db.commit()
            return report
    finally:
        await engine.dispose()
