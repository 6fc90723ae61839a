import { createId } from '../../core/api';
import type { KeyValueStorage, Services } from '../../core/platform';
import { sendCrashReport, type CrashReport } from './crashReports.service';
import { describeError } from './describeError';

const INSTALL_ID_KEY = 'installId';
const REPORTS_KEY = 'crashReports';
const MAX_STORED_REPORT_COUNT = 10;

/** Neither function rejects, since a failure to report must not cause another crash. */
export interface CrashReporter {
  /** Resolves once the report is stored, without waiting for the server. */
  reportError(error: unknown, componentStack?: string): Promise<void>;
  sendStoredReports(): Promise<void>;
}

async function getInstallId(storage: KeyValueStorage): Promise<string> {
  const storedId = await storage.getItem(INSTALL_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const installId = createId();
  await storage.setItem(INSTALL_ID_KEY, installId);
  return installId;
}

async function loadReports(storage: KeyValueStorage): Promise<CrashReport[]> {
  return JSON.parse((await storage.getItem(REPORTS_KEY)) ?? '[]');
}

function saveReports(storage: KeyValueStorage, reports: CrashReport[]): Promise<void> {
  return storage.setItem(REPORTS_KEY, JSON.stringify(reports.slice(-MAX_STORED_REPORT_COUNT)));
}

/** Returns a function that runs tasks one at a time and ignores their failures. */
function createTaskQueue(): (task: () => Promise<void>) => Promise<void> {
  let lastTask = Promise.resolve();
  return task => {
    lastTask = lastTask.then(task).catch(() => undefined);
    return lastTask;
  };
}

export function createCrashReporter({
  keyValueStorage: storage,
  deviceInfo,
}: Services): CrashReporter {
  // Separate queues, so that storing a fatal error's report never waits for a slow request.
  const enqueueWrite = createTaskQueue();
  const enqueueUpload = createTaskQueue();

  async function storeReport(error: unknown, componentStack?: string): Promise<void> {
    const report: CrashReport = {
      ...describeError(error, componentStack),
      id: createId(),
      installId: await getInstallId(storage),
      appVersion: deviceInfo.appVersion,
      operatingSystem: `${deviceInfo.osName} ${deviceInfo.osVersion}`,
      deviceModel: deviceInfo.model,
    };
    await saveReports(storage, [...(await loadReports(storage)), report]);
  }

  async function removeReport(reportId: string): Promise<void> {
    const reports = await loadReports(storage);
    await saveReports(
      storage,
      reports.filter(report => report.id !== reportId),
    );
  }

  async function uploadReports(): Promise<void> {
    for (const report of await loadReports(storage)) {
      if (!(await sendCrashReport(report))) {
        return;
      }
      await enqueueWrite(() => removeReport(report.id));
    }
  }

  return {
    async reportError(error, componentStack) {
      await enqueueWrite(() => storeReport(error, componentStack));
      enqueueUpload(uploadReports);
    },
    sendStoredReports: () => enqueueUpload(uploadReports),
  };
}
