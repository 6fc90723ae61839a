import { randomBytes } from 'node:crypto';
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

type Cleanup = () => unknown;

const VITE_EXECUTABLE = path.join(REPOSITORY_ROOT, 'node_modules/.bin/vite');

function createDatabaseUrl(): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql:///postgres');
  url.pathname = `/salonside_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

async function startBackend(port: number, isSeeded: boolean, cleanups: Cleanup[]): Promise<void> {
  const smtpSink = await startSmtpSink(0);
  const inbox = await startInboxServer(0, smtpSink.messages);
  cleanups.push(smtpSink.stop, inbox.stop);
  process.env.INBOX_URL = inbox.url;

  const databaseUrl = createDatabaseUrl();
  const runDatabaseCommand = (...args: string[]) =>
    waitForSuccess(startPythonModule(['dev.database', ...args], { DATABASE_URL: databaseUrl }));
  cleanups.push(() => runDatabaseCommand('drop'));
  await runDatabaseCommand(isSeeded ? 'copy-seeded' : 'prepare');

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
      await runCleanup();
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
