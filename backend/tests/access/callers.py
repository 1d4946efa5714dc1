"""Everybody who may call the API, and the one credential that each holds."""

from enum import StrEnum, auto

from nawe.accounts.authentication import create_session_token
from nawe.accounts.models import SessionState, UserSession
from nawe.staff.sessions import SESSION_COOKIE_NAME, create_session
from tests.support.staff import create_signed_in_staff
from tests.support.users import create_signed_in_user


class Caller(StrEnum):
    ANONYMOUS = auto()
    OWNER = auto()
    OTHER_USER = auto()
    REPLACED_PHONE = auto()
    """Of the owner's account. It did not start her alert or her timer."""
    SIGNED_OUT_PHONE = auto()
    TRACKING_TOKEN = auto()
    REPORT_TOKEN = auto()
    DISPATCHER = auto()
    REVIEWER = auto()
    ADMIN = auto()
    SMS_PROVIDER = auto()
    PROMETHEUS = auto()


class CredentialIssuer:
    """Starts a new session for each request, so that one that signs out does not affect the next."""

    def __init__(self, runtime, scenario):
        self._runtime = runtime
        self._scenario = scenario
        self._other_user = None
        self._members = {}

    async def issue_token(self, caller):
        settings, owner = self._runtime.settings, self._scenario.user
        match caller:
            case Caller.ANONYMOUS:
                return ""
            case Caller.OWNER:
                return await self._start_user_session(owner, SessionState.ACTIVE)
            case Caller.OTHER_USER:
                self._other_user = self._other_user or await create_signed_in_user(
                    self._runtime, phone="+27835550100"
                )
                return await self._start_user_session(self._other_user, SessionState.ACTIVE)
            case Caller.REPLACED_PHONE:
                return await self._start_user_session(owner, SessionState.REPLACED)
            case Caller.SIGNED_OUT_PHONE:
                return await self._start_user_session(owner, SessionState.REVOKED)
            case Caller.TRACKING_TOKEN:
                return self._scenario.tracking_token
            case Caller.REPORT_TOKEN:
                return self._scenario.receipt["statusToken"]
            case Caller.SMS_PROVIDER:
                return settings.sms_webhook_secret.get_secret_value()
            case Caller.PROMETHEUS:
                return settings.metrics_token.get_secret_value()
        return await self._start_staff_session(caller.value)

    async def _start_user_session(self, user, state):
        async with self._runtime.sessions.begin() as db:
            session = UserSession(user_id=user.id, phone=user.phone, state=state)
            db.add(session)
        return create_session_token(self._runtime, session.id)

    async def _start_staff_session(self, role):
        if role not in self._members:
            self._members[role] = (await create_signed_in_staff(self._runtime, role, role)).member
        async with self._runtime.sessions.begin() as db:
            return await create_session(db, self._members[role])


def build_headers(token):
    """Present `token` as every kind of credential, to show that one kind does not pass for another."""
    return {"Authorization": f"Bearer {token}", "Cookie": f"{SESSION_COOKIE_NAME}={token}"} if token else {}
