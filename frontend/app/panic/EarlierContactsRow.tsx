import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotified } from '../../src/alerts/contact-statuses';
import type { PhoneAlertContact } from '../../src/api/generated';
import { ProgressRow } from './ProgressRow';

/** One status for all recipients of an earlier vault, without their names or their number. */
export function EarlierContactsRow({ recipients }: { recipients: PhoneAlertContact[] }): ReactElement {
  const { t } = useTranslation('alerts');
  const isQueued = recipients.some(({ status }) => status === 'queued');
  const settledStatus = recipients.every(({ status }) => isNotified(status)) ? 'confirmed' : 'problem';
  const status = isQueued ? 'waiting' : settledStatus;
  return (
    <ProgressRow
      testID="alert-earlier-contacts"
      icon={Archive}
      status={status}
      title={t('earlierContacts.title')}
      subtitle={t(`earlierContacts.${status}`)}
    />
  );
}
