import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectHasEarlierAccount } from '../../src/alerts/earlier-accounts';
import { Banner } from '../../src/components/Banner';
import { EmptyState } from '../../src/components/EmptyState';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { useContacts } from '../../src/contacts/use-contacts';
import { useAppSelector } from '../../src/store/hooks';
import { ContactList } from './ContactList';

function Introduction({ hasContacts }: { hasContacts: boolean }): ReactElement | null {
  const { t } = useTranslation('contacts');
  const hasEarlierAccount = useAppSelector(selectHasEarlierAccount);
  // `ContactList` then explains who gets what.
  if (hasEarlierAccount) return null;
  if (!hasContacts) return <EmptyState icon={Users} title={t('empty')} message={t('introduction')} />;
  return <Text color="textMuted">{t('introduction')}</Text>;
}

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation('contacts');
  const { contacts, hasUnsyncedChanges } = useContacts();
  return (
    <Screen testID="contacts-screen" title={t('title')}>
      <Introduction hasContacts={contacts.length > 0} />
      <ContactList />
      {hasUnsyncedChanges && (
        <Banner testID="contacts-unsynced" tone="neutral" icon={CloudUpload} message={t('unsynced')} />
      )}
    </Screen>
  );
}
