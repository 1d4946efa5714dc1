"""The check-in timer routes."""

from uuid import UUID

from fastapi import APIRouter

from nawe.accounts.authentication import AlertCaller
from nawe.check_ins import service
from nawe.check_ins.schemas import (
    CheckIn,
    CheckInLocationRequest,
    CheckInState,
    EndCheckInRequest,
    SaveCheckInRequest,
)
from nawe.dependencies import CurrentRuntime, DbSession

router = APIRouter(prefix="/check-ins", tags=["check-ins"])


@router.get("/current")
async def get_current_check_in(caller: AlertCaller, runtime: CurrentRuntime, db: DbSession) -> CheckIn | None:
    """The running timer, or an expired one whose alert is open."""
    timer = await service.find_current_timer(db, caller)
    if timer is None:
        return None
    await service.end_timer_if_alerted(runtime, db, timer)
    return None if timer.state is CheckInState.ENDED else service.describe_timer(timer)


@router.put("/{check_in_id}")
async def save_check_in(
    check_in_id: UUID,
    request: SaveCheckInRequest,
    caller: AlertCaller,
    runtime: CurrentRuntime,
    db: DbSession,
) -> CheckIn:
    timer = await service.save_timer(db, caller, check_in_id, request)
    await service.end_timer_if_alerted(runtime, db, timer)
    return service.describe_timer(timer)


@router.put("/{check_in_id}/location")
async def update_check_in_location(
    check_in_id: UUID,
    request: CheckInLocationRequest,
    caller: AlertCaller,
    runtime: CurrentRuntime,
    db: DbSession,
) -> CheckIn:
    timer = await service.lock_timer(db, caller, check_in_id)
    await service.end_timer_if_alerted(runtime, db, timer)
    service.update_location(timer, request.location, request.location_age_ms)
    return service.describe_timer(timer)


@router.post("/{check_in_id}/end")
async def end_check_in(
    check_in_id: UUID, request: EndCheckInRequest, caller: AlertCaller, runtime: CurrentRuntime, db: DbSession
) -> CheckIn:
    timer = await service.lock_timer(db, caller, check_in_id)
    await service.end_timer(runtime, db, timer, is_duress=request.is_duress)
    return service.describe_timer(timer)
