import { Contact } from 'expo-contacts';

import type { ContactPicker } from '../../adapters/platform';

export const contactPicker: ContactPicker = {
  async pickContact() {
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    return { name, phoneNumbers: phones.flatMap(({ number }) => (number ? [number] : [])) };
  },
};
