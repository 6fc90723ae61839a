export class ApiRequestError extends Error {
  constructor(
    request: string,
    readonly status: number,
    readonly body: string,
  ) {
    super(`${request} returned ${status}: ${body}`);
  }
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** A JSON client for scripts and tests. Each call rejects with `ApiRequestError` unless 2xx. */
export function createApiClient(apiUrl: string, token?: string) {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new ApiRequestError(`${method} ${path}`, response.status, text);
    }
    return text ? JSON.parse(text) : (undefined as Result);
  }

  return {
    get: <Result>(path: string) => sendRequest<Result>('GET', path),
    post: <Result>(path: string, body?: object) => sendRequest<Result>('POST', path, body),
    put: <Result>(path: string, body: object) => sendRequest<Result>('PUT', path, body),
    patch: <Result>(path: string, body: object) => sendRequest<Result>('PATCH', path, body),
    delete: <Result>(path: string, body?: object) => sendRequest<Result>('DELETE', path, body),
  };
}
