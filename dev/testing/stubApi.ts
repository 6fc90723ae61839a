import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '../../src/core/api/httpClient';

export interface RecordedRequest {
  /** The method and path, such as `POST /auth/login`. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

class StubFailure {
  constructor(readonly response?: { status: number; data: unknown }) {}
}

/** A response body, a failure, or a function (async if needed) of the request that returns one. */
export type Stub = ((request: RecordedRequest) => unknown) | object | string | null;

/** Keys are `METHOD /path`, where a `:name` segment matches any value. */
export type StubRoutes = Record<string, Stub>;

export interface StubApi {
  requests: RecordedRequest[];
  /** Adds or replaces routes. */
  stub(routes: StubRoutes): void;
  getRequests(route: string): RecordedRequest[];
}

export function createErrorResponse(status: number, code: string, details: object = {}): Stub {
  return new StubFailure({ status, data: { code, message: code, ...details } });
}

export function createProxyResponse(status: number): Stub {
  return new StubFailure({ status, data: '<html>Bad gateway</html>' });
}

/** Fails as a timeout or an unreachable server does. */
export const NETWORK_FAILURE: Stub = new StubFailure();

/** Never responds, which keeps a screen in its loading or submitting state. */
export const PENDING_RESPONSE: Stub = () => new Promise(() => undefined);

function matchesRoute(pattern: string, route: string): boolean {
  return new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(route);
}

function recordRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization,
  };
}

/** Replaces the HTTP client's transport. A route without a stub responds with 404. */
export function stubApi(initialRoutes: StubRoutes = {}): StubApi {
  const routes = { ...initialRoutes };
  const requests: RecordedRequest[] = [];

  function findStub(route: string): Stub {
    const pattern =
      route in routes ? route : Object.keys(routes).find(key => matchesRoute(key, route));
    return pattern ? routes[pattern] : createErrorResponse(404, 'route_not_stubbed');
  }

  httpClient.defaults.adapter = async (config): Promise<AxiosResponse> => {
    const request = recordRequest(config);
    requests.push(request);
    const stub = findStub(request.route);
    const result: unknown = typeof stub === 'function' ? await stub(request) : stub;

    const envelope = { config, headers: {}, statusText: '' };
    if (result instanceof StubFailure) {
      const response = result.response && { ...envelope, ...result.response };
      throw new AxiosError(`${request.route} failed`, undefined, config, undefined, response);
    }
    return { ...envelope, status: 200, data: result };
  };

  return {
    requests,
    stub: newRoutes => Object.assign(routes, newRoutes),
    getRequests: route => requests.filter(request => matchesRoute(route, request.route)),
  };
}
