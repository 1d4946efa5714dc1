import { render, screen, userEvent } from '@testing-library/react-native';

import { StartupFailure } from '../../app/StartupFailure';
import { commonLocales } from '../../src/i18n/locales';

async function renderStartupFailure(openUrl = jest.fn().mockResolvedValue(undefined)) {
  await render(<StartupFailure linking={{ openUrl, openAppSettings: jest.fn() }} onRetry={jest.fn()} />);
}

it('shows its actions in the language that she picks', async () => {
  await renderStartupFailure();
  await userEvent.press(screen.getByTestId('startup-language-zu'));
  expect(screen.getByTestId('startup-retry')).toHaveTextContent(commonLocales.zu.actions.retry);
});

it('names the number to dial when the call does not start', async () => {
  await renderStartupFailure(jest.fn().mockRejectedValue(new Error('No dialler')));
  await userEvent.press(screen.getByTestId('startup-call-112'));
  expect(await screen.findByTestId('startup-call-failed')).toHaveTextContent(/Dial 112/);
});
