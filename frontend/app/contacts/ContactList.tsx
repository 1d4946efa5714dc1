import BellOff from 'lucide-react-native/icons/bell-off';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectHasEarlierAccount } from '../../src/alerts/earlier-accounts';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Pill } from '../../src/components/Pill';
import { Text } from '../../src/components/Text';
import { formatPhoneNumber } from '../../src/contacts/phone-number';
import { MAX_CONTACT_COUNT, type TrustedContact } from '../../src/contacts/slice';
import { useContacts } from '../../src/contacts/use-contacts';
import { useAppSelector } from '../../src/store/hooks';
import { ContactEditor } from './ContactEditor';

/** The trusted contacts with their editor. Onboarding and the Contacts screen both render it. */
export function ContactList(): ReactElement {
  const { t } = useTranslation('contacts');
  const { contacts } = useContacts();
  const hasEarlierAccount = useAppSelector(selectHasEarlierAccount);
  const [editedContact, setEditedContact] = useState<TrustedContact | 'new' | null>(null);
  return (
    <>
      {hasEarlierAccount && (
        <Banner
          testID="contacts-earlier-vault"
          tone="warning"
          title={t('earlierVault.title')}
          message={t('earlierVault.message')}
        />
      )}
      {contacts.length > 0 && (
        <ListCard testID="contact-list">
          {contacts.map((contact, index) => (
            <ListRow
              key={contact.id}
              testID={`contact-row-${index}`}
              icon={User}
              title={contact.name}
              subtitle={formatPhoneNumber(contact.phone)}
              onPress={() => setEditedContact(contact)}
            >
              {!contact.notifyOnPanic && <Pill tone="neutral" icon={BellOff} label={t('notNotified')} />}
            </ListRow>
          ))}
        </ListCard>
      )}
      {contacts.length < MAX_CONTACT_COUNT ? (
        <Button
          testID="contact-add"
          variant={contacts.length === 0 ? 'primary' : 'secondary'}
          icon={UserPlus}
          label={t('add')}
          onPress={() => setEditedContact('new')}
        />
      ) : (
        <Text testID="contact-limit" variant="caption" color="textMuted" align="center">
          {t('limitReached', { limit: MAX_CONTACT_COUNT })}
        </Text>
      )}
      {editedContact && (
        <ContactEditor
          contact={editedContact === 'new' ? null : editedContact}
          onClose={() => setEditedContact(null)}
        />
      )}
    </>
  );
}
