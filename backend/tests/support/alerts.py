"""Helpers of the alert tests."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import update

from nawe.accounts.models import UserSession
from nawe.alerts.models import Alert
from nawe.clock import get_current_time

CONTACT_PHONE = "+27725550111"


def build_contact(phone, **fields):
    return {"id": str(uuid4()), "name": "Sipho", "phone": phone, "notifyOnPanic": True} | fields


def get_past_time(**duration):
    return get_current_time() - timedelta(**duration)


async def update_rows(runtime, model, **values):
    """Change every row of `model`, for example to move a deadline into the past."""
    async with runtime.sessions.begin() as db:
        await db.execute(update(model).values(**values))


async def set_session_state(runtime, user, state):
    async with runtime.sessions.begin() as db:
        await db.execute(update(UserSession).where(UserSession.user_id == user.id).values(state=state))


async def read_tracking_token(runtime, alert_id):
    async with runtime.sessions() as db:
        return (await db.get_one(Alert, UUID(alert_id))).tracking_token


async def post_alert(client, user, **fields):
    """Start an alert over HTTP and return its id."""
    response = await client.post("/alerts", json={"alertId": str(uuid4())} | fields, headers=user.headers)
    assert response.status_code == 200, response.text
    return response.json()["id"]
