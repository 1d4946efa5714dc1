import { useMutation } from '@tanstack/react-query';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnreachable, refreshContactStatuses } from '../../src/alerts/contact-statuses';
import { useAlertContacts } from '../../src/alerts/use-alert-contacts';
import { useErrorMessage } from '../../src/api/errors';
import { sendPracticeMessage } from '../../src/api/generated';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import type { TrustedContact } from '../../src/contacts/slice';
import { useRuntime } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { useAppSelector } from '../../src/store/hooks';
import { useVault } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';

const STATUS_POLL_INTERVAL_MS = 2_000;

function ContactRow({ contact, index }: { contact: TrustedContact; index: number }): ReactElement {
  const { t } = useTranslation('alerts');
  const runtime = useRuntime();
  const vault = useVault();
  const getErrorMessage = useErrorMessage();
  const latestStatus = useAppSelector(
    (state) => state.alerts.contactStatuses.find(({ contactId }) => contactId === contact.id)?.status,
  );
  const { mutate, isPending, isSuccess, error } = useMutation({
    async mutationFn() {
      // The server does not know the decoy's contacts, and its refusal would disclose the decoy.
      if (!vault.isDecoyOpen()) await sendPracticeMessage({ body: { contactId: contact.id } });
      await refreshContactStatuses(runtime);
    },
  });
  const status = latestStatus ?? (isSuccess ? 'queued' : undefined);
  const isAwaitingReport = isSuccess && (status === 'queued' || status === 'sent');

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
      tone={isUnreachable(status) ? 'warning' : 'primary'}
      title={contact.name}
      subtitle={status && t(`contactStatus.${status}`)}
    >
      {isUnreachable(status) && (
        <Text testID={`contact-advice-${index}`} variant="captionStrong" color="warning">
          {t(`contactAdvice.${status}`)}
        </Text>
      )}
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

export function PracticeMessagesScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const contacts = useAlertContacts();
  const hasContacts = contacts.length > 0;
  return (
    <Screen
      testID="practice-messages-screen"
      footer={
        <Button
          testID="practice-edit-contacts"
          variant={hasContacts ? 'text' : 'primary'}
          label={t(hasContacts ? 'practice.messages.edit' : 'practice.messages.add')}
          onPress={() => navigation.navigate('Contacts')}
        />
      }
    >
      <Hero
        icon={MessageSquareText}
        title={t('practice.messages.title')}
        message={t('practice.messages.explanation')}
      />
      {hasContacts && (
        <ListCard>
          {contacts.map((contact, index) => (
            <ContactRow key={contact.id} contact={contact} index={index} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
