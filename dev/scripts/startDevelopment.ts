import { startInboxServer } from '../mail/inboxServer';
import { startSmtpSink } from '../mail/smtpSink';
import testLogins from '../testLogins.json';
import { startApiServer } from './apiServer';
import { DEV_HOST, readAvailablePort } from './ports';
import { startPreviewServer } from './previewServer';
import { startProcess, startPythonModule, waitForUrl } from './processes';
import { runSupervised, superviseServer, superviseTask } from './supervisor';

const databaseUrl = process.env.DATABASE_URL ?? 'postgresql:///salonside_dev';

async function prepareDatabase(): Promise<void> {
  console.log('Migrating and seeding the database. The first start takes about a minute.');
  await superviseTask(startPythonModule(['dev.seed'], { DATABASE_URL: databaseUrl }));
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
  const preview = superviseServer(startPreviewServer(previewPort, apiUrl));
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

void runSupervised(startDevelopment);
