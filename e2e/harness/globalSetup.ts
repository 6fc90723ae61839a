import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FullConfig } from '@playwright/test';
import { startInboxServer } from '../../dev/mail/inboxServer';
import { startSmtpSink } from '../../dev/mail/smtpSink';
import { startApiServer } from '../../dev/scripts/apiServer';
import { PREVIEW_CONFIG_FILE, REPOSITORY_ROOT } from '../../dev/scripts/paths';
import { findFreePort } from '../../dev/scripts/ports';
import {
  startProcess,
  startPythonModule,
  stopProcess,
  waitForSuccess,
  waitForUrl,
} from '../../dev/scripts/processes';
import { createDatabaseUrl, dropDatabase } from './databases';

type Cleanup = () => void | Promise<void>;

const VITE_EXECUTABLE = path.join(REPOSITORY_ROOT, 'node_modules/.bin/vite');

async function startBackend(port: number, isSeeded: boolean, cleanups: Cleanup[]): Promise<void> {
  const smtpSink = await startSmtpSink(0);
  const inbox = await startInboxServer(0, smtpSink.messages);
  cleanups.push(smtpSink.stop, inbox.stop);
  process.env.INBOX_URL = inbox.url;

  const databaseUrl = createDatabaseUrl();
  cleanups.push(() => dropDatabase(databaseUrl));
  const command = isSeeded ? ['dev.seed', '--from-template'] : ['dev.database', 'prepare'];
  await waitForSuccess(startPythonModule(command, { DATABASE_URL: databaseUrl }));

  const server = startApiServer({ port, databaseUrl, smtpPort: smtpSink.port });
  cleanups.push(() => stopProcess(server));
  await waitForUrl(`http://127.0.0.1:${port}/health`, server);
}

async function startPreview(cleanups: Cleanup[]): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'salonside-preview-'));
  cleanups.push(() => rm(outputDirectory, { recursive: true }));
  const options = [
    `--config=${PREVIEW_CONFIG_FILE}`,
    `--outDir=${outputDirectory}`,
    '--logLevel=error',
  ];
  await waitForSuccess(startProcess(VITE_EXECUTABLE, ['build', ...options]));

  const port = await findFreePort();
  const server = startProcess(VITE_EXECUTABLE, ['preview', `--port=${port}`, ...options]);
  cleanups.push(() => stopProcess(server));
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
  await waitForUrl(process.env.PREVIEW_URL, server);
}

/** Starts the API and the built preview on free ports and a new database. Returns the teardown. */
export default async function startServers(config: FullConfig): Promise<() => Promise<void>> {
  const cleanups: Cleanup[] = [];
  async function stopServers(): Promise<void> {
    for (const runCleanup of cleanups.reverse()) {
      // A failed cleanup must not skip the others or hide a start-up error.
      await Promise.resolve(runCleanup()).catch(console.error);
    }
  }

  const apiPort = await findFreePort();
  process.env.API_URL = `http://127.0.0.1:${apiPort}`;
  const results = await Promise.allSettled([
    startBackend(apiPort, config.metadata.isSeeded === true, cleanups),
    startPreview(cleanups),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') {
      await stopServers();
      throw result.reason;
    }
  }
  return stopServers;
}
