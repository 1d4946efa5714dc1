"""Every alert route."""

from fastapi import APIRouter

from nawe.alerts import account_router, console_router, inbound_sms_router, phone_router, tracking_router
from nawe.check_ins import router as check_ins_router

router = APIRouter()
# Before `phone_router`, whose `/alerts/{alert_id}` would match the fixed paths.
router.include_router(account_router.router)
router.include_router(inbound_sms_router.router)
router.include_router(phone_router.router)
router.include_router(console_router.router)
router.include_router(tracking_router.router)
router.include_router(check_ins_router.router)
