"""The HTTP application of the SMS and mail stand-ins, with their inbox page."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

import pyotp
from fastapi import FastAPI
from fastapi.responses import FileResponse

from nawe_dev.mail_stand_in import MailStandIn
from nawe_dev.seeds.staff import STAFF_LOGINS, STAFF_PASSWORD
from nawe_dev.sms_stand_in import SmsStandIn, create_sms_router


def create_inbox_app(sms: SmsStandIn, mail: MailStandIn) -> FastAPI:
    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        report_task = asyncio.create_task(sms.send_delivery_reports())
        yield
        report_task.cancel()

    app = FastAPI(openapi_url=None, lifespan=lifespan)
    app.include_router(create_sms_router(sms))

    @app.get("/")
    async def get_inbox_page() -> FileResponse:
        return FileResponse(Path(__file__).with_name("inbox.html"))

    @app.get("/mail")
    async def list_mail() -> list[dict[str, str]]:
        return mail.messages

    @app.get("/staff-logins")
    async def list_staff_logins() -> list[dict[str, str]]:
        return [
            {
                "username": login.username,
                "password": STAFF_PASSWORD,
                "code": pyotp.TOTP(login.totp_secret).now(),
            }
            for login in STAFF_LOGINS
        ]

    return app
