import axios from 'axios';

import type { Schema } from '../../core/api';
import { httpClient } from '../../core/api/httpClient';

export type CrashReport = Schema<'CrashReportCreate'>;

const RETRYABLE_STATUSES = [408, 429];

/** Returns false when the report should be sent again later. A rejected report is not retried. */
export async function sendCrashReport(report: CrashReport): Promise<boolean> {
  // The copy has the client's settings but not its interceptors, which attach the session token.
  const anonymousClient = axios.create(httpClient.defaults);
  try {
    await anonymousClient.post('/crash-reports', report);
    return true;
  } catch (error) {
    const status = axios.isAxiosError(error) ? error.response?.status : undefined;
    return status !== undefined && status < 500 && !RETRYABLE_STATUSES.includes(status);
  }
}
