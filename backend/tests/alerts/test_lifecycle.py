from contextlib import suppress
from datetime import UTC, datetime, timedelta
from functools import partial
from itertools import pairwise
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nawe.alerts import lifecycle
from nawe.alerts.lifecycle import (
    AlarmReason,
    AlertOutcome,
    AlertSource,
    AlertState,
    ResponseStage,
    TransitionError,
)

NOW = datetime(2027, 1, 1, tzinfo=UTC)
FIRST_DISPATCHER_ID = UUID(int=1)
SECOND_DISPATCHER_ID = UUID(int=2)
ACTIVE = lifecycle.create_lifecycle(AlertSource.BUTTON, is_duress=False, now=NOW)
ACKNOWLEDGED = lifecycle.acknowledge_alert(ACTIVE, dispatcher_id=FIRST_DISPATCHER_ID, now=NOW)

dispatcher_ids = st.sampled_from([FIRST_DISPATCHER_ID, SECOND_DISPATCHER_ID])


def bind_arguments(function, **strategies):
    return st.builds(partial, st.just(function), **strategies)


transitions = st.one_of(
    bind_arguments(lifecycle.cancel_by_phone, elapsed_ms=st.integers(0, 20_000)),
    bind_arguments(lifecycle.end_by_phone, state=st.just(AlertState.RESOLVED)),
    bind_arguments(lifecycle.acknowledge_alert, dispatcher_id=dispatcher_ids),
    bind_arguments(lifecycle.take_over_alert, dispatcher_id=dispatcher_ids),
    bind_arguments(
        lifecycle.record_response,
        response=st.sampled_from(ResponseStage),
        dispatcher_id=dispatcher_ids,
        eta=st.just(timedelta(minutes=5)),
    ),
    bind_arguments(
        lifecycle.resolve_by_dispatcher,
        outcome=st.sampled_from(AlertOutcome),
        dispatcher_id=dispatcher_ids,
    ),
    st.just(lambda current, now: lifecycle.mark_duress(current)),
    st.just(lifecycle.clear_from_queue),
    st.just(lifecycle.escalate_alert),
    st.just(lifecycle.mark_dispatcher_disconnected),
)


@st.composite
def draw_history(draw):
    source = draw(st.sampled_from(AlertSource))
    history = [lifecycle.create_lifecycle(source, is_duress=draw(st.booleans()), now=NOW)]
    for index, transition in enumerate(draw(st.lists(transitions, max_size=10))):
        with suppress(TransitionError):
            history.append(transition(history[-1], now=NOW + timedelta(seconds=index)))
    return history


@given(draw_history())
def test_ended_alert_never_reopens(history):
    assert all(previous.is_open or not current.is_open for previous, current in pairwise(history))


@given(draw_history())
def test_open_alert_is_always_queued(history):
    assert all(current.is_queued for current in history if current.is_open)


@given(draw_history())
def test_open_alert_without_a_response_always_has_an_escalation_deadline(history):
    waiting = [item for item in history if item.is_open and item.response is ResponseStage.NONE]
    assert all(current.escalation_due_at is not None for current in waiting)


@given(draw_history())
def test_ended_alert_never_escalates(history):
    ended = [current for current in history if not current.is_open]
    assert all(item.escalation_due_at is None and item.alarm is None for item in ended)


@given(draw_history())
def test_duress_alert_is_never_cancelled_or_unmarked(history):
    for previous, current in pairwise(history):
        assert not previous.is_duress or current.is_duress
        assert not current.is_duress or current.state is not AlertState.CANCELLED


@given(draw_history(), transitions)
def test_repeating_a_transition_changes_nothing(history, transition):
    try:
        once = transition(history[-1], now=NOW)
    except TransitionError:
        return
    assert transition(once, now=NOW) == once


def test_cancel_made_in_time_is_honoured_when_it_arrives_late():
    late = NOW + timedelta(minutes=5)
    cancelled = lifecycle.cancel_by_phone(ACKNOWLEDGED, elapsed_ms=10_000, now=late)
    assert cancelled.state is AlertState.CANCELLED


def test_cancel_after_the_window_is_refused():
    with pytest.raises(TransitionError, match="elapsedMs=10001"):
        lifecycle.cancel_by_phone(ACTIVE, elapsed_ms=10_001, now=NOW)


def test_unacknowledged_alert_escalates_after_30_seconds_and_then_every_minute():
    escalated = lifecycle.escalate_alert(ACTIVE, now=ACTIVE.escalation_due_at)
    assert ACTIVE.escalation_due_at == NOW + timedelta(seconds=30)
    assert escalated.escalation_due_at == NOW + timedelta(seconds=90)


def test_alarm_returns_2_minutes_after_acknowledgement_without_a_responder():
    escalated = lifecycle.escalate_alert(ACKNOWLEDGED, now=ACKNOWLEDGED.escalation_due_at)
    assert ACKNOWLEDGED.escalation_due_at == NOW + timedelta(minutes=2)
    assert escalated.alarm is AlarmReason.NO_RESPONDER_SENT


def test_take_over_silences_the_disconnection_alarm():
    alarming = lifecycle.mark_dispatcher_disconnected(ACKNOWLEDGED, now=NOW)
    taken_over = lifecycle.take_over_alert(alarming, dispatcher_id=SECOND_DISPATCHER_ID, now=NOW)
    assert (alarming.alarm, taken_over.alarm) == (AlarmReason.DISPATCHER_DISCONNECTED, None)
