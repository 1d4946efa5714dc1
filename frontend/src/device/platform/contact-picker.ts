import { Contact } from 'expo-contacts';

import type { ContactPicker } from '../../adapters/platform';

export const contactPicker: ContactPicker = {
  async pickContact() {
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    // Android returns null for a contact without a name, although the type says string.
    return {
      name: (name as string | null) ?? '',
      phoneNumbers: phones.flatMap(({ number }) => (number ? [number] : [])),
    };
  },
};
