import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const MAX_CONTACT_COUNT = 5;

export interface TrustedContact {
  id: string;
  name: string;
  /** E.164. */
  phone: string;
  notifyOnPanic: boolean;
}

interface ContactsState {
  items: TrustedContact[];
  /** Counts local changes. The server is current when `syncedRevision` equals it. */
  revision: number;
  syncedRevision: number;
}

const initialState: ContactsState = { items: [], revision: 0, syncedRevision: 0 };

export const contactsSlice = createSlice({
  name: 'contacts',
  initialState,
  reducers: {
    contactSaved(state, { payload: contact }: PayloadAction<TrustedContact>) {
      const index = state.items.findIndex(({ id }) => id === contact.id);
      if (index === -1) state.items.push(contact);
      else state.items[index] = contact;
      state.revision += 1;
    },
    contactRemoved(state, { payload: contactId }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== contactId);
      state.revision += 1;
    },
    contactsRestored(state, { payload: contacts }: PayloadAction<TrustedContact[]>) {
      state.items = contacts;
      state.revision += 1;
      state.syncedRevision = state.revision;
    },
    /** Like `contactsRestored`, for a list that the server does not have yet. */
    contactsReplaced(state, { payload: contacts }: PayloadAction<TrustedContact[]>) {
      state.items = contacts;
      state.revision += 1;
    },
    contactsSynced(state, { payload: revision }: PayloadAction<number>) {
      state.syncedRevision = revision;
    },
  },
});

export const { contactSaved, contactRemoved, contactsRestored, contactsReplaced, contactsSynced } =
  contactsSlice.actions;
