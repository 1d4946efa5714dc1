"""The sms routes."""

from fastapi import APIRouter

router = APIRouter(tags=["sms"])
