import { act, screen } from '@testing-library/react-native';

import { displayNameChanged } from '../../src/account/slice';
import { applyVaultSwitch, selectEarlierAccounts } from '../../src/alerts/earlier-accounts';
import { getAlertEngine } from '../../src/alerts/service';
import { alertActions } from '../../src/alerts/slice';
import { createFallbackDrafts } from '../../src/alerts/sms-drafts';
import { getCheckInService } from '../../src/check-in/service';
import { contactSaved, contactsRestored } from '../../src/contacts/slice';
import { stepChanged } from '../../src/onboarding/slice';
import { deleteAccount, signOut, switchAccount } from '../../src/vault/account/account-actions';
import { restartApp } from '../support/render-app';
import {
  advanceTime,
  DURESS_PIN,
  getAlerts,
  holdControl,
  PIN,
  pressControl,
  renderHome,
} from './screen-support';
import { LERATO, setOnline, setUpAlertTests, SIPHO } from './support';

setUpAlertTests();

const NEW_PIN = '905173';
const NEW_CONTACT = {
  ...LERATO,
  id: '00000000-0000-4000-8000-000000000009',
  name: 'Vusi',
  phone: '+27725550111',
};
const EARLIER_ACCOUNTS = [{ contacts: [{ phone: LERATO.phone }, { phone: SIPHO.phone }] }];

async function renderFirstVault() {
  const context = await renderHome();
  const { runtime, vault } = context;
  return {
    ...context,
    getEarlierAccounts: () => selectEarlierAccounts(runtime.store.getState()),
    async startNewVault(pin = NEW_PIN) {
      await act(() =>
        switchAccount(runtime, () => vault.account.createVault({ pin, sessionToken: `token-${pin}` })),
      );
      await act(() => runtime.store.dispatch(contactSaved(NEW_CONTACT)));
    },
    async reopenVault(pin: string) {
      await act(() => vault.unlock(pin));
      await act(() => switchAccount(runtime, () => vault.account.makeOpenVaultPrimary()));
    },
  };
}

async function renderNewVault() {
  const context = await renderFirstVault();
  await context.startNewVault();
  return context;
}

describe('an alert after a new vault', () => {
  it('carries the earlier contacts apart from the new ones', async () => {
    const { server } = await renderNewVault();
    await holdControl('panic-button', 5_000);
    expect(server.getReceivedEvents('alert.start')).toMatchObject([
      { earlierAccounts: EARLIER_ACCOUNTS, contacts: [{ phone: NEW_CONTACT.phone }] },
    ]);
  });

  it('is covert when the calculator raises it', async () => {
    const { server } = await renderNewVault();
    await pressControl('quick-exit');
    await holdControl('calculator-key-equals', 5_000);
    expect(server.getReceivedEvents('alert.start')).toMatchObject([{ isCovert: true }]);
  });

  it('shows one status for the earlier contacts, without names or a count', async () => {
    const { server } = await renderNewVault();
    await holdControl('panic-button', 5_000);
    const contacts = [LERATO, SIPHO, NEW_CONTACT].map(({ id, name }) => ({
      id,
      name,
      status: 'sent' as const,
    }));
    await act(async () => server.updateAlert({ contacts }));
    expect(screen.getByTestId('alert-contacts')).toHaveTextContent(/1 of 1Vusi$/);
    expect(screen.getByTestId('alert-earlier-contacts')).toHaveTextContent(
      'Contacts of the earlier vaultNotified',
    );
  });

  it('gives coordinates only to the earlier contacts in the fallback SMS', async () => {
    const { runtime } = await renderNewVault();
    await holdControl('panic-button', 5_000);
    expect(createFallbackDrafts(runtime, getAlerts(runtime)[0]!)).toMatchObject([
      { recipients: [LERATO.phone, SIPHO.phone], body: expect.stringContaining('maps') },
      { recipients: [NEW_CONTACT.phone], body: expect.not.stringContaining('maps') },
    ]);
  });

  it('offers no fallback SMS to a new contact under duress', async () => {
    const { runtime } = await renderNewVault();
    await act(async () => getAlertEngine(runtime).raiseSilentAlert());
    expect(createFallbackDrafts(runtime, getAlerts(runtime)[0]!)).toMatchObject([{ audience: 'contacts' }]);
  });
});

