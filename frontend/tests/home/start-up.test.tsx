import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../app/App';
import { createFakeAdapters } from '../support/runtime';

// The entry point never stops its features, whose timers would outlive the test.
jest.mock('../../src/runtime/start-features', () => ({ startFeatures: () => () => undefined }));

it('enables screen protection at start', async () => {
  const adapters = createFakeAdapters();
  await render(<App adapters={adapters} />);
  await screen.findByTestId('onboarding-language');
  expect(adapters.platform.screenProtection.isEnabled).toBe(true);
});

it('starts on retry after the keychain was unavailable', async () => {
  const adapters = createFakeAdapters();
  const getItem = jest
    .spyOn(adapters.platform.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Keychain locked'));
  await render(<App adapters={adapters} />);
  const retryButton = await screen.findByTestId('startup-retry');
  getItem.mockRestore();
  await userEvent.press(retryButton);
  expect(await screen.findByTestId('onboarding-language')).toBeOnTheScreen();
});
