import type { ReactElement } from 'react';

import type { AlertSummary, TimelineEntry, TimelineKind } from '../../../api/generated';
import { formatDate, formatTime } from '../../formatting';
import { NoteForm } from '../actions/NoteForm';

const ENTRY_TEXTS: Record<TimelineKind, string> = {
  started: 'Alert received',
  phone_connected: 'Phone connected',
  contacts_queued: 'SMS to contacts queued',
  sms_cap_reached: 'Daily SMS limit reached',
  duress: 'Duress PIN entered',
  escalated: 'Escalated to supervisors',
  dispatcher_disconnected: 'Dispatcher disconnected',
  acknowledged: 'Acknowledged',
  taken_over: 'Taken over',
  responder_sent: 'Responder sent',
  no_responder: 'No responder available',
  arrived: 'Responder arrived',
  note: 'Note',
  cancelled: 'Cancelled on the phone',
  marked_safe: 'Marked safe on the phone',
  resolved: 'Resolved',
  cleared: 'Cleared',
};

interface TimelineCardProps {
  alert: AlertSummary;
  entries: readonly TimelineEntry[];
}

export function TimelineCard({ alert, entries }: TimelineCardProps): ReactElement {
  return (
    <section className="card stack">
      <h2 className="section-title">Timeline · {formatDate(alert.receivedAt)}</h2>
      <NoteForm alertId={alert.id} />
      <ol className="timeline" reversed data-testid="alert-timeline">
        {entries
          .map(({ kind, at, staffName, text }, index) => (
            <li key={index}>
              <time className="muted numeric" dateTime={at} title={formatDate(at)}>
                {formatTime(at)}
              </time>
              <div>
                {ENTRY_TEXTS[kind]}
                {staffName && <span className="muted"> · {staffName}</span>}
                {text && <p className="timeline-note user-text">{text}</p>}
              </div>
            </li>
          ))
          .reverse()}
      </ol>
    </section>
  );
}