it('sends the earlier accounts with a check-in timer', async () => {
  const { api, runtime } = await renderNewVault();
  api.on('PUT /check-ins/:id', () => ({ status: 400, body: { code: 'invalid_request' } }));
  await expect(getCheckInService(runtime).startTimer(60_000, '')).rejects.toThrow('400');
  expect(api.getRequests('PUT /check-ins/:id')[0]?.body.earlierAccounts).toMatchObject(EARLIER_ACCOUNTS);
});

describe('the earlier account', () => {
  it('survives a restart', async () => {
    const { runtime } = await renderNewVault();
    const restarted = await restartApp(runtime);
    expect(selectEarlierAccounts(restarted.runtime.store.getState())).toMatchObject(EARLIER_ACCOUNTS);
  });

  it('survives the deletion of the new account and another new vault', async () => {
    const { runtime, startNewVault, getEarlierAccounts } = await renderNewVault();
    await act(() => deleteAccount(runtime));
    await startNewVault('614207');
    expect(getEarlierAccounts()).toMatchObject(EARLIER_ACCOUNTS);
  });

  it('stays first however many vaults follow', async () => {
    const { startNewVault, getEarlierAccounts } = await renderNewVault();
    for (const pin of ['614207', '358142']) await startNewVault(pin);
    expect(getEarlierAccounts()).toMatchObject([
      ...EARLIER_ACCOUNTS,
      { contacts: [{ phone: NEW_CONTACT.phone }] },
    ]);
  });

  it('keeps its location secrecy', async () => {
    const { runtime, startNewVault, getEarlierAccounts } = await renderFirstVault();
    await act(() => runtime.store.dispatch(alertActions.locationSecrecyChanged(true)));
    await startNewVault();
    await act(() => runtime.store.dispatch(alertActions.locationSecrecyChanged(false)));
    expect(getEarlierAccounts()).toMatchObject([{ isLocationSecret: true }]);
  });

  it('survives a sign-out and sign-in of a newer vault', async () => {
    const { runtime, vault, startNewVault, getEarlierAccounts } = await renderNewVault();
    await startNewVault('614207');
    await act(() => vault.unlock(NEW_PIN));
    const { openVaultId } = vault.state.get();
    await act(() => signOut(runtime));
    await act(async () => applyVaultSwitch(runtime, vault.getVaultIds(), openVaultId!));
    expect(getEarlierAccounts()).toMatchObject(EARLIER_ACCOUNTS);
  });

  it('survives a sign-out in its decoy', async () => {
    const { runtime, vault, getEarlierAccounts } = await renderNewVault();
    await act(() => vault.unlock(DURESS_PIN));
    await act(() => signOut(runtime));
    expect(getEarlierAccounts()).toMatchObject(EARLIER_ACCOUNTS);
  });

  it('is removed when its own PIN signs it out', async () => {
    const { runtime, vault, getEarlierAccounts } = await renderNewVault();
    await act(() => vault.unlock(PIN));
    await act(() => signOut(runtime));
    expect(getEarlierAccounts()).toBeUndefined();
  });

  it('is removed when it is restored after the keyring was lost', async () => {
    const { runtime, vault, getEarlierAccounts } = await renderNewVault();
    await act(async () => applyVaultSwitch(runtime, [], vault.getVaultIds()[1]!));
    expect(getEarlierAccounts()).toBeUndefined();
  });

  it('is removed when its own PIN deletes it', async () => {
    const { runtime, vault, getEarlierAccounts } = await renderNewVault();
    await act(() => vault.unlock(PIN));
    await act(() => deleteAccount(runtime));
    expect(getEarlierAccounts()).toBeUndefined();
  });
});

