import { act, screen } from '@testing-library/react-native';

import { alertActions } from '../../src/alerts/slice';
import { DECOY_CONTACT_RECORD } from '../../src/contacts/use-contacts';
import { DURESS_PIN, holdControl, PIN, pressControl, renderHome, renderOpenAlert } from './screen-support';
import { LERATO, setUpAlertTests } from './support';

setUpAlertTests();

const DECOY_CONTACT = { ...LERATO, id: '00000000-0000-4000-8000-000000000009', name: 'Zodwa' };

describe('the contacts of an open alert', () => {
  it('are initials while the vault is locked', async () => {
    await renderOpenAlert();
    expect(screen.getByTestId('alert-contacts')).toHaveTextContent(/sending to L\., S\.$/);
  });

  it('are names while the real vault is open', async () => {
    const { vault } = await renderOpenAlert();
    await act(() => vault.unlock(PIN));
    expect(screen.getByTestId('alert-contacts')).toHaveTextContent(/sending to Lerato, Sipho$/);
  });

  it("are the decoy's own in the decoy, with a real status", async () => {
    const { vault, server } = await renderOpenAlert();
    await act(() => vault.unlock(DURESS_PIN));
    await act(() => vault.records.save(DECOY_CONTACT_RECORD, DECOY_CONTACT));
    await act(async () => server.setContactStatus(LERATO.id, 'sent'));
    expect(screen.getByTestId('alert-contacts')).toHaveTextContent(/1 of 1Zodwa$/);
  });

  it('are absent in a decoy without contacts', async () => {
    const { vault } = await renderOpenAlert();
    await act(() => vault.unlock(DURESS_PIN));
    expect(screen.getByTestId('alert-contacts')).toHaveTextContent('No contacts to notify');
  });
});

it('mentions no contact when an alert is cancelled in a decoy without contacts', async () => {
  const { vault } = await renderOpenAlert();
  await act(() => vault.unlock(DURESS_PIN));
  await pressControl('cancel-alert');
  expect(screen.getByTestId('ending-confirmed')).toBeOnTheScreen();
  expect(screen.queryByTestId('ending-contacts')).toBeNull();
});

it("shows the decoy's location secrecy in the decoy", async () => {
  const { runtime, vault } = await renderHome();
  await act(() => runtime.store.dispatch(alertActions.locationSecrecyChanged(true)));
  await act(() => vault.unlock(DURESS_PIN));
  await holdControl('panic-button', 5_000);
  expect(screen.getByTestId('alert-location')).toHaveTextContent(/Sharing your location/);
});

it('neither counts nor confirms contacts on a locked Home', async () => {
  await renderHome();
  expect(screen.getByText(/the control room and any trusted contacts/)).toBeOnTheScreen();
  expect(screen.getByTestId('readiness-contacts-locked')).toBeOnTheScreen();
});
