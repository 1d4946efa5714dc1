"""Session tokens, and the dependencies that resolve them to a user."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.models import SessionState, User, UserSession
from nawe.dependencies import CurrentRuntime, DbSession
from nawe.errors import ApiError
from nawe.runtime import Runtime

_ALGORITHM = "HS256"
_AUDIENCE = "nawe-app"

_SELECT_CALLER = select(User, UserSession).join(UserSession).where(UserSession.id == bindparam("session_id"))

_bearer_scheme = HTTPBearer(scheme_name="SessionToken", auto_error=False)


@dataclass(frozen=True)
class Caller:
    user: User
    session: UserSession

    @property
    def is_replaced(self) -> bool:
        return self.session.state is SessionState.REPLACED


def create_authentication_error() -> ApiError:
    return ApiError(
        HTTPStatus.UNAUTHORIZED,
        "unauthenticated",
        "the session token is missing, invalid or revoked",
        headers={"WWW-Authenticate": "Bearer"},
    )


def _load_token_key(runtime: Runtime) -> jwt.Key:
    return jwt.Key.load(runtime.settings.session_secret.get_secret_value(), _ALGORITHM)


def create_session_token(runtime: Runtime, session_id: UUID) -> str:
    """The token has no expiry: a phone unused for a year must still raise an alert."""
    return jwt.encode({"sub": str(session_id), "aud": _AUDIENCE}, _load_token_key(runtime), _ALGORITHM)


async def start_session(runtime: Runtime, db: AsyncSession, user: User) -> str:
    session = UserSession(user_id=user.id, phone=user.phone)
    db.add(session)
    await db.flush()
    return create_session_token(runtime, session.id)


async def identify_token(runtime: Runtime, db: AsyncSession, token: str) -> Caller:
    """Resolve `token` whatever the state of its session."""
    try:
        claims = jwt.decode(
            token.encode(errors="replace"),
            _load_token_key(runtime),
            [_ALGORITHM],
            audience=_AUDIENCE,
        )
    except jwt.InvalidTokenError:
        raise create_authentication_error() from None
    result = await db.execute(_SELECT_CALLER, {"session_id": UUID(claims["sub"])})
    row = result.one_or_none()
    if row is None:
        raise create_authentication_error()
    return Caller(user=row.User, session=row.UserSession)


async def authenticate_token(runtime: Runtime, db: AsyncSession, token: str) -> Caller:
    """Accept an active or a replaced session, or raise 401 `unauthenticated`."""
    caller = await identify_token(runtime, db, token)
    if caller.session.state is SessionState.REVOKED:
        raise create_authentication_error()
    return caller


def require_active_session(caller: Caller) -> None:
    if caller.session.state is SessionState.REVOKED:
        raise create_authentication_error()
    if caller.is_replaced:
        raise ApiError(HTTPStatus.FORBIDDEN, "session_replaced", "the account was restored on another phone")


async def _get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if credentials is None:
        raise create_authentication_error()
    return credentials.credentials


BearerToken = Annotated[str, Depends(_get_bearer_token)]


async def _get_alert_caller(runtime: CurrentRuntime, db: DbSession, token: BearerToken) -> Caller:
    return await authenticate_token(runtime, db, token)


# Includes replaced phones, so only the routes of an alert may use it.
AlertCaller = Annotated[Caller, Depends(_get_alert_caller)]


async def _get_current_caller(caller: AlertCaller) -> Caller:
    require_active_session(caller)
    return caller


CurrentCaller = Annotated[Caller, Depends(_get_current_caller)]


async def _get_current_user(caller: CurrentCaller) -> User:
    return caller.user


CurrentUser = Annotated[User, Depends(_get_current_user)]


async def _get_optional_user(
    runtime: CurrentRuntime,
    db: DbSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> User | None:
    if credentials is None:
        return None
    caller = await identify_token(runtime, db, credentials.credentials)
    require_active_session(caller)
    return caller.user


# None without an Authorization header. An invalid token is still refused.
OptionalUser = Annotated[User | None, Depends(_get_optional_user)]
