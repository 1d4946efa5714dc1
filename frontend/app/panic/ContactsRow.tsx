import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotified } from '../../src/alerts/contact-statuses';
import type { DisplayedContact } from '../../src/alerts/use-displayed-contacts';
import { ProgressRow, type RowStatus } from './ProgressRow';

function joinLabels(contacts: DisplayedContact[]): string {
  return contacts.map(({ label }) => label).join(', ');
}

export function ContactsRow({ contacts }: { contacts: DisplayedContact[] }): ReactElement {
  const { t } = useTranslation('alerts');
  const rowProps = { testID: 'alert-contacts', icon: Users };
  if (contacts.length === 0)
    return <ProgressRow {...rowProps} status="information" title={t('contacts.none')} />;
  if (contacts.some(({ status }) => status === null)) {
    return <ProgressRow {...rowProps} status="waiting" title={t('contacts.pending')} />;
  }

  const notified = contacts.filter(({ status }) => isNotified(status));
  const queued = contacts.filter(({ status }) => status === 'queued');
  const failed = contacts.filter(({ status }) => !isNotified(status) && status !== 'queued');
  const details = [
    joinLabels(notified),
    queued.length > 0 && t('contacts.sending', { names: joinLabels(queued) }),
    failed.length > 0 && t('contacts.failed', { names: joinLabels(failed) }),
  ];
  const settledStatus: RowStatus = failed.length > 0 ? 'problem' : 'confirmed';
  return (
    <ProgressRow
      {...rowProps}
      status={queued.length > 0 ? 'waiting' : settledStatus}
      title={t('contacts.notified', { notified: notified.length, total: contacts.length })}
      subtitle={details.filter(Boolean).join(' · ')}
    />
  );
}
