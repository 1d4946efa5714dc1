import { yupResolver } from '@hookform/resolvers/yup';
import BookUser from 'lucide-react-native/icons/book-user';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectHasEarlierAccount } from '../../src/alerts/earlier-accounts';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { DiscardDialog } from '../../src/components/DiscardDialog';
import { FormField } from '../../src/components/FormField';
import { ListCard } from '../../src/components/ListCard';
import { Sheet } from '../../src/components/Sheet';
import { SwitchRow } from '../../src/components/SwitchRow';
import { formatPhoneNumber } from '../../src/contacts/phone-number';
import { createContactSchema, type ContactValues } from '../../src/contacts/schemas';
import type { TrustedContact } from '../../src/contacts/slice';
import { useContactPicker } from '../../src/contacts/use-contact-picker';
import { useContacts } from '../../src/contacts/use-contacts';
import { createUuid } from '../../src/crypto/bytes';
import { useAdapters } from '../../src/runtime/hooks';
import { useAppSelector } from '../../src/store/hooks';

interface ContactEditorProps {
  /** Null creates a contact. */
  contact: TrustedContact | null;
  onClose: () => void;
}

export function ContactEditor({ contact, onClose }: ContactEditorProps): ReactElement {
  const { t } = useTranslation('contacts');
  const { t: tCommon } = useTranslation();
  const { contacts, saveContact, removeContact } = useContacts();
  const { crypto } = useAdapters().vault;
  const ownPhone = useAppSelector((state) => state.account.phone);
  const hasEarlierAccount = useAppSelector(selectHasEarlierAccount);
  const otherContacts = contacts.filter(({ id }) => id !== contact?.id);
  const [openDialog, setOpenDialog] = useState<'discard' | 'remove' | null>(null);
  const {
    control,
    handleSubmit,
    setValue,
    formState: { isDirty },
  } = useForm<ContactValues>({
    resolver: yupResolver(createContactSchema(t, { otherContacts, ownPhone })),
    defaultValues: {
      name: contact?.name ?? '',
      phone: formatPhoneNumber(contact?.phone ?? ''),
      notifyOnPanic: contact?.notifyOnPanic ?? true,
    },
  });
  const picker = useContactPicker(({ name, phone }) => {
    setValue('name', name, { shouldDirty: true, shouldValidate: true });
    setValue('phone', phone, { shouldDirty: true, shouldValidate: true });
  });

  const submitForm = handleSubmit((values) => {
    saveContact({ ...values, id: contact?.id ?? createUuid(crypto) });
    onClose();
  });

  return (
    <Sheet
      testID="contact-editor"
      isVisible
      title={t(contact ? 'editor.editTitle' : 'editor.addTitle')}
      onClose={isDirty ? () => setOpenDialog('discard') : onClose}
      footer={
        <Button testID="contact-save" label={tCommon('actions.save')} onPress={() => void submitForm()} />
      }
    >
      {!contact && (
        <Button
          testID="contact-pick"
          variant="secondary"
          isCompact
          icon={BookUser}
          label={t('editor.pick')}
          onPress={picker.pickContact}
        />
      )}
      {picker.hasFailed && (
        <Banner testID="contact-pick-failed" tone="warning" message={t('editor.pickFailed')} />
      )}
      <FormField
        control={control}
        name="name"
        testID="contact-name"
        label={t('editor.name')}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="phone"
        testID="contact-phone"
        label={t('editor.phone')}
        keyboardType="phone-pad"
      />
      <ListCard>
        <Controller
          control={control}
          name="notifyOnPanic"
          render={({ field }) => (
            <SwitchRow
              testID="contact-notify"
              title={t('editor.notify')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </ListCard>
      {contact && (
        <>
          <Button
            testID="contact-remove"
            variant="dangerText"
            label={t('editor.remove')}
            onPress={() => setOpenDialog('remove')}
          />
          <Dialog
            testID="contact-remove-dialog"
            isVisible={openDialog === 'remove'}
            isDestructive
            title={t('editor.removeTitle', { name: contact.name })}
            message={t(hasEarlierAccount ? 'earlierVault.removeMessage' : 'editor.removeMessage')}
            confirmLabel={tCommon('actions.remove')}
            onConfirm={() => {
              removeContact(contact.id);
              onClose();
            }}
            onCancel={() => setOpenDialog(null)}
          />
        </>
      )}
      <DiscardDialog
        isVisible={openDialog === 'discard'}
        onConfirm={onClose}
        onCancel={() => setOpenDialog(null)}
      />
    </Sheet>
  );
}
