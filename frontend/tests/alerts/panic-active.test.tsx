import { act, screen, waitFor } from '@testing-library/react-native';

import { resetAccount } from '../../src/account/reset-account';
import type { PhoneAlert } from '../../src/api/generated';
import { switchAccount } from '../../src/vault/account/account-actions';
import { restartApp } from '../support/render-app';
import {
  advanceTime,
  DURESS_PIN,
  enterPin,
  getAlerts,
  holdControl,
  PIN,
  pressControl,
  renderHome,
  renderOpenAlert,
} from './screen-support';
import { LERATO, setOnline, setUpAlertTests, SIPHO } from './support';

setUpAlertTests();

const ACKNOWLEDGED = { state: 'acknowledged', ackAt: '2027-01-08T19:42:30Z' } as const;

async function declareSafety(pin: string) {
  await pressControl('declare-safe');
  await enterPin(pin);
  await screen.findByTestId('ending-confirmed');
}

describe('an open alert', () => {
  it('claims nothing before the server confirms it', async () => {
    const { server } = await renderHome();
    server.ignoredTypes.add('alert.start').add('ping');
    await holdControl('panic-button', 5_000);
    expect(screen.getByTestId('alert-connecting')).toBeOnTheScreen();
    expect(screen.getByTestId('alert-location')).toHaveTextContent('Location not sent yet');
    expect(screen.getByTestId('alert-contacts')).toHaveTextContent('Contacts not notified yet');
  });

  it.each<[string, Partial<PhoneAlert>]>([
    ['alert-unanswered', { isUnanswered: true }],
    ['alert-acknowledged', ACKNOWLEDGED],
    ['alert-no-responder', { ...ACKNOWLEDGED, response: 'no_responder' }],
    ['alert-arrived', { ...ACKNOWLEDGED, response: 'arrived' }],
    ['alert-closed', { state: 'resolved', outcome: 'safe' }],
    ['alert-not-found', { state: 'resolved', outcome: 'not_found' }],
  ])('shows %s, and no arrival target', async (testID, changes) => {
    const { server } = await renderOpenAlert();
    await act(async () => server.updateAlert(changes));
    expect(screen.getByTestId(testID)).toBeOnTheScreen();
    expect(screen.queryByText(/8 minutes/)).toBeNull();
  });

  it('shows the target and the estimate once a responder is sent', async () => {
    const { server } = await renderOpenAlert();
    await act(async () =>
      server.updateAlert({
        ...ACKNOWLEDGED,
        response: 'responder_sent',
        responderEtaAt: '2027-01-08T19:49:00Z',
      }),
    );
    expect(screen.getByTestId('alert-responder-sent')).toHaveTextContent(/within 8 minutes/);
    expect(screen.getByTestId('alert-control-room')).toHaveTextContent(/expected at about 21:49/);
  });

  it('counts a contact as notified only after the provider confirms the SMS', async () => {
    const { server } = await renderOpenAlert();
    expect(screen.getByTestId('alert-contacts')).toHaveTextContent(/0 of 2/);
    await act(async () => server.setContactStatus(LERATO.id, 'sent'));
    await act(async () => server.setContactStatus(SIPHO.id, 'failed'));
    expect(screen.getByTestId('alert-contacts')).toHaveTextContent(/1 of 2L. · could not reach S./);
  });

  it('stops saying that the location is shared when the last fix is old', async () => {
    const { location } = await renderOpenAlert();
    location.setFix(null);
    await advanceTime(60_000);
    expect(screen.getByTestId('alert-location')).toHaveTextContent(/Last location sent.*1 min ago/);
  });

  it('removes the cancel button after 10 s', async () => {
    await renderOpenAlert();
    await advanceTime(11_000);
    expect(screen.queryByTestId('cancel-alert')).toBeNull();
  });

  it('is shown again after a restart, without the cancel button', async () => {
    const { runtime } = await renderOpenAlert();
    await restartApp(runtime);
    expect(await screen.findByTestId('panic-active-screen')).toBeOnTheScreen();
    expect(screen.queryByTestId('cancel-alert')).toBeNull();
  });

  it('returns to onboarding when it ends after a sign-out', async () => {
    const { runtime, server } = await renderOpenAlert();
    await act(() => resetAccount(runtime));
    await act(async () => server.updateAlert({ state: 'resolved', outcome: 'safe' }));
    await pressControl('alert-done');
    expect(screen.queryByTestId('alert-closed')).toBeNull();
  });

  it('keeps running behind quick exit', async () => {
    const { server } = await renderOpenAlert();
    await pressControl('quick-exit');
    await advanceTime(20_000);
    expect(screen.queryByTestId('panic-active-screen')).toBeNull();
    expect(server.getReceivedEvents('audio.chunk')).toHaveLength(20);
  });

  it('offers the false-alarm SMS when it is cancelled offline', async () => {
    const { adapters, smsComposer } = await renderHome();
    await act(() => setOnline(adapters, false));
    await holdControl('panic-button', 5_000);
    await pressControl('cancel-alert');
    await pressControl('sms-false-alarm');
    expect(screen.getByTestId('ending-unconfirmed')).toBeOnTheScreen();
    expect(smsComposer.drafts.at(-1)?.body).toBe('False alarm. I cancelled my alert.');
  });
});

