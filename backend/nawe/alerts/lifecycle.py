"""The alert state machine. Every function is pure: it maps a `Lifecycle` to the next one."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

CANCEL_WINDOW_MS = 10_000
ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=30)
RESPONDER_TIMEOUT = timedelta(minutes=2)
ESCALATION_INTERVAL = timedelta(minutes=1)
ARRIVAL_TARGET = timedelta(minutes=8)


class AlertState(StrEnum):
    ACTIVE = "active"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"
    CANCELLED = "cancelled"


class AlertSource(StrEnum):
    BUTTON = "button"
    SMS = "sms"
    CHECK_IN = "check_in"


class ResponseStage(StrEnum):
    NONE = "none"
    RESPONDER_SENT = "responder_sent"
    NO_RESPONDER = "no_responder"
    ARRIVED = "arrived"


class AlertOutcome(StrEnum):
    SAFE = "safe"
    TAKEN_TO_SAFETY = "taken_to_safety"
    MEDICAL_CARE = "medical_care"
    HANDED_TO_POLICE = "handed_to_police"
    NOT_FOUND = "not_found"
    FALSE_ALARM = "false_alarm"


class AlarmReason(StrEnum):
    UNACKNOWLEDGED = "unacknowledged"
    NO_RESPONDER_SENT = "no_responder_sent"
    DISPATCHER_DISCONNECTED = "dispatcher_disconnected"


class TransitionError(Exception):
    """The current state does not allow the transition. `code` is the API error code."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


@dataclass(frozen=True, slots=True)
class Lifecycle:
    source: AlertSource
    state: AlertState = AlertState.ACTIVE
    response: ResponseStage = ResponseStage.NONE
    is_duress: bool = False
    dispatcher_id: UUID | None = None
    alarm: AlarmReason | None = None
    outcome: AlertOutcome | None = None
    escalation_due_at: datetime | None = None
    ack_at: datetime | None = None
    responder_eta_at: datetime | None = None
    arrived_at: datetime | None = None
    resolved_at: datetime | None = None
    cleared_at: datetime | None = None

    @property
    def is_open(self) -> bool:
        return self.state in (AlertState.ACTIVE, AlertState.ACKNOWLEDGED)

    @property
    def has_cancel_window(self) -> bool:
        """A cancel needs no PIN, so it must not end what a timer or the duress PIN raised."""
        return not self.is_duress and self.source is not AlertSource.CHECK_IN

    @property
    def is_queued(self) -> bool:
        """An alert that the phone ended stays queued until a dispatcher clears it."""
        return self.cleared_at is None


def create_lifecycle(source: AlertSource, *, is_duress: bool, now: datetime) -> Lifecycle:
    return Lifecycle(source=source, is_duress=is_duress, escalation_due_at=now + ACKNOWLEDGEMENT_TIMEOUT)


def end_by_phone(current: Lifecycle, state: AlertState, *, now: datetime) -> Lifecycle:
    if not current.is_open:
        return current
    return replace(current, state=state, resolved_at=now, alarm=None, escalation_due_at=None)


def cancel_by_phone(current: Lifecycle, *, elapsed_ms: float, now: datetime) -> Lifecycle:
    """Judge the window by the phone's `elapsed_ms`, so that a cancel that arrives late counts."""
    if not current.is_open:
        return current
    if not current.has_cancel_window:
        raise TransitionError("cancel_window_closed", "this alert has no cancel window")
    if elapsed_ms > CANCEL_WINDOW_MS:
        raise TransitionError("cancel_window_closed", f"elapsedMs={elapsed_ms} exceeds {CANCEL_WINDOW_MS}")
    return end_by_phone(current, AlertState.CANCELLED, now=now)


def mark_duress(current: Lifecycle) -> Lifecycle:
    return replace(current, is_duress=True) if current.is_open else current


def take_over_alert(current: Lifecycle, *, dispatcher_id: UUID, now: datetime) -> Lifecycle:
    _require_queued(current)
    if current.dispatcher_id == dispatcher_id and current.alarm is None:
        return current
    is_awaiting_responder = current.is_open and current.response is ResponseStage.NONE
    return replace(
        current,
        state=AlertState.ACKNOWLEDGED if current.is_open else current.state,
        dispatcher_id=dispatcher_id,
        ack_at=current.ack_at or now,
        alarm=None,
        escalation_due_at=now + RESPONDER_TIMEOUT if is_awaiting_responder else None,
    )


def acknowledge_alert(current: Lifecycle, *, dispatcher_id: UUID, now: datetime) -> Lifecycle:
    if current.dispatcher_id not in (None, dispatcher_id):
        raise TransitionError(
            "alert_owned_by_other", f"dispatcher_id={current.dispatcher_id} owns this alert"
        )
    return take_over_alert(current, dispatcher_id=dispatcher_id, now=now)


def record_response(
    current: Lifecycle,
    response: ResponseStage,
    *,
    dispatcher_id: UUID,
    eta: timedelta | None,
    now: datetime,
) -> Lifecycle:
    owned = acknowledge_alert(current, dispatcher_id=dispatcher_id, now=now)
    if owned.response is response is ResponseStage.ARRIVED:
        return owned
    if owned.response is ResponseStage.ARRIVED or response is ResponseStage.NONE:
        raise TransitionError(
            "invalid_transition", f"response={response} cannot follow response={owned.response}"
        )
    return replace(
        owned,
        response=response,
        responder_eta_at=now + eta if eta and response is ResponseStage.RESPONDER_SENT else None,
        arrived_at=now if response is ResponseStage.ARRIVED else None,
        escalation_due_at=None,
    )


def resolve_by_dispatcher(
    current: Lifecycle, outcome: AlertOutcome, *, dispatcher_id: UUID, now: datetime
) -> Lifecycle:
    if current.outcome is outcome and current.dispatcher_id == dispatcher_id:
        return current
    owned = acknowledge_alert(current, dispatcher_id=dispatcher_id, now=now)
    return replace(
        owned,
        state=AlertState.RESOLVED,
        outcome=outcome,
        resolved_at=owned.resolved_at or now,
        cleared_at=now,
        escalation_due_at=None,
    )


def clear_from_queue(current: Lifecycle, *, now: datetime) -> Lifecycle:
    if current.is_open:
        raise TransitionError("invalid_transition", f"state={current.state} cannot be cleared")
    return replace(current, cleared_at=current.cleared_at or now)


def escalate_alert(current: Lifecycle, *, now: datetime) -> Lifecycle:
    """Raise or repeat the alarm. The caller decides that the alert is due."""
    if current.escalation_due_at is None:
        return current
    is_unacknowledged = current.state is AlertState.ACTIVE
    reason = AlarmReason.UNACKNOWLEDGED if is_unacknowledged else AlarmReason.NO_RESPONDER_SENT
    return replace(current, alarm=current.alarm or reason, escalation_due_at=now + ESCALATION_INTERVAL)


def mark_dispatcher_disconnected(current: Lifecycle, *, now: datetime) -> Lifecycle:
    if current.state is not AlertState.ACKNOWLEDGED or current.alarm is not None:
        return current
    due_at = now + ACKNOWLEDGEMENT_TIMEOUT
    return replace(
        current,
        alarm=AlarmReason.DISPATCHER_DISCONNECTED,
        escalation_due_at=min(due_at, current.escalation_due_at or due_at),
    )


def _require_queued(current: Lifecycle) -> None:
    if not current.is_queued:
        raise TransitionError("alert_closed", f"the alert was closed at {current.cleared_at}")
