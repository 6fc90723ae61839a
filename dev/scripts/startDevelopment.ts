import { spawnSync, type ChildProcess } from 'node:child_process';
import { startInboxServer } from '../mail/inboxServer';
import { startSmtpSink } from '../mail/smtpSink';
import testLogins from '../testLogins.json';
import { startApiServer } from './apiServer';
import { PREVIEW_CONFIG_FILE, PYTHON_EXECUTABLE } from './paths';
import { DEV_HOST, readAvailablePort } from './ports';
import {
  startProcess,
  startPythonModule,
  stopProcess,
  waitForSuccess,
  waitForUrl,
} from './processes';

const databaseUrl = process.env.DATABASE_URL ?? 'postgresql:///salonside_dev';
const children: ChildProcess[] = [];
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (isStopping) {
    return;
  }
  isStopping = true;
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

function reportFailure(error: Error): void {
  if (!isStopping) {
    console.error(`\n${error.message}`);
    void stopAll(1);
  }
}

/** Registers a server to be stopped on exit, and stops everything if it fails. */
function superviseServer(server: ChildProcess): ChildProcess {
  children.push(server);
  waitForSuccess(server).catch(reportFailure);
  return server;
}

function checkPythonPackages(): void {
  const { status } = spawnSync(PYTHON_EXECUTABLE, [
    '-c',
    'import alembic, psycopg, sqlmodel, uvicorn',
  ]);
  if (status !== 0) {
    throw new Error(
      "The server's Python packages are missing from server/.venv. Install them with:\n\n" +
        '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock\n',
    );
  }
}

async function prepareDatabase(): Promise<void> {
  console.log('Migrating and seeding the database. The first start takes about a minute.');
  const child = startPythonModule(['dev.seed'], {
    DATABASE_URL: databaseUrl,
  });
  children.push(child);
  await waitForSuccess(child);
}

function printSummary(addresses: Record<string, string>): void {
  console.log('\nSalonside is running. Ctrl-C stops everything.\n');
  for (const [label, url] of Object.entries(addresses)) {
    console.log(`  ${label.padEnd(18)}${url}`);
  }
  console.log(`\nTest logins for store code "${testLogins.storeCode}":\n`);
  for (const [username, { name, role, pin }] of Object.entries(testLogins.accounts)) {
    console.log(`  ${username.padEnd(8)}PIN ${pin}  ${name} (${role})`);
  }
  console.log('\nRing a sale: npm run simulate:register -- sale --employee maya\n');
}

async function startDevelopment(): Promise<void> {
  checkPythonPackages();
  const apiPort = await readAvailablePort('API_PORT');
  const metroPort = await readAvailablePort('METRO_PORT');
  const previewPort = await readAvailablePort('PREVIEW_PORT');
  const smtpSink = await startSmtpSink(await readAvailablePort('SMTP_PORT'));
  const inbox = await startInboxServer(await readAvailablePort('INBOX_PORT'), smtpSink.messages);
  await prepareDatabase();

  const apiUrl = `http://${DEV_HOST}:${apiPort}`;
  const metroUrl = `http://${DEV_HOST}:${metroPort}`;
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const api = superviseServer(
    startApiServer({
      host: DEV_HOST,
      port: apiPort,
      databaseUrl,
      smtpPort: smtpSink.port,
      reload: true,
    }),
  );
  const metro = superviseServer(
    startProcess('react-native', [
      'start',
      `--host=${DEV_HOST}`,
      `--port=${metroPort}`,
      '--no-interactive',
    ]),
  );
  const preview = superviseServer(
    startProcess(
      'vite',
      [`--config=${PREVIEW_CONFIG_FILE}`, `--port=${previewPort}`, '--logLevel=warn'],
      { API_URL: apiUrl },
    ),
  );
  await Promise.all([
    waitForUrl(`${apiUrl}/health`, api),
    waitForUrl(`${metroUrl}/status`, metro),
    waitForUrl(previewUrl, preview),
  ]);

  printSummary({
    'Browser preview': previewUrl,
    API: apiUrl,
    Metro: metroUrl,
    'Email inbox': inbox.url,
  });
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAll(0));
}
startDevelopment().catch(reportFailure);
