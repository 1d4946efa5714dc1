import { screen } from '@testing-library/react-native';

import { ContactList } from '../../app/contacts/ContactList';
import { contactSaved } from '../../src/contacts/slice';
import { renderWithRuntime } from '../support/render-with-runtime';

async function renderContactList(contactCount = 0) {
  const context = await renderWithRuntime(<ContactList />, {
    prepare({ store }) {
      for (let index = 0; index < contactCount; index += 1) {
        store.dispatch(
          contactSaved({
            id: `id-${index}`,
            name: `Name ${index}`,
            phone: `+2783555019${index}`,
            notifyOnPanic: true,
          }),
        );
      }
    },
  });
  const addContact = async (name: string, phone: string) => {
    await context.user.press(screen.getByTestId('contact-add'));
    await context.user.paste(screen.getByTestId('contact-name'), name);
    await context.user.paste(screen.getByTestId('contact-phone'), phone);
    await context.user.press(screen.getByTestId('contact-save'));
  };
  return { ...context, addContact, getContacts: () => context.runtime.store.getState().contacts.items };
}

it('saves a typed contact in E.164', async () => {
  const { addContact, getContacts } = await renderContactList();
  await addContact(' Lerato ', '083 555 0192');
  expect(getContacts()).toMatchObject([{ name: 'Lerato', phone: '+27835550192', notifyOnPanic: true }]);
});

it.each([
  ['+27 (0)83 555 0190', /already one of your contacts/],
  ['011 555 0147', /cannot get an SMS/],
  ['082 555 0147', /your own number/],
  ['083 555 019', /has 10 digits/],
])('refuses %s with the reason', async (phone, expectedMessage) => {
  const { addContact } = await renderContactList(1);
  await addContact('Lerato', phone);
  expect(await screen.findByTestId('contact-phone-error')).toHaveTextContent(expectedMessage);
});

it("fills the form with a picked contact's mobile number", async () => {
  const { user, adapters } = await renderContactList();
  adapters.platform.contactPicker.nextContact = {
    name: 'Mama',
    phoneNumbers: ['011 555 0147', '+27725550111'],
  };
  await user.press(screen.getByTestId('contact-add'));
  await user.press(screen.getByTestId('contact-pick'));
  expect(await screen.findByDisplayValue('072 555 0111')).toBeOnTheScreen();
});

it('offers typing when the contacts permission is blocked', async () => {
  const { user, adapters } = await renderContactList();
  adapters.platform.permissions.setStatus('contacts', 'blocked');
  await user.press(screen.getByTestId('contact-add'));
  await user.press(screen.getByTestId('contact-pick'));
  expect(await screen.findByTestId('contact-pick-failed')).toBeOnTheScreen();
});

it('offers no sixth contact', async () => {
  await renderContactList(5);
  expect(screen.queryByTestId('contact-add')).toBeNull();
});

it('removes a contact after confirmation', async () => {
  const { user, getContacts } = await renderContactList(1);
  await user.press(screen.getByTestId('contact-row-0'));
  await user.press(screen.getByTestId('contact-remove'));
  await user.press(screen.getByTestId('contact-remove-dialog-confirm'));
  expect(getContacts()).toEqual([]);
});

it('asks before discarding typed text', async () => {
  const { user } = await renderContactList();
  await user.press(screen.getByTestId('contact-add'));
  await user.paste(screen.getByTestId('contact-name'), 'Lerato');
  await user.press(screen.getByTestId('contact-editor-close'));
  expect(screen.getByTestId('discard-dialog')).toBeOnTheScreen();
});
