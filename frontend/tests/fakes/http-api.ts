import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

export interface FakeRequest {
  method: string;
  path: string;
  /** Values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string>;
  /** Names are lower case. */
  headers: Record<string, string>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each test knows the body that it expects
  body: any;
}

type FakeResponse =
  { status?: number; body?: unknown; headers?: Record<string, string> } | 'network-error' | 'timeout';

type RouteHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

function matchRoute(route: string, { method, path }: Pick<FakeRequest, 'method' | 'path'>) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  return pattern.exec(`${method} ${path}`);
}

function parseBody(data: unknown) {
  return typeof data === 'string' && /^[[{]/.test(data) ? JSON.parse(data) : data;
}

/** An in-memory API behind axios. A route without a handler answers 404. */
export class FakeHttpApi {
  readonly requests: FakeRequest[] = [];
  private readonly routes: { route: string; handler: RouteHandler }[] = [];

  constructor() {
    // Every signed-in runtime syncs these in the background.
    this.on('PATCH /account', ({ body }) => ({ body }));
    this.on('PUT /contacts', ({ body }) => ({ body }));
  }

  /** `route` is like `PUT /evidence/:id`. The latest matching handler wins. */
  on(route: string, handler: RouteHandler) {
    this.routes.unshift({ route, handler });
    return this;
  }

  getRequests(route: string) {
    return this.requests.filter((request) => matchRoute(route, request));
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const url = new URL(config.url ?? '', 'https://api.test');
    const request: FakeRequest = {
      method: (config.method ?? 'get').toUpperCase(),
      path: url.pathname,
      params: {},
      query: { ...Object.fromEntries(url.searchParams), ...config.params },
      headers: Object.fromEntries(
        Object.entries(config.headers.toJSON()).map(([name, value]) => [name.toLowerCase(), String(value)]),
      ),
      body: parseBody(config.data),
    };
    this.requests.push(request);
    const result = await this.handleRequest(request);
    if (result === 'network-error') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (result === 'timeout') throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);

    const { status = 200, body = '', headers = {} } = result;
    const response: AxiosResponse = { status, statusText: '', data: body, headers, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  private handleRequest(request: FakeRequest) {
    for (const { route, handler } of this.routes) {
      const match = matchRoute(route, request);
      if (match) return handler(Object.assign(request, { params: { ...match.groups } }));
    }
    return { status: 404, body: { code: 'not_found', message: 'No handler' } } as FakeResponse;
  }
}
