import { act, screen } from '@testing-library/react-native';
import { Alert, DeviceEventEmitter, Vibration } from 'react-native';

import { PIN_ROUTE_NAMES } from '../../app/navigation/routes';
import { getAlertEngine } from '../../src/alerts/service';
import { writeFailed } from '../../src/store/storage-status-slice';
import { getVault } from '../../src/vault/get-vault';
import { advanceTime, renderHome } from '../alerts/screen-support';
import { setOnline, setUpAlertTests } from '../alerts/support';
import { renderApp } from '../support/render-app';
import { createOpenVault, leaveAndReturn, pressControl } from './support';

describe('while locked', () => {
  async function renderLockedApp() {
    return renderApp({
      async prepare(runtime) {
        await createOpenVault(runtime);
        getVault(runtime).lock();
      },
    });
  }

  it('requires the PIN for the vault, cases, reports and Settings', () => {
    expect(PIN_ROUTE_NAMES).toEqual(
      expect.arrayContaining(['Vault', 'Cases', 'Reports', 'SafetyPlan', 'Settings', 'Contacts']),
    );
  });

  it('reaches the lock at every route that needs the PIN', async () => {
    const { navigate, goBack } = await renderLockedApp();
    for (const name of PIN_ROUTE_NAMES) {
      await navigate(name);
      expect([name, screen.queryAllByTestId('lock-screen').length]).toEqual([name, 1]);
      await goBack();
    }
  });

  it.each(['ChangePin', 'DuressPin', 'ManageRecoveryCode', 'DataExport', 'DeleteAccount'])(
    'reaches a PIN prompt at %s',
    async (name) => {
      await (await renderLockedApp()).navigate(name);
      expect(screen.getByTestId('pin-confirmation-screen')).toBeOnTheScreen();
    },
  );

  it('reaches the lock when going back to a screen that was open before', async () => {
    const { adapters, navigate, goBack } = await renderApp({ prepare: createOpenVault });
    await navigate('Contacts');
    await navigate('Guides');
    await leaveAndReturn(adapters);
    await goBack();
    expect(screen.getByTestId('lock-screen')).toBeOnTheScreen();
    expect(screen.queryByText('Lerato', { includeHiddenElements: true })).toBeNull();
  });

  // The app handles no notification response, so a tap on one is also only a resume.
  it('reaches the lock after a deep link resumes the app', async () => {
    const { adapters, navigate } = await renderApp({ prepare: createOpenVault });
    await navigate('Settings');
    await leaveAndReturn(adapters);
    await act(() => DeviceEventEmitter.emit('url', { url: 'za.org.nawe.app://Settings' }));
    expect(screen.getByTestId('lock-screen')).toBeOnTheScreen();
  });
});

describe('while the calculator shows', () => {
  setUpAlertTests();

  it('an alert, a lost link and a storage failure cause no view, dialog or vibration', async () => {
    const { runtime, adapters } = await renderHome();
    const spies = [jest.spyOn(Alert, 'alert'), jest.spyOn(Vibration, 'vibrate')];
    await pressControl('quick-exit');
    const calculatorTree = JSON.stringify(screen.toJSON());

    await act(() => void getAlertEngine(runtime).raiseAlert());
    await advanceTime(2000);
    await act(() => setOnline(adapters, false));
    await advanceTime(30_000);
    await act(() => runtime.store.dispatch(writeFailed()));

    expect(JSON.stringify(screen.toJSON())).toBe(calculatorTree);
    expect(adapters.alerts.smsComposer.drafts).toEqual([]);
    expect(adapters.platform.haptics.playedEffects).toEqual([]);
    expect(spies.flatMap((spy): unknown[] => spy.mock.calls)).toEqual([]);
  });
});
