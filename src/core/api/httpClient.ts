import axios, { isAxiosError, isCancel, type AxiosError } from 'axios';

import { ApiError, OFFLINE_ERROR_CODE, type ApiErrorBody } from '../errors';

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];
// A server without its database can neither refresh nor write, so it counts as unreachable.
const UNREACHABLE_ERROR_CODES = [OFFLINE_ERROR_CODE, 'database_unavailable'];

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as `id=1&id=2`; the axios default is `id[]=1&id[]=2`.
  paramsSerializer: { indexes: null },
});

export interface HttpClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  onUnauthorized: (error: ApiError) => void;
  onReachabilityChange: (isServerReachable: boolean) => void;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

function isErrorBody(body: unknown): body is ApiErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function convertToApiError({ response, message }: AxiosError): ApiError {
  if (response && isErrorBody(response.data)) {
    return new ApiError(response.status, response.data);
  }
  // A gateway status without the API's error body comes from a proxy whose upstream is down.
  const isOffline = !response || GATEWAY_STATUSES.includes(response.status);
  return new ApiError(response?.status ?? null, {
    code: isOffline ? OFFLINE_ERROR_CODE : 'unexpected_response',
    message,
  });
}

/** Connects `httpClient` to the session and connectivity state, replacing any earlier options. */
export function configureHttpClient(options: HttpClientOptions): void {
  const getAuthorization = (): string | undefined => {
    const token = options.getToken();
    return token && formatAuthorization(token);
  };

  httpClient.defaults.baseURL = options.baseUrl;
  httpClient.interceptors.request.clear();
  httpClient.interceptors.response.clear();

  httpClient.interceptors.request.use(
    config => {
      config.headers.Authorization = getAuthorization();
      return config;
    },
    null,
    // Sign-out clears the token right after it starts the logout request.
    { synchronous: true },
  );

  httpClient.interceptors.response.use(
    response => {
      options.onReachabilityChange(true);
      return response;
    },
    (error: unknown) => {
      if (isCancel(error) || !isAxiosError(error)) {
        throw error;
      }
      const apiError = convertToApiError(error);
      options.onReachabilityChange(!UNREACHABLE_ERROR_CODES.includes(apiError.code));

      // A late 401 for an earlier session's token must not end the current session.
      const sentAuthorization = error.config?.headers.Authorization;
      if (
        apiError.status === 401 &&
        sentAuthorization &&
        sentAuthorization === getAuthorization()
      ) {
        options.onUnauthorized(apiError);
      }
      throw apiError;
    },
  );
}
