"""Starts alerts in batches. The button, an SMS code and a check-in timer all come through here."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from nawe.accounts.authentication import Caller, create_authentication_error
from nawe.accounts.models import SessionState, TrustedContact, User, UserSession
from nawe.alerts import lifecycle
from nawe.alerts.access import PhoneIdentity, generate_tracking_token, hash_tracking_token
from nawe.alerts.contact_messages import notify_contacts
from nawe.alerts.lifecycle import AlertSource, AlertState
from nawe.alerts.media import Row, build_ping_row, insert_pings
from nawe.alerts.models import Alert, AlertContact, AlertEvent, AlertPreference, match_any
from nawe.alerts.notifications import notify_after_commit
from nawe.alerts.recipients import Recipient, select_recipients
from nawe.alerts.schemas.console import TimelineKind
from nawe.alerts.schemas.phone import AlertRecipient, StartAlertRequest
from nawe.alerts.transitions import apply_cancellation, apply_resolution, record_event
from nawe.clock import get_current_time
from nawe.errors import ApiError
from nawe.runtime import Runtime


@dataclass(frozen=True, slots=True)
class AlertStart:
    session_id: UUID
    request: StartAlertRequest
    received_at: datetime
    source: AlertSource = AlertSource.BUTTON
    check_in_note: str | None = None

    @property
    def started_at(self) -> datetime:
        return self.received_at - timedelta(milliseconds=self.request.age_ms or 0)

    @property
    def is_location_secret(self) -> bool:
        earlier_accounts = self.request.earlier_accounts or []
        return bool(self.request.is_location_secret) or any(
            account.is_location_secret for account in earlier_accounts
        )

    @property
    def clock_offset(self) -> timedelta | None:
        if self.source is not AlertSource.BUTTON:
            return None
        return self.started_at - (self.request.started_at or self.started_at)


async def start_alerts(
    runtime: Runtime, db: AsyncSession, starts: Sequence[AlertStart]
) -> list[ApiError | None]:
    """Create each alert, or merge into the one with its id. Return an error per refused start."""
    batch = _StartBatch(runtime, db)
    await batch.load_rows(starts)
    results = [await batch.add_start(start) for start in starts]
    await batch.save_rows()
    return results


def _select_display_name(request: StartAlertRequest, stored_name: str | None) -> str | None:
    """Prefer the name that the earlier contacts know, then a change that the phone has not synced."""
    if request.earlier_accounts and request.earlier_accounts[0].display_name:
        return request.earlier_accounts[0].display_name
    return stored_name if request.display_name is None else request.display_name or None


class _StartBatch:
    """Collects the rows of all starts, so that the number of statements does not depend on their count."""

    def __init__(self, runtime: Runtime, db: AsyncSession) -> None:
        self._runtime = runtime
        self._db = db
        self._callers: dict[UUID, Caller] = {}
        self._secret_location_user_ids: set[UUID] = set()
        self._saved_contacts: defaultdict[UUID, list[AlertRecipient]] = defaultdict(list)
        self._alerts: dict[UUID, Alert] = {}
        self._new_alerts: list[Alert] = []
        self._events: list[AlertEvent] = []
        self._recipients: dict[Alert, list[Recipient]] = {}
        self._ping_rows: list[Row] = []

    async def load_rows(self, starts: Sequence[AlertStart]) -> None:
        rows = await self._db.execute(
            select(User, UserSession, AlertPreference.is_location_secret)
            .join_from(User, UserSession)
            .outerjoin(AlertPreference, AlertPreference.user_id == User.id)
            .where(match_any(UserSession.id, {start.session_id for start in starts}))
        )
        for user, session, is_location_secret in rows:
            self._callers[session.id] = Caller(user, session)
            if is_location_secret:
                self._secret_location_user_ids.add(user.id)
        alerts = await self._db.scalars(
            select(Alert)
            .where(match_any(Alert.id, {start.request.alert_id for start in starts}))
            .order_by(Alert.id)
            .with_for_update(key_share=True)
        )
        self._alerts = {alert.id: alert for alert in alerts}
        if any(start.request.contacts is None for start in starts):
            contacts = await self._db.scalars(
                select(TrustedContact)
                .where(
                    match_any(TrustedContact.user_id, {caller.user.id for caller in self._callers.values()})
                )
                .order_by(TrustedContact.position)
            )
            for contact in contacts:
                self._saved_contacts[contact.user_id].append(AlertRecipient.model_validate(contact))

    async def add_start(self, start: AlertStart) -> ApiError | None:
        caller = self._callers.get(start.session_id)
        if caller is None:
            return create_authentication_error()
        alert = self._alerts.get(start.request.alert_id)
        if alert is None:
            # A timer outlives sign-out and deletion.
            if caller.session.state is SessionState.REVOKED and start.source is not AlertSource.CHECK_IN:
                return create_authentication_error()
            self._create_alert(start, caller)
            return None
        phone = PhoneIdentity(
            caller.user.id, caller.session.id, caller.session.state is not SessionState.ACTIVE
        )
        if not phone.can_access(alert.user_id, alert.session_id):
            return ApiError(HTTPStatus.CONFLICT, "alert_id_conflict", f"alertId={alert.id} is in use")
        if alert in self._new_alerts or alert in self._recipients:
            await self.save_rows()
        await self._merge_start(start, caller, alert)
        return None

    async def save_rows(self) -> None:
        self._db.add_all(self._new_alerts)
        await self._db.flush()
        self._db.add_all(self._events)
        if self._recipients:
            await notify_contacts(self._runtime, self._db, self._recipients)
        await insert_pings(self._db, self._ping_rows)
        notify_after_commit(self._runtime, self._db, self._alerts)
        self._new_alerts, self._events, self._recipients, self._ping_rows = [], [], {}, []

    def _create_alert(self, start: AlertStart, caller: Caller) -> None:
        request, now = start.request, get_current_time()
        initial = lifecycle.create_lifecycle(start.source, is_duress=bool(request.is_duress), now=now)
        event_kinds = [TimelineKind.STARTED]
        if request.is_duress:
            event_kinds.append(TimelineKind.DURESS)
        elif request.final_state is not None:
            initial = lifecycle.end_by_phone(initial, AlertState(request.final_state), now=now)
            is_cancelled = initial.state is AlertState.CANCELLED
            event_kinds.append(TimelineKind.CANCELLED if is_cancelled else TimelineKind.MARKED_SAFE)
        tracking_token = generate_tracking_token()
        alert = Alert(
            id=request.alert_id,
            user_id=caller.user.id,
            session_id=caller.session.id,
            version=1,
            lifecycle=initial,
            started_at=start.started_at,
            received_at=start.received_at,
            clock_offset=start.clock_offset,
            display_name=_select_display_name(request, caller.user.display_name),
            phone=caller.session.phone,
            phone_hash=self._runtime.lookup_hasher.hash_value("alert-phone", caller.session.phone),
            language=request.language or caller.user.language,
            battery_level=request.battery_level,
            check_in_note=start.check_in_note,
            is_location_secret=start.is_location_secret or caller.user.id in self._secret_location_user_ids,
            has_earlier_account=bool(request.earlier_accounts),
            tracking_token=tracking_token,
            tracking_token_hash=hash_tracking_token(self._runtime, tracking_token),
        )
        self._alerts[alert.id] = alert
        self._new_alerts.append(alert)
        self._events += [AlertEvent(alert_id=alert.id, kind=kind, at=now) for kind in event_kinds]
        self._add_location(start, alert)
        if initial.is_open:
            self._add_recipients(start, caller, alert)

    async def _merge_start(self, start: AlertStart, caller: Caller, alert: Alert) -> None:
        """A repeated start changes nothing. New fields, such as an offline ending, are applied."""
        request = start.request
        if not alert.lifecycle.is_open:
            return
        is_first_phone_contact = alert.clock_offset is None and start.clock_offset is not None
        if is_first_phone_contact:
            alert.clock_offset = start.clock_offset
            alert.battery_level = request.battery_level
            alert.display_name = _select_display_name(request, alert.display_name)
            record_event(self._runtime, self._db, alert, TimelineKind.PHONE_CONNECTED)
        if request.earlier_accounts:
            alert.has_earlier_account = True
        alert.check_in_note = alert.check_in_note or start.check_in_note
        if start.is_location_secret and not alert.is_location_secret:
            alert.is_location_secret = True
            alert.version += 1
        if alert.clock_offset is not None:
            self._add_location(start, alert)
        if request.is_duress or request.final_state == "resolved":
            await apply_resolution(self._runtime, self._db, alert, is_duress=bool(request.is_duress))
        elif request.final_state == "cancelled" and alert.lifecycle.has_cancel_window:
            await apply_cancellation(self._runtime, self._db, alert, elapsed_ms=0)
        if is_first_phone_contact and alert.lifecycle.is_open:
            has_contacts = await self._db.scalar(select(exists().where(AlertContact.alert_id == alert.id)))
            if not has_contacts:
                self._add_recipients(start, caller, alert)

    def _add_location(self, start: AlertStart, alert: Alert) -> None:
        fix = start.request.location
        if fix is None:
            return
        # Without an offset, a fix from a fast clock would hide every later ping.
        recorded_at = (
            min(fix.at, start.received_at) if alert.clock_offset is None else fix.at + alert.clock_offset
        )
        self._ping_rows.append(build_ping_row(alert.id, fix, recorded_at, start.request.battery_level))

    def _add_recipients(self, start: AlertStart, caller: Caller, alert: Alert) -> None:
        contacts = start.request.contacts
        if contacts is None:
            may_use_saved_contacts = not caller.is_replaced or start.source is AlertSource.CHECK_IN
            contacts = self._saved_contacts[caller.user.id] if may_use_saved_contacts else []
        if recipients := select_recipients(contacts, start.request):
            self._recipients[alert] = recipients
