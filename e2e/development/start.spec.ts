import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';
import { createApiClient } from '../../dev/scripts/apiClient';
import { REPOSITORY_ROOT } from '../../dev/scripts/paths';
import { findFreePort } from '../../dev/scripts/ports';
import { getSalonAccount, signIn } from '../harness';
import { createDatabaseUrl, dropDatabase } from '../harness/databases';

const PORT_VARIABLES = ['API_PORT', 'METRO_PORT', 'PREVIEW_PORT', 'SMTP_PORT', 'INBOX_PORT'];
const STARTUP_TIMEOUT_MS = 400_000;

async function startDevelopment(databaseUrl) {
  const ports = {};
  for (const variable of PORT_VARIABLES) {
    ports[variable] = await findFreePort();
  }
  const child = spawn('npm', ['run', 'dev'], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...ports, DEV_HOST: '127.0.0.1', DATABASE_URL: databaseUrl },
    // Its own process group, which is what a terminal sends Ctrl-C to.
    detached: true,
  });
  const run = { child, ports, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (run.output += chunk));
  }
  return run;
}

async function sendInterrupt({ child, closed }) {
  if (child.exitCode === null && child.signalCode === null) {
    process.kill(-child.pid, 'SIGINT');
  }
  await closed;
}

test('npm run dev says how to fix an unreachable PostgreSQL', async () => {
  const run = await startDevelopment(`postgresql://127.0.0.1:${await findFreePort()}/salonside`);

  await run.closed;

  expect(run.output).toContain('Start PostgreSQL');
});

test.describe.serial('npm run dev on a new database', () => {
  const databaseUrl = createDatabaseUrl();
  let run;

  test.beforeAll(async () => {
    test.setTimeout(STARTUP_TIMEOUT_MS);
    run = await startDevelopment(databaseUrl);
    const hasSettled = () => run.output.includes('Test logins') || run.child.exitCode !== null;
    await expect.poll(hasSettled, { timeout: STARTUP_TIMEOUT_MS }).toBe(true);
    expect(run.output).toContain('Salonside is running');
  });

  test.afterAll(async () => {
    await sendInterrupt(run);
    await dropDatabase(databaseUrl);
  });

  test('serves a preview that a test login signs in to', async ({ browser }) => {
    const page = await browser.newPage({ baseURL: `http://127.0.0.1:${run.ports.PREVIEW_PORT}` });

    await signIn(page, getSalonAccount('maya'));

    await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
    await page.close();
  });

  test('seeds sales up to now', async () => {
    const apiUrl = `http://127.0.0.1:${run.ports.API_PORT}`;
    const { token } = await createApiClient(apiUrl).post('/auth/login', getSalonAccount('maya'));

    const { items } = await createApiClient(apiUrl, token).get('/receipts');

    expect(Date.now() - Date.parse(items[0].createdAt)).toBeLessThan(24 * 3_600_000);
  });

  test('stops every server on Ctrl-C', async () => {
    await sendInterrupt(run);

    for (const port of Object.values(run.ports)) {
      await expect(fetch(`http://127.0.0.1:${port}`)).rejects.toMatchObject({
        cause: { code: 'ECONNREFUSED' },
      });
    }
  });
});
