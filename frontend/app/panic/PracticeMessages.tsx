import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { refreshContactStatuses } from '../../src/alerts/contact-statuses';
import { selectAlertContacts } from '../../src/alerts/selectors';
import { useErrorMessage } from '../../src/api/errors';
import { sendPracticeMessage } from '../../src/api/generated';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { SectionLabel } from '../../src/components/SectionLabel';
import { Text } from '../../src/components/Text';
import type { TrustedContact } from '../../src/contacts/slice';
import { useRuntime } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { useAppSelector } from '../../src/store/hooks';
import { useAppNavigation } from '../navigation/hooks';

const STATUS_POLL_INTERVAL_MS = 2_000;

function ContactRow({ contact, index }: { contact: TrustedContact; index: number }): ReactElement {
  const { t } = useTranslation('alerts');
  const runtime = useRuntime();
  const getErrorMessage = useErrorMessage();
  const latestStatus = useAppSelector(
    (state) => state.alerts.contactStatuses.find(({ contactId }) => contactId === contact.id)?.status,
  );
  const { mutate, isPending, isSuccess, error } = useMutation({
    async mutationFn() {
      await sendPracticeMessage({ body: { contactId: contact.id } });
      await refreshContactStatuses(runtime);
    },
  });
  // This screen needs no PIN, so it does not show the status of an earlier alert's SMS.
  const status = isSuccess ? latestStatus : undefined;
  const isAwaitingReport = status === 'queued' || status === 'sent';

  useEffect(() => {
    if (!isAwaitingReport) return undefined;
    const timer = setInterval(() => {
      refreshContactStatuses(runtime).catch((cause: unknown) => logError('Polling contact statuses', cause));
    }, STATUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAwaitingReport, runtime]);

  return (
    <ListRow
      testID={`practice-contact-${index}`}
      icon={UserRound}
      tone={status === 'failed' || status === 'blocked' ? 'warning' : 'primary'}
      title={contact.name}
      subtitle={status && t(`contactStatus.${status}`)}
    >
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {!isSuccess && (
        <Button
          isCompact
          testID={`send-practice-message-${index}`}
          variant="secondary"
          icon={Send}
          label={t('practice.messages.send')}
          isLoading={isPending}
          onPress={mutate}
        />
      )}
    </ListRow>
  );
}

export function PracticeMessages(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const contacts = useAppSelector(selectAlertContacts, shallowEqual);
  return (
    <>
      <SectionLabel>{t('practice.messages.title')}</SectionLabel>
      <Text variant="caption" color="textMuted">
        {t('practice.messages.explanation')}
      </Text>
      <ListCard>
        {contacts.map((contact, index) => (
          <ContactRow key={contact.id} contact={contact} index={index} />
        ))}
        {contacts.length === 0 && (
          <ListRow
            testID="practice-add-contact"
            icon={UserPlus}
            title={t('practice.messages.add')}
            onPress={() => navigation.navigate('Contacts')}
          />
        )}
      </ListCard>
    </>
  );
}