describe("I'm safe", () => {
  it('ends the alert with the PIN', async () => {
    const { server } = await renderOpenAlert();
    await declareSafety(PIN);
    expect(server.getLatestAlert().state).toBe('resolved');
  });

  it('leaves the alert open after a wrong PIN', async () => {
    const { server } = await renderOpenAlert();
    await pressControl('declare-safe');
    await enterPin('000000');
    await screen.findByText(/4 (more )?tries/);
    expect(server.getReceivedEvents('alert.resolve')).toEqual([]);
  });

  it.each([PIN, DURESS_PIN])('shows the same ending for pin=%s', async (pin) => {
    await renderOpenAlert();
    await declareSafety(pin);
    expect(screen.getByTestId('alert-safe')).toHaveTextContent(
      [
        'Your alert has ended',
        'We are glad you are safe.',
        'The control room knows',
        'Your contacts will get an SMS',
        'Location sharing has stopped',
        'Back to Home',
      ].join(''),
    );
  });

  it('with the duress PIN locks an open real vault, which would reveal the alert', async () => {
    const { vault } = await renderOpenAlert();
    await act(() => vault.unlock(PIN));
    await declareSafety(DURESS_PIN);
    await pressControl('alert-done');
    expect(screen.getByTestId('panic-button')).toBeOnTheScreen();
    expect(screen.queryByTestId('hidden-alert-notice')).toBeNull();
  });

  it('with the duress PIN leaves a normal Home after a restart, and the alert open', async () => {
    const { runtime, server } = await renderOpenAlert();
    await declareSafety(DURESS_PIN);
    await restartApp(runtime);
    expect(await screen.findByTestId('panic-button')).toBeOnTheScreen();
    expect(server.getLatestAlert()).toMatchObject({ state: 'active', isDuress: true });
  });
});

describe('a duress unlock', () => {
  it('raises no alert unless she chose that', async () => {
    const { runtime, vault } = await renderHome();
    await act(() => vault.unlock(DURESS_PIN));
    expect(getAlerts(runtime)).toEqual([]);
  });

  it('raises a silent alert that Home does not show', async () => {
    const { server, vault } = await renderHome({ raisesSilentAlert: true });
    await act(() => vault.unlock(DURESS_PIN));
    await waitFor(() => expect(server.getLatestAlert().isDuress).toBe(true));
    expect(screen.getByTestId('panic-button')).toBeOnTheScreen();
    expect(screen.queryByTestId('hidden-alert-notice')).toBeNull();
  });

  it('offers the SMS only after the real PIN when the control room is unreachable', async () => {
    const { adapters, smsComposer, vault } = await renderHome({ raisesSilentAlert: true });
    await act(() => setOnline(adapters, false));
    await act(() => vault.unlock(DURESS_PIN));
    expect(screen.queryByTestId('sms-contacts')).toBeNull();
    await act(() => vault.lock());
    await act(() => vault.unlock(PIN));
    expect(screen.getByTestId('hidden-alert-notice')).toHaveTextContent(/cannot be reached/);
    await pressControl('sms-contacts');
    expect(smsComposer.drafts).toHaveLength(1);
  });

  it('stays hidden from a vault that someone creates afterwards', async () => {
    const { runtime, vault } = await renderHome({ raisesSilentAlert: true });
    await act(() => vault.unlock(DURESS_PIN));
    await act(() =>
      switchAccount(runtime, () => vault.account.createVault({ pin: '905173', sessionToken: 'new-token' })),
    );
    expect(vault.state.get().status).toBe('unlocked');
    expect(screen.queryByTestId('hidden-alert-notice')).toBeNull();
  });

  it('can be ended after an unlock with the real PIN', async () => {
    const { server, vault } = await renderHome({ raisesSilentAlert: true });
    await act(() => vault.unlock(DURESS_PIN));
    await act(() => vault.lock());
    await act(() => vault.unlock(PIN));
    await pressControl('end-hidden-alert');
    expect(server.getLatestAlert().state).toBe('resolved');
  });
});
