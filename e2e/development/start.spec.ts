import { expect, test } from '@playwright/test';
import { createApiClient } from '../../dev/scripts/apiClient';
import { findFreePort } from '../../dev/scripts/ports';
import { getSalonAccount, signIn } from '../harness';
import { createDatabaseUrl, dropDatabase } from '../harness/databases';
import { sendInterrupt, startNpmScript, waitForSummary } from './npmScripts';

test('npm run dev says how to fix an unreachable PostgreSQL', async () => {
  const run = await startNpmScript('dev', {
    DATABASE_URL: `postgresql://127.0.0.1:${await findFreePort()}/salonside`,
  });

  await run.closed;

  expect(run.output).toContain('Start PostgreSQL');
});

test.describe.serial('npm run dev on a new database', () => {
  const databaseUrl = createDatabaseUrl();
  let run;

  test.beforeAll(async () => {
    run = await startNpmScript('dev', { DATABASE_URL: databaseUrl });
    await waitForSummary(run);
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
