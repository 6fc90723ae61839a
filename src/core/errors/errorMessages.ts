import { ApiError, OFFLINE_ERROR_CODE } from './ApiError';

/** Maps an error `code` to the wording that users see. */
export type ErrorMessages = Partial<Record<string, string | ((error: ApiError) => string)>>;

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: ErrorMessages = {
  [OFFLINE_ERROR_CODE]: 'Can’t reach Salonside. Check your connection and try again.',
};

const MESSAGES_BY_STATUS: Partial<Record<number, string>> = {
  401: 'You’ve been signed out. Please sign in again.',
  403: 'You don’t have access to this.',
  404: 'We couldn’t find this. It may have been removed.',
  409: 'This was just changed by someone else. Refresh and try again.',
  413: 'That’s too large to send.',
  422: 'Some details aren’t right. Check them and try again.',
  423: 'Too many wrong PINs. This account is locked for 15 minutes.',
  429: 'Too many attempts. Wait a few minutes and try again.',
  503: 'Salonside is unavailable right now. Please try again shortly.',
};

/** Translates `error` for display. `featureMessages` takes precedence over the shared wording. */
export function getErrorMessage(error: unknown, featureMessages: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) {
    return FALLBACK_MESSAGE;
  }
  const message = featureMessages[error.code] ?? MESSAGES_BY_CODE[error.code];
  if (message !== undefined) {
    return typeof message === 'function' ? message(error) : message;
  }
  if (error.body.decidedByName) {
    return `Already decided by ${error.body.decidedByName}`;
  }
  return MESSAGES_BY_STATUS[error.status ?? 0] ?? FALLBACK_MESSAGE;
}
