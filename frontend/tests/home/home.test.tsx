import { act, screen } from '@testing-library/react-native';

import { PIN_ROUTE_NAMES } from '../../app/navigation/routes';
import { getVault } from '../../src/vault/get-vault';
import { renderApp } from '../support/render-app';
import { createFakeAdapters, TEST_TOKEN } from '../support/runtime';

it('shows a permission that was revoked in the system settings on return', async () => {
  const { permissions, appState } = (await renderApp()).adapters.platform;
  await screen.findByTestId('readiness-location-ready');
  await act(() => {
    appState.setStatus('background');
    permissions.setStatus('location', 'denied');
    appState.setStatus('active');
  });
  expect(await screen.findByTestId('readiness-location-missing')).toBeOnTheScreen();
});

it('requests a missing permission', async () => {
  const adapters = createFakeAdapters();
  adapters.platform.permissions.setStatus('microphone', 'undetermined');
  const { user } = await renderApp({ adapters });
  await user.press(await screen.findByTestId('readiness-microphone-missing'));
  expect(await screen.findByTestId('readiness-microphone-ready')).toBeOnTheScreen();
});

it('opens the system settings for a blocked permission', async () => {
  const adapters = createFakeAdapters();
  adapters.platform.permissions.setStatus('location', 'blocked');
  const { user } = await renderApp({ adapters });
  await user.press(await screen.findByTestId('readiness-location-missing'));
  expect(adapters.platform.linking.openedUrls).toEqual(['app-settings:']);
});

it('reports stored data that could not be read', async () => {
  const adapters = createFakeAdapters();
  adapters.platform.keyValueStorage.items.set('persist:contacts', 'damaged');
  await renderApp({ adapters });
  expect(screen.getByTestId('storage-warning')).toHaveTextContent(/could not be read/);
});

it.each(PIN_ROUTE_NAMES)('shows the lock screen for route %s while locked', async (routeName) => {
  const { navigate } = await renderApp({
    async prepare(runtime) {
      await getVault(runtime).account.createVault({ pin: '482913', sessionToken: TEST_TOKEN });
      getVault(runtime).lock();
    },
  });
  await navigate(routeName);
  expect(await screen.findByTestId('lock-screen')).toBeOnTheScreen();
});

it('shows the six tiles', async () => {
  await renderApp();
  expect(screen.getAllByTestId(/^tile-/)).toHaveLength(6);
});
