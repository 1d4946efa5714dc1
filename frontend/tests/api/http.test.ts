import { createHttpClient } from '../../src/api/http';
import { createFakePlatformAdapters } from '../fakes/platform';

function createClient(config = {}) {
  const platform = createFakePlatformAdapters();
  Object.assign(platform.config, config);
  platform.api.on('GET .*', () => ({}));
  const http = createHttpClient(platform, { getToken: () => 'token', setToken: async () => undefined });
  return { http, api: platform.api };
}

it('refuses an http origin in a release build', () => {
  expect(() => createClient({ apiBaseUrl: 'http://api.test' })).toThrow('must use https');
});

it.each(['https://other.test/contacts', 'https://api.test.other.test/contacts', '//other.test/contacts'])(
  'refuses a request to %s',
  async (url) => {
    await expect(createClient().http.get(url)).rejects.toThrow('outside apiBaseUrl');
  },
);

it('sends the token to an account route', async () => {
  const { http, api } = createClient();
  await http.get('https://api.test/contacts');
  expect(api.requests[0].headers.authorization).toBe('Bearer token');
});

it.each(['/services?lat=1', '/localities', '/chat', '/reports', '/reports/1/attachments'])(
  'sends no token to %s',
  async (path) => {
    const { http, api } = createClient();
    await http.get(`https://api.test${path}`);
    expect(api.requests[0].headers).not.toHaveProperty('authorization');
  },
);

it('keeps an explicit Authorization header', async () => {
  const { http, api } = createClient();
  await http.get('/contacts', { headers: { authorization: 'Bearer other' } });
  expect(api.requests[0].headers.authorization).toBe('Bearer other');
});

it('retries once after a timeout', async () => {
  const { http, api } = createClient();
  api.on('GET /contacts', () => 'timeout');
  await expect(http.get('/contacts')).rejects.toThrow('Timeout');
  expect(api.requests).toHaveLength(2);
});

it('does not retry a request that has its own timeout', async () => {
  const { http, api } = createClient();
  api.on('GET /contacts', () => 'timeout');
  await expect(http.get('/contacts', { timeout: 60_000 })).rejects.toThrow('Timeout');
  expect(api.requests).toHaveLength(1);
});

it('does not retry a refusal', async () => {
  const { http, api } = createClient();
  api.on('GET /contacts', () => ({ status: 429 }));
  await expect(http.get('/contacts')).rejects.toThrow('status=429');
  expect(api.requests).toHaveLength(1);
});
