import { renderHook } from '@testing-library/react-native';
import { AxiosError, AxiosHeaders } from 'axios';
import { I18nextProvider } from 'react-i18next';

import { useErrorMessage } from '../../src/api/errors';
import { createI18n } from '../../src/i18n/create-i18n';
import { LANGUAGES, type Language } from '../../src/i18n/languages';
import { localesByNamespace } from '../../src/i18n/namespaces';

function createResponseError(data: unknown): AxiosError {
  const config = { headers: new AxiosHeaders() };
  const response = { data, status: 400, statusText: '', headers: {}, config };
  return new AxiosError('Request failed', AxiosError.ERR_BAD_REQUEST, config, undefined, response);
}

async function translateError(error: unknown, language: Language): Promise<string> {
  const i18n = await createI18n(language);
  const { result } = await renderHook(useErrorMessage, {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  });
  return result.current(error);
}

describe.each(LANGUAGES)('in %s', (language) => {
  const commonErrors = localesByNamespace.common[language].errors;

  it("translates a code from a feature's namespace", async () => {
    const message = await translateError(createResponseError({ code: 'wrong_code' }), language);
    expect(message).toBe(localesByNamespace.onboarding[language].errors.wrong_code);
  });

  it('returns the network message for a request without a response', async () => {
    expect(await translateError(new AxiosError('Network Error'), language)).toBe(commonErrors.network);
  });

  it.each([
    ['a code without a key', createResponseError({ code: 'internal_error', message: 'unexpected error' })],
    ['an empty code', createResponseError({ code: '' })],
    ["a proxy's HTML page", createResponseError('<h1>502 Bad Gateway</h1>')],
    ['an error that is not from a request', new TypeError('value is undefined')],
  ])('returns the general message for %s', async (_description, error) => {
    expect(await translateError(error, language)).toBe(commonErrors.unknown);
  });
});
