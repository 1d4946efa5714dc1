import { act, screen } from '@testing-library/react-native';

import { codeRequestChanged, stepChanged, type OnboardingStep } from '../../src/onboarding/slice';
import { renderApp, restartApp } from '../support/render-app';
import { TEST_PHONE } from '../support/runtime';

async function renderStep(step: OnboardingStep) {
  const context = await renderApp({
    isSignedIn: false,
    prepare: ({ store }) => store.dispatch(stepChanged(step)),
  });
  context.api.on('POST /auth/verification-codes', () => ({ status: 202 }));
  return context;
}

async function renderCodeStep({ codeAgeMs = 0 } = {}) {
  return renderApp({
    isSignedIn: false,
    prepare({ store }) {
      store.dispatch(stepChanged('phone'));
      store.dispatch(codeRequestChanged({ phone: TEST_PHONE, requestedAtMs: Date.now() - codeAgeMs }));
    },
  });
}

async function submitPhone({ user }: Awaited<ReturnType<typeof renderStep>>, phone: string) {
  await user.paste(screen.getByTestId('phone-input'), phone);
  await user.press(screen.getByTestId('phone-submit'));
}

it('switches language at once', async () => {
  const { user } = await renderStep('language');
  await user.press(screen.getByTestId('language-zu'));
  expect(await screen.findByText('Khetha ulimi lwakho')).toBeOnTheScreen();
});

it('calls 112 before sign-in', async () => {
  const { user, adapters } = await renderStep('language');
  await user.press(screen.getByTestId('emergency-call'));
  await user.press(screen.getByTestId('emergency-call-112'));
  expect(adapters.platform.linking.openedUrls).toEqual(['tel:112']);
});

it('requests the code for the number in E.164', async () => {
  const context = await renderStep('phone');
  await submitPhone(context, '082 555 0147');
  await screen.findByTestId('onboarding-code');
  expect(context.api.getRequests('POST /auth/verification-codes')[0].body).toEqual({
    phone: TEST_PHONE,
    language: 'en',
  });
});

it.each([
  ['+266 5012 3456', /South African/],
  ['011 555 0147', /cannot get an SMS/],
  ['', /has 10 digits/],
])('refuses %j with the reason', async (phone, expectedMessage) => {
  await submitPhone(await renderStep('phone'), phone);
  expect(await screen.findByTestId('phone-input-error')).toHaveTextContent(expectedMessage);
});

it('keeps the number when the server refuses', async () => {
  const context = await renderStep('phone');
  context.api.on('POST /auth/verification-codes', () => ({ status: 429, body: { code: 'rate_limited' } }));
  await submitPhone(context, '082 555 0147');
  expect(await screen.findByTestId('phone-request-error')).toHaveTextContent(/too many tries/);
  expect(screen.getByTestId('phone-input')).toHaveDisplayValue('082 555 0147');
});

it('resumes at the code screen after a restart', async () => {
  const context = await renderStep('phone');
  await submitPhone(context, '082 555 0147');
  await screen.findByTestId('onboarding-code');
  await restartApp(context.runtime);
  expect(screen.getByTestId('onboarding-code')).toBeOnTheScreen();
});

it.each([
  ['wrong_code', /does not match/],
  ['code_expired', /has expired/],
])('explains %s', async (code, expectedMessage) => {
  const { user, api } = await renderCodeStep();
  api.on('POST /auth/sessions', () => ({ status: 400, body: { code } }));
  await user.paste(screen.getByTestId('code-input'), '123456');
  expect(await screen.findByTestId('code-input-error')).toHaveTextContent(expectedMessage);
});

it('signs in with a pasted code', async () => {
  const { user, api, runtime } = await renderCodeStep();
  api.on('POST /auth/sessions', ({ body }) => ({ body: { token: `token-${body.code}` } }));
  await user.paste(screen.getByTestId('code-input'), ' 123 456');
  await screen.findByTestId('create-pin-screen');
  expect(runtime.session.getToken()).toBe('token-123456');
});

it('offers no new code just after sending one', async () => {
  await renderCodeStep();
  expect(screen.getByTestId('code-resend')).toBeDisabled();
});

it('sends a new code after 30 s', async () => {
  const { user, api } = await renderCodeStep({ codeAgeMs: 31_000 });
  api.on('POST /auth/verification-codes', () => ({ status: 202 }));
  await user.press(screen.getByTestId('code-resend'));
  expect(await screen.findByTestId('code-resent')).toBeOnTheScreen();
});

it('says that an alert still goes out after a denied permission', async () => {
  const { user, adapters } = await renderStep('location');
  await act(() => adapters.platform.permissions.setStatus('location', 'undetermined'));
  adapters.platform.permissions.promptResult = 'denied';
  await user.press(screen.getByTestId('permission-allow'));
  expect(await screen.findByTestId('permission-refused')).toHaveTextContent(/will still go out/);
});
