"""The `nawe staff` commands."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from typing import Annotated, TypeVar

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.command_errors import exit_on_error
from nawe.runtime import run_command
from nawe.staff import accounts
from nawe.staff.audit import list_audit_entries
from nawe.staff.credentials import build_totp_uri
from nawe.staff.models import AuditEntry, StaffMember, StaffRole

ResultT = TypeVar("ResultT")

commands = typer.Typer(help="Manage staff accounts and read the audit log.", no_args_is_help=True)


def _run_operation(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    with exit_on_error(accounts.StaffAccountError):
        return run_command(lambda _runtime, db: operation(db))


def _print_credentials(member: StaffMember, credentials: accounts.Credentials) -> None:
    typer.echo(f"Username: {member.username}")
    typer.echo(f"Password: {credentials.password}")
    typer.echo(f"Authenticator key: {credentials.totp_secret}")
    typer.echo(f"Authenticator URI: {build_totp_uri(credentials.totp_secret, member.username)}")
    typer.echo("These are shown only once.")


@commands.command("create")
def create_account(
    username: str,
    name: Annotated[str, typer.Option(help="The name that other staff see.")],
    role: Annotated[StaffRole, typer.Option()],
) -> None:
    """Create an account and print its password and authenticator key."""
    credentials = accounts.Credentials()
    member = _run_operation(
        lambda db: accounts.create_member(
            db, username=username, display_name=name, role=role, credentials=credentials
        )
    )
    _print_credentials(member, credentials)


@commands.command("reset")
def reset_account(username: str) -> None:
    """Replace the password and authenticator key, end every session and enable the account."""
    credentials = accounts.Credentials()
    _print_credentials(
        _run_operation(lambda db: accounts.reset_member(db, username, credentials)), credentials
    )


@commands.command("disable")
def disable_account(username: str) -> None:
    """End every session and refuse sign-in."""
    _run_operation(lambda db: accounts.disable_member(db, username))
    typer.echo(f"Disabled {username}.")


@commands.command("list")
def print_accounts() -> None:
    """Print each account's username, role, status and name."""
    for member in _run_operation(accounts.list_members):
        status = "disabled" if member.disabled_at else "enabled"
        typer.echo(f"{member.username}\t{member.role}\t{status}\t{member.display_name}")


@commands.command("audit-log")
def print_audit_log(
    username: Annotated[str | None, typer.Option(help="Only this staff member.")] = None,
    subject: Annotated[str | None, typer.Option(help="Only this alert, report or service id.")] = None,
    since: Annotated[datetime | None, typer.Option(help="Only from this time, in UTC.")] = None,
    limit: Annotated[int, typer.Option(min=1)] = 200,
) -> None:
    """Print the time, username, action and subject of each entry, newest first."""

    async def read_entries(db: AsyncSession) -> list[tuple[AuditEntry, str]]:
        staff_id = (await accounts.get_member(db, username)).id if username else None
        since_utc = since.replace(tzinfo=UTC) if since else None
        return await list_audit_entries(
            db, staff_id=staff_id, subject_id=subject, since=since_utc, limit=limit + 1
        )

    entries = _run_operation(read_entries)
    for entry, entry_username in entries[:limit]:
        time = entry.at.isoformat(timespec="seconds")
        typer.echo(f"{time}\t{entry_username}\t{entry.action}\t{entry.subject_id or ''}")
    if len(entries) > limit:
        typer.echo(f"Older entries exist beyond limit={limit}.", err=True)
