import type { ReactElement } from 'react';

import type { AlertDetail, ConsoleContact, ContactStatus } from '../../../api/generated';
import { Badge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import type { Label } from '../labels';
import { PhoneLink } from './PhoneLink';

const STATUS_LABELS: Record<ContactStatus, Label> = {
  queued: { text: 'Sending', tone: 'neutral' },
  sent: { text: 'Sent', tone: 'success' },
  delivered: { text: 'Delivered', tone: 'success' },
  failed: { text: 'SMS failed', tone: 'error' },
  blocked: { text: 'Blocks our SMS', tone: 'error' },
  capped: { text: 'Not sent: daily limit', tone: 'error' },
};

function ContactRow({ contact }: { contact: ConsoleContact }): ReactElement {
  const { text, tone }: Label = contact.isRetrying
    ? { text: 'Retrying', tone: 'warning' }
    : STATUS_LABELS[contact.status];
  return (
    <li className="stack" data-testid="alert-contact">
      <div className="row-between">
        <div className="user-text">
          <strong>{contact.name}</strong>
          <p className="muted">
            <PhoneLink phone={contact.phone} />
          </p>
        </div>
        <Badge tone={tone}>{text}</Badge>
      </div>
      {contact.isUnconfirmed && (
        <Notice tone="warning">
          Added without the caller’s earlier PIN, possibly by the abuser. Do not share the location.
        </Notice>
      )}
    </li>
  );
}

export function ContactsCard({ alert }: { alert: AlertDetail }): ReactElement {
  const { contacts } = alert;
  const notifiedCount = contacts.filter(({ status }) => status === 'sent' || status === 'delivered').length;
  return (
    <section className="card stack" data-testid="contacts-card">
      <h2 className="section-title">
        Contacts{contacts.length > 0 && ` · ${notifiedCount} of ${contacts.length} notified`}
      </h2>
      {alert.isLocationSecret && (
        <Notice tone="error">
          <strong>The location is secret.</strong> Do not give it to any contact.
        </Notice>
      )}
      {contacts.length === 0 ? (
        <p className="muted">No contact was sent an SMS for this alert.</p>
      ) : (
        <ul className="stack">
          {contacts.map((contact) => (
            <ContactRow key={contact.id} contact={contact} />
          ))}
        </ul>
      )}
    </section>
  );
}
