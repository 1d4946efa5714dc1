"""The development entry point: the production server, addressed to the stand-ins."""

import asyncio
import os
import sys
from dataclasses import replace
from datetime import timedelta
from typing import Annotated

import psycopg
import redis
import typer
import uvicorn
from aiosmtpd.smtp import SMTP
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.cli import cli as production_cli
from nawe.clock import get_current_date
from nawe.logs import configure_logging
from nawe.main import create_app, serve_app
from nawe.migrations import migrate_database
from nawe.providers.container import create_providers
from nawe.reports.models import Report, ReportAttachment
from nawe.runtime import Runtime, run_command
from nawe.settings import Settings, load_settings
from nawe_dev.fake_assistant import FakeAssistant, FakeAssistantMode
from nawe_dev.inbox import create_inbox_app
from nawe_dev.instance import Instance
from nawe_dev.mail_stand_in import MailStandIn
from nawe_dev.seeds.services import seed_services
from nawe_dev.seeds.staff import seed_staff
from nawe_dev.sms_stand_in import SmsStandIn

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"

cli = typer.Typer(pretty_exceptions_enable=False)
cli.add_typer(production_cli, name="nawe")


@cli.callback()
def select_instance(
    context: typer.Context,
    name: str = "dev",
    api_port: int = 8000,
    inbox_port: int = 8025,
    mail_port: int = 1025,
) -> None:
    context.obj = Instance(name, api_port, inbox_port, mail_port)
    os.environ.update(context.obj.create_environment())


async def seed_database(runtime: Runtime, db: AsyncSession) -> None:
    await seed_staff(db)
    await seed_services(db)


@cli.command("prepare")
def prepare_instance(context: typer.Context) -> None:
    """Create, migrate and seed the instance's database."""
    instance: Instance = context.obj
    try:
        instance.connect_to_redis().ping()
        instance.create_storage()
    except redis.RedisError as error:
        sys.exit(f"Redis is unreachable. Start it, or set REDIS_URL to redis://HOST:PORT/0.\n{error}")
    except psycopg.Error as error:
        sys.exit(
            "PostgreSQL is unreachable or refused to create a database. Start it, or set DATABASE_URL to "
            f"postgresql://USER:PASSWORD@HOST:PORT/postgres for a role that has CREATEDB.\n{error}"
        )
    migrate_database(load_settings(Settings).database_url)
    run_command(seed_database)


@cli.command("delete")
def delete_instance(context: typer.Context) -> None:
    """Delete the instance's database, Redis keys and files."""
    context.obj.delete_storage()


async def move_reports_to_previous_day(runtime: Runtime, db: AsyncSession) -> None:
    today = get_current_date()
    yesterday = today - timedelta(days=1)
    await db.execute(update(Report).filter_by(submitted_on=today).values(submitted_on=yesterday))
    await db.execute(update(ReportAttachment).filter_by(updated_on=today).values(updated_on=yesterday))


@cli.command("backdate-reports")
def backdate_reports() -> None:
    """Date today's reports yesterday, so that reviewers see the anonymous ones now."""
    run_command(move_reports_to_previous_day)


@cli.command("api")
def serve_api(
    context: typer.Context,
    host: str = "127.0.0.1",
    fake_assistant: Annotated[FakeAssistantMode | None, typer.Option(envvar="FAKE_ASSISTANT")] = None,
) -> None:
    """Run the API, accepting requests from the browser preview's origin."""
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    providers = create_providers(settings)
    if fake_assistant is not None:
        providers = replace(providers, assistant=FakeAssistant(fake_assistant))
    app = create_app(settings, providers)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    serve_app(app, host, context.obj.api_port)


async def serve_stand_ins(instance: Instance) -> None:
    webhook_path = f"/sms/delivery-reports?secret={os.environ['SMS_WEBHOOK_SECRET']}"
    mail = MailStandIn()
    app = create_inbox_app(SmsStandIn(instance.api_url + webhook_path), mail)
    config = uvicorn.Config(app, port=instance.inbox_port, log_level="warning", timeout_graceful_shutdown=1)
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(mail, hostname="localhost"), "127.0.0.1", instance.mail_port
    ):
        await uvicorn.Server(config).serve()


@cli.command("stand-ins")
def start_stand_ins(context: typer.Context) -> None:
    """Run the SMS and mail stand-ins."""
    asyncio.run(serve_stand_ins(context.obj))


cli()
