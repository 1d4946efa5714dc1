"""Staff sign-in and sign-out."""

from http import HTTPStatus

from fastapi import APIRouter, Depends, Request, Response

from nawe.dependencies import ClientAddress, CurrentRuntime, DbSession
from nawe.staff import sessions
from nawe.staff.dependencies import CurrentStaff, reject_cross_site_request
from nawe.staff.schemas import StaffProfile, StaffSignInRequest

_COOKIE_PATH = "/staff"

router = APIRouter(prefix="/staff/session", tags=["staff"])


@router.post("", dependencies=[Depends(reject_cross_site_request)])
async def sign_in_staff(
    body: StaffSignInRequest,
    response: Response,
    runtime: CurrentRuntime,
    db: DbSession,
    client_address: ClientAddress,
) -> StaffProfile:
    member = await sessions.verify_credentials(runtime, db, body, client_address)
    response.set_cookie(
        sessions.SESSION_COOKIE_NAME,
        await sessions.create_session(db, member),
        path=_COOKIE_PATH,
        secure=runtime.settings.public_url.startswith("https:"),
        httponly=True,
        samesite="strict",
    )
    return StaffProfile.model_validate(member)


@router.get("")
async def get_staff_profile(member: CurrentStaff) -> StaffProfile:
    return StaffProfile.model_validate(member)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def sign_out_staff(member: CurrentStaff, request: Request, response: Response, db: DbSession) -> None:
    await sessions.delete_session(db, member, request.cookies[sessions.SESSION_COOKIE_NAME])
    response.delete_cookie(sessions.SESSION_COOKIE_NAME, path=_COOKIE_PATH)
