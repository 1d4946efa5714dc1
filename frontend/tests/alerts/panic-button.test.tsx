import { act, fireEvent, screen } from '@testing-library/react-native';

import { alertActions } from '../../src/alerts/slice';
import { createFakeAdapters } from '../support/runtime';
import {
  advanceTime,
  DURESS_PIN,
  getAlerts,
  holdControl,
  pressControl,
  renderHome,
  renderOpenAlert,
} from './screen-support';
import { LERATO, setUpAlertTests } from './support';

setUpAlertTests();

async function activateWithScreenReader() {
  await fireEvent(screen.getByTestId('panic-button'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
}

describe('the hold', () => {
  it.each([
    ['a call', 'inactive'],
    ['a screen lock', 'background'],
  ] as const)('creates no alert after %s', async (_, status) => {
    const { adapters, runtime, server } = await renderHome();
    await fireEvent(screen.getByTestId('panic-button'), 'pressIn');
    await advanceTime(3_000);
    await act(() => adapters.platform.appState.setStatus(status));
    await advanceTime(5_000);
    expect(getAlerts(runtime)).toEqual([]);
    expect(server.connections.size).toBe(0);
  });

  it('creates no alert after a cancelled touch', async () => {
    const { runtime } = await renderHome();
    const { onResponderGrant, onResponderTerminate } = screen.getByTestId('panic-button').props;
    const event = { persist: jest.fn(), nativeEvent: {}, currentTarget: { measure: jest.fn() } };
    await act(() => onResponderGrant(event));
    await advanceTime(3_000);
    expect(screen.getByTestId('panic-button')).toHaveTextContent(/Keep holding/);
    await act(() => onResponderTerminate(event));
    await advanceTime(5_000);
    expect(getAlerts(runtime)).toEqual([]);
  });

  it('does not add up two short holds', async () => {
    const { runtime } = await renderHome();
    await holdControl('panic-button', 4_900);
    await holdControl('panic-button', 4_900);
    expect(getAlerts(runtime)).toEqual([]);
  });

  it('vibrates each second and strongly at the end', async () => {
    const { adapters } = await renderHome();
    await fireEvent(screen.getByTestId('panic-button'), 'pressIn');
    for (let second = 0; second < 5; second++) await advanceTime(1_000);
    expect(adapters.platform.haptics.playedEffects).toEqual([...Array(5).fill('light'), 'heavy']);
  });

  it("on the calculator's = key raises an alert and shows nothing", async () => {
    const { adapters, server } = await renderHome();
    await pressControl('quick-exit');
    await holdControl('calculator-key-equals', 5_000);
    expect(server.getLatestAlert().state).toBe('active');
    expect(screen.getByTestId('calculator')).toBeOnTheScreen();
    expect(adapters.platform.haptics.playedEffects).toEqual([]);
  });
});

describe('the accessibility action', () => {
  it('raises an alert after a 5 s countdown', async () => {
    const { runtime } = await renderHome();
    await activateWithScreenReader();
    await advanceTime(5_000);
    expect(getAlerts(runtime)).toHaveLength(1);
  });

  it('stops the countdown when it is repeated', async () => {
    const { runtime } = await renderHome();
    await activateWithScreenReader();
    await advanceTime(4_000);
    await activateWithScreenReader();
    await advanceTime(5_000);
    expect(getAlerts(runtime)).toEqual([]);
  });
});

describe('Home', () => {
  it('shows a permission that was revoked in the system settings, and still sends the alert', async () => {
    const { adapters, server, location } = await renderHome();
    await act(() => adapters.platform.appState.setStatus('background'));
    adapters.platform.permissions.setStatus('location', 'blocked');
    location.isPermitted = false;
    await act(() => adapters.platform.appState.setStatus('active'));
    expect(await screen.findByTestId('panic-permission-warning')).toHaveTextContent(/without your location/);
    await holdControl('panic-button', 5_000);
    expect(server.getLatestAlert().state).toBe('active');
  });

  it('leads back to an open alert', async () => {
    const { goBack } = await renderOpenAlert();
    await goBack();
    await pressControl('open-alert-button');
    expect(screen.getByTestId('panic-active-screen')).toBeOnTheScreen();
  });

  it.each(['failed', 'blocked'] as const)('warns about a %s contact without naming them', async (status) => {
    const { runtime } = await renderHome();
    await act(() =>
      runtime.store.dispatch(alertActions.contactStatusesReceived([{ contactId: LERATO.id, status }])),
    );
    expect(screen.getByTestId('contact-problems')).not.toHaveTextContent(/Lerato/);
  });

  it('shows no warning about a real contact after a duress unlock', async () => {
    const { runtime, vault } = await renderHome();
    await act(() =>
      runtime.store.dispatch(
        alertActions.contactStatusesReceived([{ contactId: LERATO.id, status: 'blocked' }]),
      ),
    );
    await act(() => vault.unlock(DURESS_PIN));
    expect(screen.queryByTestId('contact-problems')).toBeNull();
  });

  it('guides her through the battery settings and confirms the change', async () => {
    const adapters = createFakeAdapters();
    const { battery } = adapters.alerts;
    battery.isOptimized = true;
    await renderHome({ adapters });
    await pressControl('open-battery-guidance');
    await pressControl('battery-open-settings');
    await act(() => adapters.platform.appState.setStatus('background'));
    battery.isOptimized = false;
    await act(() => adapters.platform.appState.setStatus('active'));
    expect(battery.settingsOpenCount).toBe(1);
    expect(await screen.findByTestId('battery-exempt')).toBeOnTheScreen();
  });
});
