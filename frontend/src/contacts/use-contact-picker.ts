import { useState } from 'react';

import { useAdapters, useService } from '../runtime/hooks';
import { logError } from '../runtime/log-error';
import { getVault } from '../vault/get-vault';
import { formatPhoneNumber, parseMobileNumber } from './phone-number';

interface ContactPickerControls {
  pickContact: () => void;
  hasFailed: boolean;
}

/** Reports the picked contact with its first mobile number, or else its first number. */
export function useContactPicker(
  onPicked: (contact: { name: string; phone: string }) => void,
): ContactPickerControls {
  const { permissions, contactPicker } = useAdapters().platform;
  const vault = useService(getVault);
  const [hasFailed, setHasFailed] = useState(false);

  const openPicker = async (): Promise<void> => {
    const isPermitted = (await permissions.request('contacts')) === 'granted';
    setHasFailed(!isPermitted);
    const contact = isPermitted ? await contactPicker.pickContact() : null;
    if (!contact) return;
    const number =
      contact.phoneNumbers.find((candidate) => parseMobileNumber(candidate).phone) ?? contact.phoneNumbers[0];
    onPicked({ name: contact.name, phone: formatPhoneNumber(number ?? '') });
  };

  const pickContact = (): void => {
    vault.autoLock.runSuspended(openPicker).catch((error: unknown) => {
      logError('Picking a contact', error);
      setHasFailed(true);
    });
  };
  return { pickContact, hasFailed };
}
