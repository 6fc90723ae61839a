/** The code of a request that timed out or reached no server. */
export const OFFLINE_ERROR_CODE = 'offline';

export interface ApiErrorBody {
  code: string;
  message: string;
  /** Maps a camelCase field path to its validation message. */
  fields?: Record<string, string> | null;
  lockedUntil?: string;
  decidedByName?: string;
  [detail: string]: unknown;
}

/** The rejection value of every failed API request. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  /** `status` is null when no response arrived. */
  constructor(
    readonly status: number | null,
    readonly body: ApiErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
