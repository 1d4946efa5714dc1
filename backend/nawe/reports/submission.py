"""Accepts a report, and finds it again by its status token."""

import hashlib
import secrets
from datetime import date, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.authentication import create_authentication_error
from nawe.accounts.models import User
from nawe.clock import SAST, get_current_date, get_current_time
from nawe.errors import ApiError
from nawe.rate_limits import RateLimit
from nawe.reports.models import Report, ReportContent
from nawe.reports.schemas import ReportReceipt, ReportSubmission
from nawe.runtime import Runtime
from nawe.service_directory.names import build_name_key

# Without the characters that are mistaken for others when a reference is read aloud or copied.
_REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
_REFERENCE_GROUP_LENGTH = 5
_MAX_CLOCK_SKEW = timedelta(minutes=5)
_ANONYMOUS_LIMIT = RateLimit("anonymous-reports", "120/hour", is_shared=False)
_NAMED_LIMIT = RateLimit("named-reports", "20/day")


def _generate_reference() -> str:
    characters = "".join(secrets.choice(_REFERENCE_ALPHABET) for _ in range(2 * _REFERENCE_GROUP_LENGTH))
    return f"{characters[:_REFERENCE_GROUP_LENGTH]}-{characters[_REFERENCE_GROUP_LENGTH:]}"


def _hash_status_token(status_token: str) -> bytes:
    return hashlib.sha256(status_token.encode()).digest()


def _get_incident_date(incident_at: datetime) -> date:
    """The time of day is dropped, because it is often the time at which the report was written."""
    if incident_at <= get_current_time() + _MAX_CLOCK_SKEW:
        incident_on = incident_at.astimezone(SAST).date()
        if incident_on <= get_current_date():
            return incident_on
    raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "incident_in_future", "incidentAt is in the future")


async def _find_report(db: AsyncSession, status_token: str) -> Report | None:
    return await db.scalar(select(Report).where(Report.status_token_hash == _hash_status_token(status_token)))


async def get_report_by_token(db: AsyncSession, status_token: str) -> Report:
    report = await _find_report(db, status_token)
    if report is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "report_not_found", "no report has this statusToken")
    return report


def _get_reporter_id(submission: ReportSubmission, user: User | None) -> UUID | None:
    if submission.anonymous:
        return None
    if user is None:
        raise create_authentication_error()
    return user.id


async def submit_report(
    runtime: Runtime, db: AsyncSession, submission: ReportSubmission, user: User | None, client_address: str
) -> ReportReceipt:
    """`submission.id` is not stored. The token derives from it, so a retry finds the same report."""
    user_id = _get_reporter_id(submission, user)
    values = {
        "user_id": user_id,
        "official_type": submission.official_type,
        "attachment_count": submission.attachment_count,
        "content": ReportContent(
            institution=submission.institution,
            incident_on=_get_incident_date(submission.incident_at),
            place=submission.place,
            description=submission.description,
        ),
    }
    hasher = runtime.lookup_hasher
    status_token = hasher.hash_value("report-status-token", str(submission.id)).hex()
    if await _find_report(db, status_token) is None:
        if user_id is None:
            await runtime.rate_limiter.enforce_limit(_ANONYMOUS_LIMIT, client_address)
        else:
            await runtime.rate_limiter.enforce_limit(_NAMED_LIMIT, str(user_id))
        await db.execute(
            insert(Report)
            .values(
                **values,
                reference=_generate_reference(),
                status_token_hash=_hash_status_token(status_token),
                institution_hash=hasher.hash_value("institution", build_name_key(submission.institution)),
                submitted_on=get_current_date(),
            )
            .on_conflict_do_nothing(index_elements=[Report.status_token_hash])
        )
    report = await get_report_by_token(db, status_token)
    if any(getattr(report, name) != value for name, value in values.items()):
        raise ApiError(HTTPStatus.CONFLICT, "report_conflict", "id was already submitted with other content")
    return ReportReceipt(reference=report.reference, status_token=status_token)
