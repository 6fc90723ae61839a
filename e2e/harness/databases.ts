import { randomBytes } from 'node:crypto';
import { startPythonModule, waitForSuccess } from '../../dev/scripts/processes';

/** Returns the URL of a database that does not exist yet, on the server of TEST_DATABASE_URL. */
export function createDatabaseUrl(): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql:///postgres');
  url.pathname = `/salonside_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return waitForSuccess(startPythonModule(['dev.database', 'drop'], { DATABASE_URL: databaseUrl }));
}
