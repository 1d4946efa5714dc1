"""Authentication and roles for staff routes and sockets."""

from collections.abc import Awaitable, Callable
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request, WebSocket
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.dependencies import CurrentRuntime, DbSession
from nawe.errors import ApiError
from nawe.staff.cross_site import is_cross_site_request
from nawe.staff.models import StaffMember, StaffRole
from nawe.staff.sessions import SESSION_COOKIE_NAME, find_member_by_token


async def reject_cross_site_request(request: Request, runtime: CurrentRuntime) -> None:
    if is_cross_site_request(request.headers, runtime.settings.public_url):
        raise ApiError(HTTPStatus.FORBIDDEN, "cross_site_request", "the request comes from another origin")


async def _authenticate_staff(
    request: Request,
    db: DbSession,
    _same_origin: Annotated[None, Depends(reject_cross_site_request)],
) -> StaffMember:
    token = request.cookies.get(SESSION_COOKIE_NAME)
    member = await find_member_by_token(db, token) if token else None
    if member is None:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, "staff_session_invalid", "the staff session is missing or has ended"
        )
    return member


CurrentStaff = Annotated[StaffMember, Depends(_authenticate_staff)]


def require_role(*roles: StaffRole) -> Callable[[StaffMember], Awaitable[StaffMember]]:
    """Roles do not include each other: an admin cannot see alerts or reports."""

    async def check_role(member: CurrentStaff) -> StaffMember:
        if member.role not in roles:
            raise ApiError(
                HTTPStatus.FORBIDDEN, "staff_role_required", f"role={member.role} is not {' or '.join(roles)}"
            )
        return member

    return check_role


CurrentDispatcher = Annotated[StaffMember, Depends(require_role(StaffRole.DISPATCHER))]
CurrentReviewer = Annotated[StaffMember, Depends(require_role(StaffRole.REVIEWER))]
CurrentAdmin = Annotated[StaffMember, Depends(require_role(StaffRole.ADMIN))]


async def authenticate_staff_socket(
    websocket: WebSocket, db: AsyncSession, role: StaffRole
) -> StaffMember | None:
    """Check the handshake's cookie and origin. Call it periodically, since a session can end."""
    token = websocket.cookies.get(SESSION_COOKIE_NAME)
    if not token or is_cross_site_request(websocket.headers, websocket.app.state.runtime.settings.public_url):
        return None
    member = await find_member_by_token(db, token)
    return member if member is not None and member.role is role else None