describe('returning to the earlier vault', () => {
  it('restores her name and contacts offline', async () => {
    const { adapters, runtime, startNewVault, reopenVault } = await renderFirstVault();
    await act(() => runtime.store.dispatch(displayNameChanged('Thandi')));
    await startNewVault();
    await act(() => runtime.store.dispatch(displayNameChanged('Other')));
    await act(() => setOnline(adapters, false));
    await reopenVault(PIN);
    const { account, contacts } = runtime.store.getState();
    expect([account.displayName, ...contacts.items.map(({ name }) => name)]).toEqual([
      'Thandi',
      'Lerato',
      'Sipho',
      'Mama',
    ]);
  });

  it('stops alerts to the contacts of the newer vault', async () => {
    const { reopenVault, getEarlierAccounts } = await renderNewVault();
    await reopenVault(PIN);
    expect(getEarlierAccounts()).toBeUndefined();
  });

  it('stops them too if the newer vault predates the vault history', async () => {
    const { runtime, vault, reopenVault, getEarlierAccounts } = await renderFirstVault();
    await act(() => vault.account.createVault({ pin: NEW_PIN, sessionToken: 'new-token' }));
    await act(() => runtime.store.dispatch(contactSaved(NEW_CONTACT)));
    await reopenVault(PIN);
    expect(getEarlierAccounts()).toBeUndefined();
  });

  it('hides and keeps her contacts when the newer vault is reopened offline', async () => {
    const { adapters, runtime, reopenVault, getEarlierAccounts } = await renderNewVault();
    await act(() => setOnline(adapters, false));
    await reopenVault(PIN);
    await reopenVault(NEW_PIN);
    expect(runtime.store.getState().contacts.items).toEqual([]);
    expect(getEarlierAccounts()).toMatchObject(EARLIER_ACCOUNTS);
  });
});

describe('the notices', () => {
  it('report the new vault on a locked Home', async () => {
    const { vault } = await renderNewVault();
    await act(() => vault.lock());
    expect(screen.getByTestId('new-vault-notice')).toBeOnTheScreen();
  });

  it('explain on the contacts screen what a new contact gets', async () => {
    const { navigate } = await renderNewVault();
    await navigate('Contacts');
    expect(await screen.findByTestId('contacts-earlier-vault')).toHaveTextContent(/without your location/);
  });

  it('say that a removed contact may still get her location', async () => {
    const { navigate } = await renderNewVault();
    await navigate('Contacts');
    await pressControl('contact-row-0');
    await pressControl('contact-remove');
    expect(screen.getByText(/also in the earlier vault/)).toBeOnTheScreen();
  });

  it('explain the rule to a new owner during onboarding', async () => {
    const { runtime, startNewVault } = await renderNewVault();
    await act(() => deleteAccount(runtime));
    await startNewVault('614207');
    await act(() => runtime.store.dispatch(stepChanged('contacts')));
    expect(await screen.findByTestId('contacts-earlier-vault')).toBeOnTheScreen();
  });
});

describe('a vault that no screen may mention', () => {
  async function renderAfterDecoyDeletion() {
    const context = await renderFirstVault();
    await act(() => context.vault.unlock(DURESS_PIN));
    await act(() => deleteAccount(context.runtime));
    await context.startNewVault();
    await act(() => context.runtime.store.dispatch(stepChanged('complete')));
    return context;
  }

  it('has no notice on Home', async () => {
    const { vault } = await renderAfterDecoyDeletion();
    await act(() => vault.lock());
    await advanceTime(0);
    expect(screen.getByTestId('home-screen')).not.toHaveTextContent(/new vault/);
  });

  it('is not sent with alerts after a deletion in the decoy', async () => {
    const { getEarlierAccounts } = await renderAfterDecoyDeletion();
    expect(getEarlierAccounts()).toBeUndefined();
  });

  it('is not sent with alerts if onboarding replaced it', async () => {
    const { runtime, startNewVault, getEarlierAccounts } = await renderFirstVault();
    await act(() => runtime.store.dispatch(contactsRestored([])));
    await act(() => runtime.store.dispatch(stepChanged('phone')));
    await startNewVault();
    expect(getEarlierAccounts()).toBeUndefined();
  });
});
